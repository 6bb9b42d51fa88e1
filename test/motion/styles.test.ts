import { getSeededCenter } from '../../src/motion/seededValues';
import { getDistance } from '../../src/utils/geometry';
import { getAngle } from '../../src/utils/vector';
import { createRing } from '../support/folds';
import { createAnimatedProject } from '../support/motion';
import { listPhases, movePositions } from './support/loop';

const PHASES = listPhases(120);

function getFirstPeakPhase(design, position) {
  const lengths = PHASES.map(phase =>
    getDistance(movePositions(design, phase, [position])[0], position),
  );
  return PHASES[
    lengths.findIndex((length, index) => length > lengths[index + 1])
  ];
}

describe.each([1, 2, 77])('seed %i', seed => {
  const center = getSeededCenter(seed);
  const createSquareDesign = (style, folds = []) =>
    createAnimatedProject({ style, seed }, { aspectRatio: '1:1', folds });

  test.each([
    ['horizontal', fraction => ({ x: fraction, y: 0.5 }), 'y'],
    ['vertical', fraction => ({ x: 0.5, y: fraction }), 'x'],
  ])('drift bends a %s line', (_, getPosition, axis) => {
    const line = [0, 0.5, 1].map(getPosition);
    const sags = PHASES.map(phase => {
      const [start, middle, end] = movePositions(
        createSquareDesign('drift'),
        phase,
        line,
      );
      return Math.abs(middle[axis] - (start[axis] + end[axis]) / 2);
    });
    expect(Math.max(...sags)).toBeGreaterThan(0.05);
  });

  test('drift never brings the picture to a stop', () => {
    const design = createSquareDesign('drift');
    const frames = PHASES.map(phase => movePositions(design, phase));
    const steps = frames
      .slice(1)
      .map((points, frameIndex) =>
        points.reduce(
          (sum, point, index) =>
            sum + getDistance(point, frames[frameIndex][index]),
          0,
        ),
      );
    expect(Math.min(...steps) / Math.max(...steps)).toBeGreaterThan(0.4);
  });

  test('swirl stays round on a 21:9 canvas', () => {
    const design = createAnimatedProject(
      { style: 'swirl', seed },
      { aspectRatio: '21:9' },
    );
    const getRadius = ({ x, y }) =>
      Math.hypot((x - center.x) * 21, (y - center.y) * 9);

    expect(movePositions(design, 0.25).map(getRadius)).toEqual(
      design.points.map(point => expect.closeTo(getRadius(point), 9)),
    );
  });

  test('swirl turns an inner point before an outer one', () => {
    const design = createSquareDesign('swirl');
    const innerPhase = getFirstPeakPhase(design, {
      x: center.x + 0.15,
      y: center.y,
    });
    const outerPhase = getFirstPeakPhase(design, {
      x: center.x + 0.7,
      y: center.y,
    });
    expect(outerPhase - innerPhase).toBeGreaterThan(0.05);
  });

  test('swirl turns the middle through more than 60°', () => {
    const design = createSquareDesign('swirl');
    const angles = PHASES.flatMap(phase =>
      movePositions(design, phase, [{ x: center.x + 0.15, y: center.y }]),
    ).map(position => getAngle(center, position));
    expect(Math.max(...angles) - Math.min(...angles)).toBeGreaterThan(
      Math.PI / 3,
    );
  });

  test('pulse moves every point outwards, then every point inwards', () => {
    const design = createSquareDesign('pulse');
    const getRadialOffsets = phase =>
      movePositions(design, phase).map(
        (point, index) =>
          getDistance(point, center) -
          getDistance(design.points[index], center),
      );

    expect(Math.min(...getRadialOffsets(0.25))).toBeGreaterThan(0);
    expect(Math.max(...getRadialOffsets(0.75))).toBeLessThan(0);
  });

  function getOrbTravel(style) {
    const ring = createRing([0.35, 0.6], 0.2);
    const [moved] = movePositions(createSquareDesign(style, [ring]), 0.25, [
      ring.center,
    ]);
    return getDistance(moved, ring.center);
  }

  test('pulse is centred on an orb', () => {
    expect(getOrbTravel('pulse')).toBeLessThan(0.01);
  });

  test('swirl swings an orb', () => {
    expect(getOrbTravel('swirl')).toBeGreaterThan(0.06);
  });
});
