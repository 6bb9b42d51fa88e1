import type { Oklch } from '../color/oklch';

/** The words that find a whole colour family in a search. */
export const COLOR_FAMILY_TERMS = {
  red: ['red'],
  orange: ['orange'],
  yellow: ['yellow'],
  green: ['green'],
  teal: ['teal'],
  blue: ['blue'],
  purple: ['purple'],
  pink: ['pink'],
  brown: ['brown'],
  beige: ['beige'],
  white: ['white'],
  gray: ['grey', 'gray'],
  black: ['black'],
};

type ColorFamily = keyof typeof COLOR_FAMILY_TERMS;

/** The OKLCH hue, in degrees, at which each family ends. */
const HUE_LIMITS: [number, ColorFamily][] = [
  [10, 'pink'],
  [37, 'red'],
  [78, 'orange'],
  [116, 'yellow'],
  [172, 'green'],
  [215, 'teal'],
  [282, 'blue'],
  [326, 'purple'],
];

const MAX_BLACK_LIGHTNESS = 0.2;
const MAX_NEUTRAL_CHROMA = 0.022;
const MIN_WHITE_LIGHTNESS = 0.92;
const MAX_BROWN_LIGHTNESS = 0.6;
const MAX_BEIGE_CHROMA = 0.07;
const MAX_RED_LIGHTNESS = 0.74;
const MIN_PINK_LIGHTNESS = 0.45;

export function getColorFamily({ lightness, chroma, hue }: Oklch): ColorFamily {
  if (lightness < MAX_BLACK_LIGHTNESS) {
    return 'black';
  }
  if (chroma < MAX_NEUTRAL_CHROMA) {
    return lightness > MIN_WHITE_LIGHTNESS ? 'white' : 'gray';
  }

  const hueFamily = HUE_LIMITS.find(([limit]) => hue < limit)?.[1] ?? 'pink';
  const isOrangeOrYellow = hueFamily === 'orange' || hueFamily === 'yellow';
  if (isOrangeOrYellow && lightness < MAX_BROWN_LIGHTNESS) {
    return 'brown';
  }
  if (isOrangeOrYellow && chroma < MAX_BEIGE_CHROMA) {
    return 'beige';
  }
  if (hueFamily === 'red' && lightness > MAX_RED_LIGHTNESS) {
    return 'pink';
  }
  if (hueFamily === 'pink' && lightness < MIN_PINK_LIGHTNESS) {
    return 'purple';
  }
  return hueFamily;
}
