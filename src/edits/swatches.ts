import { convertToOklab } from '../color/conversion';
import { areColorsEqual } from '../color/equality';
import type { Color, MeshPoint, Project, Swatch } from '../document/types';

/** Returns the colour of `swatch`, without its lock. */
export function getSwatchColor({ r, g, b, a, space }: Swatch): Color {
  return { r, g, b, a, space };
}

/** Measures in OKLab. The lowest index wins a tie. */
export function findNearestSwatchIndex(palette: Color[], color: Color): number {
  const target = convertToOklab(color);
  const distances = palette.map(swatch => {
    const { l, a, b } = convertToOklab(swatch);
    return Math.hypot(l - target.l, a - target.a, b - target.b);
  });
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
