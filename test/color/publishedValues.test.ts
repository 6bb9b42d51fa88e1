import { readFileSync } from 'node:fs';
import path from 'node:path';
import { convertToOklab, convertToSpace } from '../../src/color/conversion';
import { convertToOklch } from '../../src/color/oklch';
import { convertImageToLab } from '../../src/photo/labPixels';
import { clamp } from '../../src/utils/math';
import { HAS_SAMPLES, SAMPLE_DIRECTORY } from '../support/colors';
import { createImage } from '../support/images';

const CONVERTERS = {
  srgb: color => convertToSpace(color, 'srgb'),
  'display-p3': color => convertToSpace(color, 'p3'),
  oklab: convertToOklab,
  oklch: convertToOklch,
  'lab-d65': ({ r, g, b }) =>
    convertImageToLab(createImage(1, 1, () => [r * 255, g * 255, b * 255]))[0],
};

(HAS_SAMPLES ? test : test.skip).each(Object.keys(CONVERTERS))(
  'conversions to %s match the published values',
  target => {
    const filePath = path.join(SAMPLE_DIRECTORY, 'colour-values.json');
    const rows = JSON.parse(readFileSync(filePath, 'utf8')).rows.filter(
      row => row.to === target,
    );
    expect(rows).not.toHaveLength(0);

    for (const { from, input, expected, tolerance } of rows) {
      const [r, g, b] = input;
      const space = from === 'srgb' ? 'srgb' : 'p3';
      const actual = Object.values(
        CONVERTERS[target]({ r, g, b, a: 1, space }),
      );
      // A trailing null is an undefined hue. Published RGB values are not clamped.
      expected
        .filter(value => value !== null)
        .map(value => (target === 'srgb' ? clamp(value, 0, 1) : value))
        .forEach((value, index) =>
          expect(Math.abs(actual[index] - value)).toBeLessThan(tolerance),
        );
    }
  },
);
