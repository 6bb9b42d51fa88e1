import type { AxisResampling, LayerResampling, Resampling } from './definition';
import { getDirection } from './parameters';

// A pixel should show the mean of the noise over its footprint, but each pass
// takes point samples. Scaling the noise makes up the difference in strength.
// Each width here is the squared width of an equivalent box filter, so the
// widths of chained filters add.

/** Of `getNoise`, in noise cells. */
const NOISE_WIDTH = 1 / 1.5;
/** Of one bilinear sample between texels, in texels. */
const INTERPOLATION_WIDTH = 1.8;
/** Of noise that minification has made independent from texel to texel, in texels. */
const ALIASED_NOISE_WIDTH = 0.45;
/** Of a Gaussian, in standard deviations. */
const GAUSSIAN_WIDTH = 4 * Math.PI;
/** Fitted: scaling an image down removes very fine noise faster than a box filter. */
const CUTOFF_EXPONENT = 0.12;

const AXES = ['primary', 'secondary'] as const;
type Widths = Record<(typeof AXES)[number], number>;

/** Describes an effect that moves its input by up to `distance`, with one bilinear sample. */
export function describeDisplacement(
  distance: number,
  primaryMinification: number,
  secondaryMinification: number,
): Resampling {
  'worklet';
  const axis = { blurSigma: 0, interpolationCount: distance > 0 ? 1 : 0 };
  return {
    primary: { ...axis, minification: primaryMinification },
    secondary: { ...axis, minification: secondaryMinification },
  };
}

function scaleResampling(axis: AxisResampling, weight: number): AxisResampling {
  'worklet';
  return {
    minification: Math.pow(axis.minification, weight),
    blurSigma: axis.blurSigma * weight,
    interpolationCount: axis.interpolationCount * weight,
  };
}

/** Returns the widths of the same noise along axes that are turned by `angleDegrees`. */
function rotateWidths(
  { primary, secondary }: Widths,
  angleDegrees: number,
): Widths {
  'worklet';
  const { x, y } = getDirection(angleDegrees);
  const turnedSecondary = x * x * secondary + y * y * primary;
  return {
    primary: (primary * secondary) / turnedSecondary,
    secondary: turnedSecondary,
  };
}

function getPixelFraction({ primary, secondary }: Widths): number {
  'worklet';
  return Math.sqrt((primary / (primary + 1)) * (secondary / (secondary + 1)));
}

/**
 * Follows noise through `steps`. Returns the fraction of its variance that exact
 * filtering would keep, and the fraction that the passes keep.
 */
function getVarianceFractions(
  frequency: number,
  density: number,
  steps: Resampling[],
) {
  'worklet';
  const noiseWidth = NOISE_WIDTH * (density / frequency) ** 2;
  const initialWidths = { primary: noiseWidth, secondary: noiseWidth };
  const fractions = { exact: 1, sampled: 1 };
  let exactWidths = initialWidths;
  let sampledWidths = initialWidths;
  let angle = 0;
  steps.forEach(step => {
    const turn = (step.angle ?? angle) - angle;
    angle += turn;
    exactWidths = rotateWidths(exactWidths, turn);
    sampledWidths = rotateWidths(sampledWidths, turn);
    AXES.forEach(axis => {
      const { minification, blurSigma, interpolationCount } = step[axis];
      const blurWidth = GAUSSIAN_WIDTH * (blurSigma * density) ** 2;
      const exactWidth = exactWidths[axis] + blurWidth;
      fractions.exact *= Math.sqrt(exactWidths[axis] / exactWidth);
      exactWidths[axis] = exactWidth / minification ** 2;

      const sampledWidth =
        sampledWidths[axis] +
        blurWidth +
        INTERPOLATION_WIDTH * interpolationCount;
      // Sampled noise is never finer than one texel.
      fractions.sampled *= Math.sqrt(
        Math.max(sampledWidths[axis], 1) / Math.max(sampledWidth, 1),
      );
      sampledWidths[axis] = Math.max(
        sampledWidth / minification ** 2,
        ALIASED_NOISE_WIDTH,
      );
    });
  });
  const pixelFraction = getPixelFraction(exactWidths);
  const cutoff =
    (pixelFraction / getPixelFraction(initialWidths)) ** CUTOFF_EXPONENT;
  fractions.exact *= pixelFraction * cutoff;
  return fractions;
}

/** Weakens the resampling of a translucent layer by the fraction of the noise that shows through it. */
function applyOpacity(
  frequency: number,
  density: number,
  layer: LayerResampling,
): Resampling {
  'worklet';
  const resampledVariance =
    layer.opacity ** 2 *
    getVarianceFractions(frequency, density, [layer]).exact;
  const unchangedVariance =
    (1 - layer.opacity) ** 2 *
    getVarianceFractions(frequency, density, []).exact;
  const weight = resampledVariance / (resampledVariance + unchangedVariance);
  return {
    angle: layer.angle,
    primary: scaleResampling(layer.primary, weight),
    secondary: scaleResampling(layer.secondary, weight),
  };
}

/**
 * Returns the factor that gives noise of `frequency` cells per unit, drawn at
 * `density` below `layers`, the strength of a larger render scaled down.
 */
export function getNoiseGain(
  frequency: number,
  density: number,
  layers: LayerResampling[],
): number {
  'worklet';
  const steps = layers.map(layer =>
    layer.opacity < 1 ? applyOpacity(frequency, density, layer) : layer,
  );
  const { exact, sampled } = getVarianceFractions(frequency, density, steps);
  return Math.sqrt(exact / sampled);
}
