import { getResidentByteCount } from '../../dev/automation/browserMemory';
import { createFlatProject, createProject } from '../support/projects';
import { getButton } from './support/app';
import { openEditor } from './support/editor';
import {
  decodeLumaPlane,
  decodeVideoFrames,
  exportFile,
  getMaxDeviation,
  getMeanDifference,
  openExportSheet,
  probeVideo,
  saveExportResult,
} from './support/exportedFiles';
import { expect, test } from './support/fixtures';

const MOTION = {
  enabled: true,
  intensity: 100,
  durationSec: 2,
  style: 'swirl',
  seed: 1,
};
const SMALL_SIZE = { width: 320, height: 180 };
/** Encoding changes a step by up to this many levels. Swirl is fastest at the seam, so that step ties with the largest. */
const STEP_NOISE = 0.1;

test('three 2 s loops at 30 fps are 180 frames that repeat without a seam', async ({
  page,
}) => {
  await openEditor(page, createProject({ motion: MOTION }));

  const { path } = await exportFile(page, {
    format: 'mp4',
    size: SMALL_SIZE,
    fps: 30,
    loopCount: 3,
  });

  const frames = decodeVideoFrames(path).map(frame => frame.pixels);
  expect(frames).toHaveLength(180);
  expect(Number(probeVideo(path).duration)).toBe(6);
  const steps = frames
    .slice(1)
    .map((frame, index) => getMeanDifference(frame, frames[index]));
  const innerSteps = steps.slice(0, 59);
  expect(steps[59]).toBeLessThanOrEqual(Math.max(...innerSteps) + STEP_NOISE);
  expect(steps[59]).toBeGreaterThan(Math.min(...innerSteps) / 2);
  expect(getMeanDifference(frames[150], frames[30])).toBeLessThan(1);
  expect(getMeanDifference(frames[135], frames[120])).toBeGreaterThan(5);
});

test('pure red is tagged BT.709 limited range with the sRGB transfer function, with Y = 63', async ({
  page,
}) => {
  await openEditor(page, createFlatProject('#FF0000', { motion: MOTION }));

  const { path } = await exportFile(page, { format: 'mp4', size: SMALL_SIZE });

  expect(probeVideo(path)).toMatchObject({
    codec_name: 'h264',
    color_range: 'tv',
    color_space: 'bt709',
    color_primaries: 'bt709',
    color_transfer: 'iec61966-2-1',
  });
  const luma = decodeLumaPlane(path);
  const meanLuma =
    luma.reduce((total, value) => total + value, 0) / luma.length;
  expect(meanLuma).toBeCloseTo(63, 0);
});

test('grey at 1080×1080 has that exact size and no green edge', async ({
  page,
}) => {
  await openEditor(
    page,
    createFlatProject('#808080', { aspectRatio: '1:1', motion: MOTION }),
  );

  const { path } = await exportFile(page, { format: 'mp4', size: 1080 });

  const [{ width, height, pixels }] = decodeVideoFrames(path, [30]);
  expect([width, height]).toEqual([1080, 1080]);
  expect(getMaxDeviation(pixels, [128, 128, 128, 255])).toBeLessThanOrEqual(3);
});

test('a 1:1 design at 3840 falls back to 2160 and says so', async ({
  page,
}) => {
  await openEditor(
    page,
    createFlatProject('#808080', { aspectRatio: '1:1', motion: MOTION }),
  );

  const { path } = await exportFile(page, { format: 'mp4', size: 3840 });

  expect(probeVideo(path)).toMatchObject({ width: 2160, height: 2160 });
  await expect(page.getByText('Exported at 2160 × 2160')).toBeVisible();
});

test('memory stays flat over 1,800 frames', async ({ page, browser }) => {
  const warmUpFrameCount = 400;
  // The render thread ends with the last frame, which would hide a leak.
  const lastSampledFrameCount = 1700;
  const samples = [];
  await page.exposeFunction('sampleMemory', async () =>
    samples.push(await getResidentByteCount(browser)),
  );
  await openEditor(
    page,
    createProject({ motion: { ...MOTION, durationSec: 30 } }),
  );
  await page.evaluate(
    sampledCounts => {
      const { renderer } = window.services;
      const { renderVideo } = renderer;
      renderer.renderVideo = (requests, { signal }) =>
        renderVideo(requests, {
          signal,
          onFrameAppended: frameCount =>
            sampledCounts.includes(frameCount) && window.sampleMemory(),
        });
    },
    [warmUpFrameCount, lastSampledFrameCount],
  );

  await openExportSheet(page, { format: 'mp4', size: SMALL_SIZE, fps: 60 });
  await getButton(page, 'Render').tap();
  const { path } = await saveExportResult(page);

  expect(probeVideo(path).nb_frames).toBe('1800');
  const allFramesByteCount =
    (lastSampledFrameCount - warmUpFrameCount) *
    SMALL_SIZE.width *
    SMALL_SIZE.height *
    4;
  expect(samples[1] - samples[0]).toBeLessThan(allFramesByteCount / 3);
});
