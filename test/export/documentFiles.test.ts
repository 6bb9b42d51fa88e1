import {
  readDocumentFile,
  writeDocumentFile,
} from '../../src/export/documentFiles';
import { shareExportFiles } from '../../src/export/exportFiles';
import { expectImportOf } from '../document/expectations';
import project from '../document/fixtures/project-v2.json';
import { EDGE_CASE_NAMES } from '../support/edgeCaseNames';
import { createMemoryFileStore } from '../support/memoryFileStore';
import { createMemoryKeyValueStore } from '../support/memoryKeyValueStore';

const SIZE_REFUSAL = { detail: expect.stringContaining('limit of 20 MB') };

function createServices() {
  return {
    files: createMemoryFileStore(),
    keyValueStore: createMemoryKeyValueStore(),
    renderer: { renderImage: async () => Uint8Array.of(1) },
    fileExchange: { shareFiles: async () => 'completed' },
  };
}

test('a file that reports over 20 MB is refused without being read', async () => {
  const readFile = jest.fn();

  await expect(
    readDocumentFile({ readFile }, { byteCount: 3e9 }),
  ).rejects.toMatchObject(SIZE_REFUSAL);
  expect(readFile).not.toHaveBeenCalled();
});

test('an oversized file that reports no size is refused', async () => {
  const readFile = async (_file, maxByteCount) => new Uint8Array(maxByteCount);

  await expect(
    readDocumentFile({ readFile }, { byteCount: 0 }),
  ).rejects.toMatchObject(SIZE_REFUSAL);
});

test.each(Object.entries(EDGE_CASE_NAMES))(
  'the file name is safe: %s',
  async (_, name) => {
    const path = await writeDocumentFile(createServices(), {
      ...project,
      name,
    });

    expect(path).toMatch(/^exports\/[^./][^/\\"\n\u202E]*\.huefold$/);
    expect(Buffer.byteLength(path)).toBeLessThan(255);
  },
);

test('a document is written even when its thumbnail fails to render', async () => {
  const services = createServices();
  services.renderer.renderImage = () => Promise.reject(new Error('No GPU'));

  const path = await writeDocumentFile(services, project);

  await expectImportOf(services.files.contents.get(path), project);
});

test('a shared document is not overwritten by another of the same name', async () => {
  const services = createServices();
  const sharedPath = await writeDocumentFile(services, project);
  await shareExportFiles(services, [
    { path: sharedPath, mimeType: 'application/octet-stream' },
  ]);

  await writeDocumentFile(services, { ...project, effects: [] });

  await expectImportOf(services.files.contents.get(sharedPath), project);
});
