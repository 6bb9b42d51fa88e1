import { getColorDistance } from '../color/distance';
import { areColorsEqual } from '../color/equality';
import { convertToOklch } from '../color/oklch';
import { createShade } from '../color/shade';
import type { Color } from '../color/types';
import type { MeshPoint, Project, Swatch } from '../document/types';
import { getItem } from '../utils/getItem';
import {
  assignPointSwatch,
  findNearestSwatchIndex,
  getSwatchIndex,
} from './swatches';

/** The OKLab distance from a swatch's tints and shades at which a colour is plainly another. */
const MAX_SHADE_DISTANCE = 0.09;

/** Gives one point its own colour, unless `color` is exactly a swatch. */
export function setPointColor(
  project: Project,
  pointId: string,
  color: Color,
): Project {
  const target = project.points.find(point => point.id === pointId);
  if (!target || areColorsEqual(target.color, color)) {
    return project;
  }
  const swatchIndex = findNearestSwatchIndex(project.palette, color);
  if (areColorsEqual(getItem(project.palette, swatchIndex), color)) {
    return assignPointSwatch(project, pointId, swatchIndex);
  }
  const points = project.points.map(point =>
    point === target ? { ...point, color, swatchIndex, custom: true } : point,
  );
  return { ...project, points };
}

/**
 * Returns the index of the swatch that `point` shows, or undefined for a custom
 * colour. A document without `custom` flags is judged by the colour itself.
 */
export function findShownSwatchIndex(
  palette: Swatch[],
  point: MeshPoint,
): number | undefined {
  const swatchIndex = getSwatchIndex(palette, point);
  const shade = createShade(
    getItem(palette, swatchIndex),
    convertToOklch(point.color).lightness,
  );
  const isCustom =
    point.custom || getColorDistance(shade, point.color) > MAX_SHADE_DISTANCE;
  return isCustom ? undefined : swatchIndex;
}
