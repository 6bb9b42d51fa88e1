import { createFlatProject, createLayers } from '../support/projects';
import { getButton, selectOption, selectTab } from './support/app';
import {
  getCanvasPosition,
  openDesign,
  openEditor,
  readCanvasPixels,
} from './support/editor';
import {
  dragLayer,
  expectLayerRows,
  getReorderHandle,
  grabLayer,
  openEffectsTab,
  readEditedLayers,
} from './support/effectsTab';
import { getMeanDifference } from './support/exportedFiles';
import { expect, test } from './support/fixtures';
import { dragFinger, getCenter, startTouch } from '../../dev/automation/touch';

/** Hidden, so that twelve layers cost nothing to draw. */
const TWELVE_LAYERS = [...Array(11).fill('grain'), 'blur'].map(type => ({
  type,
  visible: false,
}));

/** Returns a function that gives the canvas's mean difference from its present pixels. */
async function watchCanvas(page) {
  const initial = await readCanvasPixels(page);
  return async () =>
    getMeanDifference((await readCanvasPixels(page)).data, initial.data);
}

test('acceptance 6: dragging Blur above Grain changes the preview and survives a relaunch', async ({
  page,
}) => {
  const project = await openEffectsTab(page, [
    { type: 'blur' },
    { type: 'grain', params: { amount: 1, size: 1 } },
  ]);
  const getCanvasChange = await watchCanvas(page);

  const touch = await dragLayer(page, 'Blur', 'Grain');
  await touch.release();

  await expect.poll(getCanvasChange).toBeGreaterThan(2);
  expect((await readEditedLayers(page)).map(({ type }) => type)).toEqual([
    'grain',
    'blur',
  ]);

  await page.reload();
  await openDesign(page, project.name);
  await selectTab(page, 'Effects');
  await expectLayerRows(page, ['Blur', 'Grain']);
});

test('acceptance 7: Duplicate puts a copy with its own id directly above the original', async ({
  page,
}) => {
  const project = await openEffectsTab(page, [{ type: 'glass' }]);

  await getButton(page, 'Duplicate Glass').tap();

  await expect(getButton(page, 'Adjust Glass')).toHaveCount(2);
  const [original, copy] = await readEditedLayers(page);
  expect(original).toEqual(project.effects[0]);
  expect(copy).toEqual({
    ...original,
    id: expect.not.stringContaining(original.id),
    order: 1,
  });
});

test('holding a layer at the panel’s edge scrolls it past all twelve', async ({
  page,
}) => {
  await openEffectsTab(page, TWELVE_LAYERS);
  const panel = await page.getByRole('tabpanel').boundingBox();

  const touch = await grabLayer(page, 'Blur');
  await touch.moveTo([{ x: 40, y: panel.y + panel.height }]);
  const bottomHandle = getReorderHandle(page, 'Grain').last();
  await expect
    .poll(async () => (await getCenter(bottomHandle)).y)
    .toBeLessThan(panel.y + panel.height - 60);
  await touch.release();

  expect((await readEditedLayers(page))[0].type).toBe('blur');
});

test('the arrow keys and the Move buttons reorder without a drag', async ({
  page,
}) => {
  await openEffectsTab(page, TWELVE_LAYERS.slice(-3));
  const handle = getReorderHandle(page, 'Blur');

  await handle.press('ArrowDown');
  await page.keyboard.press('ArrowDown');
  await expect(handle).toHaveAttribute('aria-valuetext', '3 of 3 from the top');

  await getButton(page, 'Adjust Blur').tap();
  await getButton(page, 'Move up').tap();
  await getButton(page, 'All layers').tap();
  await expect(handle).toHaveAttribute('aria-valuetext', '2 of 3 from the top');
});

test('at twelve layers the tab explains the limit until one is deleted', async ({
  page,
}) => {
  await openEffectsTab(page, TWELVE_LAYERS);
  await expect(page.getByText('A design holds up to 12 layers.')).toBeVisible();
  await expect(getButton(page, 'Duplicate Blur')).toBeDisabled();
  await expect(getButton(page, 'Add effect')).toBeHidden();

  await getButton(page, 'Delete Blur').tap();
  await expect(getButton(page, 'Add effect')).toBeVisible();
});

test('the empty tab pictures each of the six effects, and a tap adds one', async ({
  page,
}) => {
  await openEffectsTab(page, []);
  const pictures = page.getByRole('tabpanel').locator('img');
  await expect(pictures).toHaveCount(6);
  const sources = await pictures.evaluateAll(images =>
    images.map(image => image.src),
  );
  expect(new Set(sources).size).toBe(6);

  await getButton(page, 'Add Vignette').tap();
  await expect(page.getByRole('slider', { name: 'Opacity' })).toBeVisible();
  expect(await readEditedLayers(page)).toMatchObject([{ type: 'vignette' }]);
});

