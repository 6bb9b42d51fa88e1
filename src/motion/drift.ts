import { getSeededValue } from '../utils/seededHash';
import type { Position } from '../utils/geometry';
import type { MotionDefinition, OffsetInput } from './definition';

/** Multiples of the golden angle stay far apart for any number of points. */
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));
const SPEED_VARIATION = 0.42;
const LOBE_HALF_WIDTH_RAD = 0.8;
const MAX_LOBE_BEND_RAD = 0.6;

/** Each point follows its own bent figure of eight, which crosses at the resting position. */
function getDriftOffset(input: OffsetInput): Position {
  'worklet';
  const { pointIndex, seed, loopAngle, amplitude } = input;
  const speedPhase =
    Math.PI * getSeededValue(seed, 0, 0) + pointIndex * GOLDEN_ANGLE_RAD;
  const pathAngle =
    loopAngle +
    SPEED_VARIATION * (Math.sin(loopAngle + speedPhase) - Math.sin(speedPhase));

  const orientation = Math.PI * getSeededValue(seed, pointIndex, 1);
  const direction = getSeededValue(seed, pointIndex, 2) < 0 ? -1 : 1;
  const lobeBend = MAX_LOBE_BEND_RAD * getSeededValue(seed, pointIndex, 3);
  const radius = amplitude * Math.sin(pathAngle);
  const heading =
    orientation +
    direction * LOBE_HALF_WIDTH_RAD * Math.cos(pathAngle) +
    lobeBend * Math.sin(pathAngle);
  return { x: radius * Math.cos(heading), y: radius * Math.sin(heading) };
}

export const drift: MotionDefinition = {
  label: 'Drift',
  icon: 'water-outline',
  description: 'Each colour wanders on a path of its own.',
  getOffset: getDriftOffset,
};
