import type { Fold } from '../document/types';
import { applyTransform, invertTransform } from '../utils/affineTransform';
import type { Position, Size } from '../utils/geometry';
import { clamp, lerp } from '../utils/math';
import { createFoldEdge, type CurveEdge, type RingEdge } from './foldEdge';
import { getCompositionAspect, type Framing } from './framing';
import { getPlaneTransform } from './planeUnits';
import { evaluateSpline } from './spline';

const CURVE_SEGMENT_COUNT = 96;
/** The greatest distance between a ring and its outline, in plane units. */
const RING_TOLERANCE = 1e-4;

function getRingOutline({ center, radius }: RingEdge): Position[] {
  'worklet';
  const segmentCount = Math.ceil(
    Math.PI / Math.acos(1 - RING_TOLERANCE / radius),
  );
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / segmentCount;
    return {
      x: center.x + radius * Math.cos(angle),
      y: center.y + radius * Math.sin(angle),
    };
  });
}

/** The straight ends extend to at least `extent` from the origin. */
function getCurveOutline(
  { axis, spline }: CurveEdge,
  extent: number,
): Position[] {
  'worklet';
  const start = Math.min(...spline.knots);
  const end = Math.max(...spline.knots);
  const curvedPart = Array.from(
    { length: CURVE_SEGMENT_COUNT + 1 },
    (_, index) => lerp(start, end, index / CURVE_SEGMENT_COUNT),
  );
  return [Math.min(start, -extent), ...curvedPart, Math.max(end, extent)].map(
    x => {
      const { y } = evaluateSpline(spline, x);
      return { x: x * axis.x - y * axis.y, y: x * axis.y + y * axis.x };
    },
  );
}

/**
 * Returns the edge of `fold` as a polyline in the coordinates of a canvas. That
 * of a ring is closed, and that of a curve ends outside the canvas.
 */
export function getFoldOutline(
  framing: Framing,
  canvasSize: Size,
  fold: Fold,
): Position[] {
  'worklet';
  const edge = createFoldEdge(fold, getCompositionAspect(framing));
  const planeToCanvas = getPlaneTransform(framing, canvasSize);
  const canvasToPlane = invertTransform(planeToCanvas);
  const cornerDistances = [0, canvasSize.width].flatMap(x =>
    [0, canvasSize.height].map(y => {
      const corner = applyTransform(canvasToPlane, { x, y });
      return Math.hypot(corner.x, corner.y);
    }),
  );
  const outline =
    edge.shape === 'ring'
      ? getRingOutline(edge)
      : getCurveOutline(edge, Math.max(...cornerDistances));
  return outline.map(position => applyTransform(planeToCanvas, position));
}

/** Returns the distance from `position` to the nearest segment of `outline`. */
export function getOutlineDistance(
  outline: Position[],
  position: Position,
): number {
  'worklet';
  const distances = outline.slice(1).map((end, index) => {
    const start = outline[index] as Position;
    const spanX = end.x - start.x;
    const spanY = end.y - start.y;
    const x = position.x - start.x;
    const y = position.y - start.y;
    const lengthSquared = spanX * spanX + spanY * spanY + Number.MIN_VALUE;
    const fraction = clamp((x * spanX + y * spanY) / lengthSquared, 0, 1);
    return Math.hypot(x - fraction * spanX, y - fraction * spanY);
  });
  return Math.min(...distances);
}
