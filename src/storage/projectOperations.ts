import { createProjectIdentity } from '../document/projectIdentity';
import { createCopyName } from '../document/projectName';
import type { Project } from '../document/types';
import { writeDocumentFile } from '../export/documentFiles';
import type { ProjectSummary } from '../services/projectRepository';
import type { Services } from '../services/services';
import { ClassifiedError } from '../utils/errors';
import {
  deleteDraft,
  loadLatestProject,
  type ProjectStorage,
} from './projectDrafts';
import { runWithStorageReserve } from './storageReserve';
import { getThumbnailPath } from './thumbnails/projectThumbnail';

export async function loadProject(
  storage: ProjectStorage,
  id: string,
): Promise<Project> {
  const latest = await loadLatestProject(storage, id);
  if (!latest) {
    throw new ClassifiedError(
      `No project has the id ${id}`,
      'It has been deleted.',
    );
  }
  return latest.project;
}

export async function renameStoredProject(
  storage: ProjectStorage,
  id: string,
  name: string,
): Promise<void> {
  const project = await loadProject(storage, id);
  if (project.name !== name) {
    await storage.projects.put({
      ...project,
      name,
      updatedAt: new Date().toISOString(),
    });
  }
}

/** Stores `project` as a new project, and returns the name that it was given. */
export async function storeProjectCopy(
  { projects }: ProjectStorage,
  project: Project,
): Promise<string> {
  const existingNames = (await projects.list()).map(summary => summary.name);
  const name = createCopyName(project.name, existingNames);
  await projects.put({ ...project, ...createProjectIdentity(), name });
  return name;
}

export async function duplicateStoredProject(
  storage: ProjectStorage,
  id: string,
): Promise<void> {
  await storeProjectCopy(storage, await loadProject(storage, id));
}

/** Writes `project` as a document, also on a full device. Returns its `FileStore` path. */
export function exportProjectDocument(
  services: Pick<Services, 'files' | 'renderer' | 'keyValueStore'>,
  project: Project,
): Promise<string> {
  return runWithStorageReserve(services.files, () =>
    writeDocumentFile(services, project),
  );
}

export async function deleteStoredProject(
  { projects, keyValueStore, files }: ProjectStorage & Pick<Services, 'files'>,
  summary: ProjectSummary,
): Promise<void> {
  await runWithStorageReserve(files, () => projects.delete(summary.id));
  deleteDraft(keyValueStore, summary.id);
  // A thumbnail may have been rendered since `summary` was listed. A file that
  // cannot be deleted now is an orphan, which the next launch removes.
  const paths = [summary.thumbnailPath, getThumbnailPath(summary)];
  await Promise.allSettled(
    paths.filter(path => path !== null).map(path => files.deleteFile(path)),
  );
}
