import type { ImageInfo, SkCanvas } from '@shopify/react-native-skia';
import { nativeFileAccess, nativeVideoEncoder } from 'huefold-native';
import type { RenderPlatform } from '../renderThread/renderPlatform';
import { assertCompletedOnRuntime } from './runtimeErrors';
import { toAbsolutePath } from './storagePaths';
import { createSurfaceFactory } from './surfaceFactory';

/** The library's types omit the destination, which its web canvas does not take. */
interface NativeCanvas {
  readPixels(
    x: number,
    y: number,
    info: ImageInfo,
    buffer?: Uint8Array,
  ): unknown;
}

function readPixels(canvas: SkCanvas, info: ImageInfo, buffer?: Uint8Array) {
  'worklet';
  const nativeCanvas: NativeCanvas = canvas;
  return nativeCanvas.readPixels(0, 0, info, buffer) as Uint8Array | null;
}

/** Nitro lets a worklet capture hybrid objects and call their synchronous methods. */
export function createRenderPlatform(): RenderPlatform {
  'worklet';
  return {
    // The shaders write the requested colour space and `readPixels` converts
    // nothing, so surfaces with one tag serve both spaces.
    createSurface: createSurfaceFactory('srgb'),
    readPixels,

    appendVideoFrame: frame => {
      const buffer = frame.pixels.buffer as ArrayBuffer;
      const status = nativeVideoEncoder.appendFrame(buffer);
      assertCompletedOnRuntime(status, 'VideoEncoder.appendFrame');
    },

    writeFile: (path, parts) => {
      const slices = parts.map(({ buffer, byteOffset, byteLength }) => ({
        buffer: buffer as ArrayBuffer,
        byteOffset,
        byteLength,
      }));
      const status = nativeFileAccess.writeSlices(toAbsolutePath(path), slices);
      assertCompletedOnRuntime(status, 'FileAccess.writeSlices');
    },
  };
}
