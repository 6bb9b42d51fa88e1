import type { Locator, Page } from '@playwright/test';
import {
  EXPORT_FORMAT_LABELS,
  type ExportFormat,
} from '../../src/export/formats';
import type { Size } from '../../src/utils/geometry';
import { getButton, selectOption } from './app';

const EXPORT_TIMEOUT_MS = 600_000;

declare global {
  interface Window {
    /** Set while `holdNextVideo` holds a video. */
    resumeVideo?: () => void;
  }
}

export interface ExportChoices {
  format?: ExportFormat;
  /** A long edge, a size to type, or the name of a size to tick, such as `Story`. */
  size?: number | Size | string;
  fps?: number;
  loopCount?: number;
}

export function getExportSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Export', exact: true });
}

/** Ticks a tile of the set, such as `Story` or `Custom`, unless it is ticked already. */
export async function tickTile(sheet: Locator, name: string): Promise<void> {
  const tile = sheet.getByRole('checkbox', { name });
  if (!(await tile.isChecked())) {
    await tile.tap();
  }
}

async function chooseSize(sheet: Locator, size: number | Size | string) {
  if (typeof size === 'number') {
    return selectOption(sheet, String(size));
  }
  if (typeof size === 'string') {
    return tickTile(sheet, size);
  }
  await tickTile(sheet, 'Custom');
  await sheet.getByRole('textbox', { name: 'Width' }).fill(String(size.width));
  await sheet
    .getByRole('textbox', { name: 'Height' })
    .fill(String(size.height));
}

/** Opens the sheet from the Editor, leaves any earlier result, and makes the choices. */
export async function openExportSheet(
  page: Page,
  { format, size, fps, loopCount }: ExportChoices = {},
): Promise<Locator> {
  await getButton(page, 'Export').tap();
  const sheet = getExportSheet(page);
  await sheet.waitFor();
  const exportAnotherButton = getButton(sheet, 'Export another');
  if (await exportAnotherButton.isVisible()) {
    await exportAnotherButton.tap();
  }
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

/** Holds the next video after `frameCount` frames, until `window.resumeVideo` is called or it is cancelled. */
export function holdNextVideo(page: Page, frameCount: number): Promise<void> {
  return page.evaluate(heldIndex => {
    const { renderer } = window.services;
    const { renderVideo } = renderer;
    renderer.renderVideo = async (requests, options) => {
      renderer.renderVideo = renderVideo;
      await renderVideo(requests.slice(0, heldIndex), options);
      await new Promise<void>(resolve => {
        window.resumeVideo = resolve;
        options.signal.addEventListener('abort', () => resolve());
      });
      await renderVideo(requests.slice(heldIndex), options);
    };
  }, frameCount);
}
