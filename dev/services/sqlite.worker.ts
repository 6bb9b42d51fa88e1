import { expose } from 'comlink';
import { createTaskQueue } from '../../src/utils/taskQueue';
import type { SqlDatabase, SqlRow } from '../../src/services/sqlDatabase';
import {
  handoverChannel,
  openConnection,
  type Connection,
} from './sqliteConnection';

const enqueueTask = createTaskQueue();
let connection: Connection | null = null;

async function closeIdleConnection() {
  if (connection && !connection.isInTransaction()) {
    connection.close();
    connection = null;
  }
}

const database: SqlDatabase = {
  execute: (sql, parameters) =>
    enqueueTask(async () => {
      connection ??= await openConnection();
      return connection.database.selectObjects(sql, parameters) as SqlRow[];
    }),
};

handoverChannel.addEventListener('message', () =>
  enqueueTask(closeIdleConnection),
);
expose(database);
