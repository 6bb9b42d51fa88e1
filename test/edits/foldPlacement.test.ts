import {
  getFoldDistance,
  getPointsInsideRing,
} from '../../src/composition/foldEdge';
import { getFoldOutline } from '../../src/composition/foldOutline';
import {
  getCompositionAspect,
  mapToCanvas,
} from '../../src/composition/framing';
import { ASPECT_RATIOS, getPixelSize } from '../../src/document/aspectRatio';
import { DEFAULT_FRAME } from '../../src/document/frameSchema';
import { duplicateFold } from '../../src/edits/foldCopy';
import { addCurve } from '../../src/edits/foldPlacement/addCurve';
import { addHorizon } from '../../src/edits/foldPlacement/addHorizon';
import { addRing } from '../../src/edits/foldPlacement/addRing';
import { getPresets } from '../../src/presets/catalog';
import { createPoints, createProject } from '../support/projects';

const blank = createProject();
const designs = [
  ...ASPECT_RATIOS.map(aspectRatio =>
    createProject({ name: aspectRatio, aspectRatio }),
  ),
  createProject({
    name: 'reframed',
    frame: {
      ...DEFAULT_FRAME,
      fit: 'cover',
      aspect: 2,
      rotation: 40,
      offsetX: 0.2,
      mirrored: true,
    },
  }),
  ...getPresets().map(preset => ({
    ...preset.projectTemplate,
    name: preset.name,
    folds: [],
  })),
];

/** Returns the names of the designs that `isValid` rejects. */
const findFailures = isValid =>
  designs.filter(design => !isValid(design)).map(({ name }) => name);

const getCanvasSize = design => getPixelSize(design.aspectRatio, 1000);

function isOnCanvas(design, { x, y }) {
  const { width, height } = getCanvasSize(design);
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

function countSides(design, fold, positions) {
  const aspect = getCompositionAspect(design);
  return new Set(
    positions.map(position => getFoldDistance(fold, position, aspect) > 0),
  ).size;
}

const listInnerColors = (design, ring) =>
  getPointsInsideRing(ring, design.points, getCompositionAspect(design)).map(
    ({ color }) => color,
  );

describe('a new curve', () => {
  const curvedDesigns = new Map(
    designs.map(design => [design, addCurve(design, 'a')]),
  );

  test('has points on both sides', () => {
    expect(
      findFailures(
        design =>
          countSides(
            design,
            curvedDesigns.get(design).folds[0],
            design.points,
          ) === 2,
      ),
    ).toEqual([]);
  });

  test('has its handles on the canvas', () => {
    expect(
      findFailures(design =>
        curvedDesigns
          .get(design)
          .folds[0].handles.every(handle =>
            isOnCanvas(
              design,
              mapToCanvas(design, getCanvasSize(design), handle),
            ),
          ),
      ),
    ).toEqual([]);
  });

  test('does not cross the previous one', () => {
    expect(
      findFailures(design => {
        const [first, second] = addCurve(curvedDesigns.get(design), 'b').folds;
        return countSides(design, first, second.handles) === 1;
      }),
    ).toEqual([]);
  });

  test('runs along a thin streak of light', () => {
    const points = createPoints(
      [0.1, 0.5, 0.9].flatMap(x => [
        [x, 0.1, '#012'],
        [x, 0.4, '#012'],
        [x, 0.5, x === 0.5 ? '#FFF' : '#07C'],
        [x, 0.6, '#012'],
        [x, 0.9, '#012'],
      ]),
    );
    const [{ handles }] = addCurve(
      createProject({ aspectRatio: '21:9', flow: 0, points }),
      'a',
    ).folds;
    expect(handles.at(-1).x - handles[0].x).toBeGreaterThan(0.7);
  });

  test('separates light from dark, and lights the light side', () => {
    const points = createPoints([
      [0.1, 0.1, '#FFF'],
      [0.9, 0.1, '#FFF'],
      [0.1, 0.9, '#000'],
      [0.9, 0.9, '#000'],
    ]);
    const [curve] = addCurve(
      createProject({ aspectRatio: '1:1', points }),
      'a',
    ).folds;
    const isLit = point =>
      getFoldDistance(curve, point, 1) > 0 !== curve.flipped;
    expect(points.map(isLit)).toEqual([true, true, false, false]);
  });
});

describe('a new ring', () => {
  test('is wholly on the canvas', () => {
    expect(
      findFailures(design => {
        const ringed = addRing(design, 'a');
        return getFoldOutline(
          ringed,
          getCanvasSize(ringed),
          ringed.folds[0],
        ).every(position => isOnCanvas(ringed, position));
      }),
    ).toEqual([]);
  });

  test('holds three different swatches on Blank', () => {
    const ringed = addRing(blank, 'a');
    const colors = listInnerColors(ringed, ringed.folds[0]);
    expect(new Set(colors.map(color => JSON.stringify(color))).size).toBe(3);
    expect(blank.palette).toEqual(expect.arrayContaining(colors));
  });

  test.each([
    ['a second ring', ringed => addRing(ringed, 'b')],
    ['its copy', ringed => duplicateFold(ringed, 'a', 'b')],
  ])('is not overlapped by %s', (_name, addSecond) => {
    const [first, second] = addSecond(addRing(blank, 'a')).folds;
    expect(-getFoldDistance(first, second.center, 4 / 5)).toBeGreaterThan(
      second.radius,
    );
  });

  test('gives its colours to its copy', () => {
    const copied = duplicateFold(addRing(blank, 'a'), 'a', 'b');
    const [original, copy] = copied.folds.map(ring =>
      listInnerColors(copied, ring),
    );
    expect(copy).toEqual(expect.arrayContaining(original));
  });
});

test.each([
  [addRing, 'contain'],
  [addHorizon, 'cover'],
])('%p moves a design from Stretch to %s', (addFold, expectedFit) => {
  expect(addFold(blank, 'a').frame.fit).toBe(expectedFit);
});

test("a curve's copy has its settings and lies beside it", () => {
  const [curve, copy] = duplicateFold(addCurve(blank, 'a'), 'a', 'b').folds;
  expect(copy).toEqual({ ...curve, id: 'b', handles: expect.anything() });
  expect(
    Math.abs(getFoldDistance(curve, copy.handles[1], 4 / 5)),
  ).toBeGreaterThan(0.1);
});

test.each([addCurve, addRing, addHorizon])(
  '%p adds no seventh fold',
  addFold => {
    const full = [...'abcdef'].reduce(
      (design, id) => addFold(design, id),
      blank,
    );
    expect(full.folds).toHaveLength(6);
    expect(addFold(full, 'g')).toBe(full);
  },
);
