import { convertHsvToRgb, convertRgbToHsv } from 'culori/fn';
import type { Color, ColorSpace } from './types';

/** Hue in degrees; saturation and brightness 0–1, relative to a colour's own space. */
export interface Hsv {
  hue: number;
  saturation: number;
  brightness: number;
}

export function convertToHsv({ r, g, b }: Color): Hsv {
  const { h = 0, s, v } = convertRgbToHsv({ r, g, b });
  return { hue: h, saturation: s, brightness: v };
}

/** Replaces the RGB channels of `color`, and keeps its alpha and space. */
export function applyHsv(color: Color, hsv: Hsv): Color {
  const { r, g, b } = convertHsvToRgb({
    h: hsv.hue,
    s: hsv.saturation,
    v: hsv.brightness,
  });
  return { r, g, b, a: color.a, space: color.space };
}

/** Returns the opaque, fully saturated and brightest colour of `hue`. */
export function createHueColor(hue: number, space: ColorSpace): Color {
  const black = { r: 0, g: 0, b: 0, a: 1, space };
  return applyHsv(black, { hue, saturation: 1, brightness: 1 });
}
