import fc from 'fast-check';
import {
  getFoldDistance,
  getPointsInsideRing,
} from '../../src/composition/foldEdge';
import {
  getFoldOutline,
  getOutlineDistance,
} from '../../src/composition/foldOutline';
import { mapToCanvas } from '../../src/composition/framing';
import { DEFAULT_FRAME } from '../../src/document/frameSchema';
import { createCurve, createRing } from '../support/folds';

const CANVAS = { width: 900, height: 1600 };
const FRAMING = { aspectRatio: '9:16', frame: DEFAULT_FRAME };
const WAVE = [
  [0.1, 0.5],
  [0.3, 0.4],
  [0.5, 0.55],
  [0.7, 0.6],
  [0.9, 0.45],
];

test.each([
  [
    'a line',
    [
      [0.2, 0.3],
      [0.8, 0.6],
    ],
  ],
  ['a wave', WAVE],
  [
    'a hook whose middle handle lies past the last',
    [
      [0.2, 0.3],
      [0.9, 0.5],
      [0.5, 0.6],
    ],
  ],
  ['handles out of order', [WAVE[0], WAVE[2], WAVE[1], WAVE[3], WAVE[4]]],
])('the outline of %s passes through every handle', (_, handleSpecs) => {
  const framing = {
    ...FRAMING,
    frame: { ...DEFAULT_FRAME, rotation: 30, mirrored: true },
  };
  const curve = createCurve(handleSpecs);
  const outline = getFoldOutline(framing, CANVAS, curve);

  curve.handles.forEach(handle => {
    const position = mapToCanvas(framing, CANVAS, handle);
    expect(getOutlineDistance(outline, position)).toBeLessThan(0.5);
  });
});

test('the outline of a short curve ends outside the canvas', () => {
  const outline = getFoldOutline(
    FRAMING,
    CANVAS,
    createCurve([
      [0.4, 0.5],
      [0.6, 0.5],
    ]),
  );

  expect(outline[0].x).toBeLessThan(0);
  expect(outline.at(-1).x).toBeGreaterThan(CANVAS.width);
});

test('the distance is positive below a left-to-right curve, in short edges', () => {
  const curve = createCurve([
    [0, 0.5],
    [1, 0.5],
  ]);

  expect(getFoldDistance(curve, { x: 0.3, y: 0.75 }, 0.5)).toBeCloseTo(0.5);
});

test('a ring contains the points within its radius, measured in short edges', () => {
  const inside = { x: 0.75, y: 0.5 };
  const outside = { x: 0.5, y: 0.75 };

  expect(
    getPointsInsideRing(createRing([0.5, 0.5], 0.3), [inside, outside], 0.5),
  ).toEqual([inside]);
});

test('a curve stays near its handles wherever they lie, coincident ones included', () => {
  const coordinate = fc.nat(4).map(step => step / 4);
  const handleSpecs = fc.array(fc.tuple(coordinate, coordinate), {
    minLength: 2,
    maxLength: 5,
  });
  fc.assert(
    fc.property(handleSpecs, specs => {
      const curve = createCurve(specs);
      curve.handles.forEach(handle => {
        expect(Math.abs(getFoldDistance(curve, handle, 1))).toBeLessThan(
          Math.SQRT2,
        );
      });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['through its neighbour', 0.55],
  ['past its neighbour', 0.3],
])('a curve changes continuously as a handle moves %s', (_, y) => {
  const distances = Array.from({ length: 601 }, (_, step) => {
    const curve = createCurve(WAVE.with(1, [0.35 + step / 2000, y]));
    return getFoldDistance(curve, { x: 0.6, y: 0.6 }, 1);
  });

  distances.slice(1).forEach((distance, index) => {
    expect(Math.abs(distance - distances[index])).toBeLessThan(0.01);
  });
});
