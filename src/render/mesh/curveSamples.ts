import { projectOnAxis, type CurveEdge } from '../../composition/foldEdge';
import { evaluateSpline, type Spline } from '../../composition/spline';
import type { Position } from '../../utils/geometry';
import type { EdgeSample } from '../edgeSamples';

interface SplineNode extends Position {
  slope: number;
}

function createNode(spline: Spline, x: number): SplineNode {
  'worklet';
  const { y, slope } = evaluateSpline(spline, x);
  return { x, y, slope };
}

/** Divides each step that can pass between `corners` into parts that rise by at most `step`. */
function listNodes(
  { axis, spline }: CurveEdge,
  stepPositions: number[],
  step: number,
  corners: Position[],
): SplineNode[] {
  'worklet';
  const heights = corners.map(corner => projectOnAxis(axis, corner).y);
  const minY = Math.min(...heights);
  const maxY = Math.max(...heights);
  const nodes: SplineNode[] = [];
  for (const x of stepPositions) {
    const end = createNode(spline, x);
    const start = nodes[nodes.length - 1] ?? end;
    if (Math.max(start.y, end.y) > minY && Math.min(start.y, end.y) < maxY) {
      const partCount = Math.ceil(Math.abs(end.y - start.y) / step);
      for (let index = 1; index < partCount; index++) {
        nodes.push(createNode(spline, start.x + (step * index) / partCount));
      }
    }
    nodes.push(end);
  }
  return nodes;
}

/** `stepPositions` lie `step` apart along the curve's axis. The first and the last get no sample. */
export function sampleCurve(
  edge: CurveEdge,
  stepPositions: number[],
  step: number,
  corners: Position[],
): EdgeSample[] {
  'worklet';
  const { axis } = edge;
  const nodes = listNodes(edge, stepPositions, step, corners);
  return nodes.slice(1, -1).map(({ x, y, slope }, index) => {
    const previous = nodes[index] as SplineNode;
    const next = nodes[index + 2] as SplineNode;
    const slopeChange = Math.max(
      Math.abs(next.slope - slope),
      Math.abs(previous.slope - slope),
    );
    const spacing = Math.max(next.x - x, x - previous.x);
    const cosine = 1 / Math.sqrt(1 + slope * slope);
    const maxSecant = Math.sqrt(1 + (Math.abs(slope) + slopeChange / 2) ** 2);
    return {
      x: x * axis.x - y * axis.y,
      y: x * axis.y + y * axis.x,
      parameter: x,
      normal: {
        x: -(axis.y + slope * axis.x) * cosine,
        y: (axis.x - slope * axis.y) * cosine,
      },
      offset: { x: -axis.y * maxSecant, y: axis.x * maxSecant },
      chordError: (slopeChange * spacing) / (8 * maxSecant),
    };
  });
}
