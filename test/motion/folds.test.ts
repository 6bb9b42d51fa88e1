import { moveArea } from '../../src/composition/animate/areas';
import {
  createDisplacement,
  getRestPosition,
} from '../../src/composition/animate/displacement';
import { getFoldDistance } from '../../src/composition/foldEdge';
import { getFoldOutline } from '../../src/composition/foldOutline';
import {
  getCompositionAspect,
  mapToComposition,
} from '../../src/composition/framing';
import { mapFromPlane, mapToPlane } from '../../src/composition/planeUnits';
import { MOTION_STYLES } from '../../src/motion/registry';
import { getDistance } from '../../src/utils/geometry';
import { getVector } from '../../src/utils/vector';
import { createCurve, createRing } from '../support/folds';
import { createAnimatedProject } from '../support/motion';
import { assertForDesigns } from './support/designArbitrary';
import {
  getCanvasSize,
  getMaxDistance,
  listCanvasPositions,
  movePositions,
} from './support/loop';

function createDisplacementAt(design, phase) {
  const timeSec = phase * design.motion.durationSec;
  return createDisplacement(design, getCanvasSize(design), timeSec);
}

/** Returns positions on the resting edge of `fold`, in the points' coordinates. */
function sampleEdge(design, fold) {
  const size = getCanvasSize(design);
  return getFoldOutline(design, size, fold)
    .filter((_, index) => index % 8 === 1)
    .map(position => mapToComposition(design, size, position));
}

/** Returns the signed area that a unit of area at `position` has at rest. */
function getRestArea(displacement, { x, y }) {
  const step = 1e-5;
  const rest = getRestPosition(displacement, { x, y });
  const right = getVector(
    rest,
    getRestPosition(displacement, { x: x + step, y }),
  );
  const down = getVector(
    rest,
    getRestPosition(displacement, { x, y: y + step }),
  );
  return (right.x * down.y - right.y * down.x) / step ** 2;
}

const listFreeRings = ({ folds }) =>
  folds.filter(fold => fold.shape === 'ring' && !fold.pinned);

describe.each(MOTION_STYLES)('%s', style => {
  test('the plane never overlaps itself', () => {
    assertForDesigns(style, (design, phase) => {
      const displacement = createDisplacementAt(design, phase);
      const aspect = getCompositionAspect(design);
      const areas = listCanvasPositions(design, 30).map(position =>
        getRestArea(displacement, mapToPlane(position, aspect)),
      );
      expect(Math.min(...areas)).toBeGreaterThan(0.05);
    });
  });

  test('a point is drawn on its own side of each fold', () => {
    assertForDesigns(style, (design, phase) => {
      const displacement = createDisplacementAt(design, phase);
      const aspect = getCompositionAspect(design);
      const getSides = position =>
        design.folds.map(
          fold => getFoldDistance(fold, position, aspect) > 1e-9,
        );
      const drawnSides = movePositions(design, phase).map(point => {
        const rest = getRestPosition(displacement, mapToPlane(point, aspect));
        return getSides(mapFromPlane(rest, aspect));
      });
      expect(drawnSides).toEqual(design.points.map(getSides));
    });
  });

  test('a ring stays round', () => {
    assertForDesigns(style, (design, phase) => {
      const { rings } = createDisplacementAt(design, phase);
      const aspect = getCompositionAspect(design);
      const errors = listFreeRings(design).flatMap((fold, index) => {
        const { center, radius } = rings[index];
        return movePositions(design, phase, sampleEdge(design, fold)).map(
          position =>
            Math.abs(
              getDistance(mapToPlane(position, aspect), center) - radius,
            ),
        );
      });
      expect(Math.max(0, ...errors)).toBeLessThan(1e-6);
    });
  });

  test('a pinned fold stays still', () => {
    assertForDesigns(style, (design, phase) => {
      const edge = design.folds
        .filter(fold => fold.pinned)
        .flatMap(fold => sampleEdge(design, fold));
      expect(
        getMaxDistance(movePositions(design, phase, edge), edge),
      ).toBeLessThan(1e-6);
    });
  });

  test.each([
    ['an orb', createRing([0.5, 0.45], 0.3)],
    ['a horizon', createRing([0.5, 1.6], 1.2)],
    [
      'a curve',
      createCurve([
        [0, 0.4],
        [1, 0.6],
      ]),
    ],
  ])('%s travels with the picture', (_, fold) => {
    const design = createAnimatedProject({ style }, { folds: [fold] });
    const edge = sampleEdge(design, fold);
    expect(
      getMaxDistance(movePositions(design, 0.25, edge), edge),
    ).toBeGreaterThan(0.06);
  });

  test('a Circle area on a ring stays on it', () => {
    const ring = createRing([0.4, 0.6], 0.25);
    const design = createAnimatedProject(
      { style },
      { folds: [ring], aspectRatio: '1:1' },
    );
    const displacement = createDisplacementAt(design, 0.3);
    const layer = {
      area: { shape: 'circle', center: ring.center, size: ring.radius },
    };

    const { area } = moveArea(layer, displacement, design);

    const [{ center, radius }] = displacement.rings;
    expect(getDistance(mapToPlane(area.center, 1), center)).toBeLessThan(1e-6);
    expect(area.size).toBeCloseTo(radius, 6);
  });

  test('a straight fold stays on the edge of a Half area', () => {
    const fold = createCurve([
      [0.3, 0],
      [0.3, 1],
    ]);
    const area = { shape: 'half', center: { x: 0.3, y: 0.5 }, angle: 0 };
    const design = createAnimatedProject(
      { style },
      { folds: [fold], effects: [{ visible: true, area }] },
    );
    const edge = sampleEdge(design, fold);
    expect(
      getMaxDistance(movePositions(design, 0.25, edge), edge),
    ).toBeLessThan(1e-6);
  });
});
