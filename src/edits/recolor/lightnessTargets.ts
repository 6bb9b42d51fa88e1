import type { MeshPoint } from '../../document/types';
import { findMaxBy, sumBy } from '../../utils/aggregate';
import { getItem } from '../../utils/getItem';
import { clamp, lerp, type NumberRange } from '../../utils/math';
import type { ColorGroup } from './colorGroups';
import { evaluateCurve, type CurveKnot } from './lightnessCurve';

// Every lightness here is OKLab's.

const DARK_GROUND = { range: { min: 0, max: 0.33 }, minArea: 0.25 };
const LIGHT_GROUND = { range: { min: 0.88, max: Infinity }, minArea: 0.3 };
/** Dark groups beyond this area, counted from the darkest, are accents on the ground. */
const MAX_GROUND_AREA = 0.5;
/** How far an end of the design's range moves inward to meet a narrower palette. */
const RANGE_COMPRESSION = 0.4;
/** How much of its own lightness a group between the ends keeps, so that a pastel design stays light. */
const MIDTONE_RETENTION = 0.45;

export interface GroupTarget {
  group: ColorGroup;
  /** The lightness that the group would ideally have in the new palette. */
  lightness: number;
  /** Keeps a ground dark or light. Any other group is unbounded. */
  range: NumberRange;
}

function getTotalArea(groups: ColorGroup[]): number {
  return sumBy(groups, group => group.area);
}

function findDarkGround(groups: ColorGroup[]): ColorGroup[] {
  const darkGroups = groups.filter(
    group => group.keyTone.lightness <= DARK_GROUND.range.max,
  );
  return getTotalArea(darkGroups) < DARK_GROUND.minArea
    ? []
    : darkGroups.filter(
        (_, index) =>
          getTotalArea(darkGroups.slice(0, index)) < MAX_GROUND_AREA,
      );
}

/** Returns the dominant group and those lighter, if it is pale. Several small pastels are not a ground. */
function findLightGround(groups: ColorGroup[]): ColorGroup[] {
  const largest = findMaxBy(groups, group => group.area);
  return largest.keyTone.lightness >= LIGHT_GROUND.range.min &&
    largest.area >= LIGHT_GROUND.minArea
    ? groups.slice(groups.indexOf(largest))
    : [];
}

/** Returns the points of the dark or light ground of `groups`, which are sorted from dark to light. */
export function findGroundPoints(groups: ColorGroup[]): MeshPoint[] {
  return [...findDarkGround(groups), ...findLightGround(groups)].flatMap(
    group => group.tones.flatMap(tone => tone.points),
  );
}

/**
 * Fits the lightness range of `groups`, sorted from dark to light, to
 * `paletteRange`. A dark or light ground keeps its lightness.
 */
export function getLightnessTargets(
  groups: ColorGroup[],
  paletteRange: NumberRange,
): GroupTarget[] {
  const darkGround = findDarkGround(groups);
  const lightGround = findLightGround(groups);
  const min = getItem(groups, 0).keyTone.lightness;
  const max = getItem(groups, groups.length - 1).keyTone.lightness;
  const fitMin = lerp(min, paletteRange.min, RANGE_COMPRESSION);
  const fitMax = lerp(max, paletteRange.max, RANGE_COMPRESSION);
  const createKnots = (ground: ColorGroup[], endKnot: CurveKnot) =>
    ground.length === 0
      ? [endKnot]
      : ground.map(({ keyTone }) => ({
          input: keyTone.lightness,
          output: keyTone.lightness,
        }));
  const knots = [
    ...createKnots(darkGround, {
      input: min,
      output: Math.min(fitMin, paletteRange.min),
    }),
    ...createKnots(lightGround, {
      input: max,
      output: Math.max(fitMax, paletteRange.max),
    }),
  ];

  const newMin = evaluateCurve(knots, min);
  const newMax = evaluateCurve(knots, max);

  return groups.map(group => {
    const oldLightness = group.keyTone.lightness;
    const isEnd = oldLightness === min || oldLightness === max;
    const lightness = lerp(
      evaluateCurve(knots, oldLightness),
      clamp(oldLightness, newMin, newMax),
      isEnd ? 0 : MIDTONE_RETENTION,
    );
    if (darkGround.includes(group)) {
      return { group, lightness, range: DARK_GROUND.range };
    }
    if (lightGround.includes(group)) {
      return { group, lightness, range: LIGHT_GROUND.range };
    }
    return { group, lightness, range: { min: 0, max: Infinity } };
  });
}
