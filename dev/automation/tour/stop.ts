import type { Locator, Page } from '@playwright/test';
import { getButton } from '../app';

/** Called while the app shows the state `stopName`. It must leave that state as it is. */
export type VisitStop = (stopName: string) => Promise<void>;

/** Starts and ends on the Gallery, with the sample projects stored. */
export type TourSection = (page: Page, visitStop: VisitStop) => Promise<void>;

/** Clicks, because Chromium drops a tap that arrives while a list is still scrolling. */
export function pressButton(
  scope: Page | Locator,
  name: string,
): Promise<void> {
  return getButton(scope, name).click();
}

/** Closes the open sheet or full-screen preview. */
export async function closeModal(page: Page): Promise<void> {
  const modal = page.getByRole('dialog');
  await pressButton(modal, 'Close');
  await modal.waitFor({ state: 'detached' });
}
