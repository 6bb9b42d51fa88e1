import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/tools/chromium';

const port = Number(process.env.HUEFOLD_TEST_PORT ?? 5199);

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  // Each worker runs a browser with several busy threads.
  workers: '50%',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
  },
  webServer: {
    command: `npm run dev -- --mode test --host 127.0.0.1 --port ${port} --strictPort`,
    port,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
});
