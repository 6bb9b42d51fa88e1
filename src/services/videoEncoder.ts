import type { PixelBuffer } from '../render/types';
import type { Size } from '../utils/geometry';

export interface VideoOptions {
  /** `FileStore` path of the MP4 to write. */
  path: string;
  size: Size;
  fps: number;
  bitsPerSecond: number;
}

/**
 * Writes one H.264 MP4 at a time, in BT.709 limited range. A call rejects with
 * `StorageFullError` when the device has no storage left.
 */
export interface VideoEncoder {
  /** Resolves to `refused`, leaving no file, when the size or rate is unsupported. */
  start(options: VideoOptions): Promise<'started' | 'refused'>;
  /**
   * Takes ownership of an opaque sRGB frame, and resolves when the encoder can
   * take another. iOS may refuse a size only here, by rejecting the first frame.
   */
  append(frame: PixelBuffer): Promise<void>;
  finish(): Promise<void>;
  /** Stops encoding and deletes the partial file. Valid in any state. */
  cancel(): Promise<void>;
}