test('a slider updates the canvas before it is released, and commits one undo step', async ({
  page,
}) => {
  await openEffectsTab(page, [{ type: 'vignette' }]);
  await getButton(page, 'Adjust Vignette').tap();
  const getCanvasChange = await watchCanvas(page);
  const center = await getCenter(page.getByRole('slider', { name: 'Amount' }));

  const touch = await startTouch(page, [center]);
  await touch.moveTo([{ ...center, x: center.x + 80 }]);
  await expect.poll(getCanvasChange).toBeGreaterThan(2);
  await expect(getButton(page, 'Undo')).toBeDisabled();
  await touch.release();

  await getButton(page, 'Undo').tap();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('Reset restores a layer’s default settings', async ({ page }) => {
  await openEffectsTab(page, [{ type: 'blur', opacity: 0.4 }]);
  await getButton(page, 'Adjust Blur').tap();
  await selectOption(page, 'Directional');
  await expect(page.getByRole('slider', { name: 'Angle' })).toBeVisible();

  await getButton(page, 'Reset Blur').tap();
  await expect(page.getByRole('radio', { name: 'Even' })).toBeChecked();
  await expect(page.getByRole('slider', { name: 'Opacity' })).toHaveAttribute(
    'aria-valuetext',
    '100%',
  );
});

test('hiding a layer removes it from the canvas until it is shown', async ({
  page,
}) => {
  await openEffectsTab(page, [{ type: 'vignette', params: { amount: 1 } }]);
  const getCanvasChange = await watchCanvas(page);

  await getButton(page, 'Hide Vignette').tap();
  await expect.poll(getCanvasChange).toBeGreaterThan(2);

  await getButton(page, 'Show Vignette').tap();
  await expect.poll(getCanvasChange).toBeLessThan(0.5);
});

test('the list keeps its scroll position after a visit to a layer', async ({
  page,
}) => {
  await openEffectsTab(page, TWELVE_LAYERS.toReversed());
  const bottomRow = getButton(page, 'Adjust Blur');
  await bottomRow.tap({ trial: true });
  const { y } = await getCenter(bottomRow);

  await bottomRow.tap();
  await getButton(page, 'All layers').tap();

  await expect
    .poll(async () => (await getCenter(bottomRow)).y)
    .toBeCloseTo(y, 0);
});

test('Duplicate selects the copy, and its page survives a change of layout', async ({
  page,
}) => {
  const phoneSize = page.viewportSize();
  await page.setViewportSize({ width: 1024, height: 768 });
  await openEffectsTab(page, TWELVE_LAYERS.slice(-2));

  await getButton(page, 'Duplicate Grain').tap();
  await selectTab(page, 'Area');
  await page.setViewportSize(phoneSize);
  await expect(getButton(page, 'All layers')).toBeVisible();
  await selectOption(page, 'Band');

  expect((await readEditedLayers(page)).map(({ area }) => area?.shape)).toEqual(
    [undefined, 'band', undefined],
  );
});

test('each style of Grain has its own picture, and a tap prints with it', async ({
  page,
}) => {
  await openEffectsTab(page, [{ type: 'grain', params: { size: 1 } }]);
  await getButton(page, 'Adjust Grain').tap();
  const pictures = page
    .getByRole('radiogroup', { name: 'Style' })
    .locator('img');
  await expect(pictures).toHaveCount(4);
  const sources = await pictures.evaluateAll(images =>
    images.map(image => image.src),
  );
  expect(new Set(sources).size).toBe(4);

  const getCanvasChange = await watchCanvas(page);
  await selectOption(page, 'Halftone');
  await expect.poll(getCanvasChange).toBeGreaterThan(2);
});

test('an area follows the drag of its handle', async ({ page }) => {
  const effects = createLayers([{ type: 'vignette', params: { amount: 1 } }]);
  await openEditor(page, createFlatProject('#FFFFFF', { effects }));
  await selectTab(page, 'Effects');
  await getButton(page, 'Adjust Vignette').tap();
  await selectTab(page, 'Area');
  await selectOption(page, 'Circle');
  const handle = getButton(page, 'Area position');
  await handle.tap({ trial: true });

  const target = { x: 0.25, y: 0.2 };
  await dragFinger(
    page,
    await getCenter(handle),
    await getCanvasPosition(page, target),
  );
  await selectTab(page, 'Vignette');

  await expect
    .poll(async () => {
      const { getPixel } = await readCanvasPixels(page);
      return [getPixel(target)[0], getPixel({ x: 0.55, y: 0.55 })[0]];
    })
    .toEqual([0, 255]);
});
