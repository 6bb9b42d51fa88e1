import type { MeshPoint, Project } from '../../../document/types';
import { findFold } from '../../../edits/folds';
import type { Position } from '../../../utils/geometry';
import {
  getFoldTargets,
  type FoldTarget,
} from '../mesh/folds/foldHandleLayout';
import { findFoldTarget, moveFoldTarget } from '../mesh/folds/foldTargets';
import { findPointTarget, movePointTarget } from '../mesh/points/pointTargets';
import { findHandleAt, type StageMapping } from '../stage/stageMapping';

/** Something that can be pinned: a point, or the handle that moves a whole fold. */
export type MotionTarget = MeshPoint | FoldTarget;

/** `id` is that of a point or of a fold. */
export function getMotionTarget(
  project: Project,
  id: string,
  mapping: StageMapping,
): MotionTarget | undefined {
  'worklet';
  const fold = findFold(project, id);
  return fold
    ? getFoldTargets(project, fold, mapping)[0]
    : project.points.find(point => point.id === id);
}

/** A fold's handle takes the touches that are nearer to it than to a point. */
export function findMotionTarget(
  project: Project,
  pointer: Position,
  mapping: StageMapping,
): MotionTarget | null {
  'worklet';
  const point = findPointTarget(project, pointer, mapping);
  if (!point) {
    return findFoldTarget(project, pointer, mapping, null);
  }
  const foldHandles = project.folds.flatMap(fold =>
    getFoldTargets(project, fold, mapping).slice(0, 1),
  );
  return findHandleAt<MotionTarget>([...foldHandles, point], pointer, mapping);
}

export function moveMotionTarget(
  project: Project,
  target: MotionTarget,
  position: Position,
): Project {
  'worklet';
  return 'foldId' in target
    ? moveFoldTarget(project, target, position)
    : movePointTarget(project, target, position);
}
