import { formatHexColor, parseHexColor } from '../../src/color/hex';
import { getButton, selectOption, selectTab } from './support/app';
import {
  openBlankEditor,
  openDesign,
  readCanvasPixels,
  readSavedProject,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { dragSlider, getCenter, startTouch } from '../../dev/automation/touch';

const getSwatch = (page, swatchNumber) =>
  page.getByRole('button', { name: new RegExp(`^Swatch ${swatchNumber},`) });
const getSwatches = page => getSwatch(page, '\\d+');
const getValueField = page =>
  page.getByRole('textbox', { name: 'Colour value' });

async function openColorsTab(page, prepareServices?) {
  await openBlankEditor(page, prepareServices);
  await selectTab(page, 'Colours');
}

async function expectOneUndoStep(page) {
  await getButton(page, 'Undo').tap();
  await expect(getButton(page, 'Undo')).toBeDisabled();
}

test('typed colours survive the picker, a save and a reopen unchanged', async ({
  page,
}) => {
  const hexCodes = ['#EFEFEF', '#DC0064'];
  await openColorsTab(page);
  for (const [index, hex] of hexCodes.entries()) {
    await getSwatch(page, index + 1).tap();
    await getValueField(page).fill(hex);
    await getButton(page, 'Done').tap();
  }
  const saved = await readSavedProject(page);
  expect(saved.palette.slice(0, 2)).toEqual(
    hexCodes.map(hex => parseHexColor(hex)),
  );

  await page.reload();
  await openDesign(page, saved.name);
  await selectTab(page, 'Colours');
  for (const [index, hex] of hexCodes.entries()) {
    await getSwatch(page, index + 1).tap();
    await expect(getValueField(page)).toHaveValue(hex);
    await getButton(page, 'Done').tap();
  }
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('the canvas follows a drag in the picker before the finger lifts', async ({
  page,
}) => {
  await openColorsTab(page);
  const { points } = await readSavedProject(page);
  const point = points.find(({ swatchIndex }) => swatchIndex === 0);
  await getSwatch(page, 1).tap();
  const start = await getCenter(
    page.getByRole('slider', { name: 'Saturation' }),
  );

  const touch = await startTouch(page, [start]);
  await touch.moveTo([{ x: 1, y: start.y - 60 }], 3);

  await expect(getValueField(page)).toHaveValue('#FFFFFF');
  await expect
    .poll(async () =>
      Math.min(...(await readCanvasPixels(page)).getPixel(point)),
    )
    .toBeGreaterThan(250);
  await touch.release();
});

test('a picker visit with text, P3, hue and opacity is one undo step', async ({
  page,
}) => {
  await openColorsTab(page);
  await getSwatch(page, 1).tap();
  await getValueField(page).fill('rgb(255 0 0)');
  await selectOption(page, 'P3');
  await expect(getValueField(page)).toHaveValue('P3 #EA3323');
  await dragSlider(page, 'Hue', 1 / 3);
  await dragSlider(page, 'Opacity', 0.4);
  await getButton(page, 'Done').tap();

  await expect(getSwatch(page, 1)).toHaveAccessibleName(/P3 #23EA2366/);
  await expectOneUndoStep(page);
});

test('unreadable text in the picker is named and changes nothing', async ({
  page,
}) => {
  await openColorsTab(page);
  await getSwatch(page, 1).tap();
  await getValueField(page).fill('#635B');
  await getValueField(page).fill('#635BZ');
  await getButton(page, 'Done').tap();

  await expect(page.getByRole('alert')).toHaveText("Can't read “#635BZ”");
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a visit to the system picker is one undo step', async ({ page }) => {
  await openColorsTab(page, services => {
    services.systemColorPicker = {
      async pickColor(initialColor, onChange) {
        await new Promise(requestAnimationFrame);
        onChange({ ...initialColor, a: 0.5 });
        await new Promise(requestAnimationFrame);
        onChange({ r: 0, g: 1, b: 0, a: 1, space: 'p3' });
      },
    };
  });
  await getSwatch(page, 1).tap();

  await expect(getSwatch(page, 1)).toHaveAccessibleName(/P3 #00FF00/);
  await expectOneUndoStep(page);
});

test('Shuffle palette, Variation and Remix each change the mesh in one undo step', async ({
  page,
}) => {
  await openColorsTab(page);
  const { points } = await readSavedProject(page);

  for (const label of ['Shuffle palette', 'Variation', 'Remix']) {
    await getButton(page, label).tap();
    expect((await readSavedProject(page)).points).not.toEqual(points);
    await expectOneUndoStep(page);
  }
});

test('swatches can be added and removed', async ({ page }) => {
  await openColorsTab(page);
  const { palette } = await readSavedProject(page);

  await getButton(page, 'Add swatch').tap();
  await expect(getSwatches(page)).toHaveCount(palette.length + 1);

  await getButton(page, 'Remove swatches').tap();
  await getButton(page, 'Remove swatch 4').tap();
  await expect(getSwatches(page)).toHaveCount(palette.length);
  expect((await readSavedProject(page)).palette).not.toContainEqual(palette[3]);
});

test('a six-digit code keeps the opacity in the picker', async ({ page }) => {
  await openColorsTab(page);
  await getSwatch(page, 1).tap();
  await dragSlider(page, 'Opacity', 0.4);
  await getValueField(page).clear();
  await getValueField(page).pressSequentially('#635BFF');
  await getButton(page, 'Done').click();

  await expect(getSwatch(page, 1)).toHaveAccessibleName(/#635BFF66/);
});

test('at 320 pt the picker labels its sliders and shows its longest code whole', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openColorsTab(page);
  await getSwatch(page, 1).tap();
  await getValueField(page).fill('P3 #DDDDDDDD');

  await expect(page.getByText('Hue', { exact: true })).toBeInViewport();
  await expect(page.getByText('Opacity', { exact: true })).toBeInViewport();
  expect(
    await getValueField(page).evaluate(
      input => input.scrollWidth - input.clientWidth,
    ),
  ).toBe(0);
});

test('a second tap returns exactly from the dark version', async ({ page }) => {
  await openColorsTab(page);
  const { points } = await readSavedProject(page);

  await getButton(page, 'Dark version').tap();
  expect((await readSavedProject(page)).points).not.toEqual(points);
  await getButton(page, 'Light version').tap();

  expect((await readSavedProject(page)).points).toEqual(points);
});

test('the palette is copied as hex or as CSS', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openColorsTab(page);
  const hexCodes = (await readSavedProject(page)).palette.map(formatHexColor);
  const copyPalette = async label => {
    await getButton(page, 'Palettes').tap();
    await getButton(page, 'Copy').tap();
    await getButton(page, label).tap();
    await expect(getButton(page, label)).toBeHidden();
    return page.evaluate(() => navigator.clipboard.readText());
  };

  expect(await copyPalette('Copy as hex')).toBe(hexCodes.join(', '));
  expect(await copyPalette('Copy as CSS')).toContain(
    `--color-1: ${hexCodes[0]};`,
  );
});
