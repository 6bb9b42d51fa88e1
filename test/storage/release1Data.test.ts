import { readFileSync } from 'node:fs';
import path from 'node:path';
import { recoverDrafts } from '../../src/storage/projectDrafts';
import { createSettingsStore } from '../../src/storage/settingsStore';
import { createSqlProjectRepository } from '../../src/storage/sqlProjectRepository';
import { addVersion2Defaults } from '../document/expectations';
import project from '../document/fixtures/project-v1.json';
import { createMemoryKeyValueStore } from '../support/memoryKeyValueStore';
import { startSqlite } from '../support/sqlite';
import storedValues from './fixtures/key-value-v1.json';

const openDatabase = startSqlite();
let projects;
let keyValueStore;

beforeEach(async () => {
  const dump = readFileSync(
    path.join(__dirname, 'fixtures/database-v1.sql'),
    'utf8',
  );
  projects = createSqlProjectRepository(await openDatabase(dump));
  keyValueStore = createMemoryKeyValueStore(storedValues);
});

test('a row written by release 1.0 is listed', async () => {
  expect(await projects.list()).toMatchObject([
    { id: project.id, name: project.name },
  ]);
});

test('a row written by release 1.0 opens whole', async () => {
  expect(await projects.get(project.id)).toEqual(addVersion2Defaults(project));
});

test('a draft written by release 1.0 is recovered whole', async () => {
  const draft = JSON.parse(storedValues.projectDrafts)[project.id];

  await recoverDrafts({ projects, keyValueStore });

  expect(await projects.get(project.id)).toEqual({
    ...addVersion2Defaults(draft),
    thumbnailPath: null,
  });
});

test('the settings in the key-value store of release 1.0 load', () => {
  expect(createSettingsStore(keyValueStore).getState()).toMatchObject(
    JSON.parse(storedValues.settings).state,
  );
});
