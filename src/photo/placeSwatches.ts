import { convertRgbToLab65 } from 'culori/fn';
import type { Color } from '../document/types';
import type { PixelBuffer } from '../render/types';
import { findMaxBy, sumBy } from '../utils/aggregate';
import type { Position } from '../utils/geometry';
import { getItem } from '../utils/getItem';
import { findNearestIndex } from './lab';

const PIXEL_STRIDE = 2;
/** The distance, as a fraction of the image, at which a pixel counts an eighth. */
const CELL_RADIUS = 0.15;

interface PixelSample extends Position {
  opacity: number;
  swatchIndex: number;
}

/** Samples the visible pixels of `image`, each with its nearest swatch in Lab. */
function classifyPixels(
  { pixels, width, height }: PixelBuffer,
  palette: Color[],
): PixelSample[] {
  const swatches = palette.map(({ r, g, b }) => convertRgbToLab65({ r, g, b }));
  const readChannel = (offset: number) => (pixels[offset] ?? 0) / 255;
  const samples: PixelSample[] = [];
  for (let row = 0; row < height; row += PIXEL_STRIDE) {
    for (let column = 0; column < width; column += PIXEL_STRIDE) {
      const offset = (row * width + column) * 4;
      const color = convertRgbToLab65({
        r: readChannel(offset),
        g: readChannel(offset + 1),
        b: readChannel(offset + 2),
      });
      samples.push({
        x: (column + 0.5) / width,
        y: (row + 0.5) / height,
        opacity: readChannel(offset + 3),
        swatchIndex: findNearestIndex(swatches, color),
      });
    }
  }
  return samples;
}

/** Returns each swatch's fraction of the pixels around `center`. */
function measureCoverage(
  samples: PixelSample[],
  swatchCount: number,
  center: Position,
): number[] {
  const weights = new Array<number>(swatchCount).fill(0);
  for (const { x, y, opacity, swatchIndex } of samples) {
    const deltaX = x - center.x;
    const deltaY = y - center.y;
    // The falloff never reaches 0, so a transparent cell takes its neighbours' colour.
    const falloff =
      CELL_RADIUS * CELL_RADIUS + deltaX * deltaX + deltaY * deltaY;
    weights[swatchIndex] =
      (weights[swatchIndex] ?? 0) + opacity / (falloff * falloff * falloff);
  }
  const totalWeight = sumBy(weights, weight => weight);
  return totalWeight > 0
    ? weights.map(weight => weight / totalWeight)
    : weights;
}

/**
 * Returns, for each grid cell, the index of the swatch that most of its pixels
 * are nearest to. A swatch that wins no cell takes the one where it covers
 * most, so that the whole palette appears. Cells must outnumber swatches.
 */
export function placeSwatches(
  image: PixelBuffer,
  palette: Color[],
  cellCenters: Position[],
): number[] {
  const samples = classifyPixels(image, palette);
  const cells = cellCenters.map(center => {
    const coverage = measureCoverage(samples, palette.length, center);
    return { coverage, swatchIndex: coverage.indexOf(Math.max(...coverage)) };
  });
  const countCells = (swatchIndex: number) =>
    cells.filter(cell => cell.swatchIndex === swatchIndex).length;

  for (const swatchIndex of palette.keys()) {
    if (countCells(swatchIndex) === 0) {
      const spareCells = cells.filter(cell => countCells(cell.swatchIndex) > 1);
      const bestCell = findMaxBy(spareCells, ({ coverage }) =>
        getItem(coverage, swatchIndex),
      );
      bestCell.swatchIndex = swatchIndex;
    }
  }
  return cells.map(({ swatchIndex }) => swatchIndex);
}
