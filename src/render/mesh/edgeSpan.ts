import {
  projectOnAxis,
  type CurveEdge,
  type FoldEdge,
  type RingEdge,
} from '../../composition/foldEdge';
import { evaluateSpline } from '../../composition/spline';
import type { Position } from '../../utils/geometry';
import type { EdgeSample } from '../edgeSamples';

const MIN_RING_SEGMENT_COUNT = 12;

/** A range of `EdgeSample.parameter`. */
export interface EdgeSpan {
  start: number;
  length: number;
}

function getRingSpan({ center }: RingEdge, corners: Position[]): EdgeSpan {
  'worklet';
  const angles = corners.map(({ x, y }) =>
    Math.atan2(y - center.y, x - center.x),
  );
  const [firstAngle = 0] = angles;
  const turns = angles.map(
    angle => ((angle - firstAngle + 3 * Math.PI) % (2 * Math.PI)) - Math.PI,
  );
  // Seen from a centre outside them, the corners span less than half a turn.
  const cornerSpan = Math.max(...turns) - Math.min(...turns);
  return {
    start: firstAngle + Math.min(...turns),
    length: cornerSpan < Math.PI ? cornerSpan : 2 * Math.PI,
  };
}

/** Returns the part of `edge` that can lie between `corners`. */
export function getEdgeSpan(edge: FoldEdge, corners: Position[]): EdgeSpan {
  'worklet';
  if (edge.shape === 'ring') {
    return getRingSpan(edge, corners);
  }
  const extents = corners.map(corner => projectOnAxis(edge.axis, corner).x);
  const start = Math.min(...extents);
  return { start, length: Math.max(...extents) - start };
}

function sampleCurve(
  { axis, spline }: CurveEdge,
  { start, length }: EdgeSpan,
  step: number,
): EdgeSample[] {
  'worklet';
  const end = start + length + step;
  const samples: EdgeSample[] = [];
  let current = evaluateSpline(spline, start);
  let previousSlope = current.slope;
  for (let x = start; x < end; x += step) {
    const { y, slope } = current;
    current = evaluateSpline(spline, x + step);
    const slopeChange = Math.max(
      Math.abs(current.slope - slope),
      Math.abs(previousSlope - slope),
    );
    const cosine = 1 / Math.sqrt(1 + slope * slope);
    const maxSecant = Math.sqrt(1 + (Math.abs(slope) + slopeChange / 2) ** 2);
    samples.push({
      x: x * axis.x - y * axis.y,
      y: x * axis.y + y * axis.x,
      parameter: x,
      normal: {
        x: -(axis.y + slope * axis.x) * cosine,
        y: (axis.x - slope * axis.y) * cosine,
      },
      offset: { x: -axis.y * maxSecant, y: axis.x * maxSecant },
      chordError: (slopeChange * step) / (8 * maxSecant),
    });
    previousSlope = slope;
  }
  return samples;
}

function sampleRing(
  { center, radius }: RingEdge,
  { start, length }: EdgeSpan,
  step: number,
): EdgeSample[] {
  'worklet';
  const segmentCount = Math.max(
    MIN_RING_SEGMENT_COUNT,
    Math.ceil((length * radius) / step),
  );
  const angleStep = length / segmentCount;
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const angle = start + index * angleStep;
    const normal = { x: -Math.cos(angle), y: -Math.sin(angle) };
    return {
      x: center.x - radius * normal.x,
      y: center.y - radius * normal.y,
      parameter: angle,
      normal,
      offset: normal,
      chordError: (radius * angleStep * angleStep) / 8,
    };
  });
}

/** Returns samples over `span`, at most `step` plane units apart along a curve's axis or round a ring. */
export function sampleEdge(
  edge: FoldEdge,
  span: EdgeSpan,
  step: number,
): EdgeSample[] {
  'worklet';
  return edge.shape === 'ring'
    ? sampleRing(edge, span, step)
    : sampleCurve(edge, span, step);
}
