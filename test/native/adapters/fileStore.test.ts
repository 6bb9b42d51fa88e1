import { nativeFileAccess } from 'huefold-native';
import { exists, readDir, stat, unlink } from 'react-native-fs';
import { fileStore } from '../../../src/native/fileStore';
import { OutOfMemoryError } from '../../../src/services/device';
import { StorageFullError } from '../../../src/services/fileStore';

jest.mock('huefold-native', () => require('../support/nativeModuleMock'));
jest.mock('react-native-fs', () => require('../support/fileSystemMock'));

beforeEach(() => jest.resetAllMocks());

describe('writeFile', () => {
  const nativeWrite = nativeFileAccess.writeBytes;
  const bytes = Uint8Array.of(1, 2, 3, 4);

  beforeEach(() => nativeWrite.mockResolvedValue('completed'));

  test.each([
    ['thumbnails/a.webp', '/app/Documents/thumbnails/a.webp'],
    ['presetThumbnails/a.webp', '/app/Caches/presetThumbnails/a.webp'],
    ['exports/a.png', '/app/Caches/exports/a.png'],
  ])('writes %s to %s', async (path, expectedPath) => {
    await fileStore.writeFile(path, bytes);
    expect(nativeWrite.mock.lastCall[0]).toBe(expectedPath);
  });

  test('passes a whole buffer without copying it', async () => {
    await fileStore.writeFile('exports/a.png', bytes);
    expect(nativeWrite.mock.lastCall[1]).toBe(bytes.buffer);
  });

  test('passes only the bytes of a subarray', async () => {
    await fileStore.writeFile('exports/a.png', bytes.subarray(1, 3));
    expect(new Uint8Array(nativeWrite.mock.lastCall[1])).toEqual(
      Uint8Array.of(2, 3),
    );
  });

  test.each([
    ['storage-full', StorageFullError],
    ['out-of-memory', OutOfMemoryError],
    ['failed', 'ended with status failed'],
  ])('rejects for the status %s', async (status, expectedError) => {
    nativeWrite.mockResolvedValue(status);
    await expect(fileStore.writeFile('exports/a.png', bytes)).rejects.toThrow(
      expectedError,
    );
  });

  test.each(['mmkv/settings', '/etc/a', 'exports/../huefold.sqlite'])(
    'rejects the path %s',
    async path => {
      await expect(fileStore.writeFile(path, bytes)).rejects.toThrow(
        'inside a StorageDirectory',
      );
    },
  );
});

describe('deleteFile', () => {
  test('unlinks the absolute path', async () => {
    await fileStore.deleteFile('exports/a.png');
    expect(unlink).toHaveBeenCalledWith('/app/Caches/exports/a.png');
  });

  test('resolves when the file is absent', async () => {
    unlink.mockRejectedValue(new Error('File does not exist'));
    exists.mockResolvedValue(false);
    await expect(
      fileStore.deleteFile('exports/a.png'),
    ).resolves.toBeUndefined();
  });

  test('rejects when the file remains', async () => {
    unlink.mockRejectedValue(new Error('EPERM'));
    exists.mockResolvedValue(true);
    await expect(fileStore.deleteFile('exports/a.png')).rejects.toThrow(
      'EPERM',
    );
  });
});

describe('listFiles', () => {
  test('returns relative paths of files only', async () => {
    exists.mockResolvedValue(true);
    readDir.mockResolvedValue([
      { name: 'a.png', isFile: () => true },
      { name: 'nested', isFile: () => false },
    ]);
    expect(await fileStore.listFiles('exports')).toEqual(['exports/a.png']);
  });

  test('returns no paths when the system has purged the directory', async () => {
    exists.mockResolvedValue(false);
    expect(await fileStore.listFiles('exports')).toEqual([]);
  });
});

test('getFileSize returns the size from stat', async () => {
  stat.mockResolvedValue({ size: 2048 });
  expect(await fileStore.getFileSize('exports/a.png')).toBe(2048);
});

describe('getImageUri', () => {
  test('percent-encodes the file name', async () => {
    exists.mockResolvedValue(true);
    expect(await fileStore.getImageUri('exports/50% #1 é.png')).toBe(
      'file:///app/Caches/exports/50%25%20%231%20%C3%A9.png',
    );
  });

  test('returns null for an absent file', async () => {
    exists.mockResolvedValue(false);
    expect(await fileStore.getImageUri('thumbnails/a.webp')).toBeNull();
  });
});
