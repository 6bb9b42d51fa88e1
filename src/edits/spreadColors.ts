import { compareLightness } from '../color/distance';
import type { Color } from '../color/types';
import { SWATCH_COUNT_RANGE } from '../document/limits';
import type { MeshPoint, Project } from '../document/types';
import { getItem } from '../utils/getItem';
import { addPoint, canAddPoint, findWidestGap } from './meshPoints';
import { mergeWithLocked } from './recolor/recolorDesign';
import {
  getSwatchColor,
  getSwatchIndex,
  isPointLocked,
  linkPoint,
} from './swatches';

/** Returns up to `pointCount` new points in the widest gaps of the mesh. */
function createExtraPoints(project: Project, pointCount: number): MeshPoint[] {
  let extended = project;
  for (let index = 0; index < pointCount && canAddPoint(extended); index++) {
    extended = addPoint(extended, findWidestGap(extended));
  }
  return extended.points.slice(project.points.length);
}

/**
 * Replaces the unlocked swatches with `colors`, and gives each an equal share
 * of the points, adding points when there are too few. Dark points take dark colours.
 */
export function spreadColors(project: Project, colors: Color[]): Project {
  const palette = mergeWithLocked(project.palette, colors).slice(
    0,
    SWATCH_COUNT_RANGE.max,
  );
  const newSwatches = palette.filter(swatch => !swatch.locked);
  const unlockedPoints = project.points.filter(
    point => !isPointLocked(project.palette, point),
  );
  const extraPoints = createExtraPoints(
    project,
    newSwatches.length - unlockedPoints.length,
  );
  const targets = [...unlockedPoints, ...extraPoints].sort((first, second) =>
    compareLightness(first.color, second.color),
  );
  const sources = [...(newSwatches.length > 0 ? newSwatches : palette)].sort(
    compareLightness,
  );

  const points = [...project.points, ...extraPoints].map(point => {
    const rank = targets.indexOf(point);
    if (rank === -1) {
      const oldIndex = getSwatchIndex(project.palette, point);
      const lockedSwatch = getItem(project.palette, oldIndex);
      return { ...point, swatchIndex: palette.indexOf(lockedSwatch) };
    }
    const fraction = (rank + 0.5) / targets.length;
    const swatch = getItem(sources, Math.floor(fraction * sources.length));
    return linkPoint(point, palette.indexOf(swatch), getSwatchColor(swatch));
  });
  return { ...project, palette, points };
}
