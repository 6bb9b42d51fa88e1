import type { LayerArea } from '../effects/layerArea';
import type { Position } from '../utils/geometry';
import type { AreaGeometry } from './areaGeometry';
import { MAX_ANTIALIASING_RADIUS } from './blendShader';
import { clampExtent, expandExtent, type Extent } from './extent';

/** Returns the bounding box of the positions in `extent` whose dot product with `normal` is at least `minDot`. */
function clipToHalfPlane(
  extent: Extent,
  { x, y }: Position,
  minDot: number,
): Extent {
  'worklet';
  const { left, top, right, bottom } = extent;
  const limitX = (minDot - Math.max(top * y, bottom * y)) / x;
  const limitY = (minDot - Math.max(left * x, right * x)) / y;
  const clipped = {
    left: x > 0 ? limitX : left,
    top: y > 0 ? limitY : top,
    right: x < 0 ? limitX : right,
    bottom: y < 0 ? limitY : bottom,
  };
  return clampExtent(clipped, extent);
}

/** Returns a part of `limit` outside which a layer with `area` changes nothing. */
export function getAreaExtent(
  { shape, inverted }: LayerArea,
  { center, normal, radius, featherRadius }: AreaGeometry,
  limit: Extent,
): Extent {
  'worklet';
  const { x, y } = center;
  const margin = Math.max(featherRadius, MAX_ANTIALIASING_RADIUS);
  const reach = radius + margin;
  const keepSide = (extent: Extent, sign: number, overlap: number) =>
    clipToHalfPlane(
      extent,
      { x: sign * normal.x, y: sign * normal.y },
      sign * (x * normal.x + y * normal.y) - overlap,
    );

  if (shape === 'half') {
    return keepSide(limit, inverted ? -1 : 1, margin);
  }
  if (inverted) {
    return limit;
  }
  if (shape === 'band') {
    return keepSide(keepSide(limit, 1, reach), -1, reach);
  }
  const centerExtent = { left: x, top: y, right: x, bottom: y };
  return clampExtent(expandExtent(centerExtent, reach, reach), limit);
}
