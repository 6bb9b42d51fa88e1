import { mapToCanvas } from '../../src/composition/framing';
import { ASPECT_RATIOS, getPixelSize } from '../../src/document/aspectRatio';
import { DEFAULT_FRAME } from '../../src/document/frameSchema';
import { createCurve, createRing } from '../support/folds';
import { renderDesign } from './support/cpuRenderer';
import { createDesign, createVividGrid } from './support/designs';
import {
  compareImages,
  cropImage,
  getChannel,
  getColumnMeans,
  getMaxMagnitude,
  getSteps,
} from './support/pixels';

const DARK = 0x40;
const LIGHT = 0xc0;
const WAVE = [
  [0.1, 0.55],
  [0.4, 0.42],
  [0.7, 0.58],
  [0.9, 0.5],
];

/** Dark grey above `curve`, and light grey below it. */
function createSplitDesign(curve) {
  return createDesign(
    [
      [0, 0, '#404040'],
      [1, 0.1, '#404040'],
      [0.4, 0.7, '#C0C0C0'],
      [0.5, 0.75, '#C0C0C0'],
    ],
    { aspectRatio: '1:1', folds: [curve] },
  );
}

function getLightShare(level) {
  return (level - DARK) / (LIGHT - DARK);
}

function getCenteredRegion({ x, y }, width, height) {
  return {
    x: Math.floor(x - (width - 1) / 2),
    y: Math.floor(y - (height - 1) / 2),
    width,
    height,
  };
}

/** Returns the edge's row and width in pixels, for each column of a region around `position`. */
function measureEdge(curve, position, edgeLength, columnCount, rowCount) {
  const design = createSplitDesign(curve);
  const size = { width: edgeLength, height: edgeLength };
  const region = getCenteredRegion(
    mapToCanvas(design, size, position),
    columnCount,
    rowCount,
  );
  const image = renderDesign(design, { size, region });
  return getColumnMeans(image, 1).map((mean, x) => ({
    row: region.y + rowCount * (1 - getLightShare(mean)),
    width: getChannel(
      cropImage(image, { x, y: 0, width: 1, height: rowCount }),
      1,
    ).filter(level => level > DARK + 2 && level < LIGHT - 2).length,
  }));
}

describe.each([1080, 7680, 8 * 2556])(
  'a sharp curve at %d pixels',
  edgeLength => {
    const curve = createCurve(WAVE);
    const measureColumns = handle =>
      measureEdge(curve, handle, edgeLength, 41, 101);

    it('passes within a pixel of each handle', () => {
      curve.handles.forEach(handle => {
        expect(
          Math.abs(measureColumns(handle)[20].row - handle.y * edgeLength),
        ).toBeLessThan(1);
      });
    });

    it('is at most 2 pixels wide', () => {
      const widths = curve.handles
        .flatMap(measureColumns)
        .map(({ width }) => width);
      expect(Math.max(...widths)).toBeLessThanOrEqual(2);
    });

    it('has no stairs', () => {
      curve.handles.forEach(handle => {
        const rows = measureColumns(handle).map(({ row }) => row);
        expect(getMaxMagnitude(getSteps(getSteps(rows)))).toBeLessThan(0.2);
      });
    });

    it('has the same pixels in overlapping tiles', () => {
      const design = createVividGrid(3, {
        folds: [{ ...curve, shadow: 1, light: 1 }],
      });
      const size = { width: edgeLength, height: edgeLength };
      const region = getCenteredRegion(
        mapToCanvas(design, size, curve.handles[1]),
        64,
        64,
      );
      const whole = renderDesign(design, { size, region });
      const quarter = renderDesign(design, {
        size,
        region: { x: region.x + 32, y: region.y + 32, width: 32, height: 32 },
      });

      expect(
        compareImages(
          quarter,
          cropImage(whole, { x: 32, y: 32, width: 32, height: 32 }),
        ).max,
      ).toBeLessThanOrEqual(1);
    });
  },
);

describe('a soft curve', () => {
  const LINE = [
    [0.05, 0.4],
    [0.95, 0.4],
  ];
  const measureAt = (settings, x) =>
    measureEdge(createCurve(LINE, settings), { x, y: 0.4 }, 1000, 1, 601)[0];

  it('widens as sharpness falls', () => {
    const widths = [1, 0.75, 0.5, 0].map(
      sharpness => measureAt({ sharpness }, 0.5).width,
    );
    expect(Math.min(...getSteps(widths))).toBeGreaterThan(10);
  });

  it('stays centred on its line, though the points on one side are nearer', () => {
    expect(Math.abs(measureAt({ sharpness: 0.4 }, 0.5).row - 400)).toBeLessThan(
      3,
    );
  });

  it('fades at its ends and stays sharp in its middle', () => {
    const [left, middle, right] = [0.05, 0.5, 0.95].map(
      x => measureAt({ fade: 0.6 }, x).width,
    );
    expect(middle).toBeLessThanOrEqual(2);
    expect(Math.min(left, right)).toBeGreaterThan(100);
  });
});

describe.each(['cover', 'contain'])('a ring under %s', fit => {
  const design = createDesign(
    [
      [0, 0, '#404040'],
      [1, 0, '#404040'],
      [0.5, 1, '#404040'],
      [0.5, 0.5, '#C0C0C0'],
    ],
    {
      aspectRatio: '4:5',
      frame: { ...DEFAULT_FRAME, fit },
      folds: [createRing([0.5, 0.5], 0.18)],
    },
  );
  const sizes = [
    ...ASPECT_RATIOS.map(ratio => getPixelSize(ratio, 1080)),
    { width: 1179, height: 2556 },
  ];

  it.each(sizes)('is round at $width×$height', size => {
    const [width, height] = [
      { x: 0, y: size.height >> 1, width: size.width, height: 1 },
      { x: size.width >> 1, y: 0, width: 1, height: size.height },
    ].map(region => {
      const levels = getChannel(renderDesign(design, { size, region }), 1);
      return levels.filter(level => getLightShare(level) > 0.5).length;
    });

    expect(width).toBeGreaterThan(100);
    expect(Math.abs(width / height - 1)).toBeLessThan(0.01);
  });
});
