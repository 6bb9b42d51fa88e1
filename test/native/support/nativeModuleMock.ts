/** Stands in for `huefold-native`. */
export const nativeColorPicker = { pickColor: jest.fn() };

export const nativeDeviceInfo = {
  getAvailableMemoryByteCount: jest.fn(),
  hasP3Canvas: jest.fn(),
};

export const nativeFileAccess = {
  readMetadata: jest.fn(),
  readBytes: jest.fn(),
  writeBytes: jest.fn(),
  appendBytes: jest.fn(),
};

export const nativePhotoDecoder = {
  measurePhoto: jest.fn(),
  decodePhoto: jest.fn(),
};

export const nativeVideoEncoder = {
  start: jest.fn(),
  append: jest.fn(),
  finish: jest.fn(),
  cancel: jest.fn(),
};
