import { MAX_TILE_EDGE } from '../render/planDraws';
import type { PixelBuffer } from '../render/types';
import type { Position, Rect, Size } from '../utils/geometry';

export const BYTES_PER_PIXEL = 4;

function splitLength(totalLength: number) {
  const count = Math.ceil(totalLength / MAX_TILE_EDGE);
  const step = Math.ceil(totalLength / count);
  return Array.from({ length: count }, (_, index) => ({
    offset: index * step,
    length: Math.min(step, totalLength - index * step),
  }));
}

/** Covers `size` with tiles of near-equal size, so that they reuse surfaces. */
export function planTiles(size: Size): Rect[] {
  return splitLength(size.height).flatMap(row =>
    splitLength(size.width).map(column => ({
      x: column.offset,
      y: row.offset,
      width: column.length,
      height: row.length,
    })),
  );
}

export function copyTile(
  tile: PixelBuffer,
  destination: PixelBuffer,
  origin: Position,
): void {
  'worklet';
  const rowByteCount = tile.width * BYTES_PER_PIXEL;
  for (let row = 0; row < tile.height; row++) {
    destination.pixels.set(
      tile.pixels.subarray(row * rowByteCount, (row + 1) * rowByteCount),
      ((origin.y + row) * destination.width + origin.x) * BYTES_PER_PIXEL,
    );
  }
}
