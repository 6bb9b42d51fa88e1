import { nativeVideoEncoder } from 'huefold-native';
import { unlink } from 'react-native-fs';
import { createVideoEncoder } from '../../../src/native/videoEncoder';
import { StorageFullError } from '../../../src/services/fileStore';

jest.mock('huefold-native', () => require('../support/nativeModuleMock'));
jest.mock('react-native-fs', () => require('../support/fileSystemMock'));

const OPTIONS = {
  path: 'exports/Loop.mp4',
  size: { width: 1920, height: 1080 },
  fps: 30,
  bitsPerSecond: 8_000_000,
  isBitRateLimit: true,
  keyFrameIntervalSec: 10,
  maxQuantizer: 24,
};

let encoder;

beforeEach(() => {
  jest.resetAllMocks();
  nativeVideoEncoder.start.mockResolvedValue('completed');
  nativeVideoEncoder.finish.mockResolvedValue('completed');
  nativeVideoEncoder.cancel.mockResolvedValue('completed');
  encoder = createVideoEncoder();
});

test('start passes the absolute path and the settings', async () => {
  await encoder.start(OPTIONS);
  expect(nativeVideoEncoder.start).toHaveBeenCalledWith(
    '/app/Caches/exports/Loop.mp4',
    {
      width: 1920,
      height: 1080,
      fps: 30,
      bitsPerSecond: 8_000_000,
      isBitRateLimit: true,
      keyFrameIntervalSec: 10,
      maxQuantizer: 24,
    },
  );
});

test.each([
  ['completed', 'started'],
  ['unsupported', 'refused'],
])('start maps the native result %s to %s', async (nativeResult, expected) => {
  nativeVideoEncoder.start.mockResolvedValue(nativeResult);
  expect(await encoder.start(OPTIONS)).toBe(expected);
});

describe.each(['start', 'finish'])('%s', methodName => {
  test.each([
    ['storage-full', StorageFullError],
    ['failed', 'ended with status failed'],
  ])('rejects for the status %s', async (status, expectedError) => {
    nativeVideoEncoder[methodName].mockResolvedValue(status);
    await expect(encoder[methodName](OPTIONS)).rejects.toThrow(expectedError);
  });
});

describe('cancel', () => {
  beforeEach(() => encoder.start(OPTIONS));

  test('stops the native encoder', async () => {
    await encoder.cancel();
    expect(nativeVideoEncoder.cancel).toHaveBeenCalledTimes(1);
  });

  test('deletes a file that a pending finish completes', async () => {
    await Promise.all([encoder.finish(), encoder.cancel()]);
    expect(unlink).toHaveBeenCalledWith('/app/Caches/exports/Loop.mp4');
  });

  test('keeps a file that was finished earlier', async () => {
    await encoder.finish();
    await encoder.cancel();
    expect(unlink).not.toHaveBeenCalled();
  });
});
