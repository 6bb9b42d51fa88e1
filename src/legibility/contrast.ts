import { decodeGamma } from '../color/conversion';

// Relative luminance, contrast ratio and thresholds: WCAG 2.2, criterion 1.4.3.
const LUMINANCE_OFFSET = 0.05;
const MIN_BODY_TEXT_RATIO = 4.5;
const MIN_LARGE_TEXT_RATIO = 3;

export const TEXT_COLORS = ['white', 'black'] as const;

export type TextColor = (typeof TEXT_COLORS)[number];

/** The lowest contrast ratio that each text colour has against a background. */
export type WorstContrast = Record<TextColor, number>;

export type Legibility = 'anyText' | 'largeText' | 'insufficient';

/** Luminance is summed in integers, and this is that of white. */
const WHITE_LUMINANCE = 1e9;

/** Returns the luminance that each level of a channel contributes. */
function createLuminanceTable(weight: number): number[] {
  return Array.from({ length: 256 }, (_, byte) =>
    Math.round(WHITE_LUMINANCE * weight * decodeGamma(byte / 255)),
  );
}

const LUMINANCE_TABLES = {
  red: createLuminanceTable(0.2126),
  green: createLuminanceTable(0.7152),
  blue: createLuminanceTable(0.0722),
};

/** `pixels` is opaque sRGB RGBA. The loop makes no calls, because Hermes interprets it. */
export function getWorstContrast(pixels: Uint8Array): WorstContrast {
  const { red, green, blue } = LUMINANCE_TABLES;
  const byteCount = pixels.length;
  let minLuminance = WHITE_LUMINANCE;
  let maxLuminance = 0;
  for (let offset = 0; offset < byteCount; offset += 4) {
    const luminance =
      (red[pixels[offset] as number] as number) +
      (green[pixels[offset + 1] as number] as number) +
      (blue[pixels[offset + 2] as number] as number);
    if (luminance < minLuminance) {
      minLuminance = luminance;
    }
    if (luminance > maxLuminance) {
      maxLuminance = luminance;
    }
  }
  return {
    white:
      (1 + LUMINANCE_OFFSET) /
      (maxLuminance / WHITE_LUMINANCE + LUMINANCE_OFFSET),
    black:
      (minLuminance / WHITE_LUMINANCE + LUMINANCE_OFFSET) / LUMINANCE_OFFSET,
  };
}

export function getBetterTextColor(contrast: WorstContrast): TextColor {
  return contrast.white >= contrast.black ? 'white' : 'black';
}

export function rateLegibility(ratio: number): Legibility {
  if (ratio >= MIN_BODY_TEXT_RATIO) {
    return 'anyText';
  }
  return ratio >= MIN_LARGE_TEXT_RATIO ? 'largeText' : 'insufficient';
}

/** Rounds down, so that a ratio just under a threshold does not appear to meet it. */
export function formatContrastRatio(ratio: number): string {
  return `${(Math.floor(ratio * 10) / 10).toFixed(1)}:1`;
}
