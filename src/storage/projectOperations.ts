import { createProjectIdentity } from '../document/projectIdentity';
import { createCopyName } from '../document/projectName';
import type { Project } from '../document/types';
import type {
  ProjectRepository,
  ProjectSummary,
} from '../services/projectRepository';
import type { Services } from '../services/services';
import { getThumbnailPath } from './thumbnailCache';

export async function loadProject(
  projects: ProjectRepository,
  id: string,
): Promise<Project> {
  const project = await projects.get(id);
  if (!project) {
    throw new Error('It has been deleted.');
  }
  return project;
}

export async function renameStoredProject(
  projects: ProjectRepository,
  id: string,
  name: string,
): Promise<void> {
  const project = await loadProject(projects, id);
  if (project.name !== name) {
    await projects.put({
      ...project,
      name,
      updatedAt: new Date().toISOString(),
    });
  }
}

export async function duplicateStoredProject(
  projects: ProjectRepository,
  id: string,
): Promise<void> {
  const project = await loadProject(projects, id);
  const existingNames = (await projects.list()).map(summary => summary.name);
  await projects.put({
    ...project,
    ...createProjectIdentity(),
    name: createCopyName(project.name, existingNames),
  });
}

export async function deleteStoredProject(
  { projects, files }: Pick<Services, 'projects' | 'files'>,
  summary: ProjectSummary,
): Promise<void> {
  await projects.delete(summary.id);
  // A thumbnail may have been rendered since `summary` was listed. A file that
  // cannot be deleted now is an orphan, which the next launch removes.
  const paths = [summary.thumbnailPath, getThumbnailPath(summary)];
  await Promise.allSettled(
    paths.filter(path => path !== null).map(path => files.deleteFile(path)),
  );
}
