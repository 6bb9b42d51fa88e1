import fc from 'fast-check';
import * as v from 'valibot';
import { parseHexColor } from '../../src/color/hex';
import { getPointsInsideRing } from '../../src/composition/foldEdge';
import { projectSchema } from '../../src/document/schema';
import { toggleSwatchLock } from '../../src/edits/palette';
import { setPointColor } from '../../src/edits/pointColor';
import { recolorDesign } from '../../src/edits/recolor/recolorDesign';
import { shufflePalette } from '../../src/edits/shuffle';
import { createRandomSource } from '../../src/utils/random';
import { colorArbitrary, projectArbitrary } from '../support/colors';
import { createRing } from '../support/folds';
import {
  createFlatProject,
  createPoints,
  createProject,
} from '../support/projects';
import {
  getLightness,
  getMaxHueError,
  parseHexColors,
  PRESET_PROJECTS,
} from '../support/shades';
import haloJson from './fixtures/halo.json';
import orbitJson from './fixtures/orbit.json';

/** A thin bright rim on a near-black ground. */
const orbit = v.parse(projectSchema, orbitJson);
/** Pastel rings, each drawn with two look-alike swatches. */
const halo = v.parse(projectSchema, haloJson);
const BRAND = parseHexColors('#0A2540 #635BFF #FF80B5 #00D4FF');

const getGroundLightness = ({ points }) =>
  Math.max(
    ...points
      .filter((_, index) => orbit.points[index]?.swatchIndex === 0)
      .map(point => getLightness(point.color)),
  );

describe.each([
  ['one colour', '#635BFF'],
  ['two colours', '#FF5A1F #1B1F8A'],
  ['a pastel set', '#FFD6E0 #C1E7F5 #FFF1B8 #D5C6F7 #C8F0D4'],
  ['a dark brand', '#0B1F1A #14452F #C9A227'],
  ['greys', '#000000 #808080 #FFFFFF'],
  [
    'eight colours',
    '#001219 #005F73 #0A9396 #94D2BD #E9D8A6 #EE9B00 #CA6702 #AE2012',
  ],
])('recolouring with %s', (_name, hexCodes) => {
  const colors = parseHexColors(hexCodes);
  const presets = PRESET_PROJECTS.map(project =>
    recolorDesign(project, colors),
  );

  test('makes them the palette, in their order', () => {
    expect(recolorDesign(orbit, colors).palette).toEqual(colors);
  });

  test('puts each exactly on a point of every preset', () => {
    for (const { points } of presets) {
      expect(points.map(point => point.color)).toEqual(
        expect.arrayContaining(colors),
      );
    }
  });

  test('leaves no other hue in any preset', () => {
    expect(Math.max(...presets.map(getMaxHueError))).toBeLessThan(0.002);
  });

  test('keeps a dark ground dark', () => {
    expect(getGroundLightness(recolorDesign(orbit, colors))).toBeLessThan(0.38);
  });

  test('keeps a light ground light', () => {
    const paper = createProject({
      palette: parseHexColors('#FAF7F2 #E08080'),
      points: createPoints([
        [0, 0, '#FAF7F2'],
        [1, 0, '#FAF7F2'],
        [0, 1, '#FAF7F2'],
        [1, 1, '#E08080'],
      ]),
    });

    const { points } = recolorDesign(paper, colors);

    expect(getLightness(points[0].color)).toBeGreaterThan(0.85);
  });

  test('keeps one colour on the points that shared one', () => {
    const { points } = recolorDesign(halo, colors);
    const oldColors = halo.points.map(point => JSON.stringify(point.color));
    const colorPairs = oldColors.map(
      (color, index) => color + JSON.stringify(points[index].color),
    );

    expect(new Set(colorPairs).size).toBe(new Set(oldColors).size);
  });
});

