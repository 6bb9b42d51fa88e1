import { convertToOklab } from '../color/conversion';
import { getColorDistance } from '../color/distance';
import { areColorsEqual } from '../color/equality';
import { createShade } from '../color/shade';
import type { Color } from '../color/types';
import type { MeshPoint, Project, Swatch } from '../document/types';
import { getItem } from '../utils/getItem';
import { clamp } from '../utils/math';

/** Returns the colour of `swatch`, without its lock. */
export function getSwatchColor({ r, g, b, a, space }: Swatch): Color {
  return { r, g, b, a, space };
}

/** Measures in OKLab. The lowest index wins a tie. */
export function findNearestSwatchIndex(palette: Color[], color: Color): number {
  const distances = palette.map(swatch => getColorDistance(swatch, color));
  return distances.indexOf(Math.min(...distances));
}

/** An absent or out-of-range `point.swatchIndex` means the nearest swatch. */
export function getSwatchIndex(palette: Color[], point: MeshPoint): number {
  const { swatchIndex, color } = point;
  return swatchIndex !== undefined && swatchIndex < palette.length
    ? swatchIndex
    : findNearestSwatchIndex(palette, color);
}

/** Returns `point` following the swatch at `swatchIndex`, in `color`: that swatch, or its tint or shade. */
export function linkPoint(
  point: MeshPoint,
  swatchIndex: number,
  color: Color,
): MeshPoint {
  const linked = { ...point, color, swatchIndex };
  delete linked.custom;
  return linked;
}

/** Moves a point to a swatch and gives it exactly that swatch's colour. */
export function assignPointSwatch(
  project: Project,
  pointId: string,
  swatchIndex: number,
): Project {
  const swatch = project.palette[swatchIndex];
  const target = project.points.find(point => point.id === pointId);
  if (!swatch || !target) {
    return project;
  }
  const isAssigned =
    !target.custom &&
    getSwatchIndex(project.palette, target) === swatchIndex &&
    areColorsEqual(target.color, swatch);
  if (isAssigned) {
    return project;
  }
  const assigned = linkPoint(target, swatchIndex, getSwatchColor(swatch));
  return {
    ...project,
    points: project.points.map(point => (point === target ? assigned : point)),
  };
}

export function isPointLocked(palette: Swatch[], point: MeshPoint): boolean {
  return palette[getSwatchIndex(palette, point)]?.locked === true;
}

/** Returns `newSwatch`, as much lighter and more opaque as `color` is than `oldSwatch`. */
function followSwatch(color: Color, oldSwatch: Color, newSwatch: Color): Color {
  const offset = convertToOklab(color).l - convertToOklab(oldSwatch).l;
  const shade =
    offset === 0
      ? getSwatchColor(newSwatch)
      : createShade(newSwatch, convertToOklab(newSwatch).l + offset);
  return { ...shade, a: clamp(newSwatch.a + (color.a - oldSwatch.a), 0, 1) };
}

/**
 * Gives each swatch the colour at its index in `colors`. Every point keeps its
 * lightness offset from its swatch, in the swatch's hue. Custom points stay.
 */
export function recolorSwatches(project: Project, colors: Color[]): Project {
  const palette = project.palette.map((swatch, index) => {
    const color = colors[index] ?? swatch;
    return areColorsEqual(swatch, color)
      ? swatch
      : { ...swatch, ...getSwatchColor(color) };
  });
  if (palette.every((swatch, index) => swatch === project.palette[index])) {
    return project;
  }

  const points = project.points.map(point => {
    // The index is stored, because the nearest swatch changes with the palette.
    const swatchIndex = getSwatchIndex(project.palette, point);
    const oldSwatch = getItem(project.palette, swatchIndex);
    const newSwatch = getItem(palette, swatchIndex);
    const color =
      newSwatch === oldSwatch || point.custom
        ? point.color
        : followSwatch(point.color, oldSwatch, newSwatch);
    return { ...point, color, swatchIndex };
  });
  return { ...project, palette, points };
}
