import type { Position } from '../../utils/geometry';
import { getKernelWeight, type Kernel } from './kernels';

/** Points closer than this fraction of the canvas give up their exact colours. */
const DAMPING_DISTANCE = 0.1;

/** Gauss-Jordan elimination with partial pivoting. Overwrites `augmentedRows`. */
function solveLinearSystem(augmentedRows: number[][]): number[][] {
  'worklet';
  const remainingRows = [...augmentedRows];
  const pivotRows = augmentedRows.map((_, column) => {
    const pivotRow = remainingRows.reduce((best, row) =>
      Math.abs(row[column] ?? 0) > Math.abs(best[column] ?? 0) ? row : best,
    );
    remainingRows.splice(remainingRows.indexOf(pivotRow), 1);
    const columnCount = pivotRow.length;
    augmentedRows.forEach(row => {
      if (row === pivotRow) {
        return;
      }
      const factor = (row[column] ?? 0) / (pivotRow[column] ?? 1);
      for (let index = column; index < columnCount; index++) {
        row[index] = (row[index] ?? 0) - factor * (pivotRow[index] ?? 0);
      }
    });
    return pivotRow;
  });
  return pivotRows.map((row, column) =>
    row.slice(pivotRows.length).map(value => value / (row[column] ?? 1)),
  );
}

/** Returns 0 for an isolated position, rising smoothly to 1 per coincident one. */
function getDamping(positions: Position[], center: Position): number {
  'worklet';
  const proximitySum = positions.reduce((sum, { x, y }) => {
    const distance = Math.hypot(x - center.x, y - center.y);
    const proximity = Math.max(0, 1 - distance / DAMPING_DISTANCE);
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
    const row = weights.map(
      (weight, index) =>
        weight / weightSum + (index === rowIndex ? damping : 0),
    );
    const target = targets[rowIndex] ?? [];
    return row.concat(target.map(value => value * (1 + damping)));
  });
  return solveLinearSystem(augmentedRows);
}
