import { parseHexColor } from '../../src/color/hex';
import { convertToOklch } from '../../src/color/oklch';
import { getColorFamily } from '../../src/presets/colorFamilies';
import { parseColorTerm } from '../../src/presets/colorTerms';

const parseOklch = hex => convertToOklch(parseHexColor(hex));

describe('getColorFamily', () => {
  // Names and values are CSS named colours.
  test.each([
    ['red', '#FF0000', 'red'],
    ['crimson', '#DC143C', 'red'],
    ['maroon', '#800000', 'red'],
    ['coral', '#FF7F50', 'orange'],
    ['orange', '#FFA500', 'orange'],
    ['gold', '#FFD700', 'yellow'],
    ['yellow', '#FFFF00', 'yellow'],
    ['green', '#008000', 'green'],
    ['springgreen', '#00FF7F', 'green'],
    ['teal', '#008080', 'teal'],
    ['cyan', '#00FFFF', 'teal'],
    ['skyblue', '#87CEEB', 'blue'],
    ['navy', '#000080', 'blue'],
    ['rebeccapurple', '#663399', 'purple'],
    ['purple', '#800080', 'purple'],
    ['hotpink', '#FF69B4', 'pink'],
    ['lightpink', '#FFB6C1', 'pink'],
    ['saddlebrown', '#8B4513', 'brown'],
    ['beige', '#F5F5DC', 'beige'],
    ['white', '#FFFFFF', 'white'],
    ['gray', '#808080', 'gray'],
    ['black', '#000000', 'black'],
  ])('puts %s (%s) in the %s family', (_name, hex, expectedFamily) => {
    expect(getColorFamily(parseOklch(hex))).toBe(expectedFamily);
  });
});

describe('parseColorTerm', () => {
  const CSS_COLORS = {
    navy: '#000080',
    midnightblue: '#191970',
    blue: '#0000FF',
    royalblue: '#4169E1',
    lightblue: '#ADD8E6',
    skyblue: '#87CEEB',
    cyan: '#00FFFF',
    teal: '#008080',
    darkgreen: '#006400',
    lime: '#00FF00',
    olive: '#808000',
    gold: '#FFD700',
    peachpuff: '#FFDAB9',
    coral: '#FF7F50',
    crimson: '#DC143C',
    maroon: '#800000',
    hotpink: '#FF69B4',
    lightpink: '#FFB6C1',
    magenta: '#FF00FF',
    indigo: '#4B0082',
    lavender: '#E6E6FA',
    ivory: '#FFFFF0',
    silver: '#C0C0C0',
    black: '#000000',
  };

  test.each([
    ['navy', ['navy', 'midnightblue']],
    ['royalblue', ['blue', 'royalblue']],
    ['lightblue', ['lightblue', 'skyblue']],
    ['aqua', ['cyan']],
    ['darkgreen', ['darkgreen']],
    ['lime', ['lime']],
    ['olive', ['olive']],
    ['gold', ['gold']],
    ['peach', ['peachpuff']],
    ['coral', ['coral']],
    ['crimson', ['crimson']],
    ['burgundy', ['maroon']],
    ['hotpink', ['hotpink', 'magenta']],
    ['pastelpinks', ['lightpink']],
    ['magenta', ['hotpink', 'magenta']],
    ['indigo', ['midnightblue', 'indigo']],
    ['lavender', ['lavender']],
    ['cream', ['ivory']],
    ['silver', ['silver']],
    ['#4169e0', ['royalblue']],
  ])('"%s" matches only %j', (term, expectedNames) => {
    const predicate = parseColorTerm(term);
    expect(
      Object.keys(CSS_COLORS).filter(name =>
        predicate(parseOklch(CSS_COLORS[name])),
      ),
    ).toEqual(expectedNames);
  });

  test.each(['light', 'facade', 'constructor', '#12'])(
    '"%s" is not a colour',
    term => {
      expect(parseColorTerm(term)).toBeUndefined();
    },
  );
});
