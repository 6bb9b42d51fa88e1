import type { FrameRequest, PixelBuffer } from '../render/types';

export interface ImageEncoding {
  format: 'png' | 'jpeg' | 'webp';
  /** 0–100; PNG ignores it. */
  quality: number;
}

export interface RenderOptions {
  /** Aborting rejects the call at once, and drops its task if it has not started. */
  signal?: AbortSignal;
  /** Urgent tasks run first. A function is asked each time a task is selected. */
  isUrgent?: boolean | (() => boolean);
}

export interface StillOptions {
  signal: AbortSignal;
  /** `fraction` is the share of tiles painted so far. */
  onPaintProgress(fraction: number): void;
  onEncodeStart(estimatedDurationMs: number): void;
}

/**
 * Paints and encodes off the JS and UI threads. Painting waits while the app is
 * in the background. Encoded files carry no wide-gamut profile.
 */
export interface BackgroundRenderer {
  renderPixels(
    request: FrameRequest,
    options?: RenderOptions,
  ): Promise<PixelBuffer>;
  /** Returns an encoded file of a frame that fits in one texture. */
  renderImage(
    request: FrameRequest,
    encoding: ImageEncoding,
    options?: RenderOptions,
  ): Promise<Uint8Array>;
  /** Returns an encoded file of any size, painted in tiles. Other calls do not wait for it. */
  renderStill(
    request: FrameRequest,
    encoding: ImageEncoding,
    options: StillOptions,
  ): Promise<Uint8Array>;
}
