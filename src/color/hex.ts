import { parseHex } from 'culori/fn';
import type { Color, ColorSpace } from '../document/types';

/** Reads a hex literal with 3, 4, 6 or 8 digits as channel values of `space`. */
export function parseHexColor(hex: string, space: ColorSpace = 'srgb'): Color {
  const parsed = parseHex(hex);
  if (!parsed) {
    throw new Error(`hex must have 3, 4, 6 or 8 digits, got "${hex}"`);
  }
  return { r: parsed.r, g: parsed.g, b: parsed.b, a: parsed.alpha ?? 1, space };
}
