import type { MeshPoint, Project } from '../document/types';
import { getDistance, type Position } from '../utils/geometry';

/** Outweighs any sum of squared distances, so a point that is on a cell stays there. */
const ON_CELL_COST = -100;
const MIN_COST_REDUCTION = 1e-9;

/**
 * True when the point at each index began in the cell at that index. A deletion
 * shifts the indices after it, and a preset lists its points in any order.
 */
function isInGridOrder(project: Project, cells: Position[]): boolean {
  const indexShifts = project.points.flatMap((point, index) => {
    const cellIndex = cells.findIndex(cell => getDistance(cell, point) === 0);
    return cellIndex < 0 ? [] : cellIndex - index;
  });
  return (
    project.points.length >= cells.length &&
    indexShifts.every(shift => shift === 0) &&
    (indexShifts.length > 1 || project.sourcePresetId === null)
  );
}

function getCost(point: Position | undefined, cell: Position | undefined) {
  return point && cell ? getDistance(point, cell) ** 2 || ON_CELL_COST : 0;
}

/** Exchanges pairs of points until no exchange brings them nearer to their cells. */
function sortByNearestCell(points: MeshPoint[], cells: Position[]) {
  const length = Math.max(points.length, cells.length);
  const sorted = Array.from({ length }, (_, index) => points[index]);
  let hasImproved = true;
  while (hasImproved) {
    hasImproved = false;
    for (let first = 0; first < cells.length; first++) {
      for (let second = first + 1; second < length; second++) {
        const costReduction =
          getCost(sorted[first], cells[first]) +
          getCost(sorted[second], cells[second]) -
          getCost(sorted[first], cells[second]) -
          getCost(sorted[second], cells[first]);
        if (costReduction > MIN_COST_REDUCTION) {
          [sorted[first], sorted[second]] = [sorted[second], sorted[first]];
          hasImproved = true;
        }
      }
    }
  }
  return sorted;
}

/** Returns the point that belongs in each of `cells`, or undefined where none is left. */
export function assignPointsToCells(
  project: Project,
  cells: Position[],
): (MeshPoint | undefined)[] {
  const points = isInGridOrder(project, cells)
    ? project.points
    : sortByNearestCell(project.points, cells);
  return points.slice(0, cells.length);
}
