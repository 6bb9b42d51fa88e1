import {
  BlendMode,
  FilterMode,
  MipmapMode,
  processUniforms,
  Skia,
  TileMode,
  type SkCanvas,
  type SkMatrix,
  type SkRuntimeEffect,
  type SkShader,
} from '@shopify/react-native-skia';
import type { Position } from '../utils/geometry';
import type { FramePlan } from './planFrame';
import type { PlannedPass } from './planPasses';
import type { PooledSurface } from './surfacePool';

/** Shifts the dither pattern between passes, so that their rounding errors cancel. */
const DITHER_PHASE_STEP = 24;

export interface PassOutput {
  pass: PlannedPass;
  pooled: PooledSurface;
}

/** Maps the texels of the surface that `pass` draws on to artwork units. */
function createTexelToUnitMatrix(
  { bounds, gridDensity }: PlannedPass,
  halfExtent: Position,
): SkMatrix {
  'worklet';
  return Skia.Matrix()
    .translate(-halfExtent.x, -halfExtent.y)
    .scale(1 / gridDensity.x, 1 / gridDensity.y)
    .translate(bounds.x, bounds.y);
}

function createUnitToTexelMatrix(
  { bounds, gridDensity }: PlannedPass,
  halfExtent: Position,
): SkMatrix {
  'worklet';
  return Skia.Matrix()
    .translate(-bounds.x, -bounds.y)
    .scale(gridDensity.x, gridDensity.y)
    .translate(halfExtent.x, halfExtent.y);
}

/** Returns a shader that samples `input` at positions in artwork units. */
function createInputShader(
  input: PassOutput | null,
  halfExtent: Position,
): SkShader {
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
    createTexelToUnitMatrix(input.pass, halfExtent),
  );
  image.dispose();
  return shader;
}

/** `inputs` are the outputs of the previous pass and of the layer below. */
export function drawPass(
  canvas: SkCanvas,
  program: SkRuntimeEffect,
  { passes, halfExtent, isOpaque }: FramePlan,
  pass: PlannedPass,
  inputs: (PassOutput | null)[],
): void {
  'worklet';
  const { density, gridDensity, bounds } = pass;
  const remainingCount = passes.length - 1 - passes.indexOf(pass);
  const uniformValues = processUniforms(program, {
    ...pass.uniforms,
    halfExtent,
    density,
    gridDensity,
    layerOpacity: pass.opacity,
    ditherPhase: 0.5 + remainingCount * DITHER_PHASE_STEP,
    isOpaque: Number(isOpaque),
  });
  const children = inputs.map(input => createInputShader(input, halfExtent));
  const shader = program.makeShaderWithChildren(
    uniformValues,
    children,
    createUnitToTexelMatrix(pass, halfExtent),
  );
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setBlendMode(BlendMode.Src);
  paint.setShader(shader);
  canvas.drawRect({ ...bounds, x: 0, y: 0 }, paint);
  // A live snapshot would make Skia copy its surface before the next draw on it.
  [paint, shader, ...children].forEach(object => object.dispose());
}
