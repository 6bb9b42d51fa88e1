import path from 'node:path';
import { Worker } from 'node:worker_threads';

/**
 * Starts real SQLite for a test file, in a worker because Jest cannot load its
 * ES module. Returns a function that opens a new database, seeded by `script`.
 */
export function startSqlite() {
  const pendingCalls = [];
  let worker;

  beforeAll(() => {
    worker = new Worker(path.join(__dirname, 'sqlite.worker.mjs'));
    worker.on('message', ({ rows, errorMessage }) => {
      const { resolve, reject } = pendingCalls.shift();
      return rows ? resolve(rows) : reject(new Error(errorMessage));
    });
  });
  afterAll(() => worker.terminate());

  const sendRequest = request =>
    new Promise((resolve, reject) => {
      pendingCalls.push({ resolve, reject });
      worker.postMessage(request);
    });

  return async function openDatabase(script = 'SELECT 1') {
    await sendRequest({ shouldReset: true, sql: script });
    return { execute: (sql, parameters?) => sendRequest({ sql, parameters }) };
  };
}
