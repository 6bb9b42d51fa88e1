import { getPixelSize, type AspectRatio } from '../document/aspectRatio';
import type { Size } from '../utils/geometry';

/** Common encoder limits are 1920×1080 and 1280×720. */
const FALLBACK_LONG_EDGES = [2160, 1920, 1280, 1080, 720];

/** Covers the rounding of a short edge to an even number. */
const ASPECT_TOLERANCE = 0.01;

export function getLongEdge({ width, height }: Size): number {
  return Math.max(width, height);
}

/** Keeps the shape of `size`, with both edges rounded to even numbers. */
export function scaleToLongEdge(size: Size, longEdge: number): Size {
  const scaleEdge = (edge: number) =>
    2 * Math.max(1, Math.round((edge * longEdge) / getLongEdge(size) / 2));
  return { width: scaleEdge(size.width), height: scaleEdge(size.height) };
}

/** Returns `size`, then the same shape at each lower long edge. */
export function listFallbackSizes(
  size: Size,
  aspectRatio: AspectRatio,
): Size[] {
  const longEdge = getLongEdge(size);
  // Scaling a size of the design's own ratio would round its short edge twice.
  const isCustom = !isSameSize(size, getPixelSize(aspectRatio, longEdge));
  const lowerSizes = FALLBACK_LONG_EDGES.filter(edge => edge < longEdge).map(
    edge =>
      isCustom ? scaleToLongEdge(size, edge) : getPixelSize(aspectRatio, edge),
  );
  return [size, ...lowerSizes];
}

export function hasAspect(size: Size, aspect: number): boolean {
  return Math.abs(size.width / size.height / aspect - 1) < ASPECT_TOLERANCE;
}

export function isSameSize(first: Size, second: Size): boolean {
  return first.width === second.width && first.height === second.height;
}
