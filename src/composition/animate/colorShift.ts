import { convertToOklab, type OklabColor } from '../../color/conversion';
import type { Design, MeshPoint } from '../../document/types';
import { getLaggedPhase } from '../../motion/laggedPhase';
import { getSeededAngle, getSeededSign } from '../../motion/seededValues';
import { getItem } from '../../utils/getItem';
import { getUnitVector } from '../../utils/vector';
import { adoptHue, clipKeepingHue, mixColors } from './colorMixing';
import { findSwatch, getColorRamps } from './colorRamps';
import { getLoopAngle } from './loop';

/** How far one side of the composition leads the middle. */
const LAG_RAD = 1.1;
/** At full shift a colour travels this many swatches each way, or the length of a shorter ramp. */
const MAX_STEP_COUNT = 2;

/** Returns the colour of `point` after `stepCount` steps along `ramp`, which holds its `swatch`. */
function advancePoint(
  point: MeshPoint,
  swatch: OklabColor,
  ramp: OklabColor[],
  stepCount: number,
): OklabColor {
  'worklet';
  const color = convertToOklab(point.color);
  const getStepColor = (step: number) => {
    // A colour turns back at each end, since the hues there lie furthest apart.
    const lastIndex = ramp.length - 1;
    const index = Math.abs(
      lastIndex - Math.abs(lastIndex - Math.abs(ramp.indexOf(swatch) + step)),
    );
    const target = getItem(ramp, index);
    return target === swatch ? color : adoptHue(color, swatch, target);
  };
  const step = Math.floor(stepCount);
  const fraction = stepCount - step;
  // The easing dwells on each swatch, and keeps the speed continuous there.
  const eased = fraction * fraction * (3 - 2 * fraction);
  return mixColors(getStepColor(step), getStepColor(step + 1), eased);
}

/**
 * Returns the points of `design` in their colours at `timeSec`. A wave crosses
 * the composition, and takes each point through the swatches next to its own.
 */
export function shiftColors(design: Design, timeSec: number): MeshPoint[] {
  'worklet';
  const { motion, points, palette } = design;
  const loopAngle = getLoopAngle(motion, timeSec);
  if (loopAngle === 0 || motion.colorShift === 0) {
    return points;
  }
  const swatches = palette.map(swatch => convertToOklab(swatch));
  const pointSwatches = points.map(point => findSwatch(swatches, point));
  const ramps = getColorRamps(
    swatches.filter(swatch => pointSwatches.includes(swatch)),
  );
  const { base, slope } = getLaggedPhase(loopAngle, LAG_RAD);
  const heading = getUnitVector(getSeededAngle(motion.seed, 0));
  const amount = motion.colorShift * getSeededSign(motion.seed);
  const hasP3Color = points.some(({ color }) => color.space === 'p3');

  return points.map((point, index) => {
    const swatch = pointSwatches[index];
    const ramp = swatch && ramps.find(members => members.includes(swatch));
    if (!ramp || point.pinned) {
      return point;
    }
    const lagFraction =
      0.5 + (point.x - 0.5) * heading.x + (point.y - 0.5) * heading.y;
    const stepCount =
      amount *
      Math.min(MAX_STEP_COUNT, ramp.length - 1) *
      Math.sin(base + slope * lagFraction);
    const color = clipKeepingHue(
      advancePoint(point, swatch, ramp, stepCount),
      hasP3Color ? 'p3' : 'srgb',
    );
    return { ...point, color };
  });
}
