import { getChromaticDistance, getHueDifference } from '../../color/oklch';
import { getMuddiness } from '../../color/shade';
import { findMinBy } from '../../utils/aggregate';
import { getDistance } from '../../utils/geometry';
import { getItem } from '../../utils/getItem';
import { clamp } from '../../utils/math';
import type { ColorGroup, Tone } from './colorGroups';
import { interpolateSamples } from '../interpolateSamples';
import { evaluateCurve, type CurveKnot } from './lightnessCurve';
import { getLightnessTargets, type GroupTarget } from './lightnessTargets';
import {
  canTakeSwatch,
  matchGroups,
  type GroupMatch,
  type NewSwatch,
} from './matchGroups';

/** Groups outside the matched ones keep at least this fraction of their contrast with them. */
const MIN_CONTRAST_FRACTION = 0.6;
const MAX_HEADROOM_FRACTION = 0.8;
const SPLIT_SHIFT_RANGE = { min: -0.45, max: 0.42 };
const SHADE_COST_WEIGHTS = {
  hue: 0.2,
  muddiness: 1.5,
  dullness: 0.5,
  chromaLoss: 0.8,
};
/** The OKLCH hue, in degrees, whose most saturated colour is darkest: blue. */
const DARKEST_HUE = 265;
/** OKLab lightness per unit of distance, when a tone chooses between its group's swatches. */
const POSITION_WEIGHT = 0.3;
/** Draws a surplus swatch toward the part of the picture that has similar hues. */
const CLASH_WEIGHT = 2;

export interface ToneAssignment {
  tone: Tone;
  target: GroupTarget;
  swatch: NewSwatch;
  /** Equal to `swatch.lightness` where the tone takes the swatch itself. */
  lightness: number;
}

/** Adds `offset`, compressed near black and white so that shading is not clipped. */
function offsetLightness(lightness: number, offset: number): number {
  const headroom = Math.max(
    Number.EPSILON,
    offset > 0 ? 1 - lightness : lightness,
  );
  return (
    lightness +
    (offset * headroom) / Math.hypot(headroom, offset / MAX_HEADROOM_FRACTION)
  );
}

/** Maps target lightness to final lightness, through the matched swatches. */
function createCorrectionCurve(
  targets: GroupTarget[],
  matches: GroupMatch[],
): CurveKnot[] {
  const knots = matches.map(({ target, swatch }) => ({
    input: target.lightness,
    output: swatch.lightness,
  }));
  const getLimits = (input: number) =>
    knots.map(
      knot => knot.output + MIN_CONTRAST_FRACTION * (input - knot.input),
    );
  const min = getItem(targets, 0).lightness;
  const max = getItem(targets, targets.length - 1).lightness;
  return [
    { input: min, output: Math.min(min, ...getLimits(min).slice(0, 1)) },
    ...knots,
    { input: max, output: Math.max(max, ...getLimits(max).slice(-1)) },
  ];
}

/** Returns 0–1. Shades stay rich near `DARKEST_HUE`, and lose the swatch's character opposite it. */
function getShadeDullness(swatch: NewSwatch, lightness: number): number {
  const hueDistance = Math.abs(getHueDifference(DARKEST_HUE, swatch.hue)) / 180;
  return hueDistance ** 2 * Math.max(0, swatch.lightness - lightness);
}

/**
 * Chooses the swatch that an unmatched group becomes a tint or shade of: one of
 * similar lightness, which replaces a similar hue and turns neither brown nor grey.
 */
function chooseShadeSwatch(
  { keyTone }: ColorGroup,
  lightness: number,
  swatches: NewSwatch[],
  matches: GroupMatch[],
): NewSwatch {
  return findMinBy(swatches, swatch => {
    const replacedHue = matches.find(match => match.swatch === swatch)?.target
      .group.keyTone.hue;
    const hueChange = getHueDifference(keyTone.hue, replacedHue ?? keyTone.hue);
    return (
      Math.abs(swatch.lightness - lightness) +
      (SHADE_COST_WEIGHTS.hue * Math.abs(hueChange)) / 180 +
      SHADE_COST_WEIGHTS.muddiness * getMuddiness(swatch, lightness) +
      SHADE_COST_WEIGHTS.dullness * getShadeDullness(swatch, lightness) +
      SHADE_COST_WEIGHTS.chromaLoss *
        Math.max(0, keyTone.chroma - swatch.chroma)
    );
  });
}

/** Gives `swatch`, which matched no group, part of a group that has several tones. */
function splitGroup(
  assignments: ToneAssignment[],
  swatch: NewSwatch,
): ToneAssignment[] {
  const isExact = (item: ToneAssignment) =>
    item.lightness === item.swatch.lightness;
  const candidates = assignments.filter(
    item =>
      !isExact(item) && canTakeSwatch(item.target, swatch, SPLIT_SHIFT_RANGE),
  );
  if (candidates.length === 0) {
    return assignments;
  }
  const clashes = assignments.map(item => ({
    ...item.tone.centroid,
    value: getChromaticDistance(item.swatch, swatch),
  }));
  const chosen = findMinBy(
    candidates,
    item =>
      Math.abs(item.lightness - swatch.lightness) +
      CLASH_WEIGHT * interpolateSamples(item.tone.centroid, clashes),
  );
  const anchors = assignments.filter(
    item => item.target === chosen.target && (item === chosen || isExact(item)),
  );
  return assignments.map(item => {
    if (item.target !== chosen.target || isExact(item)) {
      return item;
    }
    const nearest = findMinBy(
      anchors,
      ({ tone }) =>
        Math.abs(tone.lightness - item.tone.lightness) +
        POSITION_WEIGHT * getDistance(tone.centroid, item.tone.centroid),
    );
    const offset = item.tone.lightness - chosen.tone.lightness;
    return item === chosen || nearest === chosen
      ? {
          ...item,
          swatch,
          lightness: offsetLightness(swatch.lightness, offset),
        }
      : item;
  });
}

/**
 * Gives every tone a swatch and a lightness. Both lists are sorted from dark to
 * light, and neither is empty. A swatch that suits no tone is left out.
 */
export function assignTones(
  groups: ColorGroup[],
  swatches: NewSwatch[],
): ToneAssignment[] {
  const targets = getLightnessTargets(groups, {
    min: getItem(swatches, 0).lightness,
    max: getItem(swatches, swatches.length - 1).lightness,
  });
  const matches = matchGroups(targets, swatches);
  const curve = createCorrectionCurve(targets, matches);

  const assignments = targets.flatMap(target => {
    const { group, range } = target;
    const matchedSwatch = matches.find(
      match => match.target === target,
    )?.swatch;
    const keyLightness =
      matchedSwatch?.lightness ??
      clamp(evaluateCurve(curve, target.lightness), range.min, range.max);
    const swatch =
      matchedSwatch ??
      chooseShadeSwatch(group, keyLightness, swatches, matches);
    return group.tones.map(tone => ({
      tone,
      target,
      swatch,
      lightness: offsetLightness(
        keyLightness,
        tone.lightness - group.keyTone.lightness,
      ),
    }));
  });
  return swatches
    .filter(swatch => !matches.some(match => match.swatch === swatch))
    .reduce(splitGroup, assignments);
}
