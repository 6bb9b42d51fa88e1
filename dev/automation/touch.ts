import type { Locator, Page } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Position, Rect } from '../../src/utils/geometry';
import { lerp } from '../../src/utils/math';

const MOVE_STEP_COUNT = 8;
/** Lifting a moving finger starts a fling, and Chromium drops the tap that follows one. */
const FLING_TIMEOUT_MS = 200;
const SLIDER_THUMB_SIZE = 24;

export async function getBounds(locator: Locator): Promise<Rect> {
  const bounds = await locator.boundingBox();
  if (!bounds) {
    throw new Error(`${String(locator)} is not visible`);
  }
  return bounds;
}

export async function getCenter(locator: Locator): Promise<Position> {
  const { x, y, width, height } = await getBounds(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts one finger on each position, with real touch events. */
export async function startTouch(page: Page, startPositions: Position[]) {
  const client = await page.context().newCDPSession(page);
  const dispatchTouch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    positions: Position[],
  ) =>
    client.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: positions.map(({ x, y }, id) => ({ x, y, id })),
    });
  let currentPositions = startPositions;
  await dispatchTouch('touchStart', startPositions);

  return {
    async moveTo(endPositions: Position[], stepCount = MOVE_STEP_COUNT) {
      for (let step = 1; step <= stepCount; step++) {
        const positions = currentPositions.map((start, index) => {
          const end = endPositions[index] ?? start;
          return {
            x: lerp(start.x, end.x, step / stepCount),
            y: lerp(start.y, end.y, step / stepCount),
          };
        });
        await dispatchTouch('touchMove', positions);
      }
      currentPositions = endPositions;
    },
    async release() {
      if (currentPositions !== startPositions) {
        await sleep(FLING_TIMEOUT_MS);
      }
      await dispatchTouch('touchEnd', []);
      await client.detach();
    },
  };
}

export async function dragFinger(
  page: Page,
  start: Position,
  end: Position,
): Promise<void> {
  const touch = await startTouch(page, [start]);
  await touch.moveTo([end]);
  await touch.release();
}

/** Drags the slider named `name` to `fraction` of its range. */
export async function dragSlider(
  page: Page,
  name: string,
  fraction: number,
): Promise<void> {
  const slider = page.getByRole('slider', { name, exact: true });
  await slider.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await getBounds(slider);
  const getPosition = (value: number) => ({
    x: x + SLIDER_THUMB_SIZE / 2 + (width - SLIDER_THUMB_SIZE) * value,
    y: y + height / 2,
  });
  await dragFinger(
    page,
    getPosition(fraction < 0.5 ? 0.9 : 0.1),
    getPosition(fraction),
  );
}
