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

const fitsFullHd = ({ width, height }) => width * height <= 1920 * 1088;

/** Paints only the frames at time 0, at a tiny size; the others repeat them. */
function createVideoFixture(options = {}) {
  const paintFrame = jest.fn((request, runRealTask) =>
    request.timeSec === 0
      ? runRealTask({ ...request, size: { width: 16, height: 2 } })
      : Promise.resolve(),
  );
  const startThread = replaceTask('paintVideoFrame', paintFrame);
  return { ...createExportFixture({ startThread, ...options }), paintFrame };
}

describe('frames', () => {
  test('each loop has frames at i / fps and stops before the duration', async () => {
    const { job, paintFrame } = createVideoFixture();
    await job.start([createPlan('mp4', { loopCount: 3, timeSec: 1.2 })]);
    expect(paintFrame.mock.calls.map(([request]) => request.timeSec)).toEqual(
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

  test('rendering waits for a stalled encoder', async () => {
    const { job, videoEncoder, paintFrame } = createVideoFixture();
    const append = jest
      .spyOn(videoEncoder, 'append')
      .mockResolvedValueOnce()
      .mockReturnValue(createDeferred().promise);
    job.start([createPlan('mp4')]);
    await flushPromises();
    job.cancel();
    expect(append).toHaveBeenCalledTimes(2);
    expect(paintFrame).toHaveBeenCalledTimes(2);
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
    const { job, getOutput } = createVideoFixture();
    await job.start([createPlan('mp4', { size })]);
    expect(getOutput().size).toEqual(expectedSize);
  });

  test('a 21:9 design steps down to the size that the sheet offers', () => {
    expect(
      listFallbackSizes({ width: 2160, height: 926 }, '21:9'),
    ).toContainEqual({
      width: 1080,
      height: 462,
    });
  });

  test.each([
    ['Full HD', fitsFullHd, { width: 1080, height: 1920 }],
    ['720p', ({ height }) => height <= 1280, { width: 720, height: 1280 }],
  ])(
    '9:16 at 2160 fills a %s encoder',
    async (_name, acceptsSize, expectedSize) => {
      const { job, getOutput } = createVideoFixture({ acceptsSize });
      const project = { ...createLoopProject(), aspectRatio: '9:16' };
      const size = { width: 1216, height: 2160 };
      await job.start([createPlan('mp4', { project, size })]);
      expect(getOutput().size).toEqual(expectedSize);
    },
  );

  test('is reported before the first frame is painted', async () => {
    const { job, getStatus, paintFrame } = createVideoFixture();
    paintFrame.mockReturnValue(createDeferred().promise);
    job.start([createPlan('mp4', { size: SQUARE_4K })]);
    await flushPromises();
    expect(getStatus()).toMatchObject({
      progress: 0,
      size: { width: 2160, height: 2160 },
    });
    job.cancel();
  });

  test('is replaced by the real size in the file name', async () => {
    const { job, files } = createVideoFixture();
    await job.start([createPlan('mp4', { size: SQUARE_4K })]);
    expect([...files.contents.keys()]).toEqual([
      'exports/Untitled-2160x2160.mp4',
    ]);
  });

  test('fails with the reason when no size is accepted', async () => {
    const { job, videoEncoder, getStatus } = createVideoFixture();
    jest.spyOn(videoEncoder, 'start').mockResolvedValue('refused');
    await job.start([createPlan('mp4', { size: SQUARE_4K })]);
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
    const completion = job.start([createPlan('mp4')]);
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
      const completion = job.start([createPlan('mp4')]);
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
      await job.start([createPlan('mp4', { size: SQUARE_4K })]);
      expect(getStatus().error.message).toBe('Not enough storage');
      expect(files.contents.size).toBe(0);
    },
  );

  test('the background pauses the export, which then finishes with every frame', async () => {
    const { job, getStatus, getOutput } = createVideoFixture();
    const resumeExport = await startAndBackground(job);
    expect(getStatus().progress).toBeLessThan(0.2);
    await resumeExport();
    expect(getOutput().byteCount).toBe(60 * 4);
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
    await job.start([createPlan('mp4')]);
    expect(getStatus().error.message).toBe('Export failed');
    await job.start([createPlan('mp4')]);
    expect(getStatus().state).toBe('done');
  });
});
