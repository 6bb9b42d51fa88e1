import { lerp, type NumberRange } from '../utils/math';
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
};

/** Degrees from the highlight to the darkest hue, and to the second highlight. */
const HUE_SCHEMES = {
  tonal: { darkSpan: 70, accentSpan: 55 },
  analogous: { darkSpan: 105, accentSpan: 80 },
  complementary: { darkSpan: 160, accentSpan: 70 },
  triadic: { darkSpan: 100, accentSpan: 165 },
  splitComplementary: { darkSpan: 150, accentSpan: 220 },
};

const MOODS = {
  vivid: { lightness: { min: 0.4, max: 0.9 }, chroma: 0.24 },
  bright: { lightness: { min: 0.56, max: 0.93 }, chroma: 0.21 },
  rich: { lightness: { min: 0.28, max: 0.9 }, chroma: 0.2 },
  deep: { lightness: { min: 0.17, max: 0.8 }, chroma: 0.2 },
  dusk: { lightness: { min: 0.34, max: 0.93 }, chroma: 0.13 },
  pastel: { lightness: { min: 0.7, max: 0.95 }, chroma: 0.14 },
};

/** A smooth surface through OKLCH, so that neighbouring colours blend cleanly. */
export interface Harmony {
  darkHue: number;
  highlightHue: number;
  accentHue: number;
  lightness: NumberRange;
  chroma: number;
}

export interface HarmonyCoordinate {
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
    ...sampleItem(Object.values(MOODS), random),
    highlightHue,
    darkHue: highlightHue + direction * scheme.darkSpan,
    accentHue: highlightHue + direction * scheme.accentSpan,
  };
}

/** The lightness below which `hue` looks brown or olive. */
function getMinLightness(hue: number): number {
  const degreesFromYellow = Math.min(
    hue - YELLOW_HUES.belowGreen,
    YELLOW_HUES.aboveAmber - hue,
  );
  return 0.9 - 0.9 * Math.pow(degreesFromYellow / 100, 2.5);
}

/** The result may lie outside a display's gamut. */
export function sampleHarmony(
  harmony: Harmony,
  { tone, side }: HarmonyCoordinate,
): Oklch {
  // The accent peaks in the upper midtones, so the lightest colour is the highlight.
  const accentWeight = side * Math.sin(Math.PI * tone * tone);
  const rampHue = lerp(harmony.darkHue, harmony.highlightHue, tone);
  const hue = lerp(rampHue, harmony.accentHue, accentWeight);
  const lightness = Math.max(
    lerp(harmony.lightness.min, harmony.lightness.max, tone),
    getMinLightness(hue),
  );
  // Light greens and cyans have room for a chroma that would glare.
  const highlightChroma = 0.045 + (1 - lightness) * 0.6;
  return { lightness, chroma: Math.min(harmony.chroma, highlightChroma), hue };
}
