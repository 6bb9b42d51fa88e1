import type { Design, EffectLayer } from '../document/types';
import { resolveEffectParams } from '../effects/resolveEffectParams';
import { sumBy } from '../utils/aggregate';
import type { Size } from '../utils/geometry';
import { clamp } from '../utils/math';
import type { VideoPlan } from './exportPlan';

// The rates are in bits per second, for this frame size and rate. Each is 2–5 times
// what OpenH264 spends on such presets at its finest quantiser.
const BASE_PIXEL_COUNT = 1920 * 1080;
const BASE_FPS = 30;
const SMOOTH_RATE = 5e6;
const EDGED_RATE = 10e6;
/** Added for grain of amount 1. Animated grain is coded again in every frame. */
const GRAIN_RATE = { still: 45e6, animated: 250e6 };

/** 1.05 MB for 10 s, which leaves an encoder 14% to overshoot within 1.2 MB. */
const WEB_RATE = 0.84e6;
/** With less, grain fades through the loop and returns at each replay. */
const WEB_GRAIN_FRACTION = 0.1;

/** Intensity 100 in a 10 s loop. Faster motion gets a higher rate. */
const BASE_INTENSITY_PER_SEC = 10;
/** A smaller frame holds the same shapes, so it needs more bits per pixel. */
const PIXEL_COUNT_EXPONENT = 0.75;
/** The maximum is the limit of common phone encoders. */
const RATE_RANGE = { min: 0.1e6, max: 100e6 };

function listDrawnLayers({ effects }: Design, type: EffectLayer['type']) {
  return effects.filter(
    layer => layer.type === type && layer.visible && layer.opacity > 0,
  );
}

export function hasGrain(design: Design): boolean {
  return listDrawnLayers(design, 'grain').length > 0;
}

function getGrainRate(design: Design): number {
  return sumBy(listDrawnLayers(design, 'grain'), layer => {
    const { amount = 0 } = resolveEffectParams(layer);
    const fullRate = GRAIN_RATE[layer.animated ? 'animated' : 'still'];
    return amount * layer.opacity * fullRate;
  });
}

/** Cost grows as a square root of speed and of frame rate, because frames are mostly predicted. */
function getBaseRate({
  request: { design },
  fps,
  isForWeb,
}: VideoPlan): number {
  const { intensity, durationSec } = design.motion;
  const speedRatio = intensity / durationSec / BASE_INTENSITY_PER_SEC;
  const speedFactor = Math.sqrt(Math.max(1, speedRatio));
  const grainRate = getGrainRate(design);
  if (isForWeb) {
    return WEB_RATE * speedFactor + WEB_GRAIN_FRACTION * grainRate;
  }
  const hasEdges =
    design.folds.length > 0 || listDrawnLayers(design, 'glass').length > 0;
  const shapeRate = hasEdges ? EDGED_RATE : SMOOTH_RATE;
  return (shapeRate * speedFactor + grainRate) * Math.sqrt(fps / BASE_FPS);
}

export function getBitsPerSecond(plan: VideoPlan, size: Size): number {
  const areaRatio = (size.width * size.height) / BASE_PIXEL_COUNT;
  const rate = Math.round(
    getBaseRate(plan) * areaRatio ** PIXEL_COUNT_EXPONENT,
  );
  return clamp(rate, RATE_RANGE.min, RATE_RANGE.max);
}
