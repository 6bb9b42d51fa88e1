import { OKLAB_TO_LMS } from '../../color/conversion';
import { POINT_COUNT_RANGE } from '../../document/limits';
import { unrollLoop } from '../../shader/unrollLoop';
import { CHROMA_SHADER } from './chroma';
import { FLOW_SHADER } from './flow';
import { GAMUT_SHADER } from './gamut';

/**
 * The sum over points is unrolled, since SkSL has no uniform loop bounds. With
 * few capacities, adding a point seldom compiles a shader.
 */
const CAPACITIES = [12, 16, 20, 25, 30, POINT_COUNT_RANGE.max];

// Matrices are row-major, so vectors multiply them from the left.
const SHARED_SOURCE = `
${FLOW_SHADER}
${CHROMA_SHADER}
${GAMUT_SHADER}

const float3x3 OKLAB_TO_LMS = float3x3(${OKLAB_TO_LMS.flat().join(', ')});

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

float getKernelWeight(float4 point, float2 bent) {
  float2 delta = bent - point.xy;
  float falloff = dot(delta, delta) * point.z + point.w;
  return 1 / (falloff * falloff * falloff);
}

float4 convertBlend(float4 color, float4 moments) {
  float3 oklab = limitOvershoot(color.xyz) + getArcShift(color.yz, moments);
  float3 lms = max(oklab * OKLAB_TO_LMS, 0);
  float3 linear = compressGamut((lms * lms * lms) * lmsToBlendSpace);
  return float4(encodeGamma(linear * blendToOutputSpace), 1) * compressAlpha(color.w);
}
`;

function buildMeshShader(capacity: number): string {
  const terms = unrollLoop(
    capacity,
    index => `
  weight = getKernelWeight(kernels[${index}], bent);
  color += weight * colors[${index}];
  moments += weight * chromaMoments[${index}];
  weightSum += weight;`,
  );
  return `
${SHARED_SOURCE}

uniform float4 kernels[${capacity}];  // x, y, distance scale, centre falloff
uniform float4 colors[${capacity}];   // OKLab, alpha
uniform float4 chromaMoments[${capacity}];

float4 getMeshColor(float2 fraction) {
  float2 bent = bendPosition(fraction);
  float4 color = float4(0);
  float4 moments = float4(0);
  float weightSum = 0;
  float weight;
  ${terms}
  return convertBlend(color / weightSum, moments / weightSum);
}
`;
}

interface MeshShader {
  /** The length of the shader's uniform arrays. */
  capacity: number;
  /** Defines `getMeshColor`, from fractions of the canvas to a premultiplied colour. */
  source: string;
}

const MESH_SHADERS: MeshShader[] = CAPACITIES.map(capacity => ({
  capacity,
  source: buildMeshShader(capacity),
}));

export function getMeshShader(pointCount: number): MeshShader {
  'worklet';
  const shader = MESH_SHADERS.find(({ capacity }) => capacity >= pointCount);
  if (!shader) {
    throw new Error(
      `pointCount must be at most ${POINT_COUNT_RANGE.max}, got ${pointCount}`,
    );
  }
  return shader;
}
