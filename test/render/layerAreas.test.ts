import { parseHexColor } from '../../src/color/hex';
import { AREA_SHAPES } from '../../src/effects/layerArea';
import { EFFECT_TYPES } from '../../src/effects/registry';
import { createFlatProject } from '../support/projects';
import { createArea } from './support/areas';
import { renderDesign } from './support/cpuRenderer';
import { createVividGrid, withLayers } from './support/designs';
import {
  compareImages,
  cropImage,
  getChannel,
  getMaxMagnitude,
  getMean,
  getPixel,
  getSteps,
} from './support/pixels';

const SIZE = { width: 80, height: 80 };

/** A layer that turns its area black. */
function createShade(area) {
  return { type: 'vignette', params: { amount: 1 }, area };
}

function createMask(area, overrides) {
  return withLayers(createFlatProject('#FFFFFF', overrides), [
    createShade(area),
  ]);
}

function renderLine(design, size, region) {
  return getChannel(renderDesign(design, { size, region }), 0);
}

function renderRow(design, size, y) {
  return renderLine(design, size, { x: 0, y, width: size.width, height: 1 });
}

function renderColumn(design, size, x) {
  return renderLine(design, size, { x, y: 0, width: 1, height: size.height });
}

/** Returns the length in pixels that is black, counting grey pixels in proportion. */
function measureCoverage(levels) {
  return (1 - getMean(levels) / 255) * levels.length;
}

describe.each([
  ['half', { inside: [70, 5], outside: [30, 40] }],
  ['band', { inside: [25, 5], outside: [70, 40] }],
  ['circle', { inside: [25, 40], outside: [25, 20] }],
])('a %s', (shape, { inside, outside }) => {
  function readLevels(inverted) {
    const image = renderDesign(createMask(createArea(shape, { inverted })), {
      size: SIZE,
    });
    return [inside, outside].map(([x, y]) => getPixel(image, x, y)[0]);
  }

  it('confines the layer', () => {
    expect(readLevels(false)).toEqual([0, 255]);
  });

  it('swaps its sides when inverted', () => {
    expect(readLevels(true)).toEqual([255, 0]);
  });
});

describe.each(AREA_SHAPES)('the hard edge of a %s', shape => {
  const design = createMask(
    createArea(shape, { center: { x: 0.513, y: 0.5 }, angle: 7 }),
  );
  const renderMiddleRow = edge =>
    renderRow(design, { width: edge, height: edge }, (edge - 1) / 2);

  it.each([101, 7679])('is antialiased over 1 or 2 pixels at %i', edge => {
    const greyCount = renderMiddleRow(edge).filter(
      level => level > 0 && level < 255,
    ).length;
    const edgeCount = shape === 'half' ? 1 : 2;
    expect(greyCount).toBeGreaterThanOrEqual(edgeCount);
    expect(greyCount).toBeLessThanOrEqual(2 * edgeCount);
  });

  it('is at the same position in a thumbnail as at 8K', () => {
    expect(measureCoverage(renderMiddleRow(101)) / 101).toBeCloseTo(
      measureCoverage(renderMiddleRow(7679)) / 7679,
      2.5,
    );
  });

  it('is the same in a tile as in the whole frame', () => {
    const region = { x: 37, y: 21, width: 30, height: 30 };
    const whole = renderDesign(design, { size: SIZE });
    const tile = renderDesign(design, { size: SIZE, region });
    expect(
      compareImages(tile, cropImage(whole, region)).max,
    ).toBeLessThanOrEqual(1);
  });
});

describe.each(['stretch', 'cover', 'contain'])('under %s', fit => {
  it.each([
    { width: 421, height: 181 },
    { width: 181, height: 391 },
  ])('a circle is round at %j', size => {
    const mask = createMask(createArea('circle', { size: 0.15 }));
    const design = { ...mask, frame: { ...mask.frame, fit } };
    const width = measureCoverage(
      renderRow(design, size, (size.height - 1) / 2),
    );
    const height = measureCoverage(
      renderColumn(design, size, (size.width - 1) / 2),
    );
    expect(width / height).toBeCloseTo(1, 2);
  });
});

describe.each(EFFECT_TYPES)('%s in an area', type => {
  const renderStrip = (layers, x) =>
    renderDesign(withLayers(createVividGrid(2), layers), {
      size: SIZE,
      region: { x, y: 30, width: 20, height: 4 },
    });
  const layer = { type, area: createArea('half', { angle: 20, feather: 0.1 }) };

  it('changes nothing outside it', () => {
    expect(
      compareImages(renderStrip([layer], 10), renderStrip([], 10)).max,
    ).toBeLessThanOrEqual(1);
  });

  it('has its full strength inside it', () => {
    // An area replaces a Vignette's own falloff, so its reference has an area that covers everything.
    const area =
      type === 'vignette' ? createArea('circle', { size: 8 }) : undefined;
    expect(
      compareImages(renderStrip([layer], 60), renderStrip([{ type, area }], 60))
        .mean,
    ).toBeLessThan(1);
  });

  it.each(AREA_SHAPES)(
    'keeps a uniform alpha across the edge of a %s',
    shape => {
      const design = createFlatProject('#FF880080', {
        backgroundColor: parseHexColor('#00000000'),
      });
      const layers = [{ ...layer, area: createArea(shape) }];
      const alphas = getChannel(renderDesign(withLayers(design, layers)), 3);
      expect(new Set(alphas)).toEqual(new Set([128]));
    },
  );
});

describe('across a feather', () => {
  const size = { width: 200, height: 200 };
  const area = createArea('half', { feather: 0.5 });

  /** Returns the steepest step down column `x` of a horizontal edge from white to black. */
  function measureEdgeStep(layer, x) {
    const edge = createShade(createArea('half', { angle: 90 }));
    const design = withLayers(createFlatProject('#FFFFFF'), [
      edge,
      { ...layer, area },
    ]);
    return getMaxMagnitude(getSteps(renderColumn(design, size, x)));
  }

  it.each([{ style: 0 }, { style: 1, angle: 70 }])(
    'a blur with %j deepens, and leaves no sharp copy of an edge',
    params => {
      const steps = [50, 100, 190].map(x =>
        measureEdgeStep({ type: 'blur', params }, x),
      );
      // A cross-fade would keep half of the edge's 255 levels at x = 100.
      expect(steps[1]).toBeLessThan(25);
      expect(steps[0]).toBeGreaterThan(1.5 * steps[1]);
      expect(steps[1]).toBeGreaterThan(1.5 * steps[2]);
    },
  );

  it('a warp bends an edge without doubling it', () => {
    expect(
      measureEdgeStep({ type: 'warp', params: { amount: 0.2 } }, 100),
    ).toBeGreaterThan(130);
  });
});
