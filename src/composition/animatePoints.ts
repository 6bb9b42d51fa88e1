import type { Design, Motion } from '../document/types';
import type { Position, Size } from '../utils/geometry';
import { createDisplacement } from './animate/displacement';
import { getMovedPosition } from './animate/movedPosition';
import { getCompositionAspect } from './framing';
import { mapFromPlane, mapToPlane } from './planeUnits';

/** Returns whether the frames of a loop differ. */
export function hasMovement(motion: Motion): boolean {
  'worklet';
  return motion.enabled && (motion.intensity > 0 || motion.colorShift > 0);
}

/**
 * Returns where `positions` are shown at `timeSec` on a canvas of `canvasSize`.
 * Both are in the points' coordinates, and the result may leave 0–1.
 */
export function animatePoints(
  design: Design,
  canvasSize: Size,
  timeSec: number,
  positions: Position[],
): Position[] {
  'worklet';
  const displacement = createDisplacement(design, canvasSize, timeSec);
  if (!displacement) {
    return positions;
  }
  const aspect = getCompositionAspect(design);
  return positions.map(position =>
    mapFromPlane(
      getMovedPosition(displacement, mapToPlane(position, aspect)),
      aspect,
    ),
  );
}
