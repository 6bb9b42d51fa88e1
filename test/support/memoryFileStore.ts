import { StorageFullError } from '../../src/services/fileStore';

/** A `FileStore` over the map `contents`, which holds `capacityByteCount` at most. */
export function createMemoryFileStore({ capacityByteCount = Infinity } = {}) {
  const contents = new Map<string, Uint8Array>();

  function assertCapacity(addedByteCount) {
    const usedByteCount = [...contents.values()].reduce(
      (total, bytes) => total + bytes.length,
      0,
    );
    if (usedByteCount + addedByteCount > capacityByteCount) {
      throw new StorageFullError(`No space for ${addedByteCount} bytes`);
    }
  }

  return {
    contents,
    async writeFile(path, bytes) {
      contents.delete(path);
      assertCapacity(bytes.length);
      contents.set(path, Buffer.from(bytes));
    },
    async appendFile(path, bytes) {
      assertCapacity(bytes.length);
      const existingBytes = contents.get(path) ?? new Uint8Array();
      contents.set(path, Buffer.concat([existingBytes, bytes]));
    },
    async deleteFile(path) {
      contents.delete(path);
    },
    async listFiles(directory) {
      return [...contents.keys()].filter(path =>
        path.startsWith(`${directory}/`),
      );
    },
    async getFileSize(path) {
      if (!contents.has(path)) {
        throw new Error(`No file at ${path}`);
      }
      return contents.get(path).length;
    },
    async getImageUri(path) {
      return contents.has(path) ? `memory://${path}` : null;
    },
  };
}
