import { COPY_PASS, type DetailAtlas } from '../shader/shaderPass';
import { isSameData } from '../utils/isSameData';
import type { DrawContext } from './drawPaint';
import { fillRects } from './fillShapes';
import type { DrawOutput } from './inputSampler';
import { acquireSurface, type SurfacePool } from './surfacePool';
import { X_AXIS } from './texelGrid';

const MIN_SURFACE_EDGE = 512;

type AtlasContents = Pick<DetailAtlas, 'writer' | 'rects'>;

/** One surface, and the last atlas written on it. */
export interface AtlasCache {
  pool: SurfacePool;
  entry: { contents: AtlasContents; output: DrawOutput } | null;
}

/** Resizing a ring changes the atlas's width in every frame, and must seldom reallocate it. */
function roundUpLength(length: number): number {
  'worklet';
  return Math.max(MIN_SURFACE_EDGE, 2 ** Math.ceil(Math.log2(length)));
}

function writeAtlas(
  { writer, rects }: AtlasContents,
  pool: SurfacePool,
  context: DrawContext,
): DrawOutput {
  'worklet';
  const width = Math.max(...rects.map(rect => rect.x + rect.width));
  const height = Math.max(...rects.map(rect => rect.y + rect.height));
  // An `axis` frees the positions from the overscan.
  const draw = {
    outputIndex: 0,
    passes: [{ ...COPY_PASS, ...writer, index: 0, axis: X_AXIS }],
    inputs: [],
    grid: { axis: X_AXIS, density: { x: 1, y: 1 } },
    bounds: { x: 0, y: 0, width, height },
    isFinal: false,
  };
  const pooled = acquireSurface(
    pool,
    { width: roundUpLength(width), height: roundUpLength(height) },
    [],
  );
  fillRects(pooled.canvas, draw, { ...context, inputs: [] }, rects);
  return { draw, pooled };
}

/** Writes the atlas, unless the surface already holds it. */
export function getAtlasOutput(
  cache: AtlasCache,
  { writer, rects }: DetailAtlas,
  context: DrawContext,
): DrawOutput {
  'worklet';
  const contents = { writer, rects };
  if (!cache.entry || !isSameData(contents, cache.entry.contents)) {
    // A draw that throws leaves the surface with unknown contents.
    cache.entry = null;
    cache.entry = {
      contents,
      output: writeAtlas(contents, cache.pool, context),
    };
  }
  return cache.entry.output;
}
