import type { Design } from '../../document/types';
import { getDistance, type Position } from '../../utils/geometry';
import { lerp } from '../../utils/math';
import { isOnAreaEdge } from '../areaEdge';
import {
  createFoldEdge,
  projectOnAxis,
  type CurveEdge,
  type RingEdge,
} from '../foldEdge';
import { getCompositionAspect } from '../framing';
import { mapToPlane } from '../planeUnits';
import { evaluateSpline, type Spline } from '../spline';

const SLOPE_SAMPLE_COUNT = 12;

interface PinnedCurve extends CurveEdge {
  /** Scales a height above the spline to a lower bound of the distance from it. */
  heightScale: number;
}

/** What stays still, in plane units. */
export interface Pins {
  points: Position[];
  curves: PinnedCurve[];
  rings: RingEdge[];
}

function getHeightScale(spline: Spline): number {
  'worklet';
  const start = Math.min(...spline.knots);
  const end = Math.max(...spline.knots);
  const slopes = Array.from({ length: SLOPE_SAMPLE_COUNT + 1 }, (_, index) => {
    const x = lerp(start, end, index / SLOPE_SAMPLE_COUNT);
    return Math.abs(evaluateSpline(spline, x).slope);
  });
  return 1 / Math.hypot(1, Math.max(...slopes));
}

export function getPins(design: Design): Pins {
  'worklet';
  const aspect = getCompositionAspect(design);
  const points = design.points
    .filter(point => point.pinned)
    .map(point => mapToPlane(point, aspect));
  const pins: Pins = { points, curves: [], rings: [] };
  design.folds.forEach(fold => {
    if (!fold.pinned && !isOnAreaEdge(design, fold)) {
      return;
    }
    const edge = createFoldEdge(fold, aspect);
    if (edge.shape === 'ring') {
      pins.rings.push(edge);
    } else {
      const heightScale = getHeightScale(edge.spline);
      pins.curves.push({ ...edge, heightScale });
    }
  });
  return pins;
}

/** Returns a lower bound of the distance from `curve`, which is zero only on it. */
export function getCurveClearance(
  curve: PinnedCurve,
  position: Position,
): number {
  'worklet';
  const { x, y } = projectOnAxis(curve.axis, position);
  return Math.abs(y - evaluateSpline(curve.spline, x).y) * curve.heightScale;
}

/** Returns the gap between two rims, which is zero when they cross. */
export function getRimGap(first: RingEdge, second: RingEdge): number {
  'worklet';
  const distance = getDistance(first.center, second.center);
  return Math.max(
    distance - first.radius - second.radius,
    Math.abs(first.radius - second.radius) - distance,
    0,
  );
}

/** Returns the gap between the rim of `ring` and the nearest of `pins`. */
export function getPinGap(ring: RingEdge, pins: Pins): number {
  'worklet';
  const { center, radius } = ring;
  return Math.min(
    ...pins.points.map(point => Math.abs(getDistance(center, point) - radius)),
    ...pins.curves.map(curve =>
      Math.max(getCurveClearance(curve, center) - radius, 0),
    ),
    ...pins.rings.map(pinnedRing => getRimGap(ring, pinnedRing)),
  );
}
