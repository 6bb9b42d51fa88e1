import fc from 'fast-check';
import { parseHexColor } from '../../src/color/hex';
import { createFlow } from '../../src/render/mesh/flow';
import { getKernelWeights } from '../../src/render/mesh/kernels';
import { createMeshGeometry } from '../../src/render/mesh/meshGeometry';
import { createMeshScene } from '../../src/render/mesh/meshScene';
import { createPointLayout } from '../../src/render/mesh/pointLayout';
import { solveCoefficients } from '../../src/render/mesh/solveCoefficients';
import { solveMesh } from '../../src/render/mesh/solveMesh';
import { sumBy } from '../../src/utils/aggregate';
import { createCurve, createRing } from '../support/folds';
import { createVividGrid } from './support/designs';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };

const fractionArbitrary = fc.nat(8).map(step => step / 8);
const pointArbitrary = fc.record({
  x: fractionArbitrary,
  y: fractionArbitrary,
  influence: fc.constantFrom(0.1, 1, 2),
  l: fractionArbitrary,
});
const COUNT_LIMITS = { minLength: 2, maxLength: 36, size: 'max' };

function solvePoints(points, softness) {
  const layout = createPointLayout(points, createFlow(0.5, 1));
  const { kernels, factorRows } = createMeshGeometry(layout, [], softness);
  const colors = points.map(({ l }) => ({ l, a: 0.1, b: 0, alpha: 1 }));
  const coefficients = solveCoefficients(factorRows, colors);
  return { layout, kernels, factorRows, coefficients };
}

it('the full blend is within 0.1 levels of the colour of each separate point', () => {
  const pointsArbitrary = fc.uniqueArray(pointArbitrary, {
    ...COUNT_LIMITS,
    selector: ({ x, y }) => `${x} ${y}`,
  });
  fc.assert(
    fc.property(pointsArbitrary, fractionArbitrary, (points, softness) => {
      const { layout, kernels, coefficients } = solvePoints(points, softness);
      const errors = layout.squaredDistances.map((row, rowIndex) => {
        const { weights, weightSum } = getKernelWeights(
          kernels,
          row,
          row.map(() => 1),
        );
        const terms = coefficients.map(({ l }, index) => l * weights[index]);
        const mean = sumBy(terms, Number) / weightSum;
        return Math.abs(mean - points[rowIndex].l);
      });
      expect(Math.max(...errors)).toBeLessThan(0.1 / 255);
    }),
    PROPERTY_OPTIONS,
  );
});

it('repeated colours give the blend of colours that differ slightly', () => {
  const scene = createMeshScene(createVividGrid(4));
  const points = scene.points.map((point, index) => ({
    ...point,
    color: { ...point.color, g: point.color.g + 1e-9 * index },
  }));
  const listBlendValues = ({ uniforms }) => [
    ...uniforms.arcBias,
    ...uniforms.hueLimits,
    ...uniforms.solvedL,
  ];
  expect(listBlendValues(solveMesh(scene, 'srgb'))).toEqual(
    listBlendValues(solveMesh({ ...scene, points }, 'srgb')).map(value =>
      expect.closeTo(value, 5),
    ),
  );
});

describe('with points that may coincide', () => {
  const solvedArbitrary = fc
    .tuple(fc.array(pointArbitrary, COUNT_LIMITS), fractionArbitrary)
    .map(([points, softness]) => solvePoints(points, softness));

  it('a channel that all points share is solved exactly', () => {
    fc.assert(
      fc.property(solvedArbitrary, ({ coefficients }) =>
        coefficients.every(({ a }) => Math.abs(a - 0.1) < 1e-12),
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('no pivot is near zero', () => {
    fc.assert(
      fc.property(solvedArbitrary, ({ factorRows }) =>
        factorRows.every(row => row.diagonal > 0.05 * row.weightSum),
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('a solve with a cache', () => {
  const curve = createCurve([
    [0, 0.2],
    [1, 0.4],
  ]);
  const scene = createMeshScene(
    createVividGrid(3, { folds: [curve, createRing([0.5, 0.5], 0.3)] }),
  );
  const editPoint =
    changes =>
    ({ points }) => ({ points: points.with(1, { ...points[1], ...changes }) });
  const editFold =
    changes =>
    ({ folds }) => ({ folds: folds.with(0, { ...folds[0], ...changes }) });
  const movePoint = editPoint({ x: 0.1, y: 0.6 });
  const recolorPoint = editPoint({ color: parseHexColor('#123456') });
  const softenFold = editFold({ sharpness: 0.1 });

  it('equals a solve without one after any series of edits', () => {
    const editArbitrary = fc.constantFrom(
      movePoint,
      recolorPoint,
      softenFold,
      editPoint({ x: 0.9 }),
      editPoint({ influence: 0.3 }),
      editPoint({ color: parseHexColor('#FF000010') }),
      editPoint({ color: { r: 0, g: 1, b: 0, a: 1, space: 'p3' } }),
      ({ points }) => ({ points: points.slice(-4) }),
      ({ folds }) => ({ folds: folds.toReversed() }),
      ({ folds }) => ({ folds: folds.slice(-1) }),
      () => ({ backgroundColor: parseHexColor('#00000000') }),
      () => ({ flow: 1 }),
      () => ({ flowSeed: 77 }),
      () => ({ softness: 0 }),
      () => ({ aspect: 3 }),
      () => scene,
    );
    fc.assert(
      fc.property(fc.array(editArbitrary), edits => {
        const cache = {};
        let edited = scene;
        let mesh = solveMesh(edited, 'p3', cache);
        for (const getChanges of edits) {
          edited = { ...edited, ...getChanges(edited) };
          mesh = solveMesh(edited, 'p3', cache);
        }
        expect(mesh).toEqual({ ...solveMesh(edited, 'p3'), cache });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ['colors', 'a point moves', movePoint],
    ['geometry', 'a colour changes', recolorPoint],
    ['layout', 'a fold changes', softenFold],
  ])('keeps its %s step when %s', (stepName, _change, getChanges) => {
    const cache = {};
    solveMesh(scene, 'srgb', cache);
    const { result } = cache[stepName];
    solveMesh({ ...scene, ...getChanges(scene) }, 'srgb', cache);
    expect(cache[stepName].result).toBe(result);
  });
});
