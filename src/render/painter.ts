import type { SkCanvas } from '@shopify/react-native-skia';
import { isSameData } from '../utils/isSameData';
import type { AtlasCache } from './atlasCache';
import type { DrawOutput } from './inputSampler';
import { createMeshCache, type MeshCache } from './mesh/meshCache';
import type { Draw } from './planDraws';
import { planFrame, type FramePlan } from './planFrame';
import { disposePrograms, type ProgramCache } from './programCache';
import { runDraw, storeDraw } from './runDraw';
import { getSurfaceSize } from './surfaceBlocks';
import {
  acquireSurface,
  disposeSurfaces,
  type SurfacePool,
} from './surfacePool';
import type { FrameRequest, SurfaceFactory } from './types';

export interface Painter {
  pool: SurfacePool;
  programs: ProgramCache;
  meshCache: MeshCache;
  atlasCache: AtlasCache;
  /** Set by `planLiveFrame` for the rest of a drag. */
  isAtlasDisabled?: boolean;
  /** The last plan painted, and those of its outputs that are still on a surface. */
  lastFrame: { plan: FramePlan; outputs: DrawOutput[] } | null;
}

/** Creates the cache of compiled shaders and working surfaces for one GPU context. */
export function createPainter(createSurface: SurfaceFactory): Painter {
  'worklet';
  return {
    pool: { createSurface, surfaces: [] },
    programs: new Map(),
    meshCache: createMeshCache(),
    atlasCache: { pool: { createSurface, surfaces: [] }, entry: null },
    lastFrame: null,
  };
}

/** Returns how many of the first draws of `plan` store the same texels as those of `lastPlan`. */
function countUnchangedDraws(plan: FramePlan, lastPlan?: FramePlan): number {
  'worklet';
  const hasSameUniforms =
    plan.isOpaque === lastPlan?.isOpaque &&
    isSameData(plan.halfExtent, lastPlan.halfExtent);
  return hasSameUniforms
    ? plan.draws.findIndex(
        (draw, index) =>
          draw.isFinal || !isSameData(draw, lastPlan.draws[index]),
      )
    : 0;
}

function isReadBy({ outputIndex }: Draw, readers: Draw[]): boolean {
  'worklet';
  return readers.some(({ inputs }) =>
    inputs.some(({ index }) => index === outputIndex),
  );
}

/** Skips the draws below the first change, if the outputs that the others read are still stored. */
export function paintPlan(
  painter: Painter,
  canvas: SkCanvas,
  plan: FramePlan,
): void {
  'worklet';
  const { pool, programs, atlasCache, lastFrame } = painter;
  // A draw that throws leaves the surfaces with unknown contents.
  painter.lastFrame = null;
  const unchangedCount = countUnchangedDraws(plan, lastFrame?.plan);
  const changedDraws = plan.draws.slice(unchangedCount);
  const reusableIndexes = plan.draws
    .slice(0, unchangedCount)
    .filter(draw => isReadBy(draw, changedDraws))
    .map(draw => draw.outputIndex);
  const isReusable = ({ draw }: DrawOutput) =>
    reusableIndexes.includes(draw.outputIndex);

  const storedOutputs = lastFrame?.outputs.filter(isReusable) ?? [];
  const canSkip = storedOutputs.length === reusableIndexes.length;
  const draws = canSkip ? changedDraws : plan.draws;
  let outputs = canSkip ? storedOutputs : [];
  draws.forEach((draw, index) => {
    const inputs = outputs.filter(output => isReadBy(output.draw, [draw]));
    const context = { programs, atlasCache, plan, inputs };
    if (draw.isFinal) {
      runDraw(canvas, draw, context);
      return;
    }
    outputs = outputs.filter(
      output => isReusable(output) || isReadBy(output.draw, draws.slice(index)),
    );
    const busySurfaces = outputs.map(output => output.pooled);
    const pooled = acquireSurface(
      pool,
      getSurfaceSize(draw.bounds),
      busySurfaces,
    );
    storeDraw(pooled.canvas, draw, context);
    outputs.push({ draw, pooled });
  });
  painter.lastFrame = { plan, outputs };
}

/** Replaces the pixels of `canvas` from (0, 0) with the requested region. */
export function paintFrame(
  painter: Painter,
  canvas: SkCanvas,
  request: FrameRequest,
): void {
  'worklet';
  paintPlan(painter, canvas, planFrame(request, painter.meshCache));
}

/** Makes the next frame run all of its draws. */
export function discardOutputs(painter: Painter): void {
  'worklet';
  painter.lastFrame = null;
  painter.atlasCache.entry = null;
}

export function disposePainter(painter: Painter): void {
  'worklet';
  discardOutputs(painter);
  disposeSurfaces(painter.pool);
  disposeSurfaces(painter.atlasCache.pool);
  disposePrograms(painter.programs);
}
