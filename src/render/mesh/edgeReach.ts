import type { Position, Rect } from '../../utils/geometry';
import type { FoldProfile } from './foldProfile';
import { MIN_FALLOFF_LENGTH, RIM_WIDTH } from './foldShading';

// The mesh is drawn small and enlarged, which would blur a fold. An edge's reach
// is the distance from it within which that happens. Lengths are in plane units,
// and those named `_TEXELS` in texels of the small pass.

/** Bilinear error is f″ / 8, and an edge across 255 levels has f″ ≤ 368 / halfWidth². */
const SMOOTH_HALF_WIDTH_TEXELS = 5;

/** The small pass. */
export interface FieldGrid {
  /** The corners of everything that can be drawn. */
  corners: Position[];
  /** The corners of where everything being drawn rests. */
  restCorners: Position[];
  /** The bounding box of what is being drawn. */
  drawnBounds: Rect;
  /** The two edges of a texel. */
  texelX: Position;
  texelY: Position;
  /** A draft's density over that of the full frame. Edges and shading that are smooth there get no strip. */
  densityScale: number;
}

/** Returns the edge of a square with the area of a texel. */
export function getTexelSize({
  texelX,
  texelY,
}: Pick<FieldGrid, 'texelX' | 'texelY'>): number {
  'worklet';
  return Math.sqrt(Math.abs(texelX.x * texelY.y - texelX.y * texelY.x));
}

/** Returns how far along `direction` a bilinear sample reads texels. */
export function getFilterRadius(
  { texelX, texelY }: FieldGrid,
  direction: Position,
): number {
  'worklet';
  return (
    Math.abs(direction.x * texelX.x + direction.y * texelX.y) +
    Math.abs(direction.x * texelY.x + direction.y * texelY.y)
  );
}

/** Returns the half width above which the small pass resolves an edge. */
export function getSmoothHalfWidth(filterRadius: number): number {
  'worklet';
  return Math.max(SMOOTH_HALF_WIDTH_TEXELS * filterRadius, 2 * RIM_WIDTH);
}

/** Returns how far from the edge the shading of one side is too fine for texels of `texelSize`. */
export function getShadingReach(
  { fold, shadingScale }: FoldProfile,
  isLit: boolean,
  texelSize: number,
): number {
  'worklet';
  if ((isLit ? fold.light : fold.shadow) === 0) {
    return 0;
  }
  const isFalloffResolved = MIN_FALLOFF_LENGTH * shadingScale > 2 * texelSize;
  return Math.max(
    isLit ? RIM_WIDTH : 0,
    isFalloffResolved ? 0 : SMOOTH_HALF_WIDTH_TEXELS * texelSize,
  );
}
