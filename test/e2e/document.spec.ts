import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import project from '../document/fixtures/project-v2.json';
import { createDocument, createZipBomb } from '../support/archives';
import { getButton, openApp, readStoredProjects } from './support/app';
import {
  getHandles,
  leaveEditor,
  openBlankEditor,
  waitForEditor,
} from './support/editor';
import { openExportSheet } from './support/exportedFiles';
import { expect, test } from './support/fixtures';
import {
  chooseMenuItem,
  deleteDesign,
  openGallery,
  readCardNames,
} from './support/gallery';

function createPng() {
  const create = { width: 16, height: 9, channels: 3, background: '#FF6633' };
  return sharp({ create }).png().toBuffer();
}

async function exportDocument(page, name) {
  await chooseMenuItem(page, name, 'Export document');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save to Files').tap(),
  ]);
  await getButton(page, 'Close').tap();
  return {
    fileName: download.suggestedFilename(),
    bytes: readFileSync(await download.path()),
  };
}

async function openFile(page, buffer, name = 'Design.huefold') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Open file').tap(),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer,
  });
}

async function dropFiles(page, bytesByName) {
  const dataTransfer = await page.evaluateHandle(
    entries => {
      const transfer = new DataTransfer();
      for (const [name, bytes] of entries) {
        transfer.items.add(new File([Uint8Array.from(bytes)], name));
      }
      return transfer;
    },
    Object.entries(bytesByName).map(([name, bytes]) => [name, [...bytes]]),
  );
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}

test('acceptance 11: an exported document restores a deleted project', async ({
  page,
}) => {
  await openGallery(page, [project]);

  const { fileName, bytes } = await exportDocument(page, project.name);
  await deleteDesign(page, project.name);
  await page.getByText('No designs yet').waitFor();
  await openFile(page, bytes, fileName);
  await waitForEditor(page);
  await leaveEditor(page);

  await expect.poll(() => readCardNames(page)).toEqual([project.name]);
  const [restored] = await readStoredProjects(page);
  const { id, createdAt, updatedAt, thumbnailPath } = project;
  expect({ ...restored, id, createdAt, updatedAt, thumbnailPath }).toEqual(
    project,
  );
});

test('an exported document is named after its design and holds a picture of it', async ({
  page,
}) => {
  await openGallery(page, [{ ...project, name: '../Dusk' }]);

  const { fileName, bytes } = await exportDocument(page, '../Dusk');

  expect(fileName).toBe('Dusk.huefold');
  expect(await sharp(unzipSync(bytes)['thumb.png']).metadata()).toMatchObject({
    format: 'png',
    width: 512,
    height: 288,
  });
});

test('an invalid file shows the message and its cause', async ({ page }) => {
  await openApp(page);
  const dialog = page.getByRole('alertdialog', {
    name: "Can't open this file",
  });

  for (const [bytes, cause] of [
    [createDocument(project).subarray(0, 200), 'damaged or incomplete'],
    [createZipBomb('project.json'), 'larger than the limit of 1 MB'],
  ]) {
    await openFile(page, bytes);
    await expect(dialog).toContainText(cause);
    await getButton(dialog, 'OK').tap();
  }

  expect(await readStoredProjects(page)).toEqual([]);
});

test('a newer document is drawn read-only and never stored', async ({
  page,
}) => {
  await openApp(page);

  await openFile(page, createDocument({ ...project, schemaVersion: 99 }));

  await expect(page.getByText('Made with a newer version')).toBeVisible();
  await expect(
    page.getByRole('img', { name: 'Artwork' }).locator('canvas'),
  ).toBeVisible();
  await getButton(page, 'Back').tap();
  expect(await readStoredProjects(page)).toEqual([]);
});

test('a newer document that cannot be drawn shows its saved picture', async ({
  page,
}) => {
  await openApp(page);

  await openFile(
    page,
    createDocument({ schemaVersion: 99 }, { 'thumb.png': await createPng() }),
  );

  await expect(page.getByAltText('Saved picture')).toHaveJSProperty(
    'naturalWidth',
    16,
  );
});

test('documents dropped together are all imported', async ({ page }) => {
  await openApp(page);

  await dropFiles(page, {
    'Dawn.huefold': createDocument({ ...project, name: 'Dawn' }),
    'DUSK.HUEFOLD': createDocument({ ...project, name: 'Dusk' }),
  });
  await waitForEditor(page);
  await leaveEditor(page);

  await expect.poll(() => readCardNames(page)).toEqual(['Dusk', 'Dawn']);
});

test('an open Editor keeps its work beneath a dropped document', async ({
  page,
}) => {
  await openBlankEditor(page);
  await page.getByRole('button', { name: /^Add/ }).tap();

  await dropFiles(page, { 'Design.huefold': createDocument(project) });
  await expect(getHandles(page)).toHaveCount(project.points.length);
  await getButton(page, 'Back').tap();

  await expect(getHandles(page)).toHaveCount(10);
  await expect(getButton(page, 'Undo')).toBeEnabled();
});

test('an open sheet hides for a dropped document, and returns with its typed text', async ({
  page,
}) => {
  await openBlankEditor(page);
  const sheet = await openExportSheet(page, {
    size: { width: 1234, height: 600 },
  });

  await dropFiles(page, { 'Design.huefold': createDocument(project) });
  await expect(getHandles(page)).toHaveCount(project.points.length);
  await expect(sheet).toBeHidden();
  await getButton(page, 'Back').tap();

  await expect(sheet.getByRole('textbox', { name: 'Width' })).toHaveValue(
    '1234',
  );
});

test('a dropped image opens Image Import', async ({ page }) => {
  await openApp(page);

  await dropFiles(page, { 'Photo.PNG': await createPng() });

  await expect(getButton(page, 'Create')).toBeEnabled();
});
