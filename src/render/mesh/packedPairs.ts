// OpenGL ES 3 guarantees only 224 uniform vectors. To fit 36 points and six
// folds, the channels that need no more than 12 bits are stored two to a float.

const STEP_COUNT = 2047;
const MAX_FRACTION = 0.499;

export const PACKED_PAIRS_SHADER = `
// Returns the weighted sums of both values of four pairs, as fractions of their ranges.
float2 sumPairs(float4 weights, float4 pairs) {
  float4 integers = floor(pairs + 0.5);
  return float2(dot(weights, integers) / ${STEP_COUNT}, dot(weights, pairs - integers) / ${MAX_FRACTION});
}

// Returns the weighted sum of their squared lengths.
float sumSquaredPairs(float4 weights, float4 pairs) {
  float4 integers = floor(pairs + 0.5);
  float4 first = integers / ${STEP_COUNT};
  float4 second = (pairs - integers) / ${MAX_FRACTION};
  return dot(weights, first * first + second * second);
}
`;

/** Returns a positive bound on the magnitudes of `values`. */
export function getPackingRange(values: number[]): number {
  'worklet';
  return Math.max(1e-6, Math.max(...values), -Math.min(...values));
}

/** Stores each of `firsts` in a float's integer part, and each of `seconds` in its fraction. */
export function packPairs(
  firsts: number[],
  seconds: number[],
  firstRange: number,
  secondRange: number,
): number[] {
  'worklet';
  return firsts.map(
    (first, index) =>
      Math.round((STEP_COUNT * first) / firstRange) +
      (MAX_FRACTION * (seconds[index] as number)) / secondRange,
  );
}
