import { NitroModules } from 'react-native-nitro-modules';
import { createKeyValueStore } from '../../../src/native/keyValueStore';

// Both libraries' own JavaScript runs. Under Jest, MMKV keeps its values in memory.
jest.mock('react-native-nitro-modules', () => {
  const sqlite = { open: jest.fn(), executeAsync: jest.fn() };
  return { NitroModules: { createHybridObject: () => sqlite } };
});

describe('the key-value store', () => {
  test('returns a stored value', () => {
    const store = createKeyValueStore();
    store.setItem('settings', '{}');
    expect(store.getItem('settings')).toBe('{}');
  });

  test('returns null for an absent key', () => {
    expect(createKeyValueStore().getItem('absent')).toBeNull();
  });

  test('removes a value', () => {
    const store = createKeyValueStore();
    store.setItem('marker', '1');
    store.removeItem('marker');
    expect(store.getItem('marker')).toBeNull();
  });
});

describe('the SQL database', () => {
  const sqlite = NitroModules.createHybridObject('NitroSQLite');
  let database;

  beforeEach(() => {
    sqlite.open.mockReset();
    sqlite.executeAsync.mockReset().mockResolvedValue({ results: [] });
    // The library allows one connection to a file for the life of its module.
    jest.isolateModules(() => {
      database = require('../../../src/native/sqlDatabase').createSqlDatabase();
    });
  });

  test('binds the parameters', async () => {
    await database.execute('SELECT ?, ?', ['a', null]);
    expect(sqlite.executeAsync).toHaveBeenCalledWith(
      'huefold.sqlite',
      'SELECT ?, ?',
      ['a', null],
    );
  });

  test('returns the rows', async () => {
    sqlite.executeAsync.mockResolvedValue({ results: [{ user_version: 1 }] });
    expect(await database.execute('PRAGMA user_version')).toEqual([
      { user_version: 1 },
    ]);
  });

  test('runs one statement at a time, in call order', async () => {
    const events = [];
    sqlite.executeAsync.mockImplementation(async (_name, sql) => {
      events.push(`start ${sql}`);
      await new Promise(setImmediate);
      events.push(`end ${sql}`);
      return { results: [] };
    });
    await Promise.all([database.execute('BEGIN'), database.execute('COMMIT')]);
    expect(events).toEqual([
      'start BEGIN',
      'end BEGIN',
      'start COMMIT',
      'end COMMIT',
    ]);
  });

  test('rejects when a statement fails', async () => {
    sqlite.executeAsync.mockRejectedValue(
      new Error('database or disk is full'),
    );
    await expect(database.execute('COMMIT')).rejects.toThrow('disk is full');
  });

  test('retries opening after a failure', async () => {
    sqlite.open.mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });
    await expect(database.execute('BEGIN')).rejects.toThrow('unable to open');
    await expect(database.execute('BEGIN')).resolves.toEqual([]);
  });
});
