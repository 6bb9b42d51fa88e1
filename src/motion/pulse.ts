import type { Position } from '../utils/geometry';
import { lerp } from '../utils/math';
import { getSeededValue } from '../utils/seededHash';
import type { MotionDefinition, OffsetInput } from './definition';
import { getLaggedSine } from './laggedSine';
import { getSeededCenter } from './seededValues';

/** Inside this radius the offset shrinks linearly, so that no point crosses the centre. */
const CORE_RADIUS = 0.3;
const CENTER_LAG_RAD = -0.6;
const CORNER_LAG_RAD = 0.4;
const MAX_POINT_LAG_RAD = 0.35;

/** Points move away from a centre and back towards it, almost together. */
function getPulseOffset(input: OffsetInput): Position {
  'worklet';
  const { position, pointIndex, seed, loopAngle, amplitude } = input;
  const center = getSeededCenter(seed);
  const x = position.x - center.x;
  const y = position.y - center.y;
  const radius = Math.hypot(x, y);

  const lagRad =
    lerp(CENTER_LAG_RAD, CORNER_LAG_RAD, radius / Math.SQRT1_2) +
    MAX_POINT_LAG_RAD * getSeededValue(seed, pointIndex, 0);
  const scale =
    (amplitude * getLaggedSine(loopAngle, lagRad)) /
    Math.max(radius, CORE_RADIUS);
  return { x: x * scale, y: y * scale };
}

export const pulse: MotionDefinition = {
  label: 'Pulse',
  icon: 'radio-outline',
  description: 'The whole picture breathes out and in.',
  getOffset: getPulseOffset,
};
