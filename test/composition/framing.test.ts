import fc from 'fast-check';
import {
  changeAspectRatio,
  getCompositionAspect,
  leaveStretch,
  mapToCanvas,
  mapToComposition,
} from '../../src/composition/framing';
import { DEFAULT_FRAME } from '../../src/document/frameSchema';

const WIDE_CANVAS = { width: 160, height: 90 };
const TOP_LEFT = { x: 0, y: 0 };

function createFraming(frame = {}) {
  return { aspectRatio: '1:1', frame: { ...DEFAULT_FRAME, ...frame } };
}

function expectPosition(actual, expected) {
  expect(actual.x).toBeCloseTo(expected.x, 6);
  expect(actual.y).toBeCloseTo(expected.y, 6);
}

const createRange = (min, max) => fc.double({ min, max, noNaN: true });
const positionArbitrary = fc.record({
  x: createRange(0, 1),
  y: createRange(0, 1),
});
const frameArbitrary = fc.record({
  fit: fc.constantFrom('stretch', 'cover', 'contain'),
  aspect: createRange(0.1, 10),
  offsetX: createRange(-2, 2),
  offsetY: createRange(-2, 2),
  scale: createRange(0.25, 4),
  rotation: createRange(-360, 360),
  mirrored: fc.boolean(),
});

test.each([
  [{ fit: 'stretch' }, 0, 0],
  [{ fit: 'cover' }, 0, -35],
  [{ fit: 'contain' }, 35, 0],
  [{ offsetX: 0.25, offsetY: -0.1 }, 40, -9],
  [{ scale: 0.5 }, 40, 22.5],
  [{ mirrored: true }, 160, 0],
  [{ fit: 'contain', rotation: 90 }, 125, 0],
  [{ fit: 'contain', rotation: 90, mirrored: true }, 125, 90],
])('frame %j maps the top left corner to (%d, %d)', (frame, x, y) => {
  expectPosition(mapToCanvas(createFraming(frame), WIDE_CANVAS, TOP_LEFT), {
    x,
    y,
  });
});

test('mapToComposition inverts mapToCanvas', () => {
  fc.assert(
    fc.property(frameArbitrary, positionArbitrary, (frame, position) => {
      const framing = createFraming(frame);
      const mapped = mapToCanvas(framing, WIDE_CANVAS, position);
      expectPosition(mapToComposition(framing, WIDE_CANVAS, mapped), position);
    }),
    { seed: 1 },
  );
});

test('the composition keeps its aspect through several ratio changes', () => {
  const changed = ['16:9', '9:16'].reduce(changeAspectRatio, createFraming());

  expect(changed.aspectRatio).toBe('9:16');
  expect(getCompositionAspect(changed)).toBe(1);
});

test('leaving Stretch moves no position on the canvas', () => {
  fc.assert(
    fc.property(frameArbitrary, positionArbitrary, (frame, position) => {
      const before = {
        aspectRatio: '16:9',
        frame: { ...frame, fit: 'stretch' },
      };
      const after = leaveStretch(before);

      expect(after.frame.fit).toBe('cover');
      expectPosition(
        mapToCanvas(after, WIDE_CANVAS, position),
        mapToCanvas(before, WIDE_CANVAS, position),
      );
    }),
    { seed: 1 },
  );
});
