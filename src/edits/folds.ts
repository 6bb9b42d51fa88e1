import { getPointsInsideRing, type FoldEdge } from '../composition/foldEdge';
import { getCompositionAspect, leaveStretch } from '../composition/framing';
import { MAX_FOLD_COUNT, PLANE_COORDINATE_RANGE } from '../document/limits';
import type { Fold, Project } from '../document/types';
import type { Position } from '../utils/geometry';
import { clamp } from '../utils/math';
import { deletePoint } from './meshPoints';

export type FoldAmount = 'sharpness' | 'fade' | 'shadow' | 'light';

const MAX_ORB_RADIUS = 0.5;

/** True for a ring that fits inside the composition. A larger one is a horizon. */
export function isOrb(fold: Fold | FoldEdge): boolean {
  'worklet';
  return fold.shape === 'ring' && fold.radius <= MAX_ORB_RADIUS;
}

/** Limits a handle or a centre to what a document can hold. */
export function clampFoldPosition({ x, y }: Position): Position {
  'worklet';
  const { min, max } = PLANE_COORDINATE_RANGE;
  return { x: clamp(x, min, max), y: clamp(y, min, max) };
}

export function findFold(project: Project, foldId: string): Fold | undefined {
  'worklet';
  return project.folds.find(fold => fold.id === foldId);
}

/** Replaces the fold that has the id of `newFold`. */
export function replaceFold(project: Project, newFold: Fold): Project {
  'worklet';
  const folds = project.folds.map(fold =>
    fold.id === newFold.id ? newFold : fold,
  );
  return { ...project, folds };
}

export function canAddFold(project: Project): boolean {
  return project.folds.length < MAX_FOLD_COUNT;
}

/**
 * A ring moves the design off Stretch, which would make it an ellipse in another
 * ratio: an orb to Fit, which keeps it whole, and a horizon to Fill.
 */
export function addFold(project: Project, fold: Fold): Project {
  if (!canAddFold(project)) {
    return project;
  }
  const folds = [...project.folds, fold];
  if (fold.shape === 'curve' || project.frame.fit !== 'stretch') {
    return { ...project, folds };
  }
  const fit = isOrb(fold) ? 'contain' : 'cover';
  return { ...project, folds, frame: { ...leaveStretch(project).frame, fit } };
}

/** Starts the id of each point that is added together with a ring. */
export function getRingPointIdPrefix(foldId: string): string {
  return `${foldId}-`;
}

/** Also deletes the points that were added with a ring and are still inside it. */
export function deleteFold(project: Project, foldId: string): Project {
  const fold = findFold(project, foldId);
  if (!fold) {
    return project;
  }
  const innerPoints =
    fold.shape === 'ring'
      ? getPointsInsideRing(fold, project.points, getCompositionAspect(project))
      : [];
  const folds = project.folds.filter(other => other !== fold);
  return innerPoints
    .map(({ id }) => id)
    .filter(id => id.startsWith(getRingPointIdPrefix(foldId)))
    .reduce(deletePoint, { ...project, folds });
}

export function setFoldAmount(
  project: Project,
  foldId: string,
  amount: FoldAmount,
  value: number,
): Project {
  const fold = findFold(project, foldId);
  return fold && fold[amount] !== value
    ? replaceFold(project, { ...fold, [amount]: value })
    : project;
}

export function flipFold(project: Project, foldId: string): Project {
  const fold = findFold(project, foldId);
  return fold
    ? replaceFold(project, { ...fold, flipped: !fold.flipped })
    : project;
}
