import sharp from 'sharp';
import { formatHexColor, parseHexColor } from '../../src/color/hex';
import { createProjectFromPhoto } from '../../src/photo/projectFromPhoto';
import { getPaletteDifference } from '../support/colors';
import {
  createImage,
  createRepeatingStripes,
  createStripes,
  loadPhotoWithSharp,
  STRIPE_HEX_COLORS,
  toSharpImage,
} from '../support/images';
import { createLogo } from '../support/logo';
import { getButton, readStoredProjects, selectOption } from './support/app';
import { getTapPosition, tapTwice } from './support/doubleTap';
import { leaveEditor, readSavedProject, waitForEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import {
  getPaletteColors,
  importImageBytes,
  openImageImport,
  openPhotoHarness,
  pickImage,
  readShownPalette,
} from './support/imageImport';

const toFile = buffer => ({ name: 'image.png', mimeType: 'image/png', buffer });
const createStripeImage = (stripeCount = 5) =>
  toSharpImage(
    createStripes(STRIPE_HEX_COLORS.slice(0, stripeCount), 600, 800),
  );
const createStripeFile = async (stripeCount?) =>
  toFile(await createStripeImage(stripeCount).png().toBuffer());
const getStripeDifference = palette =>
  getPaletteDifference(
    palette,
    STRIPE_HEX_COLORS.map(hex => parseHexColor(hex)),
  );

test('acceptance 4: a photo with 5 swatches makes a project with 5 of its colours', async ({
  page,
}) => {
  await openImageImport(page);
  await selectOption(page, '5');
  await pickImage(page, await createStripeFile(), 'Photos');
  await getButton(page, 'Create').tap();
  await waitForEditor(page);

  const { palette, aspectRatio } = await readSavedProject(page);
  expect(palette).toHaveLength(5);
  expect(getStripeDifference(palette)).toBeLessThan(1);
  expect(aspectRatio).toBe('3:4');
});

test('acceptance 5: denied photo access shows the message, and Files still works', async ({
  page,
}) => {
  await openImageImport(page, ({ photos }) => {
    photos.pickPhoto = async () => ({ status: 'denied' });
  });
  await getButton(page, 'Photos').tap();
  await expect(page.getByRole('alert')).toContainText(
    'Photo access is off. Choose a file instead or allow access in Settings',
  );

  await pickImage(page, await createStripeFile());
  await expect(getPaletteColors(page)).toHaveCount(5);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a double tap on Create makes one design, and Back leads to the Gallery', async ({
  page,
}) => {
  await openImageImport(page);
  await pickImage(page, await createStripeFile());
  await selectOption(page, '4');
  await tapTwice(page, await getTapPosition(getButton(page, 'Create')));
  await waitForEditor(page);
  await leaveEditor(page);

  await expect(page.getByRole('tab', { name: 'Gallery' })).toBeVisible();
  expect((await readSavedProject(page)).palette).toHaveLength(4);
  expect(await readStoredProjects(page)).toHaveLength(1);
});

test('two flat stripes with 5 swatches give those two and a note', async ({
  page,
}) => {
  await openImageImport(page);
  await pickImage(page, await createStripeFile(2));

  await expect(page.getByRole('alert')).toContainText(
    'This image has only 2 distinct colours',
  );
  expect((await readShownPalette(page)).map(formatHexColor)).toEqual(
    STRIPE_HEX_COLORS.slice(0, 2),
  );
});

test('stripes of 2 px in a large image give their colours and no blends', async ({
  page,
}) => {
  const stripes = createRepeatingStripes(STRIPE_HEX_COLORS, 2, 1280, 720);
  await openImageImport(page);
  await selectOption(page, '8');
  await pickImage(page, toFile(await toSharpImage(stripes).png().toBuffer()));

  await expect(getPaletteColors(page)).toHaveCount(5);
  expect(getStripeDifference(await readShownPalette(page))).toBe(0);
});

