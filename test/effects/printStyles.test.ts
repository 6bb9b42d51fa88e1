import fc from 'fast-check';
import { parseHexColor } from '../../src/color/hex';
import { MAX_INK_COUNT, selectInks } from '../../src/effects/print/inks';
import { renderDesign } from '../render/support/cpuRenderer';
import { createRamp, withLayers } from '../render/support/designs';
import {
  compareImages,
  cropImage,
  getChannel,
  getMaxMagnitude,
  getMean,
  getPixel,
  getStandardDeviation,
  getSteps,
} from '../render/support/pixels';
import { createFlatProject } from '../support/projects';

const STYLES = {
  Stipple: { style: 1, size: 1 },
  'Halftone dots': { style: 2, size: 0.3 },
  'Halftone lines': { style: 2, shape: 1, size: 0.3 },
  Dither: { style: 3, size: 0.3 },
};
const BLACK_AND_WHITE = ['#000000', '#FFFFFF'];
const INKS = ['#141B4D', '#2447D6', '#FF4F8B', '#FFE14D', '#F7EFE0'];

function createPrint(design, inkHexColors, params) {
  const palette = inkHexColors.map(hex => parseHexColor(hex));
  return withLayers({ ...design, palette }, [{ type: 'grain', params }]);
}

/** Renders a square of `cropEdge` pixels from an artwork of `edge` pixels. */
function renderCrop(design, edge, cropEdge = 45) {
  return renderDesign(design, {
    size: { width: edge, height: edge },
    region: { x: 0, y: 0, width: cropEdge, height: cropEdge },
  });
}

/** Returns the fraction of the pixels that are exactly `hex`. */
function getInkShare(image, hex) {
  const ink = [...Buffer.from(hex.slice(1), 'hex'), 255].join();
  return getMean(
    Array.from({ length: image.width * image.height }, (_, index) =>
      Number(getPixel(image, index, 0).join() === ink),
    ),
  );
}

describe.each(Object.entries(STYLES))('%s', (_, params) => {
  const grayPrint = createPrint(
    createFlatProject('#666666'),
    BLACK_AND_WHITE,
    params,
  );

  it('prints a mix of two swatches with exactly those two', () => {
    const image = renderCrop(
      createPrint(createFlatProject('#FF986C'), INKS, params),
      2400,
      64,
    );
    const shares = INKS.map(hex => getInkShare(image, hex));
    expect(shares.map(share => share > 0)).toEqual([
      false,
      false,
      true,
      true,
      false,
    ]);
    expect(shares[2] + shares[3]).toBeGreaterThan(0.8);
  });

  it.each([300, 600, 1080])('has the tone of its thumbnail at %i', edge => {
    const [tone, thumbnailTone] = [edge, 60].map(size =>
      getMean(getChannel(renderCrop(grayPrint, size), 0)),
    );
    expect(Math.abs(tone - thumbnailTone)).toBeLessThan(12);
  });

  it('keeps its pattern in place from 1080 to 7560', () => {
    const renderRow = (scale, y) =>
      getChannel(
        renderDesign(grayPrint, {
          size: { width: 1080 * scale, height: 1080 * scale },
          region: { x: 0, y, width: 200 * scale, height: 1 },
        }),
        0,
      );
    const small = renderRow(1, 543);
    const large = renderRow(7, 543 * 7 + 3);
    const differences = small.map((level, x) =>
      Math.abs(level - large[7 * x + 3]),
    );
    expect(getStandardDeviation(small)).toBeGreaterThan(80);
    expect(getMean(differences)).toBeLessThan(25);
  });

  it('fades to its mean in a thumbnail', () => {
    const fine = createPrint(grayPrint, BLACK_AND_WHITE, {
      ...params,
      size: 0,
    });
    expect(
      getStandardDeviation(getChannel(renderCrop(fine, 97), 0)),
    ).toBeLessThan(10);
  });

  it('is the same in a tile as in the whole frame', () => {
    const design = createPrint(createRamp(INKS[1], INKS[2]), INKS, params);
    const size = { width: 700, height: 700 };
    const whole = renderDesign(design, {
      size,
      region: { x: 0, y: 300, width: 700, height: 8 },
    });
    const region = { x: 313, y: 303, width: 150, height: 5 };
    const tile = renderDesign(design, { size, region });
    expect(
      compareImages(tile, cropImage(whole, { ...region, y: 3 })).max,
    ).toBeLessThanOrEqual(2);
  });

  it('prints a translucent picture as it does an opaque one, and keeps its alpha', () => {
    const translucent = createFlatProject('#66666680', {
      backgroundColor: parseHexColor('#00000000'),
    });
    const image = renderCrop(
      createPrint(translucent, BLACK_AND_WHITE, params),
      1080,
    );
    expect(new Set(getChannel(image, 3))).toEqual(new Set([128]));
    expect(compareImages(image, renderCrop(grayPrint, 1080)).mean).toBeLessThan(
      5,
    );
  });
});

