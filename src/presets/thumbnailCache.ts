import type { FrameRequest } from '../render/types';
import type { Services } from '../services/services';
import {
  createThumbnailRequest,
  THUMBNAIL_ENCODING,
} from '../storage/thumbnailRequest';
import { createTaskQueue } from '../utils/taskQueue';
import type { Preset } from './preset';

/** The height of a card's picture on a large phone at 3x, in pixels. */
const SHORT_EDGE = 576;

export interface ThumbnailCache {
  /** Renders the file if it is absent. Aborting drops a render that has not started. */
  getUri(preset: Preset, signal: AbortSignal): Promise<string>;
  /** Moves these presets to the front of the render queue. */
  setVisibleIds(presetIds: string[]): void;
  /** Deletes every file that is not the current thumbnail of one of `presets`. */
  deleteOutdatedFiles(presets: readonly Preset[]): Promise<void>;
}

function createRequest({ projectTemplate }: Preset): FrameRequest {
  return createThumbnailRequest(projectTemplate, SHORT_EDGE);
}

/** 32-bit FNV-1a. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(16);
}

/** The path changes with the design, the thumbnail's size and its encoding. */
function getThumbnailPath(preset: Preset): string {
  const hash = hashText(
    JSON.stringify([createRequest(preset), THUMBNAIL_ENCODING]),
  );
  return `presetThumbnails/${preset.id}-${hash}.jpg`;
}

export function createThumbnailCache({
  files,
  renderer,
}: Pick<Services, 'files' | 'renderer'>): ThumbnailCache {
  const enqueueTask = createTaskQueue();
  let visibleIds: string[] = [];

  async function renderFile(preset: Preset, path: string): Promise<string> {
    const bytes = await renderer.renderImage(
      createRequest(preset),
      THUMBNAIL_ENCODING,
    );
    await files.writeFile(path, bytes);
    const uri = await files.getImageUri(path);
    if (uri === null) {
      throw new Error(`${path} is absent after writing`);
    }
    return uri;
  }

  return {
    async getUri(preset, signal) {
      const path = getThumbnailPath(preset);
      const cachedUri = await files.getImageUri(path);
      if (cachedUri !== null) {
        return cachedUri;
      }
      return enqueueTask(
        // An earlier task for the same preset may have written the file.
        async () => (await files.getImageUri(path)) ?? renderFile(preset, path),
        { signal, isUrgent: () => visibleIds.includes(preset.id) },
      );
    },

    setVisibleIds(presetIds) {
      visibleIds = presetIds;
    },

    async deleteOutdatedFiles(presets) {
      const paths = await files.listFiles('presetThumbnails');
      const currentPaths = new Set(presets.map(getThumbnailPath));
      const outdatedPaths = paths.filter(path => !currentPaths.has(path));
      await Promise.all(outdatedPaths.map(path => files.deleteFile(path)));
    },
  };
}
