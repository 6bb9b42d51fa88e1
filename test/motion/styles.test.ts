import { animatePoints } from '../../src/composition/animatePoints';
import { getSeededCenter } from '../../src/motion/seededValues';
import {
  createAnimatedProject,
  getDistance,
  sampleLoop,
} from '../support/motion';
import { createPoints } from '../support/projects';

const FRAME_COUNT = 360;
const SEEDS = [1, 2, 77];

/** Returns one point's distance from its resting position in every frame. */
function getOffsetLengths(design, pointIndex) {
  return sampleLoop(design, FRAME_COUNT).map(points =>
    getDistance(points[pointIndex], design.points[pointIndex]),
  );
}

function getFirstPeakPhase(design, pointIndex) {
  const lengths = getOffsetLengths(design, pointIndex);
  return (
    lengths.findIndex((length, index) => length > lengths[index + 1]) /
    FRAME_COUNT
  );
}

describe.each(SEEDS)('seed %i', seed => {
  const center = getSeededCenter(seed);

  test('drift keeps no two points in step', () => {
    const design = createAnimatedProject({ style: 'drift', seed });
    const series = design.points.map((_, index) =>
      getOffsetLengths(design, index),
    );
    const pairDifferences = series.flatMap((first, firstIndex) =>
      series
        .slice(firstIndex + 1)
        .map(second =>
          Math.max(
            ...first.map((length, frame) => Math.abs(length - second[frame])),
          ),
        ),
    );
    expect(Math.min(...pairDifferences)).toBeGreaterThan(0.01);
  });

  test('drift never brings a point to a stop', () => {
    const frames = sampleLoop(
      createAnimatedProject({ style: 'drift', seed }),
      FRAME_COUNT,
    );
    const steps = frames
      .slice(1)
      .flatMap((points, frame) =>
        points.map((point, index) => getDistance(point, frames[frame][index])),
      );
    expect(Math.min(...steps) / Math.max(...steps)).toBeGreaterThan(0.2);
  });

  test('swirl stays round on a 21:9 canvas', () => {
    const design = createAnimatedProject(
      { style: 'swirl', seed },
      { aspectRatio: '21:9' },
    );
    const getRadius = ({ x, y }) =>
      Math.hypot((x - center.x) * 21, (y - center.y) * 9);

    expect(animatePoints(design, 1.5).map(getRadius)).toEqual(
      design.points.map(point => expect.closeTo(getRadius(point), 9)),
    );
  });

  test('swirl turns an inner point before an outer one', () => {
    const points = createPoints([
      [center.x + 0.15, center.y, '#808080'],
      [1, 1, '#808080'],
    ]);
    const design = createAnimatedProject({ style: 'swirl', seed }, { points });
    expect(
      getFirstPeakPhase(design, 1) - getFirstPeakPhase(design, 0),
    ).toBeGreaterThan(0.1);
  });

  test('pulse moves every point outwards, then every point inwards', () => {
    const design = createAnimatedProject({ style: 'pulse', seed });
    const getRadialOffsets = timeSec =>
      animatePoints(design, timeSec).map(
        (point, index) =>
          getDistance(point, center) -
          getDistance(design.points[index], center),
      );

    expect(Math.min(...getRadialOffsets(1.5))).toBeGreaterThan(0);
    expect(Math.max(...getRadialOffsets(4.5))).toBeLessThan(0);
  });
});

test('swirl follows the shape of the frame when it differs from the design', () => {
  const design = createAnimatedProject(
    { style: 'swirl' },
    { aspectRatio: '1:1' },
  );
  expect(animatePoints(design, 1.5, 21 / 9)).toEqual(
    animatePoints({ ...design, aspectRatio: '21:9' }, 1.5),
  );
});
