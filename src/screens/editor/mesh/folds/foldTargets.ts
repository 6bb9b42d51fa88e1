import { getFoldDistance } from '../../../../composition/foldEdge';
import {
  getFoldOutline,
  getOutlineDistance,
} from '../../../../composition/foldOutline';
import { getCompositionAspect } from '../../../../composition/framing';
import type { Fold, Project } from '../../../../document/types';
import { moveCurve, moveCurveHandle } from '../../../../edits/foldCurve';
import { bendRing, moveRing, resizeRing } from '../../../../edits/foldRing';
import { findFold } from '../../../../edits/folds';
import type { Position } from '../../../../utils/geometry';
import { addVector, getVector } from '../../../../utils/vector';
import { isOverArtwork } from '../../stage/pointerMath';
import {
  findHandleAt,
  toCompositionPosition,
  type StageMapping,
} from '../../stage/stageMapping';
import {
  createBodyTarget,
  getFoldTargets,
  type FoldTarget,
} from './foldHandleLayout';

const LINE_HIT_RADIUS = 22;

/** Returns the edge of `fold` as a polyline in stage points. */
export function getStageOutline(
  project: Project,
  fold: Fold,
  { artworkRect }: StageMapping,
): Position[] {
  'worklet';
  return getFoldOutline(project, artworkRect, fold).map(position =>
    addVector(position, artworkRect),
  );
}

/** Returns the fold with the nearest edge within reach, or else the smallest ring around `pointer`. */
function findFoldAt(
  project: Project,
  pointer: Position,
  mapping: StageMapping,
): Fold | undefined {
  'worklet';
  const aspect = getCompositionAspect(project);
  const position = toCompositionPosition(pointer, mapping);
  const ranks = project.folds.map(fold => {
    const outline = getStageOutline(project, fold, mapping);
    const distance = getOutlineDistance(outline, pointer);
    if (distance <= LINE_HIT_RADIUS) {
      return distance;
    }
    return fold.shape === 'ring' &&
      getFoldDistance(fold, position, aspect) > 0 &&
      isOverArtwork(pointer, mapping.artworkRect)
      ? LINE_HIT_RADIUS + fold.radius
      : Infinity;
  });
  const bestRank = Math.min(...ranks);
  return bestRank < Infinity
    ? project.folds[ranks.indexOf(bestRank)]
    : undefined;
}

/** Only the selected fold offers the handles that shape it. */
export function findFoldTarget(
  project: Project,
  pointer: Position,
  mapping: StageMapping,
  selectedFoldId: string | null,
): FoldTarget | null {
  'worklet';
  const handles = project.folds.flatMap(fold => {
    const targets = getFoldTargets(project, fold, mapping);
    return fold.id === selectedFoldId ? targets : targets.slice(0, 1);
  });
  const handle = findHandleAt(handles, pointer, mapping);
  if (handle) {
    return handle;
  }
  const fold = findFoldAt(project, pointer, mapping);
  return fold
    ? createBodyTarget(fold, toCompositionPosition(pointer, mapping))
    : null;
}

export function moveFoldTarget(
  project: Project,
  target: FoldTarget,
  position: Position,
): Project {
  'worklet';
  const { foldId } = target;
  switch (target.part) {
    case 'handle':
      return moveCurveHandle(project, foldId, target.handleIndex, position);
    case 'size':
      return resizeRing(project, foldId, position);
    case 'bend':
      return bendRing(project, foldId, target.apex, position);
    case 'body':
      return findFold(project, foldId)?.shape === 'ring'
        ? moveRing(project, foldId, getVector(target, position))
        : moveCurve(project, foldId, getVector(target, position));
  }
}
