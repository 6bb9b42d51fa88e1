import * as nativeModule from 'huefold-native';
import {
  createPhotoLibrary,
  createWallpaper,
} from '../../../src/native/exportDestinations';
import { describeError } from '../../../src/utils/errors';

jest.mock('huefold-native', () => require('../support/nativeModuleMock'));
jest.mock('react-native-fs', () => require('../support/fileSystemMock'));

const STILL = { path: 'exports/Dawn.png', mimeType: 'image/png' };
const VIDEO = { path: 'exports/Dawn.mp4', mimeType: 'video/mp4' };

const { nativePhotoLibrary, nativeWallpaper } = nativeModule;

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

describe('the photo library', () => {
  const saveFiles = () => createPhotoLibrary().saveFiles([STILL, VIDEO]);

  beforeEach(() =>
    nativePhotoLibrary.hasAddOnlyAccessLevel.mockReturnValue(true),
  );

  test('is absent where adding would need read access', () => {
    nativePhotoLibrary.hasAddOnlyAccessLevel.mockReturnValue(false);
    expect(createPhotoLibrary()).toBeNull();
  });

  test('receives every file in one call, by its absolute path', async () => {
    nativePhotoLibrary.saveFiles.mockResolvedValue('completed');
    await saveFiles();
    expect(nativePhotoLibrary.saveFiles).toHaveBeenCalledWith([
      { path: '/app/Caches/exports/Dawn.png', mimeType: 'image/png' },
      { path: '/app/Caches/exports/Dawn.mp4', mimeType: 'video/mp4' },
    ]);
  });

  test.each(['completed', 'denied'])('resolves to %s', async status => {
    nativePhotoLibrary.saveFiles.mockResolvedValue(status);
    expect(await saveFiles()).toBe(status);
  });

  test.each([
    ['unsupported', 'Use Share or Save to Files'],
    ['storage-full', 'out of storage'],
    ['failed', 'Something unexpected'],
  ])('explains the status %s', async (status, expectedText) => {
    nativePhotoLibrary.saveFiles.mockResolvedValue(status);
    expect(await saveFiles().catch(describeError)).toContain(expectedText);
  });
});

describe('the wallpaper', () => {
  const setWallpaper = () => createWallpaper().setWallpaper(STILL);

  test('is absent where the module has none', () => {
    jest.replaceProperty(nativeModule, 'nativeWallpaper', null);
    expect(createWallpaper()).toBeNull();
  });

  test("opens the system's screen with the file's absolute path", async () => {
    nativeWallpaper.openWallpaperScreen.mockResolvedValue('completed');
    await setWallpaper();
    expect(nativeWallpaper.openWallpaperScreen).toHaveBeenCalledWith({
      path: '/app/Caches/exports/Dawn.png',
      mimeType: 'image/png',
    });
  });

  test.each([
    ['denied', 'doesn’t allow its wallpaper to be changed'],
    ['unsupported', 'has no wallpaper'],
    ['failed', 'Something unexpected'],
  ])('explains the status %s', async (status, expectedText) => {
    nativeWallpaper.openWallpaperScreen.mockResolvedValue(status);
    expect(await setWallpaper().catch(describeError)).toContain(expectedText);
  });
});
