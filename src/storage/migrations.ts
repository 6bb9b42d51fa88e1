import { NEWER_VERSION_HEADLINE } from '../document/errors';
import type { SqlDatabase } from '../services/sqlDatabase';
import { UserFacingError } from '../utils/errors';

/** The statements that raise the database's version by one. */
type Migration = string[];

/** Append only: index N takes a database from version N to N + 1. */
export const MIGRATIONS: Migration[] = [
  [
    `CREATE TABLE projects (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      loop_duration_sec REAL,
      revision INTEGER NOT NULL DEFAULT 1,
      thumbnail_path TEXT,
      project_json TEXT NOT NULL
    )`,
    // Covers the listing, which then reads none of the pages that hold JSON.
    `CREATE INDEX project_summaries ON projects (
      updated_at DESC, id, name, loop_duration_sec, revision, thumbnail_path
    )`,
  ],
];

async function readVersion(database: SqlDatabase): Promise<number> {
  const [row] = await database.execute('PRAGMA user_version');
  return Number(row?.user_version);
}

/** Applies the pending `migrations` in one transaction. Rejects a newer database. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations: Migration[],
): Promise<void> {
  await database.execute('BEGIN IMMEDIATE');
  try {
    const version = await readVersion(database);
    if (version > migrations.length) {
      throw new UserFacingError(
        NEWER_VERSION_HEADLINE,
        'Your designs were saved by a later release of Huefold and have been left untouched. Update the app to open them.',
      );
    }
    for (const statement of migrations.slice(version).flat()) {
      await database.execute(statement);
    }
    if (version < migrations.length) {
      await database.execute(`PRAGMA user_version = ${migrations.length}`);
    }
    await database.execute('COMMIT');
  } catch (error) {
    // ROLLBACK fails when SQLite has rolled back by itself, as on a full disk.
    await Promise.allSettled([database.execute('ROLLBACK')]);
    throw error;
  }
}
