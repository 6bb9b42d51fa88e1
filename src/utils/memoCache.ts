import { isSameData } from './isSameData';

/** The last call of each of several pure functions, by name. */
export type MemoCache = Record<string, { inputs: unknown[]; result: unknown }>;

/**
 * Returns `compute(...inputs)`, or the last result under `name` if its inputs
 * were equal. They are compared by value, since data from another thread is
 * always a new copy. Neither they nor the result may be mutated afterwards.
 */
export function callMemoized<Inputs extends unknown[], Result>(
  cache: MemoCache,
  name: string,
  compute: (...inputs: Inputs) => Result,
  ...inputs: Inputs
): Result {
  'worklet';
  const entry = cache[name];
  if (entry && isSameData(entry.inputs, inputs)) {
    // A later call with this copy is then compared by reference.
    entry.inputs = inputs;
    return entry.result as Result;
  }
  const result = compute(...inputs);
  cache[name] = { inputs, result };
  return result;
}

/** Returns `compute(item, context)` for each of `items`, memoised separately for each index. */
export function mapMemoized<Item, Context, Result>(
  cache: MemoCache,
  name: string,
  compute: (item: Item, context: Context) => Result,
  items: Item[],
  context: Context,
): Result[] {
  'worklet';
  const entry = cache[name];
  const hasSameContext = entry && isSameData(entry.inputs[1], context);
  const lastItems = hasSameContext ? (entry.inputs[0] as Item[]) : [];
  const lastResults = entry?.result as Result[];
  const results = items.map((item, index) =>
    index < lastItems.length && isSameData(lastItems[index], item)
      ? (lastResults[index] as Result)
      : compute(item, context),
  );
  cache[name] = { inputs: [items, context], result: results };
  return results;
}
