import { convertToOklab, type Vector3 } from '../../color/conversion';
import type { Color } from '../../color/types';
import { getItem } from '../../utils/getItem';

/** The shader compares every pair of inks, and more inks leave too little contrast for a pattern. */
export const MAX_INK_COUNT = 8;
/** In RGB, where the shader mixes inks. Closer swatches print as one ink. */
const MIN_INK_DISTANCE = 0.06;

/** Returns the most distinct swatches of `palette` as RGB, from the darkest to the lightest. */
export function selectInks(palette: Color[]): Vector3[] {
  'worklet';
  const swatches = palette
    .map(swatch => ({ ...swatch, lightness: convertToOklab(swatch).l }))
    .sort((first, second) => first.lightness - second.lightness);
  // From each swatch to its nearest ink.
  let distances = swatches.map(() => Infinity);
  const inkIndexes: number[] = [];
  while (
    inkIndexes.length < MAX_INK_COUNT &&
    Math.max(...distances) >= MIN_INK_DISTANCE
  ) {
    const inkIndex = distances.indexOf(Math.max(...distances));
    const ink = getItem(swatches, inkIndex);
    inkIndexes.push(inkIndex);
    distances = distances.map((distance, index) => {
      const { r, g, b } = getItem(swatches, index);
      return Math.min(distance, Math.hypot(r - ink.r, g - ink.g, b - ink.b));
    });
  }
  return swatches
    .filter((_, index) => inkIndexes.includes(index))
    .map(({ r, g, b }) => [r, g, b]);
}
