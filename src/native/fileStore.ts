import { nativeFileAccess } from 'huefold-native';
import { exists, readDir, stat, unlink } from 'react-native-fs';
import type { FileStore } from '../services/fileStore';
import { assertCompleted } from './nativeErrors';
import { toAbsolutePath, toFileUri } from './storagePaths';

/** Nitro passes whole buffers, so a view of part of a buffer is copied. */
function toArrayBuffer(bytes: Uint8Array): ArrayBuffer {
  const isWholeBuffer = bytes.byteLength === bytes.buffer.byteLength;
  return (isWholeBuffer ? bytes : bytes.slice()).buffer as ArrayBuffer;
}

// Writes bypass react-native-fs, which passes bytes as base64.
export const fileStore: FileStore = {
  async writeFile(path, bytes) {
    const status = await nativeFileAccess.writeBytes(
      toAbsolutePath(path),
      toArrayBuffer(bytes),
    );
    assertCompleted(status, 'FileAccess.writeBytes');
  },

  async deleteFile(path) {
    const absolutePath = toAbsolutePath(path);
    try {
      await unlink(absolutePath);
    } catch (error) {
      // The error for an absent file has no code on Android.
      if (await exists(absolutePath)) {
        throw error;
      }
    }
  },

  async listFiles(directory) {
    const absolutePath = toAbsolutePath(directory);
    if (!(await exists(absolutePath))) {
      return [];
    }
    const entries = await readDir(absolutePath);
    return entries
      .filter(entry => entry.isFile())
      .map(entry => `${directory}/${entry.name}`);
  },

  async getFileSize(path) {
    const { size } = await stat(toAbsolutePath(path));
    return size;
  },

  async getImageUri(path) {
    return (await exists(toAbsolutePath(path))) ? toFileUri(path) : null;
  },
};
