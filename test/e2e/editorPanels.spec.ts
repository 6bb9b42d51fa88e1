import { getGridPositions } from '../../src/document/meshGrid';
import {
  createFlatProject,
  createPoints,
  createProject,
} from '../support/projects';
import { getButton, selectOption, selectTab } from './support/app';
import {
  doubleTap,
  dragHandle,
  expectHandleAt,
  getCanvas,
  getCanvasPosition,
  getHandle,
  getHandles,
  getStage,
  openBlankEditor,
  openEditor,
  pinchFingers,
  readCanvasPixels,
  readSavedProject,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { dragSlider, getBounds, getCenter } from '../../dev/automation/touch';

test.describe('on a blank design', () => {
  test.beforeEach(({ page }) => openBlankEditor(page));

  test("the Mesh tab sets the selected point's swatch, influence and position", async ({
    page,
  }) => {
    await getHandle(page, 5).tap();
    await selectOption(page, 'Swatch 3');
    await dragSlider(page, 'Influence', 1);
    await dragSlider(page, 'Across', 0.75);

    const { points, palette } = await readSavedProject(page);
    expect(points[4]).toMatchObject({
      color: palette[2],
      influence: 2,
      x: expect.closeTo(0.75, 1),
      y: 0.5,
    });
  });

  test('trying a small grid and returning loses nothing', async ({ page }) => {
    const { points } = await readSavedProject(page);
    await getButton(page, 'Grid size, 3×3').tap();
    const columns = page.getByRole('radiogroup', { name: 'Columns' });
    await selectOption(columns, '2');
    await expect(getHandles(page)).toHaveCount(6);
    await selectOption(columns, '3');
    await expect(getHandles(page)).toHaveCount(9);
    expect((await readSavedProject(page)).points).toEqual(points);
  });

  test('a free-form mesh says so, and its old size refills it', async ({
    page,
  }) => {
    await getHandle(page, 5).tap();
    await getButton(page, 'Delete point').tap();
    await getButton(page, 'Grid size, Free-form').tap();
    await selectOption(page.getByRole('radiogroup', { name: 'Rows' }), '3');
    await expect(getHandles(page)).toHaveCount(9);
  });

  test('a point with a custom colour rings no swatch', async ({ page }) => {
    await getHandle(page, 5).tap();
    await getButton(page, 'Custom colour').tap();
    await page.getByRole('textbox').fill('#00C853');
    await getButton(page, 'Done').tap();
    await expect(getButton(page, 'Custom colour, selected')).toBeVisible();
    await expect(
      page.getByRole('radio', { name: /^Swatch/, checked: true }),
    ).toHaveCount(0);
  });

  test("a tablet's grid sizes stay in place when a point is selected", async ({
    page,
  }) => {
    await page.setViewportSize({ width: 820, height: 700 });
    const columns = page.getByRole('radiogroup', { name: 'Columns' });
    await columns.waitFor();
    const bounds = await getBounds(columns);
    await getHandle(page, 5).press('Enter');
    await page.getByRole('slider', { name: 'Influence' }).waitFor();
    expect(await getBounds(columns)).toEqual(bounds);
  });

  test('Reset returns a dragged point to the grid', async ({ page }) => {
    const center = await getCenter(getHandle(page, 5));
    await expectHandleAt(
      page,
      5,
      await dragHandle(page, 5, { x: 0.7, y: 0.3 }),
    );
    await getButton(page, 'Reset mesh').tap();
    await expectHandleAt(page, 5, center);
  });

  test('a ratio reframes the canvas, also from a zoomed view', async ({
    page,
  }) => {
    await pinchFingers(page, await getCenter(getCanvas(page)), 60, 240);
    await getButton(page, 'Zoom to fit').waitFor();
    await selectTab(page, 'Canvas');
    await selectOption(page, '21:9');
    await expect(async () => {
      const { width, height } = await getBounds(getCanvas(page));
      expect(width / height).toBeCloseTo(21 / 9, 1);
    }).toPass();
  });

  test('handles leave with their tabs while the stage keeps its size', async ({
    page,
  }) => {
    const bounds = await getBounds(getStage(page));
    expect(bounds.height).toBeGreaterThan(844 / 2);
    const handleCounts = { Effects: 0, Colours: 9, Canvas: 0, Motion: 9 };
    for (const [tab, handleCount] of Object.entries(handleCounts)) {
      await selectTab(page, tab);
      await expect(getHandles(page)).toHaveCount(handleCount);
      expect(await getBounds(getStage(page))).toEqual(bounds);
    }
  });

  test('tapping the active tab folds and unfolds its panel', async ({
    page,
  }) => {
    await selectTab(page, 'Mesh');
    await expect(getButton(page, 'Add point')).toBeHidden();
    await selectTab(page, 'Mesh');
    await expect(getButton(page, 'Add point')).toBeVisible();
  });

  test('rotating moves the tools beside the stage and keeps their state', async ({
    page,
  }) => {
    await getButton(page, 'Add point').tap();
    await getButton(page, 'Grid size, Free-form').tap();
    await page.setViewportSize({ width: 844, height: 390 });
    await expect(async () => {
      const stage = await getBounds(getStage(page));
      const panel = await getBounds(page.getByRole('tabpanel'));
      expect(panel.x).toBe(stage.x + stage.width);
    }).toPass();
    await expect(getHandle(page, 10)).toBeChecked();
    await expect(
      page.getByRole('heading', { name: 'Grid size' }),
    ).toBeVisible();
  });

  test('playback pauses while the Export sheet is open', async ({ page }) => {
    await getButton(page, 'Play').tap();
    await getButton(page, 'Export').tap();
    await expect(page.getByLabel('Play', { exact: true })).toBeAttached();
    await getButton(page, 'Close').tap();
    await expect(getButton(page, 'Pause')).toBeVisible();
  });
});

test('a double tap on a mesh of 36 points says why it adds none', async ({
  page,
}) => {
  const points = createPoints(
    getGridPositions(6, 6).map(({ x, y }) => [x, y / 2, '#336699']),
  );
  await openEditor(page, createProject({ points }));
  await doubleTap(page, await getCanvasPosition(page, { x: 0.5, y: 0.8 }));
  await expect(page.getByText('A mesh holds up to 36 points')).toBeVisible();
  await expect(getHandles(page)).toHaveCount(36);
});

test('Delete removes the selected point until four remain', async ({
  page,
}) => {
  await openEditor(page, createFlatProject('#336699'));
  await getButton(page, 'Add point').tap();
  await getButton(page, 'Delete point').tap();
  await expect(getHandles(page)).toHaveCount(4);
  await getHandle(page, 1).tap();
  await expect(getHandle(page, 1)).toBeChecked();
  await expect(getButton(page, 'Delete point')).toBeDisabled();
});

test('a transparent fill shows a checkerboard through translucent points', async ({
  page,
}) => {
  await openEditor(page, createFlatProject('#FF000000'));
  await selectTab(page, 'Canvas');
  await selectTab(page, 'Background');
  await selectOption(page, 'Transparent');
  await expect(async () => {
    const { data } = await readCanvasPixels(page);
    const darkCellFraction =
      data.filter(level => level === 0xcf).length / data.length;
    expect(Math.abs(darkCellFraction - 0.5)).toBeLessThan(0.1);
  }).toPass();
});
