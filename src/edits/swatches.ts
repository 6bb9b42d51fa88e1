import { convertFromOklab, convertToOklab } from '../color/conversion';
import { getColorDistance } from '../color/distance';
import { areColorsEqual } from '../color/equality';
import type { Color } from '../color/types';
import type { MeshPoint, Project, Swatch } from '../document/types';
import { getItem } from '../utils/getItem';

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
    getSwatchIndex(project.palette, target) === swatchIndex &&
    areColorsEqual(target.color, swatch);
  if (isAssigned) {
    return project;
  }
  const assigned = { ...target, color: getSwatchColor(swatch), swatchIndex };
  return {
    ...project,
    points: project.points.map(point => (point === target ? assigned : point)),
  };
}

export function isPointLocked(palette: Swatch[], point: MeshPoint): boolean {
  return palette[getSwatchIndex(palette, point)]?.locked === true;
}

/** Moves `color` in OKLab by the difference from `oldSwatch` to `newSwatch`. */
function followSwatch(color: Color, oldSwatch: Color, newSwatch: Color): Color {
  if (areColorsEqual(color, oldSwatch)) {
    return getSwatchColor(newSwatch);
  }
  const current = convertToOklab(color);
  const start = convertToOklab(oldSwatch);
  const end = convertToOklab(newSwatch);
  return convertFromOklab(
    {
      l: current.l + end.l - start.l,
      a: current.a + end.a - start.a,
      b: current.b + end.b - start.b,
      alpha: current.alpha + end.alpha - start.alpha,
    },
    color.space === 'p3' ? 'p3' : newSwatch.space,
  );
}

/**
 * Gives each swatch the colour at its index in `colors`. Every point keeps its
 * offset from its swatch.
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
      newSwatch === oldSwatch
        ? point.color
        : followSwatch(point.color, oldSwatch, newSwatch);
    return { ...point, color, swatchIndex };
  });
  return { ...project, palette, points };
}
