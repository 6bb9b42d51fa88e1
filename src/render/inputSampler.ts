import {
  FilterMode,
  MipmapMode,
  processUniforms,
  Skia,
  TileMode,
  type SkMatrix,
  type SkShader,
} from '@shopify/react-native-skia';
import type { InputWarp } from '../shader/shaderPass';
import {
  invertTransform,
  type AffineTransform,
} from '../utils/affineTransform';
import type { Position } from '../utils/geometry';
import type { Draw } from './planDraws';
import { getProgram, type ProgramCache } from './programCache';
import type { PooledSurface } from './surfacePool';
import { getGridTransform } from './texelGrid';

export interface DrawOutput {
  draw: Draw;
  pooled: PooledSurface;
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

/** Returns a shader that samples `output`. `transforms` lead from artwork units to its coordinates. */
export function createSampler(
  { draw, pooled }: DrawOutput,
  transforms: AffineTransform[],
  halfExtent: Position,
): SkShader {
  'worklet';
  const matrix = createMatrix([
    ...transforms,
    getGridTransform(draw.grid, halfExtent),
  ]);
  matrix.translate(draw.bounds.x, draw.bounds.y);
  const image = pooled.surface.makeImageSnapshot();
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

/** As `createSampler`, but the shader shows `output` displaced by `warp`. */
export function createWarpedSampler(
  output: DrawOutput,
  transforms: AffineTransform[],
  halfExtent: Position,
  { source, uniforms, transform }: InputWarp,
  programs: ProgramCache,
): SkShader {
  'worklet';
  const program = getProgram(programs, source, () => source);
  const uniformValues = processUniforms(program, uniforms);
  const child = createSampler(output, [transform], halfExtent);
  const shader = program.makeShaderWithChildren(
    uniformValues,
    [child],
    createMatrix([...transforms, invertTransform(transform)]),
  );
  child.dispose();
  return shader;
}
