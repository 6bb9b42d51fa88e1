import { convertToOklab } from '../../color/conversion';
import { getOklabDistance } from '../../color/distance';
import { areColorsEqual } from '../../color/equality';
import { POINT_COUNT_RANGE } from '../../document/limits';
import { getGridPositions } from '../../document/meshGrid';
import type { MeshPoint, Swatch } from '../../document/types';
import { findMinBy } from '../../utils/aggregate';
import { getDistance, type Position } from '../../utils/geometry';
import { getSwatchColor } from '../swatches';
import { interpolateSamples } from './interpolateSamples';

const CANDIDATE_POSITIONS = getGridPositions(9, 9);
/** Points of different colours that are closer than this form a hard edge. */
const MIN_CLEARANCE = 0.1;
const CLEARANCE_WEIGHT = 2;

/** Returns a position clear of `points` where the picture is already close to `swatch`. */
function findSimilarPosition(points: MeshPoint[], swatch: Swatch): Position {
  const oklab = convertToOklab(swatch);
  const differences = points.map(({ x, y, color }) => ({
    x,
    y,
    value: getOklabDistance(convertToOklab(color), oklab),
  }));
  return findMinBy(CANDIDATE_POSITIONS, position => {
    const distances = points.map(point => getDistance(point, position));
    const clearance = Math.min(MIN_CLEARANCE, ...distances);
    return (
      interpolateSamples(position, differences) - CLEARANCE_WEIGHT * clearance
    );
  });
}

/** A random id would make equal recolourings differ, and miss the thumbnail cache. */
function findUnusedId(points: MeshPoint[]): string {
  const ids = new Set(points.map(point => point.id));
  let suffix = points.length;
  while (ids.has(`point-${suffix}`)) {
    suffix++;
  }
  return `point-${suffix}`;
}

/** Adds a point for each unlocked swatch that no point has exactly, up to the mesh's limit. */
export function addSwatchPoints(
  initialPoints: MeshPoint[],
  palette: Swatch[],
): MeshPoint[] {
  const points = [...initialPoints];
  palette.forEach((swatch, swatchIndex) => {
    const isUsed = points.some(point => areColorsEqual(point.color, swatch));
    if (swatch.locked || isUsed || points.length >= POINT_COUNT_RANGE.max) {
      return;
    }
    const position = findSimilarPosition(points, swatch);
    const nearest = findMinBy(points, point => getDistance(point, position));
    points.push({
      id: findUnusedId(points),
      ...position,
      color: getSwatchColor(swatch),
      influence: nearest.influence,
      swatchIndex,
    });
  });
  return points;
}
