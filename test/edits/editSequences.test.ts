import fc from 'fast-check';
import * as v from 'valibot';
import { readDocument, writeDocument } from '../../src/document/archive';
import { projectSchema } from '../../src/document/schema';
import {
  createEditorActions,
  createEditorStore,
} from '../../src/screens/editor/editorStore';
import {
  createFlatProject,
  createLayers,
  createProject,
} from '../support/projects';
import { editArbitrary } from './editArbitrary';

// Shrinking a long sequence takes minutes, so a failure is reported as found.
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 30, endOnFailure: true };

const initialProjectArbitrary = fc.constantFrom(
  createProject(),
  createFlatProject('#336699'),
  createProject({ effects: createLayers(Array(12).fill({ type: 'blur' })) }),
);
const sequenceArbitrary = fc.array(editArbitrary, {
  maxLength: 60,
  size: 'max',
});

function applySequence(initialProject, edits) {
  const store = createEditorStore(initialProject);
  const actions = createEditorActions(store);
  const snapshots = edits.map(({ label, edit }) => {
    actions.applyEdit(label, edit);
    return store.getState().project;
  });
  return { store, actions, snapshots };
}

function assertForAnySequence(checkOutcome) {
  return fc.assert(
    fc.asyncProperty(
      initialProjectArbitrary,
      sequenceArbitrary,
      async (initialProject, edits) => {
        await checkOutcome(applySequence(initialProject, edits));
      },
    ),
    PROPERTY_OPTIONS,
  );
}

test("any sequence of edits keeps the document's limits at every step", () =>
  assertForAnySequence(({ snapshots }) => {
    for (const project of snapshots) {
      const { points, effects, palette } = project;
      const ids = [...points, ...effects].map(({ id }) => id);
      const swatchIndices = points.map(point => point.swatchIndex ?? 0);
      expect(v.safeParse(projectSchema, project).issues).toBeUndefined();
      expect(new Set(ids).size).toBe(ids.length);
      expect(Math.max(...swatchIndices)).toBeLessThan(palette.length);
    }
  }));

test('any sequence of edits undoes to its start', () =>
  fc.assert(
    fc.property(
      initialProjectArbitrary,
      sequenceArbitrary,
      (initialProject, edits) => {
        // Serialised first, so that an edit that mutates its input fails the test.
        const initialJson = JSON.stringify(initialProject);
        const { store, actions } = applySequence(initialProject, edits);
        edits.forEach(actions.undo);
        expect(JSON.stringify(store.getState().project)).toBe(initialJson);
      },
    ),
    PROPERTY_OPTIONS,
  ));

test('any sequence of edits survives a document round trip', () =>
  assertForAnySequence(async ({ store }) => {
    const { project } = store.getState();
    const opened = await readDocument(await writeDocument(project, null));
    const { id, createdAt, updatedAt } = opened.project;
    expect(opened.project).toEqual({ ...project, id, createdAt, updatedAt });
  }));
