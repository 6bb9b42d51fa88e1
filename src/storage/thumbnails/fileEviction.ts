import type { FileStore, StorageDirectory } from '../../services/fileStore';

interface EvictionPolicy {
  directory: StorageDirectory;
  maxFileCount: number;
  /** True for a file that can never be requested again. */
  isObsolete: (path: string) => boolean;
}

/** Bounds `directory`, least recently used file first. Paths outside it are ignored. */
export function createFileEviction(
  files: FileStore,
  { directory, maxFileCount, isObsolete }: EvictionPolicy,
) {
  // In order of last use. Files unused since the launch come first.
  let paths = new Set<string>();
  let isDirectoryListed = false;

  function recordUse(path: string): void {
    if (path.startsWith(`${directory}/`)) {
      paths.delete(path);
      paths.add(path);
    }
  }

  async function deleteFile(path: string): Promise<void> {
    await files.deleteFile(path);
    paths.delete(path);
  }

  async function evictFiles(): Promise<void> {
    if (!isDirectoryListed) {
      const storedPaths = await files.listFiles(directory);
      await Promise.all(storedPaths.filter(isObsolete).map(deleteFile));
      paths = new Set([
        ...storedPaths.filter(path => !isObsolete(path)),
        ...paths,
      ]);
      isDirectoryListed = true;
    }
    await Promise.all([...paths].slice(0, -maxFileCount).map(deleteFile));
  }

  return {
    recordUse,
    /** Evicts files until one at `path` fits. Never rejects: the next call retries. */
    async reserveFile(path: string): Promise<void> {
      recordUse(path);
      await Promise.allSettled([evictFiles()]);
    },
  };
}
