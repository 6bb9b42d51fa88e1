import { converter } from 'culori';
import fc from 'fast-check';
import {
  convertFromOklab,
  convertToOklab,
  convertToSpace,
} from '../../src/color/conversion';

const channel = fc.double({ min: 0, max: 1, noNaN: true });
const color = fc.record({
  r: channel,
  g: channel,
  b: channel,
  a: channel,
  space: fc.constantFrom('srgb', 'p3'),
});

test('OKLab values agree with culori', () => {
  fc.assert(
    fc.property(color, input => {
      const mode = input.space === 'p3' ? 'p3' : 'rgb';
      const expected = converter('oklab')({
        mode,
        r: input.r,
        g: input.g,
        b: input.b,
      });
      const actual = convertToOklab(input);
      for (const key of ['l', 'a', 'b']) {
        expect(actual[key]).toBeCloseTo(expected[key], 5);
      }
    }),
    { seed: 1 },
  );
});

test('a colour survives a round trip through OKLab', () => {
  fc.assert(
    fc.property(color, input => {
      const actual = convertFromOklab(convertToOklab(input), input.space);
      for (const key of ['r', 'g', 'b', 'a']) {
        expect(actual[key]).toBeCloseTo(input[key], 6);
      }
    }),
    { seed: 2 },
  );
});

test('sRGB red is (234, 51, 35) in Display P3', () => {
  const { r, g, b } = convertToSpace(
    { r: 1, g: 0, b: 0, a: 1, space: 'srgb' },
    'p3',
  );
  expect([r, g, b].map(value => Math.round(value * 255))).toEqual([
    234, 51, 35,
  ]);
});
