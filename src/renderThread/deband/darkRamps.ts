import type { PixelBuffer } from '../../render/types';
import type { Size } from '../../utils/geometry';
import { clamp } from '../../utils/math';
import { BYTES_PER_PIXEL } from '../tiles';

/** The mean of a cell's 64 pixels cancels their dither to within 0.1 level. */
const CELL_EDGE = 8;
const LONG_EDGE_CELL_COUNT = 16;
/** A cell needs a neighbour on each side to have a slope. */
const MIN_CELL_COUNT = 3;

/** In levels between neighbouring cells. A gentler ramp spans under 2 levels in all. */
const SLOPE_RANGE = { none: 0.12, full: 0.3 };
/** In levels of the brightest channel. Above these a step is under 1.5% of the value. */
const BRIGHTNESS_RANGE = { none: 144, full: 96 };

type Rgb = [number, number, number];

/** Returns the size at which `findDarkRamps` needs a frame of `size`. */
export function getProbeSize({ width, height }: Size): Size {
  'worklet';
  const scale = LONG_EDGE_CELL_COUNT / Math.max(width, height);
  const scaleEdge = (edge: number) =>
    CELL_EDGE * Math.max(MIN_CELL_COUNT, Math.round(edge * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

function getCellMean(probe: PixelBuffer, column: number, row: number): Rgb {
  'worklet';
  const { width, pixels } = probe;
  let red = 0;
  let green = 0;
  let blue = 0;
  for (let y = row * CELL_EDGE; y < (row + 1) * CELL_EDGE; y++) {
    for (let x = column * CELL_EDGE; x < (column + 1) * CELL_EDGE; x++) {
      const offset = (y * width + x) * BYTES_PER_PIXEL;
      red += pixels[offset] ?? 0;
      green += pixels[offset + 1] ?? 0;
      blue += pixels[offset + 2] ?? 0;
    }
  }
  const pixelCount = CELL_EDGE * CELL_EDGE;
  return [red / pixelCount, green / pixelCount, blue / pixelCount];
}

/** Takes the smaller of the two differences, so that a flat cell beside an edge has no slope. */
function getSlope(color: Rgb, neighbors: (Rgb | undefined)[]): number {
  'worklet';
  const differences = neighbors.map(neighbor =>
    neighbor
      ? Math.max(
          Math.abs(color[0] - neighbor[0]),
          Math.abs(color[1] - neighbor[1]),
          Math.abs(color[2] - neighbor[2]),
        )
      : Infinity,
  );
  return Math.min(...differences);
}

function getWeight(value: number, range: typeof SLOPE_RANGE): number {
  'worklet';
  return clamp((value - range.none) / (range.full - range.none), 0, 1);
}

/**
 * Returns a mask with one pixel per cell of `probe`: 255 on a dark ramp, and 0
 * where the frame is flat or bright. Returns null when it would be 0 everywhere.
 */
export function findDarkRamps(probe: PixelBuffer): PixelBuffer | null {
  'worklet';
  const width = probe.width / CELL_EDGE;
  const height = probe.height / CELL_EDGE;
  const rows = Array.from({ length: height }, (_row, y) =>
    Array.from({ length: width }, (_cell, x) => getCellMean(probe, x, y)),
  );
  const pixels = new Uint8Array(width * height * BYTES_PER_PIXEL);
  rows.forEach((row, y) =>
    row.forEach((color, x) => {
      const slope = Math.max(
        getSlope(color, [row[x - 1], row[x + 1]]),
        getSlope(color, [rows[y - 1]?.[x], rows[y + 1]?.[x]]),
      );
      const weight =
        getWeight(slope, SLOPE_RANGE) *
        getWeight(Math.max(...color), BRIGHTNESS_RANGE);
      const offset = (y * width + x) * BYTES_PER_PIXEL;
      pixels.fill(255 * weight, offset, offset + BYTES_PER_PIXEL);
    }),
  );
  return pixels.some(value => value > 0) ? { width, height, pixels } : null;
}
