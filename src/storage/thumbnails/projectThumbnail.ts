import type { Design } from '../../document/types';
import type { FrameRequest } from '../../render/types';
import type { ProjectSummary } from '../../services/projectRepository';
import type { Services } from '../../services/services';
import { createThumbnailPath, type Thumbnail } from './thumbnailCache';
import { createThumbnailRequest } from './thumbnailRequest';

const THUMBNAIL_EDGE = 512;

type ThumbnailStorage = Pick<Services, 'projects' | 'files'>;

/** A revision identifies the design, so a cached picture is found without parsing the project. */
export function getThumbnailPath({ id, revision }: ProjectSummary): string {
  return createThumbnailPath('thumbnails', `${id}-${revision}`);
}

/** Requests the central square, which is the part that a card shows. */
function createSquareRequest(design: Design): FrameRequest {
  const request = createThumbnailRequest(design, THUMBNAIL_EDGE);
  const region = {
    x: Math.floor((request.size.width - THUMBNAIL_EDGE) / 2),
    y: Math.floor((request.size.height - THUMBNAIL_EDGE) / 2),
    width: THUMBNAIL_EDGE,
    height: THUMBNAIL_EDGE,
  };
  return { ...request, region };
}

/**
 * Describes the picture of `summary.revision`, which replaces the project's previous
 * file. It loads as null when the project has since been changed or deleted.
 */
export function createProjectThumbnail(
  { projects, files }: ThumbnailStorage,
  summary: ProjectSummary,
): Thumbnail {
  const { id, revision, thumbnailPath: previousPath } = summary;
  const path = getThumbnailPath(summary);
  return {
    path,
    async loadRequest() {
      const project = await projects.get(id);
      return project && createSquareRequest(project);
    },
    async onWrite() {
      if (!(await projects.setThumbnail(id, revision, path))) {
        await files.deleteFile(path);
      } else if (previousPath !== null && previousPath !== path) {
        await files.deleteFile(previousPath);
      }
    },
  };
}

/** Deletes the files that are neither a project's current picture nor its last recorded one. */
export async function deleteOrphanThumbnails({
  projects,
  files,
}: ThumbnailStorage): Promise<void> {
  const paths = await files.listFiles('thumbnails');
  const summaries = await projects.list();
  const usedPaths = new Set(
    summaries.flatMap(summary => [
      summary.thumbnailPath,
      getThumbnailPath(summary),
    ]),
  );
  const orphanPaths = paths.filter(path => !usedPaths.has(path));
  await Promise.all(orphanPaths.map(path => files.deleteFile(path)));
}
