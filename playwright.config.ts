import { defineConfig } from '@playwright/test';
import { getTestLaunchOptions } from './test/e2e/support/launchOptions';

const port = Number(process.env.HUEFOLD_TEST_PORT ?? 5199);
const viteOptions = '--config dev/vite.config.mts --mode test --logLevel error';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  workers: '100%',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: getTestLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
  },
  webServer: {
    command: `vite build ${viteOptions} && vite preview ${viteOptions} --host 127.0.0.1 --port ${port} --strictPort`,
    // React's development build prints the warnings that fail a test.
    env: { NODE_ENV: 'development' },
    timeout: 300_000,
    port,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
});
