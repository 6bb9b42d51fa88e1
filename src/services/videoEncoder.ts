import type { PixelBuffer } from '../render/types';
import type { Size } from '../utils/geometry';

export interface VideoOptions {
  /** `FileStore` path of the MP4 to write. */
  path: string;
  size: Size;
  fps: number;
  bitsPerSecond: number;
}

/** Writes one H.264 MP4 at a time, in BT.709 limited range. */
export interface VideoEncoder {
  /** Resolves to `refused`, leaving no file, when the size or rate is unsupported. */
  start(options: VideoOptions): Promise<'started' | 'refused'>;
  /** Takes an opaque sRGB frame. Resolves when the encoder can take another. */
  append(frame: PixelBuffer): Promise<void>;
  finish(): Promise<void>;
  /** Stops encoding and deletes the partial file. Valid in any state. */
  cancel(): Promise<void>;
}
