import type { Page } from '@playwright/test';
import path from 'node:path';
import { getButton, selectOption, selectTab } from '../app';
import { pickImage } from '../imageImport';
import {
  getPresetCard,
  pasteLibraryColors,
  searchLibrary,
} from '../presetLibrary';
import { createNewerDocument, LONG_DESIGN_NAME } from './samples';
import { closeModal, pressButton, type VisitStop } from './stop';

const LONG_PRESS_MS = 1000;
const SAMPLE_IMAGE_PATH = path.join(
  __dirname,
  '../../../src/assets/showcase/right.webp',
);

async function openFile(page: Page, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Open file'),
  ]);
  await chooser.setFiles({
    name: 'Shared.huefold',
    mimeType: 'application/octet-stream',
    buffer,
  });
}

export async function tourGallery(page: Page, visitStop: VisitStop) {
  const openMenu = () => pressButton(page, `Options for ${LONG_DESIGN_NAME}`);
  await visitStop('gallery');
  await pressButton(page, 'New');
  await visitStop('gallery-new');
  await closeModal(page);

  await openMenu();
  await visitStop('gallery-menu');
  await pressButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).clear();
  await visitStop('gallery-rename');
  await pressButton(page, 'Cancel');

  await openMenu();
  await pressButton(page, 'Export document');
  await getButton(page, 'Share').waitFor();
  await visitStop('gallery-export-document');
  await closeModal(page);

  await openMenu();
  await pressButton(page, 'Delete');
  await visitStop('gallery-delete');
  await pressButton(page, 'Cancel');

  await openFile(page, Buffer.from('Not a zip archive'));
  await page.getByRole('alertdialog').waitFor();
  await visitStop('gallery-open-failed');
  await pressButton(page, 'OK');

  await openFile(page, createNewerDocument());
  await page.getByRole('img', { name: 'Artwork' }).waitFor();
  await visitStop('gallery-read-only');
  await pressButton(page, 'Back');
}

async function tourLibraryViews(page: Page, visitStop: VisitStop) {
  await pressButton(page, 'Shape');
  await visitStop('presets-shape');
  await selectOption(page, 'Phone');
  await pasteLibraryColors(page, '#0A2540, #635BFF, #00D4FF');
  await visitStop('presets-recolored');
  await pressButton(page, 'Colours');
  await visitStop('presets-colors');
  await pressButton(page, 'Paste');
  await visitStop('presets-paste');
  await closeModal(page);
}

export async function tourPresets(page: Page, visitStop: VisitStop) {
  await selectTab(page, 'Presets');
  await getButton(page, 'Surprise me').waitFor();
  await visitStop('presets');
  await selectOption(page, 'Favourites');
  await visitStop('presets-no-favorites');
  await selectOption(page, 'All');
  await searchLibrary(page, 'tartan');
  await visitStop('presets-no-results');
  await searchLibrary(page, 'soft pink');
  await visitStop('presets-search');

  await searchLibrary(page, 'Sorbet');
  await getPresetCard(page, 'Sorbet').click({ delay: LONG_PRESS_MS });
  await getButton(page, 'Use preset').waitFor();
  await visitStop('presets-preview');
  await closeModal(page);

  await searchLibrary(page, '');
  await tourLibraryViews(page, visitStop);
  await selectTab(page, 'Gallery');
}

export async function tourImport(page: Page, visitStop: VisitStop) {
  await pressButton(page, 'New');
  await pressButton(page, 'From image');
  await visitStop('import-empty');

  await page.evaluate(() => {
    window.services.photos.pickPhoto = async () => ({ status: 'denied' });
  });
  await pressButton(page, 'Photos');
  await page.getByRole('alert').waitFor();
  await visitStop('import-denied');

  await pickImage(page, SAMPLE_IMAGE_PATH);
  await visitStop('import-loaded');
  await pressButton(page, 'Back');
}

export async function tourSettings(page: Page, visitStop: VisitStop) {
  await selectTab(page, 'Settings');
  await visitStop('settings');
  await pressButton(page, 'About');
  await visitStop('settings-about');
  await page.getByRole('button', { name: /^Inter,/ }).click();
  await visitStop('settings-license');
  await closeModal(page);
  await pressButton(page, 'Back');
  await selectTab(page, 'Gallery');
}
