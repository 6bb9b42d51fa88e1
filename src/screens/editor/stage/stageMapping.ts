import { getFrameTransform, type Framing } from '../../../composition/framing';
import {
  applyTransform,
  invertTransform,
  type AffineTransform,
} from '../../../utils/affineTransform';
import {
  getDistance,
  type Position,
  type Rect,
  type Size,
} from '../../../utils/geometry';
import { getReachableRect } from './viewport';

const HIT_RADIUS = 26;
const COVER_TOLERANCE = 0.001;

/** Relates the points' coordinates to the stage, through the design's frame and the view's zoom. */
export interface StageMapping {
  compositionToStage: AffineTransform;
  artworkRect: Rect;
  reachableRect: Rect;
}

export function createStageMapping(
  framing: Framing,
  artworkRect: Rect,
  stageSize: Size,
): StageMapping {
  'worklet';
  const transform = getFrameTransform(framing, artworkRect);
  const origin = {
    x: transform.origin.x + artworkRect.x,
    y: transform.origin.y + artworkRect.y,
  };
  return {
    compositionToStage: { ...transform, origin },
    artworkRect,
    reachableRect: getReachableRect(stageSize),
  };
}

export function toStagePosition(
  position: Position,
  mapping: StageMapping,
): Position {
  'worklet';
  return applyTransform(mapping.compositionToStage, position);
}

/** The inverse of `toStagePosition`. The result may lie outside 0–1. */
export function toCompositionPosition(
  stagePosition: Position,
  mapping: StageMapping,
): Position {
  'worklet';
  const transform = invertTransform(mapping.compositionToStage);
  return applyTransform(transform, stagePosition);
}

/** True when the whole canvas lies within 0–1 of the points' coordinates. */
export function coversCanvas(mapping: StageMapping): boolean {
  'worklet';
  const { x, y, width, height } = mapping.artworkRect;
  return [x, x + width].every(cornerX =>
    [y, y + height].every(cornerY => {
      const corner = toCompositionPosition({ x: cornerX, y: cornerY }, mapping);
      return (
        Math.max(Math.abs(corner.x - 0.5), Math.abs(corner.y - 0.5)) <
        0.5 + COVER_TOLERANCE
      );
    }),
  );
}

/** Moves `position` toward the centre of `rect` until it is inside. */
function pullInsideRect(position: Position, rect: Rect): Position {
  'worklet';
  const center = { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
  const x = position.x - center.x;
  const y = position.y - center.y;
  const overshoot =
    2 * Math.max(Math.abs(x) / rect.width, Math.abs(y) / rect.height);
  return overshoot <= 1
    ? position
    : { x: center.x + x / overshoot, y: center.y + y / overshoot };
}

/**
 * Returns where the handle of `position` lies on the stage. One that is outside
 * both the canvas and the stage is docked at the nearer of their edges.
 */
export function getHandlePosition(
  position: Position,
  mapping: StageMapping,
): Position {
  'worklet';
  const exact = toStagePosition(position, mapping);
  const onCanvas = pullInsideRect(exact, mapping.artworkRect);
  const onStage = pullInsideRect(exact, mapping.reachableRect);
  return getDistance(onCanvas, exact) <= getDistance(onStage, exact)
    ? onCanvas
    : onStage;
}

export function isHandleDocked(
  position: Position,
  mapping: StageMapping,
): boolean {
  'worklet';
  const exact = toStagePosition(position, mapping);
  return getDistance(getHandlePosition(position, mapping), exact) > 1;
}

/** Returns the nearest handle within reach of `pointer`. A tie goes to the last, which is topmost. */
export function findHandleAt<Handle extends Position>(
  handles: Handle[],
  pointer: Position,
  mapping: StageMapping,
): Handle | null {
  'worklet';
  let nearestHandle: Handle | null = null;
  let nearestDistance = HIT_RADIUS;
  for (const handle of handles) {
    const distance = getDistance(getHandlePosition(handle, mapping), pointer);
    if (distance <= nearestDistance) {
      nearestHandle = handle;
      nearestDistance = distance;
    }
  }
  return nearestHandle;
}
