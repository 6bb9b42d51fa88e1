import { chromium, type Browser } from '@playwright/test';
import path from 'node:path';
import { getChromiumLaunchOptions } from './chromium';

const VITE_CONFIG_PATH = path.join(__dirname, '../vite.config.mts');

export interface BrowserHost {
  browser: Browser;
  /** Serves the project root; ends with a slash. */
  baseUrl: string;
}

/** Starts a private dev server and Chromium, runs `task`, and stops both. */
export async function runWithBrowser<Result>(
  task: (host: BrowserHost) => Promise<Result>,
): Promise<Result> {
  // Vite reads this to serve the production builds of React and the libraries.
  process.env.NODE_ENV = 'production';
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: VITE_CONFIG_PATH,
    mode: 'production',
    logLevel: 'error',
    // A cache from before a new import would need a page reload, and HMR is off.
    optimizeDeps: { force: true },
    server: { host: '127.0.0.1', port: 0, hmr: false, watch: null },
  });
  try {
    await server.listen();
    const baseUrl = server.resolvedUrls?.local[0];
    if (!baseUrl) {
      throw new Error('The dev server reported no local URL');
    }
    const browser = await chromium.launch(getChromiumLaunchOptions());
    return await task({ browser, baseUrl }).finally(() => browser.close());
  } finally {
    await server.close();
  }
}
