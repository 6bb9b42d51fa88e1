import { nativePhotoDecoder } from 'huefold-native';
import { Linking, Platform } from 'react-native';
import { readDir, unlink } from 'react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { photoService } from '../../../src/native/photoService';

jest.mock('huefold-native', () => require('../support/nativeModuleMock'));
jest.mock('react-native-fs', () => require('../support/fileSystemMock'));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const FILE = { uri: 'file:///tmp/1.jpg', name: '1.jpg', byteCount: 4096 };
const ASSET = {
  uri: FILE.uri,
  fileName: '1.jpg',
  fileSize: 4096,
  width: 4032,
  height: 3024,
};

beforeEach(() => jest.resetAllMocks());

describe('pickPhoto', () => {
  test('asks for the original, with no option that resizes or needs a permission', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [ASSET] });
    await photoService.pickPhoto();
    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      assetRepresentationMode: 'current',
    });
  });

  test.each([
    ['a photo', { assets: [ASSET] }, { status: 'picked', file: FILE }],
    ['cancellation', { didCancel: true }, { status: 'cancelled' }],
    ['a denied permission', { errorCode: 'permission' }, { status: 'denied' }],
  ])('reports %s', async (_description, response, expected) => {
    launchImageLibrary.mockResolvedValue(response);
    expect(await photoService.pickPhoto()).toEqual(expected);
  });

  test("keeps the library's message for any other error off the screen", async () => {
    launchImageLibrary.mockResolvedValue({
      errorCode: 'others',
      errorMessage: 'Unsupported file type',
    });
    await expect(photoService.pickPhoto()).rejects.toMatchObject({
      cause: 'Unsupported file type',
      detail: expect.stringContaining('download it to this device'),
    });
  });

  test('rejects the empty asset that iOS returns for a failed load', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: FILE.uri, fileName: '1.jpg', width: 0, height: 0 }],
    });
    await expect(photoService.pickPhoto()).rejects.toThrow(
      "Can't load this photo",
    );
  });
});

describe('retainPickedPhotos', () => {
  const UUID = '0F8FAD5B-D9CB-469F-A165-70867728950E';
  const ENTRY_NAMES = {
    '/app/tmp': [`${UUID}.jpg`, 'app.huefold-Inbox', `${UUID}.huefold`],
    '/app/Caches': ['rn_image_picker_lib_temp_1.heic', 'exports'],
  };

  async function listDeletedPaths() {
    await new Promise(setImmediate);
    return unlink.mock.calls.flat();
  }

  beforeEach(() =>
    readDir.mockImplementation(async directory =>
      ENTRY_NAMES[directory].map(name => ({
        name,
        path: `${directory}/${name}`,
      })),
    ),
  );
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['ios', [`/app/tmp/${UUID}.jpg`, '/app/tmp/app.huefold-Inbox']],
    ['android', ['/app/Caches/rn_image_picker_lib_temp_1.heic']],
  ])(
    "on %s, releasing deletes only the pickers' copies",
    async (platform, expectedPaths) => {
      jest.replaceProperty(Platform, 'OS', platform);
      const release = photoService.retainPickedPhotos();
      release();
      expect(await listDeletedPaths()).toEqual(expectedPaths);
    },
  );

  test('the copies remain while another screen retains them', async () => {
    const releaseFirst = photoService.retainPickedPhotos();
    const releaseSecond = photoService.retainPickedPhotos();
    releaseSecond();
    expect(await listDeletedPaths()).toEqual([]);
    releaseFirst();
  });
});

test('openAccessSettings opens the system settings', async () => {
  await photoService.openAccessSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("measurePhoto returns the platform's size for the file", async () => {
  nativePhotoDecoder.measurePhoto.mockResolvedValue({
    width: 3024,
    height: 4032,
  });
  expect(await photoService.measurePhoto(FILE)).toEqual({
    width: 3024,
    height: 4032,
  });
  expect(nativePhotoDecoder.measurePhoto).toHaveBeenCalledWith(FILE.uri);
});

test('decodePhoto returns the downscaled pixels as bytes', async () => {
  const pixels = Uint8Array.of(10, 20, 30, 255);
  nativePhotoDecoder.decodePhoto.mockResolvedValue({
    width: 1,
    height: 1,
    pixels: pixels.buffer,
  });
  expect(await photoService.decodePhoto(FILE, 128)).toEqual({
    width: 1,
    height: 1,
    pixels,
  });
  expect(nativePhotoDecoder.decodePhoto).toHaveBeenCalledWith(FILE.uri, 128);
});

test.each(['measurePhoto', 'decodePhoto'])(
  '%s rejects for a damaged file',
  async methodName => {
    nativePhotoDecoder[methodName].mockRejectedValue(
      new Error('ImageIO found no image in the file'),
    );
    await expect(photoService[methodName](FILE, 128)).rejects.toThrow(
      'no image',
    );
  },
);
