import sharp from 'sharp';
import {
  getPresetCard,
  openPreset,
  searchLibrary,
  selectLibraryPalette,
  selectLibraryShape,
} from '../../dev/automation/presetLibrary';
import { getPresets } from '../../src/presets/catalog';
import { openApp, selectTab } from './support/app';
import { getCanvas } from './support/editor';
import { exportFile, getMeanDifference } from './support/exportedFiles';
import { expect, test } from './support/fixtures';

const SAMPLE_SIZE = 48;
const MIN_DISTINCT_MEAN_DIFFERENCE = 12;
const MAX_DISTINCT_CORRELATION = 0.95;

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Decodes to sRGB, honouring any profile, at a size that averages out grain. */
function downsampleImage(image) {
  return sharp(image)
    .resize(SAMPLE_SIZE, SAMPLE_SIZE, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();
}

async function readThumbnail(page, name) {
  const bytes = await getPresetCard(page, name)
    .locator('img')
    .evaluate(async image => (await fetch(image.src)).bytes());
  return Buffer.from(bytes);
}

/** Returns the RGB values of a small square render at `loopPhase` (0–1). */
async function renderSample(page, { projectTemplate: design }, loopPhase = 0) {
  const { pixels } = await page.evaluate(
    request => window.services.renderer.renderPixels(request),
    {
      design,
      timeSec: loopPhase * design.motion.durationSec,
      size: { width: SAMPLE_SIZE, height: SAMPLE_SIZE },
      colorSpace: 'srgb',
      isDrawnOnce: true,
    },
  );
  return [...pixels].filter((_, index) => index % 4 !== 3);
}

/** Returns the brightness pattern with mean 0 and length 1, which recolouring mostly keeps. */
function getComposition(rgbValues) {
  const sums = Array.from(
    { length: rgbValues.length / 3 },
    (_, index) =>
      rgbValues[index * 3] +
      rgbValues[index * 3 + 1] +
      rgbValues[index * 3 + 2],
  );
  const mean = sums.reduce((total, value) => total + value) / sums.length;
  const deviations = sums.map(value => value - mean);
  const length = Math.hypot(...deviations);
  return deviations.map(value => value / length);
}

function getCorrelation(first, second) {
  return first.reduce((sum, value, index) => sum + value * second[index], 0);
}

// One has P3 colours and a fold; the other has glass, warp and grain.
for (const name of ['Flamingo', 'Slot Canyon']) {
  test(`the thumbnail, canvas and export of ${name} are the same picture`, async ({
    page,
  }) => {
    await openApp(page);
    await selectTab(page, 'Presets');
    await searchLibrary(page, name);
    const thumbnail = await downsampleImage(await readThumbnail(page, name));
    await openPreset(page, name);
    const canvas = await downsampleImage(
      await getCanvas(page).screenshot({
        style: '[aria-label="Mesh points"] { visibility: hidden }',
      }),
    );
    const { path } = await exportFile(page, { format: 'webp', size: 1080 });

    expect(getMeanDifference(thumbnail, canvas)).toBeLessThan(2);
    expect(
      getMeanDifference(thumbnail, await downsampleImage(path)),
    ).toBeLessThan(2);
  });
}

test('a card in another shape and palette shows the picture that it creates', async ({
  page,
}) => {
  const { name } = getPresets().find(preset => preset.aspectRatio === '9:16');
  await openApp(page);
  await selectTab(page, 'Presets');
  await searchLibrary(page, name);
  await selectLibraryShape(page, 'Wide');
  await selectLibraryPalette(page, 'Fern');
  const thumbnail = await downsampleImage(await readThumbnail(page, name));
  await openPreset(page, name);
  const { path } = await exportFile(page, { format: 'webp', size: 1080 });

  expect(
    getMeanDifference(thumbnail, await downsampleImage(path)),
  ).toBeLessThan(2);
});

test('no preset looks like another, or is another recoloured', async ({
  page,
}) => {
  await openApp(page);
  const samples = [];
  for (const preset of getPresets()) {
    const rgbValues = await renderSample(page, preset);
    samples.push({
      name: preset.name,
      rgbValues,
      composition: getComposition(rgbValues),
    });
  }
  const similarPairs = samples.flatMap((first, index) =>
    samples
      .slice(index + 1)
      .filter(
        second =>
          getMeanDifference(first.rgbValues, second.rgbValues) <
            MIN_DISTINCT_MEAN_DIFFERENCE ||
          getCorrelation(first.composition, second.composition) >
            MAX_DISTINCT_CORRELATION,
      )
      .map(second => `${first.name} and ${second.name}`),
  );
  expect(similarPairs).toEqual([]);
});

test('every animated preset changes visibly within a quarter of its loop', async ({
  page,
}) => {
  await openApp(page);
  for (const preset of getPresets().filter(
    ({ projectTemplate }) => projectTemplate.motion.enabled,
  )) {
    const difference = getMeanDifference(
      await renderSample(page, preset),
      await renderSample(page, preset, 0.25),
    );
    expect.soft(difference, preset.name).toBeGreaterThan(2);
  }
});
