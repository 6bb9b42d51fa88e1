import sharp from 'sharp';
import { readInterruptedExport } from '../../src/export/exportMarker';
import { OutOfMemoryError } from '../../src/services/device';
import { createFlatProject } from '../support/projects';
import {
  createDeferred,
  createExportFixture,
  createPlan,
  flushPromises,
  replaceTask,
  setAppState,
} from './support';

const createPendingPromise = () => createDeferred().promise;

async function exportBytes(plan) {
  const { job, files, getOutput } = createExportFixture();
  await job.start([plan]);
  return files.contents.get(getOutput().path);
}

function decodeStoredPixels(bytes) {
  return sharp(bytes, { ignoreIcc: true }).ensureAlpha().raw().toBuffer();
}

function getMaxDifference(actual, expected) {
  return Math.max(
    ...Array.from(expected, (value, index) => Math.abs(value - actual[index])),
  );
}

describe('the file', () => {
  test('a PNG has a profile that converts its P3 values back to the sRGB colour', async () => {
    const bytes = await exportBytes(
      createPlan('png', { project: createFlatProject('#D04080') }),
    );
    const converted = await sharp(bytes)
      .withIccProfile('srgb')
      .raw()
      .toBuffer();
    expect(
      getMaxDifference(await decodeStoredPixels(bytes), [0xd0, 0x40, 0x80]),
    ).toBeGreaterThan(10);
    expect(getMaxDifference(converted, [0xd0, 0x40, 0x80])).toBeLessThanOrEqual(
      2,
    );
  });

  test('a PNG has no sRGB chunk to contradict its profile', async () => {
    const bytes = await exportBytes(createPlan('png'));
    expect(bytes.toString('latin1').match(/sRGB|iCCP/g)).toEqual(['iCCP']);
  });

  test('an sRGB PNG keeps its colour where the profile is stripped', async () => {
    const project = createFlatProject('#00C853');
    const bytes = await exportBytes(
      createPlan('png', { project, colorSpace: 'srgb' }),
    );
    expect(
      getMaxDifference(await decodeStoredPixels(bytes), [0x00, 0xc8, 0x53]),
    ).toBeLessThanOrEqual(1);
  });

  test('an sRGB PNG is tagged as sRGB alone', async () => {
    const bytes = await exportBytes(createPlan('png', { colorSpace: 'srgb' }));
    expect(bytes.toString('latin1').match(/sRGB|iCCP/g)).toEqual(['sRGB']);
  });

  test.each(['png', 'webp'])(
    'an opaque %s has no alpha channel',
    async format => {
      const metadata = await sharp(
        await exportBytes(createPlan(format)),
      ).metadata();
      expect(metadata).toMatchObject({ format, hasAlpha: false });
    },
  );

  test.each(['png', 'webp'])(
    'a translucent %s has straight alpha',
    async format => {
      const grey = { r: 0.8, g: 0.8, b: 0.8, a: 0.5, space: 'srgb' };
      const project = createFlatProject(grey, {
        backgroundColor: { ...grey, a: 0 },
      });
      const pixels = await decodeStoredPixels(
        await exportBytes(createPlan(format, { project })),
      );
      expect(
        getMaxDifference(pixels, [204, 204, 204, 128]),
      ).toBeLessThanOrEqual(3);
    },
  );

  test.each([
    { width: 2051, height: 4 },
    { width: 4, height: 2051 },
  ])('a tiled still of %j matches one frame at the playhead', async size => {
    const plan = createPlan('webp', { size, quality: 100, timeSec: 0.7 });
    const frame = await createExportFixture().renderer.renderPixels({
      ...plan.request,
      timeSec: 0.7,
    });
    const pixels = await decodeStoredPixels(await exportBytes(plan));
    expect(getMaxDifference(pixels, frame.pixels)).toBeLessThanOrEqual(1);
  });
});

