import type { Design } from '../document/types';
import type { FrameRequest } from '../render/types';
import type { ProjectSummary } from '../services/projectRepository';
import type { Services } from '../services/services';
import { createTaskQueue } from '../utils/taskQueue';
import { createThumbnailRequest, THUMBNAIL_ENCODING } from './thumbnailRequest';

const THUMBNAIL_EDGE = 512;

export interface ThumbnailCache {
  /**
   * Returns the picture of `summary.revision`, rendering it when it is missing.
   * Returns null when the project has since been changed or deleted.
   */
  loadUri(
    summary: ProjectSummary,
    signal?: AbortSignal,
  ): Promise<string | null>;
  /** Deletes the files that no project refers to. */
  deleteOrphans(): Promise<void>;
}

/** Each revision has its own file name, because image views cache by URI. */
export function getThumbnailPath({ id, revision }: ProjectSummary): string {
  return `thumbnails/${id}-${revision}.jpg`;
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

export function createThumbnailCache({
  projects,
  files,
  renderer,
}: Pick<Services, 'projects' | 'files' | 'renderer'>): ThumbnailCache {
  // One queue, so the orphan scan cannot run between a file's write and its row's update.
  const enqueueTask = createTaskQueue();

  async function renderThumbnail(
    summary: ProjectSummary,
    signal?: AbortSignal,
  ) {
    const project = await projects.get(summary.id);
    if (!project) {
      return null;
    }
    const path = getThumbnailPath(summary);
    const bytes = await renderer.renderImage(
      createSquareRequest(project),
      THUMBNAIL_ENCODING,
      { signal },
    );
    await files.writeFile(path, bytes);
    if (!(await projects.setThumbnail(summary.id, summary.revision, path))) {
      await files.deleteFile(path);
      return null;
    }
    if (summary.thumbnailPath !== null && summary.thumbnailPath !== path) {
      await files.deleteFile(summary.thumbnailPath);
    }
    return files.getImageUri(path);
  }

  async function deleteOrphanFiles() {
    const paths = await files.listFiles('thumbnails');
    const summaries = await projects.list();
    const usedPaths = new Set(summaries.map(summary => summary.thumbnailPath));
    const orphanPaths = paths.filter(path => !usedPaths.has(path));
    await Promise.all(orphanPaths.map(path => files.deleteFile(path)));
  }

  return {
    async loadUri(summary, signal) {
      const path = getThumbnailPath(summary);
      const storedUri =
        summary.thumbnailPath === path ? await files.getImageUri(path) : null;
      return (
        storedUri ??
        enqueueTask(() => renderThumbnail(summary, signal), { signal })
      );
    },
    deleteOrphans: () => enqueueTask(deleteOrphanFiles),
  };
}
