import fc from 'fast-check';
import { layerArbitrary } from '../render/support/arbitraries';
import {
  createRamp,
  createVividGrid,
  withLayers,
} from '../render/support/designs';
import {
  compareImages,
  createFlatImage,
  cropImage,
  getChannel,
  getColumnMeans,
  getMaxMagnitude,
  getMean,
  getStandardDeviation,
  getSteps,
} from '../render/support/pixels';
import { createFlatProject } from '../support/projects';
import { expect } from './support/fixtures';
import { test } from './support/renderFixture';

const FULL_HD = { width: 1920, height: 1080 };
const TWELVE_SMOOTH_LAYERS = Array.from({ length: 3 }).flatMap(() => [
  { type: 'warp', params: { amount: 0.05 } },
  { type: 'blur' },
  { type: 'chromatic', params: { amount: 0.2 } },
  { type: 'vignette', params: { amount: 0.05 } },
]);

test.describe('the fast path keeps 99.9% of values within 1 level of a direct render', () => {
  const designs = {
    '9 points': createVividGrid(3),
    '36 points': createVividGrid(6),
    'the sharpest folds': createVividGrid(4, { flow: 1, softness: 0 }),
    'a warp': withLayers(createVividGrid(3), [{ type: 'warp' }]),
    'a strong fine warp': withLayers(createVividGrid(2), [
      { type: 'warp', params: { amount: 1, scale: 0, detail: 0.8 } },
    ]),
    'fluted glass': withLayers(createVividGrid(3), [{ type: 'glass' }]),
    'frosted glass': withLayers(createVividGrid(3), [
      { type: 'glass', params: { style: 2 } },
    ]),
    'chromatic aberration': withLayers(createVividGrid(2), [
      { type: 'chromatic' },
    ]),
    'a hard vignette': withLayers(createVividGrid(2), [
      { type: 'vignette', params: { amount: 1, softness: 0 } },
    ]),
  };
  for (const [name, design] of Object.entries(designs)) {
    test(`with ${name}`, async ({ render }) => {
      const fast = await render(design, { size: FULL_HD });
      const direct = await render(design, { size: FULL_HD, isDirect: true });
      expect(
        compareImages(fast, direct).shareWithinOneLevel,
      ).toBeGreaterThanOrEqual(0.999);
    });
  }
});

for (const layers of [[], TWELVE_SMOOTH_LAYERS]) {
  test.describe(`a dark ramp under ${layers.length} layers`, () => {
    const design = withLayers(createRamp('#101010', '#181818'), layers);
    const size = { width: 3840, height: 2160 };
    const region = { x: 0, y: 1000, width: 3840, height: 128 };

    test('has no bands', async ({ render }) => {
      const image = await render(design, { size, region });
      for (const channel of [0, 1, 2]) {
        const columnMeans = getColumnMeans(image, channel);
        expect(columnMeans.at(-1) - columnMeans[0]).toBeGreaterThan(4);
        expect(getMaxMagnitude(getSteps(columnMeans))).toBeLessThan(0.25);
      }
    });

    test('has no blotches', async ({ render }) => {
      const image = await render(design, { size, region });
      const blockMeans = Array.from({ length: image.width / 16 }, (_, index) =>
        getMean(
          getChannel(
            cropImage(image, { x: index * 16, y: 0, width: 16, height: 16 }),
            1,
          ),
        ),
      );
      expect(getStandardDeviation(getSteps(blockMeans))).toBeLessThan(0.1);
    });
  });
}

test('a flat colour is exact, with no dither speckle', async ({ render }) => {
  for (const hex of ['000000', 'FFFFFF', 'EFEFEF', 'DC0064', '0000FF']) {
    const image = await render(createFlatProject(`#${hex}`), {
      size: { width: 200, height: 200 },
    });
    const expected = createFlatImage(image, Buffer.from(`${hex}FF`, 'hex'));
    expect(compareImages(image, expected).max, hex).toBe(0);
  }
});

/** A print style can turn one level of rounding below it into another ink, so its tiles are tested on their own. */
function replacePrintByFilm(layer) {
  return layer.type === 'grain'
    ? { ...layer, params: { ...layer.params, style: 0 } }
    : layer;
}

test('a tile matches the same pixels of the whole frame for any stack', async ({
  render,
}) => {
  const size = { width: 640, height: 360 };
  const regions = [
    { x: 0, y: 0, width: 97, height: 61 },
    { x: 301, y: 143, width: 64, height: 64 },
    { x: 560, y: 299, width: 80, height: 61 },
  ];
  const property = fc.asyncProperty(
    fc.array(layerArbitrary.map(replacePrintByFilm), { maxLength: 5 }),
    async layers => {
      const design = withLayers(createVividGrid(3), layers);
      const whole = await render(design, { size });
      for (const region of regions) {
        const difference = compareImages(
          await render(design, { size, region }),
          cropImage(whole, region),
        );
        // Each pass can round a rare texel the other way, and later passes can amplify it.
        expect(difference.max).toBeLessThanOrEqual(3);
        expect(difference.shareWithinOneLevel).toBeGreaterThan(0.999);
        expect(difference.mean).toBeLessThan(0.05);
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 24, endOnFailure: true });
});

test('overlapping views agree at 8× zoom', async ({ render }) => {
  const design = withLayers(createVividGrid(3), [
    { type: 'warp' },
    { type: 'glass' },
    { type: 'chromatic', params: { amount: 0.2 } },
    { type: 'grain' },
  ]);
  const size = { width: 20000, height: 11250 };
  const view = await render(design, {
    size,
    region: { x: 17000, y: 9000, width: 400, height: 400 },
  });
  const part = await render(design, {
    size,
    region: { x: 17250, y: 9130, width: 150, height: 150 },
  });
  const difference = compareImages(
    part,
    cropImage(view, { x: 250, y: 130, width: 150, height: 150 }),
  );
  expect(difference.max).toBeLessThanOrEqual(1);
  expect(difference.mean).toBeLessThan(0.05);
});
