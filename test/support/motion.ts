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
      colorShift: 0,
      ...motion,
    },
    ...overrides,
  });
}
