import { animatePoints } from '../../src/composition/animatePoints';
import { MOTION_STYLES } from '../../src/motion/registry';
import { countUniformVectors } from '../../src/render/uniformCount';
import { planFrame } from '../../src/render/planFrame';
import { createCurve, createRing } from '../support/folds';
import { createAnimatedProject } from '../support/motion';
import { renderDesign } from './support/cpuRenderer';
import {
  createDesign,
  createRequest,
  createVividGrid,
  withLayers,
} from './support/designs';
import { getForeignHueShare, getHueSpan } from './support/hues';
import { compareImages, getChannel } from './support/pixels';
import { readStoredDesign } from './support/storedDesigns';

const WAVE = createCurve([
  [0, 0.2],
  [0.3, 0.1],
  [0.5, 0.14],
  [0.7, 0.2],
  [1, 0.12],
]);
const ORB = createRing([0.5, 0.62], 0.2);

function withMotion(design, motion) {
  return {
    ...design,
    aspectRatio: '1:1',
    motion: createAnimatedProject(motion).motion,
  };
}

function pinPoints(design, isPinned) {
  const points = design.points.map((point, index) => ({
    ...point,
    pinned: isPinned(index),
  }));
  return { ...design, points };
}

/** Returns the pixel at `position` of a large frame. */
function renderPixel(design, timeSec, { x, y }) {
  const edge = 2000;
  return renderDesign(design, {
    timeSec,
    size: { width: edge, height: edge },
    region: {
      x: Math.floor(x * edge),
      y: Math.floor(y * edge),
      width: 1,
      height: 1,
    },
  });
}

describe.each(MOTION_STYLES)('%s', style => {
  it.each([
    ['a plain mesh', createVividGrid(3)],
    ['a ring', createVividGrid(3, { folds: [ORB] })],
    [
      'pins',
      pinPoints(
        createVividGrid(3, {
          folds: [
            { ...WAVE, pinned: true },
            createRing([1, 1], 0.1, { pinned: true }),
          ],
        }),
        index => index === 6,
      ),
    ],
    [
      'a Noise warp',
      withLayers(createVividGrid(3), [
        { type: 'warp', params: { amount: 0.2 } },
      ]),
    ],
  ])(
    'with %s, colours are drawn where animatePoints puts them',
    (_, restingDesign) => {
      const design = withMotion(restingDesign, { style });
      const positions = [
        { x: 0.2, y: 0.45 },
        { x: 0.55, y: 0.55 },
        { x: 0.8, y: 0.4 },
        { x: 0.3, y: 0.8 },
      ];

      const errors = animatePoints(
        design,
        { width: 1, height: 1 },
        1.7,
        positions,
      ).map(
        (moved, index) =>
          compareImages(
            renderPixel(design, 1.7, moved),
            renderPixel(design, 0, positions[index]),
          ).max,
      );

      expect(Math.max(...errors)).toBeLessThanOrEqual(3);
    },
  );

  it('the step across the seam is no larger than the others', () => {
    const design = withMotion(createVividGrid(3, { folds: [ORB] }), {
      style,
      durationSec: 2,
    });
    const frames = Array.from({ length: 61 }, (_, index) =>
      renderDesign(design, {
        timeSec: index / 30,
        size: { width: 24, height: 24 },
      }),
    );
    const steps = frames
      .slice(1)
      .map((frame, index) => compareImages(frame, frames[index]).mean);

    expect(steps[59]).toBeLessThanOrEqual(Math.max(...steps.slice(0, 59)));
  });

  it('a moving fold keeps a sharp edge', () => {
    const size = { width: 640, height: 640 };
    const fold = createCurve([
      [0, 0.5],
      [1, 0.5],
    ]);
    const sheets = createDesign(
      [
        [0, 0, '#000000'],
        [1, 0, '#000000'],
        [0, 1, '#FFFFFF'],
        [1, 1, '#FFFFFF'],
      ],
      { folds: [fold] },
    );

    const edgeWidths = [0, 150, 320, 500, 639].map(x => {
      const region = { x, y: 0, width: 1, height: size.height };
      const column = renderDesign(withMotion(sheets, { style }), {
        timeSec: 1.7,
        size,
        region,
      });
      return getChannel(column, 0).filter(level => level > 25 && level < 230)
        .length;
    });

    expect(Math.max(...edgeWidths)).toBeLessThanOrEqual(2);
  });

  it.each(['brand-1', 'brand-2', 'brand-3'])(
    '%s has only its own hues under a colour shift',
    name => {
      const design = withMotion(readStoredDesign(`brand/${name}`), {
        style,
        colorShift: 1,
      });
      const span = getHueSpan(design.palette);

      const shares = [0.25, 0.8, 2.9, 5.2].map(timeSec =>
        getForeignHueShare(renderDesign(design, { timeSec }), span),
      );

      expect(Math.max(...shares)).toBeLessThan(0.0005);
    },
  );
});

it('a colour shift recolours the picture at intensity 0', () => {
  const design = createAnimatedProject({ intensity: 0, colorShift: 1 });
  const difference = compareImages(
    renderDesign(design, { timeSec: 1.5 }),
    renderDesign(design),
  );
  expect(difference.mean).toBeGreaterThan(20);
});

it('36 pinned points and six pinned curves fit the uniforms of OpenGL ES 3', () => {
  const folds = Array.from({ length: 6 }, () => ({ ...WAVE, pinned: true }));
  const design = withMotion(
    pinPoints(createVividGrid(6, { folds }), () => true),
    {},
  );

  const vectorCounts = planFrame(
    createRequest(design, { timeSec: 1 }),
  ).draws.map(({ passes }) =>
    passes.reduce((count, pass) => count + countUniformVectors(pass), 0),
  );

  expect(Math.max(...vectorCounts)).toBeLessThanOrEqual(220);
});
