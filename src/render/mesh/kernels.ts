import type { MeshPoint } from '../../document/types';
import type { Position } from '../../utils/geometry';
import { lerp } from '../../utils/math';
import { bendPosition, type BentPosition, type Flow } from './flow';

/** Keeps the radii of coincident points above zero. */
const MIN_SPACING = 0.06;
/** A neighbour that a fold hides counts as this much further away, in quadrature. */
const HIDDEN_DISTANCE = 0.9;
/** Kernel radius over neighbour spacing, at softness 0 and 1. */
const MIN_RADIUS_RATIO = 0.66;
const MAX_RADIUS_RATIO = 1.62;

export type PointPlacement = Pick<MeshPoint, 'x' | 'y' | 'influence'>;

/** The weight function `(gain / (distance² + radiusSquared))³` of one point, in the bent plane. */
export interface Kernel extends BentPosition {
  gain: number;
  radiusSquared: number;
}

/** Must match `getKernelWeights` in the mesh shader. */
export function getKernelWeights(
  kernels: Kernel[],
  { x, y }: Position,
): number[] {
  'worklet';
  const kernelCount = kernels.length;
  const weights = new Array<number>(kernelCount);
  for (let index = 0; index < kernelCount; index++) {
    const kernel = kernels[index] as Kernel;
    const deltaX = x - kernel.x;
    const deltaY = y - kernel.y;
    const root =
      kernel.gain / (deltaX * deltaX + deltaY * deltaY + kernel.radiusSquared);
    weights[index] = root * root * root;
  }
  return weights;
}

/** Returns a smooth minimum of the distances from `center` to the other kernels. */
function getSpacing(
  kernels: Kernel[],
  center: Kernel,
  visibilities: number[],
): number {
  'worklet';
  const { x, y } = center;
  let weightSum = 0;
  for (let index = 0; index < kernels.length; index++) {
    const kernel = kernels[index] as Kernel;
    if (kernel !== center) {
      const deltaX = x - kernel.x;
      const deltaY = y - kernel.y;
      const falloff = deltaX * deltaX + deltaY * deltaY + kernel.radiusSquared;
      const visible = kernel.gain / falloff;
      const hidden =
        kernel.gain / (falloff + HIDDEN_DISTANCE * HIDDEN_DISTANCE);
      const visibility = visibilities[index] as number;
      weightSum +=
        visibility * visible * visible * visible +
        (1 - visibility) * hidden * hidden * hidden;
    }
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
  points: PointPlacement[],
  flow: Flow,
  softness: number,
  visibilities: number[][],
): Kernel[] {
  'worklet';
  const narrowKernels = points.map(point => {
    const { x, y, stretch } = bendPosition(flow, point);
    const gain = Math.min(point.influence, 1);
    const boost = Math.max(point.influence, 1);
    return {
      x,
      y,
      stretch,
      gain,
      radiusSquared: gain * MIN_SPACING ** 2,
      boost,
    };
  });
  const radiusRatio = lerp(
    MIN_RADIUS_RATIO,
    MAX_RADIUS_RATIO,
    softness * (0.4 + 0.6 * softness),
  );
  return narrowKernels.map((kernel, index) => {
    const radius =
      radiusRatio *
      getSpacing(narrowKernels, kernel, visibilities[index] as number[]);
    return {
      x: kernel.x,
      y: kernel.y,
      stretch: kernel.stretch,
      gain: kernel.gain * Math.pow(radius * kernel.boost, 0.7),
      radiusSquared: kernel.gain * radius * radius,
    };
  });
}
