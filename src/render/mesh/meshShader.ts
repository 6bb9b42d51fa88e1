import { OKLAB_TO_LMS } from '../../color/conversion';
import { POINT_COUNT_RANGE } from '../../document/limits';
import { CHROMA_SHADER } from './chroma';
import { FLOW_SHADER } from './flow';
import { GAMUT_SHADER } from './gamut';

/**
 * Defines `getMeshColor`, which takes fractions of the canvas and returns a
 * premultiplied colour. Matrices are row-major, so vectors multiply from the left.
 */
export const MESH_SHADER = `
${FLOW_SHADER}
${CHROMA_SHADER}
${GAMUT_SHADER}

const int MAX_POINT_COUNT = ${POINT_COUNT_RANGE.max};
const float3x3 OKLAB_TO_LMS = float3x3(${OKLAB_TO_LMS.flat().join(', ')});

uniform float4 kernels[MAX_POINT_COUNT];  // x, y, 1 / influence, radius squared
uniform float4 colors[MAX_POINT_COUNT];   // OKLab, alpha
uniform float4 chromaMoments[MAX_POINT_COUNT];
uniform float pointCount;
uniform float3x3 lmsToBlendSpace;
uniform float3x3 blendToOutputSpace;

float3 encodeGamma(float3 linear) {
  float3 curve = 1.055 * pow(max(linear, 0.0031308), float3(1 / 2.4)) - 0.055;
  return saturate(min(curve, linear * 12.92));
}

float4 getMeshColor(float2 fraction) {
  float2 bent = bendPosition(fraction);
  float4 color = float4(0);
  float4 moments = float4(0);
  float weightSum = 0;
  for (int index = 0; index < MAX_POINT_COUNT; index++) {
    if (float(index) >= pointCount) {
      break;
    }
    float4 point = kernels[index];
    float2 delta = bent - point.xy;
    float falloff = dot(delta, delta) * point.z + point.w;
    float weight = 1 / (falloff * falloff * falloff);
    color += weight * colors[index];
    moments += weight * chromaMoments[index];
    weightSum += weight;
  }
  color /= weightSum;

  float3 lms = restoreChroma(color.xyz, moments / weightSum) * OKLAB_TO_LMS;
  float3 linear = compressGamut((lms * lms * lms) * lmsToBlendSpace);
  return float4(encodeGamma(linear * blendToOutputSpace), 1) * compressAlpha(color.w);
}
`;
