import { COPY_PASS } from '../shader/shaderPass';
import type { Position } from '../utils/geometry';
import { clamp } from '../utils/math';
import {
  DIRECTIONAL_SOURCES,
  EVEN_SOURCES,
  EXTEND_SOURCE,
  KERNEL_RADIUS_TEXELS,
  KERNEL_TEXELS_PER_SIGMA,
} from './blurShaders';
import type { EffectPass } from './definition';

// A blur of any size has the same taps. Its input is drawn on a grid that scales
// with it, averaged down to the kernel's grid, and filtered there.

/** A hard edge that is sampled this densely blurs to within a level of the exact result. */
const INPUT_TEXELS_PER_SIGMA = 9;
/** A directional blur keeps noise visible as streaks, so it samples its input this densely if it can. */
const STREAK_DENSITY = 256;
/** Four bilinear taps in a row average this many texels. */
const MAX_ROW_REDUCTION = 8;
/** Below this density the texels of an enlarged blur would show as facets. */
const MIN_OUTPUT_DENSITY = 96;

/** One Gaussian, applied to the output of the level before it. */
interface BlurLevel {
  /** The size of a texel of the kernel. */
  texelSize: number;
  /** Absent when the input is no denser than the kernel. */
  reducedDensity?: number;
  outputDensity: number;
  partialStrength?: number;
}

export function getBlurInputDensity(sigma: number): number {
  'worklet';
  return INPUT_TEXELS_PER_SIGMA / sigma;
}

function listLevels(sigmas: number[], firstDensity: number): BlurLevel[] {
  'worklet';
  const fullSigma = Math.max(...sigmas);
  let density = firstDensity;
  return sigmas.map((sigma, index) => {
    const addedSigma = Math.sqrt(sigma ** 2 - (sigmas[index - 1] ?? 0) ** 2);
    const kernelDensity = KERNEL_TEXELS_PER_SIGMA / addedSigma;
    const reducedDensity = density > kernelDensity ? kernelDensity : undefined;
    density = Math.min(density, Math.max(kernelDensity, MIN_OUTPUT_DENSITY));
    return {
      texelSize: 1 / kernelDensity,
      reducedDensity,
      outputDensity: density,
      partialStrength: sigma < fullSigma ? sigma / fullSigma : undefined,
    };
  });
}

/** `pairOffsets` holds two vectors, in texels of the level's kernel. */
function createReducePass(
  source: string,
  { texelSize }: BlurLevel,
  pairOffsets: number[],
) {
  'worklet';
  return {
    source,
    uniforms: { pairOffsets: pairOffsets.map(offset => offset * texelSize) },
    sampleRadius: texelSize / 2,
    sampleCount: 4,
  };
}

function createGaussianPass(
  source: string,
  { texelSize }: BlurLevel,
  direction: Position,
) {
  'worklet';
  return {
    source,
    uniforms: { texelStep: [direction.x * texelSize, direction.y * texelSize] },
    sampleRadius: KERNEL_RADIUS_TEXELS * texelSize,
    sampleCount: 9,
  };
}

/** `sigmas` are ascending standard deviations, and the last is that of the result. */
export function createEvenBlurPasses(
  sigmas: number[],
  inputDensity: number,
): EffectPass[] {
  'worklet';
  const { reduce, gaussian } = EVEN_SOURCES;
  const firstDensity = Math.min(
    inputDensity,
    getBlurInputDensity(Math.min(...sigmas)),
  );
  const passes: EffectPass[] = [{ ...COPY_PASS, density: firstDensity }];
  listLevels(sigmas, firstDensity).forEach(level => {
    const { reducedDensity, outputDensity: density, partialStrength } = level;
    if (reducedDensity) {
      passes.push({
        ...createReducePass(reduce, level, [0.25, 0.25, 0.25, -0.25]),
        density: reducedDensity,
      });
    }
    passes.push(
      { ...createGaussianPass(gaussian, level, { x: 1, y: 0 }), density },
      {
        ...createGaussianPass(gaussian, level, { x: 0, y: 1 }),
        density,
        partialStrength,
      },
    );
  });
  return passes;
}

/** Blurs on a grid whose rows run along `axis`, and which keeps `inputDensity` across them. */
export function createDirectionalBlurPasses(
  sigmas: number[],
  inputDensity: number,
  axis: Position,
): EffectPass[] {
  'worklet';
  const { reduce, gaussian } = DIRECTIONAL_SOURCES;
  const getGrid = (rowDensity: number) => ({
    axis,
    density: inputDensity,
    maxAxisDensity: { x: rowDensity, y: Infinity },
  });
  const firstSigma = Math.min(...sigmas);
  const firstDensity = Math.min(
    inputDensity,
    clamp(
      STREAK_DENSITY,
      getBlurInputDensity(firstSigma),
      (MAX_ROW_REDUCTION * KERNEL_TEXELS_PER_SIGMA) / firstSigma,
    ),
  );
  const pairOffsets = [0.125, 0.375].flatMap(offset => [
    axis.x * offset,
    axis.y * offset,
  ]);
  const passes: EffectPass[] = [
    {
      ...COPY_PASS,
      source: EXTEND_SOURCE,
      sampleCount: 1,
      density: inputDensity,
    },
    { ...COPY_PASS, ...getGrid(firstDensity) },
  ];
  listLevels(sigmas, firstDensity).forEach(level => {
    if (level.reducedDensity) {
      passes.push({
        ...createReducePass(reduce, level, pairOffsets),
        ...getGrid(level.reducedDensity),
      });
    }
    passes.push({
      ...createGaussianPass(gaussian, level, axis),
      ...getGrid(level.outputDensity),
      partialStrength: level.partialStrength,
    });
  });
  return passes;
}
