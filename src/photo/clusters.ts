import { sumBy } from '../utils/aggregate';
import { getItem } from '../utils/getItem';
import { getSquaredDistance, mergeBins, type ColorBin, type Lab } from './lab';

const POWER_ITERATION_COUNT = 3;
/** Not perpendicular to any of the Lab axes or their diagonals. */
const INITIAL_AXIS: Lab = { l: 1, a: 0.6, b: 0.3 };

export interface Cluster {
  mean: ColorBin;
  bins: ColorBin[];
}

/** Omits empty groups. */
export function createClusters(groups: ColorBin[][]): Cluster[] {
  return groups
    .filter(bins => bins.length > 0)
    .map(bins => ({ mean: mergeBins(bins), bins }));
}

export function getSquaredError({ mean, bins }: Cluster): number {
  return sumBy(bins, bin => bin.weight * getSquaredDistance(bin, mean));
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
    axis = nextAxis;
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

/** Cuts `bins` into at most `sliceCount` equal weights along their axis of greatest variance. */
export function sliceBins(bins: ColorBin[], sliceCount: number): Cluster[] {
  const mean = mergeBins(bins);
  const getOffset = createAxisProjection({ mean, bins });
  const sortedBins = bins
    .map(bin => ({ bin, offset: getOffset(bin) }))
    .sort((first, second) => first.offset - second.offset);
  const slices = Array.from({ length: sliceCount }, (): ColorBin[] => []);
  let precedingWeight = 0;
  for (const { bin } of sortedBins) {
    const fraction = (precedingWeight + bin.weight / 2) / mean.weight;
    getItem(slices, Math.floor(fraction * sliceCount)).push(bin);
    precedingWeight += bin.weight;
  }
  return createClusters(slices);
}
