import { MOTION_STYLES } from '../../src/motion/registry';
import { getSeededCenter } from '../../src/motion/seededValues';
import { createAnimatedProject } from '../support/motion';
import { assertForDesigns } from './support/designArbitrary';
import {
  getMaxDistance,
  listCanvasPositions,
  listPhases,
  mapToFractions,
  movePositions,
} from './support/loop';

const getAmplitude = ({ motion }) => (motion.intensity / 100) * 0.15;

/** Returns the longest offset of `positions` in a loop, in fractions of the canvas. */
function getMaxOffset(design, positions) {
  return Math.max(
    ...listPhases(24).map(phase =>
      getMaxDistance(
        mapToFractions(design, movePositions(design, phase, positions)),
        mapToFractions(design, positions),
      ),
    ),
  );
}

/** Returns the greatest change of a point's velocity at `phase`, in compositions per loop. */
function getVelocityJump(design, phase) {
  const step = 1e-6;
  const before = movePositions(design, phase - step);
  const extrapolated = movePositions(design, phase).map(({ x, y }, index) => ({
    x: 2 * x - before[index].x,
    y: 2 * y - before[index].y,
  }));
  return (
    getMaxDistance(extrapolated, movePositions(design, phase + step)) / step
  );
}

describe.each(MOTION_STYLES)('%s', style => {
  test('the first and last frames are the resting design', () => {
    assertForDesigns(style, design => {
      expect(movePositions(design, 0)).toEqual(design.points);
      expect(movePositions(design, 1)).toEqual(design.points);
    });
  });

  test('the third loop repeats the first', () => {
    assertForDesigns(style, (design, phase) => {
      const first = movePositions(design, phase);
      const third = movePositions(design, phase + 2);
      expect(getMaxDistance(first, third)).toBeLessThan(1e-9);
    });
  });

  test('position is continuous across the seam', () => {
    assertForDesigns(style, design => {
      const last = movePositions(design, 1 - 1e-6);
      expect(getMaxDistance(last, design.points)).toBeLessThan(1e-5);
    });
  });

  test('velocity is continuous across the seam', () => {
    assertForDesigns(style, design => {
      expect(getVelocityJump(design, 1)).toBeLessThan(1e-3);
    });
  });

  test('no offset exceeds intensity / 100 × 0.15 of the canvas', () => {
    assertForDesigns(style, design => {
      expect(getMaxOffset(design, design.points)).toBeLessThan(
        getAmplitude(design) + 1e-12,
      );
    });
  });

  test('the largest offset reaches intensity / 100 × 0.15 of the canvas', () => {
    assertForDesigns(style, ({ motion, aspectRatio }) => {
      const design = createAnimatedProject(motion, { aspectRatio });
      const center = getSeededCenter(motion.seed);
      const edgePositions = [0, 1].flatMap(edge => [
        { ...center, x: edge },
        { ...center, y: edge },
      ]);
      expect(
        getMaxOffset(design, [
          ...listCanvasPositions(design, 7),
          ...edgePositions,
        ]),
      ).toBeGreaterThan(0.97 * getAmplitude(design));
    });
  });

  test('a pinned point stays still', () => {
    assertForDesigns(style, (design, phase) => {
      const pinnedPoints = design.points.filter(point => point.pinned);
      const moved = movePositions(design, phase, pinnedPoints);
      expect(getMaxDistance(moved, pinnedPoints)).toBeLessThan(1e-9);
    });
  });

  test('the neighbours of a pinned point keep moving', () => {
    const project = createAnimatedProject({ style });
    const points = project.points.map((point, index) => ({
      ...point,
      pinned: index === 4,
    }));
    const offsets = points
      .filter(point => !point.pinned)
      .map(point => getMaxOffset({ ...project, points }, [point]));
    expect(Math.min(...offsets)).toBeGreaterThan(0.06);
  });

  test('intensity 0 is the still', () => {
    const design = createAnimatedProject({ style, intensity: 0 });
    expect(movePositions(design, 0.2)).toBe(design.points);
  });

  test('disabled motion is the still', () => {
    const design = createAnimatedProject({ style, enabled: false });
    expect(movePositions(design, 0.2)).toBe(design.points);
  });

  test('a corner point crosses the edge instead of sticking to it', () => {
    const design = createAnimatedProject({ style });
    const coordinates = listPhases(24)
      .flatMap(phase => movePositions(design, phase, [{ x: 0, y: 0 }]))
      .flatMap(({ x, y }) => [x, y]);
    expect(Math.min(...coordinates)).toBeLessThan(-0.05);
  });

  test('point ids do not affect the motion', () => {
    const first = createAnimatedProject({ style });
    const second = createAnimatedProject({ style });
    expect(first.points[0].id).not.toBe(second.points[0].id);
    expect(movePositions(first, 0.2)).toEqual(movePositions(second, 0.2));
  });

  test('another seed gives other paths', () => {
    const first = movePositions(createAnimatedProject({ style, seed: 1 }), 0.2);
    const second = movePositions(
      createAnimatedProject({ style, seed: 2 }),
      0.2,
    );
    expect(getMaxDistance(first, second)).toBeGreaterThan(0.02);
  });
});
