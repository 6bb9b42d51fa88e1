import {
  createFoldEdge,
  projectOnAxis,
  type CurveEdge,
} from '../../composition/foldEdge';
import { getCompositionAspect } from '../../composition/framing';
import { mapToPlane } from '../../composition/planeUnits';
import type { CurveFold, Project } from '../../document/types';
import { sumBy } from '../../utils/aggregate';
import {
  estimateColor,
  getPlanePoints,
  splitPoints,
  type PlanePoint,
} from './planePoints';

export function findLastCurve(project: Project): CurveFold | undefined {
  return project.folds.filter(fold => fold.shape === 'curve').at(-1);
}

/**
 * Gives a new curve the settings and the lit side of the previous one, so that
 * they read as layers. A first curve is lit on its brighter side.
 */
export function styleCurve(project: Project, curve: CurveFold): CurveFold {
  const aspect = getCompositionAspect(project);
  const edge = createFoldEdge(curve, aspect) as CurveEdge;
  const previous = findLastCurve(project);
  if (previous) {
    const { axis } = createFoldEdge(previous, aspect) as CurveEdge;
    const isReversed = projectOnAxis(axis, edge.axis).x < 0;
    const { id, handles, pinned } = curve;
    return {
      ...previous,
      id,
      handles,
      pinned,
      flipped: previous.flipped !== isReversed,
    };
  }
  const getLightness = (points: PlanePoint[]) =>
    sumBy(
      curve.handles,
      handle => estimateColor(points, mapToPlane(handle, aspect)).l,
    );
  const [positive, negative] = splitPoints(getPlanePoints(project), edge);
  const flipped =
    positive.length > 0 && getLightness(positive) < getLightness(negative);
  return { ...curve, flipped };
}
