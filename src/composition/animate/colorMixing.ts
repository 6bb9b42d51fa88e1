import {
  convertFromOklab,
  convertToOklab,
  type OklabColor,
} from '../../color/conversion';
import type { Color, ColorSpace } from '../../color/types';
import { clamp, lerp } from '../../utils/math';

/** Restoring all the chroma of a mix of opposite hues would flip its hue at once. */
const MAX_CHROMA_GAIN = 1.5;
/** Lightness draws the shapes, so a white point adopts only this share of a swatch's, and a black one none. */
const LIGHTNESS_SHARE = 0.5;
/** The further share of a lighter yellow's, which would turn olive as a shade. */
const YELLOW_LIGHTNESS_SHARE = 1.2;
/** Small, so that a vivid point stays vivid and a muted one muted. */
const CHROMA_SHARE = 0.2;
const HUE_CORRECTION_COUNT = 2;

/** Returns `color`, which follows `swatch`, in the hue of `target` and a little nearer to its tone. */
export function adoptHue(
  color: OklabColor,
  swatch: OklabColor,
  target: OklabColor,
): OklabColor {
  'worklet';
  const targetChroma = Math.hypot(target.a, target.b) + 1e-6;
  const yellowness =
    target.l > swatch.l ? (Math.max(target.b, 0) / targetChroma) ** 4 : 0;
  const share =
    color.l * (LIGHTNESS_SHARE + YELLOW_LIGHTNESS_SHARE * yellowness);
  const chromaScale = lerp(
    Math.hypot(color.a, color.b) / targetChroma,
    1,
    CHROMA_SHARE,
  );
  return {
    l: clamp(color.l + Math.min(share, 1) * (target.l - swatch.l), 0, 1),
    a: target.a * chromaScale,
    b: target.b * chromaScale,
    alpha: color.alpha,
  };
}

/** The result's hue lies between those of `start` and `end`. */
export function mixColors(
  start: OklabColor,
  end: OklabColor,
  fraction: number,
): OklabColor {
  'worklet';
  const a = lerp(start.a, end.a, fraction);
  const b = lerp(start.b, end.b, fraction);
  const chroma = lerp(
    Math.hypot(start.a, start.b),
    Math.hypot(end.a, end.b),
    fraction,
  );
  const keptShare = chroma > 0 ? Math.hypot(a, b) / chroma : 1;
  const gain = lerp(MAX_CHROMA_GAIN, 1, keptShare * keptShare);
  const l = lerp(start.l, end.l, fraction);
  return { l, a: a * gain, b: b * gain, alpha: start.alpha };
}

function isOnGamutBoundary({ r, g, b }: Color): boolean {
  'worklet';
  return Math.min(r, g, b) === 0 || Math.max(r, g, b) === 1;
}

/**
 * Clips `oklab` to the gamut of `space`, then restores the hue that clipping
 * changed. This takes a fifth of the conversions of a search for the chroma.
 */
export function clipKeepingHue(oklab: OklabColor, space: ColorSpace): Color {
  'worklet';
  const chroma = Math.hypot(oklab.a, oklab.b) + 1e-9;
  let color = convertFromOklab(oklab, space);
  for (
    let count = 0;
    count < HUE_CORRECTION_COUNT && isOnGamutBoundary(color);
    count++
  ) {
    const { l, a, b, alpha } = convertToOklab(color);
    const scale = Math.hypot(a, b) / chroma;
    color = convertFromOklab(
      { l, a: oklab.a * scale, b: oklab.b * scale, alpha },
      space,
    );
  }
  return color;
}
