import { areColorsEqual } from '../../color/equality';
import { convertToOklch } from '../../color/oklch';
import { createShade } from '../../color/shade';
import type { Color } from '../../color/types';
import { SWATCH_COUNT_RANGE } from '../../document/limits';
import type { MeshPoint, Project, Swatch } from '../../document/types';
import { getItem } from '../../utils/getItem';
import { clamp } from '../../utils/math';
import {
  getSwatchColor,
  getSwatchIndex,
  isPointLocked,
  linkPoint,
} from '../swatches';
import { addSwatchPoints } from './addSwatchPoints';
import { assignTones, type ToneAssignment } from './assignTones';
import { findColorGroups } from './colorGroups';

/** Returns the locked swatches, followed by those of `colors` that are new. */
export function mergeWithLocked(palette: Swatch[], colors: Color[]): Swatch[] {
  const lockedSwatches = palette.filter(swatch => swatch.locked);
  const newColors = colors.filter(
    color => !lockedSwatches.some(swatch => areColorsEqual(swatch, color)),
  );
  return [...lockedSwatches, ...newColors.map(getSwatchColor)];
}

/** The tone stays as much more translucent than its swatch as it is. */
function getAssignedColor(
  { tone, swatch, lightness }: ToneAssignment,
  oldPalette: Swatch[],
): Color {
  const color =
    lightness === swatch.lightness
      ? swatch.color
      : createShade(swatch.color, lightness);
  const oldSwatch = getItem(oldPalette, tone.swatchIndex);
  return { ...color, a: clamp(color.a + (tone.color.a - oldSwatch.a), 0, 1) };
}

/**
 * Returns the design's points as swatches, tints and shades of `palette`, which
 * must hold the very objects of the design's locked swatches.
 */
export function recolorPoints(
  project: Project,
  palette: Swatch[],
): MeshPoint[] {
  const groups = findColorGroups(
    project,
    project.points.filter(point => !isPointLocked(project.palette, point)),
  );
  const swatches = palette
    .flatMap((swatch, swatchIndex) =>
      swatch.locked
        ? []
        : {
            ...convertToOklch(swatch),
            color: getSwatchColor(swatch),
            swatchIndex,
          },
    )
    .sort((first, second) => first.lightness - second.lightness);
  const assignments = groups.length > 0 ? assignTones(groups, swatches) : [];

  return project.points.map(point => {
    const assignment = assignments.find(({ tone }) =>
      tone.points.includes(point),
    );
    if (assignment) {
      const color = getAssignedColor(assignment, project.palette);
      return linkPoint(point, assignment.swatch.swatchIndex, color);
    }
    const oldIndex = getSwatchIndex(project.palette, point);
    const lockedSwatch = getItem(project.palette, oldIndex);
    return { ...point, swatchIndex: palette.indexOf(lockedSwatch) };
  });
}

/** A fill that matches a point follows it to its colour in `newPoints`. Any other fill stays. */
export function recolorFill(project: Project, newPoints: MeshPoint[]): Color {
  const fill = project.backgroundColor;
  const index = project.points.findIndex(({ color }) =>
    areColorsEqual({ ...color, a: fill.a }, fill),
  );
  return index === -1 || fill.a === 0
    ? fill
    : { ...getItem(newPoints, index).color, a: fill.a };
}

/**
 * Replaces the unlocked swatches with `colors` and keeps the composition: its
 * order of light and dark, its ground and its shading. Each colour appears
 * exactly, on a new point if no existing one suits it. Deterministic.
 */
export function recolorDesign(project: Project, colors: Color[]): Project {
  const palette = mergeWithLocked(project.palette, colors).slice(
    0,
    SWATCH_COUNT_RANGE.max,
  );
  if (palette.every(swatch => swatch.locked)) {
    return project;
  }
  const points = addSwatchPoints(
    project,
    recolorPoints(project, palette),
    palette,
  );
  return {
    ...project,
    palette,
    points,
    backgroundColor: recolorFill(project, points),
  };
}
