import { getItem } from '../utils/getItem';

/** A small picture truncates its title, so shrinking costs more than enlarging. */
const SHRINK_COST_FACTOR = 3;
const MIN_SCALE = 0.8;
/** About the cost of doubling a picture's size. */
const UNFILLED_ROW_COST = 0.5;
/** A row within this scale fills the width even if it exceeds `maxHeight`. */
const MAX_UNCHECKED_SCALE = 1.3;
/** Of equal partitions, the one with the shortest last row wins despite rounding. */
const COST_TOLERANCE = 1e-9;

/** In points. */
export interface RowMetrics {
  width: number;
  gap: number;
  targetShortEdge: number;
  /** A row that would be taller keeps `targetShortEdge` and does not fill `width`. */
  maxHeight: number;
}

interface JustifiedRow {
  startIndex: number;
  endIndex: number;
  height: number;
  fillsWidth: boolean;
}

interface Partition {
  cost: number;
  lastRow?: JustifiedRow;
}

/** `partitions[n]` is the cheapest for the first n pictures. Returns the next entry. */
function extendPartitions(
  partitions: Partition[],
  aspects: number[],
  { width, gap, targetShortEdge, maxHeight }: RowMetrics,
): Partition {
  const endIndex = partitions.length;
  let best: Partition = { cost: Infinity };
  let aspectSum = 0;
  for (let startIndex = endIndex - 1; startIndex >= 0; startIndex--) {
    const count = endIndex - startIndex;
    const minAspect = getItem(aspects, startIndex);
    aspectSum += minAspect;
    const fullHeight = (width - gap * (count - 1)) / aspectSum;
    const targetHeight = targetShortEdge / Math.min(1, minAspect);
    const scale = fullHeight / targetHeight;
    if (count > 1 && scale < MIN_SCALE) {
      break;
    }
    const fillsWidth = scale <= MAX_UNCHECKED_SCALE || fullHeight <= maxHeight;
    const cost =
      getItem(partitions, startIndex).cost +
      count * Math.log(scale) ** 2 * (scale < 1 ? SHRINK_COST_FACTOR : 1) +
      (fillsWidth ? 0 : UNFILLED_ROW_COST);
    if (cost < best.cost - COST_TOLERANCE) {
      const height = fillsWidth ? fullHeight : targetHeight;
      best = { cost, lastRow: { startIndex, endIndex, height, fillsWidth } };
    }
  }
  return best;
}

/**
 * Splits pictures into rows that fill the width without cropping, as near to the
 * target size as possible. `aspects` must be in ascending order.
 */
export function justifyRows(
  aspects: number[],
  metrics: RowMetrics,
): JustifiedRow[] {
  const partitions: Partition[] = [{ cost: 0 }];
  while (partitions.length <= aspects.length) {
    partitions.push(extendPartitions(partitions, aspects, metrics));
  }

  const rows: JustifiedRow[] = [];
  let row = getItem(partitions, aspects.length).lastRow;
  while (row) {
    rows.push(row);
    row = getItem(partitions, row.startIndex).lastRow;
  }
  return rows.reverse();
}
