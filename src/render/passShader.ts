/** How far past the artwork's edges a pass can sample, in artwork units. */
export const OVERSCAN = 0.1;

/** Alpha levels that encode a luma rounding error of one level. */
const RESIDUAL_STEPS = 16;

const DECLARATIONS = `
uniform shader inputImage;       // Output of the previous pass.
uniform shader layerInputImage;  // Output of the layer below.
uniform float3 inputMapping;     // texel = position * z + xy
uniform float3 layerInputMapping;
uniform float2 outputOrigin;     // Texel of the artwork at the surface's (0, 0).
uniform float2 halfExtent;       // Half of the artwork's size.
uniform float texelSize;
uniform float layerOpacity;
uniform float ditherPhase;
uniform float isOpaque;          // 1 when alpha is free to carry the residual.

const float OVERSCAN = ${OVERSCAN};
const float RESIDUAL_STEPS = ${RESIDUAL_STEPS};
const float3 LUMA_WEIGHTS = float3(0.25, 0.65, 0.1);

float2 getTexel(float2 position, float3 mapping) {
  float2 limit = halfExtent + OVERSCAN;
  return clamp(position, -limit, limit) * mapping.z + mapping.xy;
}

float4 decodeResidual(float4 texel) {
  float residual = (1 - texel.a) * isOpaque;
  return float4(texel.rgb - residual * (1 / RESIDUAL_STEPS), texel.a + residual);
}

float4 sampleInput(float2 position) {
  return decodeResidual(inputImage.eval(getTexel(position, inputMapping)));
}

// Compresses everything outside the artwork into the overscan. A large
// displacement would otherwise show a crease where sampling is clamped.
float2 compressOverscan(float2 position) {
  float2 inside = clamp(position, -halfExtent, halfExtent);
  float2 excess = position - inside;
  return inside + excess * inversesqrt(1 + excess * excess / (OVERSCAN * OVERSCAN));
}
`;

const QUANTIZATION = `
float4 getLevels(float2 texel) {
  float2 position = (texel + 0.5) * texelSize - halfExtent;
  float4 color = getColor(position);
  if (layerOpacity < 1) {
    float4 below = layerInputImage.eval(getTexel(position, layerInputMapping));
    color = mix(decodeResidual(below), color, layerOpacity);
  }
  return color * 255;
}

// A rank-1 lattice: every row and column holds all 65 thresholds, and the short
// period compresses well. Thresholds stay 1/16 away from 0 and 1, so that a
// half-precision sample of a flat colour is not speckled.
float getDitherThreshold(float2 texel) {
  float threshold = fract((dot(texel, float2(49, 37)) + ditherPhase) * (1.0 / 65));
  return 0.0625 + 0.875 * threshold;
}
`;

const FINAL_MAIN = `
half4 main(float2 coordinate) {
  float2 texel = floor(coordinate) + outputOrigin;
  return floor(getLevels(texel) + getDitherThreshold(texel)) * (1.0 / 255);
}
`;

// An opaque texel is stored one level too bright, and its excess luma is
// subtracted from alpha. The encoding is linear, so it survives bilinear
// filtering. Bright texels skip it to remain valid premultiplied colours.
const INTERMEDIATE_MAIN = `
half4 main(float2 coordinate) {
  float2 texel = floor(coordinate) + outputOrigin;
  float4 exact = getLevels(texel);
  float4 stored = floor(exact + getDitherThreshold(texel));
  float brightest = max(stored.r, max(stored.g, stored.b));
  float hasResidual = isOpaque * step(brightest, 254 - 2 * RESIDUAL_STEPS);
  stored.rgb += hasResidual;
  float excess = dot(stored.rgb - exact.rgb, LUMA_WEIGHTS);
  stored.a -= hasResidual * floor(excess * RESIDUAL_STEPS + 0.5);
  return stored * (1.0 / 255);
}
`;

export type PassTarget = 'intermediate' | 'final';

/** Completes a `ShaderPass.source` with input sampling, layer opacity and dithering. */
export function buildPassShader(source: string, target: PassTarget): string {
  'worklet';
  const main = target === 'final' ? FINAL_MAIN : INTERMEDIATE_MAIN;
  return DECLARATIONS + source + QUANTIZATION + main;
}
