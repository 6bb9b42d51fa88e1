import fc from 'fast-check';
import { curveArbitrary, ringArbitrary } from '../render/support/arbitraries';
import { createVividGrid, withLayers } from '../render/support/designs';
import { compareImages, cropImage } from '../render/support/pixels';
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
    // As much as moving the sharpest edge by 1/16 pixel changes it.
    expect(difference.max).toBeLessThanOrEqual(16);
  }
});

test('any folds, framing and motion match a direct render', async ({
  render,
}) => {
  const size = { width: 720, height: 720 };
  const property = fc.asyncProperty(
    // Six folds have the longest segments.
    fc.tuple(
      curveArbitrary,
      curveArbitrary,
      curveArbitrary,
      ringArbitrary,
      ringArbitrary,
      ringArbitrary,
    ),
    fc.record({ rotation: fc.nat(180), mirrored: fc.boolean() }),
    fc.nat(3),
    async (folds, frame, timeSec) => {
      const grid = createVividGrid(3, { aspectRatio: '1:1', folds });
      const design = {
        ...grid,
        frame: { ...grid.frame, ...frame },
        motion: { ...grid.motion, enabled: true, intensity: 100 },
      };
      const difference = compareImages(
        await render(design, { size, timeSec }),
        await render(design, { size, timeSec, isDirect: true }),
      );

      expect(difference.shareWithinOneLevel).toBeGreaterThan(0.99);
      expect(difference.max).toBeLessThanOrEqual(24);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 12, endOnFailure: true });
});

for (const [name, layers] of [
  ['alone', []],
  ['under a warp', [{ type: 'warp', params: { amount: 0.2 } }]],
]) {
  test(`a tile of folds ${name} matches the same pixels of the whole frame`, async ({
    render,
  }) => {
    const size = { width: 1280, height: 720 };
    const region = { x: 401, y: 153, width: 600, height: 400 };
    const design = withLayers(
      createVividGrid(3, { aspectRatio: '16:9', folds: FOLDS }),
      layers,
    );
    const difference = compareImages(
      await render(design, { size, region }),
      cropImage(await render(design, { size }), region),
    );

    expect(difference.max).toBeLessThanOrEqual(2);
    expect(difference.mean).toBeLessThan(0.05);
  });
}
