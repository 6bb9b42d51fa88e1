import { Skia } from '@shopify/react-native-skia';
import fc from 'fast-check';
import { EFFECT_TYPES } from '../../src/effects/registry';
import { getPresets } from '../../src/presets/catalog';
import { listDrawParts } from '../../src/render/drawParts';
import { createPainter } from '../../src/render/painter';
import { planFrame } from '../../src/render/planFrame';
import { getAxisDensity } from '../../src/render/texelGrid';
import { isSameData } from '../../src/utils/isSameData';
import { createRing } from '../support/folds';
import { layerArbitrary } from './support/arbitraries';
import { createArea } from './support/areas';
import { createCpuSurface, renderDesign } from './support/cpuRenderer';
import { createRequest, createVividGrid, withLayers } from './support/designs';
import { compareImages } from './support/pixels';

const GRID = createVividGrid(2);
const FULL_HD = { width: 1920, height: 1080 };
const TILE_8K = {
  size: { width: 7680, height: 7680 },
  region: { x: 1920, y: 1920, width: 1920, height: 1920 },
};

/** Returns the texels that are drawn on working surfaces, as a fraction of the frame's pixels. */
function measureStoredShare(layers) {
  const { draws } = planFrame(
    createRequest(withLayers(GRID, layers), { size: FULL_HD }),
  );
  const texelCount = draws
    .slice(0, -1)
    .reduce((count, { bounds }) => count + bounds.width * bounds.height, 0);
  return texelCount / (FULL_HD.width * FULL_HD.height);
}

afterEach(() => jest.restoreAllMocks());

describe('the plan of a frame', () => {
  it('merges layers that read one sample into the final draw', () => {
    const layers = ['glass', 'warp', 'vignette', 'grain'].map(type => ({
      type,
    }));
    expect(measureStoredShare(layers)).toBeLessThan(0.1);
  });

  it('has no full-size surface for a long directional blur of glass', () => {
    const blur = { type: 'blur', params: { style: 1, angle: 30 } };
    expect(measureStoredShare([{ type: 'glass' }, blur])).toBeLessThan(1);
  });

  it('supersamples a slight blur that glass compresses', () => {
    const design = withLayers(
      { ...GRID, folds: [createRing([0.5, 0.5], 0.25)] },
      [{ type: 'blur', params: { amount: 0.12 } }, { type: 'glass' }],
    );
    const { draws } = planFrame(
      createRequest(design, { size: { width: 1080, height: 1080 } }),
    );
    expect(draws.at(-1).inputs).toMatchObject([{ isSupersampled: true }]);
  });

  it('blurs only the surroundings of a small area', () => {
    const area = createArea('circle', { size: 0.1 });
    const blur = { type: 'blur', params: { amount: 0.1 }, area };
    expect(measureStoredShare([{ type: 'glass' }, blur])).toBeLessThan(0.25);
  });

  it('leaves a layer out of the shader of the pixels outside its area', () => {
    const design = withLayers(GRID, [
      { type: 'glass', area: createArea('half') },
    ]);
    const region = { x: 0, y: 0, width: 900, height: 1080 };
    const { draws } = planFrame(
      createRequest(design, { size: FULL_HD, region }),
    );
    const passes = listDrawParts(draws.at(-1)).flatMap(part => part.passes);
    expect(passes.some(pass => pass.isDisplacing)).toBe(false);
  });

  it('lowers the density of no preset for a tile at 7680', () => {
    for (const { id, projectTemplate } of getPresets()) {
      const { draws } = planFrame(createRequest(projectTemplate, TILE_8K));
      expect({ [id]: draws.map(({ grid }) => grid.density) }).toEqual({
        [id]: draws.map(({ passes }) => getAxisDensity(passes.at(-1))),
      });
    }
  });

  it('lowers the density of no three different default layers for a tile at 7680', () => {
    const layers = [
      ...EFFECT_TYPES.map(type => ({ type })),
      { type: 'blur', params: { style: 1, angle: 40 } },
    ];
    const design = { ...GRID, folds: [createRing([0.5, 0.8], 0.3)] };
    const stacks = layers.flatMap(first =>
      layers.flatMap(second => layers.map(third => [first, second, third])),
    );
    const isCapped = ({ grid, passes }) =>
      !isSameData(grid.density, getAxisDensity(passes.at(-1)));
    const cappedStacks = stacks
      .filter(stack => new Set(stack.map(({ type }) => type)).size === 3)
      .filter(stack =>
        planFrame(createRequest(withLayers(design, stack), TILE_8K)).draws.some(
          isCapped,
        ),
      );
    expect(
      cappedStacks.map(stack => stack.map(({ type }) => type).join()),
    ).toEqual([]);
  });
});

describe('a painter that has drawn a frame', () => {
  it('does not solve the mesh again for another view or layer', () => {
    const painter = createPainter(createCpuSurface);
    renderDesign(GRID, {}, painter);
    const mesh = painter.meshCache.mesh.result;
    renderDesign(
      withLayers(GRID, [{ type: 'grain' }]),
      { size: { width: 20, height: 20 } },
      painter,
    );
    expect(painter.meshCache.mesh.result).toBe(mesh);
  });

  it('does not compile the mesh again for a lower density or another layer', () => {
    const painter = createPainter(createCpuSurface);
    const design = { ...GRID, folds: [createRing([0.5, 0.8], 0.3)] };
    const renderCenter = (edge, layers) =>
      renderDesign(
        withLayers(design, layers),
        {
          size: { width: edge, height: edge },
          region: { x: edge / 2, y: 0, width: 1, height: edge },
        },
        painter,
      );
    renderCenter(1200, []);
    const compile = jest.spyOn(Skia.RuntimeEffect, 'Make');

    renderCenter(1200, [{ type: 'grain' }]);
    renderCenter(300, [{ type: 'grain' }]);
    renderCenter(100, [{ type: 'vignette' }]);
    const sources = compile.mock.calls.map(([source]) => source);
    expect(sources).not.toHaveLength(0);
    expect(sources.filter(source => source.includes('kernelX'))).toHaveLength(
      0,
    );
  });

  it('draws nothing below the edited layer', () => {
    const painter = createPainter(createCpuSurface);
    const renderGrain = amount => {
      const design = withLayers(GRID, [
        { type: 'blur' },
        { type: 'glass' },
        { type: 'grain', params: { amount } },
      ]);
      renderDesign(design, { editedLayerId: design.effects[2].id }, painter);
    };
    renderGrain(0.1);
    const makeShader = jest.spyOn(
      global.CanvasKit.RuntimeEffect.prototype,
      'makeShaderWithChildren',
    );

    renderGrain(0.2);
    expect(makeShader).toHaveBeenCalledTimes(1);
    const { passes } = painter.lastFrame.plan.draws.at(-1);
    expect(passes.some(pass => pass.isDisplacing)).toBe(false);
  });

  it('draws the next one as a new painter would, whichever layer changes', () => {
    const painter = createPainter(createCpuSurface);
    const size = { width: 16, height: 16 };
    const property = fc.property(
      fc.array(layerArbitrary, { minLength: 3, maxLength: 3 }),
      fc.array(fc.nat(2), { minLength: 3, maxLength: 3 }),
      (layers, editedIndexes) => {
        const design = withLayers(GRID, layers);
        const images = editedIndexes.map(index => {
          design.effects[index].opacity *= 0.8;
          return renderDesign(design, { size }, painter);
        });
        painter.lastFrame = null;
        expect(
          compareImages(images.at(-1), renderDesign(design, { size }, painter))
            .max,
        ).toBe(0);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 8 });
  });
});
