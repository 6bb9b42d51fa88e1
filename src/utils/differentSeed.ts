import { createSeed } from './random';

/** Returns a random seed other than `currentSeed`, so that a reroll always shows. */
export function createDifferentSeed(currentSeed: number): number {
  const seed = createSeed();
  return seed === currentSeed ? seed + 1 : seed;
}
