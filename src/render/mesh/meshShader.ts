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

uniform float4 kernels[MAX_POINT_COUNT];  // x, y, distance scale, centre falloff
uniform float4 colors[MAX_POINT_COUNT];   // OKLab, alpha
uniform float4 chromaMoments[MAX_POINT_COUNT];
uniform float pointCount;
uniform float3 minOklab;  // Bounds of the point colours.
uniform float3 maxOklab;
uniform float3x3 lmsToBlendSpace;
uniform float3x3 blendToOutputSpace;

// The solved field overshoots behind close points of unlike colours.
float3 limitOvershoot(float3 oklab) {
  float3 inside = clamp(oklab, minOklab, maxOklab);
  float3 margin = 0.15 * (maxOklab - minOklab) + 1e-4;
  float3 excess = (oklab - inside) / margin;
  return inside + margin * excess * inversesqrt(1 + excess * excess);
}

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

  float3 oklab = limitOvershoot(color.xyz) + getArcShift(color.yz, moments / weightSum);
  float3 lms = max(oklab * OKLAB_TO_LMS, 0);
  float3 linear = compressGamut((lms * lms * lms) * lmsToBlendSpace);
  return float4(encodeGamma(linear * blendToOutputSpace), 1) * compressAlpha(color.w);
}
`;
