import { getFrameTransform } from '../../composition/framing';
import { convertToOklab, type OklabColor } from '../../color/conversion';
import { getOklabDistance } from '../../color/distance';
import { ASPECT_RATIO_VALUES } from '../../document/aspectRatio';
import { getGridPositions } from '../../document/meshGrid';
import type { Design } from '../../document/types';
import { applyTransform, invertTransform } from '../../utils/affineTransform';
import { findMinBy, sumBy } from '../../utils/aggregate';
import { getDistance } from '../../utils/geometry';
import { getItem } from '../../utils/getItem';

const CELL_POSITIONS = getGridPositions(5, 5);

/** A coarse estimate of a design's picture: the nearest point's colour in each cell of the canvas. */
export type LayoutSketch = OklabColor[];

export function createSketch(design: Design): LayoutSketch {
  const width = ASPECT_RATIO_VALUES[design.aspectRatio];
  const transform = invertTransform(
    getFrameTransform(design, { width, height: 1 }),
  );
  const points = design.points.map(({ x, y, color }) => ({
    x,
    y,
    oklab: convertToOklab(color),
  }));
  return CELL_POSITIONS.map(({ x, y }) => {
    const position = applyTransform(transform, { x: x * width, y });
    return findMinBy(points, point => getDistance(point, position)).oklab;
  });
}

export function getMeanColor(colors: OklabColor[]): OklabColor {
  const getMean = (channel: keyof OklabColor) =>
    sumBy(colors, color => color[channel]) / colors.length;
  return { l: getMean('l'), a: getMean('a'), b: getMean('b'), alpha: 1 };
}

/** Returns the mean OKLab distance of the cells from their mean colour. */
export function measureContrast(sketch: LayoutSketch): number {
  const mean = getMeanColor(sketch);
  return sumBy(sketch, color => getOklabDistance(color, mean)) / sketch.length;
}

/** Returns the total OKLab distance between corresponding cells. */
export function measureDifference(
  first: LayoutSketch,
  second: LayoutSketch,
): number {
  return first.reduce(
    (total, color, index) =>
      total + getOklabDistance(color, getItem(second, index)),
    0,
  );
}
