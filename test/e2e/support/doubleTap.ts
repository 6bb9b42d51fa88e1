import { getCenter } from '../../../dev/automation/touch';

/** Keeps the double-tap interval open until the returned function is called. */
export async function holdDoubleTapInterval(page) {
  await page.evaluate(() => {
    const { scheduleDoubleTapTimeout } = window;
    const callbacks = [];
    window.scheduleDoubleTapTimeout = callback => void callbacks.push(callback);
    window.endDoubleTapInterval = () => {
      window.scheduleDoubleTapTimeout = scheduleDoubleTapTimeout;
      callbacks.forEach(callback => callback());
    };
  });
  return () => page.evaluate(() => window.endDoubleTapInterval());
}

/** Resolves once the page has handled the tap and committed its result. */
export async function tapPosition(page, { x, y }) {
  await page.touchscreen.tap(x, y);
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/** Returns the centre of `locator`, once it is in view and has stopped moving. */
export async function getTapPosition(locator) {
  await locator.tap({ trial: true });
  return getCenter(locator);
}

/**
 * Taps `position` twice within one double-tap interval, however slow the machine is.
 * `betweenTaps` may wait for the first tap's result, so that the second lands on it.
 */
export async function tapTwice(page, position, betweenTaps = async () => {}) {
  const endInterval = await holdDoubleTapInterval(page);
  await tapPosition(page, position);
  await betweenTaps();
  await tapPosition(page, { x: position.x + 3, y: position.y - 2 });
  await endInterval();
}
