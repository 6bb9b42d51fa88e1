import { nativeVideoEncoder } from 'huefold-native';
import type { VideoEncoder } from '../services/videoEncoder';
import { fileStore } from './fileStore';
import { assertCompleted } from './nativeErrors';
import { toAbsolutePath } from './storagePaths';

export function createVideoEncoder(): VideoEncoder {
  let finishingPath: string | null = null;
  let currentPath: string | null = null;

  return {
    async start({ path, size, ...options }) {
      currentPath = path;
      const status = await nativeVideoEncoder.start(toAbsolutePath(path), {
        ...size,
        ...options,
      });
      if (status === 'unsupported') {
        return 'refused';
      }
      assertCompleted(status, 'VideoEncoder.start');
      return 'started';
    },

    async finish() {
      finishingPath = currentPath;
      try {
        assertCompleted(
          await nativeVideoEncoder.finish(),
          'VideoEncoder.finish',
        );
      } finally {
        finishingPath = null;
      }
    },

    async cancel() {
      // Native calls run in order, so a pending finish completes its file first.
      const completedPath = finishingPath;
      assertCompleted(await nativeVideoEncoder.cancel(), 'VideoEncoder.cancel');
      if (completedPath) {
        await fileStore.deleteFile(completedPath);
      }
    },
  };
}
