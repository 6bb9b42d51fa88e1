import sharp from 'sharp';
import {
  createFlatProject,
  createPoints,
  createProject,
} from '../support/projects';
import { openEditor } from './support/editor';
import {
  decodeImage,
  exportFile,
  getMaxDeviation,
} from './support/exportedFiles';
import { expect, test } from './support/fixtures';

const P3_RED = { r: 1, g: 0, b: 0, a: 1, space: 'p3' };

function limitTextureSize(maxTextureSize) {
  const { prototype } = WebGL2RenderingContext;
  const { getParameter, MAX_TEXTURE_SIZE, MAX_RENDERBUFFER_SIZE } = prototype;
  prototype.getParameter = function (name) {
    return [MAX_TEXTURE_SIZE, MAX_RENDERBUFFER_SIZE].includes(name)
      ? maxTextureSize
      : getParameter.call(this, name);
  };
}

/** The app starts its workers from script blobs. */
function prependToWorkers(source) {
  const { createObjectURL } = URL;
  URL.createObjectURL = blob =>
    createObjectURL(
      blob.type === 'text/javascript'
        ? new Blob([source, blob], { type: blob.type })
        : blob,
    );
}

test('acceptance 10: a 16:9 PNG at 7680 is 7680×4320 with a Display P3 profile', async ({
  page,
}) => {
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'deviceMemory', { value: 16 }),
  );
  await openEditor(page, createProject({ aspectRatio: '16:9' }));

  const { path } = await exportFile(page, { format: 'png', size: 7680 });

  const { width, height, icc } = await sharp(path).metadata();
  expect([width, height]).toEqual([7680, 4320]);
  expect(new TextDecoder('utf-16be').decode(icc)).toContain('Display P3');
});

for (const [name, color, format, expectedPixel, tolerance] of [
  ['P3 red in a PNG', P3_RED, 'png', [255, 0, 0, 255], 1],
  ['sRGB red in a PNG', '#FF0000', 'png', [234, 51, 35, 255], 1],
  ['sRGB red in a WebP', '#FF0000', 'webp', [255, 0, 0, 255], 3],
]) {
  test(`${name} is stored as ${expectedPixel}`, async ({ page }) => {
    await openEditor(page, createFlatProject(color));

    const { path } = await exportFile(page, { format, size: 1080 });

    const { pixels } = await decodeImage(path);
    expect(getMaxDeviation(pixels, expectedPixel)).toBeLessThanOrEqual(
      tolerance,
    );
  });
}

test('7680×7680 is whole and seamless where textures stop at 4096', async ({
  page,
}) => {
  await page.addInitScript(prependToWorkers, `(${limitTextureSize})(4096);`);
  const points = createPoints([
    [0, 0, '#303030'],
    [1, 0, '#707070'],
    [0, 1, '#909090'],
    [1, 1, '#D0D0D0'],
  ]);
  const design = createProject({ aspectRatio: '1:1', points });
  await openEditor(page, design);
  const oversizedFrame = page.evaluate(
    request => window.services.renderer.renderPixels(request),
    {
      design,
      size: { width: 4097, height: 16 },
      timeSec: 0,
      colorSpace: 'p3',
    },
  );
  await expect(oversizedFrame).rejects.toThrow('Surface allocation failed');

  const { path } = await exportFile(page, {
    size: { width: 7680, height: 7680 },
  });

  const { width, height, getPixel } = await decodeImage(path);
  expect([width, height]).toEqual([7680, 7680]);
  expect(
    getMaxDeviation(getPixel(7679, 7679), [208, 208, 208, 255]),
  ).toBeLessThanOrEqual(2);
  let maxStep = 0;
  for (let line = 500; line < 7680; line += 1000) {
    for (let index = 1; index < 7680; index++) {
      maxStep = Math.max(
        maxStep,
        getMaxDeviation(getPixel(index, line), getPixel(index - 1, line)),
        getMaxDeviation(getPixel(line, index), getPixel(line, index - 1)),
      );
    }
  }
  expect(maxStep).toBeLessThanOrEqual(2);
});
