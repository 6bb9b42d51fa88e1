import { getItem } from '../../utils/getItem';
import { factorizeWeights, type FactorRow } from './factorizeWeights';
import type { FoldSides } from './foldSides';
import { createKernels, type Kernel } from './kernels';
import type { PointLayout } from './pointLayout';
import { listPointRegions, mixRegionWeights, mixVisibilities } from './regions';

/** The part of a solve that depends on no colour. */
export interface MeshGeometry {
  kernels: Kernel[];
  factorRows: FactorRow[];
}

export function createMeshGeometry(
  layout: PointLayout,
  foldSides: FoldSides[],
  softness: number,
): MeshGeometry {
  'worklet';
  const { squaredDistances, closeNeighbors } = layout;
  const pointRegions = listPointRegions(foldSides, squaredDistances.length);
  const visibilities = pointRegions.map(mixVisibilities);
  const kernels = createKernels(layout, softness, visibilities);
  const rows = pointRegions.map((regions, rowIndex) => {
    const { weights, weightSum } = mixRegionWeights(
      regions,
      kernels,
      getItem(squaredDistances, rowIndex),
    );
    // Damping pulls a kernel's value toward its point's colour, instead of letting it overshoot.
    const rowDamping = getItem(closeNeighbors, rowIndex).reduce(
      (sum, { index, damping }) =>
        sum + damping * getItem(getItem(visibilities, rowIndex), index),
      0,
    );
    (weights[rowIndex] as number) += rowDamping * weightSum;
    return { weights, weightSum: weightSum * (1 + rowDamping) };
  });
  return { kernels, factorRows: factorizeWeights(rows) };
}
