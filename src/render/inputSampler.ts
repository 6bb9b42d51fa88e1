import {
  FilterMode,
  MipmapMode,
  processUniforms,
  Skia,
  TileMode,
  type SkMatrix,
  type SkShader,
} from '@shopify/react-native-skia';
import type { InputWarp, PassProgram } from '../shader/shaderPass';
import {
  invertTransform,
  type AffineTransform,
} from '../utils/affineTransform';
import type { Draw } from './planDraws';
import type { FramePlan } from './planFrame';
import { getProgram, type ProgramCache } from './programCache';
import { JOINED_BLOCKS_SOURCE, listBlocks } from './surfaceBlocks';
import type { PooledSurface } from './surfacePool';
import { getGridTransform } from './texelGrid';

export interface DrawOutput {
  draw: Draw;
  pooled: PooledSurface;
}

export interface SamplerContext {
  programs: ProgramCache;
  plan: FramePlan;
}

/** Returns the matrix that applies `transforms` from the last to the first. */
function createMatrix(transforms: AffineTransform[]): SkMatrix {
  'worklet';
  const matrix = Skia.Matrix();
  transforms.forEach(({ xAxis, yAxis, origin }) => {
    const firstRow = [xAxis.x, yAxis.x, origin.x];
    const secondRow = [xAxis.y, yAxis.y, origin.y];
    matrix.concat(Skia.Matrix([...firstRow, ...secondRow, 0, 0, 1]));
  });
  return matrix;
}

function createSurfaceShader(
  { surface }: PooledSurface,
  matrix: SkMatrix,
): SkShader {
  'worklet';
  const image = surface.makeImageSnapshot();
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
    matrix,
  );
  image.dispose();
  return shader;
}

/** Returns the shader of a runtime effect with one child. */
function createParentShader(
  { source, uniforms }: PassProgram,
  createChild: () => SkShader,
  matrix: SkMatrix,
  programs: ProgramCache,
): SkShader {
  'worklet';
  const program = getProgram(programs, source, () => source);
  const uniformValues = processUniforms(program, uniforms);
  const child = createChild();
  const shader = program.makeShaderWithChildren(uniformValues, [child], matrix);
  child.dispose();
  return shader;
}

/** Returns a shader that samples `output`. `transforms` lead from artwork units to its coordinates. */
export function createSampler(
  { draw, pooled }: DrawOutput,
  transforms: AffineTransform[],
  { plan, programs }: SamplerContext,
): SkShader {
  'worklet';
  const { grid, bounds } = draw;
  const matrix = createMatrix([
    ...transforms,
    getGridTransform(grid, plan.halfExtent),
  ]);
  matrix.translate(bounds.x, bounds.y);
  const blockCount = listBlocks(bounds).length;
  if (blockCount === 1) {
    return createSurfaceShader(pooled, matrix);
  }
  return createParentShader(
    {
      source: JOINED_BLOCKS_SOURCE,
      uniforms: { blockWidth: bounds.width, blockCount },
    },
    () => createSurfaceShader(pooled, Skia.Matrix()),
    matrix,
    programs,
  );
}

/** As `createSampler`, but the shader shows `output` displaced by `warp`. */
export function createWarpedSampler(
  output: DrawOutput,
  transforms: AffineTransform[],
  context: SamplerContext,
  warp: InputWarp,
): SkShader {
  'worklet';
  return createParentShader(
    warp,
    () => createSampler(output, [warp.transform], context),
    createMatrix([...transforms, invertTransform(warp.transform)]),
    context.programs,
  );
}
