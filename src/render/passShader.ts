/** How far past the artwork's edges a pass can sample, in artwork units. */
export const OVERSCAN = 0.1;

/** Alpha levels that encode a luma rounding error of one level. */
const RESIDUAL_STEPS = 16;

const DECLARATIONS = `
// Both images are evaluated in texels of this pass's grid.
uniform shader inputImage;       // Output of the previous pass.
uniform shader layerInputImage;  // Output of the layer below.
uniform float2 halfExtent;       // Half of the artwork's size.
uniform float density;           // Output texels per unit.
uniform float2 gridDensity;      // The same, per axis.
uniform float layerOpacity;
uniform float ditherPhase;
uniform float isOpaque;          // 1 when alpha is free to carry the residual.

const float OVERSCAN = ${OVERSCAN};
const float RESIDUAL_STEPS = ${RESIDUAL_STEPS};
const float3 LUMA_WEIGHTS = float3(0.25, 0.65, 0.1);

float4 decodeResidual(float4 texel) {
  float residual = (1 - texel.a) * isOpaque;
  return float4(texel.rgb - residual * (1 / RESIDUAL_STEPS), texel.a + residual);
}

float4 sampleInput(float2 position) {
  float2 limit = halfExtent + OVERSCAN;
  float2 texel = (clamp(position, -limit, limit) + halfExtent) * gridDensity;
  return decodeResidual(inputImage.eval(texel));
}

// Compresses everything outside the artwork into the overscan. A large
// displacement would otherwise show a crease where sampling is clamped.
float2 compressOverscan(float2 position) {
  float2 inside = clamp(position, -halfExtent, halfExtent);
  float2 excess = position - inside;
  return inside + excess * inversesqrt(1 + excess * excess / (OVERSCAN * OVERSCAN));
}

// The thresholds form a rank-1 lattice: every row and column holds all 65, and
// the short period compresses well. They stay 1/16 away from 0 and 1, so that a
// half-precision sample of a flat colour is not speckled.
float4 ditherToLevels(float4 color, float2 texel, float phase) {
  float threshold = fract((dot(floor(texel), float2(49, 37)) + (phase + 0.5)) * (1.0 / 65));
  return floor(color * 255 + (0.0625 + 0.875 * threshold));
}

// An opaque texel is stored one level too bright, and its excess luma is
// subtracted from alpha. The encoding is linear, so it survives bilinear
// filtering. Bright texels skip it to remain valid premultiplied colours.
float4 encodeResidual(float4 levels, float4 color) {
  float brightest = max(levels.r, max(levels.g, levels.b));
  float hasResidual = isOpaque * step(brightest, 254 - 2 * RESIDUAL_STEPS);
  float excess = dot(levels.rgb + 1 - color.rgb * 255, LUMA_WEIGHTS);
  return levels + hasResidual * float4(1, 1, 1, -floor(excess * RESIDUAL_STEPS + 0.5));
}
`;

const OPACITY_STATEMENT =
  'color = mix(decodeResidual(layerInputImage.eval(texel)), color, layerOpacity);';
const RESIDUAL_STATEMENT = 'levels = encodeResidual(levels, color);';

interface PassVariant {
  source: string;
  opacity: number;
  isFinal: boolean;
}

/** Completes a `ShaderPass.source` with input sampling, layer opacity and dithering. */
export function buildPassShader({
  source,
  opacity,
  isFinal,
}: PassVariant): string {
  'worklet';
  // Skia maps coordinates per vertex only for an `eval` of main's own parameter,
  // which makes `inputColor` cheaper than `sampleInput(position)`.
  return `${DECLARATIONS}${source}
half4 main(float2 texel) {
  float2 position = texel / gridDensity - halfExtent;
  float4 color = getColor(position, decodeResidual(inputImage.eval(texel)));
  ${opacity < 1 ? OPACITY_STATEMENT : ''}
  float4 levels = ditherToLevels(color, texel, ${isFinal ? '0' : 'ditherPhase'});
  ${isFinal ? '' : RESIDUAL_STATEMENT}
  return levels * (1.0 / 255);
}
`;
}
