import sharp from 'sharp';
import { listOutputFiles } from '../../src/export/runExport';
import { estimateVideoByteCount } from '../../src/export/videoEncoding';
import { createVideoSnippet } from '../../src/export/videoSnippet';
import {
  createExportFixture,
  createLoopProject,
  createPlan,
  replaceTask,
} from './support';

const PLAN = {
  ...createPlan('mp4', { isForWeb: true, timeSec: 1 }),
  frameCount: 2,
};

test('a video for the web comes with a poster', async () => {
  const { job, getStatus } = createExportFixture();
  await job.start([PLAN]);
  expect(listOutputFiles(getStatus().outputs)).toEqual([
    { path: 'exports/Untitled-16x16-web.mp4', mimeType: 'video/mp4' },
    { path: 'exports/Untitled-16x16-poster.webp', mimeType: 'image/webp' },
  ]);
});

test('the poster has the size that the encoder accepted', async () => {
  const { job, files, getOutput } = createExportFixture({
    acceptsSize: ({ width }) => width <= 720,
  });
  const request = { ...PLAN.request, size: { width: 1440, height: 32 } };
  await job.start([{ ...PLAN, request }]);
  const poster = files.contents.get(getOutput().poster.path);
  expect(await sharp(poster).metadata()).toMatchObject({
    width: 720,
    height: 16,
  });
});

test('a failed poster leaves no file', async () => {
  const { job, files, getStatus } = createExportFixture({
    startThread: replaceTask('encodeStill', () =>
      Promise.reject(new Error('lost')),
    ),
  });
  await job.start([PLAN]);
  expect(getStatus().state).toBe('failed');
  expect(files.contents.size).toBe(0);
});

test.each([30, 60])(
  '10 s of 1920×1080 at %d fps is expected to be under 1.2 MB',
  fps => {
    const plan = createPlan('mp4', {
      project: createLoopProject(10),
      size: { width: 1920, height: 1080 },
      isForWeb: true,
      fps,
    });
    expect(estimateVideoByteCount(plan)).toBeLessThan(1.2e6);
  },
);

test('the snippet links files whose names hold URL syntax', () => {
  const snippet = createVideoSnippet({
    name: 'Café & co',
    size: { width: 16, height: 16 },
    videoPath: 'exports/Café & co.mp4',
    posterPath: 'exports/Café & co.webp',
  });
  expect(snippet).toContain('src="Caf%C3%A9%20%26%20co.mp4"');
  expect(snippet).toContain('poster="Caf%C3%A9%20%26%20co.webp"');
});
