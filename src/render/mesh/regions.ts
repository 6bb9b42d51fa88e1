import { addScaled } from '../../utils/addScaled';
import { getItem } from '../../utils/getItem';
import { getDotProduct } from '../../utils/solveLinearSystem';
import type { WeightRow } from './factorizeWeights';
import type { FoldSides } from './foldSides';
import { getKernelWeights, type Kernel } from './kernels';

/** A region with less than this share of a point's colour changes it by a quarter of a level at most. */
const MIN_REGION_SHARE = 1e-3;

/** One region's part in the colour at a position. */
export interface RegionShare {
  share: number;
  /** The visibility, 0–1, of each point from the region. */
  visibilities: number[];
}

/** Returns `visibilities` as seen from one side of a fold. Must match the shader's `getVisibility`. */
function hideFarSide(
  visibilities: number[],
  { sides }: FoldSides,
  isPositive: boolean,
): number[] {
  'worklet';
  const results = visibilities.slice();
  for (let index = sides.length - 1; index >= 0; index--) {
    const side = sides[index] as number;
    if (isPositive ? side < 0 : side > 0) {
      (results[index] as number) *= isPositive ? 1 + side : 1 - side;
    }
  }
  return results;
}

/**
 * Bit k of `regionBits` is set for the positive side of fold k. `heap` is a binary heap with
 * a level for each fold, through which regions share the work of their common first sides.
 */
function getRegionVisibilities(
  folds: FoldSides[],
  regionBits: number,
  heap: number[][],
): number[] {
  'worklet';
  let nodeIndex = 0;
  folds.forEach((fold, foldIndex) => {
    const sideBit = (regionBits >> foldIndex) & 1;
    const parent = heap[nodeIndex] as number[];
    nodeIndex = 2 * nodeIndex + 1 + sideBit;
    heap[nodeIndex] ??= hideFarSide(parent, fold, sideBit === 1);
  });
  return heap[nodeIndex] as number[];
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
    ownBits |= coverage > 0.5 ? foldBit : 0;
    if (coverage === 0 || coverage === 1) {
      continue;
    }
    const farCoverage = Math.min(coverage, 1 - coverage);
    const splitCount = regions.length;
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
  const heap = [new Array<number>(pointCount).fill(1)];
  const visibilitiesByRegion: number[][] = [];
  const getVisibilities = (bits: number) =>
    (visibilitiesByRegion[bits] ??= getRegionVisibilities(folds, bits, heap));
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

/** Returns each point's weight in the colour at a position. Must match the loop over regions in the mesh shader. */
export function mixRegionWeights(
  regions: RegionShare[],
  kernels: Kernel[],
  squaredDistances: number[],
): WeightRow {
  'worklet';
  if (regions.length === 1) {
    return getKernelWeights(
      kernels,
      squaredDistances,
      mixVisibilities(regions),
    );
  }
  const pointCount = kernels.length;
  const { weights, weightSum } = getKernelWeights(
    kernels,
    squaredDistances,
    new Array<number>(pointCount).fill(1),
  );
  const normalizedRegions = regions.map(({ share, visibilities }) => ({
    share:
      (share * weightSum) / getDotProduct(weights, visibilities, 0, pointCount),
    visibilities,
  }));
  return getKernelWeights(
    kernels,
    squaredDistances,
    mixVisibilities(normalizedRegions),
  );
}
