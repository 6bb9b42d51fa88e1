import fc from 'fast-check';
import { formatColorText } from '../../src/color/colorText';
import { parseColorList } from '../../src/color/list/colorList';

/** Returns the colours that were read, followed by any text that refuses the list. */
function readColors(text) {
  const { colors, unreadableTokens } = parseColorList(text);
  return [
    ...colors.map(formatColorText),
    ...unreadableTokens.map(token => `!${token}`),
  ].join(' ');
}

test.each([
  ['names before codes', 'Navy #0A2540\nCoral #FF6B6B'],
  ['names after codes', '#0A2540 (Navy)\n#FF6B6B (Coral)'],
  ['names and dashes', 'Navy - #0A2540\nCoral — FF6B6B'],
  ['names and tabs', 'Navy\t#0A2540\nCoral\t#FF6B6B'],
  ['names on their own lines', 'Navy\n#0A2540\n\nCoral\n#FF6B6B'],
  [
    'a title and names on their own lines',
    'Our brand\nNavy\n#0A2540\nCoral\n#FF6B6B',
  ],
  ['one name among other labels', 'Ink\n#0A2540\nCoral\n#FF6B6B'],
  ['a colour name as a heading', 'Blue\n#0A2540\n#FF6B6B'],
  ['names in CSV', 'name,hex\nNavy,#0A2540\nCoral,#FF6B6B'],
  [
    'names in a Markdown table',
    '| Name | Hex |\n|---|---|\n| Navy | `#0A2540` |\n| Coral | `#FF6B6B` |',
  ],
  [
    'JSON names',
    '[{"name":"Navy","hex":"#0A2540"},{"name":"Coral","hex":"#FF6B6B"}]',
  ],
  [
    'JSON names under another key',
    '[{"color":"Navy","hex":"#0A2540"},{"color":"Coral","hex":"#FF6B6B"}]',
  ],
  ['JSON keys', '{"navy":"#0A2540","coral":"#FF6B6B"}'],
  ['roles', 'Primary #0A2540\nAccent 500 #FF6B6B'],
  ['words of hex digits', 'Abacaf report\nfacade #0A2540\nBad face #FF6B6B'],
  ['a numbered list', '1. #0A2540\n2) #FF6B6B'],
  ['numbered labels', 'Colour #1: #0A2540\nColor (2): #FF6B6B'],
  ['a sentence', 'Use navy (#0A2540) for text, and coral, #FF6B6B, on white.'],
  ['a fenced block', '```css\n#0A2540\n#FF6B6B\n```'],
  ['line comments', '# Add these\n#0A2540 // was #000000\n#FF6B6B # red'],
  ['a block that is commented out', '/* #0A2540 */\n// #FF6B6B'],
  ['CR line ends', 'Navy #0A2540 // text\rCoral #FF6B6B\r'],
  [
    'design tokens',
    '{"brand":{"navy":{"$type":"color","$value":"#0A2540"},"coral":{"$type":"color","$value":"#FF6B6B"}},"gap":{"$value":"8px"}}',
  ],
  [
    'tokens with ids and dates',
    '{"id":"550e8400-e29b-41d4-a716-446655440000","version":123456,"date":"20270109","colors":["#0A2540","#FF6B6B"]}',
  ],
  ['a scale', "blue: { 100: '#0A2540', 200: '#FF6B6B' }"],
  ['a gradient', 'linear-gradient(#0A2540, #FF6B6B)'],
  [
    'gradient stops',
    'background: linear-gradient(135deg, rgb(10,37,64) 0%, #FF6B6B 100%);',
  ],
  ['two themes of one variable', ':root{--a:#0a2540} .dark{--a:#ff6b6b}'],
  [
    'a style sheet',
    '#add { color: #0A2540 !important; z-index: 999; border: 1px solid #FF6B6B; fill: hsl(var(--a)) }',
  ],
  ['integer literals', 'val Navy = Color(0xFF0A2540)\n0xFF6B6B'],
  [
    'Android resources',
    '<color name="navy">#FF0A2540</color>\n<color name="coral">#FF6B6B</color>',
  ],
  [
    'Swift initialisers',
    'Color(red: 0.039, green: 0.145, blue: 0.251)\nUIColor(red: 255/255, green: 107/255, blue: 107/255, alpha: 1)',
  ],
  [
    'SVG stops',
    '<stop offset="0" stop-color="#0A2540"/><stop offset="1" stop-color="#FF6B6B"/>',
  ],
  [
    'a brand guide',
    'Navy\nHEX #0A2540\nRGB 10, 37, 64\nCMYK 84, 42, 0, 75\n\nCoral\nHEX #FF6B6B\nRGB 255, 107, 107\nHSB 0, 58%, 100%',
  ],
  ['rows of channels', '10 37 64 Navy\n255 107 107 Coral'],
  ['numbered rows of channels', '1,Navy,10,37,64\n2,Coral,255,107,107'],
  ['lettered channels', 'R: 10 G: 37 B: 64\nR255 G107 B107'],
  [
    'a link with a query',
    'https://example.com/?colors=0a2540-ff6b6b&fonts=Inter',
  ],
  ['a repeated colour', '#0A2540 #FF6B6B #0a2540'],
])('reads exactly two colours from %s', (_name, text) => {
  expect(readColors(text)).toBe('#0A2540 #FF6B6B');
});

