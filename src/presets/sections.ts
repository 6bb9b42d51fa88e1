import type { IconName } from '../theme/iconName';
import {
  CATEGORY_ICONS,
  PRESET_CATEGORIES,
  type PresetCategory,
} from './categories';
import type { Preset } from './preset';
import { searchPresets } from './search';

export type PresetFilter = 'All' | 'Favourites' | PresetCategory;

export interface PresetSection {
  title: string;
  icon: IconName;
  presets: readonly Preset[];
}

interface SectionOptions {
  filter: PresetFilter;
  query: string;
  favoriteIds: string[];
}

function createSection(
  presets: readonly Preset[],
  filter: PresetFilter,
  favoriteIds: string[],
): PresetSection {
  switch (filter) {
    case 'All':
      return { title: 'Results', icon: 'search', presets };
    case 'Favourites':
      return {
        title: filter,
        icon: 'heart',
        presets: presets.filter(preset => favoriteIds.includes(preset.id)),
      };
    default:
      return {
        title: filter,
        icon: CATEGORY_ICONS[filter],
        presets: presets.filter(preset => preset.category === filter),
      };
  }
}

/** Returns a section per category for the whole library, else one of the matches, or none. */
export function selectSections(
  presets: readonly Preset[],
  { filter, query, favoriteIds }: SectionOptions,
): PresetSection[] {
  const matches = searchPresets(presets, query);
  const isWholeLibrary = filter === 'All' && matches.length === presets.length;
  return (isWholeLibrary ? PRESET_CATEGORIES : [filter])
    .map(sectionFilter => createSection(matches, sectionFilter, favoriteIds))
    .filter(section => section.presets.length > 0);
}
