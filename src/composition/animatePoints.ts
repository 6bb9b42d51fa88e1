import { ASPECT_RATIO_VALUES } from '../document/aspectRatio';
import { INTENSITY_RANGE } from '../document/limits';
import type { Design, MeshPoint, Motion } from '../document/types';
import { MOTION_DEFINITIONS } from '../motion/registry';

/** The largest offset at full intensity, as a fraction of the canvas. */
export const MAX_AMPLITUDE = 0.15;

export function hasMovement(motion: Motion): boolean {
  'worklet';
  return motion.enabled && motion.intensity > 0;
}

/** Returns `point` at `loopPhase` (0–1) on a canvas of `aspect` (width / height). */
export function animatePoint(
  point: MeshPoint,
  pointIndex: number,
  motion: Motion,
  loopPhase: number,
  aspect: number,
): MeshPoint {
  'worklet';
  if (point.pinned) {
    return point;
  }
  const offset = MOTION_DEFINITIONS[motion.style].getOffset({
    position: point,
    pointIndex,
    seed: motion.seed,
    loopAngle: 2 * Math.PI * loopPhase,
    amplitude: (motion.intensity / INTENSITY_RANGE.max) * MAX_AMPLITUDE,
    aspect,
  });
  return { ...point, x: point.x + offset.x, y: point.y + offset.y };
}

/**
 * Returns the points of `design` at `timeSec`. Positions may leave 0–1, so that
 * edge points do not stick. `frameAspect` (width / height) is needed only for
 * a frame whose shape differs from `design.aspectRatio`.
 */
export function animatePoints(
  design: Design,
  timeSec: number,
  frameAspect?: number,
): MeshPoint[] {
  'worklet';
  const { motion, points } = design;
  if (!hasMovement(motion)) {
    return points;
  }
  const loopPhase = (timeSec / motion.durationSec) % 1;
  const aspect = frameAspect ?? ASPECT_RATIO_VALUES[design.aspectRatio];
  return points.map((point, index) =>
    animatePoint(point, index, motion, loopPhase, aspect),
  );
}
