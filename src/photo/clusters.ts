import { sumBy } from '../utils/aggregate';
import { clamp } from '../utils/math';
import { getSquaredDistance, mergeBins, type ColorBin, type Lab } from './lab';

const POWER_ITERATION_COUNT = 3;
/** Not perpendicular to any of the Lab axes or their diagonals. */
const INITIAL_AXIS: Lab = { l: 1, a: 0.6, b: 0.3 };
/** The length of the axis that is sliced, in standard deviations. */
const SLICED_RANGE = 4;

export interface Cluster {
  mean: ColorBin;
  bins: ColorBin[];
}

/** Omits empty groups. */
function createClusters(groups: ColorBin[][]): Cluster[] {
  return groups
    .filter(bins => bins.length > 0)
    .map(bins => ({ mean: mergeBins(bins), bins }));
}

export function getSquaredError({ mean, bins }: Cluster): number {
  return sumBy(bins, bin => bin.weight * getSquaredDistance(bin, mean));
}

/** Returns the clusters in descending order of their squared error. */
export function sortByError(clusters: Cluster[]): Cluster[] {
  return clusters
    .map(cluster => ({ cluster, error: getSquaredError(cluster) }))
    .sort((first, second) => second.error - first.error)
    .map(({ cluster }) => cluster);
}

/** Returns a function that measures a bin along the axis of greatest variance. */
function createAxisProjection({ mean, bins }: Cluster): (bin: Lab) => number {
  let axis = INITIAL_AXIS;
  const getOffset = (bin: Lab) =>
    (bin.l - mean.l) * axis.l +
    (bin.a - mean.a) * axis.a +
    (bin.b - mean.b) * axis.b;
  for (let iteration = 0; iteration < POWER_ITERATION_COUNT; iteration++) {
    const nextAxis = { l: 0, a: 0, b: 0 };
    for (const bin of bins) {
      const moment = bin.weight * getOffset(bin);
      nextAxis.l += moment * (bin.l - mean.l);
      nextAxis.a += moment * (bin.a - mean.a);
      nextAxis.b += moment * (bin.b - mean.b);
    }
    const length = Math.hypot(nextAxis.l, nextAxis.a, nextAxis.b) || 1;
    axis = {
      l: nextAxis.l / length,
      a: nextAxis.a / length,
      b: nextAxis.b / length,
    };
  }
  return getOffset;
}

/** Halves `cluster` at its mean, across its axis of greatest variance. */
export function splitCluster(cluster: Cluster): Cluster[] {
  const getOffset = createAxisProjection(cluster);
  return createClusters([
    cluster.bins.filter(bin => getOffset(bin) < 0),
    cluster.bins.filter(bin => getOffset(bin) >= 0),
  ]);
}

/**
 * Cuts `bins` into at most `sliceCount` slices of equal width along their axis of
 * greatest variance. A slice's mean includes part of its neighbours, so it does
 * not jump when a bin crosses a boundary.
 */
export function sliceBins(bins: ColorBin[], sliceCount: number): Cluster[] {
  const mean = mergeBins(bins);
  const getOffset = createAxisProjection({ mean, bins });
  const variance =
    sumBy(bins, bin => bin.weight * getOffset(bin) ** 2) / mean.weight;
  const sliceWidth = (SLICED_RANGE * Math.sqrt(variance)) / sliceCount || 1;
  const lastIndex = sliceCount - 1;
  const entries = bins.map(bin => ({
    bin,
    position: clamp(lastIndex / 2 + getOffset(bin) / sliceWidth, 0, lastIndex),
  }));

  const slices: Cluster[] = [];
  for (let index = 0; index < sliceCount; index++) {
    const nearby = entries.filter(
      ({ position }) => Math.abs(position - index) < 1,
    );
    const members = nearby.filter(
      ({ position }) => Math.round(position) === index,
    );
    if (members.length > 0) {
      const weightedBins = nearby.map(({ bin, position }) => ({
        ...bin,
        weight: bin.weight * (1 - Math.abs(position - index)),
      }));
      slices.push({
        mean: mergeBins(weightedBins),
        bins: members.map(({ bin }) => bin),
      });
    }
  }
  return slices;
}
