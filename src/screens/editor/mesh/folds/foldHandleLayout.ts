import { getCompositionAspect } from '../../../../composition/framing';
import { mapFromPlane, mapToPlane } from '../../../../composition/planeUnits';
import type {
  CurveFold,
  Fold,
  Project,
  RingFold,
} from '../../../../document/types';
import { projectOnCurve } from '../../../../edits/foldCurve';
import type { Position } from '../../../../utils/geometry';
import {
  addVector,
  getAngle,
  getUnitVector,
  lerpPosition,
} from '../../../../utils/vector';
import type { HandleTarget } from '../../stage/handleBehavior';
import {
  isHandleDocked,
  toCompositionPosition,
  type StageMapping,
} from '../../stage/stageMapping';

// Fractions of the canvas. A ring's handles lie on its edge, toward these positions.
const APEX_GUIDE = { x: 0.5, y: 0.5 };
const SIZE_GUIDE = { x: 0.8, y: 0.7 };
/** The distance along a horizon from its apex to its bend handle, in plane units. */
const BEND_HANDLE_DISTANCE = 0.38;

type FoldPart =
  | { part: 'body' }
  | { part: 'size' }
  | { part: 'bend'; apex: Position }
  | { part: 'handle'; handleIndex: number };

export type FoldTarget = HandleTarget & FoldPart & { foldId: string };

export function createBodyTarget(fold: Fold, { x, y }: Position): FoldTarget {
  'worklet';
  return { id: fold.id, foldId: fold.id, part: 'body', x, y };
}

function getCurveTargets(curve: CurveFold, aspect: number): FoldTarget[] {
  'worklet';
  const { id, handles } = curve;
  const middleIndex = Math.floor(handles.length / 2);
  const midpoint = lerpPosition(
    handles[middleIndex - 1] as Position,
    handles[middleIndex] as Position,
    0.5,
  );
  return [
    createBodyTarget(curve, projectOnCurve(curve, midpoint, aspect)),
    ...handles.map((handle, handleIndex) => ({
      ...handle,
      id: `${id}/${handleIndex}`,
      foldId: id,
      part: 'handle' as const,
      handleIndex,
    })),
  ];
}

/** A ring whose centre is out of reach is a horizon, with both handles on its visible arc. */
function getRingTargets(
  ring: RingFold,
  aspect: number,
  mapping: StageMapping,
): FoldTarget[] {
  'worklet';
  const center = mapToPlane(ring.center, aspect);
  const getAngleTo = (guide: Position) => {
    const { x, y, width, height } = mapping.artworkRect;
    const stagePosition = { x: x + guide.x * width, y: y + guide.y * height };
    const position = toCompositionPosition(stagePosition, mapping);
    return getAngle(center, mapToPlane(position, aspect));
  };
  const getEdgePosition = (angle: number) =>
    mapFromPlane(addVector(center, getUnitVector(angle), ring.radius), aspect);
  const edgeTarget = { id: `${ring.id}/size`, foldId: ring.id };

  if (!isHandleDocked(ring.center, mapping)) {
    const sizePosition = getEdgePosition(getAngleTo(SIZE_GUIDE));
    return [
      createBodyTarget(ring, ring.center),
      { ...edgeTarget, ...sizePosition, part: 'size' },
    ];
  }
  const apexAngle = getAngleTo(APEX_GUIDE);
  const apex = getEdgePosition(apexAngle);
  const bendTurn = Math.min(1, BEND_HANDLE_DISTANCE / ring.radius);
  const bendPosition = getEdgePosition(apexAngle + bendTurn);
  return [
    createBodyTarget(ring, apex),
    { ...edgeTarget, ...bendPosition, part: 'bend', apex },
  ];
}

/** Returns the handle that moves `fold`, followed by those that shape it. */
export function getFoldTargets(
  project: Project,
  fold: Fold,
  mapping: StageMapping,
): FoldTarget[] {
  'worklet';
  const aspect = getCompositionAspect(project);
  return fold.shape === 'curve'
    ? getCurveTargets(fold, aspect)
    : getRingTargets(fold, aspect, mapping);
}

export function isTargetOfFold(targetId: string, { id }: Fold): boolean {
  'worklet';
  return targetId === id || targetId.startsWith(`${id}/`);
}
