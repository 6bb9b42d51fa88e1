import type { Position } from '../utils/geometry';

const MAX_CENTER_SHIFT = 0.12;
/** Stands for the point index in values that all points share. */
const SHARED_INDEX = -1;

/** The 32-bit finaliser of MurmurHash3. pure-rand cannot run in a worklet. */
function mixBits(value: number): number {
  'worklet';
  const first = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
  return second ^ (second >>> 16);
}

/** Returns a value in [-1, 1). Each `channel` is independent of the others. */
export function getSeededValue(
  seed: number,
  pointIndex: number,
  channel: number,
): number {
  'worklet';
  const seedHash = mixBits(seed ^ 0x9e3779b9);
  return mixBits(mixBits(seedHash + pointIndex) + channel) / 0x80000000;
}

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
