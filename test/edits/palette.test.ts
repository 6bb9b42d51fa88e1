import { parseColorList } from '../../src/color/list/colorList';
import { convertToOklab } from '../../src/color/conversion';
import { formatHexColor, parseHexColor } from '../../src/color/hex';
import {
  addSwatch,
  removeSwatch,
  setSwatchColor,
  toggleSwatchLock,
} from '../../src/edits/palette';
import { findPasteError } from '../../src/edits/pasteError';
import { spreadColors } from '../../src/edits/spreadColors';
import { assignPointSwatch, getSwatchIndex } from '../../src/edits/swatches';
import {
  createFlatProject,
  createPoints,
  createProject,
} from '../support/projects';

const project = createProject({
  palette: ['#102060', '#D04030', '#F08040'].map(hex => parseHexColor(hex)),
  points: createPoints([
    [0, 0, '#102060'],
    [1, 0, '#D04030'],
    [0, 1, '#F08040'],
    [1, 1, '#203070'],
  ]),
});

const getPointHexCodes = ({ points }) =>
  points.map(point => formatHexColor(point.color));
const pasteText = (target, text) =>
  spreadColors(target, parseColorList(text).colors);

describe("a point's swatch", () => {
  test.each([undefined, 3])(
    'is the nearest when its index is %s',
    swatchIndex => {
      const point = { ...project.points[2], swatchIndex };

      expect(getSwatchIndex(project.palette, point)).toBe(2);
    },
  );

  test('gives the point its colour, but not its lock, when assigned', () => {
    const locked = toggleSwatchLock(project, 1);

    expect(assignPointSwatch(locked, 'point-0', 1).points[0]).toEqual({
      ...project.points[0],
      color: project.palette[1],
      swatchIndex: 1,
    });
  });
});

describe('editing a swatch', () => {
  const green = parseHexColor('#508060');

  test("keeps each point's offset from it", () => {
    const getOffset = ({ points, palette }) =>
      convertToOklab(points[3].color).l - convertToOklab(palette[0]).l;

    expect(getOffset(setSwatchColor(project, 0, green))).toBeCloseTo(
      getOffset(project),
      6,
    );
  });

  test('keeps its points when it takes the colour of another swatch', () => {
    const merged = setSwatchColor(project, 2, project.palette[1]);

    expect(getPointHexCodes(setSwatchColor(merged, 2, green))).toEqual([
      '#102060',
      '#D04030',
      '#508060',
      '#203070',
    ]);
  });

  test('keeps its lock', () => {
    const { palette } = setSwatchColor(toggleSwatchLock(project, 0), 0, green);

    expect(palette[0]).toEqual({ ...green, locked: true });
  });

  test('to the same colour returns the project itself', () => {
    expect(setSwatchColor(project, 0, parseHexColor('#102060'))).toBe(project);
  });
});

describe('adding swatches', () => {
  test('gives distinct colours up to the limit of 36', () => {
    const { palette } = Array.from({ length: 40 }).reduce(addSwatch, project);

    expect(new Set(palette.map(formatHexColor)).size).toBe(36);
  });

  test('leaves the points their colours', () => {
    expect(getPointHexCodes(addSwatch(project))).toEqual(
      getPointHexCodes(project),
    );
  });
});

describe('removing a swatch', () => {
  test('moves its points to the nearest remaining one', () => {
    const { points } = removeSwatch(project, 1);

    expect(points.map(point => point.swatchIndex)).toEqual([0, 1, 1, 0]);
    expect(formatHexColor(points[1].color)).toBe('#F08040');
  });

  test('does nothing to the last one', () => {
    const flat = createFlatProject('#635BFF');

    expect(removeSwatch(flat, 0)).toBe(flat);
  });
});

describe('pasting a list', () => {
  test('makes it the palette, in its order', () => {
    const { palette } = pasteText(project, '#FFE08A #635BFF');

    expect(palette.map(formatHexColor)).toEqual(['#FFE08A', '#635BFF']);
  });

  test('puts its exact colours on the points, dark on dark', () => {
    expect(getPointHexCodes(pasteText(project, '#FFE08A #635BFF'))).toEqual([
      '#635BFF',
      '#FFE08A',
      '#FFE08A',
      '#635BFF',
    ]);
  });

  test('adds points when colours outnumber them', () => {
    const hexCodes = [1, 2, 3, 4, 5, 6].map(digit => `#${digit}${digit}0000`);
    const pasted = pasteText(project, hexCodes.join());

    expect(getPointHexCodes(pasted).sort()).toEqual(hexCodes);
  });

  test('keeps a locked swatch, once, with its points', () => {
    const pasted = pasteText(toggleSwatchLock(project, 1), '#635BFF #D04030');

    expect(pasted.palette.map(formatHexColor)).toEqual(['#D04030', '#635BFF']);
    expect(pasted.points.map(point => point.swatchIndex)).toEqual([1, 0, 1, 1]);
  });

  test.each([
    [' ', 'Type or paste at least one colour'],
    ['#fff #12345', "Can't read “#12345”"],
    [
      '#1111Z1 #2222Z2 #3333Z3 #4444Z4',
      "Can't read “#1111Z1”, “#2222Z2”, “#3333Z3” and 1 more",
    ],
    ['v w x y z', 'There is no colour in this text'],
    [
      '#fff '.repeat(4001),
      'That is too long. Paste at most 20,000 characters.',
    ],
    [
      Array.from({ length: 37 }, (_, index) => `#FF00${index + 10}`).join(),
      'That makes 37 swatches. A palette holds at most 36.',
    ],
  ])('is refused with a reason (%#)', (text, expected) => {
    expect(findPasteError(project.palette, parseColorList(text))).toBe(
      expected,
    );
  });
});
