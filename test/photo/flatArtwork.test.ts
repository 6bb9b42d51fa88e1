import fc from 'fast-check';
import sharp from 'sharp';
import { formatHexColor, parseHexColor } from '../../src/color/hex';
import { downscaleFlatArtwork } from '../../src/photo/flatArtwork';
import { createProjectFromPhoto } from '../../src/photo/projectFromPhoto';
import { createRandomSource } from '../../src/utils/random';
import { getPaletteDifference } from '../support/colors';
import {
  createImage,
  createRepeatingStripes,
  loadPhotoWithSharp,
  STRIPE_HEX_COLORS,
  toSharpImage,
} from '../support/images';

const SORTED_HEX_COLORS = [...STRIPE_HEX_COLORS].sort();

async function importPalette(sharpImage, swatchCount = 8) {
  const photo = await loadPhotoWithSharp(await sharpImage.toBuffer());
  return createProjectFromPhoto(photo, swatchCount).palette;
}

async function importHexCodes(sharpImage, swatchCount?) {
  const palette = await importPalette(sharpImage.png(), swatchCount);
  return palette.map(formatHexColor).sort();
}

const createStripeImage = (hexColors, stripeWidth, width, height) =>
  toSharpImage(createRepeatingStripes(hexColors, stripeWidth, width, height));

test('stripes of any width and number give their colours and no blends', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 2, max: 5 }),
      fc.integer({ min: 1, max: 12 }),
      fc.integer({ min: 1, max: 40 }),
      async (colorCount, stripeWidth, repeatCount) => {
        const hexColors = SORTED_HEX_COLORS.slice(0, colorCount);
        const width = colorCount * stripeWidth * repeatCount;
        const image = createStripeImage(hexColors, stripeWidth, width, 24);
        expect(await importHexCodes(image)).toEqual(hexColors);
      },
    ),
    { seed: 1, numRuns: 20 },
  ));

test('1 px stripes that average to one colour at 128 px give their own colours', async () => {
  const image = createStripeImage(STRIPE_HEX_COLORS, 1, 5 * 128, 100);

  expect(await importHexCodes(image)).toEqual(SORTED_HEX_COLORS);
});

test.each(['rotate(30)', 'rotate(45)', 'translate(0.5)'])(
  'antialiased edges of narrow stripes under %s give no blends',
  async transform => {
    const stripes = Array.from(
      { length: 200 },
      (_, index) =>
        `<rect x="${4 * index}" y="-400" width="5" height="900" fill="${STRIPE_HEX_COLORS[index % 5]}"/>`,
    );
    const svg = `<svg width="400" height="300"><g transform="${transform}">${stripes.join('')}</g></svg>`;

    expect(await importHexCodes(sharp(Buffer.from(svg)))).toEqual(
      SORTED_HEX_COLORS,
    );
  },
);

test('narrow stripes in a JPEG give their colours and no blends', async () => {
  const image = createStripeImage(STRIPE_HEX_COLORS, 13, 1300, 100);
  const palette = await importPalette(image.jpeg({ quality: 90 }));
  const expected = STRIPE_HEX_COLORS.map(hex => parseHexColor(hex));

  expect(palette).toHaveLength(5);
  expect(getPaletteDifference(palette, expected)).toBeLessThan(3);
});

test('artwork with more colours than swatches gives some of its own colours', async () => {
  const image = createStripeImage(STRIPE_HEX_COLORS, 10, 500, 100);
  const hexCodes = await importHexCodes(image, 4);

  expect(hexCodes).toHaveLength(4);
  expect(STRIPE_HEX_COLORS).toEqual(expect.arrayContaining(hexCodes));
});

const random = createRandomSource(1);
const createGray = level => [level, level, level];

test.each([
  ['a grey ramp', x => createGray(255 * x)],
  ['grey noise', () => createGray(100 + 60 * random())],
  [
    'a ramp between flat areas',
    x => createGray(255 * Math.min(1, Math.max(0, 5 * x - 2))),
  ],
  [
    'a shaded object on white',
    (x, y) => (x < 0.1 ? [200 * y, 40, 900 * x] : createGray(255)),
  ],
])('%s is not flat artwork', (_name, getPixel) => {
  const image = createImage(256, 128, getPixel);

  expect(downscaleFlatArtwork(image, { width: 128, height: 64 })).toBeNull();
});
