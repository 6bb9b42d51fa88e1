import { clamp, lerp } from '../utils/math';
import type { RandomSource } from '../utils/random';
import { sampleItem, sampleRange } from '../utils/sampling';
import type { Oklch } from './oklch';

// Hues here are OKLCH degrees on a circle cut open at yellow: green is 145,
// blue 265, red 389 and amber 440. Yellow turns to olive when it darkens, so
// no ramp crosses it.
const YELLOW_HUES = { belowGreen: 105, aboveAmber: 465 };

/** Where a ramp's lightest hue lies, and which way its hues turn as they darken. */
const HIGHLIGHTS = {
  gold: { hue: { min: 440, max: 458 }, direction: -1 },
  apricot: { hue: { min: 420, max: 445 }, direction: -1 },
  rose: { hue: { min: 365, max: 420 }, direction: -1 },
  lime: { hue: { min: 110, max: 145 }, direction: 1 },
  aqua: { hue: { min: 170, max: 225 }, direction: 1 },
  orchid: { hue: { min: 305, max: 355 }, direction: -1 },
};

/** Degrees from the highlight to the darkest hue, and to the second highlight. */
const HUE_SCHEMES = {
  monochrome: { darkSpan: 35, accentSpan: 25 },
  tonal: { darkSpan: 70, accentSpan: 55 },
  analogous: { darkSpan: 105, accentSpan: 80 },
  complementary: { darkSpan: 160, accentSpan: 70 },
  triadic: { darkSpan: 100, accentSpan: 165 },
  splitComplementary: { darkSpan: 150, accentSpan: 220 },
};

/** Peak chromas, from vivid to dusky. */
const CHROMAS = [0.25, 0.22, 0.2, 0.17, 0.13];
/** Leaves black and white enough room for a hue. */
const LIGHTNESS_RANGE = { min: 0.12, max: 0.97 };

/** A smooth surface through OKLCH, so that neighbouring colours blend cleanly. */
export interface Harmony {
  darkHue: number;
  highlightHue: number;
  accentHue: number;
  chroma: number;
}

export interface HarmonyCoordinate {
  /** The OKLab lightness of the colour. */
  lightness: number;
  /** 0 for the darkest colour, 1 for the lightest. */
  tone: number;
  /** 0 on the highlight's side of the canvas, 1 on the accent's. */
  side: number;
}

export function createHarmony(random: RandomSource): Harmony {
  const { hue, direction } = sampleItem(Object.values(HIGHLIGHTS), random);
  const scheme = sampleItem(Object.values(HUE_SCHEMES), random);
  const highlightHue = sampleRange(hue, random);
  return {
    chroma: sampleItem(CHROMAS, random),
    highlightHue,
    darkHue: highlightHue + direction * scheme.darkSpan,
    accentHue: highlightHue + direction * scheme.accentSpan,
  };
}

/** Turns `hue` away from yellow until it looks neither brown nor olive at `lightness`. */
function avoidMuddyHue(hue: number, lightness: number): number {
  const margin = 95 * Math.max(0, 1 - lightness / 0.9) ** 0.4;
  return clamp(
    hue,
    YELLOW_HUES.belowGreen + margin,
    YELLOW_HUES.aboveAmber - margin,
  );
}

/** The result may lie outside a display's gamut. */
export function sampleHarmony(
  harmony: Harmony,
  coordinate: HarmonyCoordinate,
): Oklch {
  const { tone, side } = coordinate;
  const lightness = clamp(
    coordinate.lightness,
    LIGHTNESS_RANGE.min,
    LIGHTNESS_RANGE.max,
  );
  // The accent peaks in the upper midtones, so the lightest colour is the highlight.
  const accentWeight = side * Math.sin(Math.PI * tone * tone);
  const rampHue = lerp(harmony.darkHue, harmony.highlightHue, tone);
  const hue = lerp(rampHue, harmony.accentHue, accentWeight);
  // Light greens and cyans have room for a chroma that would glare, and so have deep blues.
  const chroma = Math.min(
    harmony.chroma,
    0.015 + (1 - lightness) * 0.65,
    lightness * 0.45,
  );
  return { lightness, chroma, hue: avoidMuddyHue(hue, lightness) };
}
