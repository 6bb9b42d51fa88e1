import { getGridPositions } from '../document/meshGrid';
import type { Project } from '../document/types';
import { findMinBy } from '../utils/aggregate';
import { getDistance } from '../utils/geometry';
import { assignPointsToCells } from './meshCells';
import { samplePoints } from './meshPoints';

/** True when the number of points is not that of the project's grid. */
export function isFreeForm({ points, meshCols, meshRows }: Project): boolean {
  return points.length !== meshCols * meshRows;
}

/**
 * Replaces the points with a grid that samples the current picture. Each pin
 * passes to the nearest new point.
 */
export function resampleGrid(
  project: Project,
  meshCols: number,
  meshRows: number,
): Project {
  const isCurrentSize =
    meshCols === project.meshCols && meshRows === project.meshRows;
  if (isCurrentSize && !isFreeForm(project)) {
    return project;
  }
  const samples = samplePoints(project, getGridPositions(meshCols, meshRows));
  const pinnedSamples = project.points
    .filter(point => point.pinned)
    .map(point => findMinBy(samples, sample => getDistance(sample, point)));
  const points = samples.map(sample =>
    pinnedSamples.includes(sample) ? { ...sample, pinned: true } : sample,
  );
  return { ...project, meshCols, meshRows, points };
}

/**
 * Puts one point in each cell of the grid, with its colour, its pin and an
 * influence of 1. Surplus points are dropped, and an empty cell samples the picture.
 */
export function resetMesh(project: Project): Project {
  const cells = getGridPositions(project.meshCols, project.meshRows);
  const isReset = project.points.every(
    ({ x, y, influence }, index) =>
      x === cells[index]?.x && y === cells[index].y && influence === 1,
  );
  if (isReset && !isFreeForm(project)) {
    return project;
  }
  const keptPoints = assignPointsToCells(project, cells);
  const points = samplePoints(project, cells).map((sample, index) => ({
    ...(keptPoints[index] ?? sample),
    ...cells[index],
    influence: 1,
  }));
  return { ...project, points };
}
