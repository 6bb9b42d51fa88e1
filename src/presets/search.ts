import { sampleItem } from '../utils/sampling';
import { normalizeForSearch } from '../utils/searchText';
import { COLOR_FAMILY_TERMS, getColorFamily } from './colorFamilies';
import type { Preset } from './preset';

const WORD_SEPARATORS = /[\s,.;&+/-]+/;

function splitIntoWords(text: string): string[] {
  return normalizeForSearch(text)
    .split(WORD_SEPARATORS)
    .filter(word => word !== '' && word !== 'and');
}

function getSearchTerms({ name, category, projectTemplate }: Preset): string[] {
  const { palette, motion } = projectTemplate;
  return [
    ...splitIntoWords(`${name} ${category}`),
    ...palette.flatMap(swatch => COLOR_FAMILY_TERMS[getColorFamily(swatch)]),
    ...(motion.enabled ? ['animated'] : []),
  ];
}

/** Keeps the presets in which every word of `query` starts a search term. */
export function searchPresets(
  presets: readonly Preset[],
  query: string,
): readonly Preset[] {
  const words = splitIntoWords(query);
  if (words.length === 0) {
    return presets;
  }
  return presets.filter(preset => {
    const terms = getSearchTerms(preset);
    return words.every(word => terms.some(term => term.startsWith(word)));
  });
}

/** Picks a preset other than `current`, unless no other exists. */
export function pickRandomPreset(
  presets: readonly Preset[],
  current: Preset | null,
): Preset | null {
  const candidates = presets.filter(preset => preset !== current);
  return candidates.length > 0 ? sampleItem(candidates, Math.random) : current;
}
