import { nativeFileAccess } from 'huefold-native';
import { Platform, TurboModuleRegistry } from 'react-native';
import { createFileExchange } from '../../../src/native/fileExchange';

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

const EXPORT_PATH = 'exports/Dawn #2.png';
const EXPORT_URI = 'file:///app/Caches/exports/Dawn%20%232.png';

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

  test('rejects when the file cannot be read', async () => {
    nativeFileAccess.readBytes.mockRejectedValue(
      new Error('Permission Denial'),
    );
    await expect(fileExchange.readFile(file, 2)).rejects.toThrow(
      'Permission Denial',
    );
  });
});

describe('saveFile', () => {
  const savedFile = {
    uri: 'content://files/8',
    name: 'Dawn #2.png',
    error: null,
  };
  const saveExport = () => fileExchange.saveFile(EXPORT_PATH, 'image/png');

  beforeEach(() => picker.writeDocuments.mockResolvedValue([savedFile]));

  test('on iOS, copies the file from its percent-encoded URI', async () => {
    await saveExport();
    expect(picker.writeDocuments.mock.lastCall[0]).toMatchObject({
      sourceUris: [EXPORT_URI],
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
});

describe('shareFile', () => {
  const shareExport = () => fileExchange.shareFile(EXPORT_PATH, 'image/png');

  test('shares the percent-encoded URI with its type', async () => {
    shareSheet.open.mockResolvedValue({ success: true, message: '' });
    await shareExport();
    expect(shareSheet.open.mock.lastCall[0]).toMatchObject({
      urls: [EXPORT_URI],
      type: 'image/png',
    });
  });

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
