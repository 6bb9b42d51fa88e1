import { getItem } from './getItem';

export function sumBy<Item>(
  items: Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns the first item with the lowest value. `items` must not be empty. */
export function findMinBy<Item>(
  items: Item[],
  getValue: (item: Item) => number,
): Item {
  const values = items.map(getValue);
  return getItem(items, values.indexOf(Math.min(...values)));
}

/** Returns the first item with the highest value. `items` must not be empty. */
export function findMaxBy<Item>(
  items: Item[],
  getValue: (item: Item) => number,
): Item {
  return findMinBy(items, item => -getValue(item));
}
