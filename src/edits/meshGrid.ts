import { getGridPositions } from '../document/meshGrid';
import type { Project } from '../document/types';
import { findMinBy } from '../utils/aggregate';
import { getDistance, type Position } from '../utils/geometry';
import { samplePoints } from './meshPoints';

/** Replaces the points with a grid that samples the current picture. */
export function resampleGrid(
  project: Project,
  meshCols: number,
  meshRows: number,
): Project {
  const points = samplePoints(project, getGridPositions(meshCols, meshRows));
  return { ...project, meshCols, meshRows, points };
}

/**
 * True when the point at each index belongs to the cell at that index. Presets
 * order their points freely, and a deletion shifts the indices after it.
 */
function isInGridOrder(points: Position[], cells: Position[]): boolean {
  const displacedPoints = points
    .slice(0, cells.length)
    .filter(
      (point, index) =>
        findMinBy(cells, cell => getDistance(cell, point)) !== cells[index],
    );
  const hasShiftedIndex = displacedPoints.some(point =>
    cells.some(cell => getDistance(cell, point) === 0),
  );
  return (
    points.length >= cells.length &&
    displacedPoints.length <= cells.length / 2 &&
    !hasShiftedIndex
  );
}

/**
 * Returns the grid's points to their cells with their colours and an influence
 * of 1, and drops added points. Any other mesh is resampled.
 */
export function resetMesh(project: Project): Project {
  const { meshCols, meshRows } = project;
  const positions = getGridPositions(meshCols, meshRows);
  if (!isInGridOrder(project.points, positions)) {
    return resampleGrid(project, meshCols, meshRows);
  }
  const isReset = project.points.every(
    ({ x, y, influence }, index) =>
      x === positions[index]?.x && y === positions[index].y && influence === 1,
  );
  if (isReset) {
    return project;
  }
  const points = project.points
    .slice(0, positions.length)
    .map((point, index) => ({ ...point, ...positions[index], influence: 1 }));
  return { ...project, points };
}
