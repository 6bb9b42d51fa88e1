import { roundToHexPrecision } from '../../color/hex';
import { convertFromOklch, convertToOklch } from '../../color/oklch';
import { createShade } from '../../color/shade';
import type { Color } from '../../color/types';
import type { Design, EffectLayer, Fold, Project } from '../../document/types';
import { resolveEffectParams } from '../../effects/resolveEffectParams';
import { lerp } from '../../utils/math';
import { findColorGroups, getMeanLightness } from '../recolor/colorGroups';
import { getSwatchIndex } from '../swatches';
import {
  createDarkToneMap,
  createLightToneMap,
  GROUND_LIGHTNESS,
} from './toneMaps';

export type Appearance = 'light' | 'dark';

/** A design below this mean OKLab lightness is dark. */
const DARK_THRESHOLD = 0.56;
/** The values of a vignette's `tone` parameter, which are also its lightness. */
const VIGNETTE_TONES = { dark: 0, light: 1 };
/** A shadow reads more strongly on pale colours, and a lit rim on dark ones. */
const FOLD_GAINS = {
  light: { shadow: 0.7, light: 1.25 },
  dark: { shadow: 1 / 0.7, light: 1 / 1.25 },
};

function applyVignette(meanLightness: number, layer: EffectLayer): number {
  if (layer.type !== 'vignette' || !layer.visible) {
    return meanLightness;
  }
  const { tone = 0, amount = 0, size = 0 } = resolveEffectParams(layer);
  const coverage = layer.opacity * amount * (1 - size) ** 2;
  return lerp(meanLightness, tone, coverage);
}

/** Returns which appearance `createCounterpart` gives `design`. */
export function getCounterpartAppearance(design: Design): Appearance {
  const meshLightness = getMeanLightness(findColorGroups(design));
  const lightness = design.effects.reduce(applyVignette, meshLightness);
  return lightness < DARK_THRESHOLD ? 'light' : 'dark';
}

function adaptLayer(layer: EffectLayer, appearance: Appearance): EffectLayer {
  return layer.type === 'vignette'
    ? {
        ...layer,
        params: { ...layer.params, tone: VIGNETTE_TONES[appearance] },
      }
    : layer;
}

function adaptFold(fold: Fold, appearance: Appearance): Fold {
  const gains = FOLD_GAINS[appearance];
  return {
    ...fold,
    shadow: Math.min(1, fold.shadow * gains.shadow),
    light: Math.min(1, fold.light * gains.light),
  };
}

/**
 * Returns the light version of a dark design, or the dark version of any other,
 * in the same hues and shapes. A locked swatch stays in the palette, and its
 * points become its tints or shades. Deterministic.
 */
export function createCounterpart(project: Project): Project {
  const appearance = getCounterpartAppearance(project);
  const tones = findColorGroups(project).flatMap(group => group.tones);
  const mapTone =
    appearance === 'light'
      ? createLightToneMap(tones)
      : createDarkToneMap(tones);
  const mapColor = (color: Color): Color =>
    roundToHexPrecision({
      ...convertFromOklch(mapTone(convertToOklch(color)), color.space),
      a: color.a,
    });

  const fill = project.backgroundColor;
  const isFillDark = convertToOklch(fill).lightness < DARK_THRESHOLD;
  return {
    ...project,
    backgroundColor:
      isFillDark === (appearance === 'dark')
        ? fill
        : roundToHexPrecision(createShade(fill, GROUND_LIGHTNESS[appearance])),
    palette: project.palette.map(swatch =>
      swatch.locked ? swatch : mapColor(swatch),
    ),
    points: project.points.map(point => ({
      ...point,
      color: mapColor(point.color),
      swatchIndex: getSwatchIndex(project.palette, point),
    })),
    folds: project.folds.map(fold => adaptFold(fold, appearance)),
    effects: project.effects.map(layer => adaptLayer(layer, appearance)),
  };
}
