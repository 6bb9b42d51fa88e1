import type { Position } from '../utils/geometry';
import { lerp } from '../utils/math';

/** Distance of the outer points from the canvas edge, as a fraction of the canvas. */
const GRID_INSET = 0.1;

function getAxisCoordinates(count: number): number[] {
  return Array.from({ length: count }, (_, index) =>
    lerp(GRID_INSET, 1 - GRID_INSET, index / (count - 1)),
  );
}

/** Returns evenly spaced positions in row-major order. */
export function getGridPositions(
  columnCount: number,
  rowCount: number,
): Position[] {
  return getAxisCoordinates(rowCount).flatMap(y =>
    getAxisCoordinates(columnCount).map(x => ({ x, y })),
  );
}
