import { decodeGamma } from '../color/conversion';
import type { PixelBuffer } from '../render/types';
import type { ColorBin } from './lab';

/** A visible pixel. `weight` is its opacity. */
export interface LabPixel extends ColorBin {
  /** Counted in row-major order. */
  pixelIndex: number;
}

const LINEAR_BY_BYTE = Array.from({ length: 256 }, (_, byte) =>
  decodeGamma(byte / 255),
);
const CIE_EPSILON = 216 / 24389;
const CIE_KAPPA = 24389 / 27;

function applyLabCurve(value: number): number {
  return value > CIE_EPSILON
    ? Math.cbrt(value)
    : (CIE_KAPPA * value + 16) / 116;
}

/** Equals culori's `convertRgbToLab65`, which is too slow per pixel without a JIT. */
export function convertImageToLab({
  pixels,
  width,
  height,
}: PixelBuffer): LabPixel[] {
  const labPixels: LabPixel[] = [];
  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
    const offset = pixelIndex * 4;
    const alpha = pixels[offset + 3] ?? 0;
    if (alpha === 0) {
      continue;
    }
    const r = LINEAR_BY_BYTE[pixels[offset] ?? 0] ?? 0;
    const g = LINEAR_BY_BYTE[pixels[offset + 1] ?? 0] ?? 0;
    const b = LINEAR_BY_BYTE[pixels[offset + 2] ?? 0] ?? 0;
    // The rows of the sRGB to XYZ matrix, divided by the D65 white point.
    const fx = applyLabCurve(0.433892 * r + 0.376224 * g + 0.189884 * b);
    const fy = applyLabCurve(0.212639 * r + 0.715169 * g + 0.072192 * b);
    const fz = applyLabCurve(0.01775 * r + 0.109448 * g + 0.872802 * b);
    labPixels.push({
      l: 116 * fy - 16,
      a: 500 * (fx - fy),
      b: 200 * (fy - fz),
      weight: alpha / 255,
      pixelIndex,
    });
  }
  return labPixels;
}
