import {
  deleteLeftoverExports,
  SHARED_FILE_RETENTION_MS,
  shareExportFiles,
} from '../../src/export/exportFiles';
import { createExportJob } from '../../src/export/exportJob';
import { createExportFixture, createPlan } from './support';

const PATH = 'exports/Untitled-16x16.png';
const FILES = [{ path: PATH, mimeType: 'image/png' }];

async function createFixtureWithFile() {
  const fixture = createExportFixture();
  await fixture.files.writeFile(PATH, Uint8Array.of(1));
  return fixture;
}

afterEach(() => jest.restoreAllMocks());

test('clean-up deletes leftover exports and nothing else', async () => {
  const { services, files } = await createFixtureWithFile();
  await files.writeFile('thumbnails/a.jpg', Uint8Array.of(1));
  await deleteLeftoverExports(services);
  expect([...files.contents.keys()]).toEqual(['thumbnails/a.jpg']);
});

test('a new export neither deletes nor overwrites a file that was just shared', async () => {
  const { services, files, job } = await createFixtureWithFile();
  await shareExportFiles(services, FILES);
  await job.start([createPlan('png')]);
  expect([...files.contents.keys()]).toEqual([
    PATH,
    'exports/Untitled-16x16 2.png',
  ]);
});

test('a shared file is deleted after the retention period', async () => {
  const { services, files } = await createFixtureWithFile();
  await shareExportFiles(services, FILES);
  jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.now() + SHARED_FILE_RETENTION_MS);
  await deleteLeftoverExports(services);
  expect(files.contents.size).toBe(0);
});

test('a damaged record of shared files does not stop the clean-up', async () => {
  const { services, files, keyValueStore } = await createFixtureWithFile();
  keyValueStore.setItem('sharedExports', '{');
  await deleteLeftoverExports(services);
  expect(files.contents.size).toBe(0);
});

test('a share goes ahead when its record cannot be stored', async () => {
  const { services, keyValueStore } = await createFixtureWithFile();
  keyValueStore.setItem = () => {
    throw new Error('Quota exceeded');
  };
  expect(await shareExportFiles(services, FILES)).toBe('completed');
});

test('a job stops offering a file that another job has replaced', async () => {
  const { services, job, getStatus } = createExportFixture();
  await job.start([createPlan('png')]);
  await createExportJob(services).start([createPlan('png')]);
  expect(getStatus()).toEqual({ state: 'idle' });
});
