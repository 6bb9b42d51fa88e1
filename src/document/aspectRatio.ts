import type { Size } from '../utils/geometry';

/** Width divided by height, for each ratio that a design can have. */
export const ASPECT_RATIO_VALUES = {
  '1:1': 1,
  '4:5': 4 / 5,
  '9:16': 9 / 16,
  '3:4': 3 / 4,
  '16:9': 16 / 9,
  '21:9': 21 / 9,
};

export type AspectRatio = keyof typeof ASPECT_RATIO_VALUES;

export const ASPECT_RATIOS = Object.keys(ASPECT_RATIO_VALUES) as AspectRatio[];

/** Returns the pixel size for `longEdge`, the short edge rounded to even. */
export function getPixelSize(aspectRatio: AspectRatio, longEdge: number): Size {
  const aspect = ASPECT_RATIO_VALUES[aspectRatio];
  const exactShortEdge = longEdge * Math.min(aspect, 1 / aspect);
  const shortEdge = 2 * Math.round(exactShortEdge / 2);
  return aspect >= 1
    ? { width: longEdge, height: shortEdge }
    : { width: shortEdge, height: longEdge };
}
