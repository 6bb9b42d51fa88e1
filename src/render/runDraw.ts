import type { SkCanvas } from '@shopify/react-native-skia';
import {
  COPY_PASS,
  type DetailPlan,
  type ShaderPass,
} from '../shader/shaderPass';
import type { Rect } from '../utils/geometry';
import { getAtlasOutput, type AtlasCache } from './atlasCache';
import type { DrawContext } from './drawPaint';
import { listDrawParts } from './drawParts';
import { fillRects, fillStrips } from './fillShapes';
import { planDetail } from './planDetail';
import type { Draw } from './planDraws';
import { listBlocks } from './surfaceBlocks';

interface RunContext extends DrawContext {
  atlasCache: AtlasCache;
}

function replaceDetailPass(draw: Draw, replacement: ShaderPass): Draw {
  'worklet';
  const passes = draw.passes.map(pass =>
    pass.detail
      ? { ...replacement, index: pass.index, detail: pass.detail }
      : pass,
  );
  return { ...draw, passes };
}

/** Returns a function that enlarges the small pass within `rects`, and draws the strips of `detail` over it. */
function prepareDetail(
  canvas: SkCanvas,
  { atlas, directStrips }: DetailPlan,
  context: RunContext,
) {
  'worklet';
  const atlasInputs = atlas
    ? [
        getAtlasOutput(context.atlasCache, atlas, context),
        ...context.inputs.slice(1),
      ]
    : [];
  return (draw: Draw, rects: Rect[]) => {
    fillRects(canvas, replaceDetailPass(draw, COPY_PASS), context, rects);
    atlas?.readers.forEach(({ program, strips }) =>
      fillStrips(
        canvas,
        replaceDetailPass(draw, { ...COPY_PASS, ...program, sampleCount: 1 }),
        { ...context, inputs: atlasInputs },
        rects,
        strips,
      ),
    );
    fillStrips(canvas, draw, context, rects, directStrips);
  };
}

/** Replaces the pixels of `canvas` from (`left`, 0) with the texels in `draw.bounds`. */
export function runDraw(
  canvas: SkCanvas,
  draw: Draw,
  context: RunContext,
  left = 0,
): void {
  'worklet';
  const detail = planDetail(draw, context.plan);
  const fillWithDetail = detail && prepareDetail(canvas, detail, context);
  const saveCount = canvas.save();
  try {
    canvas.translate(left - draw.bounds.x, -draw.bounds.y);
    listDrawParts(draw).forEach(({ passes, rects }) => {
      if (fillWithDetail) {
        fillWithDetail({ ...draw, passes }, rects);
      } else {
        fillRects(canvas, { ...draw, passes }, context, rects);
      }
    });
  } finally {
    canvas.restoreToCount(saveCount);
  }
}

/** As `runDraw`, for the canvas of a working surface. */
export function storeDraw(
  canvas: SkCanvas,
  draw: Draw,
  context: RunContext,
): void {
  'worklet';
  listBlocks(draw.bounds).forEach((bounds, index) =>
    runDraw(canvas, { ...draw, bounds }, context, index * bounds.width),
  );
}
