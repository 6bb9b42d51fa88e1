import * as v from 'valibot';
import type { DialogOutcome } from '../services/fileExchange';
import type { KeyValueStore } from '../services/keyValueStore';
import type { Services } from '../services/services';
import { createSafeFileName } from './fileName';

const SHARED_FILES_KEY = 'sharedExports';

/** A share target on Android reads its file after the share sheet has resolved. */
export const SHARED_FILE_RETENTION_MS = 60 * 60 * 1000;

const sharedFilesSchema = v.fallback(
  v.pipe(
    v.string(),
    v.parseJson(),
    v.array(v.object({ path: v.string(), sharedAtMs: v.number() })),
  ),
  [],
);

function readRetainedFiles(storage: KeyValueStore) {
  return v
    .parse(sharedFilesSchema, storage.getItem(SHARED_FILES_KEY))
    .filter(file => Date.now() - file.sharedAtMs < SHARED_FILE_RETENTION_MS);
}

/** Shares a file in `exports`, and keeps it from clean-up while the target reads it. */
export async function shareExportFile(
  {
    keyValueStore,
    fileExchange,
  }: Pick<Services, 'keyValueStore' | 'fileExchange'>,
  path: string,
  mimeType: string,
): Promise<DialogOutcome> {
  const sharedFiles = [
    ...readRetainedFiles(keyValueStore),
    { path, sharedAtMs: Date.now() },
  ];
  keyValueStore.setItem(SHARED_FILES_KEY, JSON.stringify(sharedFiles));
  return fileExchange.shareFile(path, mimeType);
}

/** iOS lists names in decomposed form, and some volumes ignore case. */
function normalizePath(path: string): string {
  return path.normalize('NFC').toLowerCase();
}

function listRetainedPaths(storage: KeyValueStore): string[] {
  return readRetainedFiles(storage).map(file => normalizePath(file.path));
}

/** A file that cannot be deleted now is left for the next call. */
export async function deleteLeftoverExports({
  files,
  keyValueStore,
}: Pick<Services, 'files' | 'keyValueStore'>): Promise<void> {
  const paths = await files.listFiles('exports');
  const retainedPaths = listRetainedPaths(keyValueStore);
  await Promise.allSettled(
    paths
      .filter(path => !retainedPaths.includes(normalizePath(path)))
      .map(path => files.deleteFile(path)),
  );
}

/** Returns a path in `exports`, numbered if a recently shared file has the name. */
export function findUnusedExportPath(
  storage: KeyValueStore,
  name: string,
  extension: string,
): string {
  const usedPaths = listRetainedPaths(storage);
  const plainPath = `exports/${createSafeFileName(name, extension)}`;
  let path = plainPath;
  for (let suffix = 2; usedPaths.includes(normalizePath(path)); suffix++) {
    path = plainPath.replace(/\.[^.]+$/, ` ${suffix}.${extension}`);
  }
  return path;
}
