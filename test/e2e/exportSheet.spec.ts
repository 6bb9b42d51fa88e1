import sharp from 'sharp';
import { createFlatProject, createProject } from '../support/projects';
import { getButton, readStoredProjects } from './support/app';
import { openEditor, readSavedProject } from './support/editor';
import {
  decodeImage,
  exportFile,
  getMaxDeviation,
  openExportSheet,
  saveExportResult,
  waitForExportResult,
} from './support/exportedFiles';
import { expect, test } from './support/fixtures';

const TRANSLUCENT_GREY = { r: 0.8, g: 0.8, b: 0.8, a: 0.5, space: 'srgb' };
const TRANSLUCENT_PROJECT = createFlatProject(TRANSLUCENT_GREY, {
  backgroundColor: { ...TRANSLUCENT_GREY, a: 0 },
});

test('acceptance 9: the largest MP4 size is 3840', async ({ page }) => {
  await openEditor(page, createProject());

  const sheet = await openExportSheet(page, { format: 'mp4' });

  await expect(
    sheet.getByRole('radiogroup', { name: 'Size' }).getByRole('radio'),
  ).toHaveText(['1080', '2160', '3840']);
});

test('the sheet opens with the default format and size, and their figures', async ({
  page,
}) => {
  await page.addInitScript(() =>
    localStorage.setItem(
      'settings',
      JSON.stringify({
        state: { defaultFormat: 'webp', defaultLongEdge: 3840 },
        version: 0,
      }),
    ),
  );
  await openEditor(page, createProject({ aspectRatio: '16:9' }));

  const sheet = await openExportSheet(page);

  await expect(sheet.getByRole('radio', { checked: true })).toHaveText([
    'WebP',
    '3840',
  ]);
  await expect(sheet).toContainText('3840 × 2160');
  await expect(sheet).toContainText('199 MB');
});

test('a low-memory device warns and preselects a lower size, but allows the higher', async ({
  page,
}) => {
  await openEditor(page, createProject({ aspectRatio: '16:9' }));
  await page.evaluate(() => {
    window.services.memory.getAvailableByteCount = () => 1e9;
  });

  const sheet = await openExportSheet(page, { size: 7680 });

  await expect(
    sheet.getByText('This size may fail on this device'),
  ).toBeVisible();
  await expect(sheet.getByRole('radio', { name: '3840' })).toBeChecked();
  await getButton(sheet, 'Use 7680 anyway').tap();
  await expect(sheet.getByRole('radio', { name: '7680' })).toBeChecked();
});

test('MP4 offers to turn motion on', async ({ page }) => {
  await openEditor(page, createProject());
  const sheet = await openExportSheet(page, { format: 'mp4' });

  await getButton(sheet, 'Turn on motion').tap();

  await expect(getButton(sheet, 'Turn on motion')).toBeHidden();
  await expect
    .poll(async () => (await readSavedProject(page)).motion.enabled)
    .toBe(true);
});

test('MP4 says that it flattens a translucent fill', async ({ page }) => {
  await openEditor(page, TRANSLUCENT_PROJECT);

  const sheet = await openExportSheet(page, { format: 'mp4' });

  await expect(sheet.getByText('MP4 has no transparency')).toBeVisible();
});

test('a translucent design gives a PNG with straight alpha', async ({
  page,
}) => {
  await openEditor(page, TRANSLUCENT_PROJECT);

  const { path } = await exportFile(page, { size: 1080 });

  const { pixels } = await decodeImage(path);
  expect(getMaxDeviation(pixels, [204, 204, 204, 128])).toBeLessThanOrEqual(3);
});

test('a typed size of another shape is previewed and exported, and the design is left alone', async ({
  page,
}) => {
  await openEditor(page, createProject({ aspectRatio: '4:5' }));
  const [{ aspectRatio, points, updatedAt }] = await readStoredProjects(page);

  const sheet = await openExportSheet(page, {
    size: { width: '1,201 px', height: ' 400' },
  });
  const preview = await sheet
    .getByRole('img', { name: 'Preview at 1201 × 400' })
    .boundingBox();
  await getButton(sheet, 'Render').tap();
  const { path } = await saveExportResult(page);

  expect(preview.width / preview.height).toBeCloseTo(3, 1);
  expect(await sharp(path).metadata()).toMatchObject({
    width: 1201,
    height: 400,
  });
  expect(await readStoredProjects(page)).toMatchObject([
    { aspectRatio, points, updatedAt },
  ]);
});

test('an odd MP4 size is explained and cannot be rendered', async ({
  page,
}) => {
  await openEditor(page, createProject());

  const sheet = await openExportSheet(page, {
    format: 'mp4',
    size: { width: 1179, height: 2556 },
  });

  await expect(
    sheet.getByText('MP4 needs an even number: try 1178 or 1180'),
  ).toBeVisible();
  await expect(getButton(sheet, 'Render')).toBeDisabled();
});

test('the file takes a safe form of the design name', async ({ page }) => {
  await openEditor(page, createProject({ name: '../Dawn: "take 2"' }));

  const { fileName } = await exportFile(page, {
    format: 'webp',
    size: 'Square',
  });

  expect(fileName).toBe('Dawn take 2-1080x1080.webp');
});

test('a failed share says why and keeps the file for saving', async ({
  page,
}) => {
  await openEditor(page, createProject());
  await page.evaluate(() => {
    window.services.fileExchange.shareFiles = () =>
      Promise.reject(new window.StorageFullError('ENOSPC'));
  });
  const sheet = await openExportSheet(page, { size: 1080 });
  await getButton(sheet, 'Render').tap();
  await waitForExportResult(page);

  await getButton(sheet, 'Share').tap();

  await expect(sheet.getByText('out of storage')).toBeVisible();
  const { path } = await saveExportResult(page);
  expect((await sharp(path).metadata()).height).toBe(1080);
});

test('MP4 says that a design with intensity 0 will not move', async ({
  page,
}) => {
  const project = createProject();
  await openEditor(page, {
    ...project,
    motion: { ...project.motion, enabled: true, intensity: 0 },
  });

  const sheet = await openExportSheet(page, { format: 'mp4' });

  await expect(sheet.getByRole('alert')).toContainText(
    'Intensity is 0, so nothing will move',
  );
});
