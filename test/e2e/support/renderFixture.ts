import { createRequest } from '../../render/support/designs';
import { test as baseTest } from './fixtures';

const HARNESS_PATH = '/test/e2e/support/renderHarness.html';

/** A worker's tests share one page, with its CanvasKit and WebGL programs. Each has a new painter. */
export const test = baseTest.extend({
  workerPage: [
    async ({ browser }, provide, { project }) =>
      provide(await browser.newPage({ baseURL: project.use.baseURL })),
    { scope: 'worker' },
  ],

  page: ({ workerPage }, provide) => provide(workerPage),

  harness: async ({ page }, provide) => {
    if (!page.url().endsWith(HARNESS_PATH)) {
      await page.goto(HARNESS_PATH, { timeout: 120_000 });
    }
    const harness = await page.evaluateHandle(() => window.harness);
    await harness.evaluate(({ replacePainter }) => replacePainter());
    await provide(harness);
  },

  /** `render(design, requestOverrides)` runs the painter on WebGL. */
  render: ({ harness }, provide) =>
    provide(async (design, overrides) => {
      const request = createRequest(design, overrides);
      const base64Pixels = await harness.evaluate(
        ({ renderBase64Pixels }, input) => renderBase64Pixels(input),
        request,
      );
      const { width, height } = request.region ?? request.size;
      return { width, height, pixels: Buffer.from(base64Pixels, 'base64') };
    }),

  /** `measureContrast(design, placement)` runs `measureLoopContrast` in the page, so no frame is transferred. */
  measureContrast: ({ harness }, provide) =>
    provide((design, placement) =>
      harness.evaluate(({ measureContrast }, input) => measureContrast(input), {
        design,
        placement,
      }),
    ),
});
