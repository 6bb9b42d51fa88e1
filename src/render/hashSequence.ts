import { getSeededValue } from '../motion/seededValues';

/** Returns a generator of reproducible numbers in [0, 1) that runs in worklets. */
export function createHashSequence(seed: number): () => number {
  'worklet';
  let index = 0;
  return () => 0.5 + 0.5 * getSeededValue(seed, index++, 0);
}
