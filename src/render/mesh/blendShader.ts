import {
  LINEAR_SRGB_TO_P3,
  LMS_TO_LINEAR_RGB,
  OKLAB_TO_LMS,
  type Matrix3,
} from '../../color/conversion';
import type { ColorSpace } from '../../color/types';
import { CHROMA_SHADER } from './chroma';
import { GAMUT_SHADER } from './gamut';
import { HUE_RANGE_SHADER } from './hueRange';

function formatMatrix(matrix: Matrix3): string {
  return `float3x3(${matrix.flat().join(', ')})`;
}

const LMS_TO_RGB_SOURCES: Record<ColorSpace, string> = {
  srgb: formatMatrix(LMS_TO_LINEAR_RGB.srgb),
  p3: formatMatrix(LMS_TO_LINEAR_RGB.p3),
};
const SRGB_TO_P3_SOURCE = formatMatrix(LINEAR_SRGB_TO_P3);

const BLEND_SHADER = `
${CHROMA_SHADER}
${GAMUT_SHADER}
${HUE_RANGE_SHADER}

// Matrices are row-major, so vectors multiply them from the left.
const float3x3 OKLAB_TO_LMS = ${formatMatrix(OKLAB_TO_LMS)};
const float3x3 LMS_TO_OKLAB = inverse(OKLAB_TO_LMS);
const float3x3 BLEND_SPACE_TO_LMS = inverse(LMS_TO_BLEND_SPACE);

uniform float3 minOklab;  // Bounds of the point colours.
uniform float3 maxOklab;

// The solved field overshoots behind close points of unlike colours.
float3 limitOvershoot(float3 oklab) {
  float3 inside = clamp(oklab, minOklab, maxOklab);
  // A dip below the darkest point reads as a hole, so its margin is the narrowest.
  float3 margin = float3(oklab.x < inside.x ? 0.09 : 0.15, 0.15, 0.15) * (maxOklab - minOklab) + 1e-4;
  float3 excess = (oklab - inside) / margin;
  return inside + margin * excess * inversesqrt(1 + excess * excess);
}

float3 getBlendOklab(float3 mean, float4 moments, float3 plainMix) {
  float3 arcShift = getArcShift(mean.yz, moments);
  mean.yz = retractHue(mean.yz, moments, plainMix);
  return limitOvershoot(mean) + arcShift;
}

float3 convertOklabToLinear(float3 oklab) {
  float3 root = max(oklab * OKLAB_TO_LMS, 0);
  return (root * root * root) * LMS_TO_BLEND_SPACE;
}

float getMaxChannel(float3 color) {
  return max(color.r, max(color.g, color.b));
}

float3 limitLinearHue(float3 linear) {
  float3 oklab = pow(linear * BLEND_SPACE_TO_LMS + 1e-12, float3(1.0 / 3)) * LMS_TO_OKLAB;
  float3 limited = float3(oklab.x, limitHue(oklab.yz));
  // The residual keeps the error of pow out of an unchanged colour.
  float3 residual = linear - convertOklabToLinear(oklab);
  // Clipping a channel would change the hue again, so chroma is reduced first.
  float deficit = max(getMaxChannel(-convertOklabToLinear(limited) - residual), 0);
  limited.yz /= 1 + deficit / (limited.x * limited.x * limited.x);
  linear = convertOklabToLinear(limited) + residual;
  linear += max(getMaxChannel(-linear), 0);
  return linear / max(getMaxChannel(linear), 1);
}

// Rounding gives a colour of a few levels an arbitrary hue, unless no channel is zero.
float3 neutralizeBlack(float3 encoded) {
  float brightest = getMaxChannel(encoded);
  return max(encoded, min(min(brightest, 5.5 / 255 - brightest), 1.0 / 255));
}

float3 encodeGamma(float3 linear) {
  float3 curve = 1.055 * pow(max(linear, 0.0031308), float3(1 / 2.4)) - 0.055;
  return saturate(min(curve, linear * 12.92));
}

float4 encodeBlend(float3 unbounded, float alpha) {
  float3 linear = limitLinearHue(compressGamut(unbounded));
  return float4(neutralizeBlack(encodeGamma(linear * BLEND_TO_OUTPUT_SPACE)), 1) * compressAlpha(alpha);
}
`;

/** Returns SkSL that turns the weighted means of the points' channels into a colour. */
export function buildBlendShader(
  blendSpace: ColorSpace,
  outputSpace: ColorSpace,
): string {
  'worklet';
  return `
const float3x3 LMS_TO_BLEND_SPACE = ${LMS_TO_RGB_SOURCES[blendSpace]};
const float3x3 BLEND_TO_OUTPUT_SPACE = ${blendSpace === outputSpace ? 'float3x3(1)' : SRGB_TO_P3_SOURCE};
${BLEND_SHADER}`;
}
