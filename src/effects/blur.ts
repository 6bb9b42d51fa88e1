import type { ShaderPass } from '../shader/shaderPass';
import type { EffectDefinition, PassContext, Resampling } from './definition';
import {
  createAngleParameter,
  createChoiceParameter,
  createPercentParameter,
  getDirection,
} from './parameters';

const DIRECTIONAL_STYLE = 1;
const MAX_SIGMA = 0.2;
const TAPS_PER_SIGMA = 1.7;
/** Texels per standard deviation that keep bilinear interpolation within one level. */
const TEXELS_PER_SIGMA = 9;
/** Taps further apart than this many texels would skip detail. */
const MAX_TAP_GAP = 1.5;
/** A tap this many texels off a texel's centre blurs as much as one at a random position. */
const MEAN_TAP_OFFSET = 0.2;

const parameters = {
  style: createChoiceParameter('Style', ['Even', 'Directional']),
  amount: createPercentParameter('Amount', 0.55),
  angle: {
    ...createAngleParameter(180),
    appliesWhen: { key: 'style', values: [DIRECTIONAL_STYLE] },
  },
};
type Key = keyof typeof parameters;

const BOX_SOURCE = `
uniform float2 tapStep;

float4 getColor(float2 position, float4 inputColor) {
  return 0.25 * (
    sampleInput(position - 1.5 * tapStep) + sampleInput(position - 0.5 * tapStep) +
    sampleInput(position + 0.5 * tapStep) + sampleInput(position + 1.5 * tapStep));
}
`;

const GAUSSIAN_SOURCE = `
uniform float2 tapStep;

float4 samplePair(float2 position, float tap) {
  return sampleInput(position - tap * tapStep) + sampleInput(position + tap * tapStep);
}

float4 getColor(float2 position, float4 inputColor) {
  return 0.236 * inputColor
    + 0.199 * samplePair(position, 1)
    + 0.118 * samplePair(position, 2)
    + 0.050 * samplePair(position, 3)
    + 0.015 * samplePair(position, 4);
}
`;

function getSigma(amount: number): number {
  'worklet';
  return MAX_SIGMA * amount * amount;
}

function getMaxInputDensity({ style, amount }: Record<Key, number>): number {
  'worklet';
  // A directional blur keeps all detail at right angles to its direction.
  return style === DIRECTIONAL_STYLE
    ? Infinity
    : TEXELS_PER_SIGMA / getSigma(amount);
}

/**
 * Each axis gets a 9-tap Gaussian. Before it, 4-tap box filters fill the gaps
 * between its taps, each with a quarter of the spacing of the next.
 */
function listTapSpacings(amount: number, density: number): number[] {
  'worklet';
  const gaussianSpacing = getSigma(amount) / TAPS_PER_SIGMA;
  const spacings = [gaussianSpacing];
  for (let gap = gaussianSpacing; gap * density > MAX_TAP_GAP; gap /= 4) {
    spacings.unshift(gap / 4);
  }
  return spacings;
}

function getResampling(
  { style, amount, angle }: Record<Key, number>,
  density: number,
): Resampling {
  'worklet';
  const spacings = listTapSpacings(amount, density);
  const describeAxis = (blurSigma: number, offsetPerSpacing: number) => ({
    minification: 1,
    blurSigma,
    interpolationCount: spacings.reduce(
      (count, spacing) =>
        count +
        Math.min(1, (spacing * offsetPerSpacing * density) / MEAN_TAP_OFFSET),
      0,
    ),
  });
  const primary = describeAxis(getSigma(amount), 1);
  // Only oblique taps fall between the rows of texels that they run along.
  const { x, y } = getDirection(angle);
  return style === DIRECTIONAL_STYLE
    ? { angle, primary, secondary: describeAxis(0, Math.abs(x * y)) }
    : { primary, secondary: primary };
}

function createPasses(
  params: Record<Key, number>,
  { inputDensity }: PassContext,
): ShaderPass[] {
  'worklet';
  const isDirectional = params.style === DIRECTIONAL_STYLE;
  const angles = isDirectional ? [params.angle] : [0, 90];
  const spacings = listTapSpacings(params.amount, inputDensity);

  return spacings.flatMap((spacing, index) => {
    const isGaussian = index === spacings.length - 1;
    const density = isDirectional
      ? inputDensity
      : Math.min(inputDensity, TEXELS_PER_SIGMA / (spacing * TAPS_PER_SIGMA));
    return angles.map(getDirection).map(({ x, y }) => ({
      source: isGaussian ? GAUSSIAN_SOURCE : BOX_SOURCE,
      uniforms: { tapStep: [x * spacing, y * spacing] },
      sampleRadius: spacing * (isGaussian ? 4 : 1.5),
      density,
    }));
  });
}

export const blur: EffectDefinition<Key> = {
  label: 'Blur',
  icon: 'water',
  parameters,
  createPasses,
  getMaxInputDensity,
  getResampling,
};