it.each([
  ['shadow', '#B06048'],
  ['light', '#E09880'],
])('%s on the only swatch prints as a pattern of the same tone', (_, hex) => {
  const picture = createFlatProject(hex);
  const image = renderCrop(
    createPrint(picture, ['#D08060'], STYLES.Dither),
    1080,
  );
  const levels = getChannel(image, 1);
  expect(getInkShare(image, '#D08060')).toBeGreaterThan(0.15);
  expect(getStandardDeviation(levels)).toBeGreaterThan(12);
  expect(
    Math.abs(getMean(levels) - 255 * picture.points[0].color.g),
  ).toBeLessThan(14);
});

it('large Dither cells have no blended border', () => {
  const design = createPrint(createFlatProject('#666666'), BLACK_AND_WHITE, {
    style: 3,
    size: 0.7,
  });
  expect(new Set(getChannel(renderCrop(design, 1080), 0))).toEqual(
    new Set([0, 255]),
  );
});

it('a colour far from every swatch keeps its hue', () => {
  const design = createPrint(
    createFlatProject('#20C040'),
    ['#400020', '#FFC0E0'],
    STYLES.Dither,
  );
  const [red, green, blue] = getPixel(renderCrop(design, 60, 1), 0, 0);
  expect(green - Math.max(red, blue)).toBeGreaterThan(90);
});

it('Spread narrows the pattern between two solid inks', () => {
  const [narrowShare, wideShare] = [0.1, 1].map(spread => {
    const design = createPrint(
      createRamp(...BLACK_AND_WHITE),
      BLACK_AND_WHITE,
      { ...STYLES.Dither, spread },
    );
    return getInkShare(renderDesign(design), '#000000');
  });
  expect(narrowShare).toBeGreaterThan(wideShare + 0.1);
});

it('the tone has no step where the pair of inks changes', () => {
  const ink = fc.constantFrom(...INKS);
  // In a row this thin the pattern has faded to its mean.
  const request = {
    size: { width: 2000, height: 2 },
    region: { x: 0, y: 0, width: 2000, height: 1 },
  };
  fc.assert(
    fc.property(ink, ink, (left, right) => {
      const image = renderDesign(
        createPrint(createRamp(left, right), INKS, { style: 2 }),
        request,
      );
      const steps = [0, 1, 2].map(channel =>
        getMaxMagnitude(getSteps(getChannel(image, channel))),
      );
      expect(Math.max(...steps)).toBeLessThanOrEqual(4);
    }),
    { numRuns: 15, seed: 1 },
  );
});

describe('selectInks', () => {
  const createGrays = count =>
    Array.from({ length: count }, (_, index) => {
      const level = 1 - index / Math.max(1, count - 1);
      return { r: level, g: level, b: level, a: 1, space: 'srgb' };
    });

  it('merges equal swatches', () => {
    expect(selectInks([...createGrays(2), ...createGrays(2)])).toEqual([
      [0, 0, 0],
      [1, 1, 1],
    ]);
  });

  it('spreads its inks over a palette of 36', () => {
    const levels = selectInks(createGrays(36)).map(([red]) => red);
    expect(levels).toHaveLength(MAX_INK_COUNT);
    expect([levels[0], levels.at(-1)]).toEqual([0, 1]);
    expect(Math.min(...getSteps(levels))).toBeGreaterThan(0.1);
  });

  it.each([1, 2, 3, 4, 5, 6, 7, 8, 36])(
    'lets a swatch of %i print as a solid',
    count => {
      const design = withLayers(
        createFlatProject('#FFFFFF', { palette: createGrays(count) }),
        [{ type: 'grain', params: STYLES.Stipple }],
      );
      expect(getInkShare(renderCrop(design, 1080, 20), '#FFFFFF')).toBe(1);
    },
  );
});
