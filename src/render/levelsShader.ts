// These convert between colours and the 8-bit levels of a surface.

/** Alpha levels that encode a luma rounding error of one level. */
const RESIDUAL_STEPS = 16;

const DITHER_SHADER = `
// The thresholds form a rank-1 lattice: every row and column holds all 65, and
// the short period compresses well. They stay 1/16 away from 0 and 1, so that a
// half-precision sample of a flat colour is not speckled.
float4 ditherToLevels(float4 color, float2 texel, float phase) {
  float threshold = fract((dot(floor(texel), float2(49, 37)) + (phase + 0.5)) * (1.0 / 65));
  return floor(color * 255 + (0.0625 + 0.875 * threshold));
}
`;

export const OPAQUE_LEVELS_SHADER = `${DITHER_SHADER}
const float RESIDUAL_STEPS = ${RESIDUAL_STEPS};

// An opaque texel is stored one level too bright, and its excess luma is
// subtracted from alpha. The encoding is linear, so it survives bilinear
// filtering. Bright texels skip it to remain valid premultiplied colours.
float4 encodeResidual(float4 levels, float4 color) {
  float brightest = max(levels.r, max(levels.g, levels.b));
  float hasResidual = step(brightest, 254 - 2 * RESIDUAL_STEPS);
  float excess = dot(levels.rgb + 1 - color.rgb * 255, LUMA_WEIGHTS);
  return levels + hasResidual * float4(1, 1, 1, -floor(excess * RESIDUAL_STEPS + 0.5));
}

// The constant alpha lets the compiler drop the passes' arithmetic on it.
float4 decodeResidual(float4 texel) {
  return float4(texel.rgb - (1 - texel.a) * (1 / RESIDUAL_STEPS), 1);
}
`;

/** Alpha is in use, so it carries no residual. */
export const TRANSLUCENT_LEVELS_SHADER = `${DITHER_SHADER}
float4 encodeResidual(float4 levels, float4 color) {
  return levels;
}

float4 decodeResidual(float4 texel) {
  return texel;
}
`;
