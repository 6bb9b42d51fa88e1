import type { Locator, Page } from '@playwright/test';
import type { Services } from '../../src/services/services';
import { installDoubleTapTimer } from './doubleTapTimer';

const STARTUP_TIMEOUT_MS = 120_000;

/**
 * Opens the app with its services exposed as `window.services`.
 * `prepareServices` runs in the page before the app mounts, on every load, and
 * may seed data or replace a service to inject a fault.
 */
export async function openApp<Argument>(
  page: Page,
  prepareServices?: (services: Services, argument: Argument) => unknown,
  argument?: Argument,
): Promise<void> {
  await installDoubleTapTimer(page);
  if (prepareServices) {
    await page.addInitScript(
      `window.prepareServices = services => (${prepareServices})(services, ${JSON.stringify(argument)})`,
    );
  }
  await page.goto('/dev/automation/app.html');
  await page
    .getByRole('tab', { name: 'Gallery' })
    .waitFor({ timeout: STARTUP_TIMEOUT_MS });
}

/** Matches the whole accessible name, or its part before a comma and a description. */
export function getButton(scope: Page | Locator, name: string): Locator {
  const escapedName = name.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
  return scope.getByRole('button', {
    name: new RegExp(`^${escapedName}(, |$)`),
  });
}

export function selectTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).tap();
}

export function selectOption(
  scope: Page | Locator,
  name: string,
): Promise<void> {
  return scope.getByRole('radio', { name, exact: true }).tap();
}
