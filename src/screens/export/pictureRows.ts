import { findMaxBy, sumBy } from '../../utils/aggregate';
import type { Size } from '../../utils/geometry';

/** Another row must enlarge the pictures by this factor, since it makes the set more ragged. */
const MIN_GAIN_PER_ROW = 1.25;

interface PictureRows<Picture> {
  rows: Picture[][];
  rowHeight: number;
}

/** Splits `pictures`, in order, into rows of one height that fill `bounds`. */
export function arrangeInRows<Picture extends { size: Size }>(
  pictures: Picture[],
  bounds: Size,
  gap: number,
): PictureRows<Picture> {
  const getMaxRowHeight = (row: Picture[]) =>
    (bounds.width - gap * (row.length - 1)) /
    sumBy(row, ({ size }) => size.width / size.height);

  function splitIntoRows(columnCount: number): PictureRows<Picture> {
    const rowCount = Math.ceil(pictures.length / columnCount);
    const rows = Array.from({ length: rowCount }, (_, index) =>
      pictures.slice(index * columnCount, (index + 1) * columnCount),
    );
    const rowHeight = Math.min(
      (bounds.height - gap * (rowCount - 1)) / rowCount,
      ...rows.map(getMaxRowHeight),
    );
    return { rows, rowHeight };
  }

  return findMaxBy(
    pictures.map((_, index) => splitIntoRows(index + 1)),
    ({ rows, rowHeight }) => rowHeight / MIN_GAIN_PER_ROW ** rows.length,
  );
}
