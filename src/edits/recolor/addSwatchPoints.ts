import { convertToOklab } from '../../color/conversion';
import { getOklabDistance } from '../../color/distance';
import { areColorsEqual } from '../../color/equality';
import { createDistanceReader } from '../../composition/foldEdge';
import { getCompositionAspect } from '../../composition/framing';
import { POINT_COUNT_RANGE } from '../../document/limits';
import { getGridPositions } from '../../document/meshGrid';
import type { MeshPoint, Project, Swatch } from '../../document/types';
import { findMinBy } from '../../utils/aggregate';
import { getDistance, type Position } from '../../utils/geometry';
import { interpolateSamples } from '../interpolateSamples';
import { getSwatchColor } from '../swatches';
import { findColorGroups } from './colorGroups';
import { findGroundPoints } from './lightnessTargets';

const CANDIDATE_POSITIONS = getGridPositions(9, 9);
/** Points of different colours that are closer than this form a hard edge. */
const MIN_CLEARANCE = 0.13;
const CLEARANCE_WEIGHT = 4;
/** An extra colour on the ground would be a stain, however close it is. */
const GROUND_PENALTY = 1;

/** Returns a function that gives a position's side of every fold, and its distance from the nearest. */
function createRegionReader(project: Project) {
  const getDistances = createDistanceReader(
    project.folds,
    getCompositionAspect(project),
  );
  return (position: Position) => {
    const distances = getDistances(position);
    return {
      sides: distances.map(Math.sign).join(),
      foldDistance: Math.min(...distances.map(Math.abs)),
    };
  };
}

/**
 * Returns a position clear of `points` and the folds, off the ground of
 * `original`, where the picture is already close to `swatch`.
 */
function findSimilarPosition(
  original: Project,
  points: MeshPoint[],
  swatch: Swatch,
): Position {
  const getRegion = createRegionReader(original);
  const groundIds = findGroundPoints(findColorGroups(original)).map(
    point => point.id,
  );
  const oklab = convertToOklab(swatch);
  const samples = points.map(({ id, x, y, color }) => ({
    x,
    y,
    sides: getRegion({ x, y }).sides,
    value:
      getOklabDistance(convertToOklab(color), oklab) +
      (groundIds.includes(id) ? GROUND_PENALTY : 0),
  }));
  return findMinBy(CANDIDATE_POSITIONS, position => {
    const { sides, foldDistance } = getRegion(position);
    const neighbors = samples.filter(sample => sample.sides === sides);
    const distances = neighbors.map(sample => getDistance(sample, position));
    const clearance = Math.min(MIN_CLEARANCE, foldDistance, ...distances);
    return neighbors.length === 0
      ? Infinity
      : interpolateSamples(position, neighbors) - CLEARANCE_WEIGHT * clearance;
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
  original: Project,
  recoloredPoints: MeshPoint[],
  palette: Swatch[],
): MeshPoint[] {
  const points = [...recoloredPoints];
  palette.forEach((swatch, swatchIndex) => {
    const isUsed = points.some(point => areColorsEqual(point.color, swatch));
    if (swatch.locked || isUsed || points.length >= POINT_COUNT_RANGE.max) {
      return;
    }
    const position = findSimilarPosition(original, points, swatch);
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
