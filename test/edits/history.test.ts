import {
  createHistory,
  recordEdit,
  redoEdit,
  undoEdit,
} from '../../src/edits/history';
import { createProject } from '../support/projects';

const initialProject = createProject({ flowSeed: 0 });

function recordSeeds(seeds: number[], mergeKey: string | null = null) {
  return seeds.reduce(
    (history, flowSeed) =>
      recordEdit(history, { ...initialProject, flowSeed }, 'Seed', mergeKey),
    createHistory(initialProject),
  );
}

test('undo restores the previous project', () => {
  expect(undoEdit(recordSeeds([1])).project).toBe(initialProject);
});

test('redo restores the undone project', () => {
  const history = recordSeeds([1, 2]);
  expect(redoEdit(undoEdit(history)).project).toBe(history.project);
});

test.each([undoEdit, redoEdit])(
  '%p changes nothing on an empty stack',
  step => {
    const history = createHistory(initialProject);
    expect(step(history)).toBe(history);
  },
);

test('a new edit clears the redo stack', () => {
  const undone = undoEdit(recordSeeds([1]));
  expect(recordEdit(undone, createProject(), 'New', null).redoStack).toEqual(
    [],
  );
});

test('only the latest 100 steps are kept', () => {
  const seeds = Array.from({ length: 130 }, (_, index) => index + 1);
  const history = seeds.reduce(undoEdit, recordSeeds(seeds));
  expect(history.project.flowSeed).toBe(30);
});

test('edits with one merge key form one step', () => {
  expect(undoEdit(recordSeeds([1, 2, 3], 'visit')).project).toBe(
    initialProject,
  );
});

test('a merged edit that returns to its start leaves no step', () => {
  const history = recordSeeds([1, 2], 'visit');
  expect(recordEdit(history, initialProject, 'Seed', 'visit')).toEqual(
    createHistory(initialProject),
  );
});

test('an edit after a redo starts a new step despite its merge key', () => {
  const redone = redoEdit(undoEdit(recordSeeds([1], 'visit')));
  const history = recordEdit(redone, createProject(), 'Seed', 'visit');
  expect(history.undoStack).toHaveLength(2);
});
