import { createThreadedRenderer } from '../../src/renderThread/threadedRenderer';
import { createPlan, startCpuThread } from '../export/support';

const request = {
  ...createPlan('webp').request,
  size: { width: 8, height: 8 },
};

test('the first frame uses the prepared thread', async () => {
  const startThread = jest.fn(startCpuThread);
  const renderer = createThreadedRenderer(startThread);
  await renderer.prepareThread();
  startThread.mockClear();

  await renderer.renderPixels(request);

  expect(startThread).not.toHaveBeenCalled();
});

test('preparing the thread does not change the first frame', async () => {
  const renderer = createThreadedRenderer(startCpuThread);
  await renderer.prepareThread();

  expect(await renderer.renderPixels(request)).toEqual(
    await createThreadedRenderer(startCpuThread).renderPixels(request),
  );
});
