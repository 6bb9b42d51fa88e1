import { BYTES_PER_MEGABYTE } from '../document/limits';
import type { FileStore, StorageDirectory } from '../services/fileStore';

// Deleting a row writes SQLite's journal, and sharing a document writes a file,
// so both need free space on a full device. The reserve file holds that space.

const RESERVE_PATH = 'reserve/space.bin';
const RESERVE_BYTE_COUNT = 4 * BYTES_PER_MEGABYTE;

/** In the order in which they are emptied. */
const EVICTABLE_DIRECTORIES: StorageDirectory[] = [
  'reserve',
  'presetThumbnails',
];

/** Writes the reserve file if it is absent and fits. */
export async function createStorageReserve(files: FileStore): Promise<void> {
  try {
    const paths = await files.listFiles('reserve');
    const isComplete =
      paths.includes(RESERVE_PATH) &&
      (await files.getFileSize(RESERVE_PATH)) === RESERVE_BYTE_COUNT;
    if (!isComplete) {
      await files.writeFile(RESERVE_PATH, new Uint8Array(RESERVE_BYTE_COUNT));
    }
  } catch {
    // The next launch tries again.
  }
}

/**
 * Retries `operation` after freeing space. Any error causes a retry, because
 * SQLite can also report a full disk as SQLITE_CANTOPEN or SQLITE_IOERR.
 */
export async function runWithStorageReserve<Result>(
  files: FileStore,
  operation: () => Promise<Result>,
): Promise<Result> {
  for (const directory of EVICTABLE_DIRECTORIES) {
    try {
      return await operation();
    } catch {
      const paths = await files.listFiles(directory).catch(() => []);
      await Promise.allSettled(paths.map(path => files.deleteFile(path)));
    }
  }
  return operation();
}
