import { lerp } from '../../utils/math';
import type { WeightRow } from './factorizeWeights';
import type { BentPosition } from './flow';
import type { PointLayout } from './pointLayout';

/** Keeps the radii of coincident points above zero. */
const MIN_SPACING = 0.06;
/** A neighbour that a fold hides counts as this much further away, in quadrature. */
const HIDDEN_DISTANCE = 0.9;
/** A smaller share of a spacing's sum changes the spacing by under 0.2%. */
const MIN_HIDDEN_SHARE = 0.01;
/** A point behind two folds has less, and changes another's colour by about a hundredth of a level. */
const MIN_SUMMED_VISIBILITY = 1e-9;
/** Kernel radius over neighbour spacing, at softness 0 and 1. */
const MIN_RADIUS_RATIO = 0.66;
const MAX_RADIUS_RATIO = 1.62;

/** The weight function `(gain / (distance² + radiusSquared))³` of one point, in the bent plane. */
export interface Kernel extends BentPosition {
  gain: number;
  radiusSquared: number;
}

/** Returns each kernel's weight times its visibility. Must match `getKernelWeights` in the mesh shader. */
export function getKernelWeights(
  kernels: Kernel[],
  squaredDistances: number[],
  visibilities: number[],
): WeightRow {
  'worklet';
  const weights = new Array<number>(kernels.length).fill(0);
  let weightSum = 0;
  for (let index = kernels.length - 1; index >= 0; index--) {
    const visibility = visibilities[index] as number;
    if (visibility > MIN_SUMMED_VISIBILITY) {
      const { gain, radiusSquared } = kernels[index] as Kernel;
      const root = gain / ((squaredDistances[index] as number) + radiusSquared);
      const weight = visibility * root * root * root;
      weights[index] = weight;
      weightSum += weight;
    }
  }
  return { weights, weightSum };
}

/** Returns the sum of `share / distance⁶` over the points other than `centerIndex`. */
function sumNeighborWeights(
  centerIndex: number,
  squaredDistances: number[],
  gains: number[],
  shares: number[],
): number {
  'worklet';
  const minFalloff = MIN_SPACING * MIN_SPACING;
  let weightSum = 0;
  for (let index = gains.length - 1; index >= 0; index--) {
    const share = shares[index] as number;
    if (share > MIN_SUMMED_VISIBILITY && index !== centerIndex) {
      const falloff =
        (squaredDistances[index] as number) / (gains[index] as number) +
        minFalloff;
      weightSum += share / (falloff * falloff * falloff);
    }
  }
  return weightSum;
}

/** Returns a smooth minimum of the distances from point `centerIndex` to the others. */
function getSpacing(
  centerIndex: number,
  squaredDistances: number[],
  gains: number[],
  visibilities: number[],
): number {
  'worklet';
  const hiddenSquared = HIDDEN_DISTANCE * HIDDEN_DISTANCE;
  const maxHiddenSum = gains.length / hiddenSquared ** 3;
  let weightSum = sumNeighborWeights(
    centerIndex,
    squaredDistances,
    gains,
    visibilities,
  );
  if (maxHiddenSum > MIN_HIDDEN_SHARE * weightSum) {
    weightSum += sumNeighborWeights(
      centerIndex,
      squaredDistances.map(squared => squared + hiddenSquared),
      gains,
      visibilities.map(visibility => 1 - visibility),
    );
  }
  return Math.pow(weightSum, -1 / 6);
}

/**
 * Returns one kernel per point. The radius follows the spacing. The gain grows
 * with it, which stops a cluster of points from outweighing a lone point far away.
 *
 * Influence below 1 narrows the kernel. Above 1 it raises the gain instead,
 * because solving for the point colours would cancel a wider kernel.
 */
export function createKernels(
  { influences, bentPositions, squaredDistances }: PointLayout,
  softness: number,
  visibilities: number[][],
): Kernel[] {
  'worklet';
  const gains = influences.map(influence => Math.min(influence, 1));
  const radiusRatio = lerp(
    MIN_RADIUS_RATIO,
    MAX_RADIUS_RATIO,
    softness * (0.4 + 0.6 * softness),
  );
  return bentPositions.map(({ x, y, stretch }, index) => {
    const gain = gains[index] as number;
    const boost = Math.max(influences[index] as number, 1);
    const radius =
      radiusRatio *
      getSpacing(
        index,
        squaredDistances[index] as number[],
        gains,
        visibilities[index] as number[],
      );
    return {
      x,
      y,
      stretch,
      gain: gain * Math.pow(radius * boost, 0.7),
      radiusSquared: gain * radius * radius,
    };
  });
}
