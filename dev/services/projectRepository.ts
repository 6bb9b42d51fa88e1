import { StorageFullError } from '../../src/services/fileStore';
import type { ProjectRepository } from '../../src/services/projectRepository';
import {
  CorruptDatabaseError,
  type SqlDatabase,
} from '../../src/services/sqlDatabase';
import { createSqlProjectRepository } from '../../src/storage/sqlProjectRepository';
import { connectWorker } from './workerConnection';

/** The worker names each error after its SQLite result code. */
function rethrowSqliteError(error: Error): never {
  switch (error.name) {
    case 'SQLITE_FULL':
      throw new StorageFullError(error.message);
    case 'SQLITE_CORRUPT':
    case 'SQLITE_NOTADB':
      throw new CorruptDatabaseError(error.message);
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
