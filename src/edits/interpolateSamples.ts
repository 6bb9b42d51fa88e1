import type { Position } from '../utils/geometry';

/** A sample at the queried position weighs as if it were this far away. */
const SMOOTHING_DISTANCE = 0.15;

/** Returns the mean of the samples' values, weighted toward those near `position`. */
export function interpolateSamples(
  position: Position,
  samples: (Position & { value: number })[],
): number {
  const smoothing = SMOOTHING_DISTANCE ** 2;
  let weightSum = 0;
  let valueSum = 0;
  for (const { x, y, value } of samples) {
    const deltaX = x - position.x;
    const deltaY = y - position.y;
    const squaredDistance = deltaX * deltaX + deltaY * deltaY + smoothing;
    const weight = 1 / (squaredDistance * squaredDistance);
    weightSum += weight;
    valueSum += weight * value;
  }
  return valueSum / weightSum;
}
