import type { ProjectRepository } from '../../src/services/projectRepository';
import type { SqlDatabase } from '../../src/services/sqlDatabase';
import { createSqlProjectRepository } from '../../src/storage/sqlProjectRepository';
import type { SqlRequest, SqlResponse } from './sqlite.worker';

function createWorkerDatabase(): SqlDatabase {
  const worker = new Worker(new URL('./sqlite.worker.ts', import.meta.url), {
    type: 'module',
  });
  // The worker responds in request order.
  const pendingCallbacks: ((response: SqlResponse) => void)[] = [];
  let failure: SqlResponse | null = null;

  worker.addEventListener('message', (event: MessageEvent<SqlResponse>) =>
    pendingCallbacks.shift()?.(event.data),
  );
  worker.addEventListener('error', () => {
    failure = { errorMessage: 'The database has stopped. Reload the page.' };
    for (const callback of pendingCallbacks.splice(0)) {
      callback(failure);
    }
  });

  const sendRequest = (request: SqlRequest) =>
    new Promise<SqlResponse>(resolve => {
      worker.postMessage(request);
      pendingCallbacks.push(resolve);
    });

  return {
    async execute(sql, parameters) {
      const response = failure ?? (await sendRequest({ sql, parameters }));
      if ('errorMessage' in response) {
        throw new Error(response.errorMessage);
      }
      return response.rows;
    },
  };
}

/** The phone's repository and SQL, on SQLite compiled to WebAssembly. */
export function createBrowserProjectRepository(): ProjectRepository {
  return createSqlProjectRepository(createWorkerDatabase());
}
