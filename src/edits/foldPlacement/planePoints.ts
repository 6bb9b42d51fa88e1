import { convertToOklab, type OklabColor } from '../../color/conversion';
import { getEdgeDistance, type FoldEdge } from '../../composition/foldEdge';
import { getCompositionAspect } from '../../composition/framing';
import { mapToPlane } from '../../composition/planeUnits';
import type { Project } from '../../document/types';
import type { Position } from '../../utils/geometry';

/** Limits the weight of a very near point. In plane units. */
const MIN_WEIGHT_DISTANCE = 0.15;

export interface PlanePoint extends Position {
  color: OklabColor;
}

/** Returns the points in plane units, with their colours in OKLab. */
export function getPlanePoints(project: Project): PlanePoint[] {
  const aspect = getCompositionAspect(project);
  return project.points.map(point => ({
    ...mapToPlane(point, aspect),
    color: convertToOklab(point.color),
  }));
}

/** Estimates the blend of `points` by inverse distance, which is far cheaper than solving the mesh. */
export function estimateColor(
  points: PlanePoint[],
  { x, y }: Position,
): OklabColor {
  let l = 0;
  let a = 0;
  let b = 0;
  let total = Number.MIN_VALUE;
  for (const point of points) {
    const distance = Math.hypot(point.x - x, point.y - y);
    const weight = Math.max(distance, MIN_WEIGHT_DISTANCE) ** -4;
    l += weight * point.color.l;
    a += weight * point.color.a;
    b += weight * point.color.b;
    total += weight;
  }
  return { l: l / total, a: a / total, b: b / total, alpha: 1 };
}

/** Returns the points at a positive distance from `edge`, then the others. */
export function splitPoints(
  points: PlanePoint[],
  edge: FoldEdge,
): [PlanePoint[], PlanePoint[]] {
  const sides: [PlanePoint[], PlanePoint[]] = [[], []];
  for (const point of points) {
    sides[getEdgeDistance(edge, point) > 0 ? 0 : 1].push(point);
  }
  return sides;
}
