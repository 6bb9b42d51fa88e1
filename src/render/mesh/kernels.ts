import type { MeshPoint } from '../../document/types';
import type { Position } from '../../utils/geometry';
import { lerp } from '../../utils/math';
import { bendPosition, type Flow } from './flow';

/** Keeps the radii of coincident points above zero. */
const MIN_SPACING = 0.07;
/** Kernel radius over neighbour spacing, at softness 0 and 1. */
const MIN_RADIUS_RATIO = 0.45;
const MAX_RADIUS_RATIO = 1.55;
/** A kernel's least weight at its own centre, relative to the sum of the others. */
const MIN_DOMINANCE = 0.7;

/** The weight function of one point, in the bent plane. */
export interface Kernel extends Position {
  inverseInfluence: number;
  radiusSquared: number;
}

/** Must match the weight in `MESH_SHADER`. */
export function getKernelWeight(kernel: Kernel, position: Position): number {
  'worklet';
  const deltaX = position.x - kernel.x;
  const deltaY = position.y - kernel.y;
  const falloff =
    (deltaX * deltaX + deltaY * deltaY) * kernel.inverseInfluence +
    kernel.radiusSquared;
  return 1 / (falloff * falloff * falloff);
}

function sumOtherWeights(kernels: Kernel[], center: Kernel): number {
  'worklet';
  return kernels.reduce(
    (sum, kernel) =>
      kernel === center ? sum : sum + getKernelWeight(kernel, center),
    0,
  );
}

/** Returns one kernel per point. Each varies continuously with every position. */
export function createKernels(
  points: MeshPoint[],
  flow: Flow,
  softness: number,
): Kernel[] {
  'worklet';
  const narrowKernels = points.map(point => ({
    ...bendPosition(flow, point),
    inverseInfluence: 1 / point.influence,
    radiusSquared: MIN_SPACING * MIN_SPACING,
  }));

  // The inverse cube root of the summed weights is a smooth minimum of the
  // squared distances to the other points.
  const radiusRatio = lerp(MIN_RADIUS_RATIO, MAX_RADIUS_RATIO, softness);
  const softKernels = narrowKernels.map(kernel => ({
    ...kernel,
    radiusSquared:
      (radiusRatio * radiusRatio) /
      Math.cbrt(sumOtherWeights(narrowKernels, kernel)),
  }));

  // A kernel that is outweighed at its own centre makes the system ill-conditioned.
  return softKernels.map(kernel => ({
    ...kernel,
    radiusSquared: Math.min(
      kernel.radiusSquared,
      1 / Math.cbrt(MIN_DOMINANCE * sumOtherWeights(softKernels, kernel)),
    ),
  }));
}
