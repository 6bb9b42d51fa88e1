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
  type SkVertices,
} from '@shopify/react-native-skia';
import { COPY_PASS } from '../shader/shaderPass';
import {
  invertTransform,
  type AffineTransform,
} from '../utils/affineTransform';
import type { Position, Rect } from '../utils/geometry';
import { listDrawParts } from './drawParts';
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
  /** In the order of the draw's `inputs`. */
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
  const program = getProgram(programs, draw, plan.isOpaque);
  const uniformValues = processUniforms(
    program,
    getDrawUniforms(draw, plan.halfExtent),
  );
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

function fillRects(
  canvas: SkCanvas,
  draw: Draw,
  context: DrawContext,
  rects: Rect[],
): void {
  'worklet';
  const paint = createPaint(draw, context, Skia.Matrix());
  rects.forEach(rect => canvas.drawRect(rect, paint));
  paint.dispose();
}

/** Fills the parts of `strips` that lie inside `rects`. */
function fillStrips(
  canvas: SkCanvas,
  draw: Draw,
  context: DrawContext,
  rects: Rect[],
  strips: SkVertices[],
): void {
  'worklet';
  const gridTransform = getGridTransform(draw.grid, context.plan.halfExtent);
  const paint = createPaint(draw, context, createMatrix(gridTransform));
  rects.forEach(rect => {
    canvas.save();
    canvas.clipRect(rect, ClipOp.Intersect, false);
    canvas.concat(createMatrix(invertTransform(gridTransform)));
    strips.forEach(strip => canvas.drawVertices(strip, BlendMode.Src, paint));
    canvas.restore();
  });
  paint.dispose();
}

/** Returns the strips of a detail pass, in artwork units. Its input is the same picture at a lower density. */
function createStrips(
  { passes }: Draw,
  { inputs }: DrawContext,
): SkVertices[] | undefined {
  'worklet';
  const detail = passes[0]?.detail;
  const density = inputs[0]?.draw.grid.density;
  return (
    density &&
    detail
      ?.getStrips(1 / Math.min(density.x, density.y))
      .map(strip => Skia.MakeVertices(VertexMode.TriangleStrip, strip))
  );
}

/** Replaces the pixels of `canvas` from (0, 0) with the texels in `draw.bounds`. */
export function runDraw(
  canvas: SkCanvas,
  draw: Draw,
  context: DrawContext,
): void {
  'worklet';
  const strips = createStrips(draw, context);
  const saveCount = canvas.save();
  try {
    canvas.translate(-draw.bounds.x, -draw.bounds.y);
    listDrawParts(draw).forEach(({ passes, rects }) => {
      const coarsePasses = passes.map(pass =>
        strips && pass.detail ? { ...COPY_PASS, index: pass.index } : pass,
      );
      fillRects(canvas, { ...draw, passes: coarsePasses }, context, rects);
      if (strips) {
        fillStrips(canvas, { ...draw, passes }, context, rects, strips);
      }
    });
  } finally {
    canvas.restoreToCount(saveCount);
    strips?.forEach(strip => strip.dispose());
  }
}
