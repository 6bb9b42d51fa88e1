import { createThumbnailCache } from '../../../src/storage/thumbnails/thumbnailCache';
import { createMemoryFileStore } from '../../support/memoryFileStore';

const createThumbnail = name => ({
  path: `presetThumbnails/${name}.jpg`,
  loadRequest: async () => ({}),
});

function createFixture() {
  const files = createMemoryFileStore();
  const renderer = { renderImage: async () => Uint8Array.of(1) };
  return {
    cache: createThumbnailCache({ files, renderer }),
    writeFile: jest.spyOn(files, 'writeFile'),
  };
}

test('a pending write does not delay the next thumbnail', async () => {
  const { cache, writeFile } = createFixture();
  writeFile.mockReturnValueOnce(new Promise(() => undefined));
  void cache.loadUri(createThumbnail('first'));

  expect(await cache.loadUri(createThumbnail('second'))).not.toBeNull();
});

test('a failed write rejects only the load that started it', async () => {
  const { cache, writeFile } = createFixture();
  writeFile.mockRejectedValueOnce(new Error('I/O error'));
  const thumbnail = createThumbnail('first');

  const results = await Promise.allSettled([
    cache.loadUri(thumbnail),
    cache.loadUri(thumbnail),
  ]);

  expect(results.map(({ status }) => status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});
