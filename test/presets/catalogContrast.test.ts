import { ASPECT_RATIO_VALUES } from '../../src/document/aspectRatio';
import { getBetterTextColor, TEXT_COLORS } from '../../src/legibility/contrast';
import { measureLoopContrast } from '../../src/legibility/measureLoopContrast';
import { getPresets } from '../../src/presets/catalog';
import { renderDesign } from '../render/support/cpuRenderer';

const MIN_CONTRAST_RATIO = 4.5;
const MEASUREMENT_TIMEOUT_MS = 240_000;

/** Encloses the left-aligned text of a slide and the centred text of a 16:9 web header. */
const WIDESCREEN_PLACEMENT = {
  artworkSize: { width: 160, height: 90 },
  textRect: { x: 12, y: 21, width: 106, height: 48 },
};

const cpuRenderer = {
  renderPixels: async ({ design, ...request }) => renderDesign(design, request),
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

async function measurePreset({ name, projectTemplate }) {
  const design = {
    ...projectTemplate,
    motion: { ...projectTemplate.motion, enabled: true },
  };
  const webPlacement = getWebPlacement(ASPECT_RATIO_VALUES[design.aspectRatio]);
  const widescreen = await measureLoopContrast(
    cpuRenderer,
    design,
    WIDESCREEN_PLACEMENT,
  );
  const web = await measureLoopContrast(cpuRenderer, design, webPlacement);
  const textColor = getBetterTextColor(widescreen);
  return {
    name,
    textColor,
    ratio: Math.min(widescreen[textColor], web[textColor]),
  };
}

describe('the presets tagged calm', () => {
  const measurements = [];

  beforeAll(async () => {
    for (const preset of getPresets().filter(({ tags }) =>
      tags?.includes('calm'),
    )) {
      measurements.push(await measurePreset(preset));
    }
  }, MEASUREMENT_TIMEOUT_MS);

  test('keep slide and web text at 4.5:1 across the loop', () => {
    expect(
      measurements.filter(({ ratio }) => ratio < MIN_CONTRAST_RATIO),
    ).toEqual([]);
  });

  test.each(TEXT_COLORS)(
    'include at least eight for %s text',
    expectedColor => {
      const matches = measurements.filter(
        ({ textColor }) => textColor === expectedColor,
      );
      expect(matches.length).toBeGreaterThanOrEqual(8);
    },
  );
});
