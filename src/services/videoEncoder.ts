import type { Size } from '../utils/geometry';

export interface VideoOptions {
  /** `FileStore` path of the MP4 to write. */
  path: string;
  size: Size;
  fps: number;
  frameCount: number;
  bitsPerSecond: number;
  /** The encoder must not exceed `bitsPerSecond` for the sake of quality. */
  isBitRateLimit: boolean;
  /** An encoder whose key frames are visibly coarse may write fewer. */
  keyFrameIntervalSec: number;
  /** The coarsest H.264 QP of any presented frame, where the encoder can apply it. */
  maxQuantizer?: number;
}

/**
 * Writes one H.264 MP4 at a time, with `moov` first, from the frames of
 * `BackgroundRenderer.renderVideo`. It is tagged with the sRGB transfer function,
 * BT.709 primaries and matrix, and limited range. A call rejects with
 * `StorageFullError` when the device has no storage left.
 */
export interface VideoEncoder {
  /** Resolves to `refused`, leaving no file, when neither the size nor its rotation is supported. */
  start(options: VideoOptions): Promise<'started' | 'refused'>;
  finish(): Promise<void>;
  /** Stops encoding and deletes the partial file. Valid in any state. */
  cancel(): Promise<void>;
}
