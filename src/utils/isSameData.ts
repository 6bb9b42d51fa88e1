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
  if (Array.isArray(first) && Array.isArray(second)) {
    return (
      first.length === second.length &&
      first.every(
        (item, index) =>
          item === second[index] || isSameData(item, second[index]),
      )
    );
  }
  const firstValues = first as Record<string, unknown>;
  const secondValues = second as Record<string, unknown>;
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every(
      key => key in second && isSameData(firstValues[key], secondValues[key]),
    )
  );
}
