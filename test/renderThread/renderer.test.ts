import fc from 'fast-check';
import { createThreadedRenderer } from '../../src/renderThread/threadedRenderer';
import { planTiles } from '../../src/renderThread/tiles';
import {
  createPlan,
  flushPromises,
  replaceTask,
  setAppState,
  startCpuThread,
} from '../export/support';

const { request } = createPlan('webp');

describe('the threaded renderer', () => {
  test('reuses one thread for successive frames', async () => {
    const startThread = jest.fn(startCpuThread);
    const renderer = createThreadedRenderer(startThread);
    await Promise.all([
      renderer.renderPixels(request),
      renderer.renderPixels(request),
    ]);
    expect(startThread).toHaveBeenCalledTimes(1);
  });

  test('replaces the thread after a failed task', async () => {
    const paintPixels = jest
      .fn()
      .mockRejectedValueOnce(new Error('lost'))
      .mockResolvedValue({});
    const startThread = jest.fn(replaceTask('paintPixels', paintPixels));
    const renderer = createThreadedRenderer(startThread);
    await expect(renderer.renderPixels(request)).rejects.toThrow('lost');
    await renderer.renderPixels(request);
    expect(startThread).toHaveBeenCalledTimes(2);
  });

  test('starts no task until the app is in the foreground', async () => {
    const paintPixels = jest.fn().mockResolvedValue('frame');
    const renderer = createThreadedRenderer(
      replaceTask('paintPixels', paintPixels),
    );
    setAppState('background');
    const result = renderer.renderPixels(request);
    await flushPromises();
    expect(paintPixels).not.toHaveBeenCalled();
    setAppState('active');
    expect(await result).toBe('frame');
  });

  test('repeats a task that overlapped the background', async () => {
    const paintPixels = jest
      .fn()
      .mockImplementationOnce(async () => {
        setAppState('background');
        setAppState('active');
        return 'discarded by the GPU';
      })
      .mockResolvedValue('frame');
    const renderer = createThreadedRenderer(
      replaceTask('paintPixels', paintPixels),
    );
    expect(await renderer.renderPixels(request)).toBe('frame');
  });
});

test('tiles of at most 2048 pixels add up to any size', () => {
  const edge = fc.integer({ min: 1, max: 7680 });
  fc.assert(
    fc.property(edge, edge, (width, height) => {
      const tiles = planTiles({ width, height });
      const lastTile = tiles.at(-1);
      const area = tiles.reduce(
        (total, tile) => total + tile.width * tile.height,
        0,
      );
      expect(area).toBe(width * height);
      expect([
        lastTile.x + lastTile.width,
        lastTile.y + lastTile.height,
      ]).toEqual([width, height]);
      expect(
        Math.max(...tiles.flatMap(tile => [tile.width, tile.height])),
      ).toBeLessThanOrEqual(2048);
    }),
    { seed: 1 },
  );
});
