import path from 'node:path';
import sharp from 'sharp';
import { formatHexColor, parseHexColor } from '../../src/color/hex';
import { extractPalette } from '../../src/photo/extractPalette';
import { convertImageToLab } from '../../src/photo/labPixels';
import { PHOTO_SWATCH_COUNTS } from '../../src/photo/projectFromPhoto';
import {
  getPaletteDifference,
  HAS_SAMPLES,
  SAMPLE_DIRECTORY,
} from '../support/colors';
import {
  createImage,
  createStripes,
  downscaleImage,
  STRIPE_HEX_COLORS,
  toSharpImage,
} from '../support/images';

const extractImagePalette = (image, swatchCount) =>
  extractPalette(convertImageToLab(image), swatchCount);
const extractHexCodes = (image, swatchCount) =>
  extractImagePalette(image, swatchCount).map(formatHexColor);

/** A blue ramp with a red band over `redFraction` of it. */
const createAccentImage = redFraction =>
  createImage(100, 100, (x, y) =>
    y < redFraction ? [255, 0, 0] : [20, 60 + 120 * x, 140 + 110 * x],
  );

test.each([5, 2])(
  '%i downscaled flat stripes with 5 swatches give those colours and no blends',
  async stripeCount => {
    const hexColors = STRIPE_HEX_COLORS.slice(0, stripeCount);
    const image = await downscaleImage(
      toSharpImage(createStripes(hexColors, 333, 200)),
    );
    const palette = extractImagePalette(image, 5);
    const expected = hexColors.map(hex => parseHexColor(hex));

    expect(palette).toHaveLength(stripeCount);
    expect(getPaletteDifference(palette, expected)).toBeLessThan(1);
  },
);

test('a single pixel gives its colour once', () => {
  expect(extractHexCodes(createStripes(['#635BFF'], 1, 1), 8)).toEqual([
    '#635BFF',
  ]);
});

test('transparent pixels do not count', () => {
  const image = createStripes(['#FF000000', '#00FF0000', '#635BFF']);

  expect(extractHexCodes(image, 4)).toEqual(['#635BFF']);
});

test('small areas on a dominant background are each found', () => {
  const background = Array(27).fill('#FFFFFF');
  const image = createStripes([...STRIPE_HEX_COLORS, ...background]);

  expect(extractHexCodes(image, 6).sort()).toEqual(
    [...STRIPE_HEX_COLORS, '#FFFFFF'].sort(),
  );
});

test('an accent covering 3% becomes a swatch', () => {
  expect(extractHexCodes(createAccentImage(0.03), 5)).toContain('#FF0000');
});

test('an accent covering 1% is dropped, and a split restores the count', () => {
  const palette = extractImagePalette(createAccentImage(0.01), 5);

  expect(palette.map(({ r }) => r < 0.15)).toEqual(Array(5).fill(true));
});

test('an image that spans the whole sRGB gamut gives 8 swatches', () => {
  const image = createImage(512, 512, (x, y) => [
    256 * ((8 * x) % 1),
    256 * ((8 * y) % 1),
    4.04 * (8 * Math.floor(8 * y) + Math.floor(8 * x)),
  ]);

  expect(extractImagePalette(image, 8)).toHaveLength(8);
});

(HAS_SAMPLES ? test : test.skip).each([
  'photo-coffee.png',
  'photo-cat.png',
  'photo-rocket.jpg',
  'exif-1.jpg',
])(
  'a recompressed, differently downscaled %s gives the same palette',
  async name => {
    const filePath = path.join(SAMPLE_DIRECTORY, name);
    const original = await downscaleImage(sharp(filePath));
    const copyBytes = await sharp(filePath)
      .resize(400)
      .webp({ quality: 85 })
      .toBuffer();
    const copy = await downscaleImage(sharp(copyBytes), 'lanczos3');

    for (const count of PHOTO_SWATCH_COUNTS) {
      expect(
        getPaletteDifference(
          extractImagePalette(original, count),
          extractImagePalette(copy, count),
        ),
      ).toBeLessThan(3);
    }
  },
);
