import type { Position } from '../utils/geometry';
import { getSeededValue } from '../utils/seededHash';

const MAX_CENTER_SHIFT = 0.12;
/** Stands for the point index in values that all points share. */
const SHARED_INDEX = -1;

/** Returns the position near the middle of the canvas that the points move around. */
export function getSeededCenter(seed: number): Position {
  'worklet';
  return {
    x: 0.5 + MAX_CENTER_SHIFT * getSeededValue(seed, SHARED_INDEX, 0),
    y: 0.5 + MAX_CENTER_SHIFT * getSeededValue(seed, SHARED_INDEX, 1),
  };
}

export function getSeededDirection(seed: number): 1 | -1 {
  'worklet';
  return getSeededValue(seed, SHARED_INDEX, 2) < 0 ? -1 : 1;
}
