import { convertToOklab } from '../../color/conversion';
import { getOklabDistance } from '../../color/distance';
import { mapToCanvas } from '../../composition/framing';
import { ASPECT_RATIO_VALUES } from '../../document/aspectRatio';
import { FRAME_OFFSET_RANGE } from '../../document/limits';
import type { Project } from '../../document/types';
import { sumBy } from '../../utils/aggregate';
import type { Position } from '../../utils/geometry';
import { clamp } from '../../utils/math';
import type { RandomSource } from '../../utils/random';
import { sampleItem, sampleRange } from '../../utils/sampling';
import { displacePoints } from '../displacement';
import { getMeanColor } from './layoutSketch';

/** `inset` is how far the subject sits from the canvas's edge, as a fraction of the canvas. */
const FRAMINGS = {
  whole: { scale: { min: 1, max: 1.15 }, inset: { min: 0.42, max: 0.5 } },
  offCenter: { scale: { min: 1.1, max: 1.4 }, inset: { min: 0.28, max: 0.36 } },
  closeUp: { scale: { min: 1.6, max: 2.1 }, inset: { min: 0.25, max: 0.5 } },
  /** Leaves most of the canvas calm, for text. */
  edge: { scale: { min: 1.3, max: 1.7 }, inset: { min: 0.1, max: 0.2 } },
};
/** From the centre toward each side and corner. */
const DIRECTIONS = [-1, 0, 1]
  .flatMap(x => [-1, 0, 1].map(y => ({ x, y })))
  .filter(({ x, y }) => x !== 0 || y !== 0);
const QUARTER_TURNS = [0, 0, 180, 180, 90, -90];
const TILTS = [0, 0, -18, 18, -35, 35];
const WAVE_AMPLITUDE = 0.15;
const WAVE_LENGTH_RANGE = { min: 1.3, max: 2.2 };

/** Returns the centroid of the points, weighted toward those whose colour stands out. */
function findSubject({ points }: Project): Position {
  const mean = getMeanColor(points.map(point => convertToOklab(point.color)));
  const samples = points.map(({ x, y, color }) => ({
    x,
    y,
    weight: getOklabDistance(convertToOklab(color), mean) ** 2 + Number.EPSILON,
  }));
  const weightSum = sumBy(samples, ({ weight }) => weight);
  return {
    x: sumBy(samples, ({ x, weight }) => x * weight) / weightSum,
    y: sumBy(samples, ({ y, weight }) => y * weight) / weightSum,
  };
}

/** Bends the points and folds along one long wave per axis, which keeps neighbours together. */
function rearrangeDesign(project: Project, random: RandomSource): Project {
  // Strong flow draws edges that stay behind when the points leave them.
  const amplitude = WAVE_AMPLITUDE * (1 - project.flow ** 2);
  const createWave = () => {
    const length = sampleRange(WAVE_LENGTH_RANGE, random);
    const phase = random();
    return (coordinate: number) =>
      amplitude * Math.sin(2 * Math.PI * (coordinate / length + phase));
  };
  const getShiftX = createWave();
  const getShiftY = createWave();
  return displacePoints(
    project,
    project.points.map(({ x, y }) => ({ x: getShiftX(y), y: getShiftY(x) })),
  );
}

/** Replaces the person's framing, so that a layout of a layout does not zoom in further. */
function reframeDesign(project: Project, random: RandomSource): Project {
  const framing = sampleItem(Object.values(FRAMINGS), random);
  const frame = {
    ...project.frame,
    offsetX: 0,
    offsetY: 0,
    scale: sampleRange(framing.scale, random),
    rotation: sampleItem(QUARTER_TURNS, random) + sampleItem(TILTS, random),
    mirrored: random() < 0.5,
  };
  const width = ASPECT_RATIO_VALUES[project.aspectRatio];
  const subject = mapToCanvas(
    { ...project, frame },
    { width, height: 1 },
    findSubject(project),
  );
  const direction = sampleItem(DIRECTIONS, random);
  const distance = 0.5 - sampleRange(framing.inset, random);
  const getOffset = (sign: number, coordinate: number) =>
    clamp(
      0.5 + sign * distance - coordinate,
      FRAME_OFFSET_RANGE.min,
      FRAME_OFFSET_RANGE.max,
    );
  const offsetX = getOffset(direction.x, subject.x / width);
  const offsetY = getOffset(direction.y, subject.y);
  return { ...project, frame: { ...frame, offsetX, offsetY } };
}

/** Reframes the composition, and half of the time rearranges it too. No colour changes. */
export function createLayout(project: Project, random: RandomSource): Project {
  const arranged = random() < 0.5 ? rearrangeDesign(project, random) : project;
  return reframeDesign(arranged, random);
}
