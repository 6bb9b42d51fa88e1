import { convertRgbToLab65 } from 'culori';
import fc from 'fast-check';
import { getSquaredDistance } from '../../src/photo/lab';
import { convertImageToLab } from '../../src/photo/labPixels';
import { createImage } from '../support/images';

test("the Lab conversion agrees with culori's", () => {
  const byte = fc.integer({ min: 0, max: 255 });

  fc.assert(
    fc.property(byte, byte, byte, (r, g, b) => {
      const [actual] = convertImageToLab(createImage(1, 1, () => [r, g, b]));
      const expected = convertRgbToLab65({
        r: r / 255,
        g: g / 255,
        b: b / 255,
      });
      expect(Math.sqrt(getSquaredDistance(actual, expected))).toBeLessThan(
        0.01,
      );
    }),
    { seed: 1 },
  );
});
