/** Adds `values · scale` to `sums`, which has the same length. */
export function addScaled(
  sums: number[],
  values: number[],
  scale: number,
): void {
  'worklet';
  for (let index = sums.length - 1; index >= 0; index--) {
    (sums[index] as number) += scale * (values[index] as number);
  }
}
