import type { PlacementChange } from '../../../edits/framePlacement';
import type { Position } from '../../../utils/geometry';
import { convertToDegrees } from '../../../utils/math';
import { getAngle } from '../../../utils/vector';
import { measurePinch } from '../stage/pointerMath';

export interface Touch extends Position {
  id: number;
}

/** Measures the two touches with the lowest ids. One touch has a constant span and angle. */
function measureTouches(touches: Touch[]) {
  'worklet';
  const sorted = [...touches].sort((left, right) => left.id - right.id);
  const [first, second] = sorted;
  if (!first) {
    return null;
  }
  return {
    ...(measurePinch(sorted) ?? { center: first, span: 1 }),
    angle: getAngle(first, second ?? first),
  };
}

/** Both lists hold the same fingers. Returns null when they are empty. */
export function measureTouchChange(
  initialTouches: Touch[],
  currentTouches: Touch[],
): PlacementChange | null {
  'worklet';
  const initial = measureTouches(initialTouches);
  const current = measureTouches(currentTouches);
  if (!initial || !current) {
    return null;
  }
  return {
    start: initial.center,
    end: current.center,
    scaleFactor: current.span / initial.span,
    rotation: convertToDegrees(current.angle - initial.angle),
  };
}
