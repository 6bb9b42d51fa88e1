/** Returns `items[index]` for an index that the caller knows to be in range. */
export function getItem<Item>(items: ArrayLike<Item>, index: number): Item {
  'worklet';
  const item = items[index];
  if (item === undefined) {
    throw new Error(`index ${index} is outside 0–${items.length - 1}`);
  }
  return item;
}
