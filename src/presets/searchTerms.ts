import type { Oklch } from '../color/oklch';
import type { AspectRatio } from '../document/aspectRatio';
import type { Design, EffectLayer } from '../document/types';
import { findColorGroups } from '../edits/recolor/colorGroups';
import { FILM_STYLE } from '../effects/grain';
import { EFFECTS } from '../effects/registry';
import { resolveEffectParams } from '../effects/resolveEffectParams';
import { sumBy } from '../utils/aggregate';
import type { ColorPredicate } from './colorTerms';
import type { Preset } from './preset';
import { getStem, splitIntoWords } from './searchQuery';

/** `area` is the estimated fraction of the design in this colour. */
type WeightedColor = Oklch & { area: number };

export interface SearchEntry {
  /** The name from each of its words to its end, without spaces: "seaglass", "glass". */
  nameSuffixes: string[];
  /** Most significant first: name, category, tags, then derived terms. */
  terms: string[];
  stems: string[];
  colors: WeightedColor[];
}

const RATIO_TERMS: Record<AspectRatio, string> = {
  '9:16': 'wallpaper phone story portrait',
  '3:4': 'portrait tablet',
  '4:5': 'portrait social',
  '1:1': 'square social cover',
  '16:9': 'wide landscape desktop slide hero',
  '21:9': 'wide landscape desktop ultrawide hero',
};

/** A calm background carries text in any shape. */
const CALM_TERMS = 'slide hero text';

/** Returns the fraction of a design whose colour satisfies `predicate`. */
export function getCoverage(
  colors: WeightedColor[],
  predicate: ColorPredicate,
): number {
  return sumBy(colors.filter(predicate), color => color.area);
}

function listToneTerms(colors: WeightedColor[]): string[] {
  const lightness = sumBy(colors, color => color.lightness * color.area);
  const chroma = sumBy(colors, color => color.chroma * color.area);
  const chromaticColors = colors.filter(color => color.chroma > 0.02);
  const warmArea = getCoverage(
    chromaticColors,
    ({ hue }) => hue < 110 || hue > 340,
  );
  const coolArea = getCoverage(
    chromaticColors,
    ({ hue }) => hue > 150 && hue < 305,
  );
  const isPresentByTerm = {
    light: lightness > 0.8,
    dark: lightness < 0.4,
    pastel: lightness > 0.8 && chroma > 0.03 && chroma < 0.11,
    vivid: chroma > 0.17,
    muted: chroma < 0.07 && lightness > 0.4 && lightness < 0.88,
    neutral: chroma < 0.035,
    monochrome: chroma < 0.018,
    warm: warmArea > 0.55 && coolArea < 0.15,
    cool: coolArea > 0.55 && warmArea < 0.1,
  };
  return Object.entries(isPresentByTerm)
    .filter(([, isPresent]) => isPresent)
    .map(([term]) => term);
}

function listLayerTerms(layer: EffectLayer): string[] {
  const { label, parameters } = EFFECTS[layer.type];
  const { style = 0 } = resolveEffectParams(layer);
  const styleName =
    parameters.style?.kind === 'choice' ? parameters.style.options[style] : '';
  if (layer.type !== 'grain') {
    return [`${label} ${styleName}`];
  }
  // "Film" stays the category's word, since film grain is in every category.
  return style === FILM_STYLE ? [label] : [`${label} ${styleName} print`];
}

function listDesignTerms({ effects, folds, motion }: Design): string[] {
  return [
    ...effects.filter(layer => layer.visible).flatMap(listLayerTerms),
    ...(folds.length > 0 ? ['fold'] : []),
    motion.enabled ? 'animated' : 'still',
  ];
}

export function createSearchEntry(preset: Preset): SearchEntry {
  const { name, category, tags = [], aspectRatio, projectTemplate } = preset;
  const colors = findColorGroups(projectTemplate).flatMap(group => group.tones);
  const nameWords = splitIntoWords(name);
  const terms = splitIntoWords(
    [
      name,
      category,
      ...tags,
      tags.includes('calm') ? CALM_TERMS : '',
      aspectRatio,
      RATIO_TERMS[aspectRatio],
      ...listToneTerms(colors),
      ...listDesignTerms(projectTemplate),
    ].join(' '),
  );
  return {
    nameSuffixes: nameWords.map((_, index) => nameWords.slice(index).join('')),
    terms,
    stems: terms.map(getStem),
    colors,
  };
}