describe('recolouring', () => {
  test.each([
    ['inner', [1, 2]],
    ['outer', [3, 4]],
  ])('gives the %s ring of a pastel design one swatch', (_name, oldIndices) => {
    const ringPoints = recolorDesign(halo, BRAND).points.filter((_, index) =>
      oldIndices.includes(halo.points[index]?.swatchIndex),
    );

    expect(new Set(ringPoints.map(point => point.swatchIndex)).size).toBe(1);
  });

  test("keeps the shading among a swatch's points", () => {
    const shaded = createProject({
      palette: parseHexColors('#4060C0 #F0C0A0'),
      points: createPoints([
        [0, 0, '#3050A8'],
        [1, 0, '#4060C0'],
        [0, 1, '#F0C0A0'],
        [1, 1, '#F0C0A0'],
      ]),
    });

    const { points } = recolorDesign(shaded, parseHexColors('#14452F #C9A227'));

    expect(
      getLightness(points[1].color) - getLightness(points[0].color),
    ).toBeGreaterThan(0.04);
  });

  test('moves no point', () => {
    const getPositions = ({ points }) =>
      points.map(({ id, x, y }) => [id, x, y]);

    expect(getPositions(recolorDesign(orbit, BRAND))).toEqual(
      getPositions(orbit),
    );
  });

  test('adds the same points each time that colours outnumber them', () => {
    const flat = createFlatProject('#808080');

    expect(recolorDesign(flat, BRAND).points).toHaveLength(7);
    expect(recolorDesign(flat, BRAND)).toEqual(recolorDesign(flat, BRAND));
  });

  test('adds points inside a ring rather than on the ground around it', () => {
    const orb = createProject({
      aspectRatio: '1:1',
      palette: parseHexColors('#060818 #FFB070'),
      points: createPoints([
        [0.1, 0.1, '#060818'],
        [0.9, 0.1, '#060818'],
        [0.5, 0.95, '#060818'],
        [0.5, 0.5, '#FFB070'],
      ]),
      folds: [createRing([0.5, 0.5], 0.35)],
    });

    const addedPoints = recolorDesign(orb, BRAND).points.slice(4);

    expect(getPointsInsideRing(orb.folds[0], addedPoints, 1)).toHaveLength(2);
  });

  test("leaves a locked swatch's points", () => {
    const { points, palette } = recolorDesign(
      toggleSwatchLock(orbit, 2),
      BRAND,
    );

    expect(points[5].color).toEqual(orbit.points[5].color);
    expect(palette[points[5].swatchIndex].locked).toBe(true);
  });

  test('brings a custom point onto the palette', () => {
    const custom = setPointColor(orbit, 'p6', parseHexColor('#00FF00'));

    expect(recolorDesign(custom, BRAND).points[5].custom).toBeUndefined();
  });

  test('carries a fill that matches the ground along with it', () => {
    const { backgroundColor, points } = recolorDesign(orbit, BRAND);

    expect(backgroundColor).toEqual(points[14].color);
  });

  test('leaves any other fill', () => {
    const project = createProject();

    expect(recolorDesign(project, BRAND).backgroundColor).toEqual(
      project.backgroundColor,
    );
  });

  test('gives a valid project for any design and colours', () => {
    const colorsArbitrary = fc.array(colorArbitrary, {
      maxLength: 40,
      size: 'max',
    });
    fc.assert(
      fc.property(projectArbitrary, colorsArbitrary, (project, colors) => {
        const result = v.safeParse(
          projectSchema,
          recolorDesign(project, colors),
        );
        expect(result.issues).toBeUndefined();
      }),
      { seed: 1 },
    );
  });
});

test('50 shuffles in a row keep a dark ground dark', () => {
  const random = createRandomSource(1);
  let project = orbit;
  const groundLightnesses = Array.from({ length: 50 }, () => {
    project = shufflePalette(project, random);
    return getGroundLightness(project);
  });

  expect(Math.max(...groundLightnesses)).toBeLessThan(0.25);
});
