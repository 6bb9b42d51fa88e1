import { formatHexColor } from '../color/hex';
import type { Color } from '../color/types';
import type { PhotoSample } from './flatArtwork';
import { isDistinctFrom, readAlpha, readRgb } from './rgb';

/** True when the image has a colour that is unlike every swatch of `palette`. */
export function hasMinorColors(sample: PhotoSample, palette: Color[]): boolean {
  if (sample.hasOmittedColors) {
    return true;
  }
  const swatches = palette.map(color =>
    parseInt(formatHexColor(color).slice(1), 16),
  );
  for (let index = 0; index < sample.width * sample.height; index++) {
    const isOpaque = readAlpha(sample, index) === 255;
    if (isOpaque && isDistinctFrom(swatches, readRgb(sample, index))) {
      return true;
    }
  }
  return false;
}
