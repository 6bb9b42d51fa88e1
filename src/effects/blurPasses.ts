import { COPY_PASS } from '../shader/shaderPass';
import type { Position } from '../utils/geometry';
import { getItem } from '../utils/getItem';
import { clamp } from '../utils/math';
import {
  DIRECTIONAL_SOURCES,
  EVEN_SOURCES,
  EXTEND_SOURCE,
  KERNEL_RADIUS_TEXELS,
  KERNEL_TEXELS_PER_SIGMA,
  type FilterSources,
} from './blurShaders';
import type { EffectPass } from './definition';

// A blur of any size has the same taps. Its input is drawn on a grid that scales
// with it, averaged down to the kernel's grid, and filtered there.

/** A hard edge that is sampled this densely blurs to within a few levels of the exact result. */
const INPUT_TEXELS_PER_SIGMA = 9;
/** A directional blur keeps noise visible as streaks, so it samples its input this densely if it can. */
const STREAK_DENSITY = 256;
/** Four bilinear taps in a row average this many texels. */
const MAX_ROW_REDUCTION = 8;
/** Below this density the texels of an enlarged blur would show as facets. */
const MIN_OUTPUT_DENSITY = 96;

/** What differs between an even and a directional blur. */
interface BlurShape {
  sources: FilterSources;
  /** Two vectors, in texels of the kernel. The box filter has a tap at each and at its negation. */
  boxOffsets: number[];
  gaussianAxes: Position[];
  getGrid(
    density: number,
  ): Pick<EffectPass, 'density' | 'maxAxisDensity' | 'axis'>;
}

export function getBlurInputDensity(sigma: number): number {
  'worklet';
  return INPUT_TEXELS_PER_SIGMA / sigma;
}

/** Returns the passes of one Gaussian, and the density of their output. */
function createGaussianPasses(
  { sources, boxOffsets, gaussianAxes, getGrid }: BlurShape,
  sigma: number,
  inputDensity: number,
) {
  'worklet';
  const texelSize = sigma / KERNEL_TEXELS_PER_SIGMA;
  const kernelDensity = Math.min(inputDensity, 1 / texelSize);
  const outputDensity = clamp(MIN_OUTPUT_DENSITY, kernelDensity, inputDensity);
  const boxPass = {
    source: sources.box,
    uniforms: { pairOffsets: boxOffsets.map(offset => offset * texelSize) },
    sampleRadius: texelSize / 2,
    sampleCount: 4,
  };
  const passes: EffectPass[] = gaussianAxes.map(({ x, y }) => ({
    source: sources.gaussian,
    uniforms: { texelStep: [x * texelSize, y * texelSize] },
    sampleRadius: KERNEL_RADIUS_TEXELS * texelSize,
    sampleCount: 9,
    ...getGrid(kernelDensity),
  }));
  if (inputDensity > kernelDensity) {
    passes.unshift({ ...boxPass, ...getGrid(kernelDensity) });
  }
  if (outputDensity > kernelDensity) {
    passes.push({
      ...boxPass,
      ...getGrid(outputDensity),
      isAlwaysStored: true,
    });
  }
  return { passes, outputDensity };
}

/** Each Gaussian blurs the output of the one before it, so their variances add. */
function chainGaussians(
  shape: BlurShape,
  sigmas: number[],
  firstDensity: number,
): EffectPass[] {
  'worklet';
  const fullSigma = Math.max(...sigmas);
  const chain: EffectPass[] = [
    { ...COPY_PASS, ...shape.getGrid(firstDensity) },
  ];
  let density = firstDensity;
  sigmas.forEach((sigma, index) => {
    const addedSigma = Math.sqrt(sigma ** 2 - (sigmas[index - 1] ?? 0) ** 2);
    const { passes, outputDensity } = createGaussianPasses(
      shape,
      addedSigma,
      density,
    );
    if (sigma < fullSigma) {
      getItem(passes, passes.length - 1).partialStrength = sigma / fullSigma;
    }
    chain.push(...passes);
    density = outputDensity;
  });
  return chain;
}

/** `sigmas` are ascending standard deviations, and the last is that of the result. */
export function createEvenBlurPasses(
  sigmas: number[],
  inputDensity: number,
): EffectPass[] {
  'worklet';
  const shape: BlurShape = {
    sources: EVEN_SOURCES,
    boxOffsets: [0.25, 0.25, 0.25, -0.25],
    gaussianAxes: [
      { x: 1, y: 0 },
      { x: 0, y: 1 },
    ],
    getGrid: density => ({ density }),
  };
  const firstDensity = getBlurInputDensity(Math.min(...sigmas));
  return chainGaussians(shape, sigmas, Math.min(inputDensity, firstDensity));
}

/** Blurs on a grid whose rows run along `axis`, and which keeps `inputDensity` across them. */
export function createDirectionalBlurPasses(
  sigmas: number[],
  inputDensity: number,
  axis: Position,
): EffectPass[] {
  'worklet';
  const shape: BlurShape = {
    sources: DIRECTIONAL_SOURCES,
    boxOffsets: [0.125, 0.375].flatMap(step => [axis.x * step, axis.y * step]),
    gaussianAxes: [axis],
    getGrid: rowDensity => ({
      axis,
      density: inputDensity,
      maxAxisDensity: { x: rowDensity, y: Infinity },
    }),
  };
  const firstSigma = Math.min(...sigmas);
  const firstDensity = clamp(
    STREAK_DENSITY,
    getBlurInputDensity(firstSigma),
    (MAX_ROW_REDUCTION * KERNEL_TEXELS_PER_SIGMA) / firstSigma,
  );
  return [
    {
      ...COPY_PASS,
      source: EXTEND_SOURCE,
      sampleCount: 1,
      density: inputDensity,
    },
    ...chainGaussians(shape, sigmas, Math.min(inputDensity, firstDensity)),
  ];
}
