import { differenceCiede2000 } from 'culori';
import fc from 'fast-check';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createPoints, createProject } from './projects';

export const SAMPLE_DIRECTORY = path.join(__dirname, '../../../shared/samples');
export const HAS_SAMPLES = existsSync(SAMPLE_DIRECTORY);

export function toCuloriColor({ r, g, b, space }) {
  return { mode: space === 'p3' ? 'p3' : 'rgb', r, g, b };
}

/** Returns the largest ΔE2000 from a colour of either palette to the nearest of the other. */
export function getPaletteDifference(firstPalette, secondPalette) {
  const getDifference = differenceCiede2000();
  const getGaps = (colors, others) =>
    colors.map(color =>
      Math.min(
        ...others.map(other =>
          getDifference(toCuloriColor(color), toCuloriColor(other)),
        ),
      ),
    );
  return Math.max(
    ...getGaps(firstPalette, secondPalette),
    ...getGaps(secondPalette, firstPalette),
  );
}

const unitArbitrary = fc
  .integer({ min: 0, max: 255 })
  .map(value => value / 255);

export const colorArbitrary = fc.record({
  r: unitArbitrary,
  g: unitArbitrary,
  b: unitArbitrary,
  a: fc.oneof(fc.constant(1), unitArbitrary),
  space: fc.constantFrom('srgb', 'p3'),
});

/** Projects with some locked swatches, and points that are offset from them. */
export const projectArbitrary = fc
  .record({
    palette: fc.array(
      fc
        .tuple(colorArbitrary, fc.constantFrom(true, false, false))
        .map(([color, locked]) => ({ ...color, locked })),
      { minLength: 1, maxLength: 8 },
    ),
    points: fc
      .array(fc.tuple(unitArbitrary, unitArbitrary, colorArbitrary), {
        minLength: 4,
        maxLength: 36,
      })
      .map(createPoints),
  })
  .map(createProject);
