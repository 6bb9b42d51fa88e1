import { DOCUMENT_EXTENSION } from '../../src/document/documentType';
import { StorageFullError, type FileStore } from '../../src/services/fileStore';
import { isDomException } from './domException';
import {
  getDirectoryHandle,
  getFileHandle,
  getStoredFile,
  memoryFilesByPath,
  resolvePath,
} from './opfsPaths';

function ignoreNotFound(error: unknown): null {
  if (isDomException(error, 'NotFoundError')) {
    return null;
  }
  throw error;
}

async function writeBytes(path: string, bytes: Uint8Array) {
  try {
    const handle = await getFileHandle(path, { create: true });
    const stream = await handle.createWritable();
    await stream.write(bytes as BufferSource);
    await stream.close();
  } catch (cause) {
    throw isDomException(cause, 'QuotaExceededError')
      ? new StorageFullError(`No storage quota is left for ${path}`, { cause })
      : cause;
  }
}

/** Keeps files in the origin's private file system, where they survive a reload. */
export function createBrowserFileStore(): FileStore {
  const objectUrlsByPath = new Map<string, string>();

  function revokeObjectUrl(path: string) {
    const objectUrl = objectUrlsByPath.get(path);
    if (objectUrl) {
      URL.revokeObjectURL(objectUrl);
      objectUrlsByPath.delete(path);
    }
  }

  async function deleteFile(path: string) {
    revokeObjectUrl(path);
    memoryFilesByPath.delete(path);
    const { directory, fileName } = await resolvePath(path);
    await directory.removeEntry(fileName).catch(ignoreNotFound);
  }

  return {
    async writeFile(path, bytes) {
      revokeObjectUrl(path);
      // A document is the way to keep work when no quota is left, so it uses none.
      if (path.endsWith(`.${DOCUMENT_EXTENSION}`)) {
        const fileName = path.slice(path.indexOf('/') + 1);
        memoryFilesByPath.set(path, new File([bytes as BlobPart], fileName));
        return;
      }
      try {
        await writeBytes(path, bytes);
      } catch (error) {
        await deleteFile(path);
        throw error;
      }
    },
    deleteFile,
    async listFiles(directoryName) {
      const directory = await getDirectoryHandle(directoryName);
      const fileNames = await Array.fromAsync(directory.keys());
      const prefix = `${directoryName}/`;
      return [
        ...fileNames.map(fileName => prefix + fileName),
        ...[...memoryFilesByPath.keys()].filter(path =>
          path.startsWith(prefix),
        ),
      ];
    },
    async getFileSize(path) {
      return (await getStoredFile(path)).size;
    },
    async getImageUri(path) {
      const file = await getStoredFile(path).catch(ignoreNotFound);
      // A reload in the middle of a first write leaves an empty file.
      if (!file || file.size === 0) {
        return null;
      }
      const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(file);
      objectUrlsByPath.set(path, objectUrl);
      return objectUrl;
    },
  };
}
