import { createArea } from '../render/support/areas';
import { createVividGrid, withLayers } from '../render/support/designs';
import { compareImages } from '../render/support/pixels';
import { createFlatProject } from '../support/projects';
import { expect } from './support/fixtures';
import { test } from './support/renderFixture';

const CROP = {
  size: { width: 7680, height: 7680 },
  region: { x: 3600, y: 3300, width: 320, height: 160 },
};
const FINE_GLASS = { type: 'glass', params: { size: 0, light: 1 } };
const CROSSED_GLASS = { type: 'glass', params: { angle: 70, strength: 1 } };
const STACKS = {
  'glass under a warp': [FINE_GLASS, { type: 'warp' }],
  'two glass layers': [FINE_GLASS, CROSSED_GLASS],
  'glass under glass in an area': [
    FINE_GLASS,
    { ...CROSSED_GLASS, area: createArea('half') },
  ],
  'glass under chromatic aberration': [FINE_GLASS, { type: 'chromatic' }],
};

test('a crop at 7680 matches a render with no density cap', async ({
  render,
}) => {
  for (const [name, layers] of Object.entries(STACKS)) {
    const design = withLayers(createVividGrid(2), layers);
    const difference = compareImages(
      await render(design, CROP),
      await render(design, { ...CROP, isDirect: true }),
    );
    expect.soft(difference.shareWithinOneLevel, name).toBeGreaterThan(0.999);
    expect.soft(difference.max, name).toBeLessThanOrEqual(2);
  }
});

test('a directional blur under a warp keeps full resolution at 7680', async ({
  render,
}) => {
  const ribs = { type: 'glass', params: { size: 0, strength: 0, light: 1 } };
  // A blur along the ribs of a flat colour changes nothing.
  const blur = { type: 'blur', params: { style: 1, angle: 90 } };
  const warp = { type: 'warp' };
  const renderLayers = layers =>
    render(withLayers(createFlatProject('#4060C0'), layers), {
      size: CROP.size,
      region: { x: 2800, y: 3800, width: 2048, height: 32 },
    });
  const difference = compareImages(
    await renderLayers([ribs, blur, warp]),
    await renderLayers([ribs, warp]),
  );
  // The warp magnifies the stored ribs. With 4096 rows in all, they differ by 54 levels.
  expect(difference.max).toBeLessThanOrEqual(16);
});

test('a blur of over 4096 rows has no seam between its blocks', async ({
  render,
}) => {
  const ribs = { type: 'glass', params: { angle: 90, strength: 0, light: 1 } };
  const blur = { type: 'blur', params: { style: 1, angle: 0 } };
  const renderLayers = layers =>
    render(withLayers(createFlatProject('#4060C0'), layers), {
      size: { width: 40, height: 6000 },
    });
  const difference = compareImages(
    await renderLayers([ribs, blur]),
    await renderLayers([ribs]),
  );
  expect(difference.max).toBeLessThanOrEqual(2);
});
