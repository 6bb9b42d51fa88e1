import initSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type {
  SqlDatabase,
  SqlRow,
  SqlValue,
} from '../../src/services/sqlDatabase';
import { createTaskQueue } from '../../src/utils/taskQueue';
import { openDatabaseFile } from './sqliteFile';

// SQLite logs each failure that it also throws, and warns that a VFS other than
// the pool needs cross-origin isolation.
Object.assign(globalThis, {
  sqlite3ApiConfig: { warn: console.debug, error: console.debug },
});

const sqliteModule = initSqlite();
const enqueueTask = createTaskQueue();
let database: Database | undefined;

async function executeStatement(sql: string, parameters?: SqlValue[]) {
  const sqlite = await sqliteModule;
  try {
    database ??= await openDatabaseFile(sqlite);
    return database.selectObjects(sql, parameters) as SqlRow[];
  } catch (error) {
    // Comlink keeps an error's name, but not its class or result code.
    if (error instanceof sqlite.SQLite3Error) {
      const primaryResultCode = error.resultCode & 0xff;
      error.name = sqlite.capi.sqlite3_js_rc_str(primaryResultCode);
    }
    throw error;
  }
}

expose({
  execute: (sql, parameters) =>
    enqueueTask(() => executeStatement(sql, parameters)),
} satisfies SqlDatabase);
