import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { isDomException } from './domException';

const DATABASE_PATH = '/huefold.sqlite';
const RETRY_INTERVAL_MS = 50;
const UNLOCK_TIMEOUT_MS = 15_000;
const JOURNAL_BYTE_COUNT = 256 * 1024;

const POOL_OPTIONS = {
  directory: 'database',
  // By default the pool deletes its directory when it fails to open a file.
  preserveOnInitFailure: true,
  forceReinitIfPreviouslyFailed: true,
};

/** A closed page's worker can hold its file handles after the page has lost the app lock. */
async function installPool(sqlite: Sqlite3Static) {
  const timeout = AbortSignal.timeout(UNLOCK_TIMEOUT_MS);
  for (;;) {
    try {
      return await sqlite.installOpfsSAHPoolVfs(POOL_OPTIONS);
    } catch (error) {
      const isLocked = isDomException(error, 'NoModificationAllowedError');
      if (!isLocked || timeout.aborted) {
        throw error;
      }
      await new Promise(resolve => setTimeout(resolve, RETRY_INTERVAL_MS));
    }
  }
}

/** Rewriting a padding row grows the journal to the row's size. */
function growJournal(database: Database): void {
  try {
    database.exec(`
      CREATE TABLE IF NOT EXISTS padding AS SELECT zeroblob(${JOURNAL_BYTE_COUNT}) AS bytes;
      UPDATE padding SET bytes = randomblob(${JOURNAL_BYTE_COUNT});
      DROP TABLE padding`);
  } catch {
    // Storage is already full, and the database is still readable.
  }
}

/**
 * The journal keeps its size between transactions, so a delete needs no quota.
 * On a nearly full disk, Chromium grants none even after files are deleted.
 */
export async function openDatabaseFile(
  sqlite: Sqlite3Static,
): Promise<Database> {
  const pool = await installPool(sqlite);
  const database = new pool.OpfsSAHPoolDb(DATABASE_PATH);
  database.exec('PRAGMA journal_mode = PERSIST');
  if (!pool.getFileNames().includes(`${DATABASE_PATH}-journal`)) {
    growJournal(database);
  }
  return database;
}
