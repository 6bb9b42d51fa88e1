import type { PresetCategory } from './categories';
import { COLOR_FAMILY_TERMS, getColorFamily } from './colorFamilies';
import type { Preset } from './preset';

export type PresetFilter = 'All' | 'Favourites' | PresetCategory;

function splitIntoWords(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[\s,-]+/)
    .filter(word => word !== '');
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

export function filterPresets(
  presets: readonly Preset[],
  filter: PresetFilter,
  favoriteIds: string[],
): readonly Preset[] {
  if (filter === 'All') {
    return presets;
  }
  return presets.filter(({ id, category }) =>
    filter === 'Favourites' ? favoriteIds.includes(id) : category === filter,
  );
}

/** Picks a preset other than `current`, unless no other exists. */
export function pickRandomPreset(
  presets: readonly Preset[],
  current: Preset | null,
): Preset | null {
  const candidates = presets.filter(preset => preset !== current);
  return candidates[Math.floor(Math.random() * candidates.length)] ?? current;
}
