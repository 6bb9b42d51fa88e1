import type { Displacement } from '../../composition/animate/displacement';
import {
  projectOnAxis,
  type CurveEdge,
  type RingEdge,
} from '../../composition/foldEdge';
import { evaluateSpline } from '../../composition/spline';
import type { Position } from '../../utils/geometry';
import { moveEdgeSamples, type EdgeSample } from '../edgeSamples';
import { getHalfWidth, type FoldProfile } from './foldProfile';
import { MIN_FALLOFF_LENGTH, RIM_WIDTH } from './foldShading';

// The mesh is drawn small and enlarged, which would blur a fold. These triangle
// strips cover the pixels that are drawn again at full size. Lengths are in plane
// units, and those named `_TEXELS` in texels of the small pass.

/** Bilinear error is f″ / 8, and an edge across 255 levels has f″ ≤ 368 / halfWidth². */
const SMOOTH_HALF_WIDTH_TEXELS = 5;
const SEGMENT_LENGTH_TEXELS = 4;

/** The small pass, in plane units. */
export interface FieldGrid {
  /** The corners of everything that can be drawn. */
  corners: Position[];
  /** The two edges of a texel. */
  texelX: Position;
  texelY: Position;
}

function sampleCurve(
  { axis, spline }: CurveEdge,
  corners: Position[],
  step: number,
): EdgeSample[] {
  'worklet';
  const extents = corners.map(corner => projectOnAxis(axis, corner).x);
  const start = Math.min(...extents);
  const end = Math.max(...extents) + step;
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
  corners: Position[],
  step: number,
): EdgeSample[] {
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
  const arc = cornerSpan < Math.PI ? cornerSpan : 2 * Math.PI;
  const startAngle = firstAngle + Math.min(...turns);
  const segmentCount = Math.max(12, Math.ceil((arc * radius) / step));
  const angleStep = arc / segmentCount;
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const angle = startAngle + index * angleStep;
    const normal = { x: -Math.cos(angle), y: -Math.sin(angle) };
    return {
      x: center.x - radius * normal.x,
      y: center.y - radius * normal.y,
      normal,
      offset: normal,
      chordError: (radius * angleStep * angleStep) / 8,
    };
  });
}

/** Returns how far from the edge the shading of one side is too fine for texels of `texelSize`. */
function getShadingReach(
  { fold, shadingScale }: FoldProfile,
  isLit: boolean,
  texelSize: number,
): number {
  'worklet';
  if ((isLit ? fold.light : fold.shadow) === 0) {
    return 0;
  }
  const isFalloffResolved = MIN_FALLOFF_LENGTH * shadingScale > 2 * texelSize;
  return Math.max(
    isLit ? RIM_WIDTH : 0,
    isFalloffResolved ? 0 : SMOOTH_HALF_WIDTH_TEXELS * texelSize,
  );
}

export function getEdgeStrip(
  profile: FoldProfile,
  { corners, texelX, texelY }: FieldGrid,
  displacement?: Displacement,
): Position[] {
  'worklet';
  const { edge, fold } = profile;
  const texelSize = Math.sqrt(
    Math.abs(texelX.x * texelY.y - texelX.y * texelY.x),
  );
  const step = SEGMENT_LENGTH_TEXELS * texelSize;
  const restSamples =
    edge.shape === 'ring'
      ? sampleRing(edge, corners, step)
      : sampleCurve(edge, corners, step);
  const samples = displacement
    ? moveEdgeSamples(restSamples, displacement)
    : restSamples;
  const positiveReach = getShadingReach(profile, !fold.flipped, texelSize);
  const negativeReach = getShadingReach(profile, fold.flipped, texelSize);
  const strip: Position[] = [];
  samples.forEach((sample, index) => {
    const { x, y, normal, offset, chordError, widthScale = 1 } = sample;
    // A bilinear sample reads texels up to this far across the edge.
    const filterRadius =
      Math.abs(normal.x * texelX.x + normal.y * texelX.y) +
      Math.abs(normal.x * texelY.x + normal.y * texelY.y);
    const halfWidth =
      widthScale * getHalfWidth(profile, restSamples[index] as Position);
    const isSmooth =
      halfWidth > SMOOTH_HALF_WIDTH_TEXELS * filterRadius &&
      halfWidth > 2 * RIM_WIDTH * widthScale;
    const reach = halfWidth + filterRadius;
    const positive = isSmooth
      ? 0
      : Math.max(reach, widthScale * positiveReach) + chordError;
    const negative = isSmooth
      ? 0
      : Math.max(reach, widthScale * negativeReach) + chordError;
    strip.push(
      { x: x + offset.x * positive, y: y + offset.y * positive },
      { x: x - offset.x * negative, y: y - offset.y * negative },
    );
  });
  return strip;
}
