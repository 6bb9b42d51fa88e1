import { clampChroma, formatHex } from 'culori';
import fc from 'fast-check';
import { createRandomSource } from '../../src/utils/random';
import { createCurve, createRing } from '../support/folds';
import { renderDesign } from './support/cpuRenderer';
import { createDesign } from './support/designs';
import { getForeignHueShare, getHueSpan, getPixelOklch } from './support/hues';
import { getPixel } from './support/pixels';
import { readStoredDesign } from './support/storedDesigns';

const MAX_FOREIGN_SHARE = 0.0005;

function measureForeignShare(design, timeSec = 0) {
  const span = getHueSpan(design.points.map(({ color }) => color));
  const motion = { ...design.motion, enabled: true, intensity: 100 };
  const image = renderDesign(
    { ...design, motion },
    { timeSec, size: { width: 64, height: 64 } },
  );
  return getForeignHueShare(image, span);
}

/** Returns a mesh of 2–5 colours of any lightness and chroma, within 150° of hue. */
function createRandomMesh(seed) {
  const getRandom = createRandomSource(seed);
  const startHue = 360 * getRandom();
  const hueSpan = 150 * getRandom();
  const palette = Array.from({ length: 2 + 4 * getRandom() }, (_, index) =>
    formatHex(
      clampChroma(
        {
          mode: 'oklch',
          l: 0.2 + 0.75 * getRandom(),
          c: 0.03 + 0.3 * getRandom(),
          h: startHue + hueSpan * (index < 2 ? index : getRandom()),
        },
        'oklch',
      ),
    ),
  );
  return createDesign(
    Array.from({ length: 5 + 16 * getRandom() }, (_, index) => [
      getRandom(),
      getRandom(),
      palette[index % palette.length],
    ]),
    { flow: getRandom(), flowSeed: seed, softness: getRandom() },
  );
}

describe.each(['brand-1', 'brand-2', 'brand-3'])('%s', name => {
  const design = readStoredDesign(`brand/${name}`);

  it.each([0, 1.3, 3.1])('has only its own hues at %d s', timeSec => {
    expect(measureForeignShare(design, timeSec)).toBeLessThan(
      MAX_FOREIGN_SHARE,
    );
  });

  it('has only its own hues under shaded folds', () => {
    const settings = { shadow: 1, light: 1, fade: 0.6 };
    const folds = [
      createCurve(
        [
          [0, 0.7],
          [1, 0.4],
        ],
        settings,
      ),
      createRing([0.6, 0.4], 0.3, settings),
    ];
    expect(measureForeignShare({ ...design, folds })).toBeLessThan(
      MAX_FOREIGN_SHARE,
    );
  });
});

it('a random mesh has only its own hues, at rest and in motion', () => {
  const property = fc.property(
    fc.nat(9999),
    fc.constantFrom(0, 1.3),
    (seed, timeSec) => {
      expect(measureForeignShare(createRandomMesh(seed), timeSec)).toBeLessThan(
        MAX_FOREIGN_SHARE,
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 60, endOnFailure: true });
});

it('navy beside pink does not overshoot to green when the hues go all round the wheel', () => {
  const design = createDesign(
    [
      [0, 0.5, '#0A2540'],
      [0.55, 0.5, '#0A2540'],
      [0.7, 0.5, '#FF80B5'],
      [1, 0, '#FFC400'],
      [1, 1, '#2A9D8F'],
    ],
    { softness: 1 },
  );
  const row = renderDesign(design, { size: { width: 100, height: 1 } });
  const hues = Array.from(
    { length: 55 },
    (_, x) => getPixelOklch(getPixel(row, x, 0)).h,
  );

  expect(Math.min(...hues)).toBeGreaterThan(225);
});
