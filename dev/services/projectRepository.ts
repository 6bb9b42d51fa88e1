import type { ProjectRepository } from '../../src/services/projectRepository';
import type { SqlDatabase } from '../../src/services/sqlDatabase';
import { createSqlProjectRepository } from '../../src/storage/sqlProjectRepository';
import { connectWorker } from './workerConnection';

/** The phone's repository and SQL, on SQLite compiled to WebAssembly. */
export function createBrowserProjectRepository(): ProjectRepository {
  const callDatabase = connectWorker<SqlDatabase>(
    new Worker(new URL('./sqlite.worker.ts', import.meta.url), {
      type: 'module',
    }),
  );
  return createSqlProjectRepository({
    execute: (sql, parameters) =>
      callDatabase(database => database.execute(sql, parameters)),
  });
}
