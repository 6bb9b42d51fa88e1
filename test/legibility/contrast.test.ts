import { wcagContrast } from 'culori';
import fc from 'fast-check';
import {
  formatContrastRatio,
  getBetterTextColor,
  getWorstContrast,
  rateLegibility,
} from '../../src/legibility/contrast';

function createPixels(colors) {
  return Uint8Array.from(colors.flatMap(color => [...color, 255]));
}

test('the worst ratios agree with culori for any pixels', () => {
  const byte = fc.integer({ min: 0, max: 255 });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(byte, byte, byte), { minLength: 1 }),
      colors => {
        const getExpected = text =>
          Math.min(
            ...colors.map(color => wcagContrast(text, `rgb(${color.join()})`)),
          );
        expect(getWorstContrast(createPixels(colors))).toEqual({
          white: expect.closeTo(getExpected('white'), 4),
          black: expect.closeTo(getExpected('black'), 4),
        });
      },
    ),
    { seed: 8 },
  );
});

test.each([
  [[0, 0, 255], 'white'],
  [[255, 255, 0], 'black'],
])('on %j, %s text reads better', (color, expected) => {
  expect(getBetterTextColor(getWorstContrast(createPixels([color])))).toBe(
    expected,
  );
});

test.each([
  [4.5, 'anyText'],
  [4.49, 'largeText'],
  [3, 'largeText'],
  [2.99, 'insufficient'],
])('a ratio of %d is rated %s', (ratio, expected) => {
  expect(rateLegibility(ratio)).toBe(expected);
});

test('a ratio just under a threshold is not rounded up to it', () => {
  expect(formatContrastRatio(4.49)).toBe('4.4:1');
});

test('black on white is shown as 21.0:1', () => {
  const { black } = getWorstContrast(createPixels([[255, 255, 255]]));
  expect(formatContrastRatio(black)).toBe('21.0:1');
});
