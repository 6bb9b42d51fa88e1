import { convertRgbToLab65 } from 'culori/fn';
import type { Color } from '../color/types';
import { addScaled } from '../utils/addScaled';
import { findMaxBy, sumBy } from '../utils/aggregate';
import type { Position, Size } from '../utils/geometry';
import { getItem } from '../utils/getItem';
import { measureAffinities } from './kMeans';
import type { Lab } from './lab';
import type { LabPixel } from './labPixels';

const BLOCKS_PER_EDGE = 12;
const PIXEL_STRIDE = 3;
/** The distance, as a fraction of the image, at which a pixel counts an eighth. */
const CELL_RADIUS = 0.15;
/** In Lab units. Sharing pixels between similar swatches keeps noise from deciding a cell. */
const SHARING_RADIUS = 20;

interface Block extends Position {
  swatchWeights: number[];
}

/** Returns each swatch's share of the weight of `pixels`. */
function sharePixels(pixels: LabPixel[], swatches: Lab[]): number[] {
  const weights = swatches.map(() => 0);
  const affinities: number[] = [];
  for (const pixel of pixels) {
    const weightPerAffinity =
      pixel.weight /
      measureAffinities(pixel, swatches, SHARING_RADIUS, affinities);
    addScaled(weights, affinities, weightPerAffinity);
  }
  return weights;
}

/** Divides the image into blocks, and the weight of each block among the swatches. */
function measureBlocks(
  pixels: LabPixel[],
  { width, height }: Size,
  palette: Color[],
): Block[] {
  const swatches = palette.map(({ r, g, b }) => convertRgbToLab65({ r, g, b }));
  const groups = Array.from(
    { length: BLOCKS_PER_EDGE ** 2 },
    (): LabPixel[] => [],
  );
  for (let index = 0; index < pixels.length; index += PIXEL_STRIDE) {
    const pixel = getItem(pixels, index);
    const x = ((pixel.pixelIndex % width) + 0.5) / width;
    const y = (Math.floor(pixel.pixelIndex / width) + 0.5) / height;
    const row = Math.floor(y * BLOCKS_PER_EDGE);
    const column = Math.floor(x * BLOCKS_PER_EDGE);
    getItem(groups, row * BLOCKS_PER_EDGE + column).push(pixel);
  }
  return groups.map((group, index) => ({
    x: ((index % BLOCKS_PER_EDGE) + 0.5) / BLOCKS_PER_EDGE,
    y: (Math.floor(index / BLOCKS_PER_EDGE) + 0.5) / BLOCKS_PER_EDGE,
    swatchWeights: sharePixels(group, swatches),
  }));
}

/** Returns each swatch's fraction of the pixels around `center`. */
function measureCoverage(
  blocks: Block[],
  swatchCount: number,
  center: Position,
): number[] {
  const weights = new Array<number>(swatchCount).fill(0);
  for (const { x, y, swatchWeights } of blocks) {
    // The falloff never reaches 0, so a transparent cell takes its neighbours' colour.
    const deltaX = x - center.x;
    const deltaY = y - center.y;
    const softDistance =
      CELL_RADIUS * CELL_RADIUS + deltaX * deltaX + deltaY * deltaY;
    const falloff = 1 / (softDistance * softDistance * softDistance);
    addScaled(weights, swatchWeights, falloff);
  }
  const totalWeight = sumBy(weights, weight => weight);
  return weights.map(weight => weight / totalWeight);
}

/**
 * Returns, for each grid cell, the index of the swatch that covers most of the
 * pixels around it. A swatch that wins no cell takes the one where it covers
 * most, so that the whole palette appears. Cells must outnumber swatches.
 */
export function placeSwatches(
  pixels: LabPixel[],
  imageSize: Size,
  palette: Color[],
  cellCenters: Position[],
): number[] {
  const blocks = measureBlocks(pixels, imageSize, palette);
  const cells = cellCenters.map(center => {
    const coverage = measureCoverage(blocks, palette.length, center);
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
