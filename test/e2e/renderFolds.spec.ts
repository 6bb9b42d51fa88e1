import { createVividGrid } from '../render/support/designs';
import { compareImages } from '../render/support/pixels';
import { createCurve, createRing } from '../support/folds';
import { expect } from './support/fixtures';
import { test } from './support/renderFixture';

const SHADED = { shadow: 0.8, light: 0.8 };
const FOLDS = [
  createCurve(
    [
      [0, 0.3],
      [0.4, 0.45],
      [0.55, 0.15],
      [1, 0.3],
    ],
    SHADED,
  ),
  createCurve(
    [
      [0.2, 0],
      [0.45, 0.5],
      [0.3, 1],
    ],
    { ...SHADED, fade: 0.7 },
  ),
  createRing([0.7, 1.4], 0.7, { ...SHADED, flipped: true }),
  createRing([0.75, 0.5], 0.04, SHADED),
];

test('the strips along folds cover every pixel that enlarging would blur', async ({
  render,
}) => {
  const size = { width: 1280, height: 720 };
  const grid = createVividGrid(3, { aspectRatio: '16:9', folds: FOLDS });
  for (const frame of [
    {},
    { aspect: 0.5 },
    { rotation: 130, mirrored: true },
  ]) {
    const design = { ...grid, frame: { ...grid.frame, ...frame } };
    const difference = compareImages(
      await render(design, { size }),
      await render(design, { size, isDirect: true }),
    );

    expect(difference.shareWithinOneLevel).toBeGreaterThan(0.99);
    // The GPU snaps a strip's vertices to 1/16 pixel, which moves an edge by as much.
    expect(difference.max).toBeLessThanOrEqual(16);
  }
});
