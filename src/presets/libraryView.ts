import type { Color } from '../color/types';
import { changeAspectRatio } from '../composition/framing';
import type { AspectRatio } from '../document/aspectRatio';
import { recolorDesign } from '../edits/recolor/recolorDesign';
import type { Preset } from './preset';

/** The shape and colours in which the library is shown. Null keeps each preset's own. */
export interface LibraryView {
  aspectRatio: AspectRatio | null;
  colors: Color[] | null;
}

export const DEFAULT_LIBRARY_VIEW: LibraryView = {
  aspectRatio: null,
  colors: null,
};

/**
 * Returns the preset that a thumbnail, the preview and a new project all use.
 * Recolouring takes milliseconds without a JIT, so no list cell calls this to render.
 */
export function applyLibraryView(preset: Preset, view: LibraryView): Preset {
  const aspectRatio = view.aspectRatio ?? preset.aspectRatio;
  const template = view.colors
    ? recolorDesign(preset.projectTemplate, view.colors)
    : preset.projectTemplate;
  return {
    ...preset,
    aspectRatio,
    projectTemplate: changeAspectRatio(template, aspectRatio),
  };
}
