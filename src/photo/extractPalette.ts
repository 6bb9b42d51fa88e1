import type { Color } from '../document/types';
import type { PixelBuffer } from '../render/types';
import { sumBy } from '../utils/aggregate';
import {
  getSquaredError,
  sliceBins,
  splitCluster,
  type Cluster,
} from './clusters';
import { collectColorBins } from './colorBins';
import { runKMeans } from './kMeans';
import {
  convertLabToColor,
  getSquaredDistance,
  mergeBins,
  type Lab,
} from './lab';

const MIN_CLUSTER_FRACTION = 0.02;
/** Clusters closer than this in Lab would be duplicate swatches. */
const MIN_SWATCH_DISTANCE = 3;
/** In multiples of a cluster's variance. */
const OUTLIER_SQUARED_DISTANCE = 9;

function sortByError(clusters: Cluster[]): Cluster[] {
  return clusters
    .map(cluster => ({ cluster, error: getSquaredError(cluster) }))
    .sort((first, second) => second.error - first.error)
    .map(({ cluster }) => cluster);
}

/** Drops clusters below `minWeight`, and those that duplicate a larger one. */
function filterClusters(clusters: Cluster[], minWeight: number): Cluster[] {
  const kept: Cluster[] = [];
  const largestFirst = [...clusters].sort(
    (first, second) => second.mean.weight - first.mean.weight,
  );
  for (const cluster of largestFirst) {
    const isDuplicate = kept.some(
      ({ mean }) =>
        getSquaredDistance(mean, cluster.mean) < MIN_SWATCH_DISTANCE ** 2,
    );
    if (cluster.mean.weight >= minWeight && !isDuplicate) {
      kept.push(cluster);
    }
  }
  return kept;
}

/** Splits the cluster with the largest error and two valid halves, until there are `clusterCount`. */
function splitUntilCount(
  clusters: Cluster[],
  clusterCount: number,
  minWeight: number,
): Cluster[] {
  if (clusters.length >= clusterCount) {
    return clusters;
  }
  for (const cluster of sortByError(clusters)) {
    const others = clusters.filter(other => other !== cluster);
    const extended = filterClusters(
      [...others, ...splitCluster(cluster)],
      minWeight,
    );
    if (extended.length > clusters.length) {
      return splitUntilCount(extended, clusterCount, minWeight);
    }
  }
  return clusters;
}

/** The mean without outliers, such as the blended pixels along a flat area's edge. */
function getTrimmedMean(cluster: Cluster): Lab {
  const { mean, bins } = cluster;
  const variance = getSquaredError(cluster) / mean.weight;
  return mergeBins(
    bins.filter(
      bin =>
        getSquaredDistance(bin, mean) <= variance * OUTLIER_SQUARED_DISTANCE,
    ),
  );
}

/**
 * Returns the main colours of `image`, from dark to light. A flat image gives
 * fewer than `swatchCount`, and a fully transparent one gives none.
 */
export function extractPalette(
  image: PixelBuffer,
  swatchCount: number,
): Color[] {
  const bins = collectColorBins(image);
  if (bins.length === 0) {
    return [];
  }
  const minWeight = MIN_CLUSTER_FRACTION * sumBy(bins, bin => bin.weight);
  // Seeds that vary smoothly with the image keep the result stable; random ones do not.
  const seeds = splitUntilCount(
    sliceBins(bins, swatchCount),
    swatchCount,
    0,
  ).map(({ mean }) => mean);
  const clusters = filterClusters(runKMeans(bins, seeds), minWeight);
  return splitUntilCount(clusters, swatchCount, minWeight)
    .map(getTrimmedMean)
    .sort((first, second) => first.l - second.l)
    .map(convertLabToColor);
}
