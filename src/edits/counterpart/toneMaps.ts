import type { Oklch } from '../../color/oklch';
import { getMuddiness, getShadeOklch, getYellowness } from '../../color/shade';
import { findMaxBy, findMinBy, sumBy } from '../../utils/aggregate';
import { clamp, lerp } from '../../utils/math';
import type { Tone } from '../recolor/colorGroups';

// Every lightness here is OKLab's.

export const GROUND_LIGHTNESS = { light: 0.975, dark: 0.15 };
const LIGHT = {
  /** Accents keep their own lightness within this range. */
  accent: { min: 0.62, max: 0.84 },
  /** Colours this much lighter than the dark ground are full accents. */
  accentContrast: 0.42,
  /** Limits chroma near white, where it would glare. */
  chromaPerDarkness: 0.75,
};
const DARK = {
  highlight: 0.82,
  yellowHighlight: 0.95,
  accent: 0.68,
  yellowAccent: 0.84,
  chromaGain: 1.4,
  meanLightness: 0.37,
};
const PALE = { minLightness: 0.84, maxChroma: 0.1, minArea: 0.38 };
const DIMMING_EXPONENTS = [1.5, 2, 2.6, 3.4];
const INVERTING_EXPONENT = 1.4;
const MIN_LIGHT_SOURCE_CHROMA = 0.038;
/** A design whose strongest chroma reaches this counts as fully colourful. */
const FULL_CHROMA = 0.16;
/** Tones closer than this share part of their rank. */
const RANK_SOFTNESS = 0.1;

/** Maps a colour of a design to its counterpart's, in the same hue. */
export type ToneMap = (color: Oklch) => Oklch;

/** Lifts the dark ground to near white, and keeps the accents that glow on it. */
export function createLightToneMap(tones: Tone[]): ToneMap {
  const groundLightness = Math.min(...tones.map(tone => tone.lightness));
  const maxChroma = Math.max(...tones.map(tone => tone.chroma));
  // A grey highlight would vanish on white, so it becomes the deepest tone.
  const maxAccent = lerp(
    LIGHT.accent.min,
    LIGHT.accent.max,
    Math.min(1, maxChroma / FULL_CHROMA) ** 2,
  );
  return color => {
    const minAccent = lerp(LIGHT.accent.min, maxAccent, getYellowness(color));
    const prominence =
      (color.lightness - groundLightness) / LIGHT.accentContrast;
    const lightness = lerp(
      GROUND_LIGHTNESS.light,
      clamp(color.lightness, minAccent, maxAccent),
      clamp(prominence, 0, 1),
    );
    const chroma = Math.min(
      Math.max(color.chroma, getShadeOklch(color, lightness).chroma),
      LIGHT.chromaPerDarkness * (1 - lightness),
    );
    return { lightness, chroma, hue: color.hue };
  };
}

/** Blends the position of `lightness` in the design's range with its rank by area, 0–1. */
function normalizeLightness(tones: Tone[], lightness: number): number {
  const values = tones.map(tone => tone.lightness);
  const min = Math.min(...values);
  const span = Math.max(Math.max(...values) - min, RANK_SOFTNESS);
  const rank = sumBy(
    tones,
    tone =>
      tone.area *
      clamp(0.5 + (lightness - tone.lightness) / RANK_SOFTNESS, 0, 1),
  );
  return clamp(((lightness - min) / span + rank) / 2, 0, 1);
}

/** Deep yellows fade to a warm charcoal, since they would otherwise be olive. */
function darkenColor(color: Oklch, lightness: number): Oklch {
  const shade = getShadeOklch(color, lightness);
  const retention = 1 - getMuddiness(color, lightness);
  return { ...shade, chroma: shade.chroma * DARK.chromaGain * retention };
}

/** Sinks everything but the highlights, as steeply as a dark result needs. */
function createDimmingMap(tones: Tone[]): ToneMap {
  const toneMaps = DIMMING_EXPONENTS.map((exponent): ToneMap => color => {
    const prominence = normalizeLightness(tones, color.lightness) ** exponent;
    const peak = lerp(
      DARK.highlight,
      DARK.yellowHighlight,
      getYellowness(color),
    );
    const lightness = lerp(GROUND_LIGHTNESS.dark, peak, prominence);
    return darkenColor(color, Math.min(color.lightness, lightness));
  });
  return findMinBy(toneMaps, mapTone => {
    const mean = sumBy(tones, tone => tone.area * mapTone(tone).lightness);
    return Math.abs(mean - DARK.meanLightness);
  });
}

/** Makes the palest colour the dark ground, and the deepest the accent. */
function createInvertingMap(tones: Tone[]): ToneMap {
  const palest = normalizeLightness(
    tones,
    Math.max(...tones.map(tone => tone.lightness)),
  );
  return color => {
    const depth = Math.max(
      0,
      1 - normalizeLightness(tones, color.lightness) / palest,
    );
    const prominence = depth ** INVERTING_EXPONENT;
    const peak = lerp(DARK.accent, DARK.yellowAccent, getYellowness(color));
    return darkenColor(color, lerp(GROUND_LIGHTNESS.dark, peak, prominence));
  };
}

/**
 * Inverts a design that is largely pale, and dims any other. A yellow highlight
 * reads as a light source and would invert to brown, so it is always dimmed.
 */
export function createDarkToneMap(tones: Tone[]): ToneMap {
  const paleTones = tones.filter(
    tone =>
      tone.lightness >= PALE.minLightness && tone.chroma <= PALE.maxChroma,
  );
  const highlight = findMaxBy(tones, tone => tone.lightness);
  const hasLightSource =
    getYellowness(highlight) * highlight.chroma >= MIN_LIGHT_SOURCE_CHROMA;
  return hasLightSource || sumBy(paleTones, tone => tone.area) < PALE.minArea
    ? createDimmingMap(tones)
    : createInvertingMap(tones);
}
