import { convertToOklab, type OklabColor } from './conversion';
import type { Color } from './types';

/** Ignores alpha. Black to white is 1, and about 0.02 is just noticeable. */
export function getOklabDistance(
  first: OklabColor,
  second: OklabColor,
): number {
  return Math.hypot(first.l - second.l, first.a - second.a, first.b - second.b);
}

/** Colours are immutable, and a search for the nearest swatch compares each many times. */
const oklabByColor = new WeakMap<Color, OklabColor>();

function getCachedOklab(color: Color): OklabColor {
  let oklab = oklabByColor.get(color);
  if (!oklab) {
    oklab = convertToOklab(color);
    oklabByColor.set(color, oklab);
  }
  return oklab;
}

export function getColorDistance(first: Color, second: Color): number {
  return getOklabDistance(getCachedOklab(first), getCachedOklab(second));
}

/** Orders colours from dark to light. */
export function compareLightness(first: Color, second: Color): number {
  return convertToOklab(first).l - convertToOklab(second).l;
}
