import type { IconName } from '../theme/iconName';

/** In display order. */
export const CATEGORY_ICONS = {
  Vivid: 'flash',
  Soft: 'cloud',
  Dark: 'moon',
  Glass: 'prism',
  Liquid: 'water',
  Aurora: 'planet',
  Film: 'film',
  Earth: 'leaf',
} satisfies Record<string, IconName>;

export type PresetCategory = keyof typeof CATEGORY_ICONS;

export const PRESET_CATEGORIES = Object.keys(
  CATEGORY_ICONS,
) as PresetCategory[];
