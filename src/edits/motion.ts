import { shallow } from 'zustand/shallow';
import type { Motion, ProjectEdit } from '../document/types';
import { createDifferentSeed } from '../utils/random';

export function updateMotion(changes: Partial<Motion>): ProjectEdit {
  return project => {
    const motion = { ...project.motion, ...changes };
    return shallow(motion, project.motion) ? project : { ...project, motion };
  };
}

export const rerollMotion: ProjectEdit = project =>
  updateMotion({
    enabled: true,
    seed: createDifferentSeed(project.motion.seed),
  })(project);

export function togglePointPin(pointId: string): ProjectEdit {
  return project => ({
    ...project,
    points: project.points.map(point =>
      point.id === pointId ? { ...point, pinned: !point.pinned } : point,
    ),
  });
}
