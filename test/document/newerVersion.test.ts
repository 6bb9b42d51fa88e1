import { readDocument } from '../../src/document/archive';
import { createDocument, createZipBomb } from '../support/archives';
import { replaceField } from './expectations';
import project from './fixtures/project-v1.json';

const newerProject = { ...project, schemaVersion: 2 };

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
    'project.json': '{"schemaVersion":2}',
  });
  expect(await readDocument(archive)).toEqual({
    kind: 'newer',
    name: '',
    design: null,
    thumbnailUri: null,
  });
});
