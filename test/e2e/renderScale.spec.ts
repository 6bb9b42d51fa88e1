import sharp from 'sharp';
import { EFFECT_TYPES } from '../../src/effects/registry';
import { createVividGrid, withLayers } from '../render/support/designs';
import {
  compareImages,
  getChannel,
  getColumnMeans,
  getMaxMagnitude,
  getMean,
  getStandardDeviation,
} from '../render/support/pixels';
import { createFlatProject } from '../support/projects';
import { expect } from './support/fixtures';
import { test } from './support/renderFixture';

/** The top left third of a square artwork, which keeps the large renders short. */
function getCornerRequest(edge) {
  return {
    size: { width: edge, height: edge },
    region: { x: 0, y: 0, width: edge / 3, height: edge / 3 },
  };
}

async function transformImage({ width, height, pixels }, transform) {
  const { data, info } = await transform(
    sharp(pixels, { raw: { width, height, channels: 4 } }),
  )
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}

function createGreyGrain(params = {}, layersAbove = []) {
  return withLayers(createFlatProject('#808080'), [
    { type: 'grain', params },
    ...layersAbove,
  ]);
}

/** Returns the grain strength of `small` over that of `large` scaled down to its size. */
async function getStrengthRatio(small, large) {
  const scaled = await transformImage(large, image =>
    image.resize(small.width),
  );
  return (
    getStandardDeviation(getChannel(small, 1)) /
    getStandardDeviation(getChannel(scaled, 1))
  );
}

/** Returns the correlation of `values` with themselves, `lag` entries later. */
function getAutocorrelation(values, lag) {
  let productSum = 0;
  let squareSum = 0;
  for (let index = lag; index < values.length; index++) {
    productSum += values[index] * values[index - lag];
    squareSum += values[index] * values[index];
  }
  return productSum / squareSum;
}

test('every effect gives the same picture at 1080 as at 3840 scaled down', async ({
  render,
}) => {
  const layers = [
    ...EFFECT_TYPES.map(type => ({ type })),
    { type: 'glass', params: { style: 1 } },
    { type: 'glass', params: { style: 2 } },
  ];
  for (const layer of layers) {
    const design = withLayers(createVividGrid(3), [layer]);
    const small = await render(design, getCornerRequest(1080));
    const large = await render(design, getCornerRequest(3840));
    const scaled = await transformImage(large, image =>
      image.resize(small.width),
    );
    expect
      .soft(compareImages(small, scaled).mean, JSON.stringify(layer))
      .toBeLessThan(1.5);
  }
});

for (const size of [0, 0.3, 1]) {
  test(`grain of size ${size} keeps its strength within 20% at 1080 and in a preview`, async ({
    render,
  }) => {
    const design = createGreyGrain({ size });
    const large = await render(design, getCornerRequest(3840));
    for (const edge of [1080, 360]) {
      const small = await render(design, getCornerRequest(edge));
      const ratio = await getStrengthRatio(small, large);
      expect
        .soft(Math.abs(ratio - 1), `ratio ${ratio} at ${edge}`)
        .toBeLessThan(0.2);
    }
  });
}

test.describe('grain keeps its strength within 20% at 1080 and at 3840 scaled down', () => {
  // Without edge light, all variation on flat grey is grain.
  const createGlass = params => ({
    type: 'glass',
    params: { light: 0, ...params },
  });
  const createDirectionalBlur = angle => ({
    type: 'blur',
    params: { style: 1, amount: 0.2, angle },
  });
  const stacks = {
    'fluted glass': [createGlass({ style: 0 })],
    'oblique fluted glass': [createGlass({ style: 0, angle: 45 })],
    'translucent glass': [{ ...createGlass({ style: 0 }), opacity: 0.5 }],
    'strong rippled glass': [createGlass({ style: 1, strength: 1, size: 0.1 })],
    'frosted glass': [createGlass({ style: 2 })],
    'a horizontal blur': [createDirectionalBlur(0)],
    'an oblique blur': [createDirectionalBlur(30)],
    'a warp': [{ type: 'warp' }],
    'the strongest warp': [
      { type: 'warp', params: { amount: 1, scale: 0, detail: 1 } },
    ],
    'chromatic aberration': [{ type: 'chromatic' }],
    'glass and a blur': [createGlass({ style: 0 }), createDirectionalBlur(60)],
  };
  for (const [name, layers] of Object.entries(stacks)) {
    test(`below ${name}`, async ({ render }) => {
      const design = createGreyGrain({ amount: 1 }, layers);
      const ratio = await getStrengthRatio(
        await render(design, getCornerRequest(1080)),
        await render(design, getCornerRequest(3840)),
      );
      expect(Math.abs(ratio - 1), `ratio ${ratio}`).toBeLessThan(0.2);
    });
  }
});

for (const [axis, width, height, rotation] of [
  ['horizontal', 7680, 256, 0],
  ['vertical', 256, 7680, 90],
]) {
  test.describe(`grain at 7680 along the ${axis} axis`, () => {
    async function renderStrip(render) {
      const strip = await render(createGreyGrain({ size: 0 }), {
        size: { width: 7680, height: 7680 },
        region: {
          x: (7680 - width) / 2,
          y: (7680 - height) / 2,
          width,
          height,
        },
      });
      return transformImage(strip, image => image.rotate(rotation));
    }

    test('does not repeat', async ({ render }) => {
      const levels = getChannel(await renderStrip(render), 1).subarray(
        0,
        7680 * 16,
      );
      const mean = getMean(levels);
      const deviations = levels.map(level => level - mean);
      const correlations = Array.from({ length: 1920 }, (_, index) =>
        getAutocorrelation(deviations, 16 + 2 * index),
      );
      expect(getMaxMagnitude(correlations)).toBeLessThan(0.1);
    });

    test('has no stripe', async ({ render }) => {
      const strip = await renderStrip(render);
      const offsets = getColumnMeans(strip, 1).map(mean => mean - 128);
      // A column averages about 50 grains, so chance alone reaches half of this.
      expect(getMaxMagnitude(offsets)).toBeLessThan(
        getStandardDeviation(getChannel(strip, 1)),
      );
    });
  });
}
