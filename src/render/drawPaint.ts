import {
  BlendMode,
  FilterMode,
  MipmapMode,
  processUniforms,
  Skia,
  TileMode,
  type SkMatrix,
  type SkPaint,
  type SkShader,
} from '@shopify/react-native-skia';
import {
  invertTransform,
  type AffineTransform,
} from '../utils/affineTransform';
import type { Position } from '../utils/geometry';
import { getDrawUniforms } from './drawShader';
import type { Draw } from './planDraws';
import type { FramePlan } from './planFrame';
import { getProgram, type ProgramCache } from './programCache';
import { getShaderLayout } from './shaderLayout';
import type { PooledSurface } from './surfacePool';
import { getGridTransform, type TexelGrid } from './texelGrid';

export interface DrawOutput {
  draw: Draw;
  pooled: PooledSurface;
}

export interface DrawContext {
  programs: ProgramCache;
  plan: FramePlan;
  /** In the order of the draw's `inputs`. */
  inputs: DrawOutput[];
}

function createMatrix({ xAxis, yAxis, origin }: AffineTransform): SkMatrix {
  'worklet';
  const firstRow = [xAxis.x, yAxis.x, origin.x];
  const secondRow = [xAxis.y, yAxis.y, origin.y];
  return Skia.Matrix([...firstRow, ...secondRow, 0, 0, 1]);
}

/** Returns a shader that samples `output` in the texels of `readerGrid`, or else in artwork units. */
function createInputShader(
  { draw, pooled }: DrawOutput,
  readerGrid: TexelGrid | undefined,
  halfExtent: Position,
): SkShader {
  'worklet';
  const matrix = readerGrid
    ? createMatrix(invertTransform(getGridTransform(readerGrid, halfExtent)))
    : Skia.Matrix();
  matrix.concat(createMatrix(getGridTransform(draw.grid, halfExtent)));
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

/**
 * Returns a paint for shapes in the texels of the draw's grid. It holds snapshots
 * of the inputs, so it must be disposed of at once: Skia copies a surface that is
 * drawn on while its snapshot lives.
 */
export function createPaint(
  draw: Draw,
  { programs, plan, inputs }: DrawContext,
): SkPaint {
  'worklet';
  const layout = getShaderLayout(draw, plan.isOpaque);
  const program = getProgram(programs, layout);
  const uniformValues = processUniforms(
    program,
    getDrawUniforms(draw, layout, plan.halfExtent),
  );
  const readerGrid = layout.isDirect ? draw.grid : undefined;
  const children = inputs
    .slice(0, layout.inputs.length)
    .map(input => createInputShader(input, readerGrid, plan.halfExtent));
  const shader = program.makeShaderWithChildren(uniformValues, children);
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setBlendMode(BlendMode.Src);
  paint.setShader(shader);
  [shader, ...children].forEach(object => object.dispose());
  return paint;
}
