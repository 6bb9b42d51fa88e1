import { clamp } from '../utils/math';
import {
  convertFromOklch,
  convertToOklch,
  getHueDifference,
  type Oklch,
} from './oklch';
import type { Color } from './types';

/** Keeps the chroma ratio finite for a base at black or white. */
const MIN_CHROMA_CAPACITY = 0.02;
const YELLOW = { hue: 92, hueRadius: 58, minChroma: 0.03 };

/** Approximates the gamut's width, which peaks in the midtones. */
function getChromaCapacity(lightness: number): number {
  return MIN_CHROMA_CAPACITY + lightness * (1 - lightness);
}

/**
 * Returns `base` at `targetLightness`, in the same hue. Chroma follows the square
 * root of the gamut's width: constant chroma would turn a pastel's shades grey.
 */
export function getShadeOklch(base: Oklch, targetLightness: number): Oklch {
  const lightness = clamp(targetLightness, 0, 1);
  const capacityRatio =
    getChromaCapacity(lightness) / getChromaCapacity(base.lightness);
  return {
    lightness,
    chroma: base.chroma * Math.sqrt(capacityRatio),
    hue: base.hue,
  };
}

/** Returns the tint or shade of `base` that has the OKLab `lightness`. */
export function createShade(base: Color, lightness: number): Color {
  const shade = getShadeOklch(convertToOklch(base), lightness);
  return { ...convertFromOklch(shade, base.space), a: base.a };
}

/** Returns 1 for yellow, which turns olive as it darkens, falling to 0 at red and green. */
export function getYellowness({ chroma, hue }: Oklch): number {
  const hueDistance = Math.abs(getHueDifference(YELLOW.hue, hue));
  return (
    Math.max(0, 1 - (hueDistance / YELLOW.hueRadius) ** 2) *
    Math.min(1, chroma / YELLOW.minChroma)
  );
}

/** Returns how brown or olive `base` becomes at `lightness`, 0–1. */
export function getMuddiness(base: Oklch, lightness: number): number {
  return getYellowness(base) * Math.max(0, base.lightness - lightness);
}
