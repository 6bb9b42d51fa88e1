/** Files that exist only until the page closes. */
export const memoryFilesByPath = new Map<string, File>();

export async function getDirectoryHandle(
  directoryName: string,
): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(directoryName, { create: true });
}

/** Maps a `FileStore` path onto the origin's private file system. */
export async function resolvePath(path: string) {
  const separatorIndex = path.indexOf('/');
  return {
    directory: await getDirectoryHandle(path.slice(0, separatorIndex)),
    fileName: path.slice(separatorIndex + 1),
  };
}

export async function getFileHandle(
  path: string,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
  const { directory, fileName } = await resolvePath(path);
  return directory.getFileHandle(fileName, options);
}

export async function getStoredFile(path: string): Promise<File> {
  return memoryFilesByPath.get(path) ?? (await getFileHandle(path)).getFile();
}
