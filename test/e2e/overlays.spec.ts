import { getBounds } from '../../dev/automation/touch';
import { getButton, selectTab } from './support/app';
import { openBlankEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import {
  chooseMenuItem,
  createNamedProjects,
  openGallery,
} from './support/gallery';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Call before opening the app. Drops the toast's timer, so that load cannot expire it. */
function disableToastTimeout(page) {
  return page.addInitScript(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs, ...parameters) =>
      [3000, 7000].includes(delayMs)
        ? 0
        : setTimeout(callback, delayMs, ...parameters);
  });
}

async function expectNoOverlap(firstLocator, secondLocator) {
  const first = await getBounds(firstLocator);
  const second = await getBounds(secondLocator);
  const gap = Math.max(
    first.x - second.x - second.width,
    second.x - first.x - first.width,
    first.y - second.y - second.height,
    second.y - first.y - first.height,
  );
  expect(gap).toBeGreaterThan(0);
}

function getToast(page, text) {
  return page.locator('[aria-live]').filter({ hasText: text });
}

test.describe('a corrupt file that arrives while a sheet is open', () => {
  test.beforeEach(async ({ page }) => {
    await openGallery(page, createNamedProjects(['Dusk']));
    await chooseMenuItem(page, 'Dusk', 'Rename');
    await page.getByRole('textbox').fill('Evening');
    const dataTransfer = await page.evaluateHandle(() => {
      const transfer = new DataTransfer();
      transfer.items.add(new File(['Not a zip archive'], 'Corrupt.huefold'));
      return transfer;
    });
    await page.dispatchEvent('body', 'drop', { dataTransfer });
    await page.getByRole('alertdialog').waitFor();
  });

  test('is reported above the sheet, which keeps its text', async ({
    page,
  }) => {
    await getButton(page.getByRole('alertdialog'), 'OK').tap();

    await expect(page.getByRole('textbox')).toHaveValue('Evening');
  });

  test('Escape closes only the dialog, and the focus returns to the sheet', async ({
    page,
  }) => {
    await expect(page.getByRole('alertdialog')).toBeFocused();

    await page.keyboard.press('Escape');

    await expect(page.getByRole('alertdialog')).toBeHidden();
    await expect(page.getByRole('textbox')).toBeFocused();
  });
});

test('Tab cycles within a sheet, and Escape returns to the button that opened it', async ({
  page,
}) => {
  await openGallery(page, createNamedProjects(['Dusk']));
  await getButton(page, 'New').press('Enter');

  for (const name of ['Close', 'Blank', 'Preset', 'From image', 'Close']) {
    await page.keyboard.press('Tab');
    await expect(getButton(page, name)).toBeFocused();
  }
  await page.keyboard.press('Escape');

  await expect(getButton(page, 'New')).toBeFocused();
});

test('Rename opens with its field focused', async ({ page }) => {
  await openGallery(page, createNamedProjects(['Dusk']));

  await chooseMenuItem(page, 'Dusk', 'Rename');

  await expect(page.getByRole('textbox')).toBeFocused();
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 844, height: 390 },
]) {
  test(`at ${viewport.width}×${viewport.height}, a toast leaves its button uncovered`, async ({
    page,
    context,
  }) => {
    await context.grantPermissions(['clipboard-write']);
    await page.setViewportSize(viewport);
    await disableToastTimeout(page);
    await openBlankEditor(page);

    await selectTab(page, 'Colours');
    await getButton(page, 'Palettes').tap();
    await getButton(page, 'Copy').tap();
    await getButton(page, 'Copy as hex').tap();
    await expectNoOverlap(
      getToast(page, 'Palette copied'),
      getButton(page, 'Palettes'),
    );

    await selectTab(page, 'Motion');
    await page.getByRole('switch', { name: 'Motion' }).tap();
    await getButton(page, 'Pin point').tap();
    await expectNoOverlap(
      getToast(page, 'Tap a point or a fold first'),
      getButton(page, 'Pin point'),
    );
  });
}
