import * as v from 'valibot';
import aurora from './data/aurora.json';
import dark from './data/dark.json';
import earth from './data/earth.json';
import film from './data/film.json';
import glass from './data/glass.json';
import liquid from './data/liquid.json';
import soft from './data/soft.json';
import vivid from './data/vivid.json';
import { presetSchema, type Preset } from './preset';

let presets: readonly Preset[] | undefined;

/**
 * Returns every bundled preset. Metro's inline requires defer this module, so
 * the JSON is evaluated on the first call, not at launch.
 */
export function getPresets(): readonly Preset[] {
  presets ??= v.parse(
    v.array(presetSchema),
    [vivid, soft, dark, glass, liquid, aurora, film, earth].flat(),
  );
  return presets;
}
