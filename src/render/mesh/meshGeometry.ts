import type { Position } from '../../utils/geometry';
import { getItem } from '../../utils/getItem';
import { factorizeWeights, type FactorRow } from './factorizeWeights';
import type { Flow } from './flow';
import type { FoldSides } from './foldSides';
import {
  createKernels,
  getKernelWeights,
  type Kernel,
  type PointPlacement,
} from './kernels';
import { listPointRegions, mixRegionWeights, mixVisibilities } from './regions';

/** Points closer than this fraction of the composition are approximated, not interpolated. */
const DAMPING_DISTANCE = 0.1;

/** The part of a solve that depends on no colour. */
export interface MeshGeometry {
  kernels: Kernel[];
  factorRows: FactorRow[];
}

/** Returns, for each position, 0 if it is isolated, rising smoothly to 1 per coincident one. */
function getDampings(
  positions: Position[],
  visibilities: number[][],
): number[] {
  'worklet';
  const maxDistanceSquared = DAMPING_DISTANCE * DAMPING_DISTANCE;
  const dampings = positions.map(() => 0);
  const addDamping = (index: number, otherIndex: number, distance: number) => {
    const proximity = 1 - distance / DAMPING_DISTANCE;
    const visibility = getItem(getItem(visibilities, index), otherIndex);
    (dampings[index] as number) += proximity * proximity * visibility;
  };
  positions.forEach(({ x, y }, index) => {
    for (let otherIndex = 0; otherIndex < index; otherIndex++) {
      const other = positions[otherIndex] as Position;
      const deltaX = other.x - x;
      const deltaY = other.y - y;
      const distanceSquared = deltaX * deltaX + deltaY * deltaY;
      if (distanceSquared < maxDistanceSquared) {
        const distance = Math.sqrt(distanceSquared);
        addDamping(index, otherIndex, distance);
        addDamping(otherIndex, index, distance);
      }
    }
  });
  return dampings;
}

export function createMeshGeometry(
  points: PointPlacement[],
  foldSides: FoldSides[],
  flow: Flow,
  softness: number,
): MeshGeometry {
  'worklet';
  const pointRegions = listPointRegions(foldSides, points.length);
  const visibilities = pointRegions.map(mixVisibilities);
  const kernels = createKernels(points, flow, softness, visibilities);
  const rows = getDampings(points, visibilities).map((damping, index) => {
    const { weights, weightSum } = mixRegionWeights(
      getItem(pointRegions, index),
      getKernelWeights(kernels, getItem(kernels, index)),
    );
    // Damping pulls a kernel's value toward its point's colour, instead of letting it overshoot.
    (weights[index] as number) += damping * weightSum;
    return { weights, weightSum: weightSum * (1 + damping) };
  });
  return { kernels, factorRows: factorizeWeights(rows) };
}
