import type { Uniform } from '@shopify/react-native-skia';
import type { Rect, Size } from '../utils/geometry';
import { getItem } from '../utils/getItem';
import type { FramePass } from './framePasses';
import {
  getFittingDensity,
  getTexelBounds,
  listReadExtents,
  type Extent,
} from './passBounds';
import {
  getAxisDensity,
  isWorthStoring,
  X_AXIS,
  type TexelGrid,
} from './texelGrid';

/** Half the smallest texture limit on phones, which leaves room for effect margins. */
export const MAX_TILE_EDGE = 2048;
/** Video frames up to this edge are drawn without tiles. */
const MAX_UNTILED_EDGE = 3840;

/** Of a pass that is inlined to keep its detail: the samples of a translucent Chromatic aberration. */
const MAX_EVALUATION_COUNT = 6;
/** OpenGL ES 3 guarantees 224. The rest is left for the shared uniforms and the inputs' matrices. */
const MAX_UNIFORM_VECTOR_COUNT = 160;
/** OpenGL ES 3 guarantees 16 textures. */
const MAX_INPUT_COUNT = 8;

/** One shader, run over one surface. */
export interface Draw {
  /** The index of the pass whose output is written. */
  outputIndex: number;
  /** The passes that the shader inlines, in ascending order. */
  passes: FramePass[];
  /** The `outputIndex` of each earlier draw that the shader samples. */
  inputIndexes: number[];
  grid: TexelGrid;
  /** The texels of `grid` to draw. */
  bounds: Rect;
  /** The final draw is on the caller's canvas, and the others on working surfaces. */
  isFinal: boolean;
}

/** How the passes already in a draw use the output of an earlier pass. */
interface Usage {
  grid: TexelGrid;
  evaluationCount: number;
  /** Some pass samples away from its own position. */
  isDisplaced: boolean;
}

/** Returns a region that reads at least as much as any tile of `size`, so that all tiles get one plan. */
function getLargestRegion(size: Size, region: Rect): Rect {
  'worklet';
  const isTiled = Math.max(size.width, size.height) > MAX_UNTILED_EDGE;
  const { width, height } = isTiled
    ? {
        width: Math.max(region.width, MAX_TILE_EDGE),
        height: Math.max(region.height, MAX_TILE_EDGE),
      }
    : size;
  const x = (size.width - width) / 2;
  return { x, y: (size.height - height) / 2, width, height };
}

function countVectors(uniform: Uniform): number {
  'worklet';
  if (typeof uniform === 'number' || !('length' in uniform)) {
    return 1;
  }
  const isFlat = typeof uniform[0] === 'number';
  return isFlat ? Math.ceil(uniform.length / 4) : uniform.length;
}

function countUniformVectors({ uniforms, blend }: FramePass): number {
  'worklet';
  return Object.values({ ...uniforms, ...blend?.uniforms }).reduce<number>(
    (count, uniform) => count + countVectors(uniform),
    0,
  );
}

/** Returns the grid that `pass` asks for, less dense where `extent` would not fit on a surface. */
function getStoredGrid(pass: FramePass, extent: Extent): TexelGrid {
  'worklet';
  const { x, y } = getAxisDensity(pass);
  const fitting = getFittingDensity(extent);
  return {
    axis: pass.axis ?? X_AXIS,
    density: { x: Math.min(x, fitting.x), y: Math.min(y, fitting.y) },
  };
}

function shouldInline(pass: FramePass, extent: Extent, usage: Usage): boolean {
  'worklet';
  const density = getAxisDensity(pass);
  const fitting = getFittingDensity(extent);
  if (density.x > fitting.x || density.y > fitting.y) {
    return usage.evaluationCount <= MAX_EVALUATION_COUNT;
  }
  if (
    pass.isReusable ||
    isWorthStoring(density, usage.grid.density) ||
    (pass.detail && usage.isDisplaced)
  ) {
    return false;
  }
  return (
    usage.evaluationCount <= (pass.hasFinePattern ? MAX_EVALUATION_COUNT : 1)
  );
}

/** Walks down from `outputIndex`, and either inlines each pass that is read or makes it an input. */
function gatherPasses(
  framePasses: FramePass[],
  largestExtents: Extent[],
  outputIndex: number,
  grid: TexelGrid,
): Pick<Draw, 'passes' | 'inputIndexes'> {
  'worklet';
  const passes: FramePass[] = [];
  const inputIndexes: number[] = [];
  const evaluationCounts = new Map([[outputIndex, 1]]);
  const addEvaluations = (index: number, count: number) =>
    evaluationCounts.set(index, (evaluationCounts.get(index) ?? 0) + count);
  let isDisplaced = false;
  let vectorCount = 0;

  for (let index = outputIndex; index >= 0; index--) {
    const evaluationCount = evaluationCounts.get(index);
    if (!evaluationCount) {
      continue;
    }
    const pass = getItem(framePasses, index);
    const usage = { grid, evaluationCount, isDisplaced };
    const isInlined =
      index === outputIndex ||
      (shouldInline(pass, getItem(largestExtents, index), usage) &&
        inputIndexes.length < MAX_INPUT_COUNT &&
        vectorCount + countUniformVectors(pass) <= MAX_UNIFORM_VECTOR_COUNT);
    if (!isInlined) {
      inputIndexes.unshift(index);
      continue;
    }

    // Strips locate the detail only where no pass has displaced it.
    passes.unshift(isDisplaced ? { ...pass, detail: undefined } : pass);
    vectorCount += countUniformVectors(pass);
    isDisplaced ||= pass.sampleRadius > 0;
    addEvaluations(index - 1, evaluationCount * (pass.sampleCount ?? 1));
    if (pass.blend && (pass.isDisplacing || pass.blend.baseIndex < index - 1)) {
      addEvaluations(pass.blend.baseIndex, evaluationCount);
    }
  }
  return { passes, inputIndexes };
}

/** Groups `passes` into the draws that produce `region`, in order. The last has the pixels of `size`. */
export function planDraws(
  passes: FramePass[],
  size: Size,
  region: Rect,
): Draw[] {
  'worklet';
  const extents = listReadExtents(passes, size, region);
  const largestRegion = getLargestRegion(size, region);
  const largestExtents = listReadExtents(passes, size, largestRegion);
  const finalIndex = passes.length - 1;
  const storedIndexes = new Set([finalIndex]);
  const draws: Draw[] = [];

  for (let outputIndex = finalIndex; outputIndex >= 0; outputIndex--) {
    if (!storedIndexes.has(outputIndex)) {
      continue;
    }
    const pass = getItem(passes, outputIndex);
    const isFinal = outputIndex === finalIndex;
    const grid = isFinal
      ? { axis: X_AXIS, density: getAxisDensity(pass) }
      : getStoredGrid(pass, getItem(largestExtents, outputIndex));
    const bounds = isFinal
      ? region
      : getTexelBounds(getItem(extents, outputIndex), grid.density);
    const contents = gatherPasses(passes, largestExtents, outputIndex, grid);
    contents.inputIndexes.forEach(index => storedIndexes.add(index));
    draws.unshift({ outputIndex, ...contents, grid, bounds, isFinal });
  }
  return draws;
}
