import type { Project } from '../../../../document/types';
import type { Position } from '../../../../utils/geometry';
import { snapValue } from '../../../../utils/math';
import { toStagePosition, type StageMapping } from '../../stage/stageMapping';

/** In stage points. */
const POSITION_TOLERANCE = 6;
// In radians.
const ANGLE_STEP = Math.PI / 4;
const ANGLE_TOLERANCE = 0.07;

/** Aligns `center`, in stage points, with that of a ring or of the canvas, on each axis. */
export function snapCenter(
  { folds }: Project,
  center: Position,
  mapping: StageMapping,
): Position {
  'worklet';
  const { x, y, width, height } = mapping.artworkRect;
  const anchors = [
    ...folds.flatMap(fold =>
      fold.shape === 'ring' ? toStagePosition(fold.center, mapping) : [],
    ),
    { x: x + width / 2, y: y + height / 2 },
  ];
  const snapAxis = (axis: 'x' | 'y') =>
    snapValue(
      center[axis],
      anchors.map(anchor => anchor[axis]),
      POSITION_TOLERANCE,
    );
  return { x: snapAxis('x'), y: snapAxis('y') };
}

export function snapAngle(angle: number): number {
  'worklet';
  const nearestStep = Math.round(angle / ANGLE_STEP) * ANGLE_STEP;
  return snapValue(angle, [nearestStep], ANGLE_TOLERANCE);
}
