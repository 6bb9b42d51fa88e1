import {
  createFoldEdge,
  projectOnAxis,
  type CurveEdge,
} from '../composition/foldEdge';
import { getCompositionAspect } from '../composition/framing';
import { mapFromPlane, mapToPlane } from '../composition/planeUnits';
import { evaluateSpline } from '../composition/spline';
import { CURVE_HANDLE_COUNT_RANGE } from '../document/limits';
import type { CurveFold, Project } from '../document/types';
import type { Position } from '../utils/geometry';
import { addVector } from '../utils/vector';
import { replaceFoldAndAreas } from './foldAreas';
import { clampFoldPosition, findFold } from './folds';

/** Returns the position on the edge of `curve` that is as far along its axis as `position`. */
export function projectOnCurve(
  curve: CurveFold,
  position: Position,
  aspect: number,
): Position {
  'worklet';
  const { axis, spline } = createFoldEdge(curve, aspect) as CurveEdge;
  const planePosition = mapToPlane(position, aspect);
  const { x, y } = projectOnAxis(axis, planePosition);
  const normal = { x: -axis.y, y: axis.x };
  const height = evaluateSpline(spline, x).y - y;
  return mapFromPlane(addVector(planePosition, normal, height), aspect);
}

/** Returns `project` itself unless `foldId` is a curve and the new number of handles is valid. */
function updateHandles(
  project: Project,
  foldId: string,
  getHandles: (curve: CurveFold) => Position[],
): Project {
  'worklet';
  const curve = findFold(project, foldId);
  if (curve?.shape !== 'curve') {
    return project;
  }
  const handles = getHandles(curve).map(clampFoldPosition);
  const { min, max } = CURVE_HANDLE_COUNT_RANGE;
  return handles.length < min || handles.length > max
    ? project
    : replaceFoldAndAreas(project, { ...curve, handles });
}

export function moveCurve(
  project: Project,
  foldId: string,
  offset: Position,
): Project {
  'worklet';
  return updateHandles(project, foldId, ({ handles }) =>
    handles.map(handle => addVector(handle, offset)),
  );
}

export function moveCurveHandle(
  project: Project,
  foldId: string,
  handleIndex: number,
  position: Position,
): Project {
  'worklet';
  return updateHandles(project, foldId, ({ handles }) =>
    handles.map((handle, index) => (index === handleIndex ? position : handle)),
  );
}

/** Inserts a handle on the edge beside `position`, so the curve keeps its shape. */
export function addCurveHandle(
  project: Project,
  foldId: string,
  position: Position,
): Project {
  const aspect = getCompositionAspect(project);
  return updateHandles(project, foldId, curve => {
    const { axis } = createFoldEdge(curve, aspect) as CurveEdge;
    const getAxisCoordinate = (handle: Position) =>
      projectOnAxis(axis, mapToPlane(handle, aspect)).x;
    return [...curve.handles, projectOnCurve(curve, position, aspect)].sort(
      (first, second) => getAxisCoordinate(first) - getAxisCoordinate(second),
    );
  });
}

export function deleteCurveHandle(
  project: Project,
  foldId: string,
  handleIndex: number,
): Project {
  return updateHandles(project, foldId, ({ handles }) =>
    handles.filter((_, index) => index !== handleIndex),
  );
}
