import { getButton, selectTab } from './support/app';
import {
  getHandle,
  leaveEditor,
  openBlankEditor,
  readSavedProject,
} from './support/editor';
import { expect, test } from './support/fixtures';

async function typeValue(page, label, text) {
  await getButton(page, `Type ${label}`).tap();
  await page.getByRole('textbox', { name: label }).fill(text);
}

test.beforeEach(({ page }) => openBlankEditor(page));

test('a value out of range is refused beside its field, and can be corrected', async ({
  page,
}) => {
  await selectTab(page, 'Blend');
  await typeValue(page, 'Flow', '170');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('0% to 100%');

  await page.getByRole('textbox').fill('17%');
  await page.keyboard.press('Enter');
  await expect(getButton(page, 'Type Flow, 17%')).toBeVisible();
  expect((await readSavedProject(page)).flow).toBe(0.17);
});

test('a typed value goes to its own point when another is selected', async ({
  page,
}) => {
  await getHandle(page, 1).tap();
  await typeValue(page, 'Influence', '1,5');
  await getHandle(page, 2).tap();
  await expect(getHandle(page, 2)).toBeChecked();
  const { points } = await readSavedProject(page);
  expect([points[0].influence, points[1].influence]).toEqual([1.5, 1]);
});

test('a tap on the title renames the design', async ({ page }) => {
  await getButton(page, 'Rename').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill(' Dawn ');
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Rename, Dawn')).toBeVisible();
  await leaveEditor(page);
  expect((await readSavedProject(page)).name).toBe('Dawn');
});
