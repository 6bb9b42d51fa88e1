import { unrollLoop } from '../../shader/unrollLoop';
import { FLOW_SHADER } from './flow';
import { buildFoldSampler, FOLD_SHADER, type FoldSlot } from './foldShader';
import { PACKED_PAIRS_SHADER } from './packedPairs';

// The sums over points are unrolled, since SkSL has no uniform loop bounds.
// Each float4 holds one value for each of a group of four points.

const GROUP_SIZE = 4;

/** The uniforms that hold one value per point, besides each fold's `sides`. */
export const POINT_UNIFORM_NAMES = [
  'kernelX',
  'kernelY',
  'kernelGain',
  'kernelRadiusSquared',
  'solvedL',
  'solvedA',
  'solvedB',
  'solvedAlpha',
  'pointHues',
  'momentsXY',
  'momentsZW',
];

const KERNEL_SHADER = `
float4 getKernelWeights(float2 bent, float4 x, float4 y, float4 gain, float4 radiusSquared) {
  float4 deltaX = bent.x - x;
  float4 deltaY = bent.y - y;
  float4 root = gain / (deltaX * deltaX + deltaY * deltaY + radiusSquared);
  return root * root * root;
}

uniform float pointHueRange;

// Returns the weighted sums of a, b, a² + b² and 1.
float4 sumPointHues(float4 weights, float4 pairs) {
  float3 sums = float3(sumPairs(weights, pairs), sumSquaredPairs(weights, pairs) * pointHueRange);
  return float4(sums * pointHueRange, dot(weights, float4(1)));
}
`;

/** Returns statements that apply `foldCount` folds to the weights, and add up `shading`. */
function buildFoldStatements(foldCount: number, groupCount: number): string {
  'worklet';
  const forGroups = (buildStatement: (group: number) => string) =>
    unrollLoop(groupCount, buildStatement);
  const sampleFold = (fold: number) => `
  float3 edge${fold} = sampleFold${fold}(plane, pixelAxes);
  shading += edge${fold}.yz;
  regionCount *= 1 + ceil(fract(edge${fold}.x));`;
  const hideFarSide = (fold: number) => `
    float side${fold} = takeRegionSide(regionBits, share, edge${fold}.x);
    ${forGroups(group => `visible${group} *= getVisibility(sides${fold}[${group}], side${fold});`)}`;
  return `
  pixelAxes *= max(detailScale, 1e-4);
  float4 ambient = float4(0);
  ${forGroups(group => `ambient += sumPointHues(weights${group}, pointHues[${group}]);`)}
  float2 shading = float2(0);
  float regionCount = 1;
  ${unrollLoop(foldCount, sampleFold)}
  ${forGroups(group => `float4 mixed${group} = float4(0);`)}
  for (int region = 0; region < ${2 ** foldCount}; region++) {
    float regionBits = float(region);
    float share = 1;
    ${forGroups(group => `float4 visible${group} = weights${group};`)}
    ${unrollLoop(foldCount, hideFarSide)}
    float4 sums = float4(0);
    ${forGroups(group => `sums += visible${group};`)}
    share /= dot(sums, float4(1));
    ${forGroups(group => `mixed${group} += share * visible${group};`)}
    if (float(region + 1) >= regionCount) {
      break;
    }
  }
  ${forGroups(group => `weights${group} = mixed${group};`)}`;
}

const SHADED_COLOR = 'applyShading(oklab, ambient.xy / ambient.w, shading)';

/**
 * Returns SkSL that defines `getMeshColor`, from a position and the edges of a
 * pixel in plane units to a premultiplied colour. It must follow the source from
 * `buildBlendShader`.
 */
export function buildMeshShader(capacity: number, folds: FoldSlot[]): string {
  'worklet';
  const groupCount = capacity / GROUP_SIZE;
  const hasFolds = folds.length > 0;
  const declareWeights = (group: number) => `
  float4 weights${group} = getKernelWeights(
    bent, kernelX[${group}], kernelY[${group}], kernelGain[${group}], kernelRadiusSquared[${group}]);`;
  const addChannels = (group: number) => `
  color += weights${group} * float4x4(
    solvedL[${group}], solvedA[${group}], solvedB[${group}], solvedAlpha[${group}]);
  moments += float4(sumPairs(weights${group}, momentsXY[${group}]), sumPairs(weights${group}, momentsZW[${group}]));
  hues += sumPointHues(weights${group}, pointHues[${group}]);`;
  return `
${FLOW_SHADER}
${PACKED_PAIRS_SHADER}
${KERNEL_SHADER}
${hasFolds ? FOLD_SHADER : ''}
${folds.map(({ shape }, index) => buildFoldSampler(shape, index)).join('')}
${unrollLoop(folds.length, fold => `uniform float4 sides${fold}[${groupCount}];`)}
uniform float2 planeSize;
${POINT_UNIFORM_NAMES.map(name => `uniform float4 ${name}[${groupCount}];`).join('\n')}
uniform float2 momentRanges;

float4 getMeshColor(float2 plane, float2x2 pixelAxes) {
  float2 bent = bendPosition(0.5 + plane / planeSize);
  ${unrollLoop(groupCount, declareWeights)}
  ${hasFolds ? buildFoldStatements(folds.length, groupCount) : ''}
  float4 color = float4(0);
  float4 moments = float4(0);
  float4 hues = float4(0);
  ${unrollLoop(groupCount, addChannels)}
  float scale = 1 / hues.w;
  float3 oklab = getBlendOklab(color.xyz * scale, moments * momentRanges.xxxy * scale, hues.xyz * scale);
  return encodeBlend(${hasFolds ? SHADED_COLOR : 'convertOklabToLinear(oklab)'}, color.w * scale);
}
`;
}
