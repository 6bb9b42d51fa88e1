import type { Page } from '@playwright/test';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/doubleTap/doubleTapLimits';

declare global {
  interface Window {
    /** Receives the callback of each double-tap timer. A test may replace it. */
    scheduleDoubleTapTimeout: (callback: () => void) => void;
  }
}

/**
 * Replaces the timer of the double-tap interval with one that fires before the next
 * input event. Automation taps faster than people, and each tap is meant as a single one.
 */
export async function installDoubleTapTimer(page: Page): Promise<void> {
  await page.addInitScript(intervalMs => {
    window.scheduleDoubleTapTimeout = callback => queueMicrotask(callback);
    window.setTimeout = new Proxy(window.setTimeout, {
      apply(setTimeout, _thisArgument, parameters) {
        const [callback, delayMs] = parameters;
        return delayMs === intervalMs
          ? window.scheduleDoubleTapTimeout(callback)
          : Reflect.apply(setTimeout, window, parameters);
      },
    });
  }, DOUBLE_TAP_INTERVAL_MS);
}
