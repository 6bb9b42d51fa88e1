import { DEFAULT_FRAME } from '../../src/document/frameSchema';
import { nudgePosition } from '../../src/screens/editor/stage/nudge';
import {
  createStageMapping,
  findHandleAt,
  getHandlePosition,
  isHandleDocked,
  toCompositionPosition,
  toStagePosition,
} from '../../src/screens/editor/stage/stageMapping';
import { closeToPosition } from '../support/positions';

const STAGE_SIZE = { width: 400, height: 400 };
const ARTWORK_RECT = { x: 100, y: 83, width: 200, height: 200 };

const createFraming = frame => ({
  aspectRatio: '1:1',
  frame: { ...DEFAULT_FRAME, ...frame },
});
const createMapping = (frame = {}, artworkRect = ARTWORK_RECT) =>
  createStageMapping(createFraming(frame), artworkRect, STAGE_SIZE);

const handles = [
  { x: 0, y: 0 },
  { x: 0.5, y: 0.5 },
  { x: 0.6, y: 0.5 },
  { x: 0.6, y: 0.5 },
];

test.each([
  ['a corner handle from outside the artwork', { x: 85, y: 70 }, handles[0]],
  ['the nearer of two overlapping handles', { x: 208, y: 183 }, handles[1]],
  ['the topmost of coincident handles', { x: 220, y: 183 }, handles[3]],
  ['nothing in empty space', { x: 130, y: 260 }, null],
])('a touch finds %s', (_name, pointer, expectedHandle) => {
  expect(findHandleAt(handles, pointer, createMapping())).toBe(expectedHandle);
});

test("a handle follows the design's frame", () => {
  const mapping = createMapping({ rotation: 90, scale: 0.5 });
  expect(getHandlePosition({ x: 1, y: 0.5 }, mapping)).toEqual(
    closeToPosition(200, 233),
  );
});

test('toCompositionPosition inverts toStagePosition', () => {
  const mapping = createMapping({ rotation: 30, offsetX: 0.2, mirrored: true });
  const stagePosition = toStagePosition({ x: 0.2, y: 0.7 }, mapping);
  expect(toCompositionPosition(stagePosition, mapping)).toEqual(
    closeToPosition(0.2, 0.7),
  );
});

describe('a handle that the frame puts off the canvas', () => {
  const center = { x: 0.5, y: 0.5 };

  test('keeps its position while that is on the stage', () => {
    const mapping = createMapping({ offsetX: 0.75 });
    expect(getHandlePosition(center, mapping)).toEqual(
      closeToPosition(350, 183),
    );
  });

  test("is docked at the stage's edge beyond that", () => {
    const mapping = createMapping({ offsetX: 2 });
    expect(getHandlePosition(center, mapping)).toEqual(
      closeToPosition(378, 183),
    );
  });

  test('is found where it is docked', () => {
    const mapping = createMapping({ offsetX: 2 });
    expect(findHandleAt([center], { x: 378, y: 183 }, mapping)).toBe(center);
  });
});

test('a handle that only the zoom hides is not docked', () => {
  const zoomedRect = { x: -600, y: -600, width: 1600, height: 1600 };
  const mapping = createMapping({}, zoomedRect);
  expect(isHandleDocked({ x: 0.1, y: 0.1 }, mapping)).toBe(false);
});

test('a nudge to the right moves right on a mirrored canvas', () => {
  const framing = createFraming({ mirrored: true });
  expect(nudgePosition(framing, { x: 0.5, y: 0.5 }, { x: 0.1, y: 0 })).toEqual(
    closeToPosition(0.4, 0.5),
  );
});
