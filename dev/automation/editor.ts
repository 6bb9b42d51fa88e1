import type { Locator, Page } from '@playwright/test';
import type { Position } from '../../src/utils/geometry';
import { getButton } from './app';
import { getBounds, startTouch } from './touch';

export function getStage(page: Page): Locator {
  return page.getByRole('region', { name: 'Stage' });
}

/** The visible part of the artwork, which is all of it until the stage is zoomed. */
export function getCanvas(page: Page): Locator {
  return getStage(page).locator('canvas').first();
}

export function getHandles(page: Page): Locator {
  return getStage(page).getByRole('radio');
}

/** `pointNumber` counts from 1, as the handles' labels do. */
export function getHandle(page: Page, pointNumber: number): Locator {
  return getStage(page).getByRole('radio', {
    name: `Point ${pointNumber}`,
    exact: true,
  });
}

/** Resolves once the Editor has painted its first frame, which positions the canvas. */
export function waitForEditor(page: Page): Promise<void> {
  return getCanvas(page).and(page.locator('[style*="left"]')).waitFor();
}

/** Taps the Gallery card of the design called `name`. */
export async function openDesign(page: Page, name: string): Promise<void> {
  await page.getByRole('button').getByText(name, { exact: true }).tap();
  await waitForEditor(page);
}

export async function leaveEditor(page: Page): Promise<void> {
  // Chromium drops a tap that follows a fast drag, taking it to stop a fling.
  await getButton(page, 'Back').click();
  await getStage(page).waitFor({ state: 'detached' });
}

/** Converts fractions of the unzoomed artwork to a position on the page. */
export async function getCanvasPosition(
  page: Page,
  { x, y }: Position,
): Promise<Position> {
  const bounds = await getBounds(getCanvas(page));
  return { x: bounds.x + x * bounds.width, y: bounds.y + y * bounds.height };
}

/** Moves two fingers, side by side about `center`, from one distance apart to another. */
export async function pinchFingers(
  page: Page,
  center: Position,
  startSpan: number,
  endSpan: number,
): Promise<void> {
  const getFingers = (span: number) => [
    { x: center.x - span / 2, y: center.y },
    { x: center.x + span / 2, y: center.y },
  ];
  const touch = await startTouch(page, getFingers(startSpan));
  await touch.moveTo(getFingers(endSpan));
  await touch.release();
}

/** The handle that selects and moves a fold. `name` is as in "Curve 1" or "Ring 2". */
export function getFoldHandle(page: Page, name: string): Locator {
  return getStage(page).getByRole('radio', { name, exact: true });
}

/** Moves one finger through `canvasPositions`, which are fractions of the artwork. */
export async function drawStroke(
  page: Page,
  canvasPositions: Position[],
): Promise<void> {
  const positions = await Promise.all(
    canvasPositions.map(position => getCanvasPosition(page, position)),
  );
  const touch = await startTouch(page, positions.slice(0, 1));
  for (const position of positions.slice(1)) {
    await touch.moveTo([position], 2);
  }
  await touch.release();
}
