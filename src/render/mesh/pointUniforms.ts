import type { Uniforms } from '@shopify/react-native-skia';
import { POINT_COUNT_RANGE } from '../../document/limits';
import type { Kernel } from './kernels';
import { getPackingRange, packPairs } from './packedPairs';
import type { PointColor } from './pointColors';
import type { Channels } from './solveCoefficients';

/** With few capacities, adding a point seldom compiles a shader. */
const CAPACITIES = [4, 8, 12, 16, 20, 28, POINT_COUNT_RANGE.max];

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

/** Appends `filler` for the shader's unused points. Their gain is zero, so they have no weight. */
export function padToCapacity(values: number[], filler = 0): number[] {
  'worklet';
  const unusedCount = getPointCapacity(values.length) - values.length;
  return values.concat(new Array<number>(unusedCount).fill(filler));
}

export function getKernelUniforms(kernels: Kernel[]): Uniforms {
  'worklet';
  return {
    kernelX: padToCapacity(kernels.map(({ x }) => x)),
    kernelY: padToCapacity(kernels.map(({ y }) => y)),
    kernelGain: padToCapacity(kernels.map(({ gain }) => gain)),
    kernelRadiusSquared: padToCapacity(
      kernels.map(({ radiusSquared }) => radiusSquared),
      1,
    ),
  };
}

export function getChannelUniforms(coefficients: Channels[]): Uniforms {
  'worklet';
  const aa = padToCapacity(coefficients.map(channels => channels.aa));
  const ab = padToCapacity(coefficients.map(channels => channels.ab));
  const bb = padToCapacity(coefficients.map(channels => channels.bb));
  const chroma = padToCapacity(coefficients.map(channels => channels.chroma));
  const momentRange = getPackingRange(aa.concat(ab, bb));
  const chromaRange = getPackingRange(chroma);
  return {
    solvedL: padToCapacity(coefficients.map(({ l }) => l)),
    solvedA: padToCapacity(coefficients.map(({ a }) => a)),
    solvedB: padToCapacity(coefficients.map(({ b }) => b)),
    solvedAlpha: padToCapacity(coefficients.map(({ alpha }) => alpha)),
    momentsXY: packPairs(aa, ab, momentRange, momentRange),
    momentsZW: packPairs(bb, chroma, momentRange, chromaRange),
    momentRanges: [momentRange, chromaRange],
  };
}

export function getPointHueUniforms(colors: PointColor[]): Uniforms {
  'worklet';
  const pointA = padToCapacity(colors.map(color => color.a));
  const pointB = padToCapacity(colors.map(color => color.b));
  const pointHueRange = getPackingRange(pointA.concat(pointB));
  return {
    pointHues: packPairs(pointA, pointB, pointHueRange, pointHueRange),
    pointHueRange,
  };
}
