import { createThumbnailCache } from '../../src/storage/thumbnailCache';
import { createMemoryFileStore } from '../support/memoryFileStore';
import { createMemoryProjectRepository } from '../support/memoryProjectRepository';
import { createProject } from '../support/projects';

const project = createProject({ id: 'dusk' });
let projects;
let files;
let renderImage;
let thumbnails;

beforeEach(async () => {
  projects = createMemoryProjectRepository();
  files = createMemoryFileStore();
  renderImage = jest.fn(async () => Uint8Array.of(1));
  thumbnails = createThumbnailCache({
    projects,
    files,
    renderer: { renderImage },
  });
  await projects.put(project);
});

async function loadThumbnail(signal?) {
  const [summary] = await projects.list();
  return thumbnails.loadUri(summary, signal);
}

function runDuringNextRender(action) {
  renderImage.mockImplementationOnce(async () => {
    await action();
    return Uint8Array.of(1);
  });
}

test('a current thumbnail is rendered once', async () => {
  await loadThumbnail();

  expect(await loadThumbnail()).toBe('memory://thumbnails/dusk-1.jpg');
  expect(renderImage).toHaveBeenCalledTimes(1);
});

test('a save replaces the file with one of a new name', async () => {
  await loadThumbnail();
  await projects.put(project);
  await loadThumbnail();

  expect(await files.listFiles('thumbnails')).toEqual([
    'thumbnails/dusk-2.jpg',
  ]);
});

test('a missing file is rendered again', async () => {
  await loadThumbnail();
  files.contents.clear();

  expect(await loadThumbnail()).toBe('memory://thumbnails/dusk-1.jpg');
});

test('a failed render keeps the outdated file', async () => {
  await loadThumbnail();
  await projects.put(project);
  renderImage.mockRejectedValueOnce(new Error('No GPU'));

  await expect(loadThumbnail()).rejects.toThrow('No GPU');
  expect(await files.listFiles('thumbnails')).toEqual([
    'thumbnails/dusk-1.jpg',
  ]);
});

test('a save during a render is kept, and the render discarded', async () => {
  runDuringNextRender(() => projects.put({ ...project, name: 'Newer' }));

  await loadThumbnail();

  expect(await projects.get('dusk')).toMatchObject({
    name: 'Newer',
    thumbnailPath: null,
  });
  expect(files.contents.size).toBe(0);
});

test('a delete during a render leaves no row and no file', async () => {
  runDuringNextRender(() => projects.delete('dusk'));

  await loadThumbnail();

  expect(await projects.list()).toEqual([]);
  expect(files.contents.size).toBe(0);
});

test('a queued render is dropped when its cell scrolls away', async () => {
  const controller = new AbortController();
  runDuringNextRender(() => controller.abort());

  await Promise.allSettled([loadThumbnail(), loadThumbnail(controller.signal)]);
  await thumbnails.deleteOrphans();

  expect(renderImage).toHaveBeenCalledTimes(1);
});

test('only files that no project refers to are orphans', async () => {
  await loadThumbnail();
  await files.writeFile('thumbnails/deleted-3.jpg', Uint8Array.of(1));

  await thumbnails.deleteOrphans();

  expect(await files.listFiles('thumbnails')).toEqual([
    'thumbnails/dusk-1.jpg',
  ]);
});
