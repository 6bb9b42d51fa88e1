import type { Project } from '../document/types';
import { findMinBy } from '../utils/aggregate';
import { getDistance } from '../utils/geometry';
import { getGridLayout } from './gridLayout';
import { assignPointsToCells } from './meshCells';
import { samplePoints } from './meshPoints';

/** True when the number of points, apart from those of rings, is not that of the grid's cells. */
export function isFreeForm(project: Project): boolean {
  const { cells, gridPoints } = getGridLayout(project);
  return gridPoints.length !== cells.length;
}

/**
 * Replaces the points with a grid that samples the current picture. Each pin
 * passes to the nearest new point. An orb keeps its own points.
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
  const resized = { ...project, meshCols, meshRows };
  const { cells, gridPoints, ringPoints } = getGridLayout(resized);
  const samples = samplePoints(project, cells);
  const pinnedSamples = gridPoints
    .filter(point => point.pinned)
    .map(point => findMinBy(samples, sample => getDistance(sample, point)));
  const points = samples.map(sample =>
    pinnedSamples.includes(sample) ? { ...sample, pinned: true } : sample,
  );
  return { ...resized, points: [...points, ...ringPoints] };
}

/**
 * Puts one point in each cell of the grid, with its colour, its pin and an
 * influence of 1. Surplus points are dropped, and an empty cell samples the
 * picture. An orb keeps its own points.
 */
export function resetMesh(project: Project): Project {
  const { cells, gridPoints, ringPoints } = getGridLayout(project);
  const isReset = gridPoints.every(
    ({ x, y, influence }, index) =>
      x === cells[index]?.x && y === cells[index].y && influence === 1,
  );
  if (isReset && !isFreeForm(project)) {
    return project;
  }
  const keptPoints = assignPointsToCells(
    { ...project, points: gridPoints },
    cells,
  );
  const points = samplePoints(project, cells).map((sample, index) => ({
    ...(keptPoints[index] ?? sample),
    ...cells[index],
    influence: 1,
  }));
  return { ...project, points: [...points, ...ringPoints] };
}
