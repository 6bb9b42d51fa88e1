import { getFoldDistance } from '../../src/composition/foldEdge';
import { addDrawnFold } from '../../src/edits/foldStroke';
import { createRandomSource } from '../../src/utils/random';
import { createCurve } from '../support/folds';
import { createProject } from '../support/projects';

const project = createProject({ aspectRatio: '1:1' });
const FRACTIONS = Array.from({ length: 81 }, (_, index) => index / 80);
/** About 2 pt on a phone's canvas. */
const JITTER = 0.006;

/** Draws `getPosition(0…1)` with an unsteady finger. */
function drawFold(getPosition) {
  const random = createRandomSource(1);
  const stroke = FRACTIONS.map(getPosition).map(({ x, y }) => ({
    x: x + JITTER * (2 * random() - 1),
    y: y + JITTER * (2 * random() - 1),
  }));
  return addDrawnFold(project, 'fold', stroke).folds[0];
}

const createWave = (halfPeriodCount, amplitude) => fraction => ({
  x: fraction,
  y: 0.5 + amplitude * Math.sin(halfPeriodCount * Math.PI * fraction),
});

describe.each([
  ['a line', fraction => ({ x: 0.3 + 0.2 * fraction, y: 1 - fraction }), 2],
  ['an arch', createWave(1, 0.25), 3],
  ['an S', createWave(2, 0.12), 4],
  ['a wave', createWave(3, 0.08), 5],
])('%s', (_name, getPosition, expectedHandleCount) => {
  const curve = drawFold(getPosition);

  test(`gets ${expectedHandleCount} handles`, () => {
    expect(curve.handles).toHaveLength(expectedHandleCount);
  });

  test('is followed within 2% of the canvas', () => {
    const errors = FRACTIONS.map(fraction =>
      Math.abs(getFoldDistance(curve, getPosition(fraction), 1)),
    );
    expect(Math.max(...errors)).toBeLessThan(0.02);
  });
});

test.each([0.9, 1, 1.15])('a loop of %p turns gives a ring', turnCount => {
  const ring = drawFold(fraction => ({
    x: 0.4 + 0.25 * Math.cos(2 * Math.PI * turnCount * fraction),
    y: 0.6 + 0.25 * Math.sin(2 * Math.PI * turnCount * fraction),
  }));
  expect(
    Math.hypot(ring.center.x - 0.4, ring.center.y - 0.6, ring.radius - 0.25),
  ).toBeLessThan(0.01);
});

test('a curve drawn the other way takes the settings and the lit side of the previous one', () => {
  const previous = createCurve(
    [
      [0, 0.3],
      [1, 0.3],
    ],
    { shadow: 0.9 },
  );
  const stroke = [
    { x: 1, y: 0.7 },
    { x: 0, y: 0.7 },
  ];
  const { folds } = addDrawnFold(
    { ...project, folds: [previous] },
    'fold',
    stroke,
  );
  expect(folds[1]).toMatchObject({ shadow: 0.9, fade: 0, flipped: true });
});
