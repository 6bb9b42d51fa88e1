import { readDocument } from '../../src/document/archive';
import { createDocument, createZipBomb } from '../support/archives';
import { replaceField } from './expectations';
import project from './fixtures/project-v2.json';

const newerProject = { ...project, schemaVersion: 99 };

const openNewerDocument = (path, value) =>
  readDocument(
    createDocument(replaceField(newerProject, path, value), {
      'thumb.png': 'PNG',
    }),
  );

test('a newer document yields a design to draw and no project to save', async () => {
  const document = await openNewerDocument('lighting', { angle: 3 });

  expect(document).toMatchObject({ kind: 'newer', name: project.name });
  expect(project).toMatchObject(document.design);
  expect(document).not.toHaveProperty('project');
});

test('an unknown effect is left out', async () => {
  const { design } = await openNewerDocument('effects.0.type', 'hologram');
  expect(design.effects).toEqual([project.effects[1]]);
});

test('an effect with an unknown area is left out', async () => {
  const { design } = await openNewerDocument('effects.1.area.shape', 'star');
  expect(design.effects).toEqual([project.effects[0]]);
});

test('an unknown fold is left out', async () => {
  const { design } = await openNewerDocument('folds.0.shape', 'spiral');
  expect(design.folds).toEqual([project.folds[1]]);
});

test('folds past the limit are left out', async () => {
  const folds = Array(9).fill(project.folds[0]);
  const { design } = await openNewerDocument('folds', folds);
  expect(design.folds).toHaveLength(6);
});

test('an unknown fit keeps the rest of the frame', async () => {
  const { design } = await openNewerDocument('frame.fit', 'tile');
  expect(design.frame).toEqual({ ...project.frame, fit: 'stretch' });
});

test('a flow outside the known range takes its default', async () => {
  const { design } = await openNewerDocument('flow', 3);
  expect(design.flow).toBe(0);
});

test('an unknown motion style is drawn still', async () => {
  const { design } = await openNewerDocument('motion.style', 'orbit');
  expect(design.motion.enabled).toBe(false);
});

test('an unknown mesh is shown by thumb.png', async () => {
  expect(await openNewerDocument('points', { patches: [] })).toMatchObject({
    design: null,
    thumbnailUri: `data:image/png;base64,${btoa('PNG')}`,
  });
});

test('an oversized thumb.png counts as absent', async () => {
  const archive = createZipBomb('thumb.png', {
    'project.json': '{"schemaVersion":99}',
  });
  expect(await readDocument(archive)).toEqual({
    kind: 'newer',
    name: '',
    design: null,
    thumbnailUri: null,
  });
});
