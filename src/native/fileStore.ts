import { nativeFileAccess } from 'huefold-native';
import { exists, readDir, stat, unlink } from 'react-native-fs';
import type { FileStore } from '../services/fileStore';
import { rethrowWriteError, toArrayBuffer } from './nativeWrites';
import { toAbsolutePath, toFileUri } from './storagePaths';

// Writes bypass react-native-fs, which passes bytes as base64.
export const fileStore: FileStore = {
  async writeFile(path, bytes) {
    await nativeFileAccess
      .writeBytes(toAbsolutePath(path), toArrayBuffer(bytes))
      .catch(rethrowWriteError);
  },

  async appendFile(path, bytes) {
    await nativeFileAccess
      .appendBytes(toAbsolutePath(path), toArrayBuffer(bytes))
      .catch(rethrowWriteError);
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
