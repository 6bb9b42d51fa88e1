export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. Statements run one at a time, in call order. */
export interface SqlDatabase {
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
}
