import { INTENSITY_RANGE } from '../../document/limits';
import type { Motion } from '../../document/types';

/** The largest offset at full intensity, as a fraction of the canvas. */
export const MAX_AMPLITUDE = 0.15;

export function getAmplitude({ intensity }: Motion): number {
  'worklet';
  return (intensity / INTENSITY_RANGE.max) * MAX_AMPLITUDE;
}

/** Returns the position in the loop, 0–2π. It is 0, the design at rest, while motion is off. */
export function getLoopAngle(motion: Motion, timeSec: number): number {
  'worklet';
  return motion.enabled
    ? 2 * Math.PI * ((timeSec / motion.durationSec) % 1)
    : 0;
}
