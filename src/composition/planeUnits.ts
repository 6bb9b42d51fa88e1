import { applyTransform, type AffineTransform } from '../utils/affineTransform';
import type { Position, Size } from '../utils/geometry';
import {
  getCompositionAspect,
  getFrameTransform,
  type Framing,
} from './framing';

// The points' coordinates are fractions of two edges of different lengths.
// Distances and angles are measured in plane units instead: the origin is the
// composition's centre, and one unit is its short edge.

/** Returns the size in plane units of a composition of `aspect` (width / height). */
export function getPlaneSize(aspect: number): Size {
  'worklet';
  return { width: Math.max(aspect, 1), height: Math.max(1 / aspect, 1) };
}

/** Maps `position` from the points' coordinates to plane units. */
export function mapToPlane({ x, y }: Position, aspect: number): Position {
  'worklet';
  const { width, height } = getPlaneSize(aspect);
  return { x: (x - 0.5) * width, y: (y - 0.5) * height };
}

/** The inverse of `mapToPlane`. */
export function mapFromPlane({ x, y }: Position, aspect: number): Position {
  'worklet';
  const { width, height } = getPlaneSize(aspect);
  return { x: x / width + 0.5, y: y / height + 0.5 };
}

/** Returns the map from plane units to the coordinates of a canvas. */
export function getPlaneTransform(
  framing: Framing,
  canvasSize: Size,
): AffineTransform {
  'worklet';
  const transform = getFrameTransform(framing, canvasSize);
  const { width, height } = getPlaneSize(getCompositionAspect(framing));
  return {
    xAxis: { x: transform.xAxis.x / width, y: transform.xAxis.y / width },
    yAxis: { x: transform.yAxis.x / height, y: transform.yAxis.y / height },
    origin: applyTransform(transform, { x: 0.5, y: 0.5 }),
  };
}
