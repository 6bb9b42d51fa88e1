import { getEdgeDistance } from '../../composition/foldEdge';
import type { Position } from '../../utils/geometry';
import { clamp } from '../../utils/math';
import { getHalfWidth, type FoldProfile } from './foldProfile';

// Folds divide the plane into regions, one for each choice of their sides. A
// region blends only the points visible from it, and an edge cross-fades the
// regions on its two sides by their coverage.

/** The weight left to a hidden point. A region with no point shows the hidden ones. */
const MIN_VISIBILITY = 2 ** -16;
/** A point this near to an edge, in plane units, still colours the far side. */
const CROSSING_DISTANCE = 0.018;
/** A point's coverage changes over at least this half width, so that the solve is continuous. */
const MIN_SOLVED_HALF_WIDTH = 0.01;

/** Past this many crossing distances, `1 − exp(−depth²)` rounds to 1 and the coverage is 0 or 1. */
const MAX_CROSSING_DEPTH = 6;
const POSITIVE_SIDE = { side: 1 - MIN_VISIBILITY, coverage: 1 };
const NEGATIVE_SIDE = { side: MIN_VISIBILITY - 1, coverage: 0 };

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

// regionSide is 1 for the positive side of the fold, and 0 for the negative.
float4 getVisibility(float4 sides, float regionSide) {
  return min(1 + sides * (2 * regionSide - 1), 1);
}

// Returns the side of one fold that a region lies on, and scales the region's
// share by its coverage. Inside the edge, the side is the next bit of regionBits.
float takeRegionSide(inout float regionBits, inout float share, float coverage) {
  if (coverage == 0 || coverage == 1) {
    return coverage;
  }
  float regionSide = mod(regionBits, 2);
  regionBits = floor(regionBits / 2);
  share *= mix(1 - coverage, coverage, regionSide);
  return regionSide;
}
`;

/** Must match `getCoverage` in `FOLD_SIDES_SHADER`. */
function getCoverage(distance: number, halfWidth: number): number {
  'worklet';
  const x = clamp(0.5 + (0.5 * distance) / halfWidth, 0, 1);
  return x * x * x * (10 + x * (6 * x - 15));
}

/** Returns one point's values in `FoldSides`. */
export function getPointSide(planePosition: Position, profile: FoldProfile) {
  'worklet';
  const { edge } = profile;
  // Both lengths must fit inside the smallest ring.
  const scale =
    edge.shape === 'ring'
      ? Math.min(1, edge.radius / (5 * CROSSING_DISTANCE))
      : 1;
  const distance = getEdgeDistance(edge, planePosition);
  const halfWidth = getHalfWidth(profile, planePosition);
  const depth = distance / (scale * CROSSING_DISTANCE + halfWidth / 3);
  const fullSide = depth > 0 ? POSITIVE_SIDE : NEGATIVE_SIDE;
  if (Math.abs(depth) > MAX_CROSSING_DEPTH) {
    return fullSide;
  }
  const limit = Math.abs(distance) / (2 * scale * MIN_SOLVED_HALF_WIDTH);
  const coverage = getCoverage(distance, halfWidth + Number.EPSILON);
  return {
    side: fullSide.side * (1 - Math.exp(-depth * depth)),
    coverage: clamp(coverage, 0.5 - limit, 0.5 + limit),
  };
}
