import { average, rgb } from 'culori';
import fc from 'fast-check';
import { getFoldDistance } from '../../src/composition/foldEdge';
import { createCurve, createRing } from '../support/folds';
import { renderDesign } from './support/cpuRenderer';
import { createDesign, createVividGrid } from './support/designs';
import {
  compareImages,
  createFlatImage,
  cropImage,
  getChannel,
} from './support/pixels';

const HORIZONTAL = createCurve([
  [0, 0.5],
  [1, 0.5],
]);
const VERTICAL = createCurve([
  [0.5, 0],
  [0.5, 1],
]);

const unitArbitrary = fc.nat(100).map(value => value / 100);
const positionArbitrary = fc.tuple(unitArbitrary, unitArbitrary);
const settingsArbitrary = fc.record({
  sharpness: fc.oneof(fc.constant(1), unitArbitrary),
  fade: fc.oneof(fc.constant(0), unitArbitrary),
});
const foldsArbitrary = fc.array(
  fc.oneof(
    fc
      .tuple(
        fc.array(positionArbitrary, { minLength: 2, maxLength: 5 }),
        settingsArbitrary,
      )
      .map(values => createCurve(...values)),
    fc
      .tuple(
        positionArbitrary,
        unitArbitrary.map(value => 0.01 + value),
        settingsArbitrary,
      )
      .map(values => createRing(...values)),
  ),
  { minLength: 1, maxLength: 6 },
);

it('two crossing folds confine each of four colours to its quadrant', () => {
  const image = renderDesign(
    createDesign(
      [
        [0.4, 0.4, '#FF0000'],
        [1, 0, '#00FF00'],
        [0.1, 0.6, '#0000FF'],
        [0.6, 0.6, '#FFFFFF'],
      ],
      { folds: [HORIZONTAL, VERTICAL] },
    ),
  );

  [
    [0, 0, [255, 0, 0]],
    [25, 0, [0, 255, 0]],
    [0, 25, [0, 0, 255]],
    [25, 25, [255, 255, 255]],
  ].forEach(([x, y, levels]) => {
    const quadrant = cropImage(image, { x, y, width: 23, height: 23 });
    expect(
      compareImages(quadrant, createFlatImage(quadrant, [...levels, 255])).max,
    ).toBeLessThanOrEqual(1);
  });
});

function mixGrayLevels(...levels) {
  const grays = levels.map(level => `rgb(${level} ${level} ${level})`);
  return Math.round(255 * rgb(average(grays, 'oklab')).g);
}

it('a pixel on a sharp edge that crosses a soft one is the OKLab mean of its two sides', () => {
  const design = createDesign(
    [
      [0.4, 0.1, '#404040'],
      [1, 0, '#C0C0C0'],
      [0, 1, '#C0C0C0'],
      [0.6, 0.9, '#808080'],
    ],
    { folds: [VERTICAL, { ...HORIZONTAL, sharpness: 0 }] },
  );
  const image = renderDesign(design, {
    size: { width: 1001, height: 1001 },
    region: { x: 499, y: 300, width: 3, height: 400 },
  });
  const [left, edge, right] = [0, 1, 2].map(x =>
    cropImage(image, { x, y: 0, width: 1, height: 400 }),
  );
  const pixels = left.pixels.map((level, index) =>
    mixGrayLevels(level, right.pixels[index]),
  );

  expect(compareImages(edge, { ...edge, pixels }).max).toBeLessThanOrEqual(2);
});

it('a side with no point continues the mesh, behind six folds too', () => {
  const design = createDesign([
    [0, 0, '#1B1464'],
    [1, 0, '#FF5FA2'],
    [0.2, 0.3, '#00C2FF'],
    [0.8, 0.3, '#FFD6A5'],
  ]);
  const folded = { ...design, folds: Array(6).fill(HORIZONTAL) };

  expect(
    compareImages(renderDesign(folded), renderDesign(design)).mean,
  ).toBeLessThan(0.5);
});

it.each([
  [3, 30],
  [6, 6],
])(
  'the pixel under each handle off an edge is its colour within 2 levels, with %i points a row',
  (gridSize, numRuns) => {
    const EDGE = 1080;
    const grid = createVividGrid(gridSize, { aspectRatio: '1:1' });
    const snapToPixel = fraction => (Math.floor(fraction * EDGE) + 0.5) / EDGE;
    const points = grid.points.map(point => ({
      ...point,
      x: snapToPixel(point.x),
      y: snapToPixel(point.y),
    }));

    const property = fc.property(foldsArbitrary, folds => {
      points
        .filter(point =>
          folds.every(fold => Math.abs(getFoldDistance(fold, point, 1)) > 0.01),
        )
        .forEach(({ x, y, color }) => {
          const image = renderDesign(
            { ...grid, points, folds },
            {
              size: { width: EDGE, height: EDGE },
              region: {
                x: Math.floor(x * EDGE),
                y: Math.floor(y * EDGE),
                width: 1,
                height: 1,
              },
            },
          );
          const expected = [color.r, color.g, color.b, 1].map(value =>
            Math.round(255 * value),
          );
          expect(
            compareImages(image, createFlatImage(image, expected)).max,
          ).toBeLessThanOrEqual(2);
        });
    });
    fc.assert(property, { seed: 1, numRuns, endOnFailure: true });
  },
);

it.each([
  ['one position', () => 0.5],
  ['one line', index => index / 35],
])(
  '36 points on %s along a fold stay near their own colours',
  (_name, getX) => {
    const design = createDesign(
      Array.from({ length: 36 }, (_, index) => [
        getX(index),
        0.5,
        index % 2 === 0 ? '#606060' : '#A0A0A0',
      ]),
      { folds: [HORIZONTAL, VERTICAL, createRing([0.5, 0.5], 0.2)] },
    );
    const levels = getChannel(renderDesign(design), 1);

    expect(Math.min(...levels)).toBeGreaterThan(0x50);
    expect(Math.max(...levels)).toBeLessThan(0xb0);
  },
);

it.each([
  [
    'a curve',
    createCurve([
      [0, 0.33],
      [1, 0.33],
    ]),
  ],
  ['the edge of an empty ring', createRing([0.33, 0.45], 0.12)],
])('a point dragged across %s causes no flash', (_name, fold) => {
  const design = createVividGrid(3, { aspectRatio: '1:1', folds: [fold] });
  const frames = Array.from({ length: 101 }, (_, index) => {
    const dragged = {
      ...design.points[0],
      x: 0.33,
      y: 0.33 + (index - 50) * 0.0015,
    };
    return renderDesign(
      { ...design, points: design.points.with(0, dragged) },
      { size: { width: 24, height: 24 } },
    );
  });
  const changes = frames
    .slice(1)
    .map((frame, index) => compareImages(frame, frames[index]).mean);

  expect(Math.max(...changes)).toBeLessThan(1.5);
});
