import {
  BlendMode,
  ClipOp,
  FilterMode,
  MipmapMode,
  processUniforms,
  Skia,
  TileMode,
  VertexMode,
  type SkCanvas,
  type SkMatrix,
  type SkPaint,
  type SkShader,
} from '@shopify/react-native-skia';
import { COPY_PASS } from '../shader/shaderPass';
import {
  invertTransform,
  type AffineTransform,
} from '../utils/affineTransform';
import type { Position } from '../utils/geometry';
import { getDrawUniforms, hasDirectInputs } from './drawShader';
import type { Draw } from './planDraws';
import type { FramePlan } from './planFrame';
import { getProgram, type ProgramCache } from './programCache';
import type { PooledSurface } from './surfacePool';
import { getGridTransform } from './texelGrid';

export interface DrawOutput {
  draw: Draw;
  pooled: PooledSurface;
}

interface DrawContext {
  programs: ProgramCache;
  plan: FramePlan;
  /** In the order of the draw's `inputIndexes`. */
  inputs: DrawOutput[];
}

function createMatrix({ xAxis, yAxis, origin }: AffineTransform): SkMatrix {
  'worklet';
  const firstRow = [xAxis.x, yAxis.x, origin.x];
  const secondRow = [xAxis.y, yAxis.y, origin.y];
  return Skia.Matrix([...firstRow, ...secondRow, 0, 0, 1]);
}

/** Returns a shader that samples `output` in the coordinates that `reader` evaluates it in. */
function createInputShader(
  { draw, pooled }: DrawOutput,
  reader: Draw,
  halfExtent: Position,
): SkShader {
  'worklet';
  const matrix = hasDirectInputs(reader)
    ? createMatrix(invertTransform(getGridTransform(reader.grid, halfExtent)))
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
 * `matrix` maps the texels of the draw's grid to the coordinates of the shape
 * being drawn. The paint holds snapshots of the inputs, so it must be disposed
 * of at once: Skia copies a surface that is drawn on while its snapshot lives.
 */
function createPaint(
  draw: Draw,
  { programs, plan, inputs }: DrawContext,
  matrix: SkMatrix,
): SkPaint {
  'worklet';
  const program = getProgram(programs, draw);
  const uniformValues = processUniforms(program, getDrawUniforms(draw, plan));
  const children = inputs.map(input =>
    createInputShader(input, draw, plan.halfExtent),
  );
  const shader = program.makeShaderWithChildren(
    uniformValues,
    children,
    matrix,
  );
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setBlendMode(BlendMode.Src);
  paint.setShader(shader);
  [shader, ...children].forEach(object => object.dispose());
  return paint;
}

function fillBounds(canvas: SkCanvas, draw: Draw, context: DrawContext): void {
  'worklet';
  const { bounds } = draw;
  const matrix = Skia.Matrix().translate(-bounds.x, -bounds.y);
  const paint = createPaint(draw, context, matrix);
  canvas.drawRect({ ...bounds, x: 0, y: 0 }, paint);
  paint.dispose();
}

/** `strips` are triangle strips in artwork units. */
function fillStrips(
  canvas: SkCanvas,
  draw: Draw,
  context: DrawContext,
  strips: Position[][],
): void {
  'worklet';
  const gridTransform = getGridTransform(draw.grid, context.plan.halfExtent);
  const paint = createPaint(draw, context, createMatrix(gridTransform));
  canvas.save();
  canvas.translate(-draw.bounds.x, -draw.bounds.y);
  canvas.clipRect(draw.bounds, ClipOp.Intersect, false);
  canvas.concat(createMatrix(invertTransform(gridTransform)));
  strips.forEach(strip => {
    const vertices = Skia.MakeVertices(VertexMode.TriangleStrip, strip);
    canvas.drawVertices(vertices, BlendMode.Src, paint);
    vertices.dispose();
  });
  canvas.restore();
  paint.dispose();
}

/** Replaces the pixels of `canvas` from (0, 0) with the texels in `draw.bounds`. */
export function runDraw(
  canvas: SkCanvas,
  draw: Draw,
  context: DrawContext,
): void {
  'worklet';
  const [firstPass, ...laterPasses] = draw.passes;
  const [firstInput] = context.inputs;
  if (!firstPass?.detail || !firstInput) {
    fillBounds(canvas, draw, context);
    return;
  }
  // The input of a detail pass is the same picture at a lower density.
  const copyPass = { ...COPY_PASS, index: firstPass.index };
  fillBounds(canvas, { ...draw, passes: [copyPass, ...laterPasses] }, context);
  const { x, y } = firstInput.draw.grid.density;
  const strips = firstPass.detail.getStrips(1 / Math.min(x, y));
  fillStrips(canvas, draw, context, strips);
}
