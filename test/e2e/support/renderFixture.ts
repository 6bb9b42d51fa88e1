import { createRequest } from '../../render/support/designs';
import { test as baseTest } from './fixtures';

/** Adds `render(design, requestOverrides)`, which runs the painter on WebGL. */
export const test = baseTest.extend({
  render: async ({ page }, provide) => {
    await page.goto('/test/e2e/support/renderHarness.html', {
      timeout: 120_000,
    });
    await provide(async (design, overrides) => {
      const request = createRequest(design, overrides);
      const base64Pixels = await page.evaluate(
        async input => (await window.harness).renderBase64Pixels(input),
        request,
      );
      const { width, height } = request.region ?? request.size;
      return { width, height, pixels: Buffer.from(base64Pixels, 'base64') };
    });
  },
});
