import type { EffectDefinition } from './definition';

// SCAFFOLD(render): one file per effect.
export const EFFECTS = {
  glass: { label: 'Glass', icon: 'prism', parameters: {} },
  grain: { label: 'Grain', icon: 'film', parameters: {} },
  blur: { label: 'Blur', icon: 'water', parameters: {} },
  chromatic: {
    label: 'Chromatic aberration',
    icon: 'color-filter',
    parameters: {},
  },
  warp: { label: 'Noise warp', icon: 'finger-print', parameters: {} },
  vignette: { label: 'Vignette', icon: 'aperture', parameters: {} },
} satisfies Record<string, EffectDefinition>;

export type EffectType = keyof typeof EFFECTS;

export const EFFECT_TYPES = Object.keys(EFFECTS) as EffectType[];
