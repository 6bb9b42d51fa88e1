import type { FileChooser, Locator, Page } from '@playwright/test';
import { getButton } from './app';

export function getPaletteColors(page: Page): Locator {
  return page.getByRole('img', { name: /^Colour #/ });
}

/** Chooses `file` on the Image Import screen, and waits until it has been read or refused. */
export async function pickImage(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
  source: 'Photos' | 'Files' = 'Files',
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, source).tap(),
  ]);
  await chooser.setFiles(file);
  await page.locator('input[type=file]').waitFor({ state: 'detached' });
  // React commits the loading state in a task of its own, before the page is idle.
  await page.evaluate(
    () => new Promise(resolve => requestIdleCallback(resolve)),
  );
  await page.getByLabel('Reading the image').waitFor({ state: 'detached' });
}
