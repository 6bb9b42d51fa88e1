import { Skia } from '@shopify/react-native-skia';
import fc from 'fast-check';
import { parseHexColor } from '../../src/color/hex';
import {
  createPainter,
  disposePainter,
  paintFrame,
} from '../../src/render/painter';
import { planFrame } from '../../src/render/planFrame';
import { getSurfaceSize } from '../../src/render/surfaceBlocks';
import { createFlatProject } from '../support/projects';
import { layerArbitrary } from './support/arbitraries';
import {
  createCpuSurface,
  readSurface,
  renderDesign,
} from './support/cpuRenderer';
import { createRequest, createVividGrid, withLayers } from './support/designs';
import { compareImages, getPixel } from './support/pixels';

const LAYERED_DESIGN = withLayers(createVividGrid(3), [
  { type: 'glass' },
  { type: 'blur', opacity: 0.5 },
  { type: 'grain' },
]);

/** Returns the CanvasKit objects that `mock` returned and nothing has deleted. */
function listLiveResults({ mock }) {
  return mock.results
    .map(({ value }) => value.ref ?? value)
    .filter(object => !object.isDeleted());
}

afterEach(() => jest.restoreAllMocks());

describe('paintFrame', () => {
  it('replaces the pixels of the region and touches no others', () => {
    const surface = createCpuSurface(16, 16);
    surface.getCanvas().clear(Skia.Color('#00FF00'));
    const design = createFlatProject('#FF000080', {
      backgroundColor: parseHexColor('#00000000'),
    });
    const region = { x: 20, y: 20, width: 8, height: 8 };
    paintFrame(
      createPainter(createCpuSurface),
      surface.getCanvas(),
      createRequest(design, { region }),
    );

    const image = readSurface(surface);
    expect(getPixel(image, 7, 7)).toEqual([255, 0, 0, 128]);
    expect(getPixel(image, 8, 7)).toEqual([0, 255, 0, 255]);
    expect(getPixel(image, 7, 8)).toEqual([0, 255, 0, 255]);
  });

  it('draws correctly after a surface allocation has failed', () => {
    const createSurface = jest.fn(createCpuSurface);
    const painter = createPainter(createSurface);
    const expected = renderDesign(LAYERED_DESIGN, {}, painter);
    createSurface.mockImplementationOnce(() => {
      throw new Error('Surface allocation failed');
    });

    const size = { width: 300, height: 10 };
    expect(() => renderDesign(LAYERED_DESIGN, { size }, painter)).toThrow(
      'Surface allocation failed',
    );
    expect(
      compareImages(renderDesign(LAYERED_DESIGN, {}, painter), expected).max,
    ).toBe(0);
  });
});

describe('painter resources', () => {
  it('holds at most three surfaces across frames of many shapes', () => {
    const createSurface = jest.fn(createCpuSurface);
    const painter = createPainter(createSurface);
    for (const [width, height] of [
      [20, 20],
      [200, 8],
      [8, 200],
      [300, 6],
    ]) {
      renderDesign(LAYERED_DESIGN, { size: { width, height } }, painter);
    }
    expect(listLiveResults(createSurface)).toHaveLength(3);
  });

  it('allocates and compiles nothing when the size changes slightly', () => {
    const createSurface = jest.fn(createCpuSurface);
    const painter = createPainter(createSurface);
    renderDesign(LAYERED_DESIGN, {}, painter);
    createSurface.mockClear();
    const compile = jest.spyOn(Skia.RuntimeEffect, 'Make');

    renderDesign(LAYERED_DESIGN, { size: { width: 60, height: 40 } }, painter);
    expect(createSurface).not.toHaveBeenCalled();
    expect(compile).not.toHaveBeenCalled();
  });

  it.each([
    [
      'snapshot',
      () => jest.spyOn(global.CanvasKit.Surface.prototype, 'makeImageSnapshot'),
    ],
    [
      'image shader',
      () => jest.spyOn(global.CanvasKit.Image.prototype, 'makeShaderOptions'),
    ],
    [
      'runtime shader',
      () =>
        jest.spyOn(
          global.CanvasKit.RuntimeEffect.prototype,
          'makeShaderWithChildren',
        ),
    ],
    ['paint', () => jest.spyOn(Skia, 'Paint')],
  ])('disposes of every %s within the frame', (_name, spyOnFactory) => {
    const factory = spyOnFactory();
    renderDesign(LAYERED_DESIGN);
    expect(factory).toHaveBeenCalled();
    expect(listLiveResults(factory)).toHaveLength(0);
  });

  it('disposePainter frees every surface and program', () => {
    const createSurface = jest.fn(createCpuSurface);
    const compile = jest.spyOn(Skia.RuntimeEffect, 'Make');
    const painter = createPainter(createSurface);
    renderDesign(LAYERED_DESIGN, {}, painter);
    expect(listLiveResults(compile)).not.toHaveLength(0);

    disposePainter(painter);
    expect(listLiveResults(createSurface)).toHaveLength(0);
    expect(listLiveResults(compile)).toHaveLength(0);
  });

  it.each([
    ['a 4K video frame', { width: 3840, height: 2160 }, undefined],
    [
      'a tile of an 8K still',
      { width: 7680, height: 7680 },
      { x: 2048, y: 2048, width: 2048, height: 2048 },
    ],
    [
      'a tablet view at 8× zoom',
      { width: 20000, height: 11250 },
      { x: 9000, y: 4000, width: 2732, height: 2048 },
    ],
  ])('needs no surface over 4096 for %s', (_name, size, region) => {
    const property = fc.property(
      fc.array(layerArbitrary, { maxLength: 12, size: 'max' }),
      layers => {
        const design = withLayers(createVividGrid(3), layers);
        const edges = planFrame(
          createRequest(design, { size, region }),
        ).draws.flatMap(({ bounds }) => Object.values(getSurfaceSize(bounds)));
        expect(Math.max(...edges)).toBeLessThanOrEqual(4096);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});
