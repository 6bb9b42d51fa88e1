import * as v from 'valibot';
import type { DialogOutcome, OutputFile } from '../services/fileExchange';
import type { KeyValueStore } from '../services/keyValueStore';
import type { Services } from '../services/services';
import { createSafeFileName } from './fileName';
import { ignoreWriteFailure } from './ignoreWriteFailure';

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

/** Keeps `files` from clean-up while another app may be reading them. */
export function retainExportFiles(
  storage: KeyValueStore,
  files: OutputFile[],
): void {
  const sharedFiles = [
    ...readRetainedFiles(storage),
    ...files.map(({ path }) => ({ path, sharedAtMs: Date.now() })),
  ];
  ignoreWriteFailure(() =>
    storage.setItem(SHARED_FILES_KEY, JSON.stringify(sharedFiles)),
  );
}

export async function shareExportFiles(
  {
    keyValueStore,
    fileExchange,
  }: Pick<Services, 'keyValueStore' | 'fileExchange'>,
  files: OutputFile[],
): Promise<DialogOutcome> {
  retainExportFiles(keyValueStore, files);
  return fileExchange.shareFiles(files);
}

/** iOS lists names in decomposed form, and some volumes ignore case. */
function normalizePath(path: string): string {
  return path.normalize('NFC').toLowerCase();
}

function listUsedPaths(storage: KeyValueStore, otherPaths: string[]): string[] {
  const retainedPaths = readRetainedFiles(storage).map(file => file.path);
  return [...retainedPaths, ...otherPaths].map(normalizePath);
}

/** A file that cannot be deleted now is left for the next call. */
export async function deleteLeftoverExports(
  { files, keyValueStore }: Pick<Services, 'files' | 'keyValueStore'>,
  keptPaths: string[] = [],
): Promise<void> {
  const paths = await files.listFiles('exports');
  const usedPaths = listUsedPaths(keyValueStore, keptPaths);
  await Promise.allSettled(
    paths
      .filter(path => !usedPaths.includes(normalizePath(path)))
      .map(path => files.deleteFile(path)),
  );
}

interface PathOptions {
  /** Follows the name. */
  suffix?: string;
  usedPaths?: string[];
}

/** Returns a path in `exports`, numbered if it is in `usedPaths` or was recently shared. */
export function findUnusedExportPath(
  storage: KeyValueStore,
  name: string,
  extension: string,
  { suffix = '', usedPaths = [] }: PathOptions = {},
): string {
  const allUsedPaths = listUsedPaths(storage, usedPaths);
  let path = `exports/${createSafeFileName(name, extension, suffix)}`;
  for (let number = 2; allUsedPaths.includes(normalizePath(path)); number++) {
    path = `exports/${createSafeFileName(name, extension, `${suffix} ${number}`)}`;
  }
  return path;
}
