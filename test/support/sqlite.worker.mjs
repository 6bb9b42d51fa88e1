import initSqlite from '@sqlite.org/sqlite-wasm';
import { parentPort } from 'node:worker_threads';

// Tests make statements fail on purpose, and each failure is also returned.
globalThis.sqlite3ApiConfig = { warn() {} };
const { oo1 } = await initSqlite();
let database;

parentPort.on('message', ({ shouldReset, sql, parameters }) => {
  if (shouldReset) {
    database?.close();
    database = new oo1.DB();
  }
  try {
    parentPort.postMessage({ rows: database.selectObjects(sql, parameters) });
  } catch (error) {
    parentPort.postMessage({ errorMessage: error.message });
  }
});
