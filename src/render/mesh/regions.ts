import { addScaled } from '../../utils/addScaled';
import { getItem } from '../../utils/getItem';
import { getDotProduct } from '../../utils/solveLinearSystem';
import type { WeightRow } from './factorizeWeights';
import type { FoldSides } from './foldSides';

/** A region with less than this share of a point's colour changes it by a quarter of a level at most. */
const MIN_REGION_SHARE = 1e-3;

/** One region's part in the colour at a position. */
export interface RegionShare {
  share: number;
  /** The visibility, 0–1, of each point from the region. */
  visibilities: number[];
}

/** Bit k of `regionBits` is set for the positive side of fold k. Must match the shader's `getVisibility`. */
function getRegionVisibilities(
  folds: FoldSides[],
  regionBits: number,
  pointCount: number,
): number[] {
  'worklet';
  const visibilities = new Array<number>(pointCount).fill(1);
  folds.forEach(({ sides }, foldIndex) => {
    const isPositive = (regionBits & (1 << foldIndex)) !== 0;
    for (let index = 0; index < pointCount; index++) {
      const side = sides[index] as number;
      if (isPositive ? side < 0 : side > 0) {
        (visibilities[index] as number) *= isPositive ? 1 + side : 1 - side;
      }
    }
  });
  return visibilities;
}

/** Splits the colour at one point between the two sides of each edge that the point lies within. */
function splitByCoverage(folds: FoldSides[], pointIndex: number) {
  'worklet';
  let ownBits = 0;
  // Bit k of `farBits` is set for a region across fold k from the point.
  const regions = [{ share: 1, farBits: 0 }];
  for (let foldIndex = 0; foldIndex < folds.length; foldIndex++) {
    const { coverages } = folds[foldIndex] as FoldSides;
    const coverage = coverages[pointIndex] as number;
    const foldBit = 1 << foldIndex;
    const farCoverage = coverage > 0.5 ? 1 - coverage : coverage;
    ownBits |= coverage > 0.5 ? foldBit : 0;
    const splitCount = farCoverage > 0 ? regions.length : 0;
    for (let index = 0; index < splitCount; index++) {
      const region = getItem(regions, index);
      const farShare = region.share * farCoverage;
      if (farShare >= MIN_REGION_SHARE) {
        region.share -= farShare;
        regions.push({ share: farShare, farBits: region.farBits | foldBit });
      }
    }
  }
  return { ownBits, regions };
}

/** Returns, for each point, the regions that make up the colour there. */
export function listPointRegions(
  folds: FoldSides[],
  pointCount: number,
): RegionShare[][] {
  'worklet';
  const visibilitiesByRegion: number[][] = [];
  const getVisibilities = (bits: number) =>
    (visibilitiesByRegion[bits] ??= getRegionVisibilities(
      folds,
      bits,
      pointCount,
    ));
  return Array.from({ length: pointCount }, (_, pointIndex) => {
    const { ownBits, regions } = splitByCoverage(folds, pointIndex);
    return regions.map(({ share, farBits }) => ({
      share,
      visibilities: getVisibilities(ownBits ^ farBits),
    }));
  });
}

/** Returns the visibilities of a lone region, or else their sum with each scaled by its share. */
export function mixVisibilities(regions: RegionShare[]): number[] {
  'worklet';
  const firstRegion = getItem(regions, 0);
  if (regions.length === 1) {
    return firstRegion.visibilities;
  }
  const pointCount = firstRegion.visibilities.length;
  const sums = new Array<number>(pointCount).fill(0);
  for (const { share, visibilities } of regions) {
    addScaled(sums, visibilities, share);
  }
  return sums;
}

/**
 * Returns each point's weight in the colour at a position, and overwrites the
 * kernels' `weights` there. Must match the loop over regions in the mesh shader.
 */
export function mixRegionWeights(
  regions: RegionShare[],
  weights: number[],
): WeightRow {
  'worklet';
  const pointCount = weights.length;
  const normalizedRegions =
    regions.length === 1
      ? regions
      : regions.map(({ share, visibilities }) => ({
          share: share / getDotProduct(weights, visibilities, 0, pointCount),
          visibilities,
        }));
  const scales = mixVisibilities(normalizedRegions);
  let weightSum = 0;
  for (let index = 0; index < pointCount; index++) {
    const weight = (weights[index] as number) * (scales[index] as number);
    weights[index] = weight;
    weightSum += weight;
  }
  return { weights, weightSum };
}
