import { renderDesign } from '../render/support/cpuRenderer';
import { withLayers } from '../render/support/designs';
import { compareImages } from '../render/support/pixels';
import { createAnimatedProject } from '../support/motion';

const DURATION_SEC = 7;
const FRAME_SEC = 1 / 60;
const STRIP = {
  size: { width: 400, height: 400 },
  region: { x: 0, y: 180, width: 400, height: 3 },
};

const SLIDING_LAYERS = {
  'Noise warp': { type: 'warp' },
  'Fluted glass': { type: 'glass', params: { style: 0 } },
  'Rippled glass': { type: 'glass', params: { style: 1 } },
  'Frosted glass': { type: 'glass', params: { style: 2, size: 1 } },
  Halftone: { type: 'grain', params: { style: 2, size: 0.8 } },
};
const STEPPING_LAYERS = {
  Film: { type: 'grain', params: { style: 0, size: 1 } },
  Stipple: { type: 'grain', params: { style: 1, size: 1 } },
  Dither: { type: 'grain', params: { style: 3, size: 0.6 } },
};

function renderLayer(layer, timeSec, motion = {}) {
  const design = createAnimatedProject({
    durationSec: DURATION_SEC,
    ...motion,
  });
  return renderDesign(withLayers(design, [{ animated: true, ...layer }]), {
    ...STRIP,
    timeSec,
  });
}

/** Returns the mean difference that `animated` makes to a frame. */
function measureAnimation(layer, timeSec, motion) {
  return compareImages(
    renderLayer(layer, timeSec, motion),
    renderLayer({ ...layer, animated: false }, timeSec, motion),
  ).mean;
}

describe.each(Object.entries({ ...SLIDING_LAYERS, ...STEPPING_LAYERS }))(
  'animated %s',
  (_, layer) => {
    it('is at rest in frame 0', () => {
      expect(measureAnimation(layer, 0)).toBeLessThan(0.01);
    });

    it('moves during the loop', () => {
      expect(measureAnimation(layer, 0.55)).toBeGreaterThan(1);
    });

    it.each([{ enabled: false }, { intensity: 0, colorShift: 1 }])(
      'is still with motion %j',
      motion => {
        expect(measureAnimation(layer, 0.55, motion)).toBe(0);
      },
    );
  },
);

describe.each(Object.entries(SLIDING_LAYERS))('animated %s', (_, layer) => {
  it('crosses the seam at an even speed', () => {
    const [last, first, second] = [DURATION_SEC - FRAME_SEC, 0, FRAME_SEC].map(
      timeSec => renderLayer(layer, timeSec),
    );
    const ratio =
      compareImages(last, first).mean / compareImages(first, second).mean;
    expect(Math.abs(ratio - 1)).toBeLessThan(0.2);
  });

  it('is slower at a lower intensity', () => {
    expect(measureAnimation(layer, 0.05, { intensity: 20 })).toBeLessThan(
      0.6 * measureAnimation(layer, 0.05, { intensity: 100 }),
    );
  });
});

it.each(Object.entries(STEPPING_LAYERS))(
  'animated %s holds each step for longer at a lower intensity',
  (name, layer) => {
    const timeSec = name === 'Film' ? 0.06 : 0.15;
    expect(measureAnimation(layer, timeSec, { intensity: 10 })).toBeLessThan(
      0.01,
    );
    expect(
      measureAnimation(layer, timeSec, { intensity: 100 }),
    ).toBeGreaterThan(1);
  },
);
