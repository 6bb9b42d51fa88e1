import {
  dragFinger,
  dragSlider,
  getCenter,
  startTouch,
} from '../../dev/automation/touch';
import { DEFAULT_FRAME } from '../../src/document/frameSchema';
import { createCurve } from '../support/folds';
import { createPoints, createProject } from '../support/projects';
import { getButton, selectTab } from './support/app';
import {
  doubleTap,
  drawStroke,
  expectHandleAt,
  getCanvasPosition,
  getFoldHandle,
  getHandle,
  installCommitCounter,
  openBlankEditor,
  openEditor,
  readCanvasPixels,
  readSavedProject,
} from './support/editor';
import { expect, test } from './support/fixtures';

async function addFold(page, buttonName) {
  await selectTab(page, 'Folds');
  await getButton(page, buttonName).tap();
}

/** Returns the centre of a handle, once it has its position. */
async function locateHandle(handle) {
  await handle.tap({ trial: true });
  return getCenter(handle);
}

async function dragTo(page, handle, canvasPosition) {
  await dragFinger(
    page,
    await locateHandle(handle),
    await getCanvasPosition(page, canvasPosition),
  );
}

function measurePanelOverflow(page) {
  return page
    .getByRole('tabpanel')
    .locator('*')
    .evaluateAll(elements =>
      Math.max(
        ...elements
          .filter(element => getComputedStyle(element).overflowY === 'auto')
          .map(element => element.scrollHeight - element.clientHeight),
      ),
    );
}

test('a ring moves with no React render, as one undo step', async ({
  page,
}) => {
  const readCommitCount = await installCommitCounter(page);
  await openBlankEditor(page);
  await addFold(page, 'Add ring');
  const { folds, points } = await readSavedProject(page);

  const touch = await startTouch(page, [
    await locateHandle(getFoldHandle(page, 'Ring 1')),
  ]);
  const commitCount = await readCommitCount();
  await touch.moveTo([await getCanvasPosition(page, { x: 0.4, y: 0.3 })]);
  expect(await readCommitCount()).toBe(commitCount);
  await touch.release();
  expect((await readSavedProject(page)).folds[0].center.y).toBeCloseTo(0.3);

  await getButton(page, 'Undo').tap();
  expect(await readSavedProject(page)).toMatchObject({ folds, points });
});

test.describe('on a blank design', () => {
  test.beforeEach(({ page }) => openBlankEditor(page));

  test('each section fits the panel without scrolling', async ({ page }) => {
    const steps = [
      () => getHandle(page, 5).tap(),
      () => selectTab(page, 'Blend'),
      () => selectTab(page, 'Folds'),
      () => getButton(page, 'Add curve').tap(),
    ];
    for (const runStep of steps) {
      await runStep();
      expect(await measurePanelOverflow(page)).toBe(0);
    }
  });

  test("a fold's copy keeps its settings when the original is deleted", async ({
    page,
  }) => {
    await addFold(page, 'Add horizon');
    await dragSlider(page, 'Shadow', 1);
    await getButton(page, 'Flip side').tap();
    await getButton(page, 'Duplicate fold').tap();
    await getFoldHandle(page, 'Ring 1').tap();
    await getButton(page, 'Delete fold').tap();
    expect((await readSavedProject(page)).folds).toMatchObject([
      { shadow: 1, flipped: false },
    ]);
  });

  test('a stroke becomes a curve, and a double tap on it adds a handle', async ({
    page,
  }) => {
    await addFold(page, 'Draw fold');
    await drawStroke(page, [
      { x: 0.05, y: 0.3 },
      { x: 0.95, y: 0.3 },
    ]);
    const handles = page.getByRole('button', { name: /^Curve 1 handle/ });
    await expect(handles).toHaveCount(2);
    await doubleTap(page, await getCanvasPosition(page, { x: 0.3, y: 0.3 }));
    await expect(handles).toHaveCount(3);
  });

  test('a double tap on the empty canvas adds a point from Folds too', async ({
    page,
  }) => {
    await selectTab(page, 'Folds');
    await getButton(page, 'Add curve').waitFor();
    await doubleTap(page, await getCanvasPosition(page, { x: 0.3, y: 0.7 }));
    await expect(getHandle(page, 10)).toBeChecked();
  });

  test('the section and the selected fold outlast a change of layout', async ({
    page,
  }) => {
    await addFold(page, 'Add curve');
    await page.setViewportSize({ width: 820, height: 700 });
    await expect(page.getByRole('heading', { name: 'Curve 1' })).toBeVisible();
  });
});

test.describe('on a turned and mirrored composition', () => {
  const project = createProject({
    points: createPoints([
      [0.2, 0.1, '#FFF'],
      [0.8, 0.1, '#FFF'],
      [0.2, 0.9, '#000'],
      [0.8, 0.9, '#000'],
    ]),
    folds: [
      createCurve([
        [0.2, 0.5],
        [0.8, 0.5],
      ]),
    ],
    frame: {
      ...DEFAULT_FRAME,
      fit: 'cover',
      rotation: 20,
      offsetX: 0.1,
      mirrored: true,
    },
  });
  test.beforeEach(({ page }) => openEditor(page, project));

  test('the edge follows a dragged handle', async ({ page }) => {
    await selectTab(page, 'Folds');
    await getFoldHandle(page, 'Curve 1').tap();
    await dragTo(page, getButton(page, 'Curve 1 handle 2'), {
      x: 0.3,
      y: 0.55,
    });
    await selectTab(page, 'Blend');
    await expect(async () => {
      const { getPixel } = await readCanvasPixels(page);
      expect(getPixel({ x: 0.3, y: 0.54 })[0]).toBeGreaterThan(200);
      expect(getPixel({ x: 0.3, y: 0.56 })[0]).toBeLessThan(55);
    }).toPass();
  });

  test('a double tap adds a point under the finger', async ({ page }) => {
    const position = await getCanvasPosition(page, { x: 0.5, y: 0.3 });
    await doubleTap(page, position);
    await expectHandleAt(page, 5, position);
  });
});
