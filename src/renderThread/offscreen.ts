import { AlphaType, ColorType } from '@shopify/react-native-skia';
import {
  createPainter,
  disposePainter,
  paintFrame,
  type Painter,
} from '../render/painter';
import { isFrameOpaque } from '../render/planFrame';
import {
  acquireSurface,
  disposeSurfaces,
  type PooledSurface,
  type SurfacePool,
} from '../render/surfacePool';
import type { FrameRequest, PixelBuffer } from '../render/types';
import type { RenderPlatform } from './renderPlatform';
import { BYTES_PER_PIXEL } from './tiles';

/** Paints frames and reads them back, reusing its surfaces and its buffer. */
export interface Offscreen {
  platform: RenderPlatform;
  targets: SurfacePool;
  painter?: Painter;
  /** The last pixels read. The next read of the same length overwrites them. */
  readBuffer?: Uint8Array;
}

export function createOffscreen(platform: RenderPlatform): Offscreen {
  'worklet';
  const { createSurface } = platform;
  return { platform, targets: { createSurface, surfaces: [] } };
}

/** `offscreen` stays usable, and allocates again when it next paints. */
export function releaseOffscreen(offscreen: Offscreen): void {
  'worklet';
  offscreen.readBuffer = undefined;
  if (offscreen.painter) {
    disposePainter(offscreen.painter);
  }
  offscreen.painter = undefined;
  disposeSurfaces(offscreen.targets);
}

/** Returns the surface that holds the frame, from (0, 0). */
export function paintTarget(
  offscreen: Offscreen,
  request: FrameRequest,
): PooledSurface {
  'worklet';
  const size = request.region ?? request.size;
  const target = acquireSurface(offscreen.targets, size, []);
  offscreen.painter ??= createPainter(offscreen.platform.createSurface);
  paintFrame(offscreen.painter, target.canvas, request);
  return target;
}

export function readTarget(
  offscreen: Offscreen,
  target: PooledSurface,
  request: FrameRequest,
): PixelBuffer {
  'worklet';
  const { width, height } = request.region ?? request.size;
  const info = {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    // Opaque pixels are equal in both forms, and Premul skips a conversion pass.
    alphaType: isFrameOpaque(request) ? AlphaType.Premul : AlphaType.Unpremul,
  };
  const isReusable =
    offscreen.readBuffer?.length === width * height * BYTES_PER_PIXEL;
  const buffer = isReusable ? offscreen.readBuffer : undefined;
  const pixels = offscreen.platform.readPixels(target.canvas, info, buffer);
  if (!pixels) {
    throw new Error(`readPixels failed for ${width}x${height}`);
  }
  offscreen.readBuffer = pixels;
  return { width, height, pixels };
}

export function paintPixels(
  offscreen: Offscreen,
  request: FrameRequest,
): PixelBuffer {
  'worklet';
  return readTarget(offscreen, paintTarget(offscreen, request), request);
}
