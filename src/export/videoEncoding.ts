import type { Design } from '../document/types';
import type { VideoOptions } from '../services/videoEncoder';
import type { Size } from '../utils/geometry';
import { clamp } from '../utils/math';
import type { VideoPlan } from './exportPlan';

const BASE_FPS = 30;
const SMOOTH_BITS_PER_PIXEL = 0.2;
const GRAIN_BITS_PER_PIXEL = 0.6;
const MIN_BITS_PER_SECOND = 2e6;
/** The upper limit of common phone encoders. */
const MAX_BITS_PER_SECOND = 100e6;

const FULL_HD_PIXEL_COUNT = 1920 * 1080;
/** 1 MB for 10 s, which leaves an encoder 20% to overshoot within 1.2 MB. */
const WEB_FULL_HD_BITS_PER_SECOND = 0.8e6;
/** A smaller frame holds the same shapes, so it needs more bits per pixel. */
const WEB_PIXEL_COUNT_EXPONENT = 0.75;

/** Keeps 90% of the faintest grain in the presets; 22 keeps 18%. */
const GRAIN_MAX_QUANTIZER = 14;

function hasGrain(design: Design): boolean {
  return design.effects.some(
    layer => layer.type === 'grain' && layer.visible && layer.opacity > 0,
  );
}

function getBitsPerSecond(plan: VideoPlan, { width, height }: Size): number {
  if (plan.isForWeb) {
    const areaRatio = (width * height) / FULL_HD_PIXEL_COUNT;
    return WEB_FULL_HD_BITS_PER_SECOND * areaRatio ** WEB_PIXEL_COUNT_EXPONENT;
  }
  const bitsPerPixel = hasGrain(plan.request.design)
    ? GRAIN_BITS_PER_PIXEL
    : SMOOTH_BITS_PER_PIXEL;
  // Closer frames differ less, so the cost grows more slowly than `fps`.
  const effectiveFps = BASE_FPS * Math.sqrt(plan.fps / BASE_FPS);
  return clamp(
    width * height * bitsPerPixel * effectiveFps,
    MIN_BITS_PER_SECOND,
    MAX_BITS_PER_SECOND,
  );
}

export function getEncoderOptions(
  plan: VideoPlan,
  size: Size,
): Omit<VideoOptions, 'path'> {
  const { fps, frameCount, framesPerLoop, isForWeb } = plan;
  const keepsGrain = !isForWeb && hasGrain(plan.request.design);
  return {
    size,
    fps,
    frameCount,
    bitsPerSecond: Math.round(getBitsPerSecond(plan, size)),
    isBitRateLimit: isForWeb,
    keyFrameIntervalSec: framesPerLoop / fps,
    maxQuantizer: keepsGrain ? GRAIN_MAX_QUANTIZER : undefined,
  };
}

/** The size at the full bit rate. An encoder spends less on a calm design. */
export function estimateVideoByteCount(plan: VideoPlan): number {
  const durationSec = plan.frameCount / plan.fps;
  return (getBitsPerSecond(plan, plan.request.size) * durationSec) / 8;
}
