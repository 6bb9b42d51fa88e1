import type { MeshPoint } from '../../../document/types';
import { getDistance, type Position, type Rect } from '../../../utils/geometry';
import { toArtworkPosition, toStagePosition } from './viewport';

const HIT_RADIUS = 26;
const DOUBLE_TAP_TIMEOUT_MS = 500;
const DOUBLE_TAP_RADIUS = 32;
/** How far the first finger of a pinch may slide before the second one lands. */
const PINCH_START_TOLERANCE = 12;

export interface PointDrag {
  pointId: string;
  /** The point's position when grabbed, in fractions of the artwork. */
  origin: Position;
  /** Pointer positions are in stage points. */
  pointerOrigin: Position;
  pointer: Position;
}

export interface Tap extends Position {
  timeMs: number;
}

/** Returns the nearest point within reach of `pointer`. A tie goes to the topmost handle. */
export function findPointAt(
  points: MeshPoint[],
  pointer: Position,
  artworkRect: Rect,
): MeshPoint | null {
  'worklet';
  let nearestPoint: MeshPoint | null = null;
  let nearestDistance = HIT_RADIUS;
  for (const point of points) {
    const distance = getDistance(toStagePosition(point, artworkRect), pointer);
    if (distance <= nearestDistance) {
      nearestPoint = point;
      nearestDistance = distance;
    }
  }
  return nearestPoint;
}

export function startDrag(point: MeshPoint, { x, y }: Position): PointDrag {
  'worklet';
  return {
    pointId: point.id,
    origin: { x: point.x, y: point.y },
    pointerOrigin: { x, y },
    pointer: { x, y },
  };
}

/** The point moves as far as the pointer has, so an off-centre grab causes no jump. */
export function getDragPosition(drag: PointDrag, artworkRect: Rect): Position {
  'worklet';
  const { origin, pointer, pointerOrigin } = drag;
  return {
    x: origin.x + (pointer.x - pointerOrigin.x) / artworkRect.width,
    y: origin.y + (pointer.y - pointerOrigin.y) / artworkRect.height,
  };
}

/** Tells whether a drag that a second finger interrupts was only the start of a pinch. */
export function isPinchStart(drag: PointDrag): boolean {
  'worklet';
  return getDistance(drag.pointer, drag.pointerOrigin) < PINCH_START_TOLERANCE;
}

/** The tap recogniser's own count sets no limit on the distance between two taps. */
export function isDoubleTap(previousTap: Tap | null, tap: Tap): boolean {
  'worklet';
  return (
    previousTap !== null &&
    tap.timeMs - previousTap.timeMs <= DOUBLE_TAP_TIMEOUT_MS &&
    getDistance(previousTap, tap) <= DOUBLE_TAP_RADIUS
  );
}

export function isOverArtwork(pointer: Position, artworkRect: Rect): boolean {
  'worklet';
  const { x, y } = toArtworkPosition(pointer, artworkRect);
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

/** Returns the midpoint of the first two touches and their distance, which is never 0. */
export function measurePinch(
  touches: Position[],
): { center: Position; span: number } | null {
  'worklet';
  const [first, second] = touches;
  if (!first || !second) {
    return null;
  }
  return {
    center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    span: Math.max(1, getDistance(first, second)),
  };
}
