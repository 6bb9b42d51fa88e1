import fc from 'fast-check';
import {
  getFoldDistance,
  getPointsInsideRing,
} from '../../src/composition/foldEdge';
import {
  addCurveHandle,
  deleteCurveHandle,
  moveCurve,
  moveCurveHandle,
} from '../../src/edits/foldCurve';
import { bendRing, moveRing, resizeRing } from '../../src/edits/foldRing';
import { createCurve, createRing } from '../support/folds';
import { closeToPosition } from '../support/positions';
import { createPoints, createProject } from '../support/projects';

const points = createPoints([
  [0.4, 0.5, '#F00'],
  [0.55, 0.6, '#0F0'],
  [0.1, 0.5, '#00F'],
  [0.9, 0.9, '#000'],
]);
const createFoldedProject = fold =>
  createProject({ aspectRatio: '1:1', points, folds: [fold] });
const listInnerIds = project =>
  getPointsInsideRing(project.folds[0], project.points, 1).map(({ id }) => id);

describe('a curve', () => {
  const curve = createCurve([
    [0, 0.5],
    [0.5, 0.3],
    [1, 0.5],
  ]);
  const project = createFoldedProject(curve);

  test('moves all its handles by one offset', () => {
    expect(
      moveCurve(project, 'curve', { x: 0.1, y: 0.2 }).folds[0].handles,
    ).toEqual([
      closeToPosition(0.1, 0.7),
      closeToPosition(0.6, 0.5),
      closeToPosition(1.1, 0.7),
    ]);
  });

  test('bends by one handle', () => {
    const position = { x: 0.4, y: 0.8 };
    expect(
      moveCurveHandle(project, 'curve', 1, position).folds[0].handles,
    ).toEqual(curve.handles.with(1, position));
  });

  test('takes a new handle on its edge, in order', () => {
    const { handles } = addCurveHandle(project, 'curve', { x: 0.25, y: 0.4 })
      .folds[0];
    expect(handles[1].x).toBeCloseTo(0.25);
    expect(getFoldDistance(curve, handles[1], 1)).toBeCloseTo(0, 6);
  });

  test('keeps its last two handles', () => {
    const line = deleteCurveHandle(project, 'curve', 1);
    expect(deleteCurveHandle(line, 'curve', 0).folds[0].handles).toEqual(
      curve.handles.toSpliced(1, 1),
    );
  });
});

describe('a ring', () => {
  const project = createFoldedProject(createRing([0.5, 0.5], 0.2));

  test('carries its points when it moves', () => {
    const moved = moveRing(project, 'ring', { x: 0.1, y: -0.2 });
    expect(moved.points).toMatchObject([
      closeToPosition(0.5, 0.3),
      closeToPosition(0.65, 0.4),
      points[2],
      points[3],
    ]);
  });

  test('scales its points when it is resized', () => {
    const resized = resizeRing(project, 'ring', { x: 0.8, y: 0.5 });
    expect(resized.folds[0].radius).toBeCloseTo(0.3);
    // The core's radius grows from 0.14 to 0.24.
    const expectedX = 0.5 - (0.1 * 0.24) / 0.14;
    expect(resized.points[0]).toMatchObject(closeToPosition(expectedX, 0.5));
  });

  test('holds the same points wherever its centre goes on the canvas', () => {
    const distance = fc
      .integer({ min: -50, max: 50 })
      .map(value => value / 100);
    fc.assert(
      fc.property(fc.record({ x: distance, y: distance }), offset => {
        expect(listInnerIds(moveRing(project, 'ring', offset))).toEqual(
          listInnerIds(project),
        );
      }),
      { seed: 1 },
    );
  });

  test('without points takes those that it covers', () => {
    const empty = createFoldedProject(createRing([0.2, 0.2], 0.1));
    expect(listInnerIds(moveRing(empty, 'ring', { x: -0.1, y: 0.3 }))).toEqual([
      'point-2',
    ]);
  });
});

describe('a horizon', () => {
  const project = createFoldedProject(createRing([0.5, 1.7], 1));
  const apex = { x: 0.5, y: 0.7 };

  test('bends through the dragged position and its apex', () => {
    const position = { x: 0.9, y: 0.73 };
    const [ring] = bendRing(project, 'ring', apex, position).folds;
    expect(
      [apex, position].map(sample => getFoldDistance(ring, sample, 1)),
    ).toEqual([expect.closeTo(0), expect.closeTo(0)]);
  });

  test('stops at the largest radius when it is bent past straight', () => {
    const [ring] = bendRing(project, 'ring', apex, { x: 0.9, y: 0.5 }).folds;
    expect(ring).toMatchObject({
      center: closeToPosition(0.5, 8.7),
      radius: 8,
    });
  });

  test('keeps its points as it rounds', () => {
    const rounded = bendRing(project, 'ring', apex, { x: 0.75, y: 0.95 });
    expect(listInnerIds(rounded)).toEqual(['point-3']);
  });
});
