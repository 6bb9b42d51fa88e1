import * as v from 'valibot';
import { projectSchema } from '../document/schema';
import type { Project } from '../document/types';
import {
  hasNewerSchemaVersion,
  SCHEMA_VERSION,
} from '../document/upgradeProject';
import {
  UnreadableProjectError,
  type ProjectRepository,
  type ProjectSummary,
} from '../services/projectRepository';
import type { SqlDatabase, SqlRow, SqlValue } from '../services/sqlDatabase';
import { MIGRATIONS, migrateDatabase } from './migrations';

const SELECT_PROJECT =
  'SELECT project_json, thumbnail_path FROM projects WHERE id = ?';

const UPSERT_PROJECT = `
  INSERT INTO projects (id, name, created_at, updated_at, loop_duration_sec, project_json)
  VALUES (?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET
    name = excluded.name,
    updated_at = excluded.updated_at,
    loop_duration_sec = excluded.loop_duration_sec,
    project_json = excluded.project_json,
    revision = revision + 1`;

const SELECT_SUMMARIES = `
  SELECT id, name, updated_at, loop_duration_sec, revision, thumbnail_path
  FROM projects ORDER BY updated_at DESC, id`;

const DELETE_PROJECT = 'DELETE FROM projects WHERE id = ?';

const UPDATE_THUMBNAIL = `
  UPDATE projects SET thumbnail_path = ?
  WHERE id = ? AND revision = ? RETURNING id`;

const jsonSchema = v.fallback(v.pipe(v.string(), v.parseJson()), null);

const readOptionalText = (value?: SqlValue) =>
  typeof value === 'string' ? value : null;

const readOptionalNumber = (value?: SqlValue) =>
  typeof value === 'number' ? value : null;

function readSummary(row: SqlRow): ProjectSummary {
  return {
    id: String(row.id),
    name: String(row.name),
    updatedAt: String(row.updated_at),
    loopDurationSec: readOptionalNumber(row.loop_duration_sec),
    revision: Number(row.revision),
    thumbnailPath: readOptionalText(row.thumbnail_path),
  };
}

function readProject(row: SqlRow): Project {
  const fields = v.parse(jsonSchema, row.project_json);
  if (hasNewerSchemaVersion(fields)) {
    throw new UnreadableProjectError(
      `schemaVersion is above ${SCHEMA_VERSION}`,
      'It was saved by a later release of Huefold. Update the app to open it.',
    );
  }
  const result = v.safeParse(projectSchema, fields);
  if (!result.success) {
    throw new UnreadableProjectError(v.summarize(result.issues));
  }
  return {
    ...result.output,
    thumbnailPath: readOptionalText(row.thumbnail_path),
  };
}

/** The database is migrated by the first operation, or by the next if that fails. */
export function createSqlProjectRepository(
  database: SqlDatabase,
): ProjectRepository {
  let migration: Promise<void> | null = null;

  async function executeStatement(sql: string, parameters?: SqlValue[]) {
    migration ??= migrateDatabase(database, MIGRATIONS).catch(error => {
      migration = null;
      throw error;
    });
    await migration;
    return database.execute(sql, parameters);
  }

  return {
    async get(id) {
      const [row] = await executeStatement(SELECT_PROJECT, [id]);
      return row ? readProject(row) : null;
    },
    async put(project) {
      await executeStatement(UPSERT_PROJECT, [
        project.id,
        project.name,
        project.createdAt,
        project.updatedAt,
        project.motion.enabled ? project.motion.durationSec : null,
        JSON.stringify({ ...project, thumbnailPath: null }),
      ]);
    },
    async list() {
      return (await executeStatement(SELECT_SUMMARIES)).map(readSummary);
    },
    async delete(id) {
      await executeStatement(DELETE_PROJECT, [id]);
    },
    async setThumbnail(id, revision, path) {
      const parameters = [path, id, revision];
      return (await executeStatement(UPDATE_THUMBNAIL, parameters)).length > 0;
    },
  };
}
