import { convertToOklab, type OklabColor } from './conversion';
import type { Color } from './types';

/** Ignores alpha. Black to white is 1, and about 0.02 is just noticeable. */
export function getOklabDistance(
  first: OklabColor,
  second: OklabColor,
): number {
  return Math.hypot(first.l - second.l, first.a - second.a, first.b - second.b);
}

export function getColorDistance(first: Color, second: Color): number {
  return getOklabDistance(convertToOklab(first), convertToOklab(second));
}

/** Orders colours from dark to light. */
export function compareLightness(first: Color, second: Color): number {
  return convertToOklab(first).l - convertToOklab(second).l;
}
