import { POINT_COUNT_RANGE } from '../../document/limits';
import type { Fold } from '../../document/types';
import { unrollLoop } from '../../shader/unrollLoop';
import { FLOW_SHADER } from './flow';
import { buildFoldSampler, FOLD_SHADER } from './foldShader';

// The sums over points are unrolled, since SkSL has no uniform loop bounds.
// Each float4 holds one value for each of a group of four points.

const GROUP_SIZE = 4;
/** With few capacities, adding a point seldom compiles a shader. */
const CAPACITIES = [8, 12, 16, 20, 28, POINT_COUNT_RANGE.max];

const KERNEL_SHADER = `
float4 getKernelWeights(float2 bent, float4 x, float4 y, float4 gain, float4 radiusSquared) {
  float4 deltaX = bent.x - x;
  float4 deltaY = bent.y - y;
  float4 root = gain / (deltaX * deltaX + deltaY * deltaY + radiusSquared);
  return root * root * root;
}

// Returns the weighted sums of a, b, a² + b² and 1.
float4 sumPointHues(float4 weights, float4 a, float4 b) {
  return float4(dot(weights, a), dot(weights, b), dot(weights, a * a + b * b), dot(weights, float4(1)));
}
`;

/** Returns the length of the shader's per-point uniform arrays. */
export function getPointCapacity(pointCount: number): number {
  'worklet';
  const capacity = CAPACITIES.find(candidate => candidate >= pointCount);
  if (!capacity) {
    throw new Error(
      `pointCount must be at most ${POINT_COUNT_RANGE.max}, got ${pointCount}`,
    );
  }
  return capacity;
}

/** Returns statements that apply `foldCount` folds to the weights, and add up `shading`. */
function buildFoldStatements(foldCount: number, groupCount: number): string {
  'worklet';
  const hideFarSide = (fold: number) => `
  float3 edge${fold} = sampleFold${fold}(plane, pixelSize);
  shading += edge${fold}.yz;
  ${unrollLoop(groupCount, group => `weights${group} *= getVisibility(sides${fold}[${group}], edge${fold}.x);`)}`;
  const balanceSides = (fold: number) => `
  float2 scales${fold} = float2(0);
  ${unrollLoop(groupCount, group => `scales${fold} += sumSides(weights${group}, sides${fold}[${group}], edge${fold}.x);`)}
  scales${fold} = float2(edge${fold}.x, 1 - edge${fold}.x) / scales${fold};
  ${unrollLoop(groupCount, group => `weights${group} *= mixSides(sides${fold}[${group}], scales${fold});`)}`;
  return `
  float4 ambient = float4(0);
  ${unrollLoop(groupCount, group => `ambient += sumPointHues(weights${group}, pointA[${group}], pointB[${group}]);`)}
  float2 shading = float2(0);
  ${unrollLoop(foldCount, hideFarSide)}
  ${unrollLoop(foldCount, balanceSides)}`;
}

// A black surface has no hue to glow in, so light also takes the hues around it.
const SHADED_LMS = `convertOklabToLms(applyShadow(oklab, shading.x)) +
    getGlow(oklab.yz + 0.3 * ambient.xy / ambient.w, shading.y)`;

/**
 * Returns SkSL that defines `getMeshColor`, from a position and the size of a
 * pixel in plane units to a premultiplied colour. It follows `buildBlendShader`.
 */
export function buildMeshShader(capacity: number, folds: Fold[]): string {
  'worklet';
  const groupCount = capacity / GROUP_SIZE;
  const hasFolds = folds.length > 0;
  const declareWeights = (group: number) => `
  float4 weights${group} = getKernelWeights(
    bent, kernelX[${group}], kernelY[${group}], kernelGain[${group}], kernelRadiusSquared[${group}]);`;
  const addChannels = (group: number) => `
  color += colors[${group}] * weights${group};
  moments += chromaMoments[${group}] * weights${group};
  hues += sumPointHues(weights${group}, pointA[${group}], pointB[${group}]);`;
  return `
${FLOW_SHADER}
${KERNEL_SHADER}
${hasFolds ? FOLD_SHADER : ''}
${folds.map(({ shape }, index) => buildFoldSampler(shape, index)).join('')}
${unrollLoop(folds.length, fold => `uniform float4 sides${fold}[${groupCount}];`)}
uniform float2 planeSize;
uniform float4 kernelX[${groupCount}];
uniform float4 kernelY[${groupCount}];
uniform float4 kernelGain[${groupCount}];
uniform float4 kernelRadiusSquared[${groupCount}];
uniform float4 pointA[${groupCount}];
uniform float4 pointB[${groupCount}];
uniform float4x4 colors[${groupCount}];  // A column of solved OKLab and alpha per point.
uniform float4x4 chromaMoments[${groupCount}];

float4 getMeshColor(float2 plane, float2 pixelSize) {
  float2 bent = bendPosition(0.5 + plane / planeSize);
  ${unrollLoop(groupCount, declareWeights)}
  ${hasFolds ? buildFoldStatements(folds.length, groupCount) : ''}
  float4 color = float4(0);
  float4 moments = float4(0);
  float4 hues = float4(0);
  ${unrollLoop(groupCount, addChannels)}
  float scale = 1 / hues.w;
  float3 oklab = getBlendOklab(color.xyz * scale, moments * scale, hues.xyz * scale);
  return encodeBlend(${hasFolds ? SHADED_LMS : 'convertOklabToLms(oklab)'}, color.w * scale);
}
`;
}
