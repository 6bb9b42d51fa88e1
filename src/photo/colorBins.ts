import { convertRgbToLab65 } from 'culori/fn';
import type { PixelBuffer } from '../render/types';
import { mergeBins, type ColorBin } from './lab';

const MAX_BIN_COUNT = 800;
/** The approximate width of an RGB565 bin, in Lab units. */
const RGB_BIN_SIZE = 2.5;
const MIN_CELL_GROWTH = 1.25;

/** Weighted sums of 8-bit sRGB channels. */
interface RgbSum {
  r: number;
  g: number;
  b: number;
  weight: number;
}

function convertSumToBin({ r, g, b, weight }: RgbSum): ColorBin {
  const scale = 1 / (255 * weight);
  const lab = convertRgbToLab65({ r: r * scale, g: g * scale, b: b * scale });
  return { l: lab.l, a: lab.a, b: lab.b, weight };
}

/** Groups pixels by their RGB565 value, each weighted by its opacity. */
function collectRgbBins({ pixels }: PixelBuffer): ColorBin[] {
  const sums = new Map<number, RgbSum>();
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const weight = (pixels[offset + 3] ?? 0) / 255;
    if (weight === 0) {
      continue;
    }
    const r = pixels[offset] ?? 0;
    const g = pixels[offset + 1] ?? 0;
    const b = pixels[offset + 2] ?? 0;
    const key = ((r >> 3) << 11) | ((g >> 2) << 5) | (b >> 3);
    let sum = sums.get(key);
    if (!sum) {
      sum = { r: 0, g: 0, b: 0, weight: 0 };
      sums.set(key, sum);
    }
    sum.r += r * weight;
    sum.g += g * weight;
    sum.b += b * weight;
    sum.weight += weight;
  }
  return [...sums.values()].map(convertSumToBin);
}

function groupByLabCell(bins: ColorBin[], cellSize: number): ColorBin[][] {
  const cells = new Map<number, ColorBin[]>();
  for (const bin of bins) {
    const key =
      (Math.round(bin.l / cellSize) << 16) +
      (Math.round(bin.a / cellSize) << 8) +
      Math.round(bin.b / cellSize);
    const cell = cells.get(key);
    if (cell) {
      cell.push(bin);
    } else {
      cells.set(key, [bin]);
    }
  }
  return [...cells.values()];
}

/** Reduces `image` to a weighted histogram, which bounds the cost of clustering. */
export function collectColorBins(image: PixelBuffer): ColorBin[] {
  let bins = collectRgbBins(image);
  let cellSize = RGB_BIN_SIZE;
  while (bins.length > MAX_BIN_COUNT) {
    cellSize *= Math.max(
      MIN_CELL_GROWTH,
      Math.cbrt(bins.length / MAX_BIN_COUNT),
    );
    bins = groupByLabCell(bins, cellSize).map(mergeBins);
  }
  return bins;
}
