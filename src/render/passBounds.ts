import { getPixelsPerUnit } from '../shader/artworkUnits';
import type { Position, Rect, Size } from '../utils/geometry';
import { getItem } from '../utils/getItem';
import { clamp } from '../utils/math';
import type { FramePass } from './framePasses';
import { OVERSCAN } from './passShader';
import { getAxisDensity, X_AXIS } from './texelGrid';

/** The texture limit of the smallest GPUs, less the texels added by rounding outward. */
const MAX_SURFACE_EDGE = 4096 - 4;
/** `getFittingDensity` stays above this, because no extent is as long as 8 units. */
const MIN_FITTING_DENSITY = MAX_SURFACE_EDGE / 8;

/** A rectangle along the axes of a pass, in artwork units from the artwork's top left corner. */
export interface Extent {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

function expandExtent(extent: Extent, x: number, y: number): Extent {
  'worklet';
  return {
    left: extent.left - x,
    top: extent.top - y,
    right: extent.right + x,
    bottom: extent.bottom + y,
  };
}

function uniteExtents(first: Extent, second: Extent): Extent {
  'worklet';
  return {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

function clampExtent(extent: Extent, limit: Extent): Extent {
  'worklet';
  return {
    left: clamp(extent.left, limit.left, limit.right),
    top: clamp(extent.top, limit.top, limit.bottom),
    right: clamp(extent.right, limit.left, limit.right),
    bottom: clamp(extent.bottom, limit.top, limit.bottom),
  };
}

/** Returns the bounding box along `targetAxis` of an extent along `axis`. */
function rotateExtent(
  { left, top, right, bottom }: Extent,
  axis: Position,
  targetAxis: Position,
): Extent {
  'worklet';
  const cosine = axis.x * targetAxis.x + axis.y * targetAxis.y;
  const sine = axis.y * targetAxis.x - axis.x * targetAxis.y;
  const x = ((left + right) * cosine - (top + bottom) * sine) / 2;
  const y = ((left + right) * sine + (top + bottom) * cosine) / 2;
  const halfWidth = (right - left) / 2;
  const halfHeight = (bottom - top) / 2;
  return expandExtent(
    { left: x, top: y, right: x, bottom: y },
    halfWidth * Math.abs(cosine) + halfHeight * Math.abs(sine),
    halfWidth * Math.abs(sine) + halfHeight * Math.abs(cosine),
  );
}

function getRegionExtent(size: Size, { x, y, width, height }: Rect): Extent {
  'worklet';
  const pixelsPerUnit = getPixelsPerUnit(size);
  return {
    left: x / pixelsPerUnit,
    top: y / pixelsPerUnit,
    right: (x + width) / pixelsPerUnit,
    bottom: (y + height) / pixelsPerUnit,
  };
}

/** Returns, for each of `passes`, the part of its output that drawing `region` reads. */
export function listReadExtents(
  passes: FramePass[],
  size: Size,
  region: Rect,
): Extent[] {
  'worklet';
  const artworkExtent = getRegionExtent(size, { x: 0, y: 0, ...size });
  const overscanExtent = expandExtent(artworkExtent, OVERSCAN, OVERSCAN);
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
    const drawn = expandExtent(
      getItem(extents, index),
      1 / Math.min(x, MIN_FITTING_DENSITY),
      1 / Math.min(y, MIN_FITTING_DENSITY),
    );
    const sampled = expandExtent(drawn, sampleRadius, axis ? 0 : sampleRadius);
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
