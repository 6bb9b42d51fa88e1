import type { Position } from '../utils/geometry';
import { getSeededValue } from '../utils/seededHash';

const MAX_CENTER_SHIFT = 0.12;
/** Separates these values from those that other features derive from the same seed. */
const MOTION_INDEX = -1;

/** Returns a position near the middle of the canvas, in fractions of it. */
export function getSeededCenter(seed: number): Position {
  'worklet';
  return {
    x: 0.5 + MAX_CENTER_SHIFT * getSeededValue(seed, MOTION_INDEX, 0),
    y: 0.5 + MAX_CENTER_SHIFT * getSeededValue(seed, MOTION_INDEX, 1),
  };
}

export function getSeededSign(seed: number): 1 | -1 {
  'worklet';
  return getSeededValue(seed, MOTION_INDEX, 2) < 0 ? -1 : 1;
}

/** Returns an angle within ±π. Each `channel` is independent of the others. */
export function getSeededAngle(seed: number, channel: number): number {
  'worklet';
  return Math.PI * getSeededValue(seed, MOTION_INDEX, 3 + channel);
}
