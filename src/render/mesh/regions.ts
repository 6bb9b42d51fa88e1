import { getItem } from '../../utils/getItem';
import { getDotProduct } from '../../utils/solveLinearSystem';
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
    const sign = regionBits & (1 << foldIndex) ? 1 : -1;
    for (let index = 0; index < pointCount; index++) {
      const side = sign * (sides[index] as number);
      if (side < 0) {
        (visibilities[index] as number) *= 1 + side;
      }
    }
  });
  return visibilities;
}

/** Splits the colour at one point between the two sides of each edge that the point lies within. */
function splitByCoverage(folds: FoldSides[], pointIndex: number) {
  'worklet';
  const regions = [{ share: 1, bits: 0 }];
  folds.forEach(({ coverages }, foldIndex) => {
    const coverage = coverages[pointIndex] as number;
    const foldBit = 1 << foldIndex;
    const regionCount = regions.length;
    for (let index = 0; index < regionCount; index++) {
      const region = getItem(regions, index);
      const farShare = region.share * Math.min(coverage, 1 - coverage);
      region.bits |= coverage > 0.5 ? foldBit : 0;
      if (farShare >= MIN_REGION_SHARE) {
        region.share -= farShare;
        regions.push({ share: farShare, bits: region.bits ^ foldBit });
      }
    }
  });
  return regions;
}

/** Returns, for each point, the regions that make up the colour there. */
export function listPointRegions(
  folds: FoldSides[],
  pointCount: number,
): RegionShare[][] {
  'worklet';
  const visibilitiesByRegion: number[][] = [];
  return Array.from({ length: pointCount }, (_, pointIndex) =>
    splitByCoverage(folds, pointIndex).map(({ share, bits }) => ({
      share,
      visibilities: (visibilitiesByRegion[bits] ??= getRegionVisibilities(
        folds,
        bits,
        pointCount,
      )),
    })),
  );
}

/** Returns the sum of the regions' visibilities, each scaled by its share. */
export function mixVisibilities(regions: RegionShare[]): number[] {
  'worklet';
  const pointCount = getItem(regions, 0).visibilities.length;
  const sums = new Array<number>(pointCount).fill(0);
  for (const { share, visibilities } of regions) {
    for (let index = 0; index < pointCount; index++) {
      (sums[index] as number) += share * (visibilities[index] as number);
    }
  }
  return sums;
}

/**
 * Returns each point's share of the colour at a position, from the kernels'
 * weights there. Must match the loop over regions in the mesh shader.
 */
export function mixRegionWeights(
  regions: RegionShare[],
  kernelWeights: number[],
): number[] {
  'worklet';
  const pointCount = kernelWeights.length;
  const weights = mixVisibilities(
    regions.map(({ share, visibilities }) => ({
      share: share / getDotProduct(kernelWeights, visibilities, 0, pointCount),
      visibilities,
    })),
  );
  for (let index = 0; index < pointCount; index++) {
    (weights[index] as number) *= kernelWeights[index] as number;
  }
  return weights;
}
