import fc from 'fast-check';
import { animatePoints } from '../../src/composition/animatePoints';
import { ASPECT_RATIOS } from '../../src/document/aspectRatio';
import { MOTION_STYLES } from '../../src/motion/registry';
import {
  createAnimatedProject,
  getDistance,
  sampleLoop,
} from '../support/motion';
import { createPoints } from '../support/projects';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 40 };

const unitArbitrary = fc
  .integer({ min: 0, max: 1000 })
  .map(value => value / 1000);
const pointsArbitrary = fc
  .array(fc.tuple(unitArbitrary, unitArbitrary, fc.constant('#808080')), {
    minLength: 4,
    maxLength: 36,
  })
  .map(createPoints);

function getLargestOffset(design) {
  return Math.max(
    ...sampleLoop(design, 60).flatMap(points =>
      points.map((point, index) => getDistance(point, design.points[index])),
    ),
  );
}

/** Returns each point's velocity, in canvases per loop, between two phases. */
function getVelocities(design, startPhase, endPhase) {
  const { durationSec } = design.motion;
  const start = animatePoints(design, startPhase * durationSec);
  return animatePoints(design, endPhase * durationSec).map((end, index) => ({
    x: (end.x - start[index].x) / (endPhase - startPhase),
    y: (end.y - start[index].y) / (endPhase - startPhase),
  }));
}

function getLargestDifference(firstPositions, secondPositions) {
  return Math.max(
    ...firstPositions.map((first, index) =>
      getDistance(first, secondPositions[index]),
    ),
  );
}

describe.each(MOTION_STYLES)('%s', style => {
  const motionArbitrary = fc.record({
    style: fc.constant(style),
    seed: fc.maxSafeInteger(),
    intensity: fc.integer({ min: 1, max: 100 }),
    durationSec: fc.double({ min: 2, max: 30, noNaN: true }),
  });
  const designArbitrary = fc
    .tuple(motionArbitrary, pointsArbitrary, fc.constantFrom(...ASPECT_RATIOS))
    .map(([motion, points, aspectRatio]) =>
      createAnimatedProject(motion, { points, aspectRatio }),
    );
  const assertForDesigns = predicate =>
    fc.assert(
      fc.property(designArbitrary, unitArbitrary, predicate),
      PROPERTY_OPTIONS,
    );

  test('the first and last frames are the resting design', () => {
    assertForDesigns(design => {
      expect(animatePoints(design, 0)).toEqual(design.points);
      expect(animatePoints(design, design.motion.durationSec)).toEqual(
        design.points,
      );
    });
  });

  test('the third loop repeats the first', () => {
    assertForDesigns((design, phase) => {
      const { durationSec } = design.motion;
      const first = animatePoints(design, phase * durationSec);
      const third = animatePoints(design, (phase + 2) * durationSec);
      expect(getLargestDifference(first, third)).toBeLessThan(1e-9);
    });
  });

  test('velocity is continuous across the seam', () => {
    const step = 1e-6;
    assertForDesigns(design => {
      const before = getVelocities(design, 1 - step, 1);
      const after = getVelocities(design, 1, 1 + step);
      expect(getLargestDifference(before, after)).toBeLessThan(1e-3);
    });
  });

  test('no offset exceeds intensity / 100 × 0.15', () => {
    assertForDesigns(design => {
      const amplitude = (design.motion.intensity / 100) * 0.15;
      expect(getLargestOffset(design)).toBeLessThan(amplitude + 1e-12);
    });
  });

  test('the largest offset reaches intensity / 100 × 0.15', () => {
    assertForDesigns(({ motion, aspectRatio }) => {
      const design = createAnimatedProject(motion, { aspectRatio });
      const amplitude = (motion.intensity / 100) * 0.15;
      expect(getLargestOffset(design)).toBeGreaterThan(0.97 * amplitude);
    });
  });

  test('a dragged point never jumps', () => {
    const dragStep = 0.002;
    assertForDesigns(({ motion, aspectRatio }, phase) => {
      const design = createAnimatedProject(motion, { aspectRatio });
      const positions = Array.from({ length: 1 / dragStep }, (_, index) => {
        const points = [{ ...design.points[0], x: index * dragStep, y: 0.5 }];
        return animatePoints(
          { ...design, points },
          phase * motion.durationSec,
        )[0];
      });
      expect(getLargestDifference(positions.slice(1), positions)).toBeLessThan(
        4 * dragStep,
      );
    });
  });

  test('intensity 0 is the still', () => {
    const design = createAnimatedProject({ style, intensity: 0 });
    expect(animatePoints(design, 1.3)).toBe(design.points);
  });

  test('disabled motion is the still', () => {
    const design = createAnimatedProject({ style, enabled: false });
    expect(animatePoints(design, 1.3)).toBe(design.points);
  });

  test('a pinned point holds still and the others keep their paths', () => {
    const design = createAnimatedProject({ style });
    const [first, ...others] = design.points;
    const pinnedPoint = { ...first, pinned: true };

    expect(
      animatePoints({ ...design, points: [pinnedPoint, ...others] }, 1.3),
    ).toEqual([pinnedPoint, ...animatePoints(design, 1.3).slice(1)]);
  });

  test('a corner point crosses the edge instead of sticking to it', () => {
    const points = createPoints([[0, 0, '#808080']]);
    const frames = sampleLoop(createAnimatedProject({ style }, { points }), 60);
    expect(Math.min(...frames.flatMap(([{ x, y }]) => [x, y]))).toBeLessThan(
      -0.05,
    );
  });

  test('point ids do not affect the motion', () => {
    const first = animatePoints(createAnimatedProject({ style }), 1.3);
    const second = animatePoints(createAnimatedProject({ style }), 1.3);
    expect(first[0].id).not.toBe(second[0].id);
    expect(getLargestDifference(first, second)).toBe(0);
  });

  test('another seed gives other paths', () => {
    const first = animatePoints(createAnimatedProject({ style, seed: 1 }), 1.3);
    const second = animatePoints(
      createAnimatedProject({ style, seed: 2 }),
      1.3,
    );
    expect(getLargestDifference(first, second)).toBeGreaterThan(0.02);
  });
});
