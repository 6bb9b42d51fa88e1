import { getColorDistance } from '../color/distance';
import { roundToHexPrecision } from '../color/hex';
import { convertFromOklch, convertToOklch } from '../color/oklch';
import type { Color } from '../color/types';
import { SWATCH_COUNT_RANGE } from '../document/limits';
import type { Project, Swatch } from '../document/types';
import { findMaxBy } from '../utils/aggregate';
import { getItem } from '../utils/getItem';
import {
  findNearestSwatchIndex,
  getSwatchColor,
  getSwatchIndex,
  recolorSwatches,
} from './swatches';

/** Steps in OKLCH from an existing swatch to a related colour. */
const RELATED_COLOR_STEPS = [
  { lightness: 0, hue: 35 },
  { lightness: 0, hue: -35 },
  { lightness: 0.1, hue: 0 },
  { lightness: -0.1, hue: 0 },
];

export function setSwatchColor(
  project: Project,
  swatchIndex: number,
  color: Color,
): Project {
  return recolorSwatches(
    project,
    project.palette.map((swatch, index) =>
      index === swatchIndex ? color : swatch,
    ),
  );
}

export function toggleSwatchLock(
  project: Project,
  swatchIndex: number,
): Project {
  const toggleLock = (swatch: Swatch) =>
    swatch.locked ? getSwatchColor(swatch) : { ...swatch, locked: true };
  const palette = project.palette.map((swatch, index) =>
    index === swatchIndex ? toggleLock(swatch) : swatch,
  );
  return { ...project, palette };
}

/** Returns the related colour that differs most from every swatch. */
function suggestSwatch(palette: Swatch[]): Color {
  const candidates = palette.flatMap(swatch => {
    const { lightness, chroma, hue } = convertToOklch(swatch);
    return RELATED_COLOR_STEPS.map(step =>
      convertFromOklch(
        { lightness: lightness + step.lightness, chroma, hue: hue + step.hue },
        swatch.space,
      ),
    );
  });
  const getGap = (color: Color) =>
    Math.min(...palette.map(swatch => getColorDistance(swatch, color)));
  return roundToHexPrecision(findMaxBy(candidates, getGap));
}

/** Appends a swatch that no point uses yet. */
export function addSwatch(project: Project): Project {
  const { palette, points } = project;
  if (palette.length >= SWATCH_COUNT_RANGE.max) {
    return project;
  }
  return {
    ...project,
    palette: [...palette, suggestSwatch(palette)],
    points: points.map(point => ({
      ...point,
      swatchIndex: getSwatchIndex(palette, point),
    })),
  };
}

/** The removed swatch's points join the nearest remaining one and follow its colour. */
export function removeSwatch(project: Project, swatchIndex: number): Project {
  const removed = project.palette[swatchIndex];
  if (!removed || project.palette.length <= SWATCH_COUNT_RANGE.min) {
    return project;
  }
  const palette = project.palette.filter((_, index) => index !== swatchIndex);
  const nearestIndex = findNearestSwatchIndex(palette, removed);
  const getNewIndex = (oldIndex: number) => {
    if (oldIndex === swatchIndex) {
      return nearestIndex;
    }
    return oldIndex > swatchIndex ? oldIndex - 1 : oldIndex;
  };
  const nearest = getItem(palette, nearestIndex);
  const points = setSwatchColor(project, swatchIndex, nearest).points.map(
    point => ({
      ...point,
      swatchIndex: getNewIndex(getSwatchIndex(project.palette, point)),
    }),
  );
  return { ...project, palette, points };
}
