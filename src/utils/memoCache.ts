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
