import type { PixelBuffer } from '../../src/render/types';

// ITU-R BT.709 in limited range: luma 16–235, chroma 16–240.
const RED_WEIGHT = 0.2126;
const BLUE_WEIGHT = 0.0722;
const GREEN_WEIGHT = 1 - RED_WEIGHT - BLUE_WEIGHT;
const LUMA_SCALE = 219 / 255;
const BLUE_CHROMA_SCALE = 224 / 255 / (2 * (1 - BLUE_WEIGHT));
const RED_CHROMA_SCALE = 224 / 255 / (2 * (1 - RED_WEIGHT));
// A Uint8Array truncates, so each offset includes 0.5 to round.
const LUMA_OFFSET = 16.5;
const CHROMA_OFFSET = 128.5;

function writeLumaPlane(pixels: Uint8Array, plane: Uint8Array): void {
  for (let index = 0; index < plane.length; index++) {
    const luma =
      RED_WEIGHT * (pixels[index * 4] ?? 0) +
      GREEN_WEIGHT * (pixels[index * 4 + 1] ?? 0) +
      BLUE_WEIGHT * (pixels[index * 4 + 2] ?? 0);
    plane[index] = LUMA_OFFSET + LUMA_SCALE * luma;
  }
}

/** Returns the mean of one channel over the 2×2 block that starts at `offset`. */
function averageBlock(
  pixels: Uint8Array,
  offset: number,
  rowByteCount: number,
): number {
  const sum =
    (pixels[offset] ?? 0) +
    (pixels[offset + 4] ?? 0) +
    (pixels[offset + rowByteCount] ?? 0) +
    (pixels[offset + rowByteCount + 4] ?? 0);
  return sum / 4;
}

function writeChromaPlanes(
  { width, height, pixels }: PixelBuffer,
  planes: Uint8Array,
): void {
  const rowByteCount = width * 4;
  const planeByteCount = planes.length / 2;
  let index = 0;
  for (let row = 0; row < height; row += 2) {
    for (let column = 0; column < width; column += 2) {
      const offset = row * rowByteCount + column * 4;
      const red = averageBlock(pixels, offset, rowByteCount);
      const green = averageBlock(pixels, offset + 1, rowByteCount);
      const blue = averageBlock(pixels, offset + 2, rowByteCount);
      const luma = RED_WEIGHT * red + GREEN_WEIGHT * green + BLUE_WEIGHT * blue;
      planes[index] = CHROMA_OFFSET + BLUE_CHROMA_SCALE * (blue - luma);
      planes[planeByteCount + index] =
        CHROMA_OFFSET + RED_CHROMA_SCALE * (red - luma);
      index++;
    }
  }
}

/** Returns I420 planes for a frame of even size. WebCodecs offers no choice of matrix for RGB input. */
export function convertToBt709(frame: PixelBuffer): Uint8Array {
  const pixelCount = frame.width * frame.height;
  const planes = new Uint8Array(pixelCount * 1.5);
  writeLumaPlane(frame.pixels, planes.subarray(0, pixelCount));
  writeChromaPlanes(frame, planes.subarray(pixelCount));
  return planes;
}
