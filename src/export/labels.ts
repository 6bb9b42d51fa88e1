import type { Size } from '../utils/geometry';
import { isSameSize } from './sizes';

export const MOTION_OFF_MESSAGE = 'Motion is off, so nothing will move';

export function formatSize({ width, height }: Size): string {
  return `${width} × ${height}`;
}

/** Uses decimal units, as the file managers of both phones do. */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.max(1, Math.round(byteCount / 1e3));
  if (kilobytes < 1000) {
    return `${kilobytes} KB`;
  }
  const megabytes = Number((byteCount / 1e6).toFixed(byteCount < 1e7 ? 1 : 0));
  return megabytes < 1000
    ? `${megabytes} MB`
    : `${(byteCount / 1e9).toFixed(1)} GB`;
}

export function formatTimeLeft(remainingSec: number): string {
  const wholeSec = Math.max(1, Math.ceil(remainingSec));
  return wholeSec < 90
    ? `About ${wholeSec} s left`
    : `About ${Math.round(wholeSec / 60)} min left`;
}

/** Returns null when the export has the requested size. */
export function describeStepDown(
  verb: 'Rendering' | 'Exported',
  requestedSize: Size,
  outputSize: Size,
): { message: string; detail: string } | null {
  return isSameSize(requestedSize, outputSize)
    ? null
    : {
        message: `${verb} at ${formatSize(outputSize)}`,
        detail: `This device’s video encoder can’t make ${formatSize(requestedSize)}.`,
      };
}
