import { createVividGrid, withLayers } from '../render/support/designs';
import { getChannel, getMaxMagnitude, getMean } from '../render/support/pixels';
import { expect } from './support/fixtures';
import { test } from './support/renderFixture';

const EDGE = 900;
const SIZE = { width: EDGE, height: EDGE };
const GLASS = { type: 'glass', params: { size: 0.7, angle: 10, light: 1 } };
/** Along a diagonal, and far enough from the edges for the widest kernel here. */
const PROBES = Array.from({ length: 100 }, (_, index) => ({
  x: 300 + 3 * index,
  y: 350 + 2 * index,
}));

/** Returns the offsets and weights of a Gaussian with one tap a pixel. */
function createKernel(amount) {
  const sigma = 0.2 * amount ** 2 * EDGE;
  const radius = Math.ceil(2.9 * sigma);
  const offsets = Array.from(
    { length: 2 * radius + 1 },
    (_, index) => index - radius,
  );
  const weights = offsets.map(offset => Math.exp(-0.5 * (offset / sigma) ** 2));
  const weightSum = getMean(weights) * weights.length;
  return offsets.map((offset, index) => [offset, weights[index] / weightSum]);
}

function convolve(kernel, getValue) {
  return kernel.reduce(
    (sum, [offset, weight]) => sum + weight * getValue(offset),
    0,
  );
}

/** Returns the exact blur of `levels` at one pixel. */
function blurPixel(levels, { x, y }, { style, amount, angle }) {
  const kernel = createKernel(amount);
  const readLevel = (offsetX, offsetY) =>
    levels[Math.round(y + offsetY) * EDGE + Math.round(x + offsetX)];
  const radians = (angle * Math.PI) / 180;
  return convolve(kernel, offset =>
    style === 1
      ? readLevel(offset * Math.cos(radians), offset * Math.sin(radians))
      : convolve(kernel, offsetY => readLevel(offset, offsetY)),
  );
}

test('a blur of glass matches a Gaussian over every pixel', async ({
  render,
}) => {
  const renderLevels = async layers =>
    getChannel(
      await render(withLayers(createVividGrid(3), layers), { size: SIZE }),
      0,
    );
  const sharpLevels = await renderLevels([GLASS]);
  for (const params of [
    { style: 0, amount: 0.1 },
    { style: 0, amount: 0.25 },
    { style: 0, amount: 0.5 },
    { style: 1, amount: 0.25, angle: 0 },
    { style: 1, amount: 0.45, angle: 30 },
    { style: 1, amount: 0.7, angle: 135 },
  ]) {
    const levels = await renderLevels([GLASS, { type: 'blur', params }]);
    const errors = PROBES.map(
      probe =>
        levels[probe.y * EDGE + probe.x] -
        blurPixel(sharpLevels, probe, params),
    );
    const name = JSON.stringify(params);
    expect.soft(getMaxMagnitude(errors), name).toBeLessThan(2.5);
    expect.soft(getMean(errors.map(Math.abs)), name).toBeLessThan(0.75);
  }
});
