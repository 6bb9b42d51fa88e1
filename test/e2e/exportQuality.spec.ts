import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { projectSchema } from '../../src/document/schema';
import halo from '../export/fixtures/halo.json';
import lightLeak from '../export/fixtures/lightLeak.json';
import { createFlatProject } from '../support/projects';
import { createRampProject, getMaxColumnStep } from '../support/ramps';
import { decodeImage, decodeVideoFrames } from './support/exportedFiles';
import { exportInHarness } from './support/exportHarness';
import { expect, test } from './support/fixtures';

const FULL_HD = { width: 1920, height: 1080 };
const DARK_RAMP = createRampProject('#0A0A14', '#1C2038', {
  flow: 0,
  motion: {
    enabled: true,
    intensity: 50,
    durationSec: 2,
    style: 'drift',
    seed: 1,
    colorShift: 0,
  },
});

/** Returns the RMS difference between each pixel's luma and the mean of the two that are 3 pixels away. */
function measureGrain({ width, height, pixels }) {
  const getLuma = index =>
    0.2126 * pixels[index * 4] +
    0.7152 * pixels[index * 4 + 1] +
    0.0722 * pixels[index * 4 + 2];
  let sumOfSquares = 0;
  let count = 0;
  for (let y = 0; y < height; y += 3) {
    for (let index = y * width + 3; index < (y + 1) * width - 3; index++) {
      sumOfSquares +=
        (getLuma(index) - (getLuma(index - 3) + getLuma(index + 3)) / 2) ** 2;
      count++;
    }
  }
  return Math.sqrt(sumOfSquares / count);
}

test('Q18: a dark ramp has no bands as WebP', async ({ page }) => {
  const { path } = await exportInHarness(page, DARK_RAMP, {
    format: 'webp',
    size: FULL_HD,
  });

  expect(getMaxColumnStep(await decodeImage(path))).toBeLessThanOrEqual(0.8);
});

test('Q18: a dark ramp has no bands as MP4', async ({ page }) => {
  const { path } = await exportInHarness(page, DARK_RAMP, {
    format: 'mp4',
    size: FULL_HD,
    frameCount: 12,
  });

  const steps = decodeVideoFrames(path, [0, 2, 11]).map(getMaxColumnStep);
  expect(Math.max(...steps)).toBeLessThanOrEqual(1);
});

test('a flat dark colour stays flat as MP4', async ({ page }) => {
  const { path } = await exportInHarness(page, createFlatProject('#0A2540'), {
    format: 'mp4',
    size: { width: 320, height: 180 },
    frameCount: 8,
  });

  const [frame] = decodeVideoFrames(path, [7]);
  expect(measureGrain(frame)).toBeLessThan(0.2);
});

for (const [fixture, size] of [
  [halo, { width: 1080, height: 1080 }],
  [lightLeak, { width: 1080, height: 608 }],
]) {
  test(`Q19: ${fixture.name} keeps its grain from the first frame on`, async ({
    page,
  }) => {
    const project = v.parse(projectSchema, fixture);
    const still = await exportInHarness(page, project, {
      format: 'png',
      colorSpace: 'srgb',
      size,
    });
    const video = await exportInHarness(page, project, {
      format: 'mp4',
      size,
      frameCount: 12,
    });

    const stillGrain = measureGrain(await decodeImage(still.path));
    const errors = decodeVideoFrames(video.path).map(frame =>
      Math.abs(measureGrain(frame) / stillGrain - 1),
    );
    expect(errors).toHaveLength(12);
    expect(Math.max(...errors)).toBeLessThanOrEqual(0.15);
  });
}

test('Q19: moov comes before mdat', async ({ page }) => {
  const { path } = await exportInHarness(page, DARK_RAMP, {
    format: 'mp4',
    size: { width: 64, height: 36 },
  });

  expect(readFileSync(path, 'latin1').match(/moov|mdat/g)).toEqual([
    'moov',
    'mdat',
  ]);
});
