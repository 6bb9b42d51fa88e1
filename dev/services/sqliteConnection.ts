import initSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { getDirectoryHandle } from './opfsPaths';

const POOL_DIRECTORY = 'database';
const DATABASE_FILE = '/huefold.sqlite';
const LOCK_NAME = 'huefold-database';
const RETRY_INTERVAL_MS = 50;
const HANDOVER_TIMEOUT_MS = 15_000;
const BUSY_MESSAGE =
  'Another Huefold tab is using your designs. Close it, then try again.';

export interface Connection {
  database: Database;
  isInTransaction(): boolean;
  close(): void;
}

/** Carries one tab's request that the others close their connections. */
export const handoverChannel = new BroadcastChannel(LOCK_NAME);

// SQLite warns that a VFS other than the pool needs cross-origin isolation.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });
const sqliteModule = initSqlite();

/** Resolves to the function that releases the lock. */
function acquireLock(signal: AbortSignal): Promise<() => void> {
  const requestHandover = () => handoverChannel.postMessage(null);
  const timer = setInterval(requestHandover, RETRY_INTERVAL_MS);
  return new Promise<() => void>((resolve, reject) => {
    const holdLock = () => new Promise<void>(release => resolve(release));
    navigator.locks
      .request(LOCK_NAME, { signal }, holdLock)
      .catch(cause => reject(new Error(BUSY_MESSAGE, { cause })));
  }).finally(() => clearInterval(timer));
}

async function assertFilesUnlocked(directory: FileSystemDirectoryHandle) {
  for await (const handle of directory.values()) {
    if (handle.kind === 'directory') {
      await assertFilesUnlocked(handle);
    } else {
      // The DOM typings lack this worker-only method.
      const file = handle as FileSystemFileHandle & {
        createSyncAccessHandle(): Promise<{ close(): void }>;
      };
      (await file.createSyncAccessHandle()).close();
    }
  }
}

/**
 * A reloaded page's worker can lose its lock before its file handles close, and
 * the pool deletes its directory when it fails to open a file.
 */
async function waitForUnlockedFiles(signal: AbortSignal): Promise<void> {
  const directory = await getDirectoryHandle(POOL_DIRECTORY);
  try {
    await assertFilesUnlocked(directory);
  } catch (cause) {
    if (signal.aborted) {
      throw new Error(BUSY_MESSAGE, { cause });
    }
    await new Promise(resolve => setTimeout(resolve, RETRY_INTERVAL_MS));
    await waitForUnlockedFiles(signal);
  }
}

/** Opens the database file, which one tab at a time may hold. */
export async function openConnection(): Promise<Connection> {
  const { installOpfsSAHPoolVfs, capi } = await sqliteModule;
  const timeout = AbortSignal.timeout(HANDOVER_TIMEOUT_MS);
  const releaseLock = await acquireLock(timeout);
  try {
    await waitForUnlockedFiles(timeout);
    const pool = await installOpfsSAHPoolVfs({ directory: POOL_DIRECTORY });
    await pool.unpauseVfs();
    const database = new pool.OpfsSAHPoolDb(DATABASE_FILE);
    return {
      database,
      isInTransaction: () =>
        capi.sqlite3_txn_state(database, 'main') !== capi.SQLITE_TXN_NONE,
      close() {
        database.close();
        pool.pauseVfs();
        releaseLock();
      },
    };
  } catch (error) {
    releaseLock();
    throw error;
  }
}
