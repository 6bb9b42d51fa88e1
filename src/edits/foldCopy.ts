import {
  createFoldEdge,
  getFoldDistance,
  getPointsInsideRing,
  type CurveEdge,
} from '../composition/foldEdge';
import { getCompositionAspect, leaveStretch } from '../composition/framing';
import { mapFromPlane, mapToPlane } from '../composition/planeUnits';
import { POINT_COUNT_RANGE } from '../document/limits';
import type { CurveFold, Project, RingFold } from '../document/types';
import { sumBy } from '../utils/aggregate';
import { getDistance, type Position } from '../utils/geometry';
import { addVector, getAngle, getUnitVector, getVector } from '../utils/vector';
import { placeRing } from './foldPlacement/addRing';
import { chooseFold } from './foldPlacement/chooseFold';
import {
  addFold,
  canAddFold,
  clampFoldPosition,
  findFold,
  getRingPointIdPrefix,
  isOrb,
} from './folds';
import { clampToComposition } from './meshPoints';
import { getOffsetScale } from './ringCore';

// In plane units.
const CURVE_COPY_DISTANCES = [0.3, -0.3, 0.45, -0.45, 0.18, -0.18];
const HORIZON_COPY_DISTANCE = 0.18;
/** A copy of an orb shrinks where the canvas has no room for both. */
const ORB_COPY_SCALES = [1, 0.7, 0.4];
const ORB_SHRINK_COST = 0.5;

function shiftPosition(
  position: Position,
  direction: Position,
  distance: number,
  aspect: number,
): Position {
  const shifted = addVector(mapToPlane(position, aspect), direction, distance);
  return clampFoldPosition(mapFromPlane(shifted, aspect));
}

function addCurveCopy(project: Project, copy: CurveFold): Project {
  const aspect = getCompositionAspect(project);
  const { axis } = createFoldEdge(copy, aspect) as CurveEdge;
  const candidates = CURVE_COPY_DISTANCES.map(distance => {
    const handles = copy.handles.map(handle =>
      shiftPosition(handle, { x: -axis.y, y: axis.x }, distance, aspect),
    );
    return {
      fold: { ...copy, handles },
      edgePositions: handles,
      layoutCost: sumBy(handles, handle =>
        getDistance(handle, clampToComposition(handle)),
      ),
    };
  });
  return addFold(project, chooseFold(project, candidates));
}

function addHorizonCopy(project: Project, copy: RingFold): Project {
  const aspect = getCompositionAspect(project);
  const direction = getUnitVector(
    getAngle(mapToPlane(copy.center, aspect), { x: 0, y: 0 }),
  );
  return addFold(project, {
    ...copy,
    center: shiftPosition(
      copy.center,
      direction,
      HORIZON_COPY_DISTANCE,
      aspect,
    ),
  });
}

/** Copies the points inside the ring too, as far as the mesh has room. */
function addOrbCopy(project: Project, copy: RingFold): Project {
  const aspect = getCompositionAspect(project);
  const { center, radius } = placeRing(
    project,
    copy.id,
    ORB_COPY_SCALES.map(scale => ({
      radius: copy.radius * scale * project.frame.scale,
      cost: ORB_SHRINK_COST * (1 - scale),
    })),
  );
  const getScale = (point: Position) =>
    getOffsetScale(
      copy.radius - getFoldDistance(copy, point, aspect),
      copy.radius,
      radius,
    );
  const copiedPoints = getPointsInsideRing(copy, project.points, aspect).map(
    (point, index) => ({
      ...point,
      ...clampToComposition(
        addVector(center, getVector(copy.center, point), getScale(point)),
      ),
      id: `${getRingPointIdPrefix(copy.id)}${index}`,
    }),
  );
  const points = [...project.points, ...copiedPoints];
  return addFold(
    { ...project, points: points.slice(0, POINT_COUNT_RANGE.max) },
    { ...copy, center, radius },
  );
}

/** Adds a copy of a fold where there is room, since one on top of it would be invisible. */
export function duplicateFold(
  project: Project,
  foldId: string,
  copyId: string,
): Project {
  const fold = findFold(project, foldId);
  if (!fold || !canAddFold(project)) {
    return project;
  }
  if (fold.shape === 'curve') {
    return addCurveCopy(project, { ...fold, id: copyId });
  }
  const addCopy = isOrb(fold) ? addOrbCopy : addHorizonCopy;
  return addCopy(leaveStretch(project), { ...fold, id: copyId });
}
