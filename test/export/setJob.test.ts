import { OutOfMemoryError } from '../../src/services/device';
import {
  createDeferred,
  createExportFixture,
  createLoopProject,
  createPlan,
  flushPromises,
  replaceTask,
} from './support';

const PLANS = [16, 32, 48].map(width =>
  createPlan('png', { size: { width, height: 16 } }),
);
const PATHS = [16, 32, 48].map(width => `exports/Untitled-${width}x16.png`);

/** `encodeSecond` is called in place of the second plan's encode, and by default runs it. */
function createSetFixture() {
  const encodeSecond = jest.fn((input, runRealTask) => runRealTask(input));
  const startThread = replaceTask('encodeStill', (input, runRealTask) =>
    input.request === PLANS[1].request
      ? encodeSecond(input, runRealTask)
      : runRealTask(input),
  );
  const fixture = createExportFixture({ startThread });
  const listPaths = () => [...fixture.files.contents.keys()].sort();
  return { ...fixture, encodeSecond, listPaths };
}

async function createStalledFixture() {
  const fixture = createSetFixture();
  fixture.encodeSecond.mockReturnValueOnce(createDeferred().promise);
  const completion = fixture.job.start(PLANS);
  await flushPromises();
  const cancelExport = () => {
    fixture.job.cancel();
    return completion;
  };
  return { ...fixture, cancelExport };
}

async function createPartlyFailedFixture() {
  const fixture = createSetFixture();
  fixture.encodeSecond.mockRejectedValueOnce(new OutOfMemoryError('encode'));
  await fixture.job.start(PLANS);
  return fixture;
}

test('files render one at a time', async () => {
  const { listPaths, cancelExport } = await createStalledFixture();
  expect(listPaths()).toEqual([PATHS[0]]);
  await cancelExport();
});

test('one progress value rises through the whole set', async () => {
  const { job } = createSetFixture();
  const values = [];
  job.store.subscribe(status => values.push(status.progress ?? 1));
  await job.start(PLANS);
  expect(values).toEqual([...values].sort((first, second) => first - second));
  expect(new Set(values).size).toBeGreaterThan(PLANS.length);
});

test('Cancel deletes the finished files too', async () => {
  const { listPaths, cancelExport } = await createStalledFixture();
  await cancelExport();
  expect(listPaths()).toEqual([]);
});

test('the screen stays awake until the set is cancelled', async () => {
  const { wakeLock, cancelExport } = await createStalledFixture();
  expect(wakeLock.holderCount).toBe(1);
  await cancelExport();
  expect(wakeLock.holderCount).toBe(0);
});

describe('after one failure', () => {
  test('the other files are offered', async () => {
    const { getStatus } = await createPartlyFailedFixture();
    expect(getStatus().outputs.map(output => output.path)).toEqual([
      PATHS[0],
      PATHS[2],
    ]);
  });

  test('its cause is reported', async () => {
    const { getStatus } = await createPartlyFailedFixture();
    expect(getStatus().failures.map(({ error }) => error.detail)).toEqual([
      '32 × 16 needs more memory than is free.',
    ]);
  });

  test('the screen may sleep', async () => {
    const { wakeLock } = await createPartlyFailedFixture();
    expect(wakeLock.holderCount).toBe(0);
  });

  test('Retry renders only the missing file', async () => {
    const { job, renderer, listPaths } = await createPartlyFailedFixture();
    const renderStill = jest.spyOn(renderer, 'renderStill');
    await job.retryFailures();
    expect(renderStill).toHaveBeenCalledTimes(1);
    expect(listPaths()).toEqual(PATHS);
  });

  test('Retry restores the order of the set', async () => {
    const { job, getStatus } = await createPartlyFailedFixture();
    await job.retryFailures();
    expect(getStatus().outputs.map(output => output.path)).toEqual(PATHS);
  });

  test('a cancelled Retry keeps the other files on offer', async () => {
    const { job, getStatus, listPaths } = await createPartlyFailedFixture();
    const completion = job.retryFailures();
    job.cancel();
    await completion;
    expect(getStatus().outputs.map(output => output.path)).toEqual(listPaths());
    expect(listPaths()).toHaveLength(2);
  });
});

describe('file names', () => {
  const project = { ...createLoopProject(), name: 'Electric' };

  test.each([
    ['png', {}, 'Electric-16x16.png'],
    ['png', { appearance: 'dark' }, 'Electric-dark-16x16.png'],
    ['png', { colorSpace: 'srgb' }, 'Electric-16x16-srgb.png'],
    ['webp', { colorSpace: 'srgb' }, 'Electric-16x16.webp'],
  ])('%s with %j is %s', async (format, options, fileName) => {
    const { job, getOutput } = createExportFixture();
    await job.start([createPlan(format, { project, ...options })]);
    expect(getOutput().path).toBe(`exports/${fileName}`);
  });

  test('a long name is shortened before its size', async () => {
    const { job, getOutput } = createExportFixture();
    await job.start([{ ...PLANS[0], name: '色'.repeat(100) }]);
    expect(getOutput().path).toMatch(/色-16x16\.png$/);
  });

  test('two files of one size are numbered', async () => {
    const { job, listPaths } = createSetFixture();
    await job.start([PLANS[0], { ...PLANS[0] }]);
    expect(listPaths()).toEqual(['exports/Untitled-16x16 2.png', PATHS[0]]);
  });
});
