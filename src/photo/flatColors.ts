import type { PixelBuffer } from '../render/types';
import {
  getRgbDistance,
  readNeighborRgb,
  readRgb,
  type PackedRgb,
} from './rgb';

export const MAX_FLAT_COLOR_COUNT = 32;
const MIN_COLOR_FRACTION = 0.004;
const MIN_FLAT_FRACTION = 0.5;
const MAX_SHADED_FRACTION = 0.02;
/** How many times a flat colour outnumbers the similar colours just outside its tolerance. */
const MIN_PEAK_RATIO = 3;
const NEIGHBOR_OFFSETS = [0, -1, 1, -3, 3];

interface Tolerance {
  /** The RGB distance within which pixels are one colour. */
  distance: number;
  /** The largest `getPathRatio` of a blend. */
  pathRatio: number;
}

const LOSSLESS_TOLERANCE: Tolerance = { distance: 0, pathRatio: 1.002 };
/** Allows for ringing and chroma subsampling. */
const LOSSY_TOLERANCE: Tolerance = { distance: 10, pathRatio: 1.4 };

interface FlatColors {
  colors: PackedRgb[];
  tolerance: Tolerance;
}

export function matchFlatColor(
  { colors, tolerance }: FlatColors,
  color: PackedRgb,
): PackedRgb | undefined {
  // The exact search is much cheaper, and finds most pixels.
  return colors.includes(color)
    ? color
    : colors.find(flat => getRgbDistance(flat, color) <= tolerance.distance);
}

function sortByFrequency(colors: PackedRgb[]): PackedRgb[] {
  const counts = new Map<PackedRgb, number>();
  for (const color of colors) {
    counts.set(color, (counts.get(color) ?? 0) + 1);
  }
  return [...counts]
    .filter(([, count]) => count > 1)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([color]) => color);
}

/** Returns the isolated peaks of the histogram of `colors`. A gradient has none. */
function findPeaks(colors: PackedRgb[], tolerance: number): PackedRgb[] {
  const outerRadius = 2 * tolerance + 2;
  const candidates: PackedRgb[] = [];
  for (const color of sortByFrequency(colors)) {
    if (
      candidates.length < MAX_FLAT_COLOR_COUNT &&
      candidates.every(other => getRgbDistance(other, color) > outerRadius)
    ) {
      candidates.push(color);
    }
  }
  // Only the colours with a similar red level can be near a candidate.
  const colorsByRed = Array.from({ length: 256 }, (): PackedRgb[] => []);
  colors.forEach(color => colorsByRed[color >> 16]?.push(color));
  return candidates.filter(candidate => {
    const red = candidate >> 16;
    const nearby = colorsByRed.slice(
      Math.max(red - outerRadius, 0),
      red + outerRadius + 1,
    );
    let innerCount = 0;
    let outerCount = 0;
    for (const color of nearby.flat()) {
      const distance = getRgbDistance(candidate, color);
      if (distance <= tolerance) {
        innerCount++;
      } else if (distance <= outerRadius) {
        outerCount++;
      }
    }
    return (
      innerCount >= MIN_COLOR_FRACTION * colors.length &&
      innerCount >= MIN_PEAK_RATIO * outerCount
    );
  });
}

/** The RGB path from `start` to `end` through `via`, relative to the direct one. It is 1 for a blend. */
function getPathRatio(
  start: PackedRgb,
  via: PackedRgb,
  end: PackedRgb,
): number {
  return (
    (getRgbDistance(start, via) + getRgbDistance(via, end)) /
    getRgbDistance(start, end)
  );
}

/** True when a pixel is a blend of its horizontal or its vertical neighbours. */
function isTransition(
  image: PixelBuffer,
  pixelIndex: number,
  tolerance: Tolerance,
): boolean {
  const color = readRgb(image, pixelIndex);
  const isBetweenNeighbors = (columnStep: number, rowStep: number) => {
    const previous = readNeighborRgb(image, pixelIndex, -columnStep, -rowStep);
    if (getRgbDistance(color, previous) <= tolerance.distance / 2) {
      return false;
    }
    const next = readNeighborRgb(image, pixelIndex, columnStep, rowStep);
    return (
      getRgbDistance(color, next) > tolerance.distance / 2 &&
      getPathRatio(previous, color, next) <= tolerance.pathRatio
    );
  };
  return isBetweenNeighbors(1, 0) || isBetweenNeighbors(0, 1);
}

function isBlend({ colors }: FlatColors, color: PackedRgb): boolean {
  return colors.some(first =>
    colors.some(
      second => getPathRatio(first, color, second) <= LOSSY_TOLERANCE.pathRatio,
    ),
  );
}

function hasFlatNeighbor(
  image: PixelBuffer,
  flatColors: FlatColors,
  pixelIndex: number,
): boolean {
  return NEIGHBOR_OFFSETS.some(rowOffset =>
    NEIGHBOR_OFFSETS.some(columnOffset => {
      const color = readNeighborRgb(image, pixelIndex, columnOffset, rowOffset);
      return matchFlatColor(flatColors, color) !== undefined;
    }),
  );
}

/** True when the pixels are flat colours, apart from antialiased edges between them. */
function isFlatArtwork(
  image: PixelBuffer,
  flatColors: FlatColors,
  pixelIndices: number[],
): boolean {
  const unmatchedIndices = pixelIndices.filter(
    index => matchFlatColor(flatColors, readRgb(image, index)) === undefined,
  );
  if (unmatchedIndices.length > (1 - MIN_FLAT_FRACTION) * pixelIndices.length) {
    return false;
  }
  const isEdge = (index: number) =>
    isBlend(flatColors, readRgb(image, index)) &&
    hasFlatNeighbor(image, flatColors, index);
  let shadedCount = 0;
  for (const index of unmatchedIndices) {
    shadedCount += isEdge(index) ? 0 : 1;
    if (shadedCount > MAX_SHADED_FRACTION * pixelIndices.length) {
      return false;
    }
  }
  return true;
}

/** Judges `image` by the pixels at `pixelIndices`. Returns null when it has shading or texture. */
export function findFlatColors(
  image: PixelBuffer,
  pixelIndices: number[],
): FlatColors | null {
  // A photo has too many colours for exact matches to cover it.
  const colorCount = new Set(pixelIndices.map(index => readRgb(image, index)))
    .size;
  const maxExactColorCount =
    MAX_FLAT_COLOR_COUNT + (1 - MIN_FLAT_FRACTION) * pixelIndices.length;
  const tolerances =
    colorCount > maxExactColorCount
      ? [LOSSY_TOLERANCE]
      : [LOSSLESS_TOLERANCE, LOSSY_TOLERANCE];
  for (const tolerance of tolerances) {
    // A regular pattern repeats the blends on its edges, which would pass as flat colours.
    const colors = pixelIndices
      .filter(index => !isTransition(image, index, tolerance))
      .map(index => readRgb(image, index));
    const flatColors = {
      colors: findPeaks(colors, tolerance.distance),
      tolerance,
    };
    if (
      flatColors.colors.length > 0 &&
      isFlatArtwork(image, flatColors, pixelIndices)
    ) {
      return flatColors;
    }
  }
  return null;
}
