import fc from 'fast-check';
import * as v from 'valibot';
import { mapToCanvas, mapToComposition } from '../../src/composition/framing';
import { DEFAULT_FRAME, frameSchema } from '../../src/document/frameSchema';
import {
  mirrorFrame,
  resetFrame,
  rotateFrame,
  updateFrame,
} from '../../src/edits/frame';
import {
  changePlacement,
  changePlacementWithSnapping,
} from '../../src/edits/framePlacement';
import { createProject } from '../support/projects';

const CANVAS_RECT = { x: 0, y: 0, width: 320, height: 400 };
const CENTER = { x: 160, y: 200 };
const NO_CHANGE = { start: CENTER, end: CENTER, scaleFactor: 1, rotation: 0 };

const createPercentArbitrary = (min, max) =>
  fc.integer({ min, max }).map(percent => percent / 100);
const rotationArbitrary = fc.integer({ min: -179, max: 180 });
const positionArbitrary = fc.record({
  x: fc.integer({ min: 80, max: 240 }),
  y: fc.integer({ min: 100, max: 300 }),
});
const projectArbitrary = fc
  .record({
    fit: fc.constantFrom('stretch', 'cover', 'contain'),
    aspect: createPercentArbitrary(50, 200),
    offsetX: createPercentArbitrary(-20, 20),
    offsetY: createPercentArbitrary(-20, 20),
    scale: createPercentArbitrary(25, 400),
    rotation: rotationArbitrary,
    mirrored: fc.boolean(),
  })
  .map(frame => createProject({ frame }));
const changeArbitrary = fc.record({
  start: positionArbitrary,
  end: positionArbitrary,
  scaleFactor: createPercentArbitrary(30, 180),
  rotation: rotationArbitrary,
});

const createFramedProject = changes => updateFrame(createProject(), changes);
const snapChange = (change, placement = {}) =>
  changePlacementWithSnapping(
    { ...DEFAULT_FRAME, ...placement },
    { ...NO_CHANGE, ...change },
    CANVAS_RECT,
  );

describe('a gesture', () => {
  test('keeps the part of the design that it holds under the fingers', () => {
    fc.assert(
      fc.property(projectArbitrary, changeArbitrary, (project, change) => {
        const held = mapToComposition(project, CANVAS_RECT, change.start);
        const placement = changePlacement(project.frame, change, CANVAS_RECT);
        expect(
          mapToCanvas(updateFrame(project, placement), CANVAS_RECT, held),
        ).toEqual({
          x: expect.closeTo(change.end.x),
          y: expect.closeTo(change.end.y),
        });
      }),
      { seed: 15 },
    );
  });

  test.each([
    { scaleFactor: 100 },
    { scaleFactor: 0.001 },
    { end: { x: 9000, y: -9000 } },
    { rotation: 350 },
  ])('of %j gives a frame that a document can hold', change => {
    const placement = snapChange(change, { rotation: 170 });
    expect(v.is(frameSchema, placement)).toBe(true);
  });

  test('snaps to each centre line separately', () => {
    const end = { x: CENTER.x + 96, y: CENTER.y + 6 };
    expect(snapChange({ end })).toMatchObject({
      offsetX: expect.closeTo(0.3),
      offsetY: 0,
    });
  });

  test.each([
    [-4, 0],
    [86, 90],
    [-177, 180],
    [268, -90],
    [30, 30],
  ])('that rotates by %d° gives %d°', (rotation, expected) => {
    expect(snapChange({ rotation }).rotation).toBe(expected);
  });

  test('snaps to a scale of 1', () => {
    expect(snapChange({ scaleFactor: 0.51 }, { scale: 2 }).scale).toBe(1);
  });

  test('of one finger keeps a scale and a rotation that are near a snapping target', () => {
    const placement = { scale: 1.02, rotation: 3 };
    expect(snapChange({ end: { x: 0, y: 0 } }, placement)).toMatchObject(
      placement,
    );
  });
});

test('mirroring reflects what the canvas shows', () => {
  const position = { x: 0.2, y: 0.9 };
  fc.assert(
    fc.property(projectArbitrary, project => {
      const { x, y } = mapToCanvas(project, CANVAS_RECT, position);
      expect(mapToCanvas(mirrorFrame(project), CANVAS_RECT, position)).toEqual({
        x: expect.closeTo(CANVAS_RECT.width - x),
        y: expect.closeTo(y),
      });
    }),
    { seed: 15 },
  );
});

test.each([
  [0, 90],
  [18, 90],
  [-35, 0],
  [180, -90],
])('rotating from %d° gives %d°', (rotation, expected) => {
  const project = rotateFrame(createFramedProject({ rotation }));
  expect(project.frame.rotation).toBe(expected);
});

test('resetting keeps only the fit and the aspect', () => {
  fc.assert(
    fc.property(projectArbitrary, project => {
      const { fit, aspect } = project.frame;
      expect(resetFrame(project).frame).toEqual({
        ...DEFAULT_FRAME,
        fit,
        aspect,
      });
    }),
    { seed: 15 },
  );
});

test('resetting the default frame is no edit', () => {
  const project = createProject();
  expect(resetFrame(project)).toBe(project);
});
