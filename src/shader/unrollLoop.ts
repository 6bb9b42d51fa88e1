/** Repeats SkSL with constant indexes, which read a uniform array faster than a loop counter. */
export function unrollLoop(
  count: number,
  buildStatements: (index: number) => string,
): string {
  'worklet';
  return Array.from({ length: count }, (_, index) =>
    buildStatements(index),
  ).join('\n');
}
