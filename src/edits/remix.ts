import { convertToOklab, type OklabColor } from '../color/conversion';
import { getOklabDistance } from '../color/distance';
import type { MeshPoint, Project } from '../document/types';
import { getItem } from '../utils/getItem';
import type { RandomSource } from '../utils/random';
import { shuffleItems } from '../utils/sampling';
import { getSwatchIndex, isPointLocked, linkPoint } from './swatches';

/** A remix changes at least this fraction of what its strongest rotation would. */
const MIN_CHANGE_FRACTION = 0.5;

interface MeasuredPoint {
  point: MeshPoint;
  oklab: OklabColor;
}

/** Sums the colour changes when each of `targets` takes the source at its index. */
function measureChange(
  targets: MeasuredPoint[],
  sources: MeasuredPoint[],
): number {
  return targets.reduce((total, { oklab }, index) => {
    const source = getItem(sources, index).oklab;
    const alphaChange = Math.abs(oklab.alpha - source.alpha);
    return total + getOklabDistance(oklab, source) + alphaChange;
  }, 0);
}

/**
 * Permutes the colours of `movablePoints`. A random order can leave the
 * picture as it was, so its first rotation with a clear change is used.
 */
function permuteColors(
  project: Project,
  movablePoints: MeshPoint[],
  random: RandomSource,
): Project {
  const targets = movablePoints.map(point => ({
    point,
    oklab: convertToOklab(point.color),
  }));
  const shuffled = shuffleItems(targets, random);
  const rotations = shuffled.map((_, offset) => {
    const sources = [...shuffled.slice(offset), ...shuffled.slice(0, offset)];
    return { sources, change: measureChange(targets, sources) };
  });
  const maxChange = Math.max(...rotations.map(({ change }) => change));
  const rotation = rotations.find(
    ({ change }) => change > maxChange * MIN_CHANGE_FRACTION,
  );
  if (!rotation) {
    return project;
  }

  const sourceByTarget = new Map(
    targets.map(({ point }, index) => [
      point,
      getItem(rotation.sources, index).point,
    ]),
  );
  const points = project.points.map(point => {
    const source = sourceByTarget.get(point);
    if (!source) {
      return point;
    }
    const linked = linkPoint(
      point,
      getSwatchIndex(project.palette, source),
      source.color,
    );
    return source.custom ? { ...linked, custom: true } : linked;
  });
  return { ...project, points };
}

/**
 * Permutes the colours of the unlocked points. Where locks leave nothing to
 * permute, every point takes part, since no swatch changes either way.
 */
export function createRemix(project: Project, random: RandomSource): Project {
  const unlockedPoints = project.points.filter(
    point => !isPointLocked(project.palette, point),
  );
  const remix = permuteColors(project, unlockedPoints, random);
  return remix === project
    ? permuteColors(project, project.points, random)
    : remix;
}
