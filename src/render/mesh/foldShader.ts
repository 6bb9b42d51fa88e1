import {
  REMOTE_SLOPE_SCALE,
  TANGENT_REACH,
  projectOnAxis,
  type CurveEdge,
} from '../../composition/foldEdge';
import type { Fold } from '../../document/types';
import { FOLD_PROFILE_SHADER, type FoldProfile } from './foldProfile';
import { FOLD_SHADING_SHADER } from './foldShading';
import { FOLD_SIDES_SHADER } from './foldSides';

/** The half width, in pixels, at which coverage rises from 10% to 90% over one pixel. */
export const PIXEL_HALF_WIDTH = 0.95;

export const SPLINE_SHADER = `
// line: intercept, slope. Returns y and the slope.
float2 evaluateSpline(float x, float2 line, float lastKnot, float4 knots, float4 weights) {
  float curvedX = min(x, lastKnot);
  float4 spans = max(curvedX - knots, 0);
  float4 terms = weights * spans * spans;
  float slope = line.y + dot(terms, float4(3));
  return float2(line.x + line.y * curvedX + dot(terms, spans) + slope * (x - curvedX), slope);
}
`;

// `sampleCurve` and `sampleRing` return the positive side's coverage, the shadow
// and the light. Their distances must match `getEdgeDistance`.
export const FOLD_SHADER = `
${SPLINE_SHADER}
${FOLD_PROFILE_SHADER}
${FOLD_SIDES_SHADER}
${FOLD_SHADING_SHADER}

// style: least half width, shadow, light, sign of the lit side.
float3 sampleEdge(float coverage, float2 shading, float4 style) {
  float litCoverage = 0.5 + style.w * (coverage - 0.5);
  // Squaring keeps each side's shading off the other side's colour within a soft edge.
  float2 coverages = float2(1 - litCoverage, litCoverage);
  return float3(coverage, coverages * coverages * shading * style.yz);
}

// line: axis, intercept, slope. extra: light direction along the axis and across it, last knot.
float3 sampleCurve(float2 plane, float2x2 pixelAxes, float4 style, float4 fade,
                   float4 line, float4 extra, float4 knots, float4 weights) {
  float2 across = float2(-line.y, line.x);
  float2 spline = evaluateSpline(dot(plane, line.xy), line.zw, extra.z, knots, weights);
  float slope = spline.y;
  float height = dot(plane, across) - spline.x;
  float cosine = inversesqrt(1 + slope * slope);
  float distance = height * cosine;
  float squared = distance * distance;
  float remoteDistance = height * inversesqrt(1 + ${REMOTE_SLOPE_SCALE ** 2} * slope * slope);
  distance = mix(distance, remoteDistance, squared / (squared + ${TANGENT_REACH ** 2}));

  float2 normal = (across - slope * line.xy) * cosine;
  float halfWidth = getHalfWidth(plane, fade, style.x);
  float coverage = getCoverage(distance, max(halfWidth, ${PIXEL_HALF_WIDTH} * length(normal * pixelAxes)));
  float facing = style.w * cosine * (slope * extra.x - extra.y);
  return sampleEdge(coverage, getCurveShading(getShadingDepth(distance, halfWidth), facing), style);
}

// ring: centre, radius. extra: light direction, shading scale, sphere strength.
float3 sampleRing(float2 plane, float2x2 pixelAxes, float4 style, float4 fade,
                  float4 ring, float4 extra) {
  float2 offset = plane - ring.xy;
  float centerDistance = length(offset);
  float distance = ring.z - centerDistance;

  // Inside, the normal and the depth are those of a dome, which has no tip at the centre.
  float2 normal = offset * inversesqrt(0.5 * (dot(offset, offset) + ring.z * ring.z));
  float halfWidth = getHalfWidth(plane, fade, style.x);
  float pixelHalfWidth = ${PIXEL_HALF_WIDTH} * length(normal * pixelAxes) + 1e-9;
  float coverage = getCoverage(distance, max(halfWidth, pixelHalfWidth));
  float depth = getShadingDepth(distance * (1 - max(distance, 0) / (2 * ring.z)), halfWidth);
  return sampleEdge(coverage, getRingShading(depth, normal, extra, style.w), style);
}
`;

/** A fold in the shader. One of any shape reads it from the uniform `ringFlags`. */
export interface FoldSlot {
  shape: Fold['shape'] | 'any';
}

export const FOLD_VECTOR_COUNTS = { ring: 4, curve: 6, any: 6 };

/** Declares the uniform `fold<index>`, and `sampleFold<index>(plane, pixelAxes)`. */
export function buildFoldSampler(
  shape: FoldSlot['shape'],
  index: number,
): string {
  'worklet';
  const name = `fold${index}`;
  const shared = `plane, pixelAxes, ${name}[0], ${name}[1], ${name}[2], ${name}[3]`;
  const ring = `sampleRing(${shared})`;
  const curve = `sampleCurve(${shared}, ${name}[4], ${name}[5])`;
  const isRing = `ringFlags[${Math.floor(index / 4)}][${index % 4}] > 0`;
  const expressions = { ring, curve, any: `${isRing} ? ${ring} : ${curve}` };
  return `
uniform float4 ${name}[${FOLD_VECTOR_COUNTS[shape]}];
float3 sampleFold${index}(float2 plane, float2x2 pixelAxes) {
  return ${expressions[shape]};
}`;
}

function getCurveVectors(
  { axis, spline }: CurveEdge,
  profile: FoldProfile,
): number[][] {
  'worklet';
  const { intercept, slope, knots, weights } = spline;
  const light = projectOnAxis(axis, profile.lightDirection);
  // The term of a fifth knot is zero up to that knot, and the shader extrapolates from there.
  const termIndexes = [0, 1, 2, 3];
  return [
    [axis.x, axis.y, intercept, slope],
    [light.x, light.y, Math.max(...knots), 0],
    termIndexes.map(index => knots[index] ?? 0),
    termIndexes.map(index => weights[index] ?? 0),
  ];
}

/** Returns the value of the uniform that `buildFoldSampler` declares. */
export function getFoldUniform(profile: FoldProfile): number[] {
  'worklet';
  const { fold, edge, fadeGradient, lightDirection } = profile;
  const shapeVectors =
    edge.shape === 'ring'
      ? [
          [edge.center.x, edge.center.y, edge.radius, 0],
          [
            lightDirection.x,
            lightDirection.y,
            profile.shadingScale,
            profile.sphereStrength,
          ],
        ]
      : getCurveVectors(edge, profile);
  const style = [
    profile.minHalfWidth,
    fold.shadow,
    fold.light,
    fold.flipped ? -1 : 1,
  ];
  return style.concat(
    [fadeGradient.x, fadeGradient.y, profile.fadeOffset, profile.fadeHalfWidth],
    ...shapeVectors,
  );
}
