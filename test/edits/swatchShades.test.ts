import fc from 'fast-check';
import { parseHexColor } from '../../src/color/hex';
import { resampleGrid } from '../../src/edits/meshGrid';
import { removeSwatch, setSwatchColor } from '../../src/edits/palette';
import {
  findShownSwatchIndex,
  setPointColor,
} from '../../src/edits/pointColor';
import { assignPointSwatch, recolorSwatches } from '../../src/edits/swatches';
import { matchSwatch } from '../../src/edits/swatchMatch';
import { createVariation } from '../../src/edits/variation';
import { createRandomSource } from '../../src/utils/random';
import { colorArbitrary } from '../support/colors';
import { createProject } from '../support/projects';
import {
  getHueError,
  getLightness,
  getMaxHueError,
  parseHexColors,
} from '../support/shades';

const project = createProject();

test.each(['#0A2540 #635BFF #00D4FF', '#000000 #808080 #FFFFFF'])(
  'every point of a 4×4 grid stays in the hue of its swatch with %s',
  hexCodes => {
    const threeSwatches = [6, 5, 4, 3].reduce(
      removeSwatch,
      resampleGrid(project, 4, 4),
    );

    const edited = recolorSwatches(threeSwatches, parseHexColors(hexCodes));

    expect(getMaxHueError(edited)).toBeLessThan(0.002);
  },
);

test('tints and shades stay in the hue of their swatch through 30 variations', () => {
  const random = createRandomSource(1);

  const varied = Array.from({ length: 30 }).reduce(
    current => createVariation(current, random),
    resampleGrid(project, 4, 4),
  );

  expect(getMaxHueError(varied)).toBeLessThan(0.005);
});

describe('a sampled colour', () => {
  const checkMatch = assertMatch =>
    fc.assert(
      fc.property(colorArbitrary, color => {
        assertMatch(color, matchSwatch(project.palette, color));
      }),
      { seed: 1 },
    );

  test("takes its swatch's hue", () => {
    checkMatch((_sample, { color, swatchIndex }) =>
      expect(getHueError(color, project.palette[swatchIndex])).toBeLessThan(
        0.002,
      ),
    );
  });

  test('keeps its lightness', () => {
    checkMatch((sample, { color }) =>
      expect(Math.abs(getLightness(color) - getLightness(sample))).toBeLessThan(
        0.021,
      ),
    );
  });

  test('becomes the swatch itself when it is one level off', () => {
    expect(matchSwatch(project.palette, parseHexColor('#5C2BD8'))).toEqual({
      color: project.palette[1],
      swatchIndex: 1,
    });
  });
});

describe('a point with a custom colour', () => {
  const pointId = project.points[0].id;
  const nearNavy = parseHexColor('#241464');
  const edited = setPointColor(project, pointId, nearNavy);
  const getShownIndex = ({ palette, points }) =>
    findShownSwatchIndex(palette, points[0]);

  test('shows no swatch, however close one is', () => {
    expect(getShownIndex(edited)).toBeUndefined();
  });

  test('keeps it when the nearest swatch is edited', () => {
    const { points } = setSwatchColor(edited, 0, parseHexColor('#00AA00'));

    expect(points[0].color).toEqual(nearNavy);
  });

  test('keeps it when the nearest swatch is removed', () => {
    expect(removeSwatch(edited, 0).points[0].color).toEqual(nearNavy);
  });

  test('shows a swatch again once it is given one', () => {
    expect(getShownIndex(assignPointSwatch(edited, pointId, 4))).toBe(4);
  });

  test("joins a swatch when it is given that swatch's exact colour", () => {
    expect(
      getShownIndex(setPointColor(edited, pointId, project.palette[4])),
    ).toBe(4);
  });

  test('shows no swatch in a document that does not flag it', () => {
    const point = { ...project.points[0], color: parseHexColor('#00C853') };

    expect(findShownSwatchIndex(project.palette, point)).toBeUndefined();
  });
});
