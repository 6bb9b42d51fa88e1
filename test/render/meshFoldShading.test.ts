import { createCurve, createRing } from '../support/folds';
import { createFlatProject } from '../support/projects';
import { renderDesign } from './support/cpuRenderer';
import { getPixelOklch } from './support/hues';
import { getPixel } from './support/pixels';

describe.each([
  [
    'curve',
    createCurve([
      [0, 0.5],
      [1, 0.5],
    ]),
  ],
  ['ring', createRing([0.5, 0.8], 0.3)],
])('a %s', (_name, fold) => {
  /** Returns the OKLCH colours just above and below the edge, on a flat design. */
  function sampleSides(hex, settings) {
    const design = createFlatProject(hex, {
      aspectRatio: '1:1',
      folds: [{ ...fold, ...settings }],
    });
    const column = renderDesign(design, {
      size: { width: 1000, height: 1000 },
      region: { x: 500, y: 480, width: 1, height: 40 },
    });
    return {
      above: getPixelOklch(getPixel(column, 0, 0)),
      below: getPixelOklch(getPixel(column, 0, 39)),
    };
  }

  it.each(['#FFE7C2', '#E8E4FA', '#DDF5EC', '#FFE4EA'])(
    'casts a shadow on pale %s with more chroma, in the same hue',
    hex => {
      const plain = sampleSides(hex, {}).above;
      const shaded = sampleSides(hex, { shadow: 1 }).above;

      expect(shaded.l).toBeLessThan(plain.l - 0.08);
      expect(shaded.c).toBeGreaterThan(1.5 * plain.c);
      expect(Math.abs(shaded.h - plain.h)).toBeLessThan(12);
    },
  );

  it.each(['#060818', '#140408', '#03181E'])(
    'glows on dark %s in its hue',
    hex => {
      const plain = sampleSides(hex, {}).below;
      const lit = sampleSides(hex, { light: 1 }).below;

      expect(lit.l).toBeGreaterThan(plain.l + 0.3);
      expect(lit.c).toBeGreaterThan(0.06);
      expect(Math.abs(lit.h - plain.h)).toBeLessThan(12);
    },
  );

  it('leaves its lit side unchanged by the shadow', () => {
    expect(sampleSides('#635BFF', { shadow: 1 }).below).toEqual(
      sampleSides('#635BFF', {}).below,
    );
  });

  it('swaps the shadow and the light when flipped', () => {
    const plain = sampleSides('#635BFF', {});
    const flipped = sampleSides('#635BFF', {
      shadow: 1,
      light: 1,
      flipped: true,
    });

    expect(flipped.above.l).toBeGreaterThan(plain.above.l + 0.05);
    expect(flipped.below.l).toBeLessThan(plain.below.l - 0.05);
  });
});
