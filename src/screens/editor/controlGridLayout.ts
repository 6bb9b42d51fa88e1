import { SPACING } from '../../theme/tokens';
import { clamp } from '../../utils/math';

const COLUMN_GAP = { min: 10, max: SPACING.lg };
/** The size of a caption, as a fraction of a label's. */
const DENSE_TEXT_SCALE = 0.8;

export interface ControlGridLimits {
  /** Holds the longest label and readout at the default text size. */
  minCellWidth: number;
  maxColumnCount: number;
}

export interface ControlGridLayout {
  columnCount: number;
  columnGap: number;
  cellWidth: number;
  /** True when the labels are set as captions, so that more columns fit. */
  isDense: boolean;
}

/** Fits as many equal columns in `width` as the limits allow. Enlarged text is never made dense. */
export function getControlGridLayout(
  width: number,
  fontScale: number,
  { minCellWidth, maxColumnCount }: ControlGridLimits,
): ControlGridLayout {
  const getColumnCount = (contentWidth: number) =>
    clamp(
      Math.floor((width + COLUMN_GAP.min) / (contentWidth + COLUMN_GAP.min)),
      1,
      maxColumnCount,
    );
  const isDense =
    fontScale === 1 && getColumnCount(minCellWidth) < maxColumnCount;
  const contentWidth = minCellWidth * (isDense ? DENSE_TEXT_SCALE : fontScale);
  const columnCount = getColumnCount(contentWidth);
  const columnGap = clamp(
    width / columnCount - contentWidth,
    COLUMN_GAP.min,
    COLUMN_GAP.max,
  );
  // A row that filled `width` exactly could wrap when it is rounded to pixels.
  const cellWidth = (width - 1 + columnGap) / columnCount - columnGap;
  return { columnCount, columnGap, cellWidth, isDense };
}
