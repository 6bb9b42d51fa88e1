import { areColorsEqual } from '../color/equality';
import { applyHsv, convertToHsv } from '../color/hsv';
import {
  convertFromOklch,
  convertToOklch,
  getHueDifference,
} from '../color/oklch';
import type { Color } from '../color/types';
import type { Project } from '../document/types';
import { getItem } from '../utils/getItem';
import type { NumberRange } from '../utils/math';
import type { RandomSource } from '../utils/random';
import { sampleRange } from '../utils/sampling';
import { displacePoints } from './displacement';
import { getSwatchIndex } from './swatches';

const COORDINATE_SHIFT_RANGE: NumberRange = { min: -0.08, max: 0.08 };
const HUE_SHIFT_RANGE: NumberRange = { min: -15, max: 15 };
/** In degrees. A smaller offset from the swatch is gamut clipping, which must not accumulate. */
const SAME_HUE_TOLERANCE = 3;
const HUE_SHIFT_SCALES = [1, 0.85, 0.7, 0.55, 0.4, 0.25];

/**
 * Rotates in HSV, which never leaves the gamut. An OKLCH rotation would lose
 * chroma to gamut mapping, and repeated variations would desaturate the design.
 */
function rotateHue(color: Color, degrees: number): Color {
  const hsv = convertToHsv(color);
  return degrees === 0
    ? color
    : applyHsv(color, { ...hsv, hue: hsv.hue + degrees });
}

function getPerceivedShift(start: Color, end: Color): number {
  return getHueDifference(convertToOklch(start).hue, convertToOklch(end).hue);
}

/**
 * Rotates `color` with its `swatch`. Equal HSV rotations are unequal in OKLCH at
 * different lightnesses, so a tint or shade takes the swatch's OKLCH rotation.
 */
function rotateWithSwatch(color: Color, swatch: Color, degrees: number): Color {
  const rotated = rotateHue(color, degrees);
  if (areColorsEqual(color, swatch) || areColorsEqual(color, rotated)) {
    return rotated;
  }
  const offset = getPerceivedShift(swatch, color);
  const hue =
    convertToOklch(rotateHue(swatch, degrees)).hue +
    (Math.abs(offset) < SAME_HUE_TOLERANCE ? 0 : offset);
  return {
    ...convertFromOklch({ ...convertToOklch(rotated), hue }, color.space),
    a: color.a,
  };
}

/** Reduces `degrees` until `swatch` and all of `pointColors` shift within range, in both models. */
function limitHueShift(
  swatch: Color,
  pointColors: Color[],
  degrees: number,
): number {
  const isInRange = (shift: number) =>
    [swatch, ...pointColors].every(color => {
      const rotated = rotateWithSwatch(color, swatch, shift);
      return [
        getPerceivedShift(color, rotated),
        getHueDifference(convertToHsv(color).hue, convertToHsv(rotated).hue),
      ].every(hueShift => Math.abs(hueShift) <= HUE_SHIFT_RANGE.max);
    });
  return HUE_SHIFT_SCALES.map(scale => scale * degrees).find(isInRange) ?? 0;
}

/** Jitters every point, with the folds among them, and shifts each unlocked swatch's hue with its points. */
export function createVariation(
  project: Project,
  random: RandomSource,
): Project {
  const points = project.points.map(point => ({
    ...point,
    swatchIndex: getSwatchIndex(project.palette, point),
  }));
  const hueShifts = project.palette.map((swatch, swatchIndex) => {
    if (swatch.locked) {
      return 0;
    }
    const pointColors = points
      .filter(point => point.swatchIndex === swatchIndex)
      .map(point => point.color);
    const degrees = sampleRange(HUE_SHIFT_RANGE, random);
    return limitHueShift(swatch, pointColors, degrees);
  });
  const shifts = points.map(() => ({
    x: sampleRange(COORDINATE_SHIFT_RANGE, random),
    y: sampleRange(COORDINATE_SHIFT_RANGE, random),
  }));

  const recolored = {
    ...project,
    palette: project.palette.map((swatch, swatchIndex) =>
      rotateHue(swatch, getItem(hueShifts, swatchIndex)),
    ),
    points: points.map(point => ({
      ...point,
      color: rotateWithSwatch(
        point.color,
        getItem(project.palette, point.swatchIndex),
        getItem(hueShifts, point.swatchIndex),
      ),
    })),
  };
  return displacePoints(recolored, shifts);
}
