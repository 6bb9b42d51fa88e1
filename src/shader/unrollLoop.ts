/** Repeats SkSL with constant indexes, which read a uniform array faster than a loop counter. */
export function unrollLoop(
  count: number,
  buildStatements: (index: number) => string,
): string {
  'worklet';
  let source = '';
  for (let index = 0; index < count; index++) {
    source += `${buildStatements(index)}\n`;
  }
  return source;
}
