import type { Design } from '../document/types';
import type { Size } from '../utils/geometry';
import { clamp } from '../utils/math';

const BASE_FPS = 30;
const SMOOTH_BITS_PER_PIXEL = 0.2;
const GRAIN_BITS_PER_PIXEL = 0.6;
const MIN_BITS_PER_SECOND = 2e6;
/** The upper limit of common phone encoders. */
const MAX_BITS_PER_SECOND = 100e6;

export function getBitsPerSecond(
  design: Design,
  { width, height }: Size,
  fps: number,
): number {
  const hasGrain = design.effects.some(
    layer => layer.type === 'grain' && layer.visible && layer.opacity > 0,
  );
  const bitsPerPixel = hasGrain ? GRAIN_BITS_PER_PIXEL : SMOOTH_BITS_PER_PIXEL;
  // Closer frames differ less, so the cost grows more slowly than `fps`.
  const effectiveFps = BASE_FPS * Math.sqrt(fps / BASE_FPS);
  return clamp(
    Math.round(width * height * bitsPerPixel * effectiveFps),
    MIN_BITS_PER_SECOND,
    MAX_BITS_PER_SECOND,
  );
}
