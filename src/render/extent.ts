import { getPixelsPerUnit } from '../shader/artworkUnits';
import type { Position, Rect, Size } from '../utils/geometry';
import { clamp } from '../utils/math';
import { OVERSCAN } from './passShader';

/** A rectangle along the axes of a pass, in artwork units from the artwork's top left corner. */
export interface Extent {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function expandExtent(extent: Extent, x: number, y: number): Extent {
  'worklet';
  return {
    left: extent.left - x,
    top: extent.top - y,
    right: extent.right + x,
    bottom: extent.bottom + y,
  };
}

export function uniteExtents(first: Extent, second: Extent): Extent {
  'worklet';
  return {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

export function clampExtent(extent: Extent, limit: Extent): Extent {
  'worklet';
  return {
    left: clamp(extent.left, limit.left, limit.right),
    top: clamp(extent.top, limit.top, limit.bottom),
    right: clamp(extent.right, limit.left, limit.right),
    bottom: clamp(extent.bottom, limit.top, limit.bottom),
  };
}

/** Returns the bounding box along `targetAxis` of an extent along `axis`. */
export function rotateExtent(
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

export function getRegionExtent(
  size: Size,
  { x, y, width, height }: Rect,
): Extent {
  'worklet';
  const pixelsPerUnit = getPixelsPerUnit(size);
  return {
    left: x / pixelsPerUnit,
    top: y / pixelsPerUnit,
    right: (x + width) / pixelsPerUnit,
    bottom: (y + height) / pixelsPerUnit,
  };
}

export function getOverscanExtent(size: Size): Extent {
  'worklet';
  const artworkExtent = getRegionExtent(size, { x: 0, y: 0, ...size });
  return expandExtent(artworkExtent, OVERSCAN, OVERSCAN);
}
