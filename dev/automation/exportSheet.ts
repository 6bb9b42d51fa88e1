import type { Locator, Page } from '@playwright/test';
import {
  EXPORT_FORMAT_LABELS,
  type ExportFormat,
} from '../../src/export/formats';
import type { Size } from '../../src/utils/geometry';
import { getButton, selectOption } from './app';

const EXPORT_TIMEOUT_MS = 600_000;

export interface ExportChoices {
  format?: ExportFormat;
  /** A long edge, a size to type, or the name of a one-tap size such as `Story`. */
  size?: number | Size | string;
  fps?: number;
  loopCount?: number;
}

export function getExportSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Export', exact: true });
}

async function chooseSize(sheet: Locator, size: number | Size | string) {
  if (typeof size === 'number') {
    return selectOption(sheet, String(size));
  }
  await selectOption(sheet, 'Custom');
  if (typeof size === 'string') {
    return sheet.getByRole('radio', { name: size }).tap();
  }
  await sheet.getByRole('textbox', { name: 'Width' }).fill(String(size.width));
  await sheet
    .getByRole('textbox', { name: 'Height' })
    .fill(String(size.height));
}

/** Opens the sheet from the Editor and makes the choices. */
export async function openExportSheet(
  page: Page,
  { format, size, fps, loopCount }: ExportChoices = {},
): Promise<Locator> {
  await getButton(page, 'Export').tap();
  const sheet = getExportSheet(page);
  await sheet.waitFor();
  if (format) {
    await selectOption(sheet, EXPORT_FORMAT_LABELS[format]);
  }
  if (size) {
    await chooseSize(sheet, size);
  }
  if (fps) {
    await selectOption(sheet, `${fps} fps`);
  }
  if (loopCount) {
    await selectOption(sheet, String(loopCount));
  }
  return sheet;
}

/** Throws with the sheet's message when the export fails. */
export async function waitForExportResult(page: Page): Promise<void> {
  const sheet = getExportSheet(page);
  const retryButton = getButton(sheet, 'Retry');
  await getButton(sheet, 'Share')
    .or(retryButton)
    .waitFor({ timeout: EXPORT_TIMEOUT_MS });
  if (await retryButton.isVisible()) {
    throw new Error(await sheet.getByRole('alert').last().innerText());
  }
}
