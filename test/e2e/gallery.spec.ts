import { EDGE_CASE_NAMES } from '../support/edgeCaseNames';
import { getButton, openApp, readStoredProjects } from './support/app';
import { leaveEditor, waitForEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import {
  chooseMenuItem,
  createNamedProjects,
  deleteDesign,
  getCard,
  getMenuButtons,
  listThumbnailFiles,
  openGallery,
  readCardNames,
} from './support/gallery';
import { getCenter, startTouch } from '../../dev/automation/touch';

test('acceptance 1: a fresh install offers Blank, Preset and From image', async ({
  page,
}) => {
  await openApp(page);

  await expect(page.getByText('No designs yet')).toBeVisible();
  for (const name of ['Blank', 'Preset', 'From image']) {
    await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
  }
});

test('New offers the Presets tab', async ({ page }) => {
  await openGallery(page, createNamedProjects(['Dusk']));

  await getButton(page, 'New').tap();
  await getButton(page, 'Preset').tap();

  await expect(
    page.getByRole('tab', { name: 'Presets', selected: true }),
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a new design is listed first, with its date', async ({ page }) => {
  await openGallery(page, createNamedProjects(['Dusk', 'Dawn']));

  await getButton(page, 'New').tap();
  await getButton(page, 'Blank').tap();
  await waitForEditor(page);
  await leaveEditor(page);

  await expect
    .poll(() => readCardNames(page))
    .toEqual([expect.any(String), 'Dusk', 'Dawn']);
  await expect(page.getByText(/^Today, \d\d:\d\d$/)).toBeVisible();
  await expect(page.getByText('3 designs on this device')).toBeVisible();
});

test('a long press opens the menu', async ({ page }) => {
  await openGallery(page, createNamedProjects(['Dusk']));
  const menu = page.getByRole('dialog', { name: 'Dusk' });

  const touch = await startTouch(page, [
    await getCenter(getCard(page, 'Dusk')),
  ]);
  await menu.waitFor();
  await touch.release();

  await expect(menu.getByRole('button')).toContainText([
    'Rename',
    'Duplicate',
    'Export document',
    'Delete',
  ]);
});

test('a new name survives a reload', async ({ page }) => {
  await openGallery(page, createNamedProjects(['Dusk']));

  await chooseMenuItem(page, 'Dusk', 'Rename');
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill(EDGE_CASE_NAMES.quotes);
  await getButton(page, 'Save').tap();
  await getCard(page, EDGE_CASE_NAMES.quotes).waitFor();
  await page.reload();

  await expect(getCard(page, EDGE_CASE_NAMES.quotes)).toBeVisible();
});

test('closing Rename asks before discarding a typed name', async ({ page }) => {
  await openGallery(page, createNamedProjects(['Dusk']));
  const nameField = page.getByRole('textbox', { name: 'Name' });

  await chooseMenuItem(page, 'Dusk', 'Rename');
  await nameField.fill('Evening');
  await getButton(page, 'Close').tap();

  await expect(page.getByText('Save the new name first?')).toBeVisible();
  await expect(nameField).toHaveValue('Evening');
});

test('pressing Duplicate twice in a row makes one copy', async ({ page }) => {
  await openGallery(page, createNamedProjects(['Dusk']));

  await getButton(page, 'Options for Dusk').tap();
  await getButton(page, 'Duplicate').evaluate(button => {
    button.click();
    button.click();
  });

  await expect.poll(() => readCardNames(page)).toEqual(['Dusk copy', 'Dusk']);
  expect(await readStoredProjects(page)).toHaveLength(2);
});

test('cancelling Delete keeps the design', async ({ page }) => {
  await openGallery(page, createNamedProjects(['Dusk']));

  await chooseMenuItem(page, 'Dusk', 'Delete');
  await getButton(page, 'Cancel').tap();

  await expect(page.getByRole('alertdialog')).toBeHidden();
  expect(await readStoredProjects(page)).toHaveLength(1);
});

test('Delete removes the row and the thumbnail', async ({ page }) => {
  await openGallery(page, createNamedProjects(['Dusk']));
  await expect(getCard(page, 'Dusk').locator('img')).toBeAttached();

  await deleteDesign(page, 'Dusk');

  await expect(page.getByText('No designs yet')).toBeVisible();
  expect(await readStoredProjects(page)).toEqual([]);
  expect(await listThumbnailFiles(page)).toEqual([]);
});

test('search narrows a large Gallery as the user types', async ({ page }) => {
  await openGallery(page, createNamedProjects([...'12345678', 'Crème']));

  await page
    .getByRole('textbox', { name: 'Search designs' })
    .pressSequentially('creme');

  await expect(page.getByRole('textbox')).toHaveValue('creme');
  await expect.poll(() => readCardNames(page)).toEqual(['Crème']);
});

test('a new design clears a search that would hide it', async ({ page }) => {
  await openGallery(page, createNamedProjects([...'12345678', 'Dusk']));
  await page.getByRole('textbox', { name: 'Search designs' }).fill('dusk');

  await getButton(page, 'New').tap();
  await getButton(page, 'Blank').tap();
  await waitForEditor(page);
  await leaveEditor(page);

  await expect(getCard(page, 'Untitled')).toBeInViewport();
});

test("the card of a long name's copy shows its suffix", async ({ page }) => {
  const name = 'Quarterly review title slide, second draft';
  await openGallery(page, createNamedProjects([name]));

  await chooseMenuItem(page, name, 'Duplicate');

  await expect(
    getCard(page, `${name} copy`).getByText('copy', { exact: true }),
  ).toBeInViewport({ ratio: 1 });
});

test('Rename refuses a name of invisible characters', async ({ page }) => {
  await openGallery(page, createNamedProjects(['Dusk']));

  await chooseMenuItem(page, 'Dusk', 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('\u200B');

  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('no name changes the size of its card', async ({ page }) => {
  const names = [...Object.values(EDGE_CASE_NAMES), `${'W'.repeat(40)} copy 2`];
  await page.setViewportSize({ width: 320, height: 1400 });
  await openGallery(page, createNamedProjects(names));
  await expect(getMenuButtons(page)).toHaveCount(names.length);

  const sizes = await page
    .getByRole('button', { name: /Jan 2025$/ })
    .evaluateAll(cards =>
      cards.map(card => [card.scrollWidth, card.scrollHeight]),
    );

  expect(sizes).toEqual(names.map(() => sizes[0]));
  expect(sizes[0][0]).toBeLessThan(160);
});
