import { Skia } from '@shopify/react-native-skia';
import { createPainter } from '../../src/render/painter';
import { planFrame } from '../../src/render/planFrame';
import { createCurve } from '../support/folds';
import { createCpuSurface, renderDesign } from './support/cpuRenderer';
import { createRequest, createVividGrid, withLayers } from './support/designs';
import { compareImages } from './support/pixels';

/** At the left edge, where motion brings in what rests outside the overscan. */
const FRAME = {
  size: { width: 300, height: 300 },
  region: { x: 0, y: 100, width: 8, height: 100 },
};
const FOLDS = [
  createCurve([
    [0.1, 0.45],
    [0.9, 0.55],
  ]),
];

function createMovingGrid(overrides) {
  const design = createVividGrid(2, overrides);
  return {
    ...design,
    motion: { ...design.motion, enabled: true, intensity: 100, durationSec: 8 },
  };
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['a mesh', createMovingGrid(), 0.99],
  ['a fold', createMovingGrid({ folds: FOLDS }), 0.94],
  [
    'a warp',
    withLayers(createMovingGrid(), [{ type: 'warp', params: { amount: 0.2 } }]),
    0.94,
  ],
])(
  'a playback frame of %s matches the still at its time',
  (_name, design, minShare) => {
    for (const timeSec of [2, 4, 6]) {
      const difference = compareImages(
        renderDesign(design, { ...FRAME, timeSec, isPlayback: true }),
        renderDesign(design, { ...FRAME, timeSec }),
      );
      expect(difference.shareWithinOneLevel).toBeGreaterThan(minShare);
    }
  },
);

it.each([
  ['a fold', createMovingGrid({ folds: FOLDS })],
  [
    'glass under a warp',
    withLayers(createMovingGrid(), [{ type: 'glass' }, { type: 'warp' }]),
  ],
])('a later playback frame of %s is one draw', (_name, design) => {
  const painter = createPainter(createCpuSurface);
  renderDesign(design, { timeSec: 1, isPlayback: true }, painter);
  const createPaint = jest.spyOn(Skia, 'Paint');

  renderDesign(design, { timeSec: 2, isPlayback: true }, painter);
  expect(createPaint).toHaveBeenCalledTimes(1);
  expect(painter.lastFrame.outputs).toHaveLength(1);
});

it.each([
  ['stores a coarse halftone', { style: 2, size: 1 }, true],
  ['does not store film grain', { style: 0, size: 1 }, false],
])('playback %s under a warp', (_name, params, isStored) => {
  const design = withLayers(createMovingGrid(), [
    { type: 'grain', params },
    { type: 'warp' },
  ]);
  const { draws } = planFrame(
    createRequest(design, { ...FRAME, timeSec: 1, isPlayback: true }),
  );
  expect(draws.at(-1).passes.some(pass => pass.inputWarp)).toBe(isStored);
});
