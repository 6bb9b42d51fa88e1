import type { Position } from '../utils/geometry';
import { lerp } from '../utils/math';
import type { MotionDefinition, OffsetInput } from './definition';
import { getLaggedSine } from './laggedSine';
import { getSeededCenter, getSeededDirection } from './seededValues';

/** Inside this radius, in short edges, all points turn through the same angle. */
const CORE_RADIUS = 0.2;
const CENTER_LAG_RAD = -1.4;
const CORNER_LAG_RAD = 1.2;

/** Points turn back and forth on circles round a centre, the inner ones first. */
function getSwirlOffset(input: OffsetInput): Position {
  'worklet';
  const { position, seed, loopAngle, amplitude, aspect } = input;
  // Lengths are in short edges, so that the circles are round at any aspect.
  const width = Math.max(1, aspect);
  const height = Math.max(1, 1 / aspect);
  const center = getSeededCenter(seed);
  const x = (position.x - center.x) * width;
  const y = (position.y - center.y) * height;
  const radius = Math.hypot(x, y);

  const cornerFraction = Math.min(1, (2 * radius) / Math.hypot(width, height));
  const lagRad = lerp(CENTER_LAG_RAD, CORNER_LAG_RAD, cornerFraction);
  // The angle whose chord is `amplitude`.
  const maxAngle =
    2 * Math.asin(amplitude / (2 * Math.max(radius, CORE_RADIUS)));
  const angle =
    getSeededDirection(seed) * maxAngle * getLaggedSine(loopAngle, lagRad);

  const sine = Math.sin(angle);
  const cosine = Math.cos(angle);
  return {
    x: (x * cosine - y * sine - x) / width,
    y: (x * sine + y * cosine - y) / height,
  };
}

export const swirl: MotionDefinition = {
  label: 'Swirl',
  icon: 'sync-outline',
  description: 'The middle turns first and the edges follow.',
  getOffset: getSwirlOffset,
};
