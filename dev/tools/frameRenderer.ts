import sharp, { type Sharp } from 'sharp';
import type { FrameRequest } from '../../src/render/types';
import { runWithBrowser } from './browserHost';

/** Returns the frame's RGBA pixels as an image to composite or encode. */
export type RenderFrame = (request: FrameRequest) => Promise<Sharp>;

/** Runs `task` with the app's painter, hosted in a private Chromium. */
export function runWithFrameRenderer<Result>(
  task: (renderFrame: RenderFrame) => Promise<Result>,
): Promise<Result> {
  return runWithBrowser(async ({ browser, baseUrl }) => {
    const page = await browser.newPage();
    await page.goto(`${baseUrl}dev/tools/pages/frameRenderer.html`, {
      timeout: 0,
    });
    return task(async request => {
      const base64Pixels = await page.evaluate(
        frameRequest => window.renderBase64Pixels(frameRequest),
        request,
      );
      const { width, height } = request.region ?? request.size;
      return sharp(Buffer.from(base64Pixels, 'base64'), {
        raw: { width, height, channels: 4 },
      });
    });
  });
}
