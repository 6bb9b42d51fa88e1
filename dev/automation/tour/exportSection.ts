import type { Page } from '@playwright/test';
import { getButton, selectOption, selectTab } from '../app';
import { leaveEditor, openDesign } from '../editor';
import {
  holdNextVideo,
  openExportSheet,
  tickTile,
  waitForExportResult,
} from '../exportSheet';
import { EDITED_DESIGN_NAME } from './samples';
import { closeModal, pressButton, type VisitStop } from './stop';

const LOW_MEMORY_BYTE_COUNT = 2 ** 30;
const HELD_FRAME_COUNT = 20;

async function tourStillExport(page: Page, visitStop: VisitStop) {
  await page.evaluate(byteCount => {
    window.services.memory.getAvailableByteCount = () => byteCount;
  }, LOW_MEMORY_BYTE_COUNT);
  const sheet = await openExportSheet(page);
  await visitStop('export-png');
  await selectOption(sheet, '7680');
  await visitStop('export-memory-warning');
  await selectOption(sheet, '1080');
  await tickTile(sheet, 'Custom');
  await visitStop('export-custom');
  await selectOption(sheet, 'WebP');
  await selectOption(sheet, '1080');
  await visitStop('export-webp');
  await pressButton(sheet, 'Render');
  await waitForExportResult(page);
  await visitStop('export-done');
  await page.evaluate(() => {
    const { photoLibrary } = window.services;
    if (photoLibrary) {
      photoLibrary.saveFiles = async () => 'denied';
    }
  });
  await pressButton(sheet, 'Save to Photos');
  await visitStop('export-photos-denied');
  await pressButton(sheet, 'Export another');
  await tickTile(sheet, 'Story');
  await tickTile(sheet, 'Square');
  await tickTile(sheet, 'version of each size');
  await visitStop('export-set');
  await pressButton(sheet, 'Render');
  await waitForExportResult(page);
  await visitStop('export-set-done');
  await pressButton(sheet, 'Export another');
  await selectOption(sheet, '1080');
  await sheet.getByRole('checkbox', { checked: true }).click();
  await selectOption(sheet, 'MP4 loop');
  await visitStop('export-motion-off');
  await pressButton(sheet, 'Turn on motion');
  await visitStop('export-mp4');
  await closeModal(page);
}

async function tourVideoExport(page: Page, visitStop: VisitStop) {
  await holdNextVideo(page, HELD_FRAME_COUNT);
  const sheet = await openExportSheet(page, {
    format: 'mp4',
    size: { width: 128, height: 160 },
  });
  await pressButton(sheet, 'Render');
  await page.waitForFunction(() => window.resumeVideo);
  await visitStop('export-progress');
  await pressButton(sheet, 'Close');
  await visitStop('export-close-requested');
  await pressButton(sheet, 'Keep rendering');
  await pressButton(sheet, 'Cancel');
  await getButton(sheet, 'Render').click({ trial: true });
  await visitStop('export-cancelled');

  await selectOption(sheet, 'Small for web');
  await pressButton(sheet, 'Render');
  await waitForExportResult(page);
  await visitStop('export-web-done');
  await pressButton(sheet, 'Export another');

  await page.evaluate(() => {
    window.services.videoEncoder.start = async () => 'refused';
  });
  await pressButton(sheet, 'Render');
  await getButton(sheet, 'Retry').click({ trial: true });
  await visitStop('export-failed');
  await closeModal(page);
}

export async function tourExport(page: Page, visitStop: VisitStop) {
  await openDesign(page, EDITED_DESIGN_NAME);
  await selectTab(page, 'Motion');
  await page.getByRole('switch', { name: 'Motion' }).uncheck();
  await tourStillExport(page, visitStop);
  await tourVideoExport(page, visitStop);
  await leaveEditor(page);
}
