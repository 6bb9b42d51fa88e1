import type { Size } from '../../utils/geometry';
import { clamp } from '../../utils/math';

export const COMPARISON_GAP = 10;
/** A thinner frame has no room for its caption, so such a photo is letterboxed. */
const FRAME_ASPECT_RANGE = { min: 1 / 3, max: 6 };

interface ComparisonLayout {
  isRow: boolean;
  photoSize: Size;
  gradientSize: Size;
}

/** Returns a row of one height or a column of one width, whichever shows the gradient larger. */
export function getComparisonLayout(
  photoAspect: number,
  gradientAspect: number,
  bounds: Size,
): ComparisonLayout {
  const { min, max } = FRAME_ASPECT_RANGE;
  const frameAspect = clamp(photoAspect, min, max);
  const rowHeight = Math.min(
    bounds.height,
    (bounds.width - COMPARISON_GAP) / (frameAspect + gradientAspect),
  );
  const columnWidth = Math.min(
    bounds.width,
    (bounds.height - COMPARISON_GAP) / (1 / frameAspect + 1 / gradientAspect),
  );
  const isRow = rowHeight * gradientAspect >= columnWidth;
  const getSize = (aspect: number) =>
    isRow
      ? { width: rowHeight * aspect, height: rowHeight }
      : { width: columnWidth, height: columnWidth / aspect };
  return {
    isRow,
    photoSize: getSize(frameAspect),
    gradientSize: getSize(gradientAspect),
  };
}
