import { isOnAreaEdge } from '../composition/areaEdge';
import { createDistanceReader } from '../composition/foldEdge';
import { getCompositionAspect } from '../composition/framing';
import type { EffectLayer, Fold, MeshPoint, Project } from '../document/types';
import type { Position } from '../utils/geometry';
import { getItem } from '../utils/getItem';
import { addVector } from '../utils/vector';
import { clampFoldPosition } from './folds';
import { interpolateSamples } from './interpolateSamples';
import { clampToComposition } from './meshPoints';

/** A point nearer to a fold than this, in short edges, colours both of its sides. */
const FOLD_CLEARANCE = 0.05;
/** A point that starts within the clearance keeps this fraction of its distance. */
const MIN_DISTANCE_FRACTION = 0.5;
const SHIFT_SCALES = [1, 0.7, 0.45, 0.25, 0.1];

type PositionMap = (position: Position) => Position;

function shiftPoint(point: Position, shift: Position): Position {
  return clampToComposition(addVector(point, shift));
}

function moveFold(fold: Fold, movePosition: PositionMap): Fold {
  return fold.shape === 'ring'
    ? { ...fold, center: movePosition(fold.center) }
    : { ...fold, handles: fold.handles.map(movePosition) };
}

/** A Circle moves as a ring does, so one that lies on a ring stays on it. */
function moveCircleArea(
  layer: EffectLayer,
  movePosition: PositionMap,
): EffectLayer {
  const { area } = layer;
  return area?.shape === 'circle'
    ? { ...layer, area: { ...area, center: movePosition(area.center) } }
    : layer;
}

/**
 * `oldDistances` are those of each point from each fold. Returns `undefined`
 * when a point has to cross a fold, or crowd it.
 */
function applyShifts(
  project: Project,
  shifts: Position[],
  oldDistances: number[][],
): Project | undefined {
  const [xSamples = [], ySamples = []] = (['x', 'y'] as const).map(axis =>
    project.points.map(({ x, y }, index) => ({
      x,
      y,
      value: getItem(shifts, index)[axis],
    })),
  );
  const getSharedShift = (position: Position) => ({
    x: interpolateSamples(position, xSamples),
    y: interpolateSamples(position, ySamples),
  });
  const movePosition = (position: Position) =>
    clampFoldPosition(addVector(position, getSharedShift(position)));
  const folds = project.folds.map(fold =>
    isOnAreaEdge(project, fold) ? fold : moveFold(fold, movePosition),
  );
  const effects = project.effects.map(layer =>
    moveCircleArea(layer, movePosition),
  );
  const aspect = getCompositionAspect(project);
  const getNewDistances = createDistanceReader(folds, aspect);
  const keepsSides = (pointIndex: number, position: Position) => {
    const newDistances = getNewDistances(position);
    return getItem(oldDistances, pointIndex).every(
      (distance, index) =>
        getItem(newDistances, index) * Math.sign(distance) >=
        Math.min(FOLD_CLEARANCE, Math.abs(distance) * MIN_DISTANCE_FRACTION),
    );
  };

  const points: MeshPoint[] = [];
  for (const [index, point] of project.points.entries()) {
    let position = shiftPoint(point, getItem(shifts, index));
    if (!keepsSides(index, position)) {
      position = shiftPoint(point, getSharedShift(point));
      if (!keepsSides(index, position)) {
        return undefined;
      }
    }
    points.push({ ...point, ...position });
  }
  return { ...project, points, folds, effects };
}

/**
 * Moves each point by the shift at its index, and each fold and Circle area with the
 * points around it. Shifts are reduced as needed to keep every point on its side of every fold.
 */
export function displacePoints(project: Project, shifts: Position[]): Project {
  const oldDistances = project.points.map(
    createDistanceReader(project.folds, getCompositionAspect(project)),
  );
  for (const scale of SHIFT_SCALES) {
    const scaledShifts = shifts.map(({ x, y }) => ({
      x: x * scale,
      y: y * scale,
    }));
    const displaced = applyShifts(project, scaledShifts, oldDistances);
    if (displaced) {
      return displaced;
    }
  }
  return project;
}
