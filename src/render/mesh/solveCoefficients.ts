import type { Position } from '../../utils/geometry';
import { solveLinearSystem } from '../../utils/solveLinearSystem';
import { getKernelWeights, type Kernel } from './kernels';
import { mixRegionWeights, type RegionShare } from './regions';

/** Points closer than this fraction of the composition are approximated, not interpolated. */
const DAMPING_DISTANCE = 0.1;

/** What determines the weight of each point at each other point. */
interface MeshGeometry {
  positions: Position[];
  kernels: Kernel[];
  pointRegions: RegionShare[][];
  visibilities: number[][];
}

/** Returns 0 for an isolated position, rising smoothly to 1 per coincident one. */
function getDamping(
  positions: Position[],
  centerIndex: number,
  visibilities: number[],
): number {
  'worklet';
  const { x, y } = positions[centerIndex] as Position;
  let damping = 0;
  for (let index = 0; index < positions.length; index++) {
    const position = positions[index] as Position;
    const deltaX = position.x - x;
    const deltaY = position.y - y;
    const distanceSquared = deltaX * deltaX + deltaY * deltaY;
    if (
      distanceSquared < DAMPING_DISTANCE * DAMPING_DISTANCE &&
      index !== centerIndex
    ) {
      const proximity = 1 - Math.sqrt(distanceSquared) / DAMPING_DISTANCE;
      damping += proximity * proximity * (visibilities[index] as number);
    }
  }
  return damping;
}

/** Returns the weights of all kernels at kernel `rowIndex`, followed by the scaled `target`. */
function createAugmentedRow(
  geometry: MeshGeometry,
  rowIndex: number,
  target: number[],
): number[] {
  'worklet';
  const { positions, kernels, pointRegions } = geometry;
  const kernelWeights = getKernelWeights(kernels, kernels[rowIndex] as Kernel);
  const row = mixRegionWeights(
    pointRegions[rowIndex] as RegionShare[],
    kernelWeights,
  );
  const damping = getDamping(
    positions,
    rowIndex,
    geometry.visibilities[rowIndex] as number[],
  );
  (row[rowIndex] as number) += damping;
  return row.concat(target.map(value => value * (1 + damping)));
}

/**
 * Returns, for each channel, the values to give the kernels so that their
 * weighted mean equals `targets[i]` at kernel i. Where positions are close,
 * damping pulls the values toward the targets instead of letting them overshoot.
 */
export function solveCoefficients(
  geometry: MeshGeometry,
  targets: number[][],
): number[][] {
  'worklet';
  return solveLinearSystem(
    targets.map((target, rowIndex) =>
      createAugmentedRow(geometry, rowIndex, target),
    ),
  );
}
