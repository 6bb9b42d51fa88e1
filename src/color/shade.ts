import { clamp } from '../utils/math';
import { convertFromOklch, convertToOklch, type Oklch } from './oklch';
import type { Color } from './types';

/** Keeps the chroma ratio finite for a base at black or white. */
const MIN_CHROMA_CAPACITY = 0.02;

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
