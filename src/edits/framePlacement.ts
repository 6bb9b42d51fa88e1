import { FRAME_OFFSET_RANGE, FRAME_SCALE_RANGE } from '../document/limits';
import type { Frame } from '../document/types';
import { getDistance, type Position, type Rect } from '../utils/geometry';
import { clamp, convertToRadians, snapValue } from '../utils/math';
import { addVector, getAngle, getUnitVector } from '../utils/vector';
import { normalizeRotation, RIGHT_ANGLE } from './frame';

/** In the units of `canvasRect`, which are points on the stage. */
const CENTER_SNAP_DISTANCE = 8;
const ROTATION_SNAP_DEGREES = 5;
const SCALE_SNAP_DISTANCE = 0.04;

export type Placement = Pick<
  Frame,
  'offsetX' | 'offsetY' | 'scale' | 'rotation'
>;

/** Scales and rotates about `start`, then moves `start` to `end`. */
export interface PlacementChange {
  start: Position;
  end: Position;
  scaleFactor: number;
  /** Clockwise, in degrees. */
  rotation: number;
}

function clampOffset(offset: number): number {
  'worklet';
  return clamp(offset, FRAME_OFFSET_RANGE.min, FRAME_OFFSET_RANGE.max);
}

/** Returns `initial` at a new scale and rotation, offset so that what lay at `start` lies at `end`. */
function anchorPlacement(
  initial: Placement,
  target: Pick<Placement, 'scale' | 'rotation'>,
  { start, end }: PlacementChange,
  { x, y, width, height }: Rect,
): Placement {
  'worklet';
  const { min, max } = FRAME_SCALE_RANGE;
  const scale = clamp(target.scale, min, max);
  const initialCenter = {
    x: x + (0.5 + initial.offsetX) * width,
    y: y + (0.5 + initial.offsetY) * height,
  };
  const addedAngle = convertToRadians(target.rotation - initial.rotation);
  const center = addVector(
    end,
    getUnitVector(getAngle(start, initialCenter) + addedAngle),
    (getDistance(start, initialCenter) * scale) / initial.scale,
  );
  return {
    offsetX: clampOffset((center.x - x) / width - 0.5),
    offsetY: clampOffset((center.y - y) / height - 0.5),
    scale,
    rotation: normalizeRotation(target.rotation),
  };
}

/** Applies `change` within the frame's limits. Its positions are in the space of `canvasRect`. */
export function changePlacement(
  initial: Placement,
  change: PlacementChange,
  canvasRect: Rect,
): Placement {
  const scale = initial.scale * change.scaleFactor;
  const rotation = initial.rotation + change.rotation;
  return anchorPlacement(initial, { scale, rotation }, change, canvasRect);
}

/**
 * As `changePlacement`, snapping to the canvas's centre lines, to right angles
 * and to a scale of 1. A change that only moves keeps the scale and rotation.
 */
export function changePlacementWithSnapping(
  initial: Placement,
  change: PlacementChange,
  canvasRect: Rect,
): Placement {
  'worklet';
  const scale = initial.scale * change.scaleFactor;
  const rotation = normalizeRotation(initial.rotation + change.rotation);
  const rightAngle = Math.round(rotation / RIGHT_ANGLE) * RIGHT_ANGLE;
  const isTranslation = change.scaleFactor === 1 && change.rotation === 0;
  const target = isTranslation
    ? initial
    : {
        scale: snapValue(scale, [1], SCALE_SNAP_DISTANCE),
        rotation: snapValue(rotation, [rightAngle], ROTATION_SNAP_DEGREES),
      };
  const placement = anchorPlacement(initial, target, change, canvasRect);
  const { width, height } = canvasRect;
  return {
    ...placement,
    offsetX: snapValue(placement.offsetX, [0], CENTER_SNAP_DISTANCE / width),
    offsetY: snapValue(placement.offsetY, [0], CENTER_SNAP_DISTANCE / height),
  };
}

/** Returns how many of the four values lie on a snapping target. */
export function countSnappedValues(placement: Placement): number {
  'worklet';
  const { offsetX, offsetY, scale, rotation } = placement;
  const deviations = [offsetX, offsetY, scale - 1, rotation % RIGHT_ANGLE];
  return deviations.filter(deviation => deviation === 0).length;
}
