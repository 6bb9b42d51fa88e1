import type { FrameRequest, PixelBuffer } from '../render/types';

export interface ImageEncoding {
  format: 'png' | 'jpeg' | 'webp';
  /** 0–100; PNG ignores it. */
  quality: number;
}

/** Paints and encodes off the JS and UI threads, one task at a time. */
export interface BackgroundRenderer {
  renderPixels(request: FrameRequest): Promise<PixelBuffer>;
  /** Returns an encoded file of a frame that fits in one texture. */
  renderImage(
    request: FrameRequest,
    encoding: ImageEncoding,
  ): Promise<Uint8Array>;
}
