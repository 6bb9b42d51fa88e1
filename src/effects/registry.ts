import { blur } from './blur';
import { chromatic } from './chromatic';
import type { EffectDefinition } from './definition';
import { glass } from './glass';
import { grain } from './grain';
import { vignette } from './vignette';
import { warp } from './warp';

const DEFINITIONS = {
  glass,
  grain,
  blur,
  chromatic,
  warp,
  vignette,
};

export type EffectType = keyof typeof DEFINITIONS;

export const EFFECTS: Record<EffectType, EffectDefinition> = DEFINITIONS;

export const EFFECT_TYPES = Object.keys(EFFECTS) as EffectType[];
