import * as nativeModule from 'huefold-native';
import { Platform, TurboModuleRegistry } from 'react-native';
import { getFSInfo } from 'react-native-fs';
import { createFileExchange } from '../../../src/native/fileExchange';
import { StorageFullError } from '../../../src/services/fileStore';

jest.mock('huefold-native', () => require('../support/nativeModuleMock'));
jest.mock('react-native-fs', () => require('../support/fileSystemMock'));
// The picker's and the share sheet's own JavaScript runs above these native modules.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const modules = {
    RNDocumentPicker: {
      pick: jest.fn(),
      pickDirectory: jest.fn(),
      saveDocument: jest.fn(),
      writeDocuments: jest.fn(),
    },
    RNShare: {
      open: jest.fn(),
      isBase64File: async () => false,
      getConstants: () => ({}),
    },
  };
  return {
    ...registry,
    getEnforcing: name => modules[name] ?? registry.getEnforcing(name),
  };
});

const STILL = { path: 'exports/Dawn #2.png', mimeType: 'image/png' };
const STILL_URI = 'file:///app/Caches/exports/Dawn%20%232.png';
const VIDEO = { path: 'exports/Dawn.mp4', mimeType: 'video/mp4' };
const VIDEO_URI = 'file:///app/Caches/exports/Dawn.mp4';

const { nativeDocumentTree, nativeFileAccess } = nativeModule;
const picker = TurboModuleRegistry.getEnforcing('RNDocumentPicker');
const shareSheet = TurboModuleRegistry.getEnforcing('RNShare');
const fileExchange = createFileExchange();

function createPickerError(code: string) {
  return Object.assign(new Error(code), { code });
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

describe('picking', () => {
  const pickedFile = {
    uri: 'file:///inbox/a.huefold',
    name: 'a.huefold',
    size: 512,
    error: null,
  };

  beforeEach(() => picker.pick.mockResolvedValue([{ ...pickedFile }]));

  test.each([
    ['ios', 'app.huefold.document'],
    ['android', '*/*'],
  ])('on %s, pickDocument filters by %s', async (platform, expectedType) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await fileExchange.pickDocument();
    expect(picker.pick.mock.lastCall[0].type).toEqual([expectedType]);
  });

  test('pickImageFile filters by images', async () => {
    await fileExchange.pickImageFile();
    expect(picker.pick.mock.lastCall[0].type).toEqual(['public.image']);
  });

  test('returns the picked file', async () => {
    expect(await fileExchange.pickDocument()).toEqual({
      uri: pickedFile.uri,
      name: 'a.huefold',
      byteCount: 512,
    });
  });

  test('returns a file whose metadata could not be read', async () => {
    picker.pick.mockResolvedValue([
      { ...pickedFile, name: null, size: null, error: 'Query failed' },
    ]);
    expect(await fileExchange.pickDocument()).toEqual({
      uri: pickedFile.uri,
      name: '',
      byteCount: 0,
    });
  });

  test('returns null when the user cancels', async () => {
    picker.pick.mockRejectedValue(createPickerError('OPERATION_CANCELED'));
    expect(await fileExchange.pickDocument()).toBeNull();
  });

  test('passes other errors through', async () => {
    picker.pick.mockRejectedValue(
      createPickerError('UNABLE_TO_OPEN_FILE_TYPE'),
    );
    await expect(fileExchange.pickDocument()).rejects.toThrow(
      'UNABLE_TO_OPEN_FILE_TYPE',
    );
  });
});

describe('readFile', () => {
  const file = { uri: 'content://files/7', name: 'a.huefold', byteCount: 0 };

  test('returns the requested prefix', async () => {
    nativeFileAccess.readBytes.mockResolvedValue(Uint8Array.of(80, 75).buffer);
    expect(await fileExchange.readFile(file, 2)).toEqual(Uint8Array.of(80, 75));
    expect(nativeFileAccess.readBytes).toHaveBeenCalledWith(file.uri, 2);
  });

  test('replaces a Java stack trace with readable text', async () => {
    nativeFileAccess.readBytes.mockRejectedValue(
      new Error(
        'java.lang.SecurityException: Permission Denial\n\tat android.os.Parcel',
      ),
    );
    await expect(fileExchange.readFile(file, 2)).rejects.toMatchObject({
      detail: expect.stringMatching(/^Huefold can’t read this file/),
    });
  });
});

