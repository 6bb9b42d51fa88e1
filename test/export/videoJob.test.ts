import { listFallbackSizes } from '../../src/export/sizes';
import { getFrameTimeSec } from '../../src/export/exportPlan';
import {
  createDeferred,
  createExportFixture,
  createLoopProject,
  createPlan,
  flushPromises,
  replaceTask,
  setAppState,
} from './support';

const SQUARE_4K = { width: 3840, height: 3840 };

function createVideoFixture(options = {}) {
  const paintPixels = jest.fn(async request => ({
    ...request.size,
    pixels: new Uint8Array(4),
  }));
  const startThread = replaceTask('paintPixels', paintPixels);
  return { ...createExportFixture({ startThread, ...options }), paintPixels };
}

describe('frames', () => {
  test('each loop has frames at i / fps and stops before the duration', async () => {
    const { job, paintPixels } = createVideoFixture();
    await job.start(createPlan('mp4', { loopCount: 3, timeSec: 1.2 }));
    expect(paintPixels.mock.calls.map(([request]) => request.timeSec)).toEqual(
      Array.from({ length: 180 }, (_, index) => (index % 60) / 30),
    );
  });

  test('the frames of one loop are rounded before multiplying by the loops', () => {
    const plan = createPlan('mp4', {
      project: createLoopProject(2.25),
      loopCount: 3,
    });
    expect(plan.frameCount).toBe(68 * 3);
  });

  test('a fractional frame count leaves no short step at the seam', () => {
    const plan = createPlan('mp4', { project: createLoopProject(2.25) });
    expect(2.25 - getFrameTimeSec(plan, 67)).toBeCloseTo(
      getFrameTimeSec(plan, 1),
      9,
    );
  });

  test('rendering stays one frame ahead of a stalled encoder', async () => {
    const { job, videoEncoder, paintPixels } = createVideoFixture();
    const append = jest
      .spyOn(videoEncoder, 'append')
      .mockResolvedValueOnce()
      .mockReturnValue(createDeferred().promise);
    job.start(createPlan('mp4'));
    await flushPromises();
    job.cancel();
    expect(append).toHaveBeenCalledTimes(2);
    expect(paintPixels).toHaveBeenCalledTimes(3);
  });
});

describe('a refused size', () => {
  test.each([
    [SQUARE_4K, { width: 2160, height: 2160 }],
    [
      { width: 3072, height: 3840 },
      { width: 1728, height: 2160 },
    ],
    [
      { width: 3500, height: 3000 },
      { width: 2160, height: 1852 },
    ],
  ])('%j steps down to %j', async (size, expectedSize) => {
    const { job, getStatus } = createVideoFixture();
    await job.start(createPlan('mp4', { size }));
    expect(getStatus().output.size).toEqual(expectedSize);
  });

  test('a 21:9 design steps down to the size that the sheet offers', () => {
    expect(listFallbackSizes({ width: 2160, height: 926 }, '21:9')[1]).toEqual({
      width: 1080,
      height: 462,
    });
  });

  test('steps down again when the first append is rejected', async () => {
    const { job, videoEncoder, getStatus } = createVideoFixture();
    jest
      .spyOn(videoEncoder, 'append')
      .mockRejectedValueOnce(new Error('Cannot encode'));
    await job.start(createPlan('mp4', { size: SQUARE_4K }));
    expect(getStatus().output).toMatchObject({
      size: { width: 1080, height: 1080 },
      byteCount: 60 * 4,
    });
  });

  test('fails with the reason when no size is accepted', async () => {
    const { job, videoEncoder, getStatus } = createVideoFixture();
    jest.spyOn(videoEncoder, 'start').mockResolvedValue('refused');
    await job.start(createPlan('mp4', { size: SQUARE_4K }));
    expect(getStatus().error.detail).toContain('3840 × 3840 at 30 fps');
  });
});

describe('faults', () => {
  /** Starts an export and moves to the background after its first frames. */
  async function startAndBackground(job) {
    const unsubscribe = job.store.subscribe(status => {
      if (status.progress > 0) {
        unsubscribe();
        setAppState('background');
      }
    });
    const completion = job.start(createPlan('mp4'));
    await flushPromises();
    return () => {
      setAppState('active');
      return completion;
    };
  }

  test.each(['start', 'append', 'finish'])(
    'cancelling during %s leaves no file',
    async methodName => {
      const { job, videoEncoder, files, getStatus } = createVideoFixture();
      const callMethod =
        methodName === 'finish' ? async () => {} : videoEncoder[methodName];
      videoEncoder[methodName] = argument =>
        callMethod(argument).then(() => createDeferred().promise);
      const completion = job.start(createPlan('mp4'));
      await flushPromises();
      expect(files.contents.size).toBe(1);
      job.cancel();
      await completion;
      expect(getStatus()).toEqual({ state: 'cancelled' });
      expect(files.contents.size).toBe(0);
    },
  );

  test.each([0, 40])(
    'a disk that fills after %d bytes says so and leaves no file',
    async capacityByteCount => {
      const { job, files, getStatus } = createVideoFixture({
        capacityByteCount,
      });
      await job.start(createPlan('mp4', { size: SQUARE_4K }));
      expect(getStatus().error.message).toBe('Not enough storage');
      expect(files.contents.size).toBe(0);
    },
  );

  test('the background pauses the export, which then finishes with every frame', async () => {
    const { job, getStatus } = createVideoFixture();
    const resumeExport = await startAndBackground(job);
    expect(getStatus().progress).toBeLessThan(0.2);
    await resumeExport();
    expect(getStatus().output.byteCount).toBe(60 * 4);
  });

  test('an encoder lost in the background fails the job and names that cause', async () => {
    const { job, videoEncoder, getStatus } = createVideoFixture();
    const resumeExport = await startAndBackground(job);
    jest
      .spyOn(videoEncoder, 'append')
      .mockRejectedValueOnce(new Error('Operation Interrupted'));
    await resumeExport();
    expect(getStatus().error.detail).toContain('in the background');
  });

  test('a failed export can be retried', async () => {
    const { job, videoEncoder, getStatus } = createVideoFixture();
    jest
      .spyOn(videoEncoder, 'finish')
      .mockRejectedValueOnce(new Error('Muxer failed'));
    await job.start(createPlan('mp4'));
    expect(getStatus().error.detail).toBe('Muxer failed');
    await job.start(createPlan('mp4'));
    expect(getStatus().state).toBe('done');
  });
});
