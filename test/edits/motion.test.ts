import {
  rerollMotion,
  togglePointPin,
  updateMotion,
} from '../../src/edits/motion';
import { createProject } from '../support/projects';

afterEach(() => jest.restoreAllMocks());

test('updateMotion changes only the given fields', () => {
  const project = createProject();
  expect(updateMotion({ intensity: 80 })(project)).toEqual({
    ...project,
    motion: { ...project.motion, intensity: 80 },
  });
});

test('updateMotion returns its input when nothing changes', () => {
  const project = createProject();
  expect(updateMotion({ style: project.motion.style })(project)).toBe(project);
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

  const pinned = togglePointPin(id)(project);
  expect(getPinnedIds(pinned)).toEqual([id]);
  expect(getPinnedIds(togglePointPin(id)(pinned))).toEqual([]);
});
