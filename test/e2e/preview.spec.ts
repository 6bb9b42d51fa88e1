import { wcagLuminance } from 'culori';
import { updateFrame } from '../../src/edits/frame';
import { createRamp } from '../render/support/designs';
import { createRing } from '../support/folds';
import { createAnimatedProject } from '../support/motion';
import {
  createFlatProject,
  createPoints,
  createProject,
} from '../support/projects';
import { getButton, selectOption, selectTab } from './support/app';
import { openEditor } from './support/editor';
import {
  decodeImage,
  decodeVideoFrames,
  exportFile,
  getMaxDeviation,
  getMeanDifference,
} from './support/exportedFiles';
import { expect, test } from './support/fixtures';

async function openPreview(page, project) {
  await openEditor(page, project);
  await getButton(page, 'Preview in place').tap();
  return page.getByRole('dialog', { name: 'Preview in place' });
}

async function readShownRatio(preview, colorName) {
  const option = preview.getByRole('radio', { name: `${colorName} text` });
  return parseFloat(await option.innerText());
}

/** Returns the sample text's edges as fractions of the artwork. */
async function readTextEdges(preview) {
  const artwork = await preview.locator('canvas').boundingBox();
  const text = await preview.getByLabel('Sample text').boundingBox();
  return {
    left: (text.x - artwork.x) / artwork.width,
    right: (text.x + text.width - artwork.x) / artwork.width,
    top: (text.y - artwork.y) / artwork.height,
    bottom: (text.y + text.height - artwork.y) / artwork.height,
  };
}

function computeWorstContrast(frames, { left, right, top, bottom }) {
  const worst = { white: Infinity, black: Infinity };
  for (const { width, height, getPixel } of frames) {
    for (let y = top * height; y < bottom * height; y += 2) {
      for (let x = left * width; x < right * width; x += 2) {
        const [r, g, b] = getPixel(x, y).map(value => value / 255);
        const luminance = wcagLuminance({ mode: 'rgb', r, g, b });
        worst.white = Math.min(worst.white, 1.05 / (luminance + 0.05));
        worst.black = Math.min(worst.black, (luminance + 0.05) / 0.05);
      }
    }
  }
  return worst;
}

test('the contrast figure agrees with one computed from an exported loop', async ({
  page,
}) => {
  const points = createPoints([
    [0.1, 0.1, '#1B1464'],
    [0.1, 0.9, '#7A2BD9'],
    [0.35, 0.5, '#2F3B9F'],
    [0.8, 0.5, '#FFD6A5'],
  ]);
  const preview = await openPreview(
    page,
    createAnimatedProject(
      { durationSec: 2 },
      { aspectRatio: '16:9', points, flow: 0 },
    ),
  );
  await getButton(preview, 'Pause').tap();
  await selectTab(page, 'Slide');
  const shown = {
    white: await readShownRatio(preview, 'White'),
    black: await readShownRatio(preview, 'Black'),
  };
  const textEdges = await readTextEdges(preview);
  await getButton(preview, 'Close').tap();

  const { path } = await exportFile(page, {
    format: 'mp4',
    size: { width: 640, height: 360 },
    fps: 30,
  });
  const frames = decodeVideoFrames(path);
  const expected = computeWorstContrast(frames, textEdges);

  // The first frame alone would not give the figure.
  expect(computeWorstContrast([frames[0]], textEdges).white).toBeGreaterThan(
    1.2 * expected.white,
  );
  expect(Math.abs(shown.white - expected.white)).toBeLessThan(0.2);
  expect(Math.abs(shown.black - expected.black)).toBeLessThan(0.2);
});

test('overlays are never exported', async ({ page }) => {
  const preview = await openPreview(page, createFlatProject('#404040'));
  await selectTab(page, 'Wallpaper');
  await expect(preview.getByLabel('Sample text')).toContainText(/\d:\d\d/);
  await getButton(preview, 'Close').tap();

  const { path } = await exportFile(page, { format: 'png', size: 1080 });
  const { pixels } = await decodeImage(path);
  expect(getMaxDeviation(pixels, [64, 64, 64, 255])).toBeLessThanOrEqual(1);
});

