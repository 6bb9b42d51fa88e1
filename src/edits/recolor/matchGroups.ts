import { getChromaticDistance, type Oklch } from '../../color/oklch';
import type { Color } from '../../color/types';
import { findMaxBy } from '../../utils/aggregate';
import { getItem } from '../../utils/getItem';
import type { NumberRange } from '../../utils/math';
import type { GroupTarget } from './lightnessTargets';

const SCORE_WEIGHTS = {
  match: 2,
  area: 0.3,
  lightness: 2,
  chroma: 1,
  hueStep: 1.5,
};
/** Lightening a whole group washes a design out sooner than darkening spoils it. */
const MATCH_SHIFT_RANGE = { min: -0.45, max: 0.24 };

/** An unlocked swatch of the new palette. */
export interface NewSwatch extends Oklch {
  color: Color;
  swatchIndex: number;
}

export interface GroupMatch {
  target: GroupTarget;
  swatch: NewSwatch;
}

interface Alignment {
  score: number;
  matches: GroupMatch[];
}

function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}

/** True when `swatch` is in the range of `target`, and within `shiftRange` of its lightness. */
export function canTakeSwatch(
  target: GroupTarget,
  { lightness }: NewSwatch,
  shiftRange: NumberRange,
): boolean {
  return (
    isInRange(lightness, target.range) &&
    isInRange(lightness - target.lightness, shiftRange)
  );
}

/** A small step from the `previous` match keeps a palette's separate ramps apart. */
function scoreMatch(
  { target, swatch }: GroupMatch,
  previous?: GroupMatch,
): number {
  const { area, keyTone } = target.group;
  return canTakeSwatch(target, swatch, MATCH_SHIFT_RANGE)
    ? SCORE_WEIGHTS.match +
        SCORE_WEIGHTS.area * area -
        SCORE_WEIGHTS.lightness *
          Math.abs(swatch.lightness - target.lightness) -
        SCORE_WEIGHTS.chroma * Math.abs(swatch.chroma - keyTone.chroma) -
        SCORE_WEIGHTS.hueStep *
          getChromaticDistance(previous?.swatch ?? swatch, swatch)
    : -Infinity;
}

/**
 * Pairs groups with swatches one to one by sequence alignment. Both lists are
 * sorted from dark to light, so the pairs keep the design's order of lightness.
 */
export function matchGroups(
  targets: GroupTarget[],
  swatches: NewSwatch[],
): GroupMatch[] {
  const empty: Alignment = { score: 0, matches: [] };
  // Item `n` is the best alignment of the targets so far with `n` swatches.
  let previousRow = [empty, ...swatches.map(() => empty)];
  for (const target of targets) {
    const row = [empty];
    for (const [index, swatch] of swatches.entries()) {
      const match = { target, swatch };
      const { score, matches } = getItem(previousRow, index);
      const options = [
        getItem(row, index),
        getItem(previousRow, index + 1),
        {
          score: score + scoreMatch(match, matches.at(-1)),
          matches: [...matches, match],
        },
      ];
      row.push(findMaxBy(options, option => option.score));
    }
    previousRow = row;
  }
  return getItem(previousRow, swatches.length).matches;
}
