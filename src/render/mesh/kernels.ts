import type { MeshPoint } from '../../document/types';
import type { Position } from '../../utils/geometry';
import { lerp } from '../../utils/math';
import { bendPosition, type BentPosition, type Flow } from './flow';

/** Keeps the radii of coincident points above zero. */
const MIN_SPACING = 0.06;
/** Kernel radius over neighbour spacing, at softness 0 and 1. */
const MIN_RADIUS_RATIO = 0.66;
const MAX_RADIUS_RATIO = 1.62;

/** The weight function of one point, in the bent plane. */
export interface Kernel extends BentPosition {
  distanceScale: number;
  centerFalloff: number;
}

/** Must match `getKernelWeight` in the mesh shader. */
export function getKernelWeight(kernel: Kernel, position: Position): number {
  'worklet';
  const deltaX = position.x - kernel.x;
  const deltaY = position.y - kernel.y;
  const falloff =
    (deltaX * deltaX + deltaY * deltaY) * kernel.distanceScale +
    kernel.centerFalloff;
  return 1 / (falloff * falloff * falloff);
}

/** Returns a smooth minimum of the distances from `center` to the other kernels. */
function getSpacing(kernels: Kernel[], center: Kernel): number {
  'worklet';
  const weightSum = kernels.reduce(
    (sum, kernel) =>
      kernel === center ? sum : sum + getKernelWeight(kernel, center),
    0,
  );
  return Math.pow(weightSum, -1 / 6);
}

/**
 * Returns one kernel per point, with weight (gain / (distance² + radius²))³.
 * The radius follows the spacing. The gain grows with it, which stops a cluster
 * of points from outweighing a lone point far away.
 *
 * Influence below 1 narrows the kernel. Above 1 it raises the gain instead,
 * because solving for the point colours would cancel a wider kernel.
 */
export function createKernels(
  points: MeshPoint[],
  flow: Flow,
  softness: number,
): Kernel[] {
  'worklet';
  const narrowKernels = points.map(point => ({
    ...bendPosition(flow, point),
    distanceScale: 1 / Math.min(point.influence, 1),
    centerFalloff: MIN_SPACING * MIN_SPACING,
    boost: Math.max(point.influence, 1),
  }));
  const radiusRatio = lerp(
    MIN_RADIUS_RATIO,
    MAX_RADIUS_RATIO,
    softness * (0.4 + 0.6 * softness),
  );
  return narrowKernels.map(kernel => {
    const radius = radiusRatio * getSpacing(narrowKernels, kernel);
    const gain = Math.pow(radius * kernel.boost, 0.7);
    return {
      x: kernel.x,
      y: kernel.y,
      foldStretch: kernel.foldStretch,
      distanceScale: kernel.distanceScale / gain,
      centerFalloff: (radius * radius) / gain,
    };
  });
}
