import type { Position } from '../../utils/geometry';
import { getKernelWeight, type Kernel } from './kernels';
import { solveLinearSystem } from '../../utils/solveLinearSystem';

/** Points closer than this fraction of the canvas are approximated, not interpolated. */
const DAMPING_DISTANCE = 0.1;

/** Returns 0 for an isolated position, rising smoothly to 1 per coincident one. */
function getDamping(positions: Position[], center: Position): number {
  'worklet';
  const proximitySum = positions.reduce((sum, { x, y }) => {
    const deltaX = x - center.x;
    const deltaY = y - center.y;
    const distanceSquared = deltaX * deltaX + deltaY * deltaY;
    if (distanceSquared >= DAMPING_DISTANCE * DAMPING_DISTANCE) {
      return sum;
    }
    const proximity = 1 - Math.sqrt(distanceSquared) / DAMPING_DISTANCE;
    return sum + proximity * proximity;
  }, 0);
  // `center` itself contributes 1.
  return proximitySum - 1;
}

/**
 * Returns the channel values to give each kernel so that their weighted mean
 * equals `targets[i]` at kernel i. Where `positions` are close, damping pulls
 * the values toward the targets instead of letting them overshoot.
 */
export function solveCoefficients(
  kernels: Kernel[],
  positions: Position[],
  targets: number[][],
): number[][] {
  'worklet';
  const dampings = positions.map(position => getDamping(positions, position));
  const augmentedRows = kernels.map((center, rowIndex) => {
    const damping = dampings[rowIndex] ?? 0;
    const weights = kernels.map(kernel => getKernelWeight(kernel, center));
    const weightSum = weights.reduce((sum, weight) => sum + weight);
    weights[rowIndex] = (weights[rowIndex] ?? 0) + damping * weightSum;
    const targetScale = (1 + damping) * weightSum;
    const target = targets[rowIndex] ?? [];
    return weights.concat(target.map(value => value * targetScale));
  });
  return solveLinearSystem(augmentedRows);
}
