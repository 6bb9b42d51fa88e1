import { getButton, selectTab } from './support/app';
import {
  doubleTap,
  dragHandle,
  getCanvasPosition,
  getHandle,
  getHandles,
  installCommitCounter,
  openBlankEditor,
  pinchFingers,
  readCanvasPixels,
  expectHandleAt,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { dragFinger, getCenter, startTouch } from '../../dev/automation/touch';

const offsetPosition = ({ x, y }, deltaX, deltaY) => ({
  x: x + deltaX,
  y: y + deltaY,
});

test('a drag repaints the canvas with no React render', async ({ page }) => {
  const readCommitCount = await installCommitCounter(page);
  await openBlankEditor(page);
  const target = { x: 0.7, y: 0.7 };
  const readTargetRed = async () =>
    (await readCanvasPixels(page)).getPixel(target)[0];
  expect(await readTargetRed()).toBeGreaterThan(200);
  const commitCount = await readCommitCount();

  const touch = await startTouch(page, [await getCenter(getHandle(page, 1))]);
  await touch.moveTo([await getCanvasPosition(page, target)], 20);
  await expect.poll(readTargetRed).toBeLessThan(60);
  expect(await readCommitCount()).toBe(commitCount);

  await touch.release();
  await expect.poll(readCommitCount).toBeGreaterThan(commitCount);
});

test('grabbing and adding a point each play haptic feedback', async ({
  page,
}) => {
  await openBlankEditor(page, services => {
    window.hapticEvents = [];
    services.haptics.playFeedback = event => window.hapticEvents.push(event);
  });
  await dragHandle(page, 5, { x: 0.6, y: 0.3 });
  await getButton(page, 'Add point').tap();
  await expect
    .poll(() => page.evaluate(() => window.hapticEvents))
    .toEqual(['grab', 'add']);
});

test.describe('on a blank design', () => {
  test.beforeEach(({ page }) => openBlankEditor(page));

  test('acceptance 3: a double tap adds a point and Undo removes it', async ({
    page,
  }) => {
    await expect(page.getByText('9 points')).toBeVisible();
    const position = await getCanvasPosition(page, { x: 0.3, y: 0.7 });
    await doubleTap(page, position);
    await expect(page.getByText('10 points')).toBeVisible();
    await expect(getHandle(page, 10)).toBeChecked();
    await expectHandleAt(page, 10, position);

    await getButton(page, 'Undo').tap();
    await expect(page.getByText('9 points')).toBeVisible();
    await expect(getHandles(page)).toHaveCount(9);
  });

  test('a double tap adds nothing outside the Mesh tab', async ({ page }) => {
    await selectTab(page, 'Motion');
    await doubleTap(page, await getCanvasPosition(page, { x: 0.3, y: 0.7 }));
    await getHandle(page, 2).tap();
    await expect(getHandle(page, 2)).toBeChecked();
    await expect(getHandles(page)).toHaveCount(9);
  });

  test('a point grabbed off centre moves as far as the finger', async ({
    page,
  }) => {
    const center = await getCenter(getHandle(page, 5));
    await dragFinger(
      page,
      offsetPosition(center, 14, 10),
      offsetPosition(center, 74, -30),
    );
    await expectHandleAt(page, 5, offsetPosition(center, 60, -40));
  });

  test('a whole drag is one undo step', async ({ page }) => {
    const center = await getCenter(getHandle(page, 5));
    await dragHandle(page, 5, { x: 0.7, y: 0.3 });
    await getButton(page, 'Undo').tap();
    await expectHandleAt(page, 5, center);
    await expect(getButton(page, 'Undo')).toBeDisabled();
  });

  test('a point dragged past a corner stops there, wholly visible', async ({
    page,
  }) => {
    await dragHandle(page, 9, { x: 1.08, y: 1.4 });
    await expectHandleAt(
      page,
      9,
      await getCanvasPosition(page, { x: 1, y: 1 }),
    );
    await expect(getHandle(page, 9)).toBeInViewport({ ratio: 0.99 });
  });

  test('a pinch zooms about the fingers', async ({ page }) => {
    const handleCenter = await getCenter(getHandle(page, 5));
    const focalPoint = offsetPosition(handleCenter, -40, 60);
    await pinchFingers(page, focalPoint, 80, 160);
    await expectHandleAt(page, 5, offsetPosition(focalPoint, 80, -120), 6);
  });

  test('a pinch stops at 8× and at 0.5×', async ({ page }) => {
    const focalPoint = await getCanvasPosition(page, { x: 0.5, y: 0.3 });
    await pinchFingers(page, focalPoint, 30, 330);
    await expect(getButton(page, 'Zoom to fit')).toContainText('8.0×');
    await pinchFingers(page, focalPoint, 340, 16);
    await expect(getButton(page, 'Zoom to fit')).toContainText('0.5×');
  });

  test('two fingers pan, and the zoom button returns to fit', async ({
    page,
  }) => {
    const center = await getCenter(getHandle(page, 5));
    const fingers = [center, offsetPosition(center, 70, 0)];
    const touch = await startTouch(page, fingers);
    await touch.moveTo(
      fingers.map(finger => offsetPosition(finger, 0, 80)),
      16,
    );
    await touch.release();
    await expectHandleAt(page, 5, offsetPosition(center, 0, 80), 6);

    await getButton(page, 'Zoom to fit').tap();
    await expectHandleAt(page, 5, center);
    await expect(getButton(page, 'Zoom to fit')).toBeHidden();
  });

  test('a point follows the finger while zoomed', async ({ page }) => {
    const center = await getCenter(getHandle(page, 5));
    await pinchFingers(page, center, 60, 240);
    await expect(getButton(page, 'Zoom to fit')).toContainText('4.0×');
    const start = await getCenter(getHandle(page, 5));
    await dragFinger(page, start, offsetPosition(start, 90, 50));
    await expectHandleAt(page, 5, offsetPosition(start, 90, 50));
  });

  test('a second finger ends a drag where it is and starts a pinch', async ({
    page,
  }) => {
    const start = await getCenter(getHandle(page, 5));
    const dropPosition = offsetPosition(start, -60, 60);
    const client = await page.context().newCDPSession(page);
    const secondFinger = offsetPosition(dropPosition, 80, 0);
    for (const [type, positions] of [
      ['touchStart', [start]],
      ['touchMove', [offsetPosition(start, -30, 30)]],
      ['touchMove', [dropPosition]],
      ['touchStart', [dropPosition, secondFinger]],
      ['touchMove', [offsetPosition(dropPosition, -80, 0), secondFinger]],
      ['touchEnd', []],
    ]) {
      const touchPoints = positions.map((position, id) => ({
        ...position,
        id,
      }));
      await client.send('Input.dispatchTouchEvent', { type, touchPoints });
    }

    await expect(getButton(page, 'Zoom to fit')).toContainText('2.0×');
    await getButton(page, 'Zoom to fit').tap();
    await expect(getButton(page, 'Zoom to fit')).toBeHidden();
    await expectHandleAt(page, 5, dropPosition);
  });
});
