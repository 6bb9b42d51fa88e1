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
  index: number,
  channel: number,
): number {
  'worklet';
  const seedHash = mixBits(seed ^ 0x9e3779b9);
  return mixBits(mixBits(seedHash + index) + channel) / 0x80000000;
}

/** Returns a generator of reproducible numbers in [0, 1) that runs in worklets. */
export function createHashSequence(seed: number): () => number {
  'worklet';
  let index = 0;
  return () => 0.5 + 0.5 * getSeededValue(seed, index++, 0);
}
