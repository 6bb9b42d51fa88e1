import type { Uniforms } from '@shopify/react-native-skia';
import { POINT_COUNT_RANGE } from '../../document/limits';
import type { Kernel } from './kernels';
import { getPackingRange, packPairs } from './packedPairs';
import type { PointColor } from './pointColors';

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
  const getValues = (key: keyof Kernel) => kernels.map(kernel => kernel[key]);
  return {
    kernelX: padToCapacity(getValues('x')),
    kernelY: padToCapacity(getValues('y')),
    kernelGain: padToCapacity(getValues('gain')),
    kernelRadiusSquared: padToCapacity(getValues('radiusSquared'), 1),
  };
}

/** `solvedChannels` are L, a, b, alpha and the four chroma moments, each with a value per point. */
export function getChannelUniforms(
  colors: PointColor[],
  solvedChannels: number[][],
): Uniforms {
  'worklet';
  const [
    l = [],
    a = [],
    b = [],
    alpha = [],
    aa = [],
    ab = [],
    bb = [],
    chroma = [],
  ] = solvedChannels.map(values => padToCapacity(values));
  const momentRange = getPackingRange(aa.concat(ab, bb));
  const chromaRange = getPackingRange(chroma);
  const pointA = padToCapacity(colors.map(color => color.a));
  const pointB = padToCapacity(colors.map(color => color.b));
  const pointHueRange = getPackingRange(pointA.concat(pointB));
  return {
    solvedL: l,
    solvedA: a,
    solvedB: b,
    solvedAlpha: alpha,
    momentsXY: packPairs(aa, ab, momentRange, momentRange),
    momentsZW: packPairs(bb, chroma, momentRange, chromaRange),
    momentRanges: [momentRange, chromaRange],
    pointHues: packPairs(pointA, pointB, pointHueRange, pointHueRange),
    pointHueRange,
  };
}
