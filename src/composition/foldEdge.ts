import type { Fold, RingFold } from '../document/types';
import { getDistance, type Position } from '../utils/geometry';
import { lerp } from '../utils/math';
import { mapToPlane } from './planeUnits';
import { evaluateSpline, fitSpline, type Spline } from './spline';

/** A segment between handles that is shorter than this has little effect on the axis. */
const SHORT_SEGMENT_LENGTH = 0.15;
/** Past this distance from a curve, its tangent is a poor estimate of it. */
export const TANGENT_REACH = 0.12;
/** The tangent is flattened by this factor there, which keeps shadows free of ridges. */
export const REMOTE_SLOPE_SCALE = 0.5;

/** The graph of `spline` over `axis`, a unit vector from the origin. */
export interface CurveEdge {
  shape: 'curve';
  axis: Position;
  spline: Spline;
}

export interface RingEdge {
  shape: 'ring';
  center: Position;
  radius: number;
}

/** The geometry of a fold, in plane units. */
export type FoldEdge = CurveEdge | RingEdge;

/** Returns the mean direction of the segments between `handles`. */
function getAxis(handles: Position[]): Position {
  'worklet';
  let x = 0;
  let y = 0;
  handles.slice(1).forEach((end, index) => {
    const start = handles[index] as Position;
    const length = Math.hypot(getDistance(start, end), SHORT_SEGMENT_LENGTH);
    x += (end.x - start.x) / length;
    y += (end.y - start.y) / length;
  });
  const angle = Math.atan2(y, x);
  return { x: Math.cos(angle), y: Math.sin(angle) };
}

/** Returns `position` with x measured along `axis`, and y to the right of it. */
export function projectOnAxis(axis: Position, { x, y }: Position): Position {
  'worklet';
  return { x: x * axis.x + y * axis.y, y: y * axis.x - x * axis.y };
}

/** `aspect` is that of the composition, from `getCompositionAspect`. */
export function createFoldEdge(fold: Fold, aspect: number): FoldEdge {
  'worklet';
  if (fold.shape === 'ring') {
    const center = mapToPlane(fold.center, aspect);
    return { shape: 'ring', center, radius: fold.radius };
  }
  const handles = fold.handles.map(handle => mapToPlane(handle, aspect));
  const axis = getAxis(handles);
  const spline = fitSpline(handles.map(handle => projectOnAxis(axis, handle)));
  return { shape: 'curve', axis, spline };
}

/**
 * Returns the signed distance from `edge`, in plane units like `planePosition`.
 * For a curve it is the distance to a tangent, which is exact near the edge,
 * and smooth far from it.
 */
export function getEdgeDistance(
  edge: FoldEdge,
  planePosition: Position,
): number {
  'worklet';
  if (edge.shape === 'ring') {
    return edge.radius - getDistance(edge.center, planePosition);
  }
  // `projectOnAxis` is written out, because each frame calls this hundreds of times.
  const { x, y } = planePosition;
  const { axis, spline } = edge;
  const { y: curveY, slope } = evaluateSpline(spline, x * axis.x + y * axis.y);
  const height = y * axis.x - x * axis.y - curveY;
  const distance = height / Math.sqrt(1 + slope * slope);
  const squared = distance * distance;
  const remoteness = squared / (squared + TANGENT_REACH * TANGENT_REACH);
  const remoteSlope = REMOTE_SLOPE_SCALE * slope;
  const remoteDistance = height / Math.sqrt(1 + remoteSlope * remoteSlope);
  return lerp(distance, remoteDistance, remoteness);
}

/**
 * Returns the signed distance from `fold` to `position`, which is in the points'
 * coordinates, as a fraction of the composition's short edge. It is positive
 * inside a ring, and below a curve whose handles run from left to right. That
 * side takes the light unless the fold is `flipped`.
 */
export function getFoldDistance(
  fold: Fold,
  position: Position,
  aspect: number,
): number {
  'worklet';
  const edge = createFoldEdge(fold, aspect);
  return getEdgeDistance(edge, mapToPlane(position, aspect));
}

/** A softer fold blends its two sides, so it matters little which one a point is on. */
export function isEdgeSharp({ sharpness }: Fold): boolean {
  'worklet';
  return sharpness >= 0.4;
}

export function getPointsInsideRing<Point extends Position>(
  ring: RingFold,
  points: Point[],
  aspect: number,
): Point[] {
  'worklet';
  return points.filter(point => getFoldDistance(ring, point, aspect) > 0);
}

/** Returns a function that gives a position's signed distance from each of `folds`. */
export function createDistanceReader(folds: Fold[], aspect: number) {
  const edges = folds.map(fold => createFoldEdge(fold, aspect));
  return (position: Position) => {
    const planePosition = mapToPlane(position, aspect);
    return edges.map(edge => getEdgeDistance(edge, planePosition));
  };
}
