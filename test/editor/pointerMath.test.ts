import {
  findPointAt,
  getDragPosition,
  isDoubleTap,
  isOverArtwork,
  isPinchStart,
  measurePinch,
  startDrag,
} from '../../src/screens/editor/stage/pointerMath';
import { createPoints } from '../support/projects';

const artworkRect = { x: 20, y: 20, width: 200, height: 400 };
const points = createPoints([
  [0, 0, '#000'],
  [0.5, 0.5, '#000'],
  [0.6, 0.5, '#000'],
  [0.6, 0.5, '#000'],
]);

test.each([
  ['a corner point from outside the artwork', { x: 5, y: 5 }, points[0]],
  ['the nearer of two overlapping handles', { x: 128, y: 220 }, points[1]],
  ['the topmost of coincident handles', { x: 140, y: 220 }, points[3]],
  ['nothing in empty space', { x: 60, y: 350 }, null],
])('a touch finds %s', (_name, pointer, expectedPoint) => {
  expect(findPointAt(points, pointer, artworkRect)).toBe(expectedPoint);
});

describe('a drag grabbed off centre', () => {
  const drag = startDrag(points[1], { x: 110, y: 230 });

  test('leaves the point in place until the pointer moves', () => {
    expect(getDragPosition(drag, artworkRect)).toEqual({ x: 0.5, y: 0.5 });
  });

  test('moves the point as far as the pointer', () => {
    const moved = { ...drag, pointer: { x: 160, y: 130 } };
    expect(getDragPosition(moved, artworkRect)).toEqual({ x: 0.75, y: 0.25 });
  });

  test.each([
    [118, true],
    [150, false],
  ])('at x = %p counts as the start of a pinch: %p', (x, expected) => {
    expect(isPinchStart({ ...drag, pointer: { x, y: 230 } })).toBe(expected);
  });
});

test.each([
  ['soon and near', { x: 110, y: 100, timeMs: 200 }, true],
  ['late', { x: 100, y: 100, timeMs: 900 }, false],
  ['far away', { x: 200, y: 100, timeMs: 200 }, false],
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
