import { findMaxBy, sumBy } from '../../utils/aggregate';
import type { Size } from '../../utils/geometry';

interface PictureRows<Picture> {
  rows: Picture[][];
  rowHeight: number;
}

/** Splits `pictures`, in order, into the rows of one height that draw them largest in `bounds`. */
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
    ({ rowHeight }) => rowHeight,
  );
}