describe('the job', () => {
  test('passes through rendering and encoding to done', async () => {
    const { job } = createExportFixture();
    const states = new Set([job.store.getState().state]);
    job.store.subscribe(status => states.add(status.state));
    await job.start([createPlan('png')]);
    expect([...states]).toEqual(['idle', 'rendering', 'encoding', 'done']);
  });

  test('ignores a second start while running', async () => {
    const { job, renderer } = createExportFixture();
    const renderStill = jest.spyOn(renderer, 'renderStill');
    await Promise.all([
      job.start([createPlan('png')]),
      job.start([createPlan('png')]),
    ]);
    expect(renderStill).toHaveBeenCalledTimes(1);
  });

  test('pauses in the background and resumes in the foreground', async () => {
    const { job, getStatus } = createExportFixture();
    const completion = job.start([createPlan('png')]);
    setAppState('background');
    await flushPromises();
    expect(getStatus()).toMatchObject({ state: 'rendering', progress: 0 });
    setAppState('active');
    await completion;
    expect(getStatus().state).toBe('done');
  });

  test('holds the interruption marker only while running', async () => {
    const { job, keyValueStore } = createExportFixture({
      startThread: replaceTask('encodeStill', createPendingPromise),
    });
    const completion = job.start([createPlan('png')]);
    await flushPromises();
    expect(readInterruptedExport(keyValueStore)).toMatchObject({
      message: 'Export interrupted',
      detail: expect.stringContaining('16 × 16'),
    });
    job.cancel();
    await completion;
    expect(readInterruptedExport(keyValueStore)).toBeNull();
  });

  test.each(['setItem', 'removeItem'])(
    'finishes when %s fails for the marker',
    async methodName => {
      const { job, keyValueStore, getStatus } = createExportFixture();
      keyValueStore[methodName] = () => {
        throw new Error('Quota exceeded');
      };
      await job.start([createPlan('png')]);
      expect(getStatus().state).toBe('done');
    },
  );
});

describe('cancelling', () => {
  test.each(['paintStillTile', 'estimateEncodeDurationMs', 'encodeStill'])(
    'abandons %s and leaves no file',
    async taskName => {
      const { job, files, getStatus } = createExportFixture({
        startThread: replaceTask(taskName, createPendingPromise),
      });
      const completion = job.start([createPlan('png')]);
      await flushPromises();
      job.cancel();
      expect(getStatus()).toEqual({ state: 'cancelled' });
      await completion;
      expect(files.contents.size).toBe(0);
    },
  );

  test('during the write deletes the partial file', async () => {
    const { job, files, getStatus } = createExportFixture();
    const { appendFile } = files;
    files.appendFile = async (path, bytes) => {
      job.cancel();
      await flushPromises();
      await appendFile(path, bytes);
    };
    await job.start([createPlan('png')]);
    expect(getStatus()).toEqual({ state: 'cancelled' });
    expect(files.contents.size).toBe(0);
  });

  test('does not leave the next export behind the abandoned encode', async () => {
    const encodeStill = jest
      .fn()
      .mockReturnValueOnce(createPendingPromise())
      .mockImplementation((input, runRealTask) => runRealTask(input));
    const { job, files } = createExportFixture({
      startThread: replaceTask('encodeStill', encodeStill),
    });
    job.start([createPlan('webp')]);
    await flushPromises();
    job.cancel();
    await job.start([createPlan('webp')]);
    expect([...files.contents.keys()]).toEqual(['exports/Untitled-16x16.webp']);
  });
});

describe('failures', () => {
  test('a failed allocation gives the memory message', async () => {
    const { job, getStatus } = createExportFixture({
      startThread: replaceTask('paintStillTile', () =>
        Promise.reject(new OutOfMemoryError('Surface allocation failed')),
      ),
    });
    await job.start([createPlan('png')]);
    expect(getStatus().error.message).toBe(
      'Not enough memory—try a lower resolution',
    );
  });

  test('a disk that fills after the header says so and leaves no file', async () => {
    const { job, files, getStatus } = createExportFixture({
      capacityByteCount: 600,
    });
    await job.start([createPlan('png')]);
    expect(getStatus().error.message).toBe('Not enough storage');
    expect(files.contents.size).toBe(0);
  });

  test("a design's name does not turn a write error into the memory message", async () => {
    const { job, files, getStatus } = createExportFixture();
    files.appendFile = path =>
      Promise.reject(new Error(`Cannot write ${path}`));
    await job.start([{ ...createPlan('png'), name: 'Budget allocation' }]);
    expect(getStatus().error.message).toBe('Export failed');
  });

  test('a failed clean-up does not hide the cause', async () => {
    const { job, files, getStatus } = createExportFixture({
      capacityByteCount: 0,
    });
    jest.spyOn(files, 'deleteFile').mockRejectedValue(new Error('busy'));
    await job.start([createPlan('png')]);
    expect(getStatus().error.message).toBe('Not enough storage');
  });
});