test.each([
  ['--a:#f4a261; --a:hsl(27,87%,67%)', '#F4A261'],
  ['hsl(27,87%,67%) #f4a261', '#F4A261'],
  ['#F4A261 #F4A462', '#F4A261 #F4A462'],
  ['--a: 0 100% 50%; --radius: 0.5rem', '#FF0000'],
  ['--a: 255 0 0; --b: #00F', '#FF0000 #0000FF'],
  ['0xFFD94F30', '#D94F30'],
  ['0x80D94F30', '#D94F3080'],
  ['#D94F30 50%', '#D94F30'],
  ['navy, coral', '#000080 #FF7F50'],
  ['Light blue\nHot pink', '#ADD8E6 #FF69B4'],
  ['red, #00F, gold', '#FF0000 #0000FF #FFD700'],
  ['fff 000', '#FFFFFF #000000'],
  ['--a: red; --b: #00F', '#FF0000 #0000FF'],
  ['linear-gradient(to right, red 10%, #00F)', '#FF0000 #0000FF'],
  ['hwb(0 0% 0%) oklab(1 0 0) lab(0 0 0)', '#FF0000 #FFFFFF #000000'],
  ['84, 42, 0, 75', ''],
  ['Navy,10.0,37.0,64.0', '#0A2540'],
  ['b,g,r,name\n64,37,10,Navy', ''],
])('reads %j as %j', (text, expected) => {
  expect(readColors(text)).toBe(expected);
});

test.each([
  ['Navy #0A2540\nCoral #FF6B6B', ['Navy', 'Coral']],
  ['#D94F30 50%', ['50%']],
  ['--a: 0 100% 50%; --radius: 0.5rem', ['--a', '--radius: 0.5rem']],
  ['#635BFF, blurple /* old #000000 */', ['blurple', 'old #000000']],
  ['#264653, #2A9D8F', []],
])('reports what it skips in %j', (text, expected) => {
  expect(parseColorList(text).skippedTexts).toEqual(expected);
});

test.each(['1.0E+01,37,64', '10,37,6.4E+01', 'RGB 1.0e-01 37 64'])(
  'reads no part of an exponent in %j as a channel',
  text => {
    expect(parseColorList(text).colors).toEqual([]);
  },
);

test('counts the codes that restate a colour', () => {
  expect(parseColorList('#f4a261 #F4A261 hsl(27,87%,67%)').repeatCount).toBe(2);
});

test('gives only finite channels for any text', () => {
  const fragment = fc.constantFrom(
    '#',
    'rgb(',
    'hsl(',
    ')',
    '0x',
    'ff',
    '12',
    '.',
    '%',
    ',',
    ' ',
    '\n',
    '--a:',
    'red:',
    'green:',
    'blue:',
    '/*',
    '*/',
    '1e999',
  );
  fc.assert(
    fc.property(
      fc.array(fragment, { maxLength: 40, size: 'max' }),
      fragments => {
        for (const { r, g, b, a } of parseColorList(fragments.join(''))
          .colors) {
          expect(r + g + b + a).toBeLessThanOrEqual(4);
        }
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
