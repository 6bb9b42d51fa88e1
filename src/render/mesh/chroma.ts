import type { Uniforms } from '@shopify/react-native-skia';
import type { OklabColor } from '../../color/conversion';

// A straight line between distant hues passes close to grey. The shader bends
// it into an arc: it blends the second moments of (a, b) along with the colour,
// and moves the mean at right angles to the direction in which the hues vary.
// The variance is zero at each point, so point colours are unaffected.

export const CHROMA_SHADER = `
uniform float2 arcDirection;  // The side that exact complements take.
uniform float momentFloor;

float3 restoreChroma(float3 oklab, float4 moments) {
  float2 mean = oklab.yz;
  float3 covariance = moments.xyz - mean.xxy * mean.xyy;
  float scale = 1 / length(float2(moments.x + moments.z, momentFloor));
  float opposition = (moments.w * moments.w - dot(mean, mean)) * scale;
  float2 outward = 0.6 * mean + 0.4 * moments.w * opposition * arcDirection;
  float2 shift = scale * (covariance.zx * outward - covariance.y * outward.yx);
  return float3(oklab.x + 0.16 * moments.w * opposition, mean + shift);
}
`;

/** Returns a², ab, b² and the chroma. */
export function getChromaMoments({ a, b }: OklabColor): number[] {
  'worklet';
  return [a * a, a * b, b * b, Math.hypot(a, b)];
}

/** Depends on no position, so moving a point never flips an arc to the other side. */
export function getChromaUniforms(colors: OklabColor[]): Uniforms {
  'worklet';
  const getMean = (getValue: (color: OklabColor) => number) =>
    colors.reduce((sum, color) => sum + getValue(color), 0) / colors.length;
  const meanA = getMean(({ a }) => a);
  const meanB = getMean(({ b }) => b);
  const varianceA = getMean(({ a }) => a * a) - meanA * meanA;
  const varianceB = getMean(({ b }) => b * b) - meanB * meanB;
  const covariance = getMean(({ a, b }) => a * b) - meanA * meanB;

  const directionA = varianceB * meanA - covariance * meanB;
  const directionB = varianceA * meanB - covariance * meanA;
  const minLength = 0.002 * (varianceA + varianceB) + 1e-12;
  const length = Math.hypot(directionA, directionB, minLength);
  const maxMoment = Math.max(...colors.map(({ a, b }) => a * a + b * b));
  return {
    arcDirection: [directionA / length, directionB / length],
    momentFloor: 0.3 * maxMoment + 1e-4,
  };
}
