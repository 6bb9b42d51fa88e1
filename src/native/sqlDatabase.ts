import { open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import {
  CorruptDatabaseError,
  type SqlDatabase,
  type SqlRow,
} from '../services/sqlDatabase';
import { getErrorMessage } from '../utils/errors';
import { throwIfStorageIsFull } from './nativeErrors';

const DATABASE_FILE_NAME = 'huefold.sqlite';

function isDatabaseCorrupt(
  connection: NitroSQLiteConnection,
): Promise<boolean> {
  return connection.executeAsync<SqlRow>('PRAGMA quick_check(1)').then(
    ({ rows }) => rows._array[0]?.quick_check !== 'ok',
    // The check itself fails when the file's header or schema is unreadable.
    () => true,
  );
}

/** Keeps SQLite's default rollback journal, which syncs every commit to storage. */
export function createSqlDatabase(): SqlDatabase {
  let connection: NitroSQLiteConnection | undefined;
  return {
    async execute(sql, parameters) {
      try {
        // Opened on first use, so that a failure rejects a call and can be retried.
        connection ??= open({ name: DATABASE_FILE_NAME });
        const { rows } = await connection.executeAsync<SqlRow>(sql, parameters);
        return rows._array;
      } catch (cause) {
        // The library drops SQLite's result code, so the cause is measured.
        await throwIfStorageIsFull(cause);
        if (connection && (await isDatabaseCorrupt(connection))) {
          throw new CorruptDatabaseError(getErrorMessage(cause), { cause });
        }
        throw cause;
      }
    },
  };
}
