import { getItem } from './getItem';
import { lerp, type NumberRange } from './math';
import type { RandomSource } from './random';

export function sampleRange(range: NumberRange, random: RandomSource): number {
  return lerp(range.min, range.max, random());
}

export function sampleItem<Item>(items: Item[], random: RandomSource): Item {
  return getItem(items, Math.floor(random() * items.length));
}

export function shuffleItems<Item>(
  items: Item[],
  random: RandomSource,
): Item[] {
  return items
    .map(item => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
