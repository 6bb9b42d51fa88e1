import fc from 'fast-check';
import { ASPECT_RATIOS } from '../../../src/document/aspectRatio';
import { DEFAULT_FRAME } from '../../../src/document/frameSchema';
import { createCurve, createRing } from '../../support/folds';
import { createAnimatedProject } from '../../support/motion';
import { createPoints } from '../../support/projects';

const createRangeArbitrary = (min, max) =>
  fc.noBias(fc.nat(1000)).map(step => min + ((max - min) * step) / 1000);

const unit = createRangeArbitrary(0, 1);

const pointsArbitrary = fc
  .array(fc.tuple(unit, unit, fc.constant('#808080')), {
    minLength: 4,
    maxLength: 36,
  })
  .map(createPoints);

const foldArbitrary = fc.oneof(
  fc
    .array(fc.tuple(unit, unit), { minLength: 2, maxLength: 5 })
    .map(handles => createCurve(handles)),
  fc
    .tuple(fc.tuple(unit, unit), createRangeArbitrary(0.03, 0.5))
    .map(([center, radius]) => createRing(center, radius)),
  fc
    .tuple(unit, createRangeArbitrary(1, 2))
    .map(([x, y]) => createRing([x, y], y - 0.3)),
);

const frameArbitrary = fc.oneof(
  fc.constant(DEFAULT_FRAME),
  fc.record({
    fit: fc.constantFrom('stretch', 'cover', 'contain'),
    aspect: createRangeArbitrary(0.5, 2),
    offsetX: createRangeArbitrary(-0.4, 0.4),
    offsetY: createRangeArbitrary(-0.4, 0.4),
    scale: createRangeArbitrary(0.5, 3),
    rotation: createRangeArbitrary(-180, 180),
    mirrored: fc.boolean(),
  }),
);

function pinItems(items, pinnedIndexes) {
  return items.map((item, index) => ({
    ...item,
    pinned: pinnedIndexes.includes(index),
  }));
}

/** Asserts `predicate(design, phase)` for designs in `style` with any folds, pins and framing. */
export function assertForDesigns(style, predicate) {
  const designArbitrary = fc
    .record({
      motion: fc.record({
        style: fc.constant(style),
        seed: fc.maxSafeInteger(),
        intensity: fc.oneof(fc.constant(100), fc.integer({ min: 1, max: 100 })),
        durationSec: createRangeArbitrary(2, 30),
      }),
      aspectRatio: fc.constantFrom(...ASPECT_RATIOS),
      frame: frameArbitrary,
      points: pointsArbitrary,
      folds: fc.array(foldArbitrary, { maxLength: 6 }),
      pinnedIndexes: fc.oneof(
        fc.constant([]),
        fc.array(fc.nat(8), { maxLength: 4 }),
      ),
    })
    .map(({ motion, points, folds, pinnedIndexes, ...framing }) =>
      createAnimatedProject(motion, {
        ...framing,
        points: pinItems(points, pinnedIndexes),
        folds: pinItems(folds, pinnedIndexes),
      }),
    );
  fc.assert(
    fc.property(designArbitrary, createRangeArbitrary(0.01, 0.99), predicate),
    {
      seed: 4,
      numRuns: 50,
      endOnFailure: true,
    },
  );
}
