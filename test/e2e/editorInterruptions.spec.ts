import { getBounds, getCenter, startTouch } from '../../dev/automation/touch';
import { getButton, selectTab } from './support/app';
import {
  getCanvasPosition,
  getHandle,
  openBlankEditor,
  readSavedProject,
} from './support/editor';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 690, height: 829 } });
test.beforeEach(({ page }) => openBlankEditor(page));

async function turnDevice(page) {
  await page.setViewportSize({ width: 829, height: 690 });
  await expect(getButton(page, 'Undo')).toBeEnabled();
}

test('a point held while the device turns is saved where it was shown', async ({
  page,
}) => {
  const touch = await startTouch(page, [await getCenter(getHandle(page, 5))]);
  await touch.moveTo([await getCanvasPosition(page, { x: 0.7, y: 0.7 })]);
  await turnDevice(page);
  await touch.moveTo([{ x: 100, y: 200 }]);
  await touch.release();
  expect((await readSavedProject(page)).points[4]).toMatchObject({
    x: expect.closeTo(0.7),
    y: expect.closeTo(0.7),
  });
});

test('a slider held while the device turns is saved as it was shown', async ({
  page,
}) => {
  await selectTab(page, 'Blend');
  const slider = page.getByRole('slider', { name: 'Flow' });
  const center = await getCenter(slider);
  const travelWidth = (await getBounds(slider)).width - 24;
  const touch = await startTouch(page, [center]);
  await touch.moveTo([{ x: center.x + 0.45 * travelWidth, y: center.y }]);
  await turnDevice(page);
  await touch.release();
  await expect(getButton(page, 'Type Flow, 95%')).toBeVisible();
  expect((await readSavedProject(page)).flow).toBe(0.95);
});
