import type { Page } from '@playwright/test';
import type { Services } from '../../../src/services/services';
import { DURATION_MS, MAX_FONT_SCALE } from '../../../src/theme/tokens';
import { openApp } from '../../automation/app';
import { createPhonePage } from '../../bench/appDriver';
import type { BrowserHost } from '../browserHost';

declare global {
  interface Window {
    pendingRenderCount: number;
  }
}

const ACTION_TIMEOUT_MS = 120_000;
const LAYOUT_IDLE_MS = 50;
const CAPTURE_IDLE_MS = 2 * DURATION_MS.enter;

/** Window sizes in points, with the safe-area insets of devices of that size. */
export const DEVICES = {
  '320x568': { width: 320, height: 568, insets: { top: 20 } },
  '390x844': { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  '844x390': {
    width: 844,
    height: 390,
    insets: { left: 47, right: 47, bottom: 21 },
  },
  '820x1180': { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  '1366x1024': { width: 1366, height: 1024, insets: { top: 24, bottom: 20 } },
};
export const FONT_SCALES = { normal: 1, large: MAX_FONT_SCALE };

export interface Display {
  size: keyof typeof DEVICES;
  scheme: 'light' | 'dark';
  text: keyof typeof FONT_SCALES;
}

export const DEFAULT_DISPLAY: Display = {
  size: '390x844',
  scheme: 'light',
  text: 'normal',
};

export interface EmulatedDevice {
  page: Page;
  /** Changes the size, scheme and text size without reloading the page. */
  setDisplay(display: Display): Promise<void>;
  /** Returns a PNG of the window, once its pictures are drawn and its transitions over. */
  captureScreen(): Promise<Buffer>;
}

function installPendingRenderCounter({ renderer }: Services): void {
  const countWhilePending = <Result>(render: Promise<Result>) => {
    window.pendingRenderCount++;
    return render.finally(() => window.pendingRenderCount--);
  };
  const renderImage = renderer.renderImage.bind(renderer);
  const renderPixels = renderer.renderPixels.bind(renderer);
  window.pendingRenderCount = 0;
  renderer.renderImage = (...parameters) =>
    countWhilePending(renderImage(...parameters));
  renderer.renderPixels = (...parameters) =>
    countWhilePending(renderPixels(...parameters));
}

/** Queued renders start one after another, so the count must stay at zero for `idleMs`. */
function waitForRenders(page: Page, idleMs: number): Promise<void> {
  return page.evaluate(async minIdleMs => {
    let idleStartMs = Infinity;
    while (performance.now() - idleStartMs < minIdleMs) {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
      idleStartMs =
        window.pendingRenderCount > 0
          ? Infinity
          : Math.min(idleStartMs, performance.now());
    }
  }, idleMs);
}

export async function openEmulatedDevice(
  host: BrowserHost,
  deviceScaleFactor: number,
): Promise<EmulatedDevice> {
  const page = await createPhonePage(host, deviceScaleFactor);
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const client = await page.context().newCDPSession(page);
  await openApp(page, installPendingRenderCounter);

  async function setDisplay({ size, scheme, text }: Display) {
    const { insets, ...viewport } = DEVICES[size];
    await client.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme: scheme });
    await waitForRenders(page, LAYOUT_IDLE_MS);
    await page.evaluate(scale => window.setFontScale(scale), FONT_SCALES[text]);
  }

  async function captureScreen() {
    await waitForRenders(page, CAPTURE_IDLE_MS);
    // Phones draw no focus ring.
    return page.screenshot({ style: '* { outline: none !important }' });
  }

  await setDisplay(DEFAULT_DISPLAY);
  return { page, setDisplay, captureScreen };
}
