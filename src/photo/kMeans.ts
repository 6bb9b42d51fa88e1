import { getItem } from '../utils/getItem';
import type { Cluster } from './clusters';
import {
  findNearestIndex,
  getSquaredDistance,
  type ColorBin,
  type Lab,
} from './lab';

const MAX_ITERATION_COUNT = 30;
/** In Lab units. Once every step is shorter, the rest of them add up to no visible change. */
const MIN_STEP = 0.05;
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

/** Writes (distance² + radius²)⁻² for each of `centers` to `affinities`, and returns their sum. */
export function measureAffinities(
  { l, a, b }: Lab,
  centers: Lab[],
  radius: number,
  affinities: number[],
): number {
  const squaredRadius = radius * radius;
  let sum = 0;
  // Calls and iterators would dominate the loops over bins and centres without a JIT.
  for (let index = 0, count = centers.length; index < count; index++) {
    const center = centers[index] as Lab;
    const deltaL = l - center.l;
    const deltaA = a - center.a;
    const deltaB = b - center.b;
    const softDistance =
      squaredRadius + deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
    const affinity = 1 / (softDistance * softDistance);
    affinities[index] = affinity;
    sum += affinity;
  }
  return sum;
}

/** A bin, whose weight is divided among the centres in proportion to `affinities`. */
interface SharedBin extends ColorBin {
  affinities: number[];
  weightPerAffinity: number;
}

function getCenter(bins: SharedBin[], centerIndex: number): ColorBin {
  let l = 0;
  let a = 0;
  let b = 0;
  let weight = 0;
  for (let index = 0, count = bins.length; index < count; index++) {
    const bin = bins[index] as SharedBin;
    const share =
      (bin.affinities[centerIndex] as number) * bin.weightPerAffinity;
    l += bin.l * share;
    a += bin.a * share;
    b += bin.b * share;
    weight += share;
  }
  return { l: l / weight, a: a / weight, b: b / weight, weight };
}

/**
 * One iteration of soft k-means. Hard assignments have many more local minima,
 * and copies of one photo would settle in different ones.
 */
function moveCenters(bins: SharedBin[], centers: Lab[]): ColorBin[] {
  for (const bin of bins) {
    bin.weightPerAffinity =
      bin.weight /
      measureAffinities(bin, centers, SHARING_RADIUS, bin.affinities);
  }
  return centers.map((_, index) => getCenter(bins, index));
}

function areCentersWithin(
  distance: number,
  first: Lab[],
  second: Lab[],
): boolean {
  return first.every(
    (center, index) =>
      getSquaredDistance(center, getItem(second, index)) < distance ** 2,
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

/** Stops early when the centres settle. */
export function runKMeans(
  bins: ColorBin[],
  initialCenters: ColorBin[],
): Cluster[] {
  const sharedBins = bins.map(({ l, a, b, weight }) => ({
    l,
    a,
    b,
    weight,
    affinities: [],
    weightPerAffinity: 0,
  }));
  let centers = initialCenters;
  let previousCenters = centers;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const predictedCenters = applyMomentum(previousCenters, centers);
    previousCenters = centers;
    centers = moveCenters(sharedBins, predictedCenters);
    const isSettled =
      areCentersWithin(MIN_STEP, centers, previousCenters) &&
      areCentersWithin((1 - MOMENTUM) * MIN_STEP, centers, predictedCenters);
    if (isSettled) {
      break;
    }
  }
  return assignBins(bins, centers);
}
