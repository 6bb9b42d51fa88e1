import { ClassifiedError, type ErrorOptions } from '../utils/errors';

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** Raised for SQLITE_CORRUPT and SQLITE_NOTADB. */
export class CorruptDatabaseError extends ClassifiedError {
  constructor(message: string, options?: ErrorOptions) {
    super(
      message,
      'The file that holds your designs is damaged. It has been left untouched.',
      options,
    );
  }
}

/** One SQLite connection. Statements run one at a time, in call order. */
export interface SqlDatabase {
  /** Rejects with `StorageFullError` or `CorruptDatabaseError` where one applies. */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
}
