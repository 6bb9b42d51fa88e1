import { UnreadableProjectError } from '../../src/services/projectRepository';
import { createSqlProjectRepository } from '../../src/storage/sqlProjectRepository';
import project from '../document/fixtures/project-v2.json';
import { EDGE_CASE_NAMES } from '../support/edgeCaseNames';
import { createMemoryProjectRepository } from '../support/memoryProjectRepository';
import { startSqlite } from '../support/sqlite';

const openDatabase = startSqlite();

describe.each([
  ['SQLite', async () => createSqlProjectRepository(await openDatabase())],
  ['the in-memory stand-in', async () => createMemoryProjectRepository()],
])('%s', (_, createRepository) => {
  let projects;
  beforeEach(async () => {
    projects = await createRepository();
  });

  test('get returns the project that was put', async () => {
    await projects.put(project);
    expect(await projects.get(project.id)).toEqual(project);
  });

  test('get returns null after delete', async () => {
    await projects.put(project);
    await projects.delete(project.id);
    expect(await projects.get(project.id)).toBeNull();
  });

  test('a second put replaces the summary and raises its revision', async () => {
    await projects.put({
      ...project,
      name: 'Draft',
      motion: { ...project.motion, enabled: false },
    });
    await projects.put(project);

    expect(await projects.list()).toEqual([
      {
        id: project.id,
        name: project.name,
        updatedAt: project.updatedAt,
        loopDurationSec: 6.5,
        revision: 2,
        thumbnailPath: null,
      },
    ]);
  });

  test('list is sorted newest first', async () => {
    for (const year of ['2025', '2026', '2024']) {
      await projects.put({
        ...project,
        id: year,
        updatedAt: `${year}-01-01T00:00:00.000Z`,
      });
    }
    expect((await projects.list()).map(({ id }) => id)).toEqual([
      '2026',
      '2025',
      '2024',
    ]);
  });

  test('operations that are not awaited complete in call order', async () => {
    const results = await Promise.all([
      projects.put({ ...project, name: 'First' }),
      projects.put({ ...project, name: 'Second' }),
      projects.get(project.id),
    ]);
    expect(results[2].name).toBe('Second');
  });

  test.each(Object.entries(EDGE_CASE_NAMES))(
    'a name is stored exactly: %s',
    async (_label, name) => {
      await projects.put({ ...project, name });

      expect(await projects.get(project.id)).toMatchObject({ name });
      expect(await projects.list()).toMatchObject([{ name }]);
    },
  );

  test('put keeps the stored thumbnail', async () => {
    await projects.put(project);
    await projects.setThumbnail(project.id, 1, 'thumbnails/a.jpg');
    await projects.put({ ...project, thumbnailPath: 'thumbnails/stale.jpg' });

    expect((await projects.get(project.id)).thumbnailPath).toBe(
      'thumbnails/a.jpg',
    );
  });

  test('setThumbnail refuses an earlier revision', async () => {
    await projects.put(project);
    await projects.put(project);

    expect(await projects.setThumbnail(project.id, 1, 'thumbnails/a.jpg')).toBe(
      false,
    );
    expect(await projects.list()).toMatchObject([{ thumbnailPath: null }]);
  });
});

describe('the SQL repository', () => {
  let database;
  let projects;
  beforeEach(async () => {
    database = await openDatabase();
    projects = createSqlProjectRepository(database);
    await projects.put(project);
  });

  test('listing reads only an index that holds no JSON, without sorting', async () => {
    const execute = jest.spyOn(database, 'execute');
    await projects.list();
    const [[sql]] = execute.mock.calls;

    const plan = await database.execute(`EXPLAIN QUERY PLAN ${sql}`);
    const columns = await database.execute(
      'PRAGMA index_info(project_summaries)',
    );

    expect(plan.map(step => step.detail)).toEqual([
      'SCAN projects USING COVERING INDEX project_summaries',
    ]);
    expect(columns.map(column => column.name)).not.toContain('project_json');
  });

  test.each(['{"name":', '{"points":[]}'])(
    'the row %s is unreadable, yet listed and kept',
    async json => {
      await database.execute('UPDATE projects SET project_json = ?', [json]);

      await expect(projects.get(project.id)).rejects.toThrow(
        UnreadableProjectError,
      );
      expect(await projects.list()).toMatchObject([{ name: project.name }]);
    },
  );

  test('a row of a newer schema version is not called damaged', async () => {
    await projects.put({ ...project, schemaVersion: 99 });

    await expect(projects.get(project.id)).rejects.toMatchObject({
      detail: expect.stringContaining('later release'),
    });
  });

  test('a put on a full disk rejects and keeps the previous save', async () => {
    await database.execute('PRAGMA max_page_count = 1');

    await expect(
      projects.put({ ...project, name: 'x'.repeat(100_000) }),
    ).rejects.toThrow('full');
    expect(await projects.get(project.id)).toEqual(project);
  });
});
