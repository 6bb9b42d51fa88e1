import { version } from '../../../package.json';
import type { FrameRequest } from '../../render/types';
import type { ImageEncoding } from '../../services/backgroundRenderer';
import type { Services } from '../../services/services';
import { createTaskQueue, type TaskOptions } from '../../utils/taskQueue';
import { createFileEviction } from './fileEviction';

const ENCODING: ImageEncoding = { format: 'jpeg', quality: 92 };

/** Any release may draw a design differently, so it reads only its own files. */
const FILE_SUFFIX = `-${version}.jpg`;

/** About ten shapes or palettes of the whole library. A project keeps one file, uncounted. */
export const MAX_PRESET_THUMBNAIL_COUNT = 1000;

export interface Thumbnail {
  /** From `createThumbnailPath`. */
  path: string;
  /** Called only when the file is absent. Null skips the render. */
  loadRequest(): Promise<FrameRequest | null>;
  /** Called once the file is written, even if its load has been aborted. */
  onWrite?(): Promise<void>;
}

export interface ThumbnailCache {
  /**
   * Returns a URI for `<Image>`, rendering the file when it is absent. Returns null
   * when `loadRequest` skipped the render or `onWrite` deleted the file.
   */
  loadUri(thumbnail: Thumbnail, options?: TaskOptions): Promise<string | null>;
}

/**
 * `contentKey` must change whenever the picture does. A path therefore always holds
 * the same picture, which image views rely on, since they cache by URI.
 */
export function createThumbnailPath(
  directory: 'thumbnails' | 'presetThumbnails',
  contentKey: string,
): string {
  return `${directory}/${contentKey}${FILE_SUFFIX}`;
}

export function createThumbnailCache({
  files,
  renderer,
}: Pick<Services, 'files' | 'renderer'>): ThumbnailCache {
  const enqueueTask = createTaskQueue();
  const eviction = createFileEviction(files, {
    directory: 'presetThumbnails',
    maxFileCount: MAX_PRESET_THUMBNAIL_COUNT,
    isObsolete: path => !path.endsWith(FILE_SUFFIX),
  });

  async function renderFile({ path, loadRequest, onWrite }: Thumbnail) {
    const request = await loadRequest();
    if (!request) {
      return null;
    }
    // Evicting alongside the render frees storage before the write, and delays nothing.
    const [bytes] = await Promise.all([
      renderer.renderImage(request, ENCODING),
      eviction.reserveFile(path),
    ]);
    await files.writeFile(path, bytes);
    await onWrite?.();
    return files.getImageUri(path);
  }

  async function readUri(path: string) {
    const uri = await files.getImageUri(path);
    if (uri !== null) {
      eviction.recordUse(path);
    }
    return uri;
  }

  return {
    loadUri: async (thumbnail, options) =>
      (await readUri(thumbnail.path)) ??
      enqueueTask(
        // An earlier task for the same path may have written the file.
        async () => (await readUri(thumbnail.path)) ?? renderFile(thumbnail),
        options,
      ),
  };
}
