import {
  createDistanceReader,
  getPointsInsideRing,
} from '../composition/foldEdge';
import { getCompositionAspect } from '../composition/framing';
import { POINT_COUNT_RANGE } from '../document/limits';
import { getGridPositions } from '../document/meshGrid';
import type { MeshPoint, Project } from '../document/types';
import type { Position } from '../utils/geometry';
import { clamp } from '../utils/math';
import { isOrb } from './folds';

interface GridLayout {
  /** The positions of the grid that take a point, in row-major order. */
  cells: Position[];
  gridPoints: MeshPoint[];
  /** The points that colour a ring, which the grid leaves unchanged. */
  ringPoints: MeshPoint[];
}

/** The grid covers everything but the orbs, and any larger ring that holds none of its cells. */
export function getGridLayout(project: Project): GridLayout {
  const aspect = getCompositionAspect(project);
  const allCells = getGridPositions(project.meshCols, project.meshRows);
  const rings = project.folds.filter(
    fold =>
      fold.shape === 'ring' &&
      (isOrb(fold) || getPointsInsideRing(fold, allCells, aspect).length === 0),
  );
  if (rings.length === 0) {
    return { cells: allCells, gridPoints: project.points, ringPoints: [] };
  }

  const getDistances = createDistanceReader(rings, aspect);
  const getDepth = (position: Position) => Math.max(...getDistances(position));
  const ringPoints = project.points.filter(point => getDepth(point) > 0);
  const cellCount = clamp(
    allCells.filter(cell => getDepth(cell) <= 0).length,
    Math.max(1, POINT_COUNT_RANGE.min - ringPoints.length),
    POINT_COUNT_RANGE.max - ringPoints.length,
  );
  const outermostCells = [...allCells]
    .sort((first, second) => getDepth(first) - getDepth(second))
    .slice(0, cellCount);
  return {
    cells: allCells.filter(cell => outermostCells.includes(cell)),
    gridPoints: project.points.filter(point => !ringPoints.includes(point)),
    ringPoints,
  };
}
