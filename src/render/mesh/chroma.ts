import type { Uniforms } from '@shopify/react-native-skia';
import type { OklabColor } from '../../color/conversion';

// A straight line between distant hues passes close to grey. The shader bends
// it into an arc: it blends the second moments of (a, b) along with the colour,
// and moves the mean at right angles to the direction in which the hues vary.
// The variance is zero at each point, so point colours are unaffected.

/** Hues within this many radians of exact opposition favour neither side. */
const SIDE_TOLERANCE = 0.01;

export const CHROMA_SHADER = `
uniform float2 arcBias;  // The side that exact complements take.
uniform float momentFloor;

float3 getArcShift(float2 mean, float4 moments) {
  float3 covariance = moments.xyz - mean.xxy * mean.xyy;
  float scale = 1 / length(float2(moments.x + moments.z, momentFloor));
  float opposition = (moments.w * moments.w - dot(mean, mean)) * scale;
  float2 outward = 0.6 * mean + 0.42 * moments.w * opposition * arcBias;
  float2 shift = scale * (covariance.zx * outward - covariance.y * outward.yx);
  // Any grey that remains is lifted, so that it reads as a glow.
  float lift = 0.14 * moments.w * opposition;
  // The variance is negative where the field overshoots, and no arc is needed there.
  float spread = (covariance.x + covariance.z) * scale;
  return float3(lift, shift) * smoothstep(-0.4, 0.1, spread);
}
`;

/** Returns a², ab, b² and the chroma. */
export function getChromaMoments({ a, b }: OklabColor): number[] {
  'worklet';
  return [a * a, a * b, b * b, Math.hypot(a, b)];
}

/**
 * Returns a bias vector toward the side of grey that pairs of opposite hues mostly pass
 * on. It depends on no position, so moving a point never flips an arc.
 */
function getArcBias(colors: OklabColor[]): number[] {
  'worklet';
  const sum = { a: 0, b: 0, closeness: 0, weight: 1e-9 };
  colors.forEach((first, index) => {
    colors.slice(index + 1).forEach(second => {
      const opposition = -(first.a * second.a + first.b * second.b);
      if (opposition <= 0) {
        return;
      }
      const cross = first.a * second.b - first.b * second.a;
      const side = cross / Math.hypot(cross, SIDE_TOLERANCE * opposition);
      sum.a += opposition * side * (second.b - first.b);
      sum.b += opposition * side * (first.a - second.a);
      // A pair that already passes wide of grey needs a smaller bias.
      sum.closeness += opposition / (1 + (8 * Math.abs(cross)) / opposition);
      sum.weight += opposition;
    });
  });
  const length = Math.hypot(sum.a, sum.b, 0.05 * sum.weight);
  const scale = Math.sqrt(sum.closeness / sum.weight) / length;
  return [sum.a * scale, sum.b * scale];
}

export function getChromaUniforms(colors: OklabColor[]): Uniforms {
  'worklet';
  const maxMoment = Math.max(...colors.map(({ a, b }) => a * a + b * b));
  return {
    arcBias: getArcBias(colors),
    momentFloor: 0.3 * maxMoment + 1e-4,
  };
}
