import { StorageFullError } from '../../src/services/fileStore';
import {
  deleteStoredProject,
  exportProjectDocument,
} from '../../src/storage/projectOperations';
import { createStorageReserve } from '../../src/storage/storageReserve';
import { expectImportOf } from '../document/expectations';
import project from '../document/fixtures/project-v2.json';
import { createMemoryFileStore } from '../support/memoryFileStore';
import { createMemoryKeyValueStore } from '../support/memoryKeyValueStore';
import { createMemoryProjectRepository } from '../support/memoryProjectRepository';

const CAPACITY_BYTE_COUNT = 5 * 1024 * 1024;

/** Services on one small disk, where a delete writes a journal as SQLite's does. */
async function createServices() {
  const files = createMemoryFileStore({
    capacityByteCount: CAPACITY_BYTE_COUNT,
  });
  const repository = createMemoryProjectRepository();
  await repository.put(project);
  return {
    files,
    keyValueStore: createMemoryKeyValueStore(),
    renderer: { renderImage: async () => new Uint8Array(500_000) },
    projects: {
      ...repository,
      async delete(id) {
        await files.writeFile('journal', new Uint8Array(32_768));
        await repository.delete(id);
        await files.deleteFile('journal');
      },
    },
  };
}

function fillStorage(files, path) {
  const usedByteCount = [...files.contents.values()].reduce(
    (total, bytes) => total + bytes.length,
    0,
  );
  return files.writeFile(
    path,
    new Uint8Array(CAPACITY_BYTE_COUNT - usedByteCount),
  );
}

describe('when storage fills after launch', () => {
  let services;
  beforeEach(async () => {
    services = await createServices();
    await createStorageReserve(services.files);
    await fillStorage(services.files, 'otherApp/data');
  });

  test('a project can be deleted', async () => {
    const [summary] = await services.projects.list();

    await deleteStoredProject(services, summary);

    expect(await services.projects.list()).toEqual([]);
  });

  test('a document can be exported', async () => {
    const path = await exportProjectDocument(services, project);

    await expectImportOf(services.files.contents.get(path), project);
  });
});

test('without a reserve, cached preset pictures make room', async () => {
  const services = await createServices();
  await fillStorage(services.files, 'presetThumbnails/dusk.jpg');
  await createStorageReserve(services.files);

  const path = await exportProjectDocument(services, project);

  await expectImportOf(services.files.contents.get(path), project);
});

test('with nothing to evict, the cause is reported', async () => {
  const services = await createServices();
  await fillStorage(services.files, 'otherApp/data');

  await expect(exportProjectDocument(services, project)).rejects.toThrow(
    StorageFullError,
  );
});

test('an operation that succeeds keeps the reserve', async () => {
  const services = await createServices();
  await createStorageReserve(services.files);

  await exportProjectDocument(services, project);

  expect(await services.files.listFiles('reserve')).toHaveLength(1);
});

test('a complete reserve is not written again', async () => {
  const { files } = await createServices();
  await createStorageReserve(files);
  const writeFile = jest.spyOn(files, 'writeFile');

  await createStorageReserve(files);

  expect(writeFile).toHaveBeenCalledTimes(0);
});
