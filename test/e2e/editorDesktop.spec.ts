import { getButton, selectTab } from './support/app';
import {
  expectHandleAt,
  getCanvasPosition,
  getHandle,
  getHandles,
  openBlankEditor,
  readSavedProject,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { getBounds, getCenter } from '../../dev/automation/touch';

test.use({ viewport: { width: 820, height: 560 } });
test.beforeEach(({ page }) => openBlankEditor(page));

test('Delete, undo and redo work from the keyboard', async ({ page }) => {
  await getHandle(page, 5).click();
  await page.keyboard.press('Delete');
  await expect(getHandles(page)).toHaveCount(8);
  await page.keyboard.press('Control+z');
  await expect(getHandles(page)).toHaveCount(9);
  await page.keyboard.press('Control+Shift+z');
  await expect(getHandles(page)).toHaveCount(8);
});

test('arrow keys nudge a point that was selected from the keyboard', async ({
  page,
}) => {
  await getHandle(page, 5).press('Enter');
  for (const key of ['ArrowRight', 'ArrowRight', 'Shift+ArrowUp']) {
    await page.keyboard.press(key);
  }
  await expectHandleAt(
    page,
    5,
    await getCanvasPosition(page, { x: 0.52, y: 0.4 }),
  );
});

test('arrow keys adjust a focused slider, not the selected point', async ({
  page,
}) => {
  await getHandle(page, 5).click();
  await page.getByRole('slider', { name: 'Influence' }).press('ArrowRight');
  const { points } = await readSavedProject(page);
  expect(points[4].influence).toBeGreaterThan(1);
  expect(points[4].x).toBe(0.5);
});

test('Enter selects a focused tab', async ({ page }) => {
  const tab = page.getByRole('tab', { name: 'Canvas' });
  await tab.press('Enter');
  await expect(tab).toHaveAttribute('aria-selected', 'true');
});

test('Space plays and pauses without pressing the last clicked button', async ({
  page,
}) => {
  await getButton(page, 'Add point').click();
  await page.keyboard.press('Space');
  await expect(getButton(page, 'Pause')).toBeVisible();
  await page.keyboard.press('Space');
  await expect(getButton(page, 'Play')).toBeVisible();
  await expect(getHandles(page)).toHaveCount(10);
});

test('shortcuts do nothing behind a sheet', async ({ page }) => {
  await getHandle(page, 5).click();
  await getButton(page, 'Export').click();
  await getButton(page, 'Close').press('Delete');
  await getButton(page, 'Close').click();
  await expect(getHandles(page)).toHaveCount(9);
});

test('Undo goes back 100 steps and no further', async ({ page }) => {
  await selectTab(page, 'Blend');
  const rerollButton = getButton(page, 'Reroll flow');
  await rerollButton.click();
  const { flowSeed } = await readSavedProject(page);
  const clickRepeatedly = (button, count) => {
    for (let index = 0; index < count; index++) {
      button.click();
    }
  };
  await rerollButton.evaluate(clickRepeatedly, 100);
  await getButton(page, 'Undo').evaluate(clickRepeatedly, 100);

  await expect(getButton(page, 'Undo')).toBeDisabled();
  expect((await readSavedProject(page)).flowSeed).toBe(flowSeed);
});

test('a mouse drags a point', async ({ page }) => {
  const end = await getCanvasPosition(page, { x: 0.7, y: 0.3 });
  await getHandle(page, 5).hover();
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 4 });
  await page.mouse.up();
  await expectHandleAt(page, 5, end);
});

test('a hovering stylus enlarges the handle under it', async ({ page }) => {
  const disc = getHandle(page, 5).locator('> :last-child');
  const { width } = await getBounds(disc);
  const { x, y } = await getCenter(disc);
  const client = await page.context().newCDPSession(page);
  for (const offset of [40, 10]) {
    await client.send('Input.dispatchMouseEvent', {
      type: 'mouseMoved',
      pointerType: 'pen',
      x: x + offset,
      y,
    });
  }
  await expect
    .poll(async () => (await getBounds(disc)).width)
    .toBeGreaterThan(width * 1.2);
});

test('the wheel pans', async ({ page }) => {
  const { x, y } = await getCenter(getHandle(page, 5));
  await page.mouse.move(x, y);
  await page.mouse.wheel(30, 50);
  await expectHandleAt(page, 5, { x: x - 30, y: y - 50 });
});

test('the wheel with Control zooms about the pointer', async ({ page }) => {
  const pointer = await getCenter(getHandle(page, 1));
  await page.mouse.move(pointer.x, pointer.y);
  await page.keyboard.down('Control');
  await page.mouse.wheel(0, -120);
  await expect(getButton(page, 'Zoom to fit')).toContainText('1.3×');
  await expectHandleAt(page, 1, pointer);
});
