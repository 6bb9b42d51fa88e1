import {
  dragFinger,
  getBounds,
  getCenter,
  startTouch,
} from '../../dev/automation/touch';
import { DEFAULT_FRAME } from '../../src/document/frameSchema';
import { createRing } from '../support/folds';
import { createPoints, createProject } from '../support/projects';
import { getButton, selectOption, selectTab } from './support/app';
import {
  doubleTap,
  getCanvas,
  getCanvasPosition,
  openEditor,
  pinchFingers,
  readCanvasPixels,
  readSavedProject,
} from './support/editor';
import { expect, test } from './support/fixtures';

const readSavedFrame = async page => (await readSavedProject(page)).frame;

/** Returns the spread of the red channel along the left half of the canvas's middle row. */
async function measureLeftSpread(page) {
  const { getPixel } = await readCanvasPixels(page);
  const levels = [0.05, 0.15, 0.25, 0.4, 0.45].map(
    x => getPixel({ x, y: 0.5 })[0],
  );
  return Math.max(...levels) - Math.min(...levels);
}

test.beforeEach(async ({ page }) => {
  const points = createPoints([
    [0, 0, '#101040'],
    [1, 0, '#101040'],
    [0, 1, '#1B1464'],
    [1, 1, '#1B1464'],
    [0.5, 0.5, '#FF7A45'],
  ]);
  const folds = [createRing([0.5, 0.5], 0.3)];
  await openEditor(page, createProject({ points, folds }));
  await selectTab(page, 'Canvas');
});

test("choosing a ratio and Fit keeps the composition's shape", async ({
  page,
}) => {
  await selectOption(page, '16:9');
  await selectOption(page, 'Fit');
  expect(await readSavedFrame(page)).toMatchObject({
    fit: 'contain',
    aspect: 0.8,
  });
});

test('no section scrolls on a 390×844 phone', async ({ page }) => {
  for (const section of ['Shape', 'Reframe', 'Background']) {
    await selectTab(page, section);
    const overflows = await page
      .getByRole('tabpanel')
      .locator('div')
      .evaluateAll(elements =>
        elements
          .filter(element => getComputedStyle(element).overflowY === 'auto')
          .map(element => element.scrollHeight - element.clientHeight),
      );
    expect(overflows, section).toEqual([0]);
  }
});

test('a pinch zooms the view in Shape, and scales the design in Reframe', async ({
  page,
}) => {
  const fittedBounds = await getBounds(getCanvas(page));
  const center = await getCenter(getCanvas(page));
  await pinchFingers(page, center, 60, 180);
  await expect(getButton(page, 'Zoom to fit')).toContainText('3.0×');
  await expect(getButton(page, 'Undo')).toBeDisabled();

  await selectTab(page, 'Reframe');
  await expect(getButton(page, 'Zoom to fit')).toBeHidden();
  await pinchFingers(page, center, 60, 120);
  await expect(getButton(page, 'Type Scale, 200%')).toBeVisible();
  expect(await getBounds(getCanvas(page))).toEqual(fittedBounds);
});

test.describe('in Reframe', () => {
  test.beforeEach(async ({ page }) => {
    await selectTab(page, 'Reframe');
    await getButton(page, 'Reset framing').waitFor();
  });

  test('one drag leaves the left calm, and one undo reverts it', async ({
    page,
  }) => {
    expect(await measureLeftSpread(page)).toBeGreaterThan(200);
    await dragFinger(
      page,
      await getCanvasPosition(page, { x: 0.3, y: 0.5 }),
      await getCanvasPosition(page, { x: 0.7, y: 0.51 }),
    );
    await expect(getButton(page, 'Type Across, 40%')).toBeVisible();
    await expect(getButton(page, 'Type Down, 0%')).toBeVisible();
    await expect.poll(() => measureLeftSpread(page)).toBeLessThan(8);

    await getButton(page, 'Undo').click();
    expect(await readSavedFrame(page)).toEqual(DEFAULT_FRAME);
  });

  test('a twist snaps to a right angle, and Reset reverts it', async ({
    page,
  }) => {
    const { x, y } = await getCenter(getCanvas(page));
    const getFingers = (offsetX, offsetY) => [
      { x: x - offsetX, y: y - offsetY },
      { x: x + offsetX, y: y + offsetY },
    ];
    const touch = await startTouch(page, getFingers(60, 0));
    await touch.moveTo(getFingers(3, 61));
    await touch.release();
    await expect
      .poll(() => readSavedFrame(page))
      .toEqual({ ...DEFAULT_FRAME, rotation: 90 });

    await getButton(page, 'Reset framing').click();
    expect(await readSavedFrame(page)).toEqual(DEFAULT_FRAME);
  });

  test('a double tap mirrors', async ({ page }) => {
    await doubleTap(page, await getCenter(getCanvas(page)));
    await expect(getButton(page, 'Mirror, on')).toBeVisible();
  });

  test('a mouse drags the design, and its wheel scales it with Control', async ({
    page,
  }) => {
    const start = await getCanvasPosition(page, { x: 0.5, y: 0.5 });
    const end = await getCanvasPosition(page, { x: 0.5, y: 0.75 });
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(end.x, end.y, { steps: 3 });
    await page.mouse.up();
    await expect(getButton(page, 'Type Down, 25%')).toBeVisible();

    await page.keyboard.down('Control');
    await page.mouse.wheel(0, -100);
    await expect(getButton(page, 'Type Scale, 128%')).toBeVisible();
  });

  test('the arrow keys adjust the scale, and return it to 100%', async ({
    page,
  }) => {
    const slider = page.getByRole('slider', { name: 'Scale' });
    await slider.press('ArrowRight');
    await expect(slider).toHaveAttribute('aria-valuetext', '112%');
    await slider.press('ArrowLeft');
    await expect(getButton(page, 'Reset framing')).toBeDisabled();
  });
});
