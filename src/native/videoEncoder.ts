import { nativeVideoEncoder } from 'huefold-native';
import type { VideoEncoder } from '../services/videoEncoder';
import { fileStore } from './fileStore';
import { rethrowWriteError, toArrayBuffer } from './nativeWrites';
import { toAbsolutePath } from './storagePaths';

export function createVideoEncoder(): VideoEncoder {
  let finishingPath: string | null = null;
  let currentPath: string | null = null;

  return {
    async start({ path, size, fps, bitsPerSecond }) {
      currentPath = path;
      const isStarted = await nativeVideoEncoder
        .start(toAbsolutePath(path), { ...size, fps, bitsPerSecond })
        .catch(rethrowWriteError);
      return isStarted ? 'started' : 'refused';
    },

    async append(frame) {
      await nativeVideoEncoder
        .append(toArrayBuffer(frame.pixels))
        .catch(rethrowWriteError);
    },

    async finish() {
      finishingPath = currentPath;
      try {
        await nativeVideoEncoder.finish().catch(rethrowWriteError);
      } finally {
        finishingPath = null;
      }
    },

    async cancel() {
      // Native calls run in order, so a pending finish completes its file first.
      const completedPath = finishingPath;
      await nativeVideoEncoder.cancel();
      if (completedPath) {
        await fileStore.deleteFile(completedPath);
      }
    },
  };
}
