import initSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type {
  SqlDatabase,
  SqlRow,
  SqlValue,
} from '../../src/services/sqlDatabase';
import { getErrorMessage } from '../../src/utils/errors';
import { createTaskQueue } from '../../src/utils/taskQueue';
import { isDomException } from './domException';
import { openDatabaseFile } from './sqliteFile';

// The pool returns SQLITE_IOERR for every file error, and only logs the cause.
let loggedValues: unknown[] = [];
Object.assign(globalThis, {
  sqlite3ApiConfig: {
    warn: console.debug,
    error: (...values: unknown[]) => loggedValues.push(...values),
  },
});

const sqliteModule = initSqlite();
const enqueueTask = createTaskQueue();
let database: Database | undefined;

/** Rejects with an error whose `name` is the primary result code, since Comlink drops its class. */
async function executeStatement(sql: string, parameters?: SqlValue[]) {
  const sqlite = await sqliteModule;
  loggedValues = [];
  try {
    database ??= await openDatabaseFile(sqlite);
    return database.selectObjects(sql, parameters) as SqlRow[];
  } catch (cause) {
    const error = new Error(getErrorMessage(cause));
    if (
      [cause, ...loggedValues].some(value =>
        isDomException(value, 'QuotaExceededError'),
      )
    ) {
      error.name = 'SQLITE_FULL';
    } else if (cause instanceof sqlite.SQLite3Error) {
      error.name = sqlite.capi.sqlite3_js_rc_str(cause.resultCode & 0xff);
    }
    throw error;
  }
}

expose({
  execute: (sql, parameters) =>
    enqueueTask(() => executeStatement(sql, parameters)),
} satisfies SqlDatabase);