describe('saveFiles', () => {
  const savedFile = {
    uri: 'content://files/8',
    name: 'Dawn #2.png',
    error: null,
  };
  const saveExport = () => fileExchange.saveFiles([STILL]);

  beforeEach(() => {
    picker.writeDocuments.mockResolvedValue([savedFile]);
    getFSInfo.mockResolvedValue({ freeSpace: 1e9 });
  });

  test('on iOS, copies the file from its percent-encoded URI', async () => {
    await saveExport();
    expect(picker.writeDocuments.mock.lastCall[0]).toMatchObject({
      sourceUris: [STILL_URI],
      copy: true,
    });
  });

  test('on Android, suggests the name and the type', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await saveExport();
    expect(picker.saveDocument.mock.lastCall[0]).toMatchObject({
      fileName: 'Dawn #2.png',
      mimeType: 'image/png',
    });
  });

  test('reports completion', async () => {
    expect(await saveExport()).toBe('completed');
  });

  test('reports cancellation', async () => {
    picker.writeDocuments.mockRejectedValue(
      createPickerError('OPERATION_CANCELED'),
    );
    expect(await saveExport()).toBe('cancelled');
  });

  test('rejects with an error that the result carries', async () => {
    picker.writeDocuments.mockResolvedValue([
      { ...savedFile, error: 'No data was copied' },
    ]);
    await expect(saveExport()).rejects.toThrow('No data was copied');
  });

  test('reports a failure with no free space as full storage', async () => {
    picker.writeDocuments.mockRejectedValue(createPickerError('EUNSPECIFIED'));
    getFSInfo.mockResolvedValue({ freeSpace: 0 });
    await expect(saveExport()).rejects.toThrow(StorageFullError);
  });

  test('on iOS, saves several files through one dialog', async () => {
    jest.replaceProperty(nativeModule, 'nativeDocumentTree', null);
    await fileExchange.saveFiles([STILL, VIDEO]);
    expect(picker.writeDocuments.mock.calls).toEqual([
      [expect.objectContaining({ sourceUris: [STILL_URI, VIDEO_URI] })],
    ]);
  });

  describe('for several files on Android', () => {
    const saveSet = () => fileExchange.saveFiles([STILL, VIDEO]);

    beforeEach(() => {
      jest.replaceProperty(Platform, 'OS', 'android');
      picker.pickDirectory.mockResolvedValue({ uri: 'content://tree/1' });
    });

    test('copies them to the picked directory', async () => {
      nativeDocumentTree.copyFiles.mockResolvedValue('completed');
      expect(await saveSet()).toBe('completed');
      expect(nativeDocumentTree.copyFiles).toHaveBeenCalledWith(
        [
          { path: '/app/Caches/exports/Dawn #2.png', mimeType: 'image/png' },
          { path: '/app/Caches/exports/Dawn.mp4', mimeType: 'video/mp4' },
        ],
        'content://tree/1',
      );
    });

    test('reports cancellation', async () => {
      picker.pickDirectory.mockRejectedValue(
        createPickerError('OPERATION_CANCELED'),
      );
      expect(await saveSet()).toBe('cancelled');
    });

    test.each([
      ['denied', 'Choose another'],
      ['storage-full', 'out of storage'],
    ])('explains the status %s', async (status, expectedText) => {
      nativeDocumentTree.copyFiles.mockResolvedValue(status);
      await expect(saveSet()).rejects.toMatchObject({
        detail: expect.stringContaining(expectedText),
      });
    });
  });
});

describe('shareFiles', () => {
  const shareExport = () => fileExchange.shareFiles([STILL]);

  test('shares the percent-encoded URI with its type', async () => {
    shareSheet.open.mockResolvedValue({ success: true, message: '' });
    await shareExport();
    expect(shareSheet.open.mock.lastCall[0]).toMatchObject({
      urls: [STILL_URI],
      type: 'image/png',
    });
  });

  test.each([
    ['one file', [STILL], { url: STILL_URI }],
    ['several files', [STILL, VIDEO], { urls: [STILL_URI, VIDEO_URI] }],
  ])(
    'on Android, selects the intent for %s',
    async (_description, files, expectedOptions) => {
      jest.replaceProperty(Platform, 'OS', 'android');
      shareSheet.open.mockResolvedValue({ success: true, message: '' });
      await fileExchange.shareFiles(files);
      expect(shareSheet.open.mock.lastCall[0]).toEqual({
        ...expectedOptions,
        type: 'image/png',
        failOnCancel: false,
      });
    },
  );

  test.each([
    [true, 'completed'],
    [false, 'cancelled'],
  ])('maps success %s to %s', async (success, expected) => {
    shareSheet.open.mockResolvedValue({ success, message: '' });
    expect(await shareExport()).toBe(expected);
  });

  test('rejects when the share target fails', async () => {
    shareSheet.open.mockRejectedValue(new Error('activityError'));
    await expect(shareExport()).rejects.toThrow('activityError');
  });
});
