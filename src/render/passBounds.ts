import { getPixelsPerUnit } from '../shader/artworkUnits';
import type { Position, Rect, Size } from '../utils/geometry';
import { OVERSCAN } from './passShader';

/** The texture limit of the smallest GPUs, less the texels added by rounding outward. */
const MAX_SURFACE_EDGE = 4096 - 4;
/** Regions up to this edge are guaranteed to need no larger working surface. */
const MAX_REGION_EDGE = 3840;

/** Returns the texels that bilinear samples read within `margin` units of `region`. */
export function getTexelBounds(
  size: Size,
  region: Rect,
  margin: number,
  gridDensity: Position,
): Rect {
  'worklet';
  const pixelsPerUnit = getPixelsPerUnit(size);
  const getStart = (startPixel: number) =>
    Math.max(startPixel / pixelsPerUnit - margin, -OVERSCAN);
  const getEnd = (endPixel: number, edgePixel: number) =>
    Math.min(
      endPixel / pixelsPerUnit + margin,
      edgePixel / pixelsPerUnit + OVERSCAN,
    );
  const right = getEnd(region.x + region.width, size.width);
  const bottom = getEnd(region.y + region.height, size.height);
  const x = Math.floor(getStart(region.x) * gridDensity.x - 0.5);
  const y = Math.floor(getStart(region.y) * gridDensity.y - 0.5);
  return {
    x,
    y,
    width: Math.ceil(right * gridDensity.x + 0.5) - x,
    height: Math.ceil(bottom * gridDensity.y + 0.5) - y,
  };
}

/**
 * Returns the highest density at which the largest region and its `margin` fit
 * in one surface. It ignores the actual region, so that all tiles agree.
 */
export function getFittingDensity(size: Size, margin: number): number {
  'worklet';
  const pixelsPerUnit = getPixelsPerUnit(size);
  const longEdge = Math.max(size.width, size.height);
  const extent = Math.min(
    longEdge / pixelsPerUnit + 2 * OVERSCAN,
    MAX_REGION_EDGE / pixelsPerUnit + 2 * margin,
  );
  return MAX_SURFACE_EDGE / extent;
}
