import type { PixelBuffer } from '../render/types';
import type { Size } from '../utils/geometry';
import { createRandomSource } from '../utils/random';
import { findFlatColors, matchFlatColor } from './flatColors';
import {
  getRgbDistance,
  isDistinctFrom,
  readAlpha,
  readNeighborRgb,
  readRgb,
} from './rgb';

const INSPECTED_PIXEL_COUNT = 1024;
const MAX_ATTEMPT_COUNT = 8 * INSPECTED_PIXEL_COUNT;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const SOLID_AREA_OFFSETS = [-2, 2];
const MAX_SOLID_AREA_DISTANCE = 20;

export interface PhotoSample extends PixelBuffer {
  /** True when marks of a rare colour became transparent. */
  hasOmittedColors?: boolean;
}

/** Returns the indices of random visible pixels; the same ones for the same image. */
function sampleVisiblePixels(image: PixelBuffer): number[] {
  const random = createRandomSource(1);
  const indices: number[] = [];
  for (
    let attempt = 0;
    attempt < MAX_ATTEMPT_COUNT && indices.length < INSPECTED_PIXEL_COUNT;
    attempt++
  ) {
    const index = Math.floor(random() * image.width * image.height);
    if (readAlpha(image, index) > 0) {
      indices.push(index);
    }
  }
  return indices;
}

/**
 * Returns the index of one pixel of `source` for each pixel of `target`.
 * Irrational offsets keep the grid from aliasing with a periodic pattern.
 */
function selectPixelIndices(source: Size, target: Size): number[] {
  const scaleX = source.width / target.width;
  const scaleY = source.height / target.height;
  const indices: number[] = [];
  for (let row = 0; row < target.height; row++) {
    for (let column = 0; column < target.width; column++) {
      const x = column + ((row * GOLDEN_RATIO + column * Math.SQRT2) % 1);
      const y = row + ((column * GOLDEN_RATIO + row * Math.SQRT2) % 1);
      indices.push(
        Math.floor(y * scaleY) * source.width + Math.floor(x * scaleX),
      );
    }
  }
  return indices;
}

/** False on an antialiased edge and on a compression artefact. */
function isInSolidArea(image: PixelBuffer, pixelIndex: number): boolean {
  const color = readRgb(image, pixelIndex);
  return SOLID_AREA_OFFSETS.every(rowOffset =>
    SOLID_AREA_OFFSETS.every(columnOffset => {
      const neighbor = readNeighborRgb(
        image,
        pixelIndex,
        columnOffset,
        rowOffset,
      );
      return getRgbDistance(color, neighbor) <= MAX_SOLID_AREA_DISTANCE;
    }),
  );
}

/**
 * Downscales flat-colour artwork to `size` without mixing its colours; pixels on
 * antialiased edges become transparent. Returns null for any other image.
 */
export function downscaleFlatArtwork(
  image: PixelBuffer,
  { width, height }: Size,
): PhotoSample | null {
  const flatColors = findFlatColors(image, sampleVisiblePixels(image));
  if (!flatColors) {
    return null;
  }

  const indices = selectPixelIndices(image, { width, height });
  const output = new DataView(new ArrayBuffer(indices.length * 4));
  let hasOmittedColors = false;
  indices.forEach((sourceIndex, outputIndex) => {
    const color = readRgb(image, sourceIndex);
    const alpha = readAlpha(image, sourceIndex);
    const flatColor = matchFlatColor(flatColors, color);
    if (flatColor !== undefined) {
      output.setUint32(outputIndex * 4, (flatColor << 8) | alpha);
    } else if (alpha === 255 && isDistinctFrom(flatColors.colors, color)) {
      hasOmittedColors ||= isInSolidArea(image, sourceIndex);
    }
  });
  const pixels = new Uint8Array(output.buffer);
  return { width, height, pixels, hasOmittedColors };
}
