import { mergeBins, type ColorBin } from './lab';

const MAX_BIN_COUNT = 500;
/** In Lab units. The last divides the sRGB gamut into fewer than `MAX_BIN_COUNT` cells. */
const CELL_SIZES = [1, 2, 3, 4, 5, 6, 8, 11, 16];

/** Returns null as soon as more than `MAX_BIN_COUNT` cells are occupied. */
function groupByLabCell(
  pixels: ColorBin[],
  cellSize: number,
): ColorBin[][] | null {
  const cells = new Map<number, ColorBin[]>();
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index] as ColorBin;
    // The offset centres a cell on neutral grey and keeps each index positive.
    const key =
      ((pixel.l / cellSize) << 16) |
      ((pixel.a / cellSize + 128.5) << 8) |
      (pixel.b / cellSize + 128.5);
    const cell = cells.get(key);
    if (cell) {
      cell.push(pixel);
    } else if (cells.size < MAX_BIN_COUNT) {
      cells.set(key, [pixel]);
    } else {
      return null;
    }
  }
  return [...cells.values()];
}

/** Reduces `pixels` to a weighted histogram, which bounds the cost of clustering. */
export function collectColorBins(pixels: ColorBin[]): ColorBin[] {
  for (const cellSize of CELL_SIZES) {
    const cells = groupByLabCell(pixels, cellSize);
    if (cells) {
      return cells.map(mergeBins);
    }
  }
  throw new RangeError('pixels has colors outside the sRGB gamut');
}
