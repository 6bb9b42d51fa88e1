import { formatHexColor } from '../../src/color/hex';
import { getButton, selectOption, selectTab } from './support/app';
import {
  openBlankEditor,
  openDesign,
  readSavedProject,
} from './support/editor';
import { expect, test } from './support/fixtures';

const getListField = page => page.getByRole('textbox', { name: 'Colour list' });
const getPaletteSheet = page => page.getByRole('dialog', { name: 'Brand' });

async function saveName(page, name) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Save').tap();
}

test.beforeEach(async ({ page }) => {
  await openBlankEditor(page);
  await selectTab(page, 'Colours');
  await getButton(page, 'Palettes').tap();
});

test('a kept palette survives a relaunch and recolours a design', async ({
  page,
}) => {
  const { palette, name } = await readSavedProject(page);
  await getButton(page, 'Keep palette').tap();
  await saveName(page, 'Brand');
  await getButton(page, 'Sundown').tap();
  expect((await readSavedProject(page)).palette).toHaveLength(5);

  await page.reload();
  await openDesign(page, name);
  await selectTab(page, 'Colours');
  await getButton(page, 'Palettes').tap();
  await getButton(page, 'Brand').tap();

  expect((await readSavedProject(page)).palette).toEqual(palette);
});

test('a kept palette can be renamed and deleted', async ({ page }) => {
  await getButton(page, 'Keep palette').tap();
  await saveName(page, 'Brand');

  await getButton(page, 'Edit Brand').tap();
  await getButton(getPaletteSheet(page), 'Rename').tap();
  await saveName(page, 'Launch');
  await getButton(page, 'Edit Launch').tap();
  await getButton(page, 'Delete').tap();
  await getButton(page.getByRole('alertdialog'), 'Delete').tap();

  await expect(getButton(page, 'Keep palette')).toBeVisible();
  await expect(getButton(page, 'Launch')).toBeHidden();
});

test("closing a palette's sheet asks before discarding a typed name", async ({
  page,
}) => {
  await getButton(page, 'Keep palette').tap();
  await saveName(page, 'Brand');
  await getButton(page, 'Edit Brand').tap();
  await getButton(getPaletteSheet(page), 'Rename').tap();

  await page.getByRole('textbox', { name: 'Name' }).fill('Launch');
  await getButton(getPaletteSheet(page), 'Close').tap();

  await expect(page.getByText('Save the new name first?')).toBeVisible();
});

test('a palette that cannot be stored says so, and keeps its typed name', async ({
  page,
}) => {
  await readSavedProject(page);
  await page.evaluate(() => {
    window.services.keyValueStore.setItem = () => {
      throw new window.StorageFullError('quota');
    };
  });

  await getButton(page, 'Keep palette').tap();
  await saveName(page, 'Brand');

  await expect(page.getByText("Can't keep this palette")).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
    'Brand',
  );
});

test('Paste shows what it read and what it skipped before anything changes', async ({
  page,
}) => {
  await getButton(page, 'Paste').tap();
  await getListField(page).fill('Navy #0A2540\nCoral #FF6B6B');

  await expect(page.getByText('Read 2 colours')).toBeVisible();
  await expect(page.getByText('Skipped “Navy”, “Coral”')).toBeVisible();
  await expect(
    page.getByRole('radiogroup', { name: 'Result' }).locator('img'),
  ).toHaveCount(2);
  await getButton(page, 'Close').tap();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('an even spread reaches the points once no code is malformed', async ({
  page,
}) => {
  await getButton(page, 'Paste').tap();
  await getListField(page).fill('#635BFF, #0A254');
  await getButton(page, 'Use as palette').tap();
  await expect(page.getByRole('alert')).toHaveText("Can't read “#0A254”");

  await getListField(page).fill('#635BFF, 0a2540\nrgb(0 212 255)');
  await selectOption(page, 'Even spread');
  await getButton(page, 'Use as palette').tap();

  const { points } = await readSavedProject(page);
  expect(new Set(points.map(point => formatHexColor(point.color)))).toEqual(
    new Set(['#635BFF', '#0A2540', '#00D4FF']),
  );
  await getButton(page, 'Undo').tap();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});
