import type { Uniforms } from '@shopify/react-native-skia';
import type { OklabColor } from '../../color/conversion';
import { lerp } from '../../utils/math';
import type { HueRange } from './hueRange';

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

// Overshoot subtracts one colour from another, which gives a hue that neither
// has. This mixes in just enough of plainMix, the mean (a, b, a² + b²) under
// positive weights, to cancel the negative variance. Any gain in chroma is kept.
float2 retractHue(float2 mean, float4 moments, float3 plainMix) {
  float2 offset = plainMix.xy - mean;
  float3 covariance = moments.xyz - mean.xxy * mean.xyy;
  float curvature = dot(offset, offset);
  float deficit = max(-dot(covariance, float3(1, 2, 1) * offset.xxy * offset.xyy), 0) / (curvature + 1e-6);
  float slope = deficit + curvature + plainMix.z - dot(plainMix.xy, plainMix.xy) + 1e-6;
  float share = 2 * deficit / (slope + sqrt(max(slope * slope - 4 * curvature * deficit, 0)));
  // Easing in avoids a crease where the overshoot begins.
  float2 shift = offset * (share * share * inversesqrt(share * share + 0.04));
  float2 retracted = mean + shift;
  float chromaGain = max(-dot(shift, retracted), 0) / (dot(retracted, retracted) + 0.002);
  return retracted * (1 + chromaGain);
}
`;

/**
 * Returns a bias vector toward the side of grey that pairs of opposite hues mostly pass
 * on. It depends on no position, so moving a point never flips an arc.
 */
function getArcBias(colors: OklabColor[], hueRange: HueRange): number[] {
  'worklet';
  const sum = { a: 0, b: 0, closeness: 0, weight: 1e-9 };
  const countsByColor = new Map<OklabColor, number>();
  colors.forEach(color =>
    countsByColor.set(color, (countsByColor.get(color) ?? 0) + 1),
  );
  const distinctColors = [...countsByColor.keys()];
  const counts = [...countsByColor.values()];
  distinctColors.forEach(({ a, b }, firstIndex) => {
    for (let index = 0; index < firstIndex; index++) {
      const second = distinctColors[index] as OklabColor;
      const opposition = -(a * second.a + b * second.b);
      if (opposition > 0) {
        const cross = a * second.b - b * second.a;
        const tolerance = SIDE_TOLERANCE * opposition;
        const side = cross / Math.sqrt(cross * cross + tolerance * tolerance);
        const weight =
          opposition *
          (counts[firstIndex] as number) *
          (counts[index] as number);
        sum.a += weight * side * (second.b - b);
        sum.b += weight * side * (a - second.a);
        // A pair that already passes wide of grey needs a smaller bias.
        sum.closeness += weight / (1 + (8 * Math.abs(cross)) / opposition);
        sum.weight += weight;
      }
    }
  });
  const length = Math.hypot(sum.a, sum.b, 0.05 * sum.weight);
  const scale = Math.sqrt(sum.closeness / sum.weight);
  const { center, strength } = hueRange;
  return [
    scale * lerp(sum.a / length, Math.cos(center), strength),
    scale * lerp(sum.b / length, Math.sin(center), strength),
  ];
}

export function getChromaUniforms(
  colors: OklabColor[],
  hueRange: HueRange,
): Uniforms {
  'worklet';
  const maxMoment = Math.max(...colors.map(({ a, b }) => a * a + b * b));
  return {
    arcBias: getArcBias(colors, hueRange),
    momentFloor: 0.3 * maxMoment + 1e-4,
  };
}
