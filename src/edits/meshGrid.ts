import { getGridPositions } from '../document/meshGrid';
import type { Project } from '../document/types';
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
 * Returns the grid's points to their cells with their colours and an influence
 * of 1, and drops added points. A mesh with too few points is resampled.
 */
export function resetMesh(project: Project): Project {
  const { meshCols, meshRows } = project;
  const positions = getGridPositions(meshCols, meshRows);
  if (project.points.length < positions.length) {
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
