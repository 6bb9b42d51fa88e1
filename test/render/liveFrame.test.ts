import { Skia } from '@shopify/react-native-skia';
import { getPresets } from '../../src/presets/catalog';
import { createPainter, disposePainter } from '../../src/render/painter';
import { paintLiveFrame } from '../../src/render/paintLiveFrame';
import { planFrame } from '../../src/render/planFrame';
import { createRing } from '../support/folds';
import {
  createCpuSurface,
  readSurface,
  renderDesign,
} from './support/cpuRenderer';
import { createRequest, createVividGrid } from './support/designs';
import { compareImages } from './support/pixels';

const SHADED = { shadow: 0.8, light: 0.8 };
const GRID = createVividGrid(2, { aspectRatio: '1:1' });

let painter;
let timer;
let finishDraws;

/** The rings cross when `secondY` is between 0.35 and 0.65, and are apart above that. */
function createRings(secondY) {
  const folds = [
    createRing([0.4, 0.3], 0.2, SHADED),
    createRing([0.4, secondY], 0.15, SHADED),
  ];
  return { ...GRID, folds };
}

/** One column of a square frame, since the CPU rasteriser is slow. */
function getMiddleColumn(edge) {
  return {
    size: { width: edge, height: edge },
    region: { x: edge / 2, y: 0, width: 1, height: edge },
  };
}

function paintDesign(design, overrides) {
  const request = createRequest(design, overrides);
  const { width, height } = request.region ?? request.size;
  const surface = createCpuSurface(width, height);
  paintLiveFrame(
    painter,
    { canvas: surface.getCanvas(), finishDraws },
    request,
    timer,
  );
  const image = readSurface(surface);
  surface.dispose();
  return image;
}

/** Returns the sources of the shaders that `paint` compiles. */
function listCompiledSources(paint) {
  const compile = jest.spyOn(Skia.RuntimeEffect, 'Make');
  paint();
  return compile.mock.calls.map(([source]) => source);
}

function countMeshCompilations(paint) {
  return listCompiledSources(paint).filter(source => source.includes('kernelX'))
    .length;
}

beforeEach(() => {
  painter = createPainter(createCpuSurface);
  timer = { isEnabled: () => false, recordTime: jest.fn() };
  finishDraws = jest.fn();
});

afterEach(() => {
  disposePainter(painter);
  jest.restoreAllMocks();
});

it('a frame does not wait for the GPU while the timer is disabled', () => {
  paintDesign(GRID);
  expect(finishDraws).not.toHaveBeenCalled();
});

describe('with the timer enabled', () => {
  beforeEach(() => {
    timer.isEnabled = () => true;
    paintDesign(GRID);
  });

  it('a frame that compiles a shader records no time', () => {
    expect(timer.recordTime).not.toHaveBeenCalled();
  });

  it("a frame records the wait for its own draws, and not for an earlier frame's", () => {
    const getTime = jest.spyOn(Date, 'now').mockReturnValue(0);
    finishDraws
      .mockImplementationOnce(() => getTime.mockReturnValue(500))
      .mockImplementationOnce(() => getTime.mockReturnValue(570));
    paintDesign(GRID);
    expect(timer.recordTime.mock.calls).toEqual([[70]]);
  });

  it('an unchanged frame runs all of its draws', () => {
    const makeShader = jest.spyOn(
      global.CanvasKit.RuntimeEffect.prototype,
      'makeShaderWithChildren',
    );
    paintDesign(GRID);
    expect(makeShader).toHaveBeenCalledTimes(2);
  });
});

describe('when a fold first crosses another', () => {
  const column = getMiddleColumn(1200);
  const paintCrossing = isDragged =>
    paintDesign(createRings(0.58), { ...column, isDragged });

  beforeEach(() => void paintDesign(createRings(0.8), column));

  it('a dragged frame does not compile the mesh', () => {
    expect(countMeshCompilations(() => paintCrossing(true))).toBe(0);
  });

  it('the frame at rest compiles it', () => {
    expect(countMeshCompilations(() => paintCrossing(false))).toBe(1);
  });

  it('both show the same picture', () => {
    expect(
      compareImages(paintCrossing(true), paintCrossing(false)).max,
    ).toBeLessThanOrEqual(3);
  });

  it('a later drag uses the atlas again', () => {
    paintCrossing(true);
    paintCrossing(false);
    painter.atlasCache.entry = null;
    paintDesign(createRings(0.57), { ...column, isDragged: true });
    expect(painter.atlasCache.entry).not.toBeNull();
  });
});

describe('a draft', () => {
  const size = { width: 120, height: 120 };
  const draftScale = 0.175;

  it('has about that fraction of the texels of the small mesh', () => {
    const countTexels = overrides => {
      const { bounds } = planFrame(createRequest(createRings(0.8), overrides))
        .draws[0];
      return bounds.width * bounds.height;
    };
    const fullCount = countTexels({ size: { width: 686, height: 686 } });
    expect(countTexels({ size, draftScale }) / fullCount).toBeCloseTo(
      draftScale,
      1,
    );
  });

  it('keeps the sharp edges of a frame of its size', () => {
    const difference = compareImages(
      renderDesign(createRings(0.58), { size, draftScale }),
      renderDesign(createRings(0.58), { size }),
    );
    expect(difference.mean).toBeLessThan(1);
    expect(difference.max).toBeLessThanOrEqual(16);
  });

  it.each(['aura', 'sea-glass', 'borealis', 'lagoon', 'arcade'])(
    'of %s compiles no shader but a copy',
    id => {
      const design = getPresets().find(
        preset => preset.id === id,
      ).projectTemplate;
      paintDesign(design, getMiddleColumn(720));
      const sources = listCompiledSources(() =>
        [540, 360, 270, 180, 100].forEach(edge =>
          paintDesign(design, {
            ...getMiddleColumn(edge),
            draftScale: edge / 720,
            isDragged: true,
          }),
        ),
      );
      expect(
        sources.filter(source => source.includes('getColor')),
      ).toHaveLength(0);
    },
  );
});
