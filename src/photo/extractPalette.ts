import type { Color } from '../color/types';
import { findMaxBy, sumBy } from '../utils/aggregate';
import { sliceBins, sortByError, splitCluster, type Cluster } from './clusters';
import { collectColorBins } from './colorBins';
import { MAX_FLAT_COLOR_COUNT } from './flatColors';
import { runKMeans } from './kMeans';
import { convertLabToColor, getSquaredDistance, type ColorBin } from './lab';
import { relocateCluster } from './relocateCluster';

export const MIN_CLUSTER_FRACTION = 0.02;
/** Clusters closer than this in Lab would be duplicate swatches. */
const MIN_SWATCH_DISTANCE = 3;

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

function findClusters(
  bins: ColorBin[],
  clusterCount: number,
  minWeight: number,
): Cluster[] {
  // Seeds that vary smoothly with the image keep the result stable; random ones do not.
  const seeds = splitUntilCount(
    sliceBins(bins, clusterCount),
    clusterCount,
    0,
  ).map(({ mean }) => mean);
  const clusters = relocateCluster(bins, runKMeans(bins, seeds));
  return splitUntilCount(
    filterClusters(clusters, minWeight),
    clusterCount,
    minWeight,
  );
}

/**
 * Returns the main colours of `pixels`, from dark to light. A flat image can give
 * fewer than `swatchCount`, and an empty one gives none.
 */
export function extractPalette(
  pixels: ColorBin[],
  swatchCount: number,
): Color[] {
  const bins = collectColorBins(pixels);
  if (bins.length === 0) {
    return [];
  }
  const minWeight = MIN_CLUSTER_FRACTION * sumBy(bins, bin => bin.weight);
  // The bins are counted first because that is cheaper; a faint gradient also has few.
  const isFlat =
    bins.length <= MAX_FLAT_COLOR_COUNT &&
    new Set(pixels.map(({ l }) => l)).size <= MAX_FLAT_COLOR_COUNT;
  // A mean of flat colours is not in the artwork, so the commonest stands for them.
  const getSwatch = (cluster: Cluster) =>
    isFlat ? findMaxBy(cluster.bins, bin => bin.weight) : cluster.mean;
  return findClusters(bins, swatchCount, minWeight)
    .map(getSwatch)
    .sort((first, second) => first.l - second.l)
    .map(convertLabToColor);
}
