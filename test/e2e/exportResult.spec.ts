import sharp from 'sharp';
import { createRampProject } from '../support/ramps';
import { getButton, selectOption, selectTab } from './support/app';
import { openEditor } from './support/editor';
import {
  exportFile,
  getExportSheet,
  openExportSheet,
  saveExportResult,
  tickTile,
  waitForExportResult,
} from './support/exportedFiles';
import { expect, test } from './support/fixtures';

const SMALL_CHOICES = { format: 'webp', size: { width: 64, height: 48 } };

test.beforeEach(({ page }) =>
  openEditor(page, createRampProject('#FFD6A5', '#FDA4AF', { name: 'Peach' })),
);

async function renderSmallStill(page) {
  const sheet = await openExportSheet(page, SMALL_CHOICES);
  await getButton(sheet, 'Render').tap();
  await waitForExportResult(page);
  return sheet;
}

test('eight wallpapers reach Photos in eight taps', async ({ page }) => {
  const downloads = [];
  page.on('download', download => downloads.push(download));
  const phoneSize = await page.evaluate(
    () =>
      `${screen.width * devicePixelRatio}x${screen.height * devicePixelRatio}`,
  );

  const sheet = await openExportSheet(page);
  for (const name of ['This phone', 'Slide', 'Story', 'Square', 'Dark too']) {
    await tickTile(sheet, name);
  }
  await expect(sheet.getByRole('img', { name: 'Preview at' })).toHaveCount(8);
  await getButton(sheet, 'Render').tap();
  await waitForExportResult(page);
  await getButton(sheet, 'Save to Photos').tap();

  await expect(sheet.getByText('Saved to Photos')).toBeVisible();
  await expect.poll(() => downloads.length).toBe(8);
  const measuredNames = [];
  for (const download of downloads) {
    const image = sharp(await download.path());
    const { width, height } = await image.metadata();
    const [meanRed] = await image.resize(1, 1).raw().toBuffer();
    measuredNames.push(
      `Peach-${meanRed > 200 ? 'light' : 'dark'}-${width}x${height}.png`,
    );
  }
  const expectedNames = ['light', 'dark'].flatMap(appearance =>
    [phoneSize, '1920x1080', '1080x1920', '1080x1080'].map(
      size => `Peach-${appearance}-${size}.png`,
    ),
  );
  expect(downloads.map(download => download.suggestedFilename())).toEqual(
    expectedNames,
  );
  expect(measuredNames).toEqual(expectedNames);
});

test('a finished export is still on offer after a tap outside the sheet', async ({
  page,
}) => {
  const sheet = await renderSmallStill(page);

  await page.touchscreen.tap(195, 5);
  await expect(sheet).toBeHidden();
  await getButton(page, 'Export').tap();

  expect((await saveExportResult(page)).fileName).toBe('Peach-64x48.webp');
});

test('an edit withdraws the finished export and keeps the choices', async ({
  page,
}) => {
  const sheet = await renderSmallStill(page);
  await getButton(sheet, 'Close').tap();

  await selectTab(page, 'Canvas');
  await selectOption(page, '1:1');
  await getButton(page, 'Export').tap();

  await expect(sheet.getByRole('radio', { name: 'WebP' })).toBeChecked();
  await expect(sheet.getByRole('textbox', { name: 'Width' })).toHaveValue('64');
});

test('refused photo access is explained, and Save to Files still works', async ({
  page,
}) => {
  await page.evaluate(() => {
    window.services.photoLibrary.saveFiles = async () => 'denied';
  });
  const sheet = await renderSmallStill(page);

  await getButton(sheet, 'Save to Photos').tap();

  await expect(sheet.getByText('Huefold can’t add to Photos')).toBeVisible();
  expect((await saveExportResult(page)).fileName).toBe('Peach-64x48.webp');
});

test('Set as wallpaper hands over the still', async ({ page }) => {
  const sheet = await renderSmallStill(page);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(sheet, 'Set as wallpaper').tap(),
  ]);

  expect(download.suggestedFilename()).toBe('Peach-64x48.webp');
});

test('Export another is wholly visible after a save', async ({ page }) => {
  await exportFile(page, SMALL_CHOICES);
  const sheet = getExportSheet(page);
  await sheet.getByText('Saved').waitFor();

  for (const [width, height] of [
    [390, 844],
    [320, 568],
    [844, 390],
  ]) {
    await page.setViewportSize({ width, height });
    await expect(getButton(sheet, 'Export another')).toBeInViewport({
      ratio: 1,
    });
  }
});
