import * as v from 'valibot';
import { projectSchema } from '../document/schema';
import type { Project } from '../document/types';
import { hasNewerSchemaVersion } from '../document/upgradeProject';
import type { KeyValueStore } from '../services/keyValueStore';
import type { Services } from '../services/services';

// A draft is a copy of a project whose latest edit is not in the database yet.
// It is written synchronously, so it persists if the process ends before autosave.

const DRAFTS_KEY = 'projectDrafts';

const draftsSchema = v.fallback(
  v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.unknown())),
  {},
);

export type ProjectStorage = Pick<Services, 'projects' | 'keyValueStore'>;

export interface LoadedProject {
  project: Project;
  isSaved: boolean;
}

function readDrafts(storage: KeyValueStore): Record<string, unknown> {
  return v.parse(draftsSchema, storage.getItem(DRAFTS_KEY));
}

function setDraft(
  storage: KeyValueStore,
  id: string,
  draft?: Project,
): boolean {
  try {
    const drafts = { ...readDrafts(storage), [id]: draft };
    storage.setItem(DRAFTS_KEY, JSON.stringify(drafts));
    return true;
  } catch {
    // The draft is a second copy. A full disk is reported by the database write.
    return false;
  }
}

/** Returns false when the draft could not be stored. */
export function writeDraft(storage: KeyValueStore, project: Project): boolean {
  return setDraft(storage, project.id, project);
}

export function deleteDraft(storage: KeyValueStore, projectId: string): void {
  setDraft(storage, projectId);
}

/** Leaves out drafts of a newer schema version, which must stay untouched. */
export function listDraftIds(storage: KeyValueStore): string[] {
  const drafts = readDrafts(storage);
  return Object.keys(drafts).filter(id => !hasNewerSchemaVersion(drafts[id]));
}

/** Returns the newer of a project's draft and its database row, or null when it has neither. */
export async function loadLatestProject(
  { projects, keyValueStore }: ProjectStorage,
  projectId: string,
): Promise<LoadedProject | null> {
  const stored = await projects.get(projectId);
  const draft = v.safeParse(
    projectSchema,
    readDrafts(keyValueStore)[projectId],
  );
  if (
    draft.success &&
    (!stored || draft.output.updatedAt >= stored.updatedAt)
  ) {
    return { project: draft.output, isSaved: false };
  }
  return stored && { project: stored, isSaved: true };
}

/** Moves every draft into the database. A draft whose write fails is kept. */
export async function recoverDrafts(storage: ProjectStorage): Promise<void> {
  await Promise.allSettled(
    listDraftIds(storage.keyValueStore).map(async projectId => {
      const latest = await loadLatestProject(storage, projectId);
      if (latest && !latest.isSaved) {
        await storage.projects.put(latest.project);
      }
      deleteDraft(storage.keyValueStore, projectId);
    }),
  );
}
