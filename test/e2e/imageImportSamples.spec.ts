import { convertLrgbToRgb } from 'culori';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {
  createProjectFromPhoto,
  PHOTO_SWATCH_COUNTS,
} from '../../src/photo/projectFromPhoto';
import {
  getPaletteDifference,
  HAS_SAMPLES,
  SAMPLE_DIRECTORY,
} from '../support/colors';
import {
  createImage,
  loadPhotoWithSharp,
  toSharpImage,
} from '../support/images';
import { expect, test } from './support/fixtures';
import {
  importImageBytes,
  openImageImport,
  openPhotoHarness,
  pickImage,
} from './support/imageImport';

const getSamplePath = name => path.join(SAMPLE_DIRECTORY, name);
const listSamples = pattern =>
  readdirSync(SAMPLE_DIRECTORY).filter(name => pattern.test(name));
const importSample = (page, name, swatchCounts) =>
  importImageBytes(page, readFileSync(getSamplePath(name)), swatchCounts);

/** Returns a PNG that maps each pixel's four channels, as fractions, to sRGB and alpha. */
async function convertPixels(sharpImage, convertPixel) {
  const { data, info } = await sharpImage
    .raw()
    .toBuffer({ resolveWithObject: true });
  return toSharpImage(
    createImage(info.width, info.height, (x, y) => {
      const offset =
        4 *
        (Math.floor(y * info.height) * info.width + Math.floor(x * info.width));
      const channels = [...data.subarray(offset, offset + 4)].map(
        value => value / 255,
      );
      return convertPixel(channels).map(value => Math.round(value * 255));
    }),
  )
    .png()
    .toBuffer();
}

/** Returns the sample in a form that libvips and Little CMS decode correctly. */
function readReferenceBytes(name) {
  const image = sharp(getSamplePath(name));
  if (name === 'palette.png') {
    // Its gAMA chunk declares linear values, which libvips ignores.
    return convertPixels(image, ([r, g, b, alpha]) => {
      const encoded = convertLrgbToRgb({ r, g, b });
      return [encoded.r, encoded.g, encoded.b, alpha];
    });
  }
  if (name === 'cmyk.jpg') {
    // It has no profile. libvips would assume a press; this is CSS's device-cmyk() rule.
    return convertPixels(
      image.pipelineColourspace('cmyk').toColourspace('cmyk'),
      ([cyan, magenta, yellow, black]) =>
        [cyan, magenta, yellow].map(ink => (1 - ink) * (1 - black)),
    );
  }
  return readFileSync(getSamplePath(name));
}

test.skip(!HAS_SAMPLES, 'The sample images are not present');

test.beforeEach(({ page }) => openPhotoHarness(page));

test('every sample gives the palette of an independent decode', async ({
  page,
}) => {
  const names = listSamples(/\.(jpg|png|gif|webp)$/);
  expect(names).not.toHaveLength(0);

  for (const name of names) {
    const projects = await importSample(page, name, PHOTO_SWATCH_COUNTS);
    const reference = await loadPhotoWithSharp(await readReferenceBytes(name));
    PHOTO_SWATCH_COUNTS.forEach((count, index) => {
      const expected = createProjectFromPhoto(reference, count).palette;
      const difference = getPaletteDifference(
        projects[index].palette,
        expected,
      );
      expect.soft(difference, `${name}, ${count} swatches`).toBeLessThan(3);
    });
  }
});

test('the eight orientations of one photo give the same mesh at every count', async ({
  page,
}) => {
  const expected = await importSample(page, 'exif-1.jpg', PHOTO_SWATCH_COUNTS);

  for (const name of listSamples(/^exif-[2-8]/)) {
    const projects = await importSample(page, name, PHOTO_SWATCH_COUNTS);
    projects.forEach(({ aspectRatio, points, palette }, countIndex) => {
      const differences = points.map(({ color }, index) =>
        getPaletteDifference(
          [color],
          [expected[countIndex].points[index].color],
        ),
      );
      expect(aspectRatio, name).toBe('16:9');
      expect
        .soft(Math.max(...differences), `${name}, ${palette.length} swatches`)
        .toBeLessThan(3);
    });
  }
});

test('copies of one photo in other profiles give the same palette at every count', async ({
  page,
}) => {
  const expected = await importSample(
    page,
    'photo-coffee.png',
    PHOTO_SWATCH_COUNTS,
  );

  for (const name of listSamples(/^derived-coffee/)) {
    const projects = await importSample(page, name, PHOTO_SWATCH_COUNTS);
    const differences = projects.map(({ palette }, index) =>
      getPaletteDifference(palette, expected[index].palette),
    );
    expect(Math.max(...differences), name).toBeLessThan(3);
  }
});

test('a HEIC that Chromium cannot decode is named as such', async ({
  page,
}) => {
  await openImageImport(page);
  for (const name of ['rgb8.heic', 'rgb10.heic']) {
    await pickImage(page, getSamplePath(name));
    await expect(page.getByRole('alert')).toContainText(
      "This HEIC image can't be read here",
    );
  }
});
