import { getChromiumLaunchOptions } from '../../../dev/tools/chromium';

// Chromium reads only the last `--disable-features`, so Playwright's list is repeated.
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

// Each of these starts a renderer process for every browser context, so for every test.
const EXTRA_PROCESS_FEATURES = [
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

// At V8's default, a page optimises wasm functions that a test then barely calls.
const WASM_TIERING_BUDGET = 200_000_000;

/** The tools' Chromium, with less work at the start of each test. */
export function getTestLaunchOptions() {
  const { args = [], ...options } = getChromiumLaunchOptions();
  const features = [...PLAYWRIGHT_DISABLED_FEATURES, ...EXTRA_PROCESS_FEATURES];
  return {
    ...options,
    args: [
      ...args,
      `--disable-features=${features.join()}`,
      `--js-flags=--wasm-tiering-budget=${WASM_TIERING_BUDGET}`,
    ],
  };
}
