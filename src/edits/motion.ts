import { shallow } from 'zustand/shallow';
import type { Motion, Project } from '../document/types';
import { createDifferentSeed } from '../utils/random';
import { findFold, replaceFold } from './folds';

export function updateMotion(
  project: Project,
  changes: Partial<Motion>,
): Project {
  const motion = { ...project.motion, ...changes };
  return shallow(motion, project.motion) ? project : { ...project, motion };
}

export function rerollMotion(project: Project): Project {
  const seed = createDifferentSeed(project.motion.seed);
  return updateMotion(project, { enabled: true, seed });
}

export function togglePointPin(project: Project, pointId: string): Project {
  if (!project.points.some(point => point.id === pointId)) {
    return project;
  }
  const points = project.points.map(point =>
    point.id === pointId ? { ...point, pinned: !point.pinned } : point,
  );
  return { ...project, points };
}

export function toggleFoldPin(project: Project, foldId: string): Project {
  const fold = findFold(project, foldId);
  return fold
    ? replaceFold(project, { ...fold, pinned: !fold.pinned })
    : project;
}
