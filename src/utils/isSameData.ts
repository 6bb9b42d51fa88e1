/** Compares plain data by value. Like JSON, it ignores functions. */
export function isSameData(first: unknown, second: unknown): boolean {
  'worklet';
  if (first === second || typeof first === 'function') {
    return true;
  }
  if (typeof first !== 'object' || typeof second !== 'object') {
    return false;
  }
  if (!first || !second) {
    return false;
  }
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every(key =>
      isSameData(Reflect.get(first, key), Reflect.get(second, key)),
    )
  );
}
