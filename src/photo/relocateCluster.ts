import { findMinBy, sumBy } from '../utils/aggregate';
import {
  getSquaredError,
  sortByError,
  splitCluster,
  type Cluster,
} from './clusters';
import { runKMeans } from './kMeans';
import { getSquaredDistance, type ColorBin } from './lab';

/** Copies of one photo differ by a few percent in error, so a smaller gain would separate their palettes. */
const MIN_ERROR_REDUCTION = 0.04;

/** Returns the squared error added by giving the bins of `cluster` to its nearest neighbour. */
function getRemovalCost(cluster: Cluster, clusters: Cluster[]): number {
  const squaredDistances = clusters
    .filter(other => other !== cluster)
    .map(other => getSquaredDistance(other.mean, cluster.mean));
  return cluster.mean.weight * Math.min(...squaredDistances);
}

/**
 * Escapes a poor local minimum of k-means: it moves the least useful centre into
 * the cluster with the largest error, and keeps the result if it is clearly better.
 */
export function relocateCluster(
  bins: ColorBin[],
  clusters: Cluster[],
): Cluster[] {
  const [worst, ...others] = sortByError(clusters);
  if (!worst || others.length === 0) {
    return clusters;
  }
  const removed = findMinBy(others, other => getRemovalCost(other, clusters));
  const seeds = [
    ...others.filter(other => other !== removed),
    ...splitCluster(worst),
  ].map(({ mean }) => mean);
  const relocated = runKMeans(bins, seeds);
  const maxError = (1 - MIN_ERROR_REDUCTION) * sumBy(clusters, getSquaredError);
  return sumBy(relocated, getSquaredError) < maxError ? relocated : clusters;
}
