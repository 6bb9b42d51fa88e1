import {
  projectOnAxis,
  type FoldEdge,
  type RingEdge,
} from '../../composition/foldEdge';
import type { Position } from '../../utils/geometry';
import type { EdgeSample } from '../edgeSamples';
import { sampleCurve } from './curveSamples';

const MIN_RING_SEGMENT_COUNT = 12;

/** A range of `EdgeSample.parameter`. */
export interface EdgeSpan {
  start: number;
  length: number;
}

/** Returns the signed shortest rotation, in radians, between angles that differ by at most two turns. */
function getTurn(startAngle: number, endAngle: number): number {
  'worklet';
  return ((endAngle - startAngle + 5 * Math.PI) % (2 * Math.PI)) - Math.PI;
}

function getRingSpan({ center }: RingEdge, corners: Position[]): EdgeSpan {
  'worklet';
  const angles = corners.map(({ x, y }) =>
    Math.atan2(y - center.y, x - center.x),
  );
  const [firstAngle = 0] = angles;
  const turns = angles.map(angle => getTurn(firstAngle, angle));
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

/** Returns the steps through a span that cover `part`, and one more at each end. */
function listStepPositions(
  { start, length }: EdgeSpan,
  part: EdgeSpan,
  step: number,
): number[] {
  'worklet';
  const partStart = part.start - start;
  const firstIndex = Math.floor(Math.max(partStart, 0) / step);
  const lastIndex = Math.ceil(Math.min(partStart + part.length, length) / step);
  return Array.from(
    { length: lastIndex - firstIndex + 3 },
    (_, index) => start + (firstIndex + index - 1) * step,
  );
}

function sampleRing(
  { center, radius }: RingEdge,
  { start, length }: EdgeSpan,
  part: EdgeSpan,
  step: number,
): EdgeSample[] {
  'worklet';
  const segmentCount = Math.max(
    MIN_RING_SEGMENT_COUNT,
    Math.ceil((length * radius) / step),
  );
  const angleStep = length / segmentCount;
  // A part of a whole ring may contain both ends of its span, so only an arc is trimmed.
  const isArc = length < Math.PI && part.length < Math.PI;
  const partStart = isArc ? getTurn(start, part.start) : 0;
  const partEnd = isArc ? partStart + part.length : length;
  const firstIndex = Math.max(Math.floor(partStart / angleStep), 0);
  const lastIndex = Math.min(Math.ceil(partEnd / angleStep), segmentCount);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => {
    const angle = start + (firstIndex + index) * angleStep;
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

/**
 * Divides the span between `corners` into steps of at most `step` plane units along
 * a curve's axis or round a ring, and samples those that can meet `partCorners`.
 */
export function sampleEdge(
  edge: FoldEdge,
  corners: Position[],
  partCorners: Position[],
  step: number,
): EdgeSample[] {
  'worklet';
  const span = getEdgeSpan(edge, corners);
  const part = getEdgeSpan(edge, partCorners);
  return edge.shape === 'ring'
    ? sampleRing(edge, span, part, step)
    : sampleCurve(edge, listStepPositions(span, part, step), step, corners);
}
