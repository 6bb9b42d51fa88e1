import type { VideoOptions } from '../services/videoEncoder';
import type { Size } from '../utils/geometry';
import type { VideoPlan } from './exportPlan';
import { getBitsPerSecond, hasGrain } from './videoBitrate';

/** Keeps 90% of grain of amount 0.1, of which QP 22 keeps 18%. */
const GRAIN_MAX_QUANTIZER = 14;

/** An encoder that stops at its finest quantiser spends about a quarter of the rate, and others all of it. */
const BEST_QUALITY_SPENT_FRACTION = 0.5;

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
    bitsPerSecond: getBitsPerSecond(plan, size),
    isBitRateLimit: isForWeb,
    keyFrameIntervalSec: framesPerLoop / fps,
    maxQuantizer: keepsGrain ? GRAIN_MAX_QUANTIZER : undefined,
  };
}

export function estimateVideoByteCount(plan: VideoPlan): number {
  const durationSec = plan.frameCount / plan.fps;
  const spentFraction = plan.isForWeb ? 1 : BEST_QUALITY_SPENT_FRACTION;
  const bitsPerSecond = getBitsPerSecond(plan, plan.request.size);
  return (spentFraction * bitsPerSecond * durationSec) / 8;
}
