import fc from 'fast-check';
import * as v from 'valibot';
import { getFoldDistance } from '../../src/composition/foldEdge';
import { getCompositionAspect } from '../../src/composition/framing';
import { projectSchema } from '../../src/document/schema';
import { createCandidates } from '../../src/edits/candidates';
import { displacePoints } from '../../src/edits/displacement';
import { createRandomSource } from '../../src/utils/random';
import { renderDesign } from '../render/support/cpuRenderer';
import { projectArbitrary } from '../support/colors';
import { createCurve, createRing } from '../support/folds';
import {
  createFlatProject,
  createLayers,
  createProject,
} from '../support/projects';

const folded = createProject({
  folds: [
    createCurve([
      [0, 0.8],
      [0.5, 0.7],
      [1, 0.82],
    ]),
    createRing([0.5, 0.45], 0.15),
  ],
});

const createPages = (project, kind) =>
  [1, 2, 3, 4, 5].flatMap(seed =>
    createCandidates(project, kind, createRandomSource(seed)),
  );

const getSides = project =>
  project.points.map(point =>
    project.folds.map(fold =>
      Math.sign(getFoldDistance(fold, point, getCompositionAspect(project))),
    ),
  );

test('a fold moves with the points around it', () => {
  const { folds } = displacePoints(
    folded,
    folded.points.map(() => ({ x: 0.05, y: -0.04 })),
  );

  expect(folds[0].handles[1]).toEqual({
    x: expect.closeTo(0.55),
    y: expect.closeTo(0.66),
  });
  expect(folds[1].center).toEqual({
    x: expect.closeTo(0.55),
    y: expect.closeTo(0.41),
  });
});

describe.each(['variation', 'layout'])('in a %s', kind => {
  const createGlassProject = (fold, area) =>
    createProject({
      folds: [fold],
      effects: createLayers([
        { type: 'glass', area: { feather: 0, inverted: false, ...area } },
      ]),
    });

  test('a Circle area stays on its ring', () => {
    const ring = createRing([0.5, 0.45], 0.15);
    const area = { shape: 'circle', center: ring.center, angle: 0, size: 0.15 };

    for (const { folds, effects } of createPages(
      createGlassProject(ring, area),
      kind,
    )) {
      expect(effects[0].area.center).toEqual(folds[0].center);
    }
  });

  test('a curve stays on the edge of a Half area', () => {
    const curve = createCurve([
      [0.3, 0],
      [0.3, 1],
    ]);
    const area = {
      shape: 'half',
      center: { x: 0.3, y: 0.5 },
      angle: 0,
      size: 0.25,
    };

    for (const { folds } of createPages(
      createGlassProject(curve, area),
      kind,
    )) {
      expect(folds).toEqual([curve]);
    }
  });
});

test('every variation moves the folds', () => {
  for (const { folds } of createPages(folded, 'variation')) {
    expect(folds).not.toEqual(folded.folds);
  }
});

test.each(['variation', 'layout'])('no point crosses a fold in a %s', kind => {
  for (const candidate of createPages(folded, kind)) {
    expect(getSides(candidate)).toEqual(getSides(folded));
  }
});

describe('layouts', () => {
  test('keep every colour exactly', () => {
    const getColors = ({ palette, points, backgroundColor }) => [
      palette,
      points.map(point => point.color),
      backgroundColor,
    ];

    for (const layout of createPages(folded, 'layout')) {
      expect(getColors(layout)).toEqual(getColors(folded));
    }
  });

  test('look clearly different from the design and from each other', () => {
    const pictures = [
      folded,
      ...createCandidates(folded, 'layout', createRandomSource(1)),
    ].map(
      design => renderDesign(design, { size: { width: 8, height: 10 } }).pixels,
    );
    const getMeanDifference = (first, second) =>
      first.reduce(
        (total, level, index) => total + Math.abs(level - second[index]),
        0,
      ) /
      (8 * 10 * 3);

    const differences = pictures.flatMap((picture, index) =>
      pictures.slice(0, index).map(other => getMeanDifference(picture, other)),
    );

    expect(Math.min(...differences)).toBeGreaterThan(15);
  });

  test('do not zoom in further when one is made from another', () => {
    const random = createRandomSource(1);
    const { frame } = Array.from({ length: 10 }).reduce(
      project => createCandidates(project, 'layout', random)[0],
      folded,
    );

    expect(frame.scale).toBeLessThanOrEqual(2.1);
  });

  test('are valid projects for any design', () => {
    fc.assert(
      fc.property(projectArbitrary, project => {
        for (const layout of createCandidates(
          project,
          'layout',
          createRandomSource(1),
        )) {
          expect(v.safeParse(projectSchema, layout).issues).toBeUndefined();
        }
      }),
      { seed: 1, numRuns: 20, examples: [[createFlatProject('#635BFF')]] },
    );
  });
});
