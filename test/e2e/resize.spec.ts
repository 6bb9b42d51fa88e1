import { getButton, selectTab } from './support/app';
import { openBlankEditor } from './support/editor';
import { expect, test } from './support/fixtures';

test('resizing to the tablet layout keeps the Paste sheet and its text', async ({
  page,
}) => {
  const colorList = page.getByRole('textbox', { name: 'Colour list' });
  await openBlankEditor(page);
  await selectTab(page, 'Colours');
  await getButton(page, 'Palettes').tap();
  await getButton(page, 'Paste').tap();
  await colorList.fill('#635BFF, #0A2540');

  await page.setViewportSize({ width: 1366, height: 1024 });
  await page.getByText('Recolour').waitFor();

  await expect(colorList).toHaveValue('#635BFF, #0A2540');
});
