import fc from 'fast-check';
import * as v from 'valibot';
import { parseHexColor } from '../../src/color/hex';
import { projectSchema } from '../../src/document/schema';
import {
  createCounterpart,
  getCounterpartAppearance,
} from '../../src/edits/counterpart/createCounterpart';
import { toggleSwatchLock } from '../../src/edits/palette';
import { projectArbitrary } from '../support/colors';
import { createRing } from '../support/folds';
import {
  createFlatProject,
  createLayers,
  createPoints,
  createProject,
} from '../support/projects';
import { getHueError, getLightness, PRESET_PROJECTS } from '../support/shades';

describe("every preset's counterpart", () => {
  const pairs = PRESET_PROJECTS.map(project => [
    project,
    createCounterpart(project),
  ]);

  test('has the other appearance', () => {
    const unchangedNames = pairs
      .filter(
        ([before, after]) =>
          getCounterpartAppearance(before) === getCounterpartAppearance(after),
      )
      .map(([before]) => before.name);

    expect(unchangedNames).toEqual([]);
  });

  test("keeps each point's hue", () => {
    const hueErrors = pairs.flatMap(([before, after]) =>
      after.points.map((point, index) =>
        getHueError(point.color, before.points[index].color),
      ),
    );

    expect(Math.max(...hueErrors)).toBeLessThan(0.006);
  });

  test("keeps each point's position", () => {
    const getPositions = ({ points }) => points.map(({ x, y }) => [x, y]);

    for (const [before, after] of pairs) {
      expect(getPositions(after)).toEqual(getPositions(before));
    }
  });
});

test.each([
  ['#000000', 'light'],
  ['#0A2540', 'light'],
  ['#FFD6E0', 'dark'],
  ['#FFEE00', 'dark'],
  ['#FFFFFF', 'dark'],
])('flat %s becomes %s', (hex, expected) => {
  const { points } = createCounterpart(createFlatProject(hex));

  expect(getLightness(points[0].color) > 0.5 ? 'light' : 'dark').toBe(expected);
});

test('a point that is its swatch remains so', () => {
  const { points, palette } = createCounterpart(createProject());

  expect(points.map(point => point.color)).toEqual(
    points.map(point => palette[point.swatchIndex]),
  );
});

test('a locked swatch stays, while its points become its tints', () => {
  const locked = toggleSwatchLock(createFlatProject('#0A2540'), 0);

  const { palette, points } = createCounterpart(locked);

  expect(palette).toEqual(locked.palette);
  expect(getLightness(points[0].color)).toBeGreaterThan(0.9);
});

describe('the light counterpart of a dark design', () => {
  const light = createCounterpart(
    createFlatProject('#101020', {
      backgroundColor: parseHexColor('#00000080'),
      effects: createLayers([{ type: 'vignette' }]),
      folds: [createRing([0.5, 0.5], 0.3, { shadow: 1 })],
    }),
  );

  test('has a light vignette', () => {
    expect(light.effects[0].params.tone).toBe(1);
  });

  test('has softer shadows at its folds', () => {
    expect(light.folds[0].shadow).toBe(0.7);
  });

  test('has a light fill of the same opacity', () => {
    expect(getLightness(light.backgroundColor)).toBeGreaterThan(0.9);
    expect(light.backgroundColor.a).toBe(128 / 255);
  });
});

test('the counterpart of any design is a valid project', () => {
  fc.assert(
    fc.property(projectArbitrary, project => {
      expect(
        v.safeParse(projectSchema, createCounterpart(project)).issues,
      ).toBeUndefined();
    }),
    { seed: 1 },
  );
});

test('a small white orb on black is a dark design', () => {
  const project = createProject({
    points: createPoints([
      [0, 0, '#000'],
      [1, 1, '#000'],
      [0.45, 0.5, '#FFF'],
      [0.55, 0.5, '#FFF'],
    ]),
    folds: [createRing([0.5, 0.5], 0.15)],
  });

  expect(getCounterpartAppearance(project)).toBe('light');
});
