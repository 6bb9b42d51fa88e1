import {
  rerollMotion,
  toggleFoldPin,
  togglePointPin,
  updateMotion,
} from '../../src/edits/motion';
import { createRing } from '../support/folds';
import { createProject } from '../support/projects';

afterEach(() => jest.restoreAllMocks());

test('updateMotion changes only the given fields', () => {
  const project = createProject();
  expect(updateMotion(project, { intensity: 80 })).toEqual({
    ...project,
    motion: { ...project.motion, intensity: 80 },
  });
});

test('updateMotion returns its input when nothing changes', () => {
  const project = createProject();
  expect(updateMotion(project, { style: project.motion.style })).toBe(project);
});

test('a reroll changes the seed even when the random draw repeats', () => {
  const project = createProject();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const rerolled = rerollMotion(project);
  expect(rerollMotion(rerolled).motion.seed).not.toBe(rerolled.motion.seed);
});

test('togglePointPin pins one point, then releases it', () => {
  const project = createProject();
  const { id } = project.points[2];
  const getPinnedIds = ({ points }) =>
    points.filter(point => point.pinned).map(point => point.id);

  const pinned = togglePointPin(project, id);
  expect(getPinnedIds(pinned)).toEqual([id]);
  expect(getPinnedIds(togglePointPin(pinned, id))).toEqual([]);
});

test('toggleFoldPin pins one fold, then releases it', () => {
  const folds = ['first', 'second'].map(id =>
    createRing([0.5, 0.5], 0.2, { id }),
  );
  const getPinFlags = project => project.folds.map(fold => fold.pinned);

  const pinned = toggleFoldPin(createProject({ folds }), 'second');
  expect(getPinFlags(pinned)).toEqual([false, true]);
  expect(getPinFlags(toggleFoldPin(pinned, 'second'))).toEqual([false, false]);
});
