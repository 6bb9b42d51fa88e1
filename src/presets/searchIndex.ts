import { getItem } from '../utils/getItem';
import type { Preset } from './preset';
import { createSearchEntry, type SearchEntry } from './searchTerms';

/** Leaves half of a 60 Hz frame for input and rendering. */
const SLICE_DURATION_MS = 8;

const entries = new WeakMap<Preset, SearchEntry>();

/** Returns what a search can match in `preset`, derived on the first call. */
export function getSearchEntry(preset: Preset): SearchEntry {
  const entry = entries.get(preset) ?? createSearchEntry(preset);
  entries.set(preset, entry);
  return entry;
}

/** Derives the entries of `presets` in short tasks. A search that starts sooner derives the rest itself. */
export async function prepareSearch(presets: readonly Preset[]): Promise<void> {
  const pendingPresets = presets.filter(preset => !entries.has(preset));
  let index = 0;
  while (index < pendingPresets.length) {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    const deadline = Date.now() + SLICE_DURATION_MS;
    do {
      getSearchEntry(getItem(pendingPresets, index++));
    } while (index < pendingPresets.length && Date.now() < deadline);
  }
}
