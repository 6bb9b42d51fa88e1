import { version } from '../../../package.json';
import {
  createProjectThumbnail,
  deleteOrphanThumbnails,
} from '../../../src/storage/thumbnails/projectThumbnail';
import { createThumbnailCache } from '../../../src/storage/thumbnails/thumbnailCache';
import { createMemoryFileStore } from '../../support/memoryFileStore';
import { createMemoryProjectRepository } from '../../support/memoryProjectRepository';
import { createProject } from '../../support/projects';

const project = createProject({ id: 'dusk' });
const FIRST_PATH = `thumbnails/dusk-1-${version}.jpg`;
let projects;
let files;
let renderImage;
let thumbnails;

beforeEach(async () => {
  projects = createMemoryProjectRepository();
  files = createMemoryFileStore();
  renderImage = jest.fn(async () => Uint8Array.of(1));
  thumbnails = createThumbnailCache({
    files,
    renderer: { renderImage },
  });
  await projects.put(project);
});

async function loadThumbnail(signal?) {
  const [summary] = await projects.list();
  return thumbnails.loadUri(
    createProjectThumbnail({ projects, files }, summary),
    { signal },
  );
}

function runDuringNextRender(action) {
  renderImage.mockImplementationOnce(async () => {
    await action();
    return Uint8Array.of(1);
  });
}

test('a current thumbnail is rendered once', async () => {
  await loadThumbnail();

  expect(await loadThumbnail()).toBe(`memory://${FIRST_PATH}`);
  expect(renderImage).toHaveBeenCalledTimes(1);
});

test('a save replaces the file with one of a new name', async () => {
  await loadThumbnail();
  await projects.put(project);
  await loadThumbnail();

  expect(await files.listFiles('thumbnails')).toEqual([
    `thumbnails/dusk-2-${version}.jpg`,
  ]);
});

test('a missing file is rendered again', async () => {
  await loadThumbnail();
  files.contents.clear();

  expect(await loadThumbnail()).toBe(`memory://${FIRST_PATH}`);
});

test('a failed render keeps the outdated file', async () => {
  await loadThumbnail();
  await projects.put(project);
  renderImage.mockRejectedValueOnce(new Error('No GPU'));

  await expect(loadThumbnail()).rejects.toThrow('No GPU');
  expect(await files.listFiles('thumbnails')).toEqual([FIRST_PATH]);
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

test('a delete that unmounts the card during a render leaves no file', async () => {
  const controller = new AbortController();
  runDuringNextRender(async () => {
    await projects.delete('dusk');
    controller.abort();
  });

  // The second load is queued behind the aborted one, and so waits for its end.
  await Promise.allSettled([loadThumbnail(controller.signal), loadThumbnail()]);

  expect(files.contents.size).toBe(0);
});

test('a picture cached by 1.0 is replaced', async () => {
  await files.writeFile('thumbnails/dusk-1.jpg', Uint8Array.of(1));
  await projects.setThumbnail('dusk', 1, 'thumbnails/dusk-1.jpg');

  await loadThumbnail();

  expect(await files.listFiles('thumbnails')).toEqual([FIRST_PATH]);
});

test('a cached picture loads without reading its project', async () => {
  await loadThumbnail();
  const getProject = jest.spyOn(projects, 'get');

  await loadThumbnail();

  expect(getProject).not.toHaveBeenCalled();
});

test('a file that is written but not yet recorded is no orphan', async () => {
  await files.writeFile(FIRST_PATH, Uint8Array.of(1));

  await deleteOrphanThumbnails({ projects, files });

  expect(files.contents.has(FIRST_PATH)).toBe(true);
});

test('only files that no project refers to are orphans', async () => {
  await loadThumbnail();
  await files.writeFile('thumbnails/deleted-3.jpg', Uint8Array.of(1));

  await deleteOrphanThumbnails({ projects, files });

  expect(await files.listFiles('thumbnails')).toEqual([FIRST_PATH]);
});
