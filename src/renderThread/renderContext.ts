import type { SkRuntimeEffect } from '@shopify/react-native-skia';
import type { PixelBuffer } from '../render/types';
import { createOffscreen, releaseOffscreen, type Offscreen } from './offscreen';
import type { RenderPlatform } from './renderPlatform';

/** The state of one render thread. It never leaves that thread. */
export interface RenderContext extends Offscreen {
  /** Paints the small copy of a frame in which dark ramps are found. */
  probe: Offscreen;
  /** The last result of `findDarkRamps`. A thread serves one export, so one design. */
  darkRamps?: { timeSec: number; mask: PixelBuffer | null };
  debandProgram?: SkRuntimeEffect;
  /** The frame that waits to be appended. */
  videoFrame?: PixelBuffer;
  /** The still that tiles are being copied into. */
  still?: PixelBuffer;
  /** The file that waits to be written. */
  encodedStill?: Uint8Array;
}

export function createRenderContext(platform: RenderPlatform): RenderContext {
  'worklet';
  return { ...createOffscreen(platform), probe: createOffscreen(platform) };
}

/** The context stays usable, and allocates again when it next paints. */
export function releaseGpuResources(context: RenderContext): void {
  'worklet';
  context.debandProgram?.dispose();
  context.debandProgram = undefined;
  releaseOffscreen(context.probe);
  releaseOffscreen(context);
}
