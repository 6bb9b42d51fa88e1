import {
  isDoubleTap,
  isOverArtwork,
  measurePinch,
} from '../../src/screens/editor/stage/pointerMath';

const artworkRect = { x: 20, y: 20, width: 200, height: 400 };

test.each([
  ['soon and near', { x: 110, y: 100, timeMs: 200 }, true],
  ['late', { x: 100, y: 100, timeMs: 900 }, false],
  ['far away', { x: 200, y: 100, timeMs: 200 }, false],
  ['on a handle', { x: 100, y: 100, timeMs: 200, targetId: 'a' }, false],
])('isDoubleTap for a second tap that is %s', (_name, tap, expected) => {
  expect(isDoubleTap({ x: 100, y: 100, timeMs: 0 }, tap)).toBe(expected);
});

test('the margin around the artwork is not artwork', () => {
  expect(isOverArtwork({ x: 10, y: 100 }, artworkRect)).toBe(false);
});

test('one touch is no pinch', () => {
  expect(measurePinch([{ x: 0, y: 0 }])).toBeNull();
});

test('coincident touches have a span that is safe to divide by', () => {
  const touch = { x: 5, y: 5 };
  expect(measurePinch([touch, touch])).toEqual({ center: touch, span: 1 });
});
