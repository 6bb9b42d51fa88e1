import type { SqlRow, SqlValue } from '../../src/services/sqlDatabase';
import { getErrorMessage } from '../../src/utils/errors';
import {
  handoverChannel,
  openConnection,
  type Connection,
} from './sqliteConnection';

export interface SqlRequest {
  sql: string;
  parameters?: SqlValue[];
}

export type SqlResponse = { rows: SqlRow[] } | { errorMessage: string };

let connection: Connection | null = null;
let taskQueue = Promise.resolve();

async function executeRequest(request: SqlRequest): Promise<SqlResponse> {
  try {
    connection ??= await openConnection();
    const { sql, parameters } = request;
    const rows = connection.database.selectObjects(sql, parameters);
    return { rows: rows as SqlRow[] };
  } catch (error) {
    return { errorMessage: getErrorMessage(error) };
  }
}

function closeIdleConnection() {
  if (connection && !connection.isInTransaction()) {
    connection.close();
    connection = null;
  }
}

self.addEventListener('message', (event: MessageEvent<SqlRequest>) => {
  taskQueue = taskQueue.then(async () =>
    self.postMessage(await executeRequest(event.data)),
  );
});

handoverChannel.addEventListener('message', () => {
  taskQueue = taskQueue.then(closeIdleConnection);
});
