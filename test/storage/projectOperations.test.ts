import { recoverDrafts, writeDraft } from '../../src/storage/projectDrafts';
import {
  deleteStoredProject,
  duplicateStoredProject,
  renameStoredProject,
} from '../../src/storage/projectOperations';
import project from '../document/fixtures/project-v2.json';
import { createMemoryFileStore } from '../support/memoryFileStore';
import { createMemoryKeyValueStore } from '../support/memoryKeyValueStore';
import { createMemoryProjectRepository } from '../support/memoryProjectRepository';

const THUMBNAIL_PATH = 'thumbnails/original.jpg';
let projects;
let files;
let services;

beforeEach(async () => {
  projects = createMemoryProjectRepository();
  files = createMemoryFileStore();
  services = { projects, files, keyValueStore: createMemoryKeyValueStore() };
  await projects.put(project);
  await files.writeFile(THUMBNAIL_PATH, Uint8Array.of(1));
  await projects.setThumbnail(project.id, 1, THUMBNAIL_PATH);
});

test('renaming changes only the name and the modified date', async () => {
  await renameStoredProject(services, project.id, 'Dusk');

  expect(await projects.get(project.id)).toEqual({
    ...project,
    name: 'Dusk',
    updatedAt: expect.not.stringContaining(project.updatedAt),
    thumbnailPath: THUMBNAIL_PATH,
  });
});

test('renaming to the same name keeps the modified date', async () => {
  await renameStoredProject(services, project.id, project.name);

  expect((await projects.get(project.id)).updatedAt).toBe(project.updatedAt);
});

test('a duplicate is the newest project and shares no thumbnail', async () => {
  await duplicateStoredProject(services, project.id);

  const [copy, original] = await projects.list();
  expect(original.id).toBe(project.id);
  expect(await projects.get(copy.id)).toMatchObject({
    name: 'Crème brûlée copy',
    points: project.points,
    effects: project.effects,
    thumbnailPath: null,
  });
});

test('deleting removes the row and the thumbnail', async () => {
  await deleteStoredProject(services, (await projects.list())[0]);

  expect(await projects.list()).toEqual([]);
  expect(files.contents.size).toBe(0);
});

test('a failed delete keeps the thumbnail', async () => {
  jest.spyOn(projects, 'delete').mockRejectedValue(new Error('I/O error'));

  await expect(
    deleteStoredProject(services, (await projects.list())[0]),
  ).rejects.toThrow('I/O error');
  expect(files.contents.has(THUMBNAIL_PATH)).toBe(true);
});

test('renaming keeps edits that only a draft holds', async () => {
  writeDraft(services.keyValueStore, { ...project, flow: 0.9 });

  await renameStoredProject(services, project.id, 'Dusk');

  expect(await projects.get(project.id)).toMatchObject({
    name: 'Dusk',
    flow: 0.9,
  });
});

test('a deleted project is not restored from its draft', async () => {
  writeDraft(services.keyValueStore, project);

  await deleteStoredProject(services, (await projects.list())[0]);
  await recoverDrafts(services);

  expect(await projects.list()).toEqual([]);
});
