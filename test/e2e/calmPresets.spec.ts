import { ASPECT_RATIO_VALUES } from '../../src/document/aspectRatio';
import { getCounterpartAppearance } from '../../src/edits/counterpart/createCounterpart';
import { getPresets } from '../../src/presets/catalog';
import { expect } from './support/fixtures';
import { test } from './support/renderFixture';

/** Encloses the left-aligned text of a slide and the centred text of a 16:9 web header. */
const WIDESCREEN_PLACEMENT = {
  artworkSize: { width: 160, height: 90 },
  textRect: { x: 12, y: 21, width: 106, height: 48 },
};

/** Encloses the centred text of a web header whose width over height is `aspect`. */
function getWebPlacement(aspect) {
  const width = 100 * Math.max(1, aspect / 1.3);
  const height = width / aspect;
  return {
    artworkSize: { width, height },
    textRect: { x: width / 2 - 32, y: height / 2 - 18, width: 64, height: 34 },
  };
}

const calmPresets = getPresets().filter(({ tags }) => tags?.includes('calm'));

for (const { name, projectTemplate } of calmPresets) {
  test(`${name} keeps slide and web text at 4.5:1 across its loop`, async ({
    measureContrast,
  }) => {
    const { motion, aspectRatio } = projectTemplate;
    const design = { ...projectTemplate, motion: { ...motion, enabled: true } };
    const textColor =
      getCounterpartAppearance(design) === 'light' ? 'white' : 'black';
    const webPlacement = getWebPlacement(ASPECT_RATIO_VALUES[aspectRatio]);

    for (const placement of [WIDESCREEN_PLACEMENT, webPlacement]) {
      const contrast = await measureContrast(design, placement);
      expect(contrast[textColor]).toBeGreaterThanOrEqual(4.5);
    }
  });
}
