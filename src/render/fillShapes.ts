import {
  BlendMode,
  ClipOp,
  Skia,
  VertexMode,
  type SkCanvas,
  type SkPaint,
} from '@shopify/react-native-skia';
import { applyTransform, invertTransform } from '../utils/affineTransform';
import { getCorners, type Position, type Rect } from '../utils/geometry';
import { createPaint, type DrawContext } from './drawPaint';
import type { Draw } from './planDraws';
import { isGeneratorDraw } from './shaderLayout';
import { getGridTransform } from './texelGrid';

/** A GPU snaps vertices to at least this many steps a texel, and would shift the shader's coordinates with them. */
const SUBTEXEL_STEP_COUNT = 16;

function snapCoordinate(coordinate: number): number {
  'worklet';
  return Math.round(coordinate * SUBTEXEL_STEP_COUNT) / SUBTEXEL_STEP_COUNT;
}

function drawRectAsStrip(canvas: SkCanvas, rect: Rect, paint: SkPaint): void {
  'worklet';
  const mesh = Skia.MakeVertices(VertexMode.TriangleStrip, getCorners(rect));
  canvas.drawVertices(mesh, BlendMode.Src, paint);
  mesh.dispose();
}

export function fillRects(
  canvas: SkCanvas,
  draw: Draw,
  context: DrawContext,
  rects: Rect[],
): void {
  'worklet';
  const paint = createPaint(draw, context);
  // Skia compiles a shader once for rectangles, and again for strips.
  rects.forEach(rect =>
    isGeneratorDraw(draw)
      ? drawRectAsStrip(canvas, rect, paint)
      : canvas.drawRect(rect, paint),
  );
  paint.dispose();
}

/** Joins triangle strips into one by degenerate triangles. */
function joinStrips(strips: Position[][]): Position[] {
  'worklet';
  return strips.flatMap(strip =>
    strip.slice(0, 1).concat(strip, strip.slice(-1)),
  );
}

/** Fills the parts of triangle `strips`, in artwork units, that lie inside `rects`. */
export function fillStrips(
  canvas: SkCanvas,
  draw: Draw,
  context: DrawContext,
  rects: Rect[],
  strips: Position[][],
): void {
  'worklet';
  if (strips.length === 0) {
    return;
  }
  const paint = createPaint(draw, context);
  const toTexels = invertTransform(
    getGridTransform(draw.grid, context.plan.halfExtent),
  );
  const getVertex = (position: Position) => {
    const { x, y } = applyTransform(toTexels, position);
    return { x: snapCoordinate(x), y: snapCoordinate(y) };
  };
  const mesh = Skia.MakeVertices(
    VertexMode.TriangleStrip,
    joinStrips(strips).map(getVertex),
  );
  rects.forEach(rect => {
    canvas.save();
    canvas.clipRect(rect, ClipOp.Intersect, false);
    canvas.drawVertices(mesh, BlendMode.Src, paint);
    canvas.restore();
  });
  paint.dispose();
  mesh.dispose();
}
