import type { FrameRequest, PixelBuffer } from '../render/types';
import type { TaskOptions } from '../utils/taskQueue';

export interface ImageEncoding {
  format: 'png' | 'jpeg' | 'webp';
  /** 0–100; PNG ignores it. */
  quality: number;
}

export interface StillOptions {
  /** `FileStore` path of the file to write. */
  path: string;
  signal: AbortSignal;
  /** Reports the fraction of tiles painted, 0–1. */
  onPaintProgress(fraction: number): void;
  onEncodeStart(estimatedDurationMs: number): void;
}

export interface VideoRenderOptions {
  signal: AbortSignal;
  onFrameAppended(frameCount: number): void;
}

/**
 * Paints and encodes off the JS and UI threads. Painting waits while the app is
 * in the background.
 */
export interface BackgroundRenderer {
  /** Starts the thread and its GPU context, which the first render otherwise waits for. */
  prepareThread(): Promise<void>;
  renderPixels(
    request: FrameRequest,
    options?: TaskOptions,
  ): Promise<PixelBuffer>;
  /** Returns an encoded file, with no colour profile, of a small frame. It implies `isDrawnOnce`. */
  renderImage(
    request: FrameRequest,
    encoding: ImageEncoding,
    options?: TaskOptions,
  ): Promise<Uint8Array>;
  /** Writes a file of any size, painted in tiles. Other calls do not wait for it. */
  renderStill(
    request: FrameRequest,
    encoding: ImageEncoding,
    options: StillOptions,
  ): Promise<void>;
  /** Appends a frame for each request to the started `VideoEncoder`. Other calls do not wait for it. */
  renderVideo(
    requests: FrameRequest[],
    options: VideoRenderOptions,
  ): Promise<void>;
}
