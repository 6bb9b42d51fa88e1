import { createArea } from '../render/support/areas';
import { createVividGrid, withLayers } from '../render/support/designs';
import { compareImages } from '../render/support/pixels';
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
