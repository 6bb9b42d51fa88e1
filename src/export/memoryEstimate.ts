import { getPixelSize, type AspectRatio } from '../document/aspectRatio';
import type { Size } from '../utils/geometry';
import { LONG_EDGES } from './formats';

const WIDE_GAMUT_BYTES_PER_PIXEL = 8;
const WORKING_BUFFER_COUNT = 3;
const SAFE_MEMORY_FRACTION = 0.4;

export function estimateMemoryByteCount({ width, height }: Size): number {
  return width * height * WIDE_GAMUT_BYTES_PER_PIXEL * WORKING_BUFFER_COUNT;
}

/** False when `availableByteCount` is null (unknown). */
export function exceedsSafeMemory(
  size: Size,
  availableByteCount: number | null,
): boolean {
  return (
    availableByteCount !== null &&
    estimateMemoryByteCount(size) > availableByteCount * SAFE_MEMORY_FRACTION
  );
}

/** Steps down from `longEdge` to the first safe size, or to the smallest. */
export function selectSafeLongEdge(
  aspectRatio: AspectRatio,
  longEdge: number,
  availableByteCount: number | null,
): number {
  const safeLongEdges = LONG_EDGES.filter(
    candidate =>
      candidate <= longEdge &&
      !exceedsSafeMemory(
        getPixelSize(aspectRatio, candidate),
        availableByteCount,
      ),
  );
  return Math.max(Math.min(...LONG_EDGES), ...safeLongEdges);
}
