import { open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { SqlDatabase, SqlRow } from '../services/sqlDatabase';

const DATABASE_FILE_NAME = 'huefold.sqlite';

/** Keeps SQLite's default rollback journal, which syncs every commit to storage. */
export function createSqlDatabase(): SqlDatabase {
  let connection: NitroSQLiteConnection | undefined;
  return {
    async execute(sql, parameters) {
      // Opened on first use, so that a failure rejects a call and can be retried.
      connection ??= open({ name: DATABASE_FILE_NAME });
      const { rows } = await connection.executeAsync<SqlRow>(sql, parameters);
      return rows._array;
    },
  };
}
