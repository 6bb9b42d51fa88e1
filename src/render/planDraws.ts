import { hasAtlas } from '../shader/shaderPass';
import type { Rect, Size } from '../utils/geometry';
import { getItem } from '../utils/getItem';
import type { Extent } from './extent';
import type { FramePass } from './framePasses';
import {
  countFittingBlocks,
  getFittingDensity,
  getTexelBounds,
  listReadExtents,
} from './passBounds';
import { getAxisDensity, isWorthStoring, type TexelGrid } from './texelGrid';
import { countUniformVectors } from './uniformCount';

/** Half the smallest texture limit on phones, which leaves room for effect margins. */
export const MAX_TILE_EDGE = 2048;

/** Of a pass that is inlined to keep its detail: the samples of a translucent Chromatic aberration. */
const MAX_EVALUATION_COUNT = 6;
/** OpenGL ES 3 guarantees 224. The rest is left for the shared uniforms and the inputs' matrices. */
const MAX_UNIFORM_VECTOR_COUNT = 160;
/** OpenGL ES 3 guarantees 16 textures. */
const MAX_INPUT_COUNT = 8;

/** The output of an earlier draw. */
export interface DrawInput {
  index: number;
  /** It has hard edges that a displacement may compress, so one sample would alias. */
  isSupersampled: boolean;
}

/** One shader, run over one surface. */
export interface Draw {
  /** The index of the pass whose output is written. */
  outputIndex: number;
  /** The passes that the shader inlines, in ascending order. */
  passes: FramePass[];
  /** In ascending order. */
  inputs: DrawInput[];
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
  /** Later frames reuse the output, or the pass or its reader needs a surface. */
  mustStore?: boolean;
}

/** Returns extents at least as large as those of any tile of `size`, so that all tiles get one plan. */
function listLargestExtents(
  passes: FramePass[],
  size: Size,
  region: Rect,
): Extent[] {
  'worklet';
  const width = Math.min(Math.max(region.width, MAX_TILE_EDGE), size.width);
  const height = Math.min(Math.max(region.height, MAX_TILE_EDGE), size.height);
  // A tile at the centre reads the most, unless an area cuts its reads short.
  const x = (size.width - width) / 2;
  const y = (size.height - height) / 2;
  const unconfinedPasses = passes.map(pass =>
    pass.blend
      ? { ...pass, blend: { ...pass.blend, extent: undefined } }
      : pass,
  );
  return listReadExtents(unconfinedPasses, size, { x, y, width, height });
}

/** Returns the grid that `pass` asks for, less dense where `extent` would not fit on a surface. */
function getStoredGrid(pass: FramePass, extent: Extent): TexelGrid {
  'worklet';
  const { x, y } = getAxisDensity(pass);
  const fitting = getFittingDensity(extent);
  return {
    axis: pass.axis,
    density: {
      x: Math.min(x, fitting.x),
      y: Math.min(y, fitting.y * countFittingBlocks(extent, x)),
    },
  };
}

function shouldInline(pass: FramePass, extent: Extent, usage: Usage): boolean {
  'worklet';
  const density = getAxisDensity(pass);
  const fitting = getFittingDensity(extent);
  // A pass on a rotated grid gains nothing, because its reader has the same limit.
  if (!pass.axis && (density.x > fitting.x || density.y > fitting.y)) {
    return usage.evaluationCount <= MAX_EVALUATION_COUNT;
  }
  if (
    usage.mustStore ||
    (pass.isGenerator && !hasAtlas(pass, pass.density)) ||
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
): Pick<Draw, 'passes' | 'inputs'> {
  'worklet';
  const passes: FramePass[] = [];
  const inputs: DrawInput[] = [];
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
    const reader = framePasses[index + 1];
    const mustStore = Boolean(
      pass.isAlwaysStored ||
      pass.isReusable ||
      reader?.inputWarp ||
      reader?.detail,
    );
    const usage = { grid, evaluationCount, isDisplaced, mustStore };
    const isInlined =
      index === outputIndex ||
      (shouldInline(pass, getItem(largestExtents, index), usage) &&
        inputs.length < MAX_INPUT_COUNT &&
        vectorCount + countUniformVectors(pass) <= MAX_UNIFORM_VECTOR_COUNT);
    if (!isInlined) {
      const isSupersampled =
        !pass.isReusable &&
        !pass.isDraftQuality &&
        !isWorthStoring(getAxisDensity(pass), grid.density) &&
        passes.some(({ isDisplacing }) => isDisplacing);
      inputs.unshift({ index, isSupersampled });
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
  return { passes, inputs };
}

/** Groups `passes` into the draws that produce `region`, in order. The last has the pixels of `size`. */
export function planDraws(
  passes: FramePass[],
  size: Size,
  region: Rect,
): Draw[] {
  'worklet';
  const extents = listReadExtents(passes, size, region);
  const largestExtents = listLargestExtents(passes, size, region);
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
      ? { density: getAxisDensity(pass) }
      : getStoredGrid(pass, getItem(largestExtents, outputIndex));
    const bounds = isFinal
      ? region
      : getTexelBounds(getItem(extents, outputIndex), grid.density);
    const contents = gatherPasses(passes, largestExtents, outputIndex, grid);
    contents.inputs.forEach(({ index }) => storedIndexes.add(index));
    draws.unshift({ outputIndex, ...contents, grid, bounds, isFinal });
  }
  return draws;
}
