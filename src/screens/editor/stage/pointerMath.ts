import { DOUBLE_TAP_RADIUS } from '../../../components/doubleTap/doubleTapLimits';
import { getDistance, type Position, type Rect } from '../../../utils/geometry';
import { toArtworkPosition } from './viewport';

const DOUBLE_TAP_TIMEOUT_MS = 500;

export interface Tap extends Position {
  timeMs: number;
  /** Undefined for a tap on nothing. */
  targetId?: string;
}

/** The tap recogniser's own count sets no limit on the distance between two taps. */
export function isDoubleTap(previousTap: Tap | null, tap: Tap): boolean {
  'worklet';
  return (
    previousTap !== null &&
    previousTap.targetId === tap.targetId &&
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
