import fc from 'fast-check';
import { parseColorList } from '../../src/color/list/colorList';
import { formatColorText } from '../../src/color/colorText';
import { parseHexColor } from '../../src/color/hex';
import {
  formatPaletteAsCss,
  formatPaletteAsHex,
} from '../../src/color/paletteText';
import { colorArbitrary } from '../support/colors';

const P3_RED = parseHexColor('#FF0000', 'p3');

test.each([
  ['commas', '#264653,#2a9d8f, #E9C46A,'],
  ['spaces', ' 264653  2a9d8f\te9c46a '],
  ['dashes', '264653-2a9d8f – e9c46a'],
  ['lines', '#264653\r\n\r\n#2a9d8f\r\n#e9c46a\r\n'],
  ['bullets', '- #264653\n* #2a9d8f\n• #e9c46a'],
  ['semicolons', '#264653; #2a9d8f; #e9c46a;'],
  ['no separators', '#264653#2a9d8f#e9c46a'],
  ['quotes', `["#264653", '#2a9d8f', “#e9c46a”]`],
  ['labels', 'Deep sea: #264653\nTeal: #2a9d8f\nSand: #e9c46a'],
  ['a JSON object', '{"a": "#264653", "b": "#2a9d8f", "c": "#e9c46a"}'],
  ['CSS functions', 'rgb(38, 70, 83), rgb (42 157 143)-rgba(233,196,106,1)'],
  ['a URL with dashes', 'https://example.com/palette/264653-2a9d8f-e9c46a?a=1'],
  ['a URL without them', 'example.com/palette/2646532a9d8fe9c46a/'],
  ['Sass variables', '/* Brand */ $a: #264653;\n$b: #2a9d8f;\n$c: #e9c46a;'],
  ['invisible characters', '\u200E#264653\u200B, #2a9\u00ADd8f, \u2060#e9c46a'],
  ['full-width forms', '＃２６４６５３，＃２ａ９ｄ８ｆ，＃Ｅ９Ｃ４６Ａ'],
  ['plain codes beside a variable', '#264653; --brand: #2a9d8f; #e9c46a'],
  ['bare codes before a label', '264653 2a9d8f accent: e9c46a'],
])('reads a list with %s', (_name, text) => {
  expect(parseColorList(text)).toMatchObject({
    colors: ['#264653', '#2A9D8F', '#E9C46A'].map(hex => parseHexColor(hex)),
    unreadableTokens: [],
  });
});

test('reports each malformed colour as it was typed', () => {
  const { unreadableTokens } = parseColorList(
    '#fff, #12345, RGB(1, 2) #635BFG',
  );

  expect(unreadableTokens).toEqual(['#12345', 'RGB(1, 2)', '#635BFG']);
});

test('does not mistake bare RGB channels for short hex codes', () => {
  expect(parseColorList('255, 128, 100').colors).toEqual([
    parseHexColor('#FF8064'),
  ]);
});

test('copied hex converts Display P3 to sRGB and keeps opacity', () => {
  const palette = [parseHexColor('#635BFF80'), parseHexColor('#3D889C', 'p3')];

  expect(formatPaletteAsHex(palette)).toMatch(/^#635BFF80, #0[5-7]8A9F$/);
});

test('copied CSS declares sRGB fallbacks, then P3 values where supported', () => {
  expect(formatPaletteAsCss([{ ...P3_RED, a: 0.5 }])).toBe(`:root {
  --color-1: #FF000080;
}

@supports (color: color(display-p3 0 0 0)) {
  :root {
    --color-1: color(display-p3 1 0 0 / 0.5);
  }
}
`);
});

test('copied CSS pastes back as the same sRGB colours', () => {
  const srgbColor = colorArbitrary.map(color => ({ ...color, space: 'srgb' }));
  fc.assert(
    fc.property(
      fc.uniqueArray(srgbColor, { minLength: 1, selector: formatColorText }),
      palette => {
        expect(parseColorList(formatPaletteAsCss(palette)).colors).toEqual(
          palette,
        );
      },
    ),
    { seed: 1 },
  );
});

test('copied CSS pastes back a wide-gamut colour instead of its fallback', () => {
  const { colors } = parseColorList(formatPaletteAsCss([P3_RED]));

  expect(colors.map(formatColorText)).toEqual(['P3 #FF0000']);
});
