import { areColorsEqual } from '../../color/equality';
import {
  convertToOklch,
  getChromaticDistance,
  type Oklch,
} from '../../color/oklch';
import type { Color } from '../../color/types';
import { createDistanceReader } from '../../composition/foldEdge';
import { getCompositionAspect } from '../../composition/framing';
import { getGridPositions } from '../../document/meshGrid';
import type { Design, MeshPoint } from '../../document/types';
import { findMinBy, sumBy } from '../../utils/aggregate';
import { getDistance, type Position } from '../../utils/geometry';
import { getItem } from '../../utils/getItem';
import { getCentroid } from '../../utils/vector';
import { getSwatchIndex } from '../swatches';

const AREA_SAMPLE_POSITIONS = getGridPositions(7, 7);
/** Points of one swatch that span more OKLab lightness than this form separate groups. */
const MAX_GROUP_LIGHTNESS_SPAN = 0.2;
/** Groups within this OKLab distance draw one shape, such as a ring, so they are merged. */
const MERGE_DISTANCE = 0.055;

/** The points that have exactly one colour. */
export interface Tone extends Oklch {
  color: Color;
  /** That of the first of `points`. */
  swatchIndex: number;
  points: MeshPoint[];
  centroid: Position;
  /** Estimated fraction of the composition that the points colour. */
  area: number;
}

/** The tones that read as one colour: those of one swatch, or of look-alike swatches. */
export interface ColorGroup {
  tones: Tone[];
  /** The tone that represents the group: the swatch itself where a point has it. */
  keyTone: Tone;
  area: number;
}

/**
 * Counts the samples nearest to each point, plus one so that no area is zero. A
 * sample prefers the points on its own side of every fold.
 */
function estimateAreas(design: Design): Map<MeshPoint, number> {
  const { points, folds } = design;
  const getDistances = createDistanceReader(
    folds,
    getCompositionAspect(design),
  );
  // One balanced ternary digit for each fold.
  const getSides = (position: Position) =>
    getDistances(position).reduce(
      (sides, distance) => 3 * sides + Math.sign(distance),
      0,
    );
  const pointSides = points.map(getSides);
  const sampleArea = 1 / (AREA_SAMPLE_POSITIONS.length + points.length);
  const areas = new Map(points.map(point => [point, sampleArea]));
  for (const position of AREA_SAMPLE_POSITIONS) {
    const sides = getSides(position);
    const visiblePoints = points.filter(
      (_, index) => pointSides[index] === sides,
    );
    const nearest = findMinBy(
      visiblePoints.length > 0 ? visiblePoints : points,
      point => getDistance(point, position),
    );
    areas.set(nearest, (areas.get(nearest) ?? 0) + sampleArea);
  }
  return areas;
}

/** Returns the tones of `points`, from dark to light. */
function findTones(design: Design, points: MeshPoint[]): Tone[] {
  const areas = estimateAreas(design);
  const tones: Tone[] = [];
  for (const firstPoint of points) {
    const { color } = firstPoint;
    if (tones.some(tone => areColorsEqual(tone.color, color))) {
      continue;
    }
    const members = points.filter(point => areColorsEqual(point.color, color));
    tones.push({
      ...convertToOklch(color),
      color,
      swatchIndex: getSwatchIndex(design.palette, firstPoint),
      points: members,
      centroid: getCentroid(members),
      area: sumBy(members, point => areas.get(point) ?? 0),
    });
  }
  return tones.sort((first, second) => first.lightness - second.lightness);
}

/** Splits sorted `tones` at their widest gaps until each part is narrow enough. */
function splitByLightness(tones: Tone[]): Tone[][] {
  const gaps = tones
    .slice(1)
    .map((tone, index) => tone.lightness - getItem(tones, index).lightness);
  if (sumBy(gaps, gap => gap) <= MAX_GROUP_LIGHTNESS_SPAN) {
    return tones.length > 0 ? [tones] : [];
  }
  const splitIndex = gaps.indexOf(Math.max(...gaps)) + 1;
  return [tones.slice(0, splitIndex), tones.slice(splitIndex)].flatMap(
    splitByLightness,
  );
}

/** Merges each group into a larger one that looks alike. */
function mergeSimilarGroups(groups: ColorGroup[]): ColorGroup[] {
  const merged: ColorGroup[] = [];
  for (const group of [...groups].sort(
    (first, second) => second.area - first.area,
  )) {
    const similar = merged.find(
      ({ keyTone }) =>
        Math.hypot(
          keyTone.lightness - group.keyTone.lightness,
          getChromaticDistance(keyTone, group.keyTone),
        ) < MERGE_DISTANCE,
    );
    if (similar) {
      similar.tones = [...similar.tones, ...group.tones];
      similar.area += group.area;
    } else {
      merged.push({ ...group });
    }
  }
  return merged;
}

/** Groups `points`, all of the design's by default. Returns the groups from dark to light. */
export function findColorGroups(
  design: Design,
  points = design.points,
): ColorGroup[] {
  const allTones = findTones(design, points);
  const groups = design.palette.flatMap((swatch, swatchIndex) => {
    const { lightness } = convertToOklch(swatch);
    const swatchTones = allTones.filter(
      tone => tone.swatchIndex === swatchIndex,
    );
    return splitByLightness(swatchTones).map(tones => ({
      tones,
      keyTone: findMinBy(tones, tone => Math.abs(tone.lightness - lightness)),
      area: sumBy(tones, tone => tone.area),
    }));
  });
  return mergeSimilarGroups(groups).sort(
    (first, second) => first.keyTone.lightness - second.keyTone.lightness,
  );
}

/** Returns the area-weighted mean OKLab lightness of all of a design's `groups`. */
export function getMeanLightness(groups: ColorGroup[]): number {
  return sumBy(
    groups.flatMap(group => group.tones),
    tone => tone.area * tone.lightness,
  );
}
