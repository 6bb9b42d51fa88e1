import fc from 'fast-check';
import {
  findDarkRamps,
  getProbeSize,
} from '../../src/renderThread/deband/darkRamps';
import { startCpuThread } from '../export/support';
import { createRampProject } from '../support/ramps';
import { createFlatProject } from '../support/projects';

const PROBE_SIZE = getProbeSize({ width: 1920, height: 360 });
const thread = startCpuThread();

async function findRampsIn(design) {
  const request = { design, size: PROBE_SIZE, timeSec: 0, colorSpace: 'srgb' };
  return findDarkRamps(await thread.runTask('paintPixels', request));
}

function listFirstRowWeights({ width, pixels }) {
  return Array.from({ length: width }, (_, x) => pixels[x * 4 + 3]);
}

test('no flat colour gets noise, even between two levels', async () => {
  const channel = fc.double({ min: 0, max: 0.4, noNaN: true });
  await fc.assert(
    fc.asyncProperty(channel, channel, channel, async (r, g, b) => {
      const design = createFlatProject({ r, g, b, a: 1, space: 'srgb' });
      expect(await findRampsIn(design)).toBeNull();
    }),
    { seed: 1, numRuns: 20 },
  );
});

test.each([
  ['#FFD6A5', '#FDA4AF'],
  ['#0000FF', '#C000FF'],
])('the bright ramp from %s to %s gets no noise', async (left, right) => {
  expect(await findRampsIn(createRampProject(left, right))).toBeNull();
});

test('a dark ramp of only 8 levels gets noise', async () => {
  const mask = await findRampsIn(createRampProject('#101010', '#181818'));
  expect(listFirstRowWeights(mask).slice(3, -3)).toEqual(Array(10).fill(255));
});

test('two flat areas that meet at an edge get no noise', () => {
  const { width, height } = PROBE_SIZE;
  const pixels = new Uint8Array(width * height * 4).map((_, index) =>
    (index >> 2) % width < width / 2 ? 10 : 60,
  );
  expect(findDarkRamps({ width, height, pixels })).toBeNull();
});
