import { addRing } from '../../src/edits/foldPlacement/addRing';
import { deleteFold } from '../../src/edits/folds';
import { movePoint } from '../../src/edits/meshPoints';
import { createProject } from '../support/projects';

const original = createProject();
const withRing = addRing(original, 'ring');
const addedPoints = withRing.points.slice(original.points.length);

test('deleting a ring deletes the points that were added with it, and no others', () => {
  expect(addedPoints).not.toHaveLength(0);
  expect(deleteFold(withRing, 'ring')).toMatchObject({
    folds: [],
    points: original.points,
  });
});

test('a point that was dragged out of its ring outlasts it', () => {
  const { id } = addedPoints[0];
  const edited = movePoint(withRing, id, { x: 0.02, y: 0.2 });
  expect(deleteFold(edited, 'ring').points.at(-1).id).toBe(id);
});

test('deleting a ring leaves at least four points', () => {
  const points = withRing.points.slice(-5);
  expect(deleteFold({ ...withRing, points }, 'ring').points).toHaveLength(4);
});
