import {
  getPresetCard,
  getPresetCards,
  openPreset,
  pasteLibraryColors,
  selectLibraryPalette,
  selectLibraryShape,
} from '../../dev/automation/presetLibrary';
import { parseHexColor } from '../../src/color/hex';
import { ASPECT_RATIO_VALUES } from '../../src/document/aspectRatio';
import { getPresets } from '../../src/presets/catalog';
import { sumBy } from '../../src/utils/aggregate';
import { clamp } from '../../src/utils/math';
import { getButton, openApp, selectTab } from './support/app';
import { leaveEditor, readSavedProject, waitForEditor } from './support/editor';
import { expect, test } from './support/fixtures';

const [PRESET] = getPresets();
const BRAND_CODES = ['#0A2540', '#635BFF', '#00D4FF'];
const BRAND_COLORS = BRAND_CODES.map(hex => parseHexColor(hex));
/** The pictures above the tab bar in release 1.0, in square points. */
const MIN_ARTWORK_AREA = 124_600;

const getPictures = cards => cards.locator('> :first-child');

test.use({
  viewport: { width: 390, height: 844 },
  contextOptions: { reducedMotion: 'reduce' },
});

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await selectTab(page, 'Presets');
});

test("the controls take no room from the first screen's artwork", async ({
  page,
}) => {
  await expect(getPresetCards(page).nth(2)).toBeVisible();
  const tabBar = await page.getByRole('tablist').boundingBox();
  const rects = await getPictures(getPresetCards(page)).evaluateAll(pictures =>
    pictures.map(picture => picture.getBoundingClientRect().toJSON()),
  );
  expect(
    sumBy(
      rects,
      ({ y, width, height }) => width * clamp(tabBar.y - y, 0, height),
    ),
  ).toBeGreaterThanOrEqual(MIN_ARTWORK_AREA);
});

test('a card has the shape that is chosen', async ({ page }) => {
  const readAspect = async () => {
    const box = await getPictures(
      getPresetCard(page, PRESET.name),
    ).boundingBox();
    return box.width / box.height;
  };
  for (const [name, ratio] of [
    ['Phone', '9:16'],
    ['Wide', '16:9'],
    ['Square', '1:1'],
    ['As designed', PRESET.aspectRatio],
  ]) {
    await selectLibraryShape(page, name);
    await expect.poll(readAspect).toBeCloseTo(ASPECT_RATIO_VALUES[ratio]);
  }
});

test('a malformed code is refused beside the field', async ({ page }) => {
  await pasteLibraryColors(page, '#12345');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    '#12345',
  );
});

test.describe('in a square shape and pasted colours', () => {
  const expectedFields = { aspectRatio: '1:1', palette: BRAND_COLORS };

  test.beforeEach(async ({ page }) => {
    await selectLibraryShape(page, 'Square');
    await pasteLibraryColors(page, BRAND_CODES.join(', '));
  });

  test('a tap creates that design', async ({ page }) => {
    await openPreset(page, PRESET.name);
    expect(await readSavedProject(page)).toMatchObject({
      ...expectedFields,
      sourcePresetId: PRESET.id,
    });
  });

  test('Surprise me previews and creates that design', async ({ page }) => {
    await getButton(page, 'Surprise me').tap();
    await expect(page.getByRole('img', { name: / at 1:1$/ })).toBeVisible();
    await expect(page.getByLabel('Palette of 3 colours')).toBeVisible();
    await getButton(page, 'Use preset').tap();
    await waitForEditor(page);
    expect(await readSavedProject(page)).toMatchObject(expectedFields);
  });

  test('the choices remain after a visit to the Editor', async ({ page }) => {
    await openPreset(page, PRESET.name);
    await leaveEditor(page);
    await expect(getButton(page, 'Shape, Square')).toBeVisible();
    await expect(getButton(page, 'Colours, 3 chosen')).toBeVisible();
  });

  test('the colours can be kept, and chosen again by name', async ({
    page,
  }) => {
    await getButton(page, 'Colours').tap();
    await getButton(page, 'Keep palette').tap();
    await page.getByRole('textbox', { name: 'Name' }).fill('Brand');
    await getButton(page, 'Save').tap();

    await openApp(page);
    await selectTab(page, 'Presets');
    await selectLibraryPalette(page, 'Brand');
    await openPreset(page, PRESET.name);
    expect((await readSavedProject(page)).palette).toEqual(BRAND_COLORS);
  });
});
