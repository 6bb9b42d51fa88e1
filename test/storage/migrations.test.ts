import { migrateDatabase, MIGRATIONS } from '../../src/storage/migrations';
import { createSqlProjectRepository } from '../../src/storage/sqlProjectRepository';
import project from '../document/fixtures/project-v2.json';
import { startSqlite } from '../support/sqlite';

const openDatabase = startSqlite();

async function readSchema(database) {
  const [{ user_version: version }] = await database.execute(
    'PRAGMA user_version',
  );
  const tables = await database.execute(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  return { version, tableNames: tables.map(table => table.name) };
}

test('a new database gets the current version', async () => {
  const database = await openDatabase();

  await migrateDatabase(database, MIGRATIONS);

  expect(await readSchema(database)).toEqual({
    version: MIGRATIONS.length,
    tableNames: ['projects'],
  });
});

test('only pending migrations run', async () => {
  const database = await openDatabase('PRAGMA user_version = 1');

  await migrateDatabase(database, [
    ['CREATE TABLE one (a)'],
    ['CREATE TABLE two (a)'],
  ]);

  expect(await readSchema(database)).toEqual({
    version: 2,
    tableNames: ['two'],
  });
});

test('a failed migration changes nothing', async () => {
  const database = await openDatabase();

  await expect(
    migrateDatabase(database, [['CREATE TABLE one (a)'], ['NOT SQL']]),
  ).rejects.toThrow('syntax error');

  expect(await readSchema(database)).toEqual({ version: 0, tableNames: [] });
});

test('a newer database is refused and left untouched', async () => {
  const database = await openDatabase(
    'CREATE TABLE designs (a); PRAGMA user_version = 99',
  );

  await expect(
    createSqlProjectRepository(database).put(project),
  ).rejects.toThrow('Made with a newer version');

  expect(await readSchema(database)).toEqual({
    version: 99,
    tableNames: ['designs'],
  });
});

test('the next operation retries a migration that failed', async () => {
  const database = await openDatabase('PRAGMA query_only = ON');
  const projects = createSqlProjectRepository(database);
  await expect(projects.list()).rejects.toThrow('readonly');

  await database.execute('PRAGMA query_only = OFF');

  expect(await projects.list()).toEqual([]);
});
