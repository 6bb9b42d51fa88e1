import { shareByReference } from './isolatedRuntime';

/** Stands in for `huefold-native`. */
export const nativeColorPicker = {
  pickColor: jest.fn(),
  dismissPicker: jest.fn(),
};

export const nativeDeviceInfo = {
  getAvailableMemoryByteCount: jest.fn(),
  hasP3Canvas: jest.fn(),
};

export const nativeDocumentTree = { copyFiles: jest.fn() };

export const nativeFileAccess = shareByReference({
  readMetadata: jest.fn(),
  readBytes: jest.fn(),
  writeBytes: jest.fn(),
  writeSlices: jest.fn(),
});

export const nativePhotoDecoder = {
  measurePhoto: jest.fn(),
  decodePhoto: jest.fn(),
};

export const nativePhotoLibrary = {
  hasAddOnlyAccessLevel: jest.fn(),
  saveFiles: jest.fn(),
};

export const nativeVideoEncoder = shareByReference({
  start: jest.fn(),
  appendFrame: jest.fn(),
  finish: jest.fn(),
  cancel: jest.fn(),
});

export const nativeWakeLock = { setKeepScreenOn: jest.fn() };

export const nativeWallpaper = { openWallpaperScreen: jest.fn() };