test('sample text takes the better colour, and the other can be tried', async ({
  page,
}) => {
  const preview = await openPreview(page, createFlatProject('#FFE9C7'));
  await selectTab(page, 'Web');
  const headline = preview.getByText('bright idea');
  await expect(preview.getByRole('status')).toContainText('Black reads better');
  await expect(headline).toHaveCSS('color', 'rgb(0, 0, 0)');

  await preview.getByRole('radio', { name: 'White text' }).tap();
  await expect(headline).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('the verdict is for the text colour that is shown', async ({ page }) => {
  const preview = await openPreview(page, createFlatProject('#FFE9C7'));
  await selectTab(page, 'Slide');
  await expect(preview.getByRole('status')).toContainText('Clear at any size');

  await preview.getByRole('radio', { name: 'White text' }).tap();
  await expect(preview.getByRole('status')).toHaveText(
    /White reads worse.*1\.1:1 at worst.*Hard to read/,
  );
});

test('the text is measured where it is placed', async ({ page }) => {
  const preview = await openPreview(page, createRamp('#000000', '#FFFFFF'));
  await selectTab(page, 'Slide');
  await expect(preview.getByRole('status')).toContainText('White reads better');

  await selectOption(preview, 'Right');
  await expect(preview.getByRole('status')).toContainText('Black reads better');
  expect((await readTextEdges(preview)).right).toBeCloseTo(0.92);
});

for (const [scene, fit] of [
  ['Wallpaper', 'contain'],
  ['Slide', 'cover'],
]) {
  test(`${scene} shows what an export of its size gives, under ${fit}`, async ({
    page,
  }) => {
    const project = updateFrame(
      createProject({ folds: [createRing([0.5, 0.5], 0.3, { shadow: 0.6 })] }),
      { fit, offsetX: 0.2, scale: 0.8, rotation: 30, mirrored: true },
    );
    const preview = await openPreview(page, project);
    await selectTab(page, scene);
    await preview.getByRole('radiogroup', { name: 'Text colour' }).waitFor();
    const screenshot = await preview.locator('canvas').screenshot({
      scale: 'css',
      style:
        '[role=dialog] :not(canvas) { visibility: hidden } canvas { visibility: visible }',
    });
    const { width, height, pixels } = await decodeImage(screenshot);
    await getButton(preview, 'Close').tap();

    const size = { width, height };
    const { path } = await exportFile(page, { format: 'webp', size });
    const exported = await decodeImage(path);
    expect(getMeanDifference(pixels, exported.pixels)).toBeLessThan(2);
  });
}

test('a failed contrast check can be retried', async ({ page }) => {
  const preview = await openPreview(page, createFlatProject('#101040'));
  await page.evaluate(() => {
    const { renderer } = window.services;
    const { renderPixels } = renderer;
    renderer.renderPixels = async () => {
      renderer.renderPixels = renderPixels;
      throw new Error('Injected render failure');
    };
  });

  await selectTab(page, 'Slide');
  await expect(preview.getByRole('status')).toHaveText(
    "Can't check the contrast",
  );
  await getButton(preview, 'Retry').tap();
  await expect(preview.getByRole('status')).toContainText('White reads better');
});

test('an animated design plays, and a tap hides the controls', async ({
  page,
}) => {
  const preview = await openPreview(page, createAnimatedProject());
  await getButton(preview, 'Hide controls').tap();
  await expect(preview.getByRole('tablist')).toBeHidden();

  const firstFrame = await page.screenshot();
  await expect
    .poll(async () => firstFrame.equals(await page.screenshot()))
    .toBe(false);
});

test('with reduced motion on, the preview opens paused', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const preview = await openPreview(page, createAnimatedProject());
  await expect(getButton(preview, 'Play')).toBeVisible();
});
