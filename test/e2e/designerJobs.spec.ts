import { areColorsEqual } from '../../src/color/equality';
import sharp from 'sharp';
import { getButton, openApp, selectOption, selectTab } from './support/app';
import {
  getHandle,
  openBlankEditor,
  readSavedProject,
  waitForEditor,
} from './support/editor';
import {
  decodeImage,
  decodeVideoFrames,
  exportFile,
  getMaxDeviation,
  probeVideo,
} from './support/exportedFiles';
import { expect, test } from './support/fixtures';
import { dragSlider, getCenter } from '../../dev/automation/touch';

const BRAND_PURPLE = [0x63, 0x5b, 0xff, 255];
const BRAND_PIXELS = [
  BRAND_PURPLE,
  [0x0a, 0x25, 0x40, 255],
  [0x00, 0xd4, 0xff, 255],
];
const CENTER_POINT_INDEX = 4;

const SUNSET_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="450" height="800">
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#1030a0" /><stop offset="0.5" stop-color="#c060b0" /><stop offset="1" stop-color="#ff9020" />
  </linearGradient>
  <rect width="450" height="800" fill="url(#sky)" />
</svg>`;

function getPixelUnderPoint(image, point) {
  return image.getPixel(point.x * image.width, point.y * image.height);
}

async function selectCenterPoint(page) {
  const handle = getHandle(page, CENTER_POINT_INDEX + 1);
  const { x, y } = await getCenter(handle);
  await page.touchscreen.tap(x, y);
  await expect(handle).toBeChecked();
}

test('a photo becomes a 1290x2796 wallpaper with its layout', async ({
  page,
}) => {
  const buffer = await sharp(Buffer.from(SUNSET_SVG)).jpeg().toBuffer();
  page.on('filechooser', chooser =>
    chooser.setFiles({ name: 'sunset.jpg', mimeType: 'image/jpeg', buffer }),
  );
  await openApp(page);
  await getButton(page, 'From image').tap();
  await getButton(page, 'Photos').tap();
  await getButton(page, 'Create').tap();
  await waitForEditor(page);

  const file = await exportFile(page, { size: { width: 1290, height: 2796 } });

  const image = await decodeImage(file.path);
  const [topRed, , topBlue] = image.getPixel(645, 100);
  const [bottomRed, , bottomBlue] = image.getPixel(645, 2700);
  expect(image).toMatchObject({ width: 1290, height: 2796 });
  expect(topBlue - topRed).toBeGreaterThan(80);
  expect(bottomRed - bottomBlue).toBeGreaterThan(80);
});

test('pasted, locked brand colours survive a shuffle into a 1920x1080 slide', async ({
  page,
}) => {
  await openBlankEditor(page);
  await selectTab(page, 'Colours');
  await getButton(page, 'Palettes').tap();
  await getButton(page, 'Paste').tap();
  await page
    .getByRole('textbox', { name: 'Colour list' })
    .fill('#635BFF, 0a2540\nrgb(0 212 255) #ffd166');
  await getButton(page, 'Use as palette').tap();
  for (const swatchNumber of [1, 2, 3]) {
    await page
      .getByRole('switch', { name: `Lock swatch ${swatchNumber}` })
      .tap();
  }
  await getButton(page, 'Shuffle palette').tap();
  const { points, palette } = await readSavedProject(page);

  const file = await exportFile(page, { format: 'webp', size: 'Slide' });

  const image = await decodeImage(file.path);
  expect(image).toMatchObject({ width: 1920, height: 1080 });
  BRAND_PIXELS.forEach((expectedPixel, swatchIndex) => {
    const point = points.find(({ color }) =>
      areColorsEqual(color, palette[swatchIndex]),
    );
    expect(
      getMaxDeviation(getPixelUnderPoint(image, point), expectedPixel),
    ).toBeLessThanOrEqual(3);
  });
});

test('a 2880x1200 WebP has #635BFF under its point', async ({ page }) => {
  await openBlankEditor(page);
  await selectCenterPoint(page);
  await getButton(page, 'Custom colour').tap();
  await page.getByRole('textbox', { name: 'Colour value' }).fill('#635BFF');
  await getButton(page, 'Done').tap();
  const { points } = await readSavedProject(page);

  const file = await exportFile(page, {
    format: 'webp',
    size: { width: 2880, height: 1200 },
  });

  const image = await decodeImage(file.path);
  const pixel = getPixelUnderPoint(image, points[CENTER_POINT_INDEX]);
  expect(image).toMatchObject({ width: 2880, height: 1200 });
  expect(getMaxDeviation(pixel, BRAND_PURPLE)).toBeLessThanOrEqual(3);
});

test('a 1080x1920 loop holds still under a pinned point', async ({ page }) => {
  await openBlankEditor(page);
  await selectTab(page, 'Canvas');
  await selectOption(page, '9:16');
  await selectTab(page, 'Motion');
  await dragSlider(page, 'Intensity', 1);
  await dragSlider(page, 'Loop', 0);
  await selectCenterPoint(page);
  await getButton(page, 'Pin point').tap();
  const { points } = await readSavedProject(page);

  const file = await exportFile(page, { format: 'mp4', size: 'Story' });

  const [firstFrame, ...laterFrames] = decodeVideoFrames(
    file.path,
    [0, 15, 30, 45],
  );
  const getLargestChange = point =>
    getMaxDeviation(
      laterFrames.flatMap(frame => getPixelUnderPoint(frame, point)),
      getPixelUnderPoint(firstFrame, point),
    );
  expect(probeVideo(file.path)).toMatchObject({
    width: 1080,
    height: 1920,
    nb_frames: '60',
  });
  expect(getLargestChange(points[CENTER_POINT_INDEX])).toBeLessThanOrEqual(3);
  expect(Math.max(...points.map(getLargestChange))).toBeGreaterThan(20);
});
