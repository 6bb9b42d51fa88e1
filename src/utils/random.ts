import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns a uniformly distributed number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

const SEED_COUNT = 10_000;

export function createRandomSource(seed: number): RandomSource {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

/** Returns a random seed other than `currentSeed`, so that a reroll changes the picture. */
export function createDifferentSeed(currentSeed: number): number {
  const seed = Math.floor(Math.random() * SEED_COUNT);
  return seed === currentSeed ? seed + 1 : seed;
}
