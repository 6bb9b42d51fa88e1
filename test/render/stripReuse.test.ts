import fc from 'fast-check';
import { createMeshCache } from '../../src/render/mesh/meshCache';
import { planDetail } from '../../src/render/planDetail';
import { planFrame } from '../../src/render/planFrame';
import { createCurve, createRing } from '../support/folds';
import { createRequest, createVividGrid } from './support/designs';

const CURVE = createCurve([
  [0, 0.2],
  [0.5, 0.5],
  [1, 0.4],
]);
const HORIZON = createRing([0.5, 2], 1.9);
const RING = createRing([0.5, 0.5], 0.3);
const DESIGN = createVividGrid(3, { folds: [CURVE, HORIZON, RING] });
const SIZE = { width: 1500, height: 2000 };
const REGION = { x: 500, y: 0, width: 500, height: 2000 };

function planStrips({ folds = DESIGN.folds, ...overrides }, meshCache) {
  const motion = { ...DESIGN.motion, enabled: true };
  const request = createRequest(
    { ...DESIGN, folds, motion },
    { size: SIZE, ...overrides },
  );
  const plan = planFrame(request, meshCache);
  const detailDraw = plan.draws.find(({ passes }) => passes[0].detail);
  const { atlas, directStrips } = planDetail(detailDraw, plan);
  return [directStrips, ...(atlas?.readers.map(({ strips }) => strips) ?? [])];
}

it('strips do not depend on the frames planned before', () => {
  const frameArbitrary = fc.record({
    folds: fc.constantFrom(
      DESIGN.folds,
      [CURVE, HORIZON, { ...RING, radius: 0.1 }],
      [{ ...CURVE, sharpness: 0.7 }, HORIZON, RING],
      [RING, CURVE],
    ),
    timeSec: fc.constantFrom(0, 0, 1, 2),
    isPlayback: fc.boolean(),
    region: fc.constantFrom(undefined, undefined, REGION),
  });
  const meshCache = createMeshCache();
  for (const frame of fc.sample(frameArbitrary, { seed: 1, numRuns: 60 })) {
    expect(planStrips(frame, meshCache)).toEqual(planStrips(frame));
  }
});

it.each([0, 2])(
  'at %i s, a tile has only vertices of the whole still',
  timeSec => {
    const listVertices = region =>
      planStrips({ timeSec, region })
        .flat(2)
        .map(({ x, y }) => `${x} ${y}`);
    const tileVertices = listVertices(REGION);

    expect(tileVertices).not.toEqual([]);
    expect(listVertices()).toEqual(expect.arrayContaining(tileVertices));
  },
);
