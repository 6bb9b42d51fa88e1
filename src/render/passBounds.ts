import type { Position, Rect, Size } from '../utils/geometry';
import { getItem } from '../utils/getItem';
import {
  clampExtent,
  expandExtent,
  getOverscanExtent,
  getRegionExtent,
  rotateExtent,
  uniteExtents,
  type Extent,
} from './extent';
import type { FramePass } from './framePasses';
import { MAX_SUPERSAMPLING_RADIUS } from './inputShader';
import { MAX_TEXTURE_EDGE } from './surfaceBlocks';
import { getAxisDensity, X_AXIS } from './texelGrid';

/** The most that `getTexelBounds` adds by rounding outward. */
const ROUNDING_TEXEL_COUNT = 4;
export const MAX_SURFACE_EDGE = MAX_TEXTURE_EDGE - ROUNDING_TEXEL_COUNT;
/** `getFittingDensity` stays above this, because no extent is as long as 8 units. */
const MIN_FITTING_DENSITY = MAX_SURFACE_EDGE / 8;

/** Returns, for each of `passes`, the part of its output that drawing `region` reads. */
export function listReadExtents(
  passes: FramePass[],
  size: Size,
  region: Rect,
): Extent[] {
  'worklet';
  const overscanExtent = getOverscanExtent(size);
  const extents: Extent[] = [];
  const addRead = (index: number, extent: Extent, readerAxis?: Position) => {
    const { axis } = getItem(passes, index);
    const rotated =
      axis === readerAxis
        ? extent
        : rotateExtent(extent, readerAxis ?? X_AXIS, axis ?? X_AXIS);
    const read = axis ? rotated : clampExtent(rotated, overscanExtent);
    extents[index] = uniteExtents(read, extents[index] ?? read);
  };

  addRead(passes.length - 1, getRegionExtent(size, region));
  for (let index = passes.length - 1; index > 0; index--) {
    const pass = getItem(passes, index);
    const { axis, sampleRadius, blend } = pass;
    // Bilinear samples read texels up to one texel away.
    const { x, y } = getAxisDensity(pass);
    const padding = pass.isDisplacing ? MAX_SUPERSAMPLING_RADIUS : 0;
    const drawn = expandExtent(
      getItem(extents, index),
      padding + 1 / Math.min(x, MIN_FITTING_DENSITY),
      padding + 1 / Math.min(y, MIN_FITTING_DENSITY),
    );
    if (pass.detail) {
      // The small pass below it is read directly, also from the texels just past the overscan.
      extents[index - 1] = drawn;
      continue;
    }
    const changed = blend?.extent ? clampExtent(blend.extent, drawn) : drawn;
    const sampled = expandExtent(
      changed,
      sampleRadius,
      axis ? 0 : sampleRadius,
    );
    addRead(index - 1, sampled, axis);
    if (blend) {
      addRead(blend.baseIndex, drawn, axis);
    }
  }
  return extents;
}

/** Returns the texels that bilinear samples within `extent` read. */
export function getTexelBounds(extent: Extent, density: Position): Rect {
  'worklet';
  const x = Math.floor(extent.left * density.x - 0.5);
  const y = Math.floor(extent.top * density.y - 0.5);
  return {
    x,
    y,
    width: Math.ceil(extent.right * density.x + 0.5) - x,
    height: Math.ceil(extent.bottom * density.y + 0.5) - y,
  };
}

/** Returns the highest density per axis at which `extent` fits on one surface. */
export function getFittingDensity(extent: Extent): Position {
  'worklet';
  return {
    x: MAX_SURFACE_EDGE / (extent.right - extent.left),
    y: MAX_SURFACE_EDGE / (extent.bottom - extent.top),
  };
}

/** Returns how many rows of `extent`, at `rowDensity`, fit side by side on one surface. */
export function countFittingBlocks(extent: Extent, rowDensity: number): number {
  'worklet';
  const width =
    (extent.right - extent.left) * rowDensity + ROUNDING_TEXEL_COUNT;
  return Math.max(Math.floor(MAX_TEXTURE_EDGE / width), 1);
}
