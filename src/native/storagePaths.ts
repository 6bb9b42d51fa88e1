import type { LocalFile } from 'huefold-native';
import { CachesDirectoryPath, DocumentDirectoryPath } from 'react-native-fs';
import type { OutputFile } from '../services/fileExchange';
import type { StorageDirectory } from '../services/fileStore';

const PARENT_DIRECTORIES: Record<string, string> = {
  thumbnails: DocumentDirectoryPath,
  reserve: DocumentDirectoryPath,
  presetThumbnails: CachesDirectoryPath,
  // react-native-share's Android file provider serves only the cache directory.
  exports: CachesDirectoryPath,
} satisfies Record<StorageDirectory, string>;

/** `path` is a `StorageDirectory` or a `FileStore` path. */
export function toAbsolutePath(path: string): string {
  'worklet';
  const [directory = '', ...names] = path.split('/');
  const parentDirectory = PARENT_DIRECTORIES[directory];
  if (!parentDirectory || names.includes('..')) {
    throw new Error(`path must be inside a StorageDirectory, got "${path}"`);
  }
  return `${parentDirectory}/${path}`;
}

export function toFileUri(path: string): string {
  const segments = toAbsolutePath(path).split('/').map(encodeURIComponent);
  return `file://${segments.join('/')}`;
}

export function toLocalFile({ path, mimeType }: OutputFile): LocalFile {
  return { path: toAbsolutePath(path), mimeType };
}
