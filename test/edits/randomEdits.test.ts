import { converter } from 'culori';
import fc from 'fast-check';
import * as v from 'valibot';
import { formatColorText } from '../../src/color/colorText';
import { getColorDistance } from '../../src/color/distance';
import { getHueDifference } from '../../src/color/oklch';
import { projectSchema } from '../../src/document/schema';
import { createCandidates } from '../../src/edits/candidates';
import { createRemix } from '../../src/edits/remix';
import { shufflePalette } from '../../src/edits/shuffle';
import { isPointLocked } from '../../src/edits/swatches';
import { createVariation } from '../../src/edits/variation';
import { createRandomSource } from '../../src/utils/random';
import { projectArbitrary, toCuloriColor } from '../support/colors';
import {
  createFlatProject,
  createPoints,
  createProject,
} from '../support/projects';

const getPointColors = project => project.points.map(point => point.color);
const getPositions = project => project.points.map(({ x, y }) => [x, y]);

/** Calls `assertResult(before, after)` for many projects and seeds. */
function checkEdit(edit, assertResult) {
  fc.assert(
    fc.property(projectArbitrary, fc.nat(), (project, seed) => {
      assertResult(project, edit(project, createRandomSource(seed)));
    }),
    { seed: 1 },
  );
}

describe.each([
  ['Shuffle palette', shufflePalette],
  ['Variation', createVariation],
  ['Remix', createRemix],
])('%s', (_name, edit) => {
  test('gives a valid project', () => {
    checkEdit(edit, (_before, after) =>
      expect(v.safeParse(projectSchema, after).issues).toBeUndefined(),
    );
  });

  test('keeps locked swatches', () => {
    const getLocked = ({ palette }) => palette.filter(swatch => swatch.locked);
    checkEdit(edit, (before, after) =>
      expect(getLocked(after)).toEqual(getLocked(before)),
    );
  });

  test('keeps the colours of the points of locked swatches', () => {
    checkEdit(edit, (before, after) => {
      const isLocked = (_color, index) =>
        isPointLocked(before.palette, before.points[index]);
      const unlockedColors = getPointColors(before).filter(
        (color, index) => !isLocked(color, index),
      );
      // With fewer, a remix moves the locked colours too.
      fc.pre(
        edit !== createRemix ||
          new Set(unlockedColors.map(formatColorText)).size > 1,
      );
      expect(getPointColors(after).filter(isLocked)).toEqual(
        getPointColors(before).filter(isLocked),
      );
    });
  });

  test('keeps a point that matches its swatch matching it', () => {
    const { points, palette } = edit(createProject(), createRandomSource(1));

    expect(getPointColors({ points })).toEqual(
      points.map(point => palette[point.swatchIndex]),
    );
  });
});

describe('Variation', () => {
  test('moves each coordinate by at most 0.08', () => {
    checkEdit(createVariation, (before, after) => {
      const start = getPositions(before).flat();
      const shifts = getPositions(after)
        .flat()
        .map((coordinate, index) => Math.abs(coordinate - start[index]));
      expect(Math.max(...shifts)).toBeLessThanOrEqual(0.08);
    });
  });

  test.each(['oklch', 'hsl'])('shifts each %s hue by at most 15°', mode => {
    const getHues = project =>
      [...project.palette, ...getPointColors(project)].map(color => {
        // HSL is defined on a colour's own channels, whatever its space.
        const space = mode === 'hsl' ? 'srgb' : color.space;
        return converter(mode)(toCuloriColor({ ...color, space })).h ?? 0;
      });
    checkEdit(createVariation, (before, after) => {
      const start = getHues(before);
      const shifts = getHues(after).map((hue, index) =>
        Math.abs(getHueDifference(start[index], hue)),
      );
      expect(Math.max(...shifts)).toBeLessThanOrEqual(15);
    });
  });

  test('changes every swatch of a colourful design', () => {
    const before = createProject();
    const after = createVariation(before, createRandomSource(1));

    after.palette.forEach((swatch, index) =>
      expect(swatch).not.toEqual(before.palette[index]),
    );
  });
});

describe('Remix', () => {
  test('keeps the set of colours', () => {
    const getColorSet = project =>
      getPointColors(project).map(formatColorText).sort();
    checkEdit(createRemix, (before, after) =>
      expect(getColorSet(after)).toEqual(getColorSet(before)),
    );
  });

  test('keeps the positions and the palette', () => {
    checkEdit(createRemix, (before, after) => {
      expect(getPositions(after)).toEqual(getPositions(before));
      expect(after.palette).toBe(before.palette);
    });
  });

  test('always moves the one colour that visibly differs', () => {
    const points = createPoints([
      [0, 0, '#FF0000'],
      [1, 0, '#0000FF'],
      [0, 1, '#0000FE'],
      [1, 1, '#0000FD'],
    ]);
    fc.assert(
      fc.property(fc.nat(), seed => {
        const after = createRemix(
          createProject({ points }),
          createRandomSource(seed),
        );
        expect(after.points[0].color).not.toEqual(points[0].color);
      }),
      { seed: 2 },
    );
  });

  test('returns a design of one colour unchanged', () => {
    const project = createFlatProject('#635BFF');

    expect(createRemix(project, createRandomSource(1))).toBe(project);
  });
});

describe('Shuffle palette, 100 times in a row', () => {
  const random = createRandomSource(1);
  let project = createProject();
  const palettes = Array.from({ length: 100 }, () => {
    project = shufflePalette(project, random);
    return project.palette;
  });

  test('changes the palette clearly each time', () => {
    palettes.slice(1).forEach((palette, previousIndex) => {
      const changes = palette.map((swatch, index) =>
        getColorDistance(swatch, palettes[previousIndex][index]),
      );
      expect(Math.max(...changes)).toBeGreaterThan(0.1);
    });
  });

  test('gives no olive or mustard swatch', () => {
    const muddyColors = palettes
      .flat()
      .map(swatch => converter('oklch')(toCuloriColor(swatch)))
      .filter(({ l, h }) => h > 70 && h < 130 && l < 0.8);

    expect(muddyColors).toEqual([]);
  });
});

describe('Explore', () => {
  test.each(['variation', 'remix', 'palette'])(
    'offers nine different %s candidates',
    kind => {
      const candidates = createCandidates(
        createProject(),
        kind,
        createRandomSource(1),
      );

      expect(
        new Set(candidates.map(({ points }) => JSON.stringify(points))).size,
      ).toBe(9);
    },
  );

  test.each([
    [0, 'palette'],
    [9, 'remix'],
    [9, 'layout'],
  ])(
    'offers %d %s candidates when every swatch is locked',
    (expectedCount, kind) => {
      const project = createProject();
      project.palette = project.palette.map(swatch => ({
        ...swatch,
        locked: true,
      }));

      expect(
        createCandidates(project, kind, createRandomSource(1)),
      ).toHaveLength(expectedCount);
    },
  );
});