test('cancelling a picker keeps the photo and shows no error', async ({
  page,
}) => {
  await openImageImport(page);
  await pickImage(page, await createStripeFile());
  await pickImage(page, [], 'Photos');

  await expect(getPaletteColors(page)).toHaveCount(5);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a file that cannot be used is refused with its cause', async ({
  page,
}) => {
  const jpeg = await createStripeImage().jpeg().toBuffer();
  const oversizedJpeg = await sharp({
    create: { width: 8000, height: 6000, channels: 3, background: 'teal' },
  })
    .jpeg({ optimiseCoding: false })
    .toBuffer();
  await openImageImport(page);

  for (const [bytes, expected] of [
    [oversizedJpeg, /Image too large.*8000 × 6000 \(48 MP\).*40 MP/],
    [jpeg.subarray(0, jpeg.length / 2), /JPEG file is damaged or incomplete/],
    [Buffer.from('Shopping list'), /Can't open this image.*isn't an image/],
  ]) {
    await pickImage(page, toFile(bytes));
    await expect(page.getByRole('alert')).toHaveText(expected);
  }
  await expect(getButton(page, 'Create')).toBeHidden();
});

test('a refusal names its file while the previous photo is shown', async ({
  page,
}) => {
  await openImageImport(page);
  await pickImage(page, await createStripeFile());
  await pickImage(page, { ...toFile(Buffer.from('Eggs')), name: 'list.png' });

  await expect(page.getByRole('alert')).toContainText(
    "“list.png” wasn't opened. This file isn't an image",
  );
  await expect(getPaletteColors(page)).toHaveCount(5);
});

test('a logo with small marks is told that they cover too little', async ({
  page,
}) => {
  await openImageImport(page);
  await pickImage(page, toFile(await createLogo(0.01).png().toBuffer()));

  await expect(page.getByRole('alert')).toContainText(
    'The other colours cover too little of this image',
  );
});

test('a panorama is shown whole', async ({ page }) => {
  const panorama = toSharpImage(createStripes(STRIPE_HEX_COLORS, 2000, 400));
  await openImageImport(page);
  await pickImage(page, toFile(await panorama.png().toBuffer()));

  const photo = page.getByRole('img', { name: 'Photo', exact: true });
  const { width, height } = await photo.boundingBox();
  expect(width / height).toBeCloseTo(5, 1);
});

test("a photo's palette can be kept", async ({ page }) => {
  await openImageImport(page);
  await pickImage(page, await createStripeFile());
  await getButton(page, 'Keep palette').tap();
  await page.getByRole('textbox').fill('Stripes');
  await page.keyboard.press('Enter');

  await expect(getButton(page, 'Kept palette')).toBeVisible();
});

test('a Display P3 profile is honoured', async ({ page }) => {
  const bytes = await createStripeImage()
    .withIccProfile('p3')
    .jpeg({ quality: 95 })
    .toBuffer();
  await openImageImport(page);
  await pickImage(page, toFile(bytes));

  await expect(getPaletteColors(page)).toHaveCount(5);
  expect(getStripeDifference(await readShownPalette(page))).toBeLessThan(1.5);
});

test('a CMYK profile is honoured for light colours', async ({ page }) => {
  // Chromium merges black ink into the other three before it applies the profile,
  // and has no black point compensation, so its dark colours differ from sharp's.
  const lightStripes = createStripes([
    '#8FD3F0',
    '#F6A9C9',
    '#FFF07A',
    '#A5D9A7',
  ]);
  const bytes = await toSharpImage(lightStripes)
    .removeAlpha()
    .toColourspace('cmyk')
    .withIccProfile('cmyk')
    .jpeg({ quality: 95 })
    .toBuffer();
  const expected = createProjectFromPhoto(await loadPhotoWithSharp(bytes), 4);
  await openPhotoHarness(page);
  const [{ palette }] = await importImageBytes(page, bytes, [4]);

  expect(getPaletteDifference(palette, expected.palette)).toBeLessThan(3);
});

test('each EXIF orientation gives an upright mesh', async ({ page }) => {
  const quadrants = createImage(320, 180, (x, y) => [
    x < 0.5 ? 0 : 255,
    y < 0.5 ? 0 : 255,
    0,
  ]);
  const importLayout = async bytes => {
    const [{ aspectRatio, points }] = await importImageBytes(page, bytes, [4]);
    return {
      aspectRatio,
      swatchIndices: points.map(point => point.swatchIndex),
    };
  };
  await openPhotoHarness(page);

  for (let orientation = 1; orientation <= 8; orientation++) {
    const tagged = await toSharpImage(quadrants)
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    const upright = await sharp(tagged).autoOrient().png().toBuffer();
    expect(await importLayout(tagged)).toEqual(await importLayout(upright));
  }
});
