import { selectTab } from './support/app';
import { openBlankEditor } from './support/editor';
import { expect, test } from './support/fixtures';

const LIGHT_SURFACE_COLORS = ['rgb(246, 239, 234)', 'rgb(253, 250, 247)'];

function countLightSurfaces(page) {
  return page
    .locator('#root *')
    .evaluateAll(
      (elements, colors) =>
        elements.filter(element =>
          colors.includes(getComputedStyle(element).backgroundColor),
        ).length,
      LIGHT_SURFACE_COLORS,
    );
}

test('switching the system to dark mode leaves no light surface in an open Editor', async ({
  page,
}) => {
  await openBlankEditor(page);
  await selectTab(page, 'Canvas');
  expect(await countLightSurfaces(page)).toBeGreaterThan(0);

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect.poll(() => countLightSurfaces(page)).toBe(0);
});
