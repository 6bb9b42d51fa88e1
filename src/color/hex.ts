import { parseHex, serializeHex, serializeHex8 } from 'culori/fn';
import type { Color, ColorSpace } from './types';

/** Reads a hex literal with 3, 4, 6 or 8 digits as channel values of `space`. */
export function parseHexColor(hex: string, space: ColorSpace = 'srgb'): Color {
  const parsed = parseHex(hex);
  if (!parsed) {
    throw new Error(`hex must have 3, 4, 6 or 8 digits, got "${hex}"`);
  }
  return { r: parsed.r, g: parsed.g, b: parsed.b, a: parsed.alpha ?? 1, space };
}

/** Formats the channels of `color` in its own space, with alpha when translucent. */
export function formatHexColor({ r, g, b, a }: Color): string {
  const rgb = { mode: 'rgb', r, g, b, alpha: a } as const;
  return (a < 1 ? serializeHex8(rgb) : serializeHex(rgb)).toUpperCase();
}

/** Rounds the RGB channels to 8 bits, so that a hex code states them exactly. */
export function roundToHexPrecision(color: Color): Color {
  const roundChannel = (channel: number) => Math.round(channel * 255) / 255;
  return {
    ...color,
    r: roundChannel(color.r),
    g: roundChannel(color.g),
    b: roundChannel(color.b),
  };
}
