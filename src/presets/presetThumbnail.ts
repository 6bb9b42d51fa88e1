import type { Design } from '../document/types';
import {
  createThumbnailPath,
  type Thumbnail,
} from '../storage/thumbnails/thumbnailCache';
import { createThumbnailRequest } from '../storage/thumbnails/thumbnailRequest';
import type { Preset } from './preset';

/** The height of a card's picture on a large phone at 3x, in pixels. */
const SHORT_EDGE = 576;

/** Keys, at any depth, that differ between two copies of one design. */
const IDENTITY_KEYS = new Set(['id', 'name', 'createdAt', 'updatedAt']);

/** 32-bit FNV-1a of the design's JSON. */
function hashDesign(design: Design): string {
  const text = JSON.stringify(design, (key, value: unknown) =>
    IDENTITY_KEYS.has(key) ? undefined : value,
  );
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(16);
}

/** Each shape or palette of `projectTemplate` has a file of its own. */
export function createPresetThumbnail({
  id,
  projectTemplate,
}: Preset): Thumbnail {
  return {
    path: createThumbnailPath(
      'presetThumbnails',
      `${id}-${hashDesign(projectTemplate)}`,
    ),
    loadRequest: async () =>
      createThumbnailRequest(projectTemplate, SHORT_EDGE),
  };
}
