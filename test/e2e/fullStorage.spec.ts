import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { getButton, readStoredProjects } from './support/app';
import { removeStorageQuota } from './support/browserStorage';
import { expect, test } from './support/fixtures';
import {
  chooseMenuItem,
  createNamedProjects,
  deleteDesign,
  getCard,
  openGallery,
} from './support/gallery';

test.beforeEach(async ({ page }) => {
  await openGallery(page, createNamedProjects(['Dusk', 'Dawn']));
  // Chromium grants an open file spare capacity, which a reload returns.
  await page.reload();
  await getCard(page, 'Dusk').waitFor();
  await removeStorageQuota(page);
});

test('a write that needs quota is classified, and keeps the previous save', async ({
  page,
}) => {
  const [project] = await readStoredProjects(page);

  const isClassified = await page.evaluate(
    stored =>
      window.services.projects
        .put(stored)
        .catch(error => error instanceof window.StorageFullError),
    { ...project, name: 'x'.repeat(1_000_000) },
  );

  expect(isClassified).toBe(true);
  expect(await readStoredProjects(page)).toMatchObject([
    { name: 'Dusk' },
    { name: 'Dawn' },
  ]);
});

test('Export document works without quota', async ({ page }) => {
  await chooseMenuItem(page, 'Dusk', 'Export document');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save to Files').tap(),
  ]);

  const entries = unzipSync(readFileSync(await download.path()));
  expect(JSON.parse(strFromU8(entries['project.json'])).name).toBe('Dusk');
});

test('Delete works without quota', async ({ page }) => {
  await deleteDesign(page, 'Dusk');

  await expect
    .poll(() => readStoredProjects(page))
    .toMatchObject([{ name: 'Dawn' }]);
});
