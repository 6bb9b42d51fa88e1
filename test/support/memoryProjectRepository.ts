import type { ProjectRepository } from '../../src/services/projectRepository';

export function createMemoryProjectRepository(): ProjectRepository {
  const rowsById = new Map();

  return {
    async get(id) {
      const row = rowsById.get(id);
      return row
        ? { ...JSON.parse(row.json), thumbnailPath: row.summary.thumbnailPath }
        : null;
    },
    async put(project) {
      const { id, name, updatedAt, motion } = project;
      const previous = rowsById.get(id)?.summary;
      const summary = {
        id,
        name,
        updatedAt,
        loopDurationSec: motion.enabled ? motion.durationSec : null,
        revision: (previous?.revision ?? 0) + 1,
        thumbnailPath: previous?.thumbnailPath ?? null,
      };
      rowsById.set(id, { summary, json: JSON.stringify(project) });
    },
    async list() {
      return [...rowsById.values()]
        .map(row => row.summary)
        .sort((first, second) =>
          second.updatedAt.localeCompare(first.updatedAt),
        );
    },
    async delete(id) {
      rowsById.delete(id);
    },
    async setThumbnail(id, revision, thumbnailPath) {
      const row = rowsById.get(id);
      if (row?.summary.revision !== revision) {
        return false;
      }
      row.summary = { ...row.summary, thumbnailPath };
      return true;
    },
  };
}
