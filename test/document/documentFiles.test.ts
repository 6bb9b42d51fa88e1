import {
  readDocumentFile,
  writeDocumentFile,
} from '../../src/document/documentFiles';
import { HOSTILE_NAMES } from '../support/hostileNames';
import { createMemoryFileStore } from '../support/memoryFileStore';
import { expectImportOf } from './expectations';
import project from './fixtures/project-v1.json';

const SIZE_REFUSAL = { detail: expect.stringContaining('limit of 20 MB') };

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

test.each(Object.entries(HOSTILE_NAMES))(
  'the file name is safe: %s',
  async (_, name) => {
    const services = {
      files: createMemoryFileStore(),
      renderer: { renderImage: async () => Uint8Array.of(1) },
    };

    const path = await writeDocumentFile(services, { ...project, name });

    expect(path).toMatch(/^exports\/[^./][^/\\"\n\u202E]*\.huefold$/);
    expect(Buffer.byteLength(path)).toBeLessThan(255);
  },
);

test('a document is written even when its thumbnail fails to render', async () => {
  const files = createMemoryFileStore();
  const renderer = { renderImage: () => Promise.reject(new Error('No GPU')) };

  const path = await writeDocumentFile({ files, renderer }, project);

  await expectImportOf(files.contents.get(path), project);
});
