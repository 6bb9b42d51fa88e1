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
  // By path. A read waits for its entry, which never rejects.
  const pendingWrites = new Map<string, Promise<unknown>>();

  async function readUri(path: string) {
    await pendingWrites.get(path);
    const uri = await files.getImageUri(path);
    if (uri !== null) {
      eviction.recordUse(path);
    }
    return uri;
  }

  function startWrite({ path, onWrite }: Thumbnail, bytes: Uint8Array) {
    const write = files.writeFile(path, bytes).then(onWrite);
    const removeEntry = () => pendingWrites.delete(path);
    pendingWrites.set(path, write.then(removeEntry, removeEntry));
    return write;
  }

  /** Resolves before `write` does, so the next render runs while the file is written. */
  async function renderIfAbsent(
    thumbnail: Thumbnail,
  ): Promise<{ write?: Promise<void> }> {
    // An earlier task for the same path may have written the file.
    const isAbsent = (await readUri(thumbnail.path)) === null;
    const request = isAbsent ? await thumbnail.loadRequest() : null;
    if (!request) {
      return {};
    }
    // Evicting alongside the render frees storage before the write, and delays nothing.
    const [bytes] = await Promise.all([
      renderer.renderImage(request, ENCODING),
      eviction.reserveFile(thumbnail.path),
    ]);
    return { write: startWrite(thumbnail, bytes) };
  }

  async function renderUri(thumbnail: Thumbnail, options?: TaskOptions) {
    const { write } = await enqueueTask(
      () => renderIfAbsent(thumbnail),
      options,
    );
    await write;
    return readUri(thumbnail.path);
  }

  return {
    loadUri: async (thumbnail, options) =>
      (await readUri(thumbnail.path)) ?? renderUri(thumbnail, options),
  };
}
