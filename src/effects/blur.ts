import {
  createDirectionalBlurPasses,
  createEvenBlurPasses,
  getBlurInputDensity,
} from './blurPasses';
import type { EffectDefinition, EffectPass, PassContext } from './definition';
import {
  createAngleParameter,
  createChoiceParameter,
  createPercentParameter,
  getDirection,
  lerpExponential,
} from './parameters';

const DIRECTIONAL_STYLE = 1;
const MAX_SIGMA = 0.2;
/** Two blurs whose sizes differ by about this factor blend without a double image. */
const LEVEL_RATIO = 2.5;
/** A blur of about this size blends with the sharp picture without a double image. */
const FINEST_LEVEL_SIGMA = 0.007;

const parameters = {
  style: createChoiceParameter('Style', ['Even', 'Directional']),
  amount: createPercentParameter('Amount', 0.55),
  angle: {
    ...createAngleParameter(180),
    appliesWhen: { key: 'style', values: [DIRECTIONAL_STYLE] },
  },
};
type Key = keyof typeof parameters;

function getSigma(amount: number): number {
  'worklet';
  return MAX_SIGMA * amount * amount;
}

function getMaxInputDensity({ style, amount }: Record<Key, number>): number {
  'worklet';
  // A directional blur keeps all detail at right angles to its direction.
  return style === DIRECTIONAL_STYLE
    ? Infinity
    : getBlurInputDensity(getSigma(amount));
}

/** Returns ascending blur sizes up to `sigma`, for a feathered area to blend through. */
function listLevelSigmas(sigma: number, inputDensity: number): number[] {
  'worklet';
  const finestSigma = Math.max(FINEST_LEVEL_SIGMA, 1.5 / inputDensity);
  const stepCount = Math.round(
    Math.log(sigma / finestSigma) / Math.log(LEVEL_RATIO),
  );
  const partialSigmas = Array.from(
    { length: Math.max(stepCount, 0) },
    (_, step) => lerpExponential(finestSigma, sigma, step / stepCount),
  );
  return [...partialSigmas, sigma];
}

function createPasses(
  { style, amount, angle }: Record<Key, number>,
  { inputDensity, area }: PassContext,
): EffectPass[] {
  'worklet';
  if (amount === 0) {
    return [];
  }
  const sigma = getSigma(amount);
  const sigmas = area?.feather ? listLevelSigmas(sigma, inputDensity) : [sigma];
  return style === DIRECTIONAL_STYLE
    ? createDirectionalBlurPasses(sigmas, inputDensity, getDirection(angle))
    : createEvenBlurPasses(sigmas, inputDensity);
}

export const blur: EffectDefinition<Key> = {
  label: 'Blur',
  icon: 'water',
  parameters,
  createPasses,
  getMaxInputDensity,
};
