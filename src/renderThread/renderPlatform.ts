import type { ImageInfo, SkCanvas } from '@shopify/react-native-skia';
import type { PixelBuffer, SurfaceFactory } from '../render/types';

/**
 * What a render thread needs from its platform. Large buffers leave the thread
 * through these calls, because a task's result is copied to the JS thread.
 */
export interface RenderPlatform {
  createSurface: SurfaceFactory;
  /** Reads from (0, 0), into `buffer` where the platform can reuse one. */
  readPixels(
    canvas: SkCanvas,
    info: ImageInfo,
    buffer: Uint8Array | undefined,
  ): Uint8Array | null;
  /** Hands an opaque sRGB frame to the started `VideoEncoder`, and waits until it can take another. */
  appendVideoFrame(frame: PixelBuffer): void | Promise<void>;
  /** Creates or replaces the `FileStore` file at `path`. */
  writeFile(path: string, parts: Uint8Array[]): void | Promise<void>;
}
