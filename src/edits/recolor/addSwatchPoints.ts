import { areColorsEqual } from '../../color/equality';
import { POINT_COUNT_RANGE } from '../../document/limits';
import type { MeshPoint, Project, Swatch } from '../../document/types';
import { getSwatchColor } from '../swatches';
import { createPointPlacer } from './pointPlacer';

/** A random id would make equal recolourings differ, and miss the thumbnail cache. */
function findUnusedId(points: MeshPoint[]): string {
  const ids = new Set(points.map(point => point.id));
  let suffix = points.length;
  while (ids.has(`point-${suffix}`)) {
    suffix++;
  }
  return `point-${suffix}`;
}

/** Of several equal swatches, returns only the first. */
function listMissingSwatches(points: MeshPoint[], palette: Swatch[]): Swatch[] {
  const unlocked = palette.filter(swatch => !swatch.locked);
  const pointColors = points.map(point => point.color);
  return unlocked.filter(
    (swatch, index) =>
      ![...pointColors, ...unlocked.slice(0, index)].some(color =>
        areColorsEqual(color, swatch),
      ),
  );
}

/** Adds a point for each unlocked swatch that no point has exactly, up to the mesh's limit. */
export function addSwatchPoints(
  original: Project,
  recoloredPoints: MeshPoint[],
  palette: Swatch[],
): MeshPoint[] {
  const missingSwatches = listMissingSwatches(recoloredPoints, palette).slice(
    0,
    POINT_COUNT_RANGE.max - recoloredPoints.length,
  );
  if (missingSwatches.length === 0) {
    return recoloredPoints;
  }
  const placePoint = createPointPlacer(original, recoloredPoints);
  const addedPoints: MeshPoint[] = [];
  for (const swatch of missingSwatches) {
    addedPoints.push({
      id: findUnusedId([...recoloredPoints, ...addedPoints]),
      ...placePoint(swatch, addedPoints),
      color: getSwatchColor(swatch),
      swatchIndex: palette.indexOf(swatch),
    });
  }
  return [...recoloredPoints, ...addedPoints];
}
