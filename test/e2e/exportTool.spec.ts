import { expect, test } from '@playwright/test';
import { spawnSync } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';
import { writeDocument } from '../../src/document/archive';
import { createProject } from '../support/projects';
import {
  decodeImage,
  decodeVideoFrames,
  getMeanDifference,
  probeVideo,
} from './support/exportedFiles';

const MOTION = {
  enabled: true,
  intensity: 100,
  durationSec: 2,
  style: 'drift',
  seed: 1,
};

// Each run of the tool rebuilds the same Vite cache directory.
test.describe.configure({ mode: 'default' });

function runRenderTool(documentBytes, outputName, options = '') {
  const documentPath = test.info().outputPath('design.huefold');
  const outputPath = test.info().outputPath(outputName);
  writeFileSync(documentPath, documentBytes);
  const args = [
    documentPath,
    '--out',
    outputPath,
    ...options.split(' ').filter(Boolean),
  ];
  const result = spawnSync(
    'npm',
    ['run', '--silent', 'render', '--', ...args],
    { encoding: 'utf8' },
  );
  return { ...result, outputPath };
}

test('a decoded MP4 frame matches the still at the same time', async () => {
  const bytes = await writeDocument(
    createProject({ aspectRatio: '16:9', motion: MOTION }),
    null,
  );

  const video = runRenderTool(bytes, 'loop.mp4', '--long-edge 480 --fps 60');
  const still = runRenderTool(
    bytes,
    'still.webp',
    '--long-edge 480 --time 0.5 --quality 100',
  );

  expect([video.status, still.status], video.stderr + still.stderr).toEqual([
    0, 0,
  ]);
  expect(probeVideo(video.outputPath)).toMatchObject({
    width: 480,
    height: 270,
    nb_frames: '120',
  });
  const { pixels } = await decodeImage(still.outputPath);
  const [earlier, matching, later] = decodeVideoFrames(
    video.outputPath,
    [29, 30, 31],
  ).map(frame => getMeanDifference(frame.pixels, pixels));
  expect(matching).toBeLessThan(Math.min(1.5, earlier, later));
});

test('--web writes a poster beside the video and prints HTML for both', async () => {
  const bytes = await writeDocument(createProject({ motion: MOTION }), null);

  const { stdout } = runRenderTool(bytes, 'hero.mp4', '--size 96x54 --web');

  expect(stdout).toContain('src="hero.mp4"');
  expect(stdout).toContain('poster="hero-poster.webp"');
  expect(
    await decodeImage(test.info().outputPath('hero-poster.webp')),
  ).toMatchObject({ width: 96, height: 54 });
});

test('a corrupt document fails with the message that the app shows', () => {
  const { status, stderr, outputPath } = runRenderTool('not a zip', 'out.png');

  expect(status).toBe(1);
  expect(stderr).toContain("Can't open this file");
  expect(existsSync(outputPath)).toBe(false);
});

test('a newer document is not exported', async () => {
  const bytes = await writeDocument(createProject({ schemaVersion: 99 }), null);

  const { status, stderr } = runRenderTool(bytes, 'out.png');

  expect(status).toBe(1);
  expect(stderr).toContain('Made with a newer version');
});

for (const [outputName, options, message] of [
  ['out.gif', '', '--out must end in .png, .webp or .mp4'],
  ['out.mp4', '--long-edge 7680', 'Use 16 to 3840 pixels'],
  ['out.mp4', '--fps 24', '--fps must be one of 30, 60'],
]) {
  test(`${outputName} ${options} is refused with the reason`, () => {
    const { status, stderr } = runRenderTool('', outputName, options);

    expect(status).toBe(1);
    expect(stderr).toContain(message);
  });
}
