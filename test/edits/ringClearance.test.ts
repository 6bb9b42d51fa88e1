import {
  getFoldDistance,
  getPointsInsideRing,
} from '../../src/composition/foldEdge';
import { duplicateFold } from '../../src/edits/foldCopy';
import { addRing } from '../../src/edits/foldPlacement/addRing';
import { moveRing, resizeRing } from '../../src/edits/foldRing';
import { renderDesign } from '../render/support/cpuRenderer';
import { getPixel } from '../render/support/pixels';
import { createCurve, createRing } from '../support/folds';
import { closeToPosition } from '../support/positions';
import { createPoints, createProject } from '../support/projects';

/** A white orb on black. */
const orb = createProject({
  aspectRatio: '1:1',
  points: createPoints([
    [0.17, 0.5, '#FFF'],
    [0.83, 0.5, '#FFF'],
    [0, 0, '#000'],
    [1, 1, '#000'],
  ]),
  folds: [createRing([0.5, 0.5], 0.4)],
});

const setRadius = (project, radius) =>
  resizeRing(project, 'ring', { x: 0.5 + radius, y: 0.5 });

/** Returns the least distance from the edge of the last ring to a point inside it. */
function getLastRingClearance({ folds, points }) {
  const ring = folds.at(-1);
  return Math.min(
    ...getPointsInsideRing(ring, points, 1).map(point =>
      getFoldDistance(ring, point, 1),
    ),
  );
}

test.each([0.2, 0.1, 0.05])(
  'a ring shrunk to a radius of %d does not colour the ground',
  radius => {
    const image = renderDesign(setRadius(orb, radius));
    const [red] = getPixel(
      image,
      Math.ceil((0.55 + radius) * image.width),
      image.height / 2,
    );
    expect(red).toBeLessThan(4);
  },
);

test('a ring that shrinks and grows back restores its points', () => {
  expect(setRadius(setRadius(orb, 0.05), 0.4).points).toMatchObject(
    orb.points.map(({ x, y }) => closeToPosition(x, y)),
  );
});

test.each([
  ['a smaller copy', project => duplicateFold(project, 'ring', 'new')],
  ['a small new ring', project => addRing(project, 'new')],
])('the points of %s are clear of its edge', (_name, addSmallRing) => {
  expect(getLastRingClearance(addSmallRing(orb))).toBeCloseTo(0.06);
});

test('a ring pushes no point across another fold', () => {
  const line = createCurve([
    [0, 0.6],
    [1, 0.6],
  ]);
  const project = createProject({
    aspectRatio: '1:1',
    points: createPoints([
      [0.5, 0.2, '#FFF'],
      [0.5, 0.5, '#F00'],
      [0, 1, '#000'],
      [1, 1, '#000'],
    ]),
    folds: [createRing([0.5, 0.2], 0.2), line],
  });
  const { points, folds } = moveRing(project, 'ring', { x: 0, y: 0.2 });
  expect(folds.map(fold => getFoldDistance(fold, points[1], 1) < 0)).toEqual([
    true,
    true,
  ]);
});
