import { nativePhotoDecoder } from 'huefold-native';
import { Linking } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { photoService } from '../../../src/native/photoService';

jest.mock('huefold-native', () => require('../support/nativeModuleMock'));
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

  test("rejects with the library's message for any other error", async () => {
    launchImageLibrary.mockResolvedValue({
      errorCode: 'others',
      errorMessage: 'Unsupported file type',
    });
    await expect(photoService.pickPhoto()).rejects.toMatchObject({
      detail: 'Unsupported file type',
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
