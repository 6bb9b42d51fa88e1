import { getItem } from '../../utils/getItem';
import { MAX_INK_COUNT } from './inks';
import { buildSeparationSource } from './separationShader';

/** Indexed by the ink count less one. */
const SEPARATION_SOURCES = Array.from({ length: MAX_INK_COUNT }, (_, index) =>
  buildSeparationSource(index + 1),
);

// A fold's shadow and light, a custom point or a layer below can leave the range
// of the inks. A solid ink then gets a pattern of its own shade or tint, and
// what still differs from the picture colours the inks smoothly.
const PRINT_SHADER = `
// Differences from the picture up to these leave the inks exact.
const float LUMA_TOLERANCE = 0.04;
const float COLOR_TOLERANCE = 0.1;
// How far a shade lies toward black, and a tint toward white.
const float TONE_STEP = 0.36;

float3 getShade(float3 color, float lumaDrop) {
  float3 direction = color * (1 - 0.6 * color);
  return color - direction * saturate(lumaDrop / (dot(direction, LUMA_WEIGHTS) + 1e-4));
}

float4 getColor(float2 position, float4 inputColor) {
  float3 color = inputColor.rgb * (1 / max(inputColor.a, 0.001));
  Screen screen = getScreen(position);
  Separation separation = separateInks(color, screen);
  float3 printed = separation.printedColor;
  float3 residual = color - separation.nearestMix;

  float lumaError = dot(residual, LUMA_WEIGHTS);
  float excess = abs(lumaError) - LUMA_TOLERANCE;
  float isTint = step(0, lumaError);
  float lumaRange = abs(isTint - dot(separation.nearestMix, LUMA_WEIGHTS));
  float remainder = max(TONE_STEP * lumaRange - excess, 0);
  float3 tone = lumaError < 0
    ? getShade(color, remainder)
    : color + (1 - color) * saturate(remainder / (lumaRange - lumaError + 1e-4));
  float share = saturate(excess / (excess + remainder + 1e-4)) * saturate(3 * separation.mainShare - 2);
  // A shade takes the lowest thresholds, as the darkest ink does, and a tint the highest.
  float coverage = abs(isTint - getCoverage(screen, abs(isTint - share)));
  printed = mix(printed, tone, coverage);
  residual -= share * (tone - separation.nearestMix);

  printed += residual * saturate(length(residual) * (0.5 / COLOR_TOLERANCE) - 0.5);
  return float4(saturate(printed), 1) * inputColor.a;
}
`;

/** `screenSource` is one of those in `screenShaders.ts`. */
export function buildPrintSource(
  screenSource: string,
  inkCount: number,
): string {
  'worklet';
  return (
    screenSource + getItem(SEPARATION_SOURCES, inkCount - 1) + PRINT_SHADER
  );
}
