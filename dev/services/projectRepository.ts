import { BYTES_PER_MEGABYTE } from '../../src/document/limits';
import { StorageFullError } from '../../src/services/fileStore';
import type { ProjectRepository } from '../../src/services/projectRepository';
import {
  CorruptDatabaseError,
  type SqlDatabase,
} from '../../src/services/sqlDatabase';
import { createSqlProjectRepository } from '../../src/storage/sqlProjectRepository';
import { createBrowserFileStore } from './fileStore';
import { connectWorker } from './workerConnection';

const PROBE_PATH = 'exports/quota-probe';
const PROBE_BYTE_COUNT = 2 * BYTES_PER_MEGABYTE;

/** Rejects with `StorageFullError` when less than `PROBE_BYTE_COUNT` is left. */
async function assertFreeQuota(): Promise<void> {
  const files = createBrowserFileStore();
  await files.writeFile(PROBE_PATH, new Uint8Array(PROBE_BYTE_COUNT));
  await files.deleteFile(PROBE_PATH);
}

/** The worker names each SQLite error after its result code. */
async function rethrowSqliteError(error: Error): Promise<never> {
  switch (error.name) {
    case 'SQLITE_FULL':
    case 'QuotaExceededError':
      throw new StorageFullError(error.message);
    case 'SQLITE_CORRUPT':
    case 'SQLITE_NOTADB':
      throw new CorruptDatabaseError(error.message);
    case 'SQLITE_IOERR':
      // The pool returns this code for every failed write.
      await assertFreeQuota();
      throw error;
    default:
      throw error;
  }
}

/** The phone's repository and SQL, on SQLite compiled to WebAssembly. */
export function createBrowserProjectRepository(): ProjectRepository {
  const callDatabase = connectWorker<SqlDatabase>(
    new Worker(new URL('./sqlite.worker.ts', import.meta.url), {
      type: 'module',
    }),
  );
  return createSqlProjectRepository({
    execute: (sql, parameters) =>
      callDatabase(database => database.execute(sql, parameters)).catch(
        rethrowSqliteError,
      ),
  });
}
