import { getItem } from '../utils/getItem';
import type { Cluster } from './clusters';
import { findNearestIndex, type ColorBin, type Lab } from './lab';

const ITERATION_COUNT = 30;
/** The fraction of its last step that a centre repeats. It halves the iterations needed. */
const MOMENTUM = 0.8;
/** In Lab units: about the smallest difference that is visible. */
const SHARING_RADIUS = 3;

/** Puts each bin in the cluster of its nearest centre. */
function assignBins(bins: ColorBin[], centers: ColorBin[]): Cluster[] {
  const groups = centers.map((): ColorBin[] => []);
  for (const bin of bins) {
    getItem(groups, findNearestIndex(centers, bin)).push(bin);
  }
  return centers
    .map((mean, index) => ({ mean, bins: getItem(groups, index) }))
    .filter(cluster => cluster.bins.length > 0);
}

/** The weighted sums of one centre's share of the bins. */
interface CenterShare {
  sumL: number;
  sumA: number;
  sumB: number;
  weight: number;
}

/** Divides each bin among `centers`, in proportion to (distance² + radius²)⁻². */
export function shareBins(
  bins: ColorBin[],
  centers: Lab[],
  radius: number,
): CenterShare[] {
  const squaredRadius = radius * radius;
  const states = centers.map(({ l, a, b }) => ({
    l,
    a,
    b,
    affinity: 0,
    sumL: 0,
    sumA: 0,
    sumB: 0,
    weight: 0,
  }));
  for (const { l, a, b, weight } of bins) {
    let totalAffinity = 0;
    for (const state of states) {
      // The distance is inlined, because calls dominate this loop without a JIT.
      const deltaL = l - state.l;
      const deltaA = a - state.a;
      const deltaB = b - state.b;
      const softDistance =
        squaredRadius + deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
      const affinity = 1 / (softDistance * softDistance);
      state.affinity = affinity;
      totalAffinity += affinity;
    }
    const weightPerAffinity = weight / totalAffinity;
    for (const state of states) {
      const share = state.affinity * weightPerAffinity;
      state.sumL += l * share;
      state.sumA += a * share;
      state.sumB += b * share;
      state.weight += share;
    }
  }
  return states;
}

/**
 * One iteration of soft k-means. Hard assignments have many more local minima,
 * and copies of one photo would settle in different ones.
 */
function moveCenters(bins: ColorBin[], centers: Lab[]): ColorBin[] {
  return shareBins(bins, centers, SHARING_RADIUS).map(
    ({ sumL, sumA, sumB, weight }) => ({
      l: sumL / weight,
      a: sumA / weight,
      b: sumB / weight,
      weight,
    }),
  );
}

function applyMomentum(previousCenters: Lab[], centers: Lab[]): Lab[] {
  return centers.map(({ l, a, b }, index) => {
    const previous = getItem(previousCenters, index);
    return {
      l: l + MOMENTUM * (l - previous.l),
      a: a + MOMENTUM * (a - previous.a),
      b: b + MOMENTUM * (b - previous.b),
    };
  });
}

export function runKMeans(
  bins: ColorBin[],
  initialCenters: ColorBin[],
): Cluster[] {
  let centers = initialCenters;
  let previousCenters = centers;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const predictedCenters = applyMomentum(previousCenters, centers);
    previousCenters = centers;
    centers = moveCenters(bins, predictedCenters);
  }
  return assignBins(bins, centers);
}
