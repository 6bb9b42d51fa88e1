import fc from 'fast-check';
import { parseHexColor } from '../../src/color/hex';
import { renderDesign } from './support/cpuRenderer';
import { createDesign, createRamp, createVividGrid } from './support/designs';
import { getPixelOklch } from './support/hues';
import {
  compareImages,
  createFlatImage,
  getChannel,
  getColumnMeans,
  getMaxMagnitude,
  getMean,
  getSteps,
} from './support/pixels';

/** Returns the OKLCH colours across the middle of a 100 px wide render, averaged over the dither's period. */
function getMiddleRow(design) {
  const image = renderDesign(design, {
    size: { width: 100, height: 6500 },
    region: { x: 0, y: 3218, width: 100, height: 65 },
  });
  const channels = [0, 1, 2].map(channel => getColumnMeans(image, channel));
  return Array.from({ length: image.width }, (_, x) =>
    getPixelOklch(channels.map(means => means[x])),
  );
}

function replacePoint(design, pointIndex, changes) {
  const points = design.points.map((point, index) =>
    index === pointIndex ? { ...point, ...changes } : point,
  );
  return { ...design, points };
}

describe.each([
  ['blue and yellow', '#0000FF', '#FFFF00'],
  ['red and cyan', '#FF0000', '#00FFFF'],
  ['magenta and green', '#FF00FF', '#00FF00'],
  ['azure and orange', '#0066FF', '#FF9900'],
])('the blend of %s', (_name, leftHex, rightHex) => {
  it('has no grey trough', () => {
    const chromas = getMiddleRow(createRamp(leftHex, rightHex)).map(
      ({ c }) => c,
    );
    expect(Math.min(...chromas)).toBeGreaterThan(0.08);
  });

  it('has no crease in lightness', () => {
    const lightnesses = getMiddleRow(createRamp(leftHex, rightHex)).map(
      ({ l }) => l,
    );
    expect(getMaxMagnitude(getSteps(getSteps(lightnesses)))).toBeLessThan(
      0.007,
    );
  });
});

describe('the pixel under a handle', () => {
  const EDGE = 1080;
  const percent = fc.integer({ min: 0, max: 100 }).map(value => value / 100);
  const level = fc.oneof(fc.nat(255), fc.constantFrom(0, 255));
  const handle = fc.record({
    x: fc.nat(EDGE - 1),
    y: fc.nat(EDGE - 1),
    levels: fc.tuple(level, level, level),
    influence: percent.map(value => 0.1 + 1.9 * value),
  });
  const separatedHandles = fc.uniqueArray(handle, {
    minLength: 4,
    maxLength: 36,
    size: 'max',
    comparator: (first, second) =>
      Math.hypot(first.x - second.x, first.y - second.y) < 0.1 * EDGE,
  });
  const blend = fc.record({
    flow: percent,
    flowSeed: fc.nat(9999),
    softness: percent,
  });

  /** Returns the largest difference between a handle's levels and the pixel under it. */
  function getMaxHandleError(handles, settings, space) {
    const points = handles.map(({ x, y, levels, influence }) => {
      const [r, g, b] = levels.map(value => value / 255);
      const color = { r, g, b, a: 1, space };
      return { x: (x + 0.5) / EDGE, y: (y + 0.5) / EDGE, color, influence };
    });
    const design = createDesign([], { ...settings, points });
    const errors = handles.map(({ x, y, levels }) => {
      const image = renderDesign(design, {
        size: { width: EDGE, height: EDGE },
        region: { x, y, width: 1, height: 1 },
        colorSpace: space,
      });
      return compareImages(image, createFlatImage(image, [...levels, 255])).max;
    });
    return Math.max(...errors);
  }

  it('is its colour within 2 levels when points are at least 0.1 apart', () => {
    const property = fc.property(
      separatedHandles,
      blend,
      fc.constantFrom('srgb', 'p3'),
      (handles, settings, space) => {
        expect(getMaxHandleError(handles, settings, space)).toBeLessThanOrEqual(
          2,
        );
      },
    );
    fc.assert(property, { seed: 1, numRuns: 60, endOnFailure: true });
  });

  it('is its colour within 2 levels in a tight, saturated cluster at full softness', () => {
    const extremeLevel = fc.constantFrom(0, 4, 255);
    const cluster = fc
      .array(fc.tuple(extremeLevel, extremeLevel, extremeLevel), {
        minLength: 4,
        maxLength: 9,
      })
      .map(colors =>
        colors.map((levels, index) => ({
          x: 400 + 110 * (index % 3),
          y: 400 + 110 * Math.floor(index / 3),
          levels,
          influence: 1,
        })),
      );
    const property = fc.property(cluster, handles => {
      expect(
        getMaxHandleError(handles, { softness: 1 }, 'srgb'),
      ).toBeLessThanOrEqual(2);
    });
    fc.assert(property, { seed: 1, numRuns: 60, endOnFailure: true });
  });

  it('is its colour within 2 levels where a channel is just above zero', () => {
    const handles = [
      { x: 400, y: 400, levels: [0, 255, 255], influence: 1 },
      { x: 510, y: 400, levels: [0, 255, 4], influence: 1 },
      { x: 620, y: 400, levels: [4, 255, 0], influence: 1 },
      { x: 400, y: 510, levels: [255, 255, 0], influence: 1 },
    ];
    expect(
      getMaxHandleError(handles, { softness: 1 }, 'srgb'),
    ).toBeLessThanOrEqual(2);
  });
});

