import { animatePoints } from '../../src/composition/animatePoints';
import { createProject } from './projects';

/** A project with a 6 s drift at full intensity, unless `motion` overrides it. */
export function createAnimatedProject(motion = {}, overrides = {}) {
  return createProject({
    motion: {
      enabled: true,
      intensity: 100,
      durationSec: 6,
      style: 'drift',
      seed: 1,
      ...motion,
    },
    ...overrides,
  });
}

/** Returns the points at `frameCount` evenly spaced times across one loop. */
export function sampleLoop(design, frameCount) {
  return Array.from({ length: frameCount }, (_, index) =>
    animatePoints(design, (index / frameCount) * design.motion.durationSec),
  );
}

export function getDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}
