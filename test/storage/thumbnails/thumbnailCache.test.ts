import { DEFAULT_LIBRARY_VIEW } from '../../../src/presets/libraryView';
import { createPresetThumbnail } from '../../../src/presets/presetThumbnail';
import {
  createThumbnailCache,
  MAX_PRESET_THUMBNAIL_COUNT,
} from '../../../src/storage/thumbnails/thumbnailCache';
import { createPreset } from '../../presets/samplePresets';
import { createMemoryFileStore } from '../../support/memoryFileStore';

/** `flowSeed`, counted from 1, identifies a preset in the render requests. */
function createPresets(count) {
  return Array.from({ length: count }, (_, index) =>
    createPreset(`P${index + 1}`, { flowSeed: index + 1 }),
  );
}

const [FIRST, SECOND, THIRD] = createPresets(3);

const createThumbnail = preset =>
  createPresetThumbnail(preset, DEFAULT_LIBRARY_VIEW, 576);

function createFixture(files = createMemoryFileStore()) {
  const renderImage = jest.fn(async () => Uint8Array.of(1));
  const cache = createThumbnailCache({ files, renderer: { renderImage } });
  const loadUri = (preset, options?) =>
    cache.loadUri(createThumbnail(preset), options);
  return {
    files,
    renderImage,
    loadUri,
    loadUris: presets => Promise.all(presets.map(preset => loadUri(preset))),
    getRenderedSeeds: () =>
      renderImage.mock.calls.map(([request]) => request.design.flowSeed),
  };
}

const getPath = preset => createThumbnail(preset).path;

test('a later launch renders nothing, at ten times the catalogue', async () => {
  const presets = createPresets(960);
  const { loadUris, files } = createFixture();
  const uris = await loadUris(presets);
  const laterLaunch = createFixture(files);

  expect(await laterLaunch.loadUris(presets)).toEqual(uris);
  expect(laterLaunch.renderImage).not.toHaveBeenCalled();
});

test('concurrent requests for one preset render it once', async () => {
  const { loadUris, getRenderedSeeds } = createFixture();
  await loadUris([FIRST, FIRST]);
  expect(getRenderedSeeds()).toEqual([1]);
});

test.each([
  ['mesh', { flowSeed: 2 }],
  ['shape', { aspectRatio: '21:9' }],
  ['palette', { hexColors: ['#FF0000'] }],
])('a preset in another %s has another file', (_change, overrides) => {
  expect(
    getPath(
      createPreset('P1', {
        flowSeed: 1,
        motion: FIRST.projectTemplate.motion,
        ...overrides,
      }),
    ),
  ).not.toBe(getPath(FIRST));
});

test('a copy of a design with new ids and timestamps has the same file', () => {
  const copy = createPreset('P1', {
    flowSeed: 1,
    motion: FIRST.projectTemplate.motion,
    updatedAt: '2020-01-01T00:00:00.000Z',
  });
  expect(getPath(copy)).toBe(getPath(FIRST));
});

test('a file that the system deleted renders again', async () => {
  const { loadUri, files, getRenderedSeeds } = createFixture();
  await loadUri(FIRST);
  files.contents.clear();
  await loadUri(FIRST);
  expect(getRenderedSeeds()).toEqual([1, 1]);
});

test('visible presets render before other queued ones', async () => {
  const { loadUri, getRenderedSeeds } = createFixture();
  await Promise.all([
    loadUri(FIRST),
    loadUri(SECOND),
    loadUri(THIRD, { isUrgent: () => true }),
  ]);
  expect(getRenderedSeeds()).toEqual([1, 3, 2]);
});

test('a request aborted while queued is not rendered', async () => {
  const { loadUri, renderImage, getRenderedSeeds } = createFixture();
  const controller = new AbortController();
  renderImage.mockImplementationOnce(async () => {
    controller.abort();
    return Uint8Array.of(1);
  });
  await Promise.allSettled([
    loadUri(FIRST),
    loadUri(SECOND, { signal: controller.signal }),
    loadUri(THIRD),
  ]);
  expect(getRenderedSeeds()).toEqual([1, 3]);
});

test('a failed render does not block the queue', async () => {
  const { loadUri, renderImage } = createFixture();
  renderImage.mockRejectedValueOnce(new Error('Context lost'));
  const results = await Promise.allSettled([loadUri(FIRST), loadUri(SECOND)]);
  expect(results.map(result => result.status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});

test('the first render deletes the files cached by 1.0', async () => {
  const { loadUri, files } = createFixture();
  await files.writeFile('presetThumbnails/p1-9f3c2a10.jpg', Uint8Array.of(1));
  await loadUri(FIRST);
  expect(await files.listFiles('presetThumbnails')).toEqual([getPath(FIRST)]);
});

test('a failed eviction does not fail the load', async () => {
  const { loadUri, files } = createFixture();
  jest.spyOn(files, 'listFiles').mockRejectedValue(new Error('I/O error'));
  expect(await loadUri(FIRST)).toBe(`memory://${getPath(FIRST)}`);
});

describe('when the cache is full', () => {
  const extraPreset = createPreset('Extra');
  let fixture;

  beforeEach(async () => {
    fixture = createFixture();
    await fixture.loadUris([
      FIRST,
      SECOND,
      ...createPresets(MAX_PRESET_THUMBNAIL_COUNT).slice(2),
    ]);
  });

  test('a new file evicts the least recently used one', async () => {
    const { loadUri, files } = fixture;
    await loadUri(FIRST);
    await loadUri(extraPreset);
    expect(
      [FIRST, SECOND].map(preset => files.contents.has(getPath(preset))),
    ).toEqual([true, false]);
  });

  test('the limit counts the files of earlier launches', async () => {
    await createFixture(fixture.files).loadUri(extraPreset);
    expect(fixture.files.contents.size).toBe(MAX_PRESET_THUMBNAIL_COUNT);
  });
});
