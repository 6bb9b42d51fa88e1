import type { PixelBuffer } from '../render/types';
import { clamp } from '../utils/math';

/** It exceeds the ringing of a JPEG. */
const MIN_DISTINCT_DISTANCE = 48;

/** An 8-bit sRGB colour as 0xRRGGBB. */
export type PackedRgb = number;

export function readRgb(
  { pixels }: PixelBuffer,
  pixelIndex: number,
): PackedRgb {
  const offset = pixelIndex * 4;
  return (
    ((pixels[offset] ?? 0) << 16) |
    ((pixels[offset + 1] ?? 0) << 8) |
    (pixels[offset + 2] ?? 0)
  );
}

/** Reads the pixel at an offset from `pixelIndex`, clamped to the image. */
export function readNeighborRgb(
  image: PixelBuffer,
  pixelIndex: number,
  columnOffset: number,
  rowOffset: number,
): PackedRgb {
  const { width, height } = image;
  const row = clamp(Math.floor(pixelIndex / width) + rowOffset, 0, height - 1);
  const column = clamp((pixelIndex % width) + columnOffset, 0, width - 1);
  return readRgb(image, row * width + column);
}

export function readAlpha({ pixels }: PixelBuffer, pixelIndex: number): number {
  return pixels[pixelIndex * 4 + 3] ?? 0;
}

export function getRgbDistance(first: PackedRgb, second: PackedRgb): number {
  const r = (first >> 16) - (second >> 16);
  const g = ((first >> 8) & 255) - ((second >> 8) & 255);
  const b = (first & 255) - (second & 255);
  return Math.sqrt(r * r + g * g + b * b);
}

export function isDistinctFrom(colors: PackedRgb[], color: PackedRgb): boolean {
  return colors.every(
    other => getRgbDistance(other, color) >= MIN_DISTINCT_DISTANCE,
  );
}

/** Returns the fraction of pixels that equal the previous one or the one above. */
export function getRepeatedPixelFraction(image: PixelBuffer): number {
  const pixelCount = image.width * image.height;
  const colors = new Int32Array(pixelCount);
  let repeatedCount = 0;
  for (let index = 0; index < pixelCount; index++) {
    const color = readRgb(image, index);
    colors[index] = color;
    if (color === colors[index - 1] || color === colors[index - image.width]) {
      repeatedCount++;
    }
  }
  return repeatedCount / pixelCount;
}
