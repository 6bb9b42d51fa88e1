import { clamp } from '../utils/math';
import {
  convertFromOklab,
  convertToOklab,
  type OklabColor,
} from './conversion';
import { getOklabDistance } from './distance';
import type { Color, ColorSpace } from './types';

const RADIANS_PER_DEGREE = Math.PI / 180;
/** Above the chroma of every Display P3 colour. */
const CHROMA_LIMIT = 0.4;
const BISECTION_STEP_COUNT = 12;
/** The OKLab error from clipping that still counts as inside the gamut. */
const GAMUT_TOLERANCE = 0.001;

/** Lightness 0–1, chroma, and hue in degrees. */
export interface Oklch {
  lightness: number;
  chroma: number;
  hue: number;
}

/** Returns the signed shortest rotation from `start` to `end`, in degrees. */
export function getHueDifference(start: number, end: number): number {
  return end - start - 360 * Math.round((end - start) / 360);
}

/** Returns the OKLab distance between two colours, ignoring their lightness. */
export function getChromaticDistance(first: Oklch, second: Oklch): number {
  const angle = (second.hue - first.hue) * RADIANS_PER_DEGREE;
  return Math.hypot(
    second.chroma * Math.cos(angle) - first.chroma,
    second.chroma * Math.sin(angle),
  );
}

export function convertToOklch(color: Color): Oklch {
  const { l, a, b } = convertToOklab(color);
  const hue = (Math.atan2(b, a) / RADIANS_PER_DEGREE + 360) % 360;
  return { lightness: l, chroma: Math.hypot(a, b), hue };
}

export function convertOklchToOklab({
  lightness,
  chroma,
  hue,
}: Oklch): OklabColor {
  return {
    l: clamp(lightness, 0, 1),
    a: chroma * Math.cos(hue * RADIANS_PER_DEGREE),
    b: chroma * Math.sin(hue * RADIANS_PER_DEGREE),
    alpha: 1,
  };
}

export function isInGamut(oklch: Oklch, space: ColorSpace): boolean {
  const oklab = convertOklchToOklab(oklch);
  const clipped = convertToOklab(convertFromOklab(oklab, space));
  return getOklabDistance(oklab, clipped) <= GAMUT_TOLERANCE;
}

function findMaxChroma(
  lightness: number,
  hue: number,
  space: ColorSpace,
): number {
  let inside = 0;
  let outside = CHROMA_LIMIT;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const chroma = (inside + outside) / 2;
    if (isInGamut({ lightness, chroma, hue }, space)) {
      inside = chroma;
    } else {
      outside = chroma;
    }
  }
  return inside;
}

/** Returns an opaque colour. Outside the gamut, chroma alone is reduced. */
export function convertFromOklch(oklch: Oklch, space: ColorSpace): Color {
  const chroma = isInGamut(oklch, space)
    ? oklch.chroma
    : findMaxChroma(oklch.lightness, oklch.hue, space);
  return convertFromOklab(convertOklchToOklab({ ...oklch, chroma }), space);
}
