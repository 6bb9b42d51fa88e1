import type { Locator, Page } from '@playwright/test';
import type { Services } from '../../src/services/services';
import { getButton } from './app';
import { waitForEditor } from './editor';

declare global {
  interface Window {
    renderImageCount: number;
  }
}

/** A `prepareServices` function for `openApp` that counts encoded renders. */
export function installRenderCounter({ renderer }: Services): void {
  const renderImage = renderer.renderImage.bind(renderer);
  window.renderImageCount = 0;
  renderer.renderImage = (...parameters) => {
    window.renderImageCount++;
    return renderImage(...parameters);
  };
}

/** Returns the number of renders since the page loaded. */
export function readRenderCount(page: Page): Promise<number> {
  return page.evaluate(() => window.renderImageCount);
}

/** The mounted cards: the buttons that have a favourite button as a sibling. */
export function getPresetCards(page: Page): Locator {
  return page.locator('[role="button"]:has(+ div [aria-label$=" favourites"])');
}

export function getPresetCard(page: Page, name: string): Locator {
  return getPresetCards(page).filter({
    has: page.getByText(name, { exact: true }),
  });
}

export function searchLibrary(page: Page, query: string): Promise<void> {
  return page.getByRole('textbox', { name: 'Search presets' }).fill(query);
}

export async function selectLibraryShape(
  page: Page,
  name: string,
): Promise<void> {
  await getButton(page, 'Shape').click();
  await page.getByRole('radio', { name, exact: true }).click();
}

/** `name` is that of a saved or bundled palette, or "As designed". */
export async function selectLibraryPalette(
  page: Page,
  name: string,
): Promise<void> {
  await getButton(page, 'Colours').click();
  await getButton(page.getByRole('dialog'), name).click();
}

export async function pasteLibraryColors(
  page: Page,
  text: string,
): Promise<void> {
  await getButton(page, 'Colours').click();
  await getButton(page, 'Paste').click();
  await page.getByRole('textbox', { name: 'Colour list' }).fill(text);
  await getButton(page, 'Show presets').click();
}

export async function openPreset(page: Page, name: string): Promise<void> {
  await searchLibrary(page, name);
  await getPresetCard(page, name).tap();
  await waitForEditor(page);
}

/** Resolves once every mounted card has its rendered thumbnail. */
export async function waitForThumbnails(page: Page): Promise<void> {
  const cards = getPresetCards(page);
  await cards.first().waitFor();
  await cards
    .filter({ hasNot: page.locator('img') })
    .first()
    .waitFor({ state: 'detached', timeout: 120_000 });
}
