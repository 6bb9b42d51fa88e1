import { convertToOklab } from '../color/conversion';
import { getColorDistance } from '../color/distance';
import { createShade } from '../color/shade';
import type { Color } from '../color/types';
import type { Swatch } from '../document/types';
import { findMinBy } from '../utils/aggregate';
import { getSwatchColor } from './swatches';

/** Within this OKLab lightness of a swatch, a point takes the swatch itself. */
const SNAP_LIGHTNESS = 0.02;
/** Prefers a swatch of similar lightness to a distant one of the same hue. */
const LIGHTNESS_OFFSET_WEIGHT = 0.25;

export interface SwatchMatch {
  color: Color;
  swatchIndex: number;
}

/** Returns the swatch, or its tint or shade, that is closest to `color`, with the opacity of `color`. */
export function matchSwatch(palette: Swatch[], color: Color): SwatchMatch {
  const lightness = convertToOklab(color).l;
  const candidates = palette.map((swatch, swatchIndex) => {
    const offset = Math.abs(lightness - convertToOklab(swatch).l);
    const shade =
      offset <= SNAP_LIGHTNESS
        ? getSwatchColor(swatch)
        : createShade(swatch, lightness);
    return {
      match: { color: { ...shade, a: color.a }, swatchIndex },
      cost: getColorDistance(shade, color) + LIGHTNESS_OFFSET_WEIGHT * offset,
    };
  });
  return findMinBy(candidates, ({ cost }) => cost).match;
}
