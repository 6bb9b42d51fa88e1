import { getEdgeDistance } from '../../composition/foldEdge';
import type { Position } from '../../utils/geometry';
import { clamp } from '../../utils/math';
import { getHalfWidth, type FoldProfile } from './foldProfile';

// A fold multiplies the weights of the points on its far side by almost zero.
// Within the edge, each side's total weight is then set to its coverage, so the
// edge lies on its curve however unequal the points on the two sides are.

/** The weight left to a hidden point. A region with no point shows the hidden ones. */
const MIN_VISIBILITY = 2 ** -16;
/** A point this near to an edge, in plane units, still colours the far side. */
const CROSSING_DISTANCE = 0.018;
/** A point's coverage changes over at least this half width, so that the solve is continuous. */
const MIN_SOLVED_HALF_WIDTH = 0.01;

/** Where each point lies relative to one fold. */
export interface FoldSides {
  /** Near 1 for a point hidden from the negative side, near -1 for the reverse, 0 on the edge. */
  sides: number[];
  /** The share of the positive side in the colour at each point. */
  coverages: number[];
}

export const FOLD_SIDES_SHADER = `
float getCoverage(float distance, float halfWidth) {
  float x = saturate(0.5 + 0.5 * distance / halfWidth);
  return saturate(x * x * x * (10 + x * (6 * x - 15)));
}

float4 getVisibility(float4 sides, float coverage) {
  return min(1 - sides, 1) + sides * coverage;
}

// Removes one fold's visibility from weights, and returns their sum on each side.
float2 sumSides(inout float4 weights, float4 sides, float coverage) {
  weights /= getVisibility(sides, coverage);
  return float2(dot(weights, min(1 + sides, 1)), dot(weights, min(1 - sides, 1)));
}

float4 mixSides(float4 sides, float2 scales) {
  return min(1 + sides, 1) * scales.x + min(1 - sides, 1) * scales.y;
}
`;

/** Must match `getCoverage` in `FOLD_SIDES_SHADER`. */
function getCoverage(distance: number, halfWidth: number): number {
  'worklet';
  const x = clamp(0.5 + (0.5 * distance) / halfWidth, 0, 1);
  return x * x * x * (10 + x * (6 * x - 15));
}

export function getFoldSides(
  profile: FoldProfile,
  planePositions: Position[],
): FoldSides {
  'worklet';
  const { edge } = profile;
  // Both lengths must fit inside the smallest ring.
  const scale =
    edge.shape === 'ring'
      ? Math.min(1, edge.radius / (5 * CROSSING_DISTANCE))
      : 1;
  const sides: number[] = [];
  const coverages: number[] = [];
  planePositions.forEach(position => {
    const distance = getEdgeDistance(edge, position);
    const halfWidth = getHalfWidth(profile, position);
    const depth = distance / (scale * CROSSING_DISTANCE + halfWidth / 3);
    sides.push(
      Math.sign(depth) * (1 - MIN_VISIBILITY) * (1 - Math.exp(-depth * depth)),
    );
    const limit = Math.abs(distance) / (2 * scale * MIN_SOLVED_HALF_WIDTH);
    const coverage = getCoverage(distance, halfWidth + Number.EPSILON);
    coverages.push(clamp(coverage, 0.5 - limit, 0.5 + limit));
  });
  return { sides, coverages };
}

/** Returns a matrix whose row i holds the visibility, 0–1, of each point from point i. */
export function getVisibilities(
  folds: FoldSides[],
  pointCount: number,
): number[][] {
  'worklet';
  return Array.from({ length: pointCount }, (_, rowIndex) => {
    const row = new Array<number>(pointCount).fill(1);
    for (const { sides, coverages } of folds) {
      const coverage = coverages[rowIndex] as number;
      for (let index = 0; index < pointCount; index++) {
        const side = sides[index] as number;
        (row[index] as number) *=
          1 + side * (side > 0 ? coverage - 1 : coverage);
      }
    }
    return row;
  });
}

/**
 * Scales the visible `weights` in place, so that the positive side's share of
 * them is `coverage`. Must match `sumSides` and `mixSides` in the shader.
 */
export function balanceSides(
  weights: number[],
  sides: number[],
  coverage: number,
): void {
  'worklet';
  if (coverage === 0 || coverage === 1) {
    return;
  }
  const count = weights.length;
  let positiveSum = 0;
  let negativeSum = 0;
  for (let index = 0; index < count; index++) {
    const side = sides[index] as number;
    const negative = side > 0 ? 1 - side : 1;
    const weight = (weights[index] as number) / (negative + side * coverage);
    weights[index] = weight;
    positiveSum += weight * (negative + side);
    negativeSum += weight * negative;
  }
  const positiveScale = coverage / positiveSum;
  const negativeScale = (1 - coverage) / negativeSum;
  for (let index = 0; index < count; index++) {
    const side = sides[index] as number;
    const negative = side > 0 ? 1 - side : 1;
    (weights[index] as number) *=
      (negative + side) * positiveScale + negative * negativeScale;
  }
}
