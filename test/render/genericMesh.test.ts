import { getPresets } from '../../src/presets/catalog';
import { createPainter } from '../../src/render/painter';
import { planFrame } from '../../src/render/planFrame';
import { countUniformVectors } from '../../src/render/uniformCount';
import { createCurve, createRing } from '../support/folds';
import { createCpuSurface, renderDesign } from './support/cpuRenderer';
import { createRequest, createVividGrid, withLayers } from './support/designs';
import { compareImages } from './support/pixels';

const SHADING = { shadow: 0.6, light: 0.6 };
const RING = createRing([0.3, 0.5], 0.2, SHADING);
const CURVE = createCurve(
  [
    [0, 0.3],
    [0.5, 0.5],
    [1, 0.6],
  ],
  SHADING,
);

/** The centre, where the folds meet, of a frame that has strips but no atlas. */
const CROP = {
  size: { width: 400, height: 400 },
  region: { x: 176, y: 176, width: 48, height: 48 },
};

function createFoldedGrid(gridSize, folds) {
  return createVividGrid(gridSize, { aspectRatio: '1:1', folds });
}

describe('a frame that is drawn once', () => {
  test.each([
    ['no fold', createFoldedGrid(2, [])],
    ['a curve', createFoldedGrid(2, [CURVE])],
    ['a ring', createFoldedGrid(2, [RING])],
    ['16 points and both shapes', createFoldedGrid(4, [CURVE, RING])],
    ['a layer', withLayers(createFoldedGrid(3, [CURVE]), [{ type: 'grain' }])],
  ])('has the picture of any other frame, with %s', (_description, design) => {
    const { max } = compareImages(
      renderDesign(design, { ...CROP, isDrawnOnce: true }),
      renderDesign(design, CROP),
    );
    expect(max).toBeLessThanOrEqual(2);
  });

  test('compiles one mesh shader for different points, folds and layers', () => {
    const painter = createPainter(createCpuSurface);
    [
      createFoldedGrid(2, [CURVE]),
      createFoldedGrid(3, [RING, CURVE]),
      withLayers(createFoldedGrid(2, [RING]), [{ type: 'vignette' }]),
    ].forEach(design =>
      renderDesign(design, { ...CROP, isDrawnOnce: true }, painter),
    );
    const meshKeys = [...painter.programs.keys()].filter(key =>
      key.includes('getMeshColor'),
    );
    expect(meshKeys.length).toBe(1);
  });

  test('needs at most four mesh shaders for the whole catalogue', () => {
    const sources = getPresets().map(({ projectTemplate }) => {
      const request = createRequest(projectTemplate, { isDrawnOnce: true });
      return planFrame(request).draws[0].passes[0].source;
    });
    expect(new Set(sources).size).toBeLessThanOrEqual(4);
  });

  test("keeps the largest mesh within OpenGL ES 3's uniform vectors", () => {
    const design = createFoldedGrid(6, Array(6).fill(CURVE));
    const { draws } = planFrame(createRequest(design, { isDrawnOnce: true }));
    expect(countUniformVectors(draws[0].passes[0])).toBeLessThanOrEqual(216);
  });
});
