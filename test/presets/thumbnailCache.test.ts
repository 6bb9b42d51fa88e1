import { createPlaceholderGradient } from '../../src/presets/placeholderGradient';
import { createThumbnailCache } from '../../src/presets/thumbnailCache';
import { createMemoryFileStore } from '../support/memoryFileStore';
import { createPoints, createProject } from '../support/projects';
import { createPreset } from './samplePresets';

// `flowSeed` identifies a preset in the render requests.
const [FIRST, SECOND, THIRD] = [1, 2, 3].map(flowSeed =>
  createPreset(`P${flowSeed}`, { flowSeed }),
);
const { signal } = new AbortController();

function createFixture(files = createMemoryFileStore()) {
  const renderImage = jest.fn(async () => Uint8Array.of(1));
  return {
    files,
    renderImage,
    cache: createThumbnailCache({ files, renderer: { renderImage } }),
    getRenderedSeeds: () =>
      renderImage.mock.calls.map(([request]) => request.design.flowSeed),
  };
}

test('a later launch reuses the file without rendering', async () => {
  const { cache, files } = createFixture();
  const uri = await cache.getUri(FIRST, signal);
  const laterLaunch = createFixture(files);
  expect(await laterLaunch.cache.getUri(FIRST, signal)).toBe(uri);
  expect(laterLaunch.renderImage).not.toHaveBeenCalled();
});

test('concurrent requests for one preset render it once', async () => {
  const { cache, getRenderedSeeds } = createFixture();
  await Promise.all([cache.getUri(FIRST, signal), cache.getUri(FIRST, signal)]);
  expect(getRenderedSeeds()).toEqual([1]);
});

test('a preset whose design changed under the same id renders again', async () => {
  const { cache, getRenderedSeeds } = createFixture();
  await cache.getUri(FIRST, signal);
  await cache.getUri({ ...SECOND, id: FIRST.id }, signal);
  expect(getRenderedSeeds()).toEqual([1, 2]);
});

test('a file that the system deleted renders again', async () => {
  const { cache, files, getRenderedSeeds } = createFixture();
  await cache.getUri(FIRST, signal);
  const [path] = await files.listFiles('presetThumbnails');
  await files.deleteFile(path);
  await cache.getUri(FIRST, signal);
  expect(getRenderedSeeds()).toEqual([1, 1]);
});

test('visible presets render before other queued ones', async () => {
  const { cache, getRenderedSeeds } = createFixture();
  cache.setVisibleIds([THIRD.id]);
  await Promise.all(
    [FIRST, SECOND, THIRD].map(preset => cache.getUri(preset, signal)),
  );
  expect(getRenderedSeeds()).toEqual([1, 3, 2]);
});

test('a request aborted while queued is not rendered', async () => {
  const { cache, getRenderedSeeds } = createFixture();
  const controller = new AbortController();
  const requests = [
    cache.getUri(FIRST, signal),
    cache.getUri(SECOND, controller.signal),
    cache.getUri(THIRD, signal),
  ];
  controller.abort();
  await Promise.allSettled(requests);
  expect(getRenderedSeeds()).toEqual([1, 3]);
});

test('a failed render does not block the queue', async () => {
  const { cache, renderImage } = createFixture();
  renderImage.mockRejectedValueOnce(new Error('Context lost'));
  const results = await Promise.allSettled(
    [FIRST, SECOND].map(preset => cache.getUri(preset, signal)),
  );
  expect(results.map(result => result.status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});

test('deleteOutdatedFiles removes the files of changed and removed presets only', async () => {
  const { cache, files } = createFixture();
  await cache.getUri(FIRST, signal);
  const currentPaths = await files.listFiles('presetThumbnails');
  await cache.getUri({ ...SECOND, id: FIRST.id }, signal);
  await cache.getUri(THIRD, signal);
  await cache.deleteOutdatedFiles([FIRST]);
  expect(await files.listFiles('presetThumbnails')).toEqual(currentPaths);
});

test('the placeholder runs from the dark side of a design to its light side', () => {
  const points = createPoints([
    [0, 0, '#000'],
    [1, 0, '#000'],
    [0, 1, '#F80'],
    [1, 1, '#F80'],
  ]);
  const { start, end, colors } = createPlaceholderGradient(
    createProject({ points }),
  );
  expect([start.y, end.y]).toEqual([0, 1]);
  expect([colors[0], colors.at(-1)]).toEqual([
    'rgba(0, 0, 0, 1.000)',
    'rgba(255, 136, 0, 1.000)',
  ]);
});
