import {
  BlendMode,
  FilterMode,
  MipmapMode,
  processUniforms,
  Skia,
  TileMode,
  type SkCanvas,
  type SkRuntimeEffect,
  type SkShader,
  type Uniforms,
} from '@shopify/react-native-skia';
import { animatePoints } from '../motion/animatePoints';
import type { Position, Size } from '../utils/geometry';
import { compileShader } from './compileShader';
import { getHalfExtent, planFrame, type PlannedPass } from './framePlan';
import { createMeshPass } from './mesh/meshPass';
import { buildPassShader, type PassTarget } from './passShader';
import {
  acquireSurface,
  disposeSurfaces,
  type PooledSurface,
  type SurfacePool,
} from './surfacePool';
import type { FrameRequest, SurfaceFactory } from './types';

/** Shifts the dither pattern between passes, so that their rounding errors cancel. */
const DITHER_PHASE_STEP = 24;

export interface Painter {
  pool: SurfacePool;
  /** Keyed by `ShaderPass.source`. */
  programs: Record<PassTarget, Map<string, SkRuntimeEffect>>;
}

interface PassOutput {
  pass: PlannedPass;
  pooled: PooledSurface;
}

/** Creates the cache of compiled shaders and working surfaces for one GPU context. */
export function createPainter(createSurface: SurfaceFactory): Painter {
  'worklet';
  return {
    pool: { createSurface, surfaces: [] },
    programs: { intermediate: new Map(), final: new Map() },
  };
}

function getProgram(
  painter: Painter,
  source: string,
  target: PassTarget,
): SkRuntimeEffect {
  'worklet';
  let program = painter.programs[target].get(source);
  if (!program) {
    program = compileShader(buildPassShader(source, target));
    painter.programs[target].set(source, program);
  }
  return program;
}

function createInputShader(input: PassOutput | null): SkShader {
  'worklet';
  if (!input) {
    return Skia.Shader.MakeColor(Float32Array.of(0, 0, 0, 0));
  }
  const image = input.pooled.surface.makeImageSnapshot();
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
  );
  image.dispose();
  return shader;
}

/** Returns the offset and scale from artwork units to the texels of `input`. */
function getInputMapping(
  input: PassOutput | null,
  halfExtent: Position,
): number[] {
  'worklet';
  if (!input) {
    return [0, 0, 0];
  }
  const { density, bounds } = input.pass;
  return [
    halfExtent.x * density - bounds.x,
    halfExtent.y * density - bounds.y,
    density,
  ];
}

function drawProgram(
  canvas: SkCanvas,
  { width, height }: Size,
  program: SkRuntimeEffect,
  uniforms: Uniforms,
  inputs: (PassOutput | null)[],
): void {
  'worklet';
  const uniformValues = processUniforms(program, uniforms);
  const children = inputs.map(createInputShader);
  const shader = program.makeShaderWithChildren(uniformValues, children);
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setBlendMode(BlendMode.Src);
  paint.setShader(shader);
  canvas.drawRect({ x: 0, y: 0, width, height }, paint);
  // A live snapshot would make Skia copy its surface before the next draw on it.
  [paint, shader, ...children].forEach(object => object.dispose());
}

/** Replaces the pixels of `canvas` from (0, 0) with the requested region. */
export function paintFrame(
  painter: Painter,
  canvas: SkCanvas,
  request: FrameRequest,
): void {
  'worklet';
  const { design, size } = request;
  const region = request.region ?? { x: 0, y: 0, ...size };
  const points = animatePoints(
    design,
    request.timeSec,
    size.width / size.height,
  );
  const backgroundColor = request.flattenAlpha
    ? { ...design.backgroundColor, a: 1 }
    : design.backgroundColor;
  const isOpaque =
    backgroundColor.a === 1 || points.every(point => point.color.a === 1);
  const halfExtent = getHalfExtent(size);
  const meshPass = createMeshPass(
    { ...design, points, backgroundColor },
    request.colorSpace,
    halfExtent,
  );
  const passes = planFrame(meshPass, design.effects, size, region);

  let input: PassOutput | null = null;
  let layerInput: PassOutput | null = null;
  passes.forEach((pass, index) => {
    const remainingCount = passes.length - 1 - index;
    const inputs = [input, layerInput];
    const uniforms = {
      ...pass.uniforms,
      inputMapping: getInputMapping(input, halfExtent),
      layerInputMapping: getInputMapping(layerInput, halfExtent),
      outputOrigin: [pass.bounds.x, pass.bounds.y],
      halfExtent,
      texelSize: 1 / pass.density,
      layerOpacity: pass.opacity,
      ditherPhase: 0.5 + remainingCount * DITHER_PHASE_STEP,
      isOpaque: Number(isOpaque),
    };
    if (remainingCount === 0) {
      const program = getProgram(painter, pass.source, 'final');
      drawProgram(canvas, pass.bounds, program, uniforms, inputs);
      return;
    }

    const busySurfaces = inputs.flatMap(output => output?.pooled ?? []);
    const pooled = acquireSurface(painter.pool, pass.bounds, busySurfaces);
    const program = getProgram(painter, pass.source, 'intermediate');
    drawProgram(pooled.canvas, pass.bounds, program, uniforms, inputs);
    input = { pass, pooled };
    if (pass.isLastInLayer) {
      layerInput = input;
    }
  });
}

export function disposePainter(painter: Painter): void {
  'worklet';
  disposeSurfaces(painter.pool);
  Object.values(painter.programs).forEach(programs => {
    programs.forEach(program => program.dispose());
    programs.clear();
  });
}
