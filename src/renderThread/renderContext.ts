import {
  AlphaType,
  ColorType,
  type SkSurface,
} from '@shopify/react-native-skia';
import {
  createPainter,
  disposePainter,
  paintFrame,
  type Painter,
} from '../render/painter';
import type {
  FrameRequest,
  PixelBuffer,
  SurfaceFactory,
} from '../render/types';
import type { Size } from '../utils/geometry';

/** The state of one render thread. It never leaves that thread. */
export interface RenderContext {
  createSurface: SurfaceFactory;
  painter: Painter | null;
  target: SkSurface | null;
  /** The still that tiles are being copied into. */
  still: PixelBuffer | null;
}

export function createRenderContext(
  createSurface: SurfaceFactory,
): RenderContext {
  'worklet';
  return { createSurface, painter: null, target: null, still: null };
}

/** The context stays usable, and allocates again when it next paints. */
export function releaseGpuResources(context: RenderContext): void {
  'worklet';
  if (context.painter) {
    disposePainter(context.painter);
  }
  context.target?.dispose();
  context.painter = null;
  context.target = null;
}

export function isFrameOpaque(request: FrameRequest): boolean {
  'worklet';
  return request.flattenAlpha === true || request.design.backgroundColor.a >= 1;
}

function getTarget(context: RenderContext, { width, height }: Size): SkSurface {
  'worklet';
  if (context.target?.width() === width && context.target.height() === height) {
    return context.target;
  }
  const target = context.createSurface(width, height);
  context.target?.dispose();
  context.target = target;
  return target;
}

export function paintPixels(
  context: RenderContext,
  request: FrameRequest,
): PixelBuffer {
  'worklet';
  const { width, height } = request.region ?? request.size;
  const canvas = getTarget(context, { width, height }).getCanvas();
  context.painter ??= createPainter(context.createSurface);
  paintFrame(context.painter, canvas, request);
  const pixels = canvas.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    // Opaque pixels are equal in both forms, and Premul skips a conversion pass.
    alphaType: isFrameOpaque(request) ? AlphaType.Premul : AlphaType.Unpremul,
  });
  if (!pixels) {
    throw new Error(`readPixels failed for ${width}x${height}`);
  }
  return { width, height, pixels: pixels as Uint8Array };
}
