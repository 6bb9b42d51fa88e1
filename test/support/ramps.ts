import { createPoints, createProject } from './projects';

const COLUMN_WIDTH = 8;

export function createRampProject(leftColor, rightColor, overrides = {}) {
  const points = createPoints([
    [0, 0, leftColor],
    [1, 0, rightColor],
    [0, 1, leftColor],
    [1, 1, rightColor],
  ]);
  return createProject({ aspectRatio: '16:9', points, ...overrides });
}

/** Returns the largest difference, in any channel, between the means of neighbouring 8-pixel columns. */
export function getMaxColumnStep({ width, height, pixels }) {
  const means = new Float64Array((width / COLUMN_WIDTH) * 4);
  pixels.forEach((value, index) => {
    const column = Math.floor(((index >> 2) % width) / COLUMN_WIDTH);
    means[column * 4 + (index % 4)] += value / (COLUMN_WIDTH * height);
  });
  return Math.max(
    ...means.slice(4).map((mean, index) => Math.abs(mean - means[index])),
  );
}
