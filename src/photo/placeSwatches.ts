import { convertRgbToLab65 } from 'culori/fn';
import type { Color } from '../document/types';
import type { PixelBuffer } from '../render/types';
import { findMinBy } from '../utils/aggregate';
import type { Position, Size } from '../utils/geometry';
import { getItem } from '../utils/getItem';
import {
  convertSumToBin,
  getSquaredDistance,
  type Lab,
  type RgbSum,
} from './lab';

/** Returns the first and the last pixel index that a span of the unit range touches. */
function getPixelSpan(center: number, length: number, pixelCount: number) {
  return {
    first: Math.max(0, Math.floor((center - length / 2) * pixelCount)),
    last:
      Math.min(pixelCount, Math.ceil((center + length / 2) * pixelCount)) - 1,
  };
}

function sumCell(image: PixelBuffer, center: Position, cellSize: Size): RgbSum {
  const { pixels, width, height } = image;
  const columns = getPixelSpan(center.x, cellSize.width, width);
  const rows = getPixelSpan(center.y, cellSize.height, height);
  const sum = { r: 0, g: 0, b: 0, weight: 0 };
  for (let row = rows.first; row <= rows.last; row++) {
    for (let column = columns.first; column <= columns.last; column++) {
      const offset = (row * width + column) * 4;
      const weight = (pixels[offset + 3] ?? 0) / 255;
      sum.r += (pixels[offset] ?? 0) * weight;
      sum.g += (pixels[offset + 1] ?? 0) * weight;
      sum.b += (pixels[offset + 2] ?? 0) * weight;
      sum.weight += weight;
    }
  }
  return sum;
}

/** Returns the mean colour of each cell. A transparent cell copies the nearest visible one. */
function getCellColors(
  image: PixelBuffer,
  centers: Position[],
  cellSize: Size,
): Lab[] {
  const visibleCells = centers
    .map(center => ({ center, sum: sumCell(image, center, cellSize) }))
    .filter(({ sum }) => sum.weight > 0);
  return centers.map(({ x, y }) => {
    const { sum } = findMinBy(visibleCells, ({ center }) =>
      Math.hypot(center.x - x, center.y - y),
    );
    return convertSumToBin(sum);
  });
}

/**
 * Returns, for each grid cell, the index of the swatch nearest to its colour. A
 * swatch that is nearest nowhere takes the cell that suits it best, so that the
 * whole palette appears. The cells must cover `image`, and outnumber the swatches.
 */
export function placeSwatches(
  image: PixelBuffer,
  palette: Color[],
  cellCenters: Position[],
  cellSize: Size,
): number[] {
  const swatches = palette.map(({ r, g, b }) => convertRgbToLab65({ r, g, b }));
  const cells = getCellColors(image, cellCenters, cellSize).map(color => {
    const distances = swatches.map(swatch => getSquaredDistance(color, swatch));
    return {
      distances,
      swatchIndex: distances.indexOf(Math.min(...distances)),
    };
  });
  const countCells = (swatchIndex: number) =>
    cells.filter(cell => cell.swatchIndex === swatchIndex).length;

  for (const swatchIndex of palette.keys()) {
    if (countCells(swatchIndex) === 0) {
      const spareCells = cells.filter(cell => countCells(cell.swatchIndex) > 1);
      const bestCell = findMinBy(spareCells, ({ distances }) =>
        getItem(distances, swatchIndex),
      );
      bestCell.swatchIndex = swatchIndex;
    }
  }
  return cells.map(({ swatchIndex }) => swatchIndex);
}
