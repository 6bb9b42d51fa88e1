import fc from 'fast-check';
import { formatColorText, parseColorText } from '../../src/color/colorText';
import { convertToOklch } from '../../src/color/oklch';
import { colorArbitrary } from '../support/colors';

test.each([
  ['#635BFF', '#635BFF'],
  ['635bff', '#635BFF'],
  ['#abc', '#AABBCC'],
  ['#635BFF80', '#635BFF80'],
  ['  # 635BFF ', '#635BFF'],
  ['"#635BFF";', '#635BFF'],
  ['“#635BFF”,', '#635BFF'],
  ['#635BFF.', '#635BFF'],
  ['\u200E#635BFF\u200B', '#635BFF'],
  ['＃６３５ＢＦＦ', '#635BFF'],
  ['rgb(99, 91, 255)', '#635BFF'],
  [' RGB ( 99 , 91 , 255 ) ', '#635BFF'],
  ['rgba(99,91,255,0.5)', '#635BFF80'],
  ['rgb(99 91 255 / 50%)', '#635BFF80'],
  ['rgb(300 -5 none)', '#FF0000'],
  ['hsl(120, 100%, 25%)', '#008000'],
  ['hsl(0.5turn 100% 50%)', '#00FFFF'],
  ['oklch(62.8% 0.2577 29.23)', '#FF0000'],
  ['oklch(0.452 0.3132 264.05)', '#0000FF'],
  ['color(display-p3 1 0 0)', 'P3 #FF0000'],
  ['color( display-p3  0 1 0 / 0.5 )', 'P3 #00FF0080'],
  ['rebeccapurple', '#663399'],
])('reads %j as %s', (text, expected) => {
  expect(formatColorText(parseColorText(text))).toBe(expected);
});

test.each([
  '',
  '#12345',
  '#GGGGGG',
  'blurple',
  'constructor',
  'rgb(1, 2)',
  'rgb(1px 2 3)',
  'color(',
  'oklch(0.5 0.1 1e999)',
])('rejects %j', text => {
  expect(parseColorText(text)).toBeNull();
});

test('an OKLCH colour outside sRGB becomes Display P3 with its lightness and hue', () => {
  const color = parseColorText('oklch(0.7 0.39 150)');

  expect(color.space).toBe('p3');
  expect(convertToOklch(color).lightness).toBeCloseTo(0.7, 2);
  expect(convertToOklch(color).hue).toBeCloseTo(150, 0);
});

test('formatted text reads back as the same colour', () => {
  fc.assert(
    fc.property(colorArbitrary, color => {
      expect(parseColorText(formatColorText(color))).toEqual(color);
    }),
    { seed: 1 },
  );
});

test.each([
  ['#635BFF', 0.4],
  ['rgb(99 91 255)', 0.4],
  ['#635BFFFF', 1],
  ['rgb(99 91 255 / 0.2)', 0.2],
])(
  'with a default opacity of 0.4, %s has an opacity of %d',
  (text, expected) => {
    expect(parseColorText(text, 0.4).a).toBe(expected);
  },
);
