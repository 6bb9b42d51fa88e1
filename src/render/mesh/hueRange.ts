import type { Uniforms } from '@shopify/react-native-skia';
import type { OklabColor } from '../../color/conversion';
import { clamp } from '../../utils/math';

// When the points' hues span less than half of the wheel, no mixture of them
// lies outside that span. Overshoot, the arc and gamut compression can each
// leave it, so the finished colour is projected back.

/** A colour of this chroma or less has no hue that the range must include. */
const NEUTRAL_CHROMA = 0.014;
/** The limit weakens from this span, in radians, to nothing at half a turn. */
const MAX_LIMITED_SPAN = (165 * Math.PI) / 180;

/** OKLCH hues, in radians. */
export interface HueRange {
  center: number;
  halfSpan: number;
  /** 1 when the blend must stay in the range, and 0 when it is free. */
  strength: number;
}

export const HUE_RANGE_SHADER = `
// Half planes of (a, b): an outward normal and an offset along it.
uniform float3 hueLimits[3];
uniform float hueLimitStrength;

float2 applyHueLimit(float2 ab, float3 limit, float margin) {
  float excess = max(dot(ab, limit.xy) - limit.z, 0);
  float allowed = excess * margin * margin / (excess * excess + margin * margin);
  return ab - limit.xy * (hueLimitStrength * (excess - allowed));
}

float2 limitHue(float2 ab) {
  ab = applyHueLimit(ab, hueLimits[0], 0.002);
  // Up to 4° is let through, which avoids a crease; less near grey, where rounding shifts the hue.
  float margin = 0.14 * dot(ab, ab) / (length(ab) + 0.05) + 0.0002;
  return applyHueLimit(applyHueLimit(ab, hueLimits[1], margin), hueLimits[2], margin);
}
`;

/** The result is continuous in `colors`, so that recolouring a point never flashes. */
export function getHueRange(colors: OklabColor[]): HueRange {
  'worklet';
  const chromas = colors.map(({ a, b }) => Math.hypot(a, b));
  const reference = colors[chromas.indexOf(Math.max(...chromas))] as OklabColor;
  let minTurn = 0;
  let maxTurn = 0;
  colors.forEach(({ a, b }, index) => {
    const turn = Math.atan2(
      reference.a * b - reference.b * a,
      reference.a * a + reference.b * b,
    );
    const tolerance =
      Math.PI * (NEUTRAL_CHROMA / (chromas[index] as number)) ** 4;
    minTurn = Math.min(minTurn, turn + tolerance);
    maxTurn = Math.max(maxTurn, turn - tolerance);
  });
  const span = maxTurn - minTurn;
  return {
    center: Math.atan2(reference.b, reference.a) + minTurn + span / 2,
    halfSpan: span / 2,
    strength: clamp((Math.PI - span) / (Math.PI - MAX_LIMITED_SPAN), 0, 1),
  };
}

export function getHueRangeUniforms(
  { center, halfSpan, strength }: HueRange,
  colors: OklabColor[],
): Uniforms {
  'worklet';
  const sideTurn = halfSpan + Math.PI / 2;
  const hueLimits = [Math.PI, sideTurn, -sideTurn].flatMap(turn => {
    const normalA = Math.cos(center + turn);
    const normalB = Math.sin(center + turn);
    // The offset admits the near-neutral colours that lie outside the range.
    const offsets = colors.map(({ a, b }) => a * normalA + b * normalB);
    return [normalA, normalB, Math.max(0, ...offsets)];
  });
  return { hueLimits, hueLimitStrength: strength };
}
