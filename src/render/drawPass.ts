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
import type { FramePlan } from './planFrame';
import type { PlannedPass } from './planPasses';
import type { PooledSurface } from './surfacePool';

/** Shifts the dither pattern between passes, so that their rounding errors cancel. */
const DITHER_PHASE_STEP = 24;

export interface PassOutput {
  pass: PlannedPass;
  pooled: PooledSurface;
}

/** Maps the pixels of the surface that `source` drew on to the grid of `target`. */
function createInputMatrix(source: PlannedPass, target: PlannedPass): SkMatrix {
  'worklet';
  return Skia.Matrix()
    .scale(
      target.gridDensity.x / source.gridDensity.x,
      target.gridDensity.y / source.gridDensity.y,
    )
    .translate(source.bounds.x, source.bounds.y);
}

/** Returns a shader that samples `input` at texels of the grid of `pass`. */
function createInputShader(
  input: PassOutput | null,
  pass: PlannedPass,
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
    createInputMatrix(input.pass, pass),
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
    ditherPhase: remainingCount * DITHER_PHASE_STEP,
    isOpaque: Number(isOpaque),
  });
  const children = inputs.map(input => createInputShader(input, pass));
  const shader = program.makeShaderWithChildren(
    uniformValues,
    children,
    Skia.Matrix().translate(-bounds.x, -bounds.y),
  );
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setBlendMode(BlendMode.Src);
  paint.setShader(shader);
  canvas.drawRect({ ...bounds, x: 0, y: 0 }, paint);
  // A live snapshot would make Skia copy its surface before the next draw on it.
  [paint, shader, ...children].forEach(object => object.dispose());
}
