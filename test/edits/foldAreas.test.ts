import { isOnAreaEdge } from '../../src/composition/areaEdge';
import { moveCurve, moveCurveHandle } from '../../src/edits/foldCurve';
import { bendRing, moveRing, resizeRing } from '../../src/edits/foldRing';
import { createCurve, createRing } from '../support/folds';
import { createLayers, createProject } from '../support/projects';

const OFFSET = { x: 0.1, y: -0.2 };
const ORB = createRing([0.5, 0.5], 0.2);
const LINE = createCurve([
  [0, 0.6],
  [1, 0.6],
]);
const AREAS_ON_LINE = [
  { shape: 'half', center: { x: 0.3, y: 0.6 }, angle: 90 },
  { shape: 'band', center: { x: 0.3, y: 0.7 }, angle: 270, size: 0.1 },
];

function createDesign(fold, areaOverrides, aspectRatio = '1:1') {
  const area = {
    shape: 'circle',
    center: { x: 0.5, y: 0.5 },
    angle: 0,
    size: 0.3,
    feather: 0,
    inverted: false,
    ...areaOverrides,
  };
  return createProject({
    aspectRatio,
    folds: [fold],
    effects: createLayers([{ type: 'glass', area }]),
  });
}

const getArea = project => project.effects[0].area;

describe('a Circle centred on a ring', () => {
  test('moves with it', () => {
    const moved = moveRing(createDesign(ORB, {}), ORB.id, OFFSET);
    expect(getArea(moved).center).toEqual({
      x: expect.closeTo(0.6),
      y: expect.closeTo(0.3),
    });
  });

  test('scales with an orb', () => {
    const resized = resizeRing(createDesign(ORB, {}), ORB.id, {
      x: 0.9,
      y: 0.5,
    });
    expect(getArea(resized).size).toBeCloseTo(0.6);
  });

  test('keeps its distance from the edge of a flattened horizon', () => {
    const horizon = createRing([0.5, 1.6], 1);
    const design = createDesign(horizon, { center: horizon.center, size: 0.9 });
    const apex = { x: 0.5, y: 0.6 };
    const { center, size } = getArea(
      bendRing(design, horizon.id, apex, { x: 0.9, y: 0.63 }),
    );
    expect(size).toBeGreaterThan(2);
    expect(center.y - size).toBeCloseTo(0.7);
  });
});

describe.each(AREAS_ON_LINE)('a $shape along a straight curve', area => {
  const design = createDesign(LINE, area, '16:9');

  test('moves with it', () => {
    expect(getArea(moveCurve(design, LINE.id, OFFSET)).center).toEqual({
      x: expect.closeTo(area.center.x + OFFSET.x),
      y: expect.closeTo(area.center.y + OFFSET.y),
    });
  });

  test.each([0, 1])('stays on it when handle %i tilts it', handleIndex => {
    const tilted = moveCurveHandle(design, LINE.id, handleIndex, {
      x: handleIndex,
      y: 0.2,
    });
    expect(isOnAreaEdge(tilted, tilted.folds[0])).toBe(true);
  });
});

test('a ring does not move a Circle with another centre', () => {
  const design = createDesign(ORB, { center: { x: 0.6, y: 0.5 } });
  expect(moveRing(design, ORB.id, OFFSET).effects).toEqual(design.effects);
});

test('a curve does not move a Half whose edge it crosses', () => {
  const design = createDesign(LINE, { shape: 'half' });
  expect(moveCurve(design, LINE.id, OFFSET).effects).toEqual(design.effects);
});
