import { getFSInfo } from 'react-native-fs';
import { createMMKV } from 'react-native-mmkv';
import { NitroModules } from 'react-native-nitro-modules';
import { createKeyValueStore } from '../../../src/native/keyValueStore';
import { StorageFullError } from '../../../src/services/fileStore';

jest.mock('react-native-fs', () => require('../support/fileSystemMock'));
// Both libraries' own JavaScript runs. Under Jest, MMKV keeps its values in memory.
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));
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

  test('reports a failed write as full storage', () => {
    createMMKV.mockReturnValueOnce({
      set() {
        throw new Error('Failed to set value for key "settings"!');
      },
    });
    expect(() => createKeyValueStore().setItem('settings', '{}')).toThrow(
      StorageFullError,
    );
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
    getFSInfo.mockResolvedValue({ freeSpace: 1e9 });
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

  describe('when a statement fails', () => {
    beforeEach(() =>
      sqlite.executeAsync.mockRejectedValueOnce(new Error('disk I/O error')),
    );

    test('rejects with its error if the database is intact', async () => {
      sqlite.executeAsync.mockResolvedValue({
        results: [{ quick_check: 'ok' }],
      });
      await expect(database.execute('COMMIT')).rejects.toMatchObject({
        name: 'NitroSQLiteError',
        message: 'disk I/O error',
      });
    });

    test('reports full storage if no space is free', async () => {
      getFSInfo.mockResolvedValue({ freeSpace: 4096 });
      await expect(database.execute('COMMIT')).rejects.toMatchObject({
        detail: expect.stringContaining('out of storage'),
      });
    });

    test.each([
      [
        'lists a fault',
        async () => ({ results: [{ quick_check: 'Page 4 is never used' }] }),
      ],
      ['fails', () => Promise.reject(new Error('file is not a database'))],
    ])(
      'reports corruption if the integrity check %s',
      async (_description, runCheck) => {
        sqlite.executeAsync.mockImplementation(runCheck);
        await expect(database.execute('COMMIT')).rejects.toMatchObject({
          detail: expect.stringContaining('is damaged'),
        });
      },
    );
  });

  test('retries opening after a failure', async () => {
    sqlite.open.mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });
    await expect(database.execute('BEGIN')).rejects.toThrow('unable to open');
    await expect(database.execute('BEGIN')).resolves.toEqual([]);
  });
});
