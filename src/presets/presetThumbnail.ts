import {
  createThumbnailPath,
  type Thumbnail,
} from '../storage/thumbnails/thumbnailCache';
import { createThumbnailRequest } from '../storage/thumbnails/thumbnailRequest';
import { applyLibraryView, type LibraryView } from './libraryView';
import type { Preset } from './preset';

/** In pixels. They are few, so that most changes of layout keep a card's file. */
const SHORT_EDGES = [384, 480, 576, 768, 1080];
const MAX_UPSCALE = 1.2;

/** Keys, at any depth, that differ between two copies of one design. */
const IDENTITY_KEYS = new Set(['id', 'name', 'createdAt', 'updatedAt']);

/** 32-bit FNV-1a of the JSON of `content`. */
function hashContent(content: unknown): string {
  const text = JSON.stringify(content, (key, value: unknown) =>
    IDENTITY_KEYS.has(key) ? undefined : value,
  );
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(16);
}

/** Returns the short edge to render for a picture whose own is `displayedEdge` pixels. */
export function selectShortEdge(displayedEdge: number): number {
  return (
    SHORT_EDGES.find(edge => edge * MAX_UPSCALE >= displayedEdge) ??
    Math.max(...SHORT_EDGES)
  );
}

/**
 * Each shape, palette and size has a file of its own. The path depends on the
 * recolouring's inputs, so only a render that starts recolours the preset.
 */
export function createPresetThumbnail(
  preset: Preset,
  view: LibraryView,
  shortEdge: number,
): Thumbnail {
  const hash = hashContent([
    preset.projectTemplate,
    view.aspectRatio ?? preset.aspectRatio,
    view.colors?.map(({ r, g, b, a, space }) => [r, g, b, a, space]),
  ]);
  return {
    path: createThumbnailPath(
      'presetThumbnails',
      `${preset.id}-${hash}-${shortEdge}`,
    ),
    loadRequest: async () =>
      createThumbnailRequest(
        applyLibraryView(preset, view).projectTemplate,
        shortEdge,
      ),
  };
}
