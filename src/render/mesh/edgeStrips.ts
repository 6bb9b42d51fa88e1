import {
  projectOnAxis,
  type CurveEdge,
  type RingEdge,
} from '../../composition/foldEdge';
import { evaluateSpline } from '../../composition/spline';
import type { Position } from '../../utils/geometry';
import { getHalfWidth, type FoldProfile } from './foldProfile';
import { MIN_FALLOFF_LENGTH, RIM_WIDTH } from './foldShading';

// The mesh is drawn small and enlarged, which would blur a fold. These triangle
// strips cover the pixels that are drawn again at full size. Lengths are in plane
// units, and those named `_TEXELS` in texels of the small pass.

/** A bilinear sample reads texels up to √2 away. */
const FILTER_RADIUS_TEXELS = 1.5;
/** Bilinear error is f″ / 8, and an edge across 255 levels has f″ ≤ 368 / halfWidth². */
const SMOOTH_HALF_WIDTH_TEXELS = 7;
const SEGMENT_LENGTH_TEXELS = 6;

/** A disc that contains everything to be drawn. */
export interface VisibleDisc {
  center: Position;
  radius: number;
}

/** A position on an edge. `position + normal · distance` is at least `distance` into the positive side. */
interface EdgeSample extends Position {
  normalX: number;
  normalY: number;
  /** How far the edge departs from the chords to the neighbouring samples. */
  chordError: number;
}

function sampleCurve(
  { axis, spline }: CurveEdge,
  disc: VisibleDisc,
  step: number,
): EdgeSample[] {
  'worklet';
  const middle = projectOnAxis(axis, disc.center).x;
  const samples: EdgeSample[] = [];
  let current = evaluateSpline(spline, middle - disc.radius);
  let previous = current;
  for (
    let x = middle - disc.radius;
    x < middle + disc.radius + step;
    x += step
  ) {
    const next = evaluateSpline(spline, x + step);
    const slopeChange = Math.max(
      Math.abs(next.slope - current.slope),
      Math.abs(previous.slope - current.slope),
    );
    const secant = Math.hypot(1, Math.abs(current.slope) + slopeChange);
    samples.push({
      x: x * axis.x - current.y * axis.y,
      y: x * axis.y + current.y * axis.x,
      normalX: -axis.y * secant,
      normalY: axis.x * secant,
      chordError: (slopeChange * step) / (8 * secant),
    });
    previous = current;
    current = next;
  }
  return samples;
}

function sampleRing(
  { center, radius }: RingEdge,
  disc: VisibleDisc,
  step: number,
): EdgeSample[] {
  'worklet';
  const offsetX = disc.center.x - center.x;
  const offsetY = disc.center.y - center.y;
  const sine = disc.radius / Math.hypot(offsetX, offsetY);
  const halfArc = sine < 1 ? Math.asin(sine) : Math.PI;
  const startAngle = Math.atan2(offsetY, offsetX) - halfArc;
  const segmentCount = Math.max(12, Math.ceil((2 * halfArc * radius) / step));
  const angleStep = (2 * halfArc) / segmentCount;
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const normalX = -Math.cos(startAngle + index * angleStep);
    const normalY = -Math.sin(startAngle + index * angleStep);
    return {
      x: center.x - radius * normalX,
      y: center.y - radius * normalY,
      normalX,
      normalY,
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
  const falloffLength = MIN_FALLOFF_LENGTH * shadingScale;
  return Math.max(
    isLit ? RIM_WIDTH : 0,
    falloffLength < 2 * texelSize ? 8 * texelSize : 0,
  );
}

export function getEdgeStrip(
  profile: FoldProfile,
  disc: VisibleDisc,
  texelSize: number,
): Position[] {
  'worklet';
  const { edge, fold } = profile;
  const step = SEGMENT_LENGTH_TEXELS * texelSize;
  const samples =
    edge.shape === 'ring'
      ? sampleRing(edge, disc, step)
      : sampleCurve(edge, disc, step);
  const positiveReach = getShadingReach(profile, !fold.flipped, texelSize);
  const negativeReach = getShadingReach(profile, fold.flipped, texelSize);
  const strip: Position[] = [];
  samples.forEach(sample => {
    const { x, y, normalX, normalY, chordError } = sample;
    const halfWidth = getHalfWidth(profile, sample);
    const reach =
      Math.hypot(halfWidth, FILTER_RADIUS_TEXELS * texelSize) + texelSize;
    // Where the edge is wide enough to be enlarged, the triangles have no area.
    const scale = halfWidth < SMOOTH_HALF_WIDTH_TEXELS * texelSize ? 1 : 0;
    const positive = scale * (Math.max(reach, positiveReach) + chordError);
    const negative = scale * (Math.max(reach, negativeReach) + chordError);
    strip.push(
      { x: x + normalX * positive, y: y + normalY * positive },
      { x: x - normalX * negative, y: y - normalY * negative },
    );
  });
  return strip;
}