describe('coincident points', () => {
  it('cause no flash while one is dragged through another', () => {
    const design = createVividGrid(3);
    const { x, y } = design.points[4];
    const frames = Array.from({ length: 61 }, (_, index) =>
      renderDesign(
        replacePoint(design, 0, { x: x + (index - 30) * 0.004, y }),
        {
          size: { width: 24, height: 24 },
        },
      ),
    );
    const changes = frames
      .slice(1)
      .map((frame, index) => compareImages(frame, frames[index]).mean);
    expect(Math.max(...changes)).toBeLessThan(1.5);
  });

  it.each([
    ['one position', () => 0.5],
    ['one line', index => index / 35],
  ])('stay near their own colours when all 36 are on %s', (_name, getX) => {
    const design = createDesign(
      Array.from({ length: 36 }, (_, index) => [
        getX(index),
        0.5,
        index % 2 === 0 ? '#606060' : '#A0A0A0',
      ]),
    );
    const levels = getChannel(renderDesign(design), 1);
    expect(Math.min(...levels)).toBeGreaterThan(0x50);
    expect(Math.max(...levels)).toBeLessThan(0xb0);
  });
});

describe('mesh controls', () => {
  it('influence spreads the colour of a point', () => {
    const design = replacePoint(createRamp('#000000', '#000000'), 0, {
      color: parseHexColor('#FFFFFF'),
    });
    const getBrightness = influence =>
      getMean(
        getChannel(renderDesign(replacePoint(design, 0, { influence })), 1),
      );
    expect(getBrightness(0.1)).toBeLessThan(0.5 * getBrightness(1));
    expect(getBrightness(2)).toBeGreaterThan(1.15 * getBrightness(1));
  });

  it('softness flattens the steepest part of a blend', () => {
    const getMaxSlope = softness =>
      getMaxMagnitude(
        getSteps(
          getMiddleRow(createRamp('#202020', '#E0E0E0', { softness })).map(
            ({ l }) => l,
          ),
        ),
      );
    expect(getMaxSlope(1)).toBeLessThan(0.7 * getMaxSlope(0));
  });

  it.each([{ flow: 0.8 }, { flowSeed: 2 }])(
    '%j changes the picture',
    changes => {
      const difference = compareImages(
        renderDesign(createVividGrid(3)),
        renderDesign(createVividGrid(3, changes)),
      );
      expect(difference.mean).toBeGreaterThan(3);
    },
  );

  it('the flow seed changes nothing at flow 0', () => {
    const [first, second] = [1, 2].map(flowSeed =>
      renderDesign(createVividGrid(3, { flow: 0, flowSeed })),
    );
    expect(compareImages(first, second).max).toBe(0);
  });

  it('the time moves the points of an animated design', () => {
    const still = createVividGrid(3);
    const design = { ...still, motion: { ...still.motion, enabled: true } };
    const difference = compareImages(
      renderDesign(design),
      renderDesign(design, { timeSec: 3 }),
    );
    expect(difference.mean).toBeGreaterThan(3);
  });
});
