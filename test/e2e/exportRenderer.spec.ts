import sharp from 'sharp';
import { createFlatProject } from '../support/projects';
import { openApp } from './support/app';
import { expect, test } from './support/fixtures';

test('the render worker returns an encoded image of a design', async ({
  page,
}) => {
  await openApp(page);

  const bytes = await page.evaluate(async design => {
    const size = { width: 40, height: 30 };
    const encoded = await window.services.renderer.renderImage(
      { design, size, timeSec: 0, colorSpace: 'srgb' },
      { format: 'png', quality: 100 },
    );
    return [...encoded];
  }, createFlatProject('#FF8800'));

  const { channels } = await sharp(Buffer.from(bytes)).stats();
  expect(channels.map(({ mean }) => Math.round(mean))).toEqual([255, 136, 0]);
});
