import { convertToOklab } from '../color/conversion';
import { getOklabDistance } from '../color/distance';
import {
  createHarmony,
  sampleHarmony,
  type Harmony,
  type HarmonyCoordinate,
} from '../color/harmony';
import { roundToHexPrecision } from '../color/hex';
import { convertFromOklch, convertOklchToOklab } from '../color/oklch';
import type { Project, Swatch } from '../document/types';
import type { Position } from '../utils/geometry';
import { findMinBy, sumBy } from '../utils/aggregate';
import { getItem } from '../utils/getItem';
import type { RandomSource } from '../utils/random';
import { getCentroid } from '../utils/vector';
import { recolorFill, recolorPoints } from './recolor/recolorDesign';
import { getSwatchIndex } from './swatches';

const HARMONY_CANDIDATE_COUNT = 10;
/** The mean OKLab distance below which a shuffle looks like the last palette. */
const MIN_MEAN_CHANGE = 0.1;
/** A flatter palette is widened to this span of OKLab lightness. */
const MIN_LIGHTNESS_SPAN = 0.16;

interface LocatedSwatch extends HarmonyCoordinate {
  swatch: Swatch;
}

/** Returns the centroid of each swatch's points, or the centre for an unused swatch. */
function getSwatchCentroids({ palette, points }: Project): Position[] {
  const swatchIndices = points.map(point => getSwatchIndex(palette, point));
  return palette.map((_swatch, swatchIndex) => {
    const members = points.filter(
      (_point, index) => swatchIndices[index] === swatchIndex,
    );
    return members.length === 0 ? { x: 0.5, y: 0.5 } : getCentroid(members);
  });
}

/** Replaces `values` by their ranks, spread evenly over 0–1. */
function normalizeByRank(values: number[]): number[] {
  const order = [...values.keys()].sort(
    (first, second) => getItem(values, first) - getItem(values, second),
  );
  return values.map((_value, index) =>
    values.length > 1 ? order.indexOf(index) / (values.length - 1) : 0.5,
  );
}

/**
 * Each swatch keeps its lightness, which is the composition. Hues follow that
 * order and a random direction, so that neighbouring points get related colours.
 */
function locateSwatches(
  palette: Swatch[],
  centroids: Position[],
  random: RandomSource,
): LocatedSwatch[] {
  const angle = random() * 2 * Math.PI;
  const sides = normalizeByRank(
    centroids.map(({ x, y }) => x * Math.cos(angle) + y * Math.sin(angle)),
  );
  const lightnesses = palette.map(swatch => convertToOklab(swatch).l);
  const tones = normalizeByRank(lightnesses);
  const span = Math.max(...lightnesses) - Math.min(...lightnesses);
  const missingSpan = Math.max(0, MIN_LIGHTNESS_SPAN - span);
  return palette.map((swatch, index) => ({
    swatch,
    lightness:
      getItem(lightnesses, index) + missingSpan * (getItem(tones, index) - 0.5),
    tone: getItem(tones, index),
    side: getItem(sides, index),
  }));
}

function measureMeanChange(
  harmony: Harmony,
  swatches: LocatedSwatch[],
): number {
  const totalChange = sumBy(swatches, located =>
    getOklabDistance(
      convertOklchToOklab(sampleHarmony(harmony, located)),
      convertToOklab(located.swatch),
    ),
  );
  return totalChange / Math.max(swatches.length, 1);
}

/** Lowest for a harmony that passes near the locked swatches and changes the others. */
function measurePenalty(harmony: Harmony, swatches: LocatedSwatch[]): number {
  const locked = swatches.filter(({ swatch }) => swatch.locked);
  const unlocked = swatches.filter(({ swatch }) => !swatch.locked);
  return (
    measureMeanChange(harmony, locked) +
    Math.max(0, MIN_MEAN_CHANGE - measureMeanChange(harmony, unlocked))
  );
}

/** Recolours the unlocked swatches and their points from a new harmony. */
export function shufflePalette(
  project: Project,
  random: RandomSource,
): Project {
  if (project.palette.every(swatch => swatch.locked)) {
    return project;
  }
  const centroids = getSwatchCentroids(project);
  const candidates = Array.from({ length: HARMONY_CANDIDATE_COUNT }, () => ({
    harmony: createHarmony(random),
    swatches: locateSwatches(project.palette, centroids, random),
  }));
  const { harmony, swatches } = findMinBy(candidates, candidate =>
    measurePenalty(candidate.harmony, candidate.swatches),
  );
  const palette = swatches.map(({ swatch, ...coordinate }) => {
    if (swatch.locked) {
      return swatch;
    }
    const oklch = sampleHarmony(harmony, coordinate);
    const color = convertFromOklch(oklch, swatch.space);
    return roundToHexPrecision({ ...color, a: swatch.a });
  });
  const points = recolorPoints(project, palette);
  return {
    ...project,
    palette,
    points,
    backgroundColor: recolorFill(project, points),
  };
}
