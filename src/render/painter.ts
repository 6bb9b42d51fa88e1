import type { SkCanvas, SkRuntimeEffect } from '@shopify/react-native-skia';
import { compileShader } from '../shader/compileShader';
import { drawPass, type PassOutput } from './drawPass';
import { buildPassShader } from './passShader';
import { planFrame, type FramePlan } from './planFrame';
import {
  acquireSurface,
  disposeSurfaces,
  type SurfacePool,
} from './surfacePool';
import type { FrameRequest, SurfaceFactory } from './types';

export interface Painter {
  pool: SurfacePool;
  /** Keyed by SkSL source. */
  programs: Map<string, SkRuntimeEffect>;
}

/** Creates the cache of compiled shaders and working surfaces for one GPU context. */
export function createPainter(createSurface: SurfaceFactory): Painter {
  'worklet';
  return { pool: { createSurface, surfaces: [] }, programs: new Map() };
}

function getProgram(painter: Painter, source: string): SkRuntimeEffect {
  'worklet';
  let program = painter.programs.get(source);
  if (!program) {
    program = compileShader(source);
    painter.programs.set(source, program);
  }
  return program;
}

export function paintPlan(
  painter: Painter,
  canvas: SkCanvas,
  plan: FramePlan,
): void {
  'worklet';
  let input: PassOutput | null = null;
  let layerInput: PassOutput | null = null;
  plan.passes.forEach(pass => {
    const program = getProgram(painter, buildPassShader(pass));
    const inputs = [input, pass.opacity < 1 ? layerInput : null];
    if (pass.isFinal) {
      drawPass(canvas, program, plan, pass, inputs);
      return;
    }

    const busySurfaces = [input, layerInput].flatMap(
      output => output?.pooled ?? [],
    );
    const pooled = acquireSurface(painter.pool, pass.bounds, busySurfaces);
    drawPass(pooled.canvas, program, plan, pass, inputs);
    input = { pass, pooled };
    if (pass.isLastInLayer) {
      layerInput = input;
    }
  });
}

/** Replaces the pixels of `canvas` from (0, 0) with the requested region. */
export function paintFrame(
  painter: Painter,
  canvas: SkCanvas,
  request: FrameRequest,
): void {
  'worklet';
  paintPlan(painter, canvas, planFrame(request));
}

export function disposePainter(painter: Painter): void {
  'worklet';
  disposeSurfaces(painter.pool);
  painter.programs.forEach(program => program.dispose());
  painter.programs.clear();
}
