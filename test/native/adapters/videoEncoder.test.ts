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
};
const FRAME = { width: 1, height: 1, pixels: Uint8Array.of(255, 0, 0, 255) };

let encoder;

beforeEach(() => {
  jest.resetAllMocks();
  nativeVideoEncoder.start.mockResolvedValue(true);
  nativeVideoEncoder.append.mockResolvedValue(undefined);
  nativeVideoEncoder.finish.mockResolvedValue(undefined);
  nativeVideoEncoder.cancel.mockResolvedValue(undefined);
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
    },
  );
});

test.each([
  [true, 'started'],
  [false, 'refused'],
])('start maps the native result %s to %s', async (nativeResult, expected) => {
  nativeVideoEncoder.start.mockResolvedValue(nativeResult);
  expect(await encoder.start(OPTIONS)).toBe(expected);
});

test("append passes the frame's buffer without copying it", async () => {
  await encoder.append(FRAME);
  expect(nativeVideoEncoder.append.mock.lastCall[0]).toBe(FRAME.pixels.buffer);
});

test('append resolves only after the native encoder has taken the frame', async () => {
  let isFrameTaken = false;
  nativeVideoEncoder.append.mockImplementation(async () => {
    await new Promise(setImmediate);
    isFrameTaken = true;
  });
  await encoder.append(FRAME);
  expect(isFrameTaken).toBe(true);
});

describe.each([
  ['start', OPTIONS],
  ['append', FRAME],
  ['finish', undefined],
])('%s', (methodName, argument) => {
  test('reports full storage', async () => {
    nativeVideoEncoder[methodName].mockRejectedValue(
      new Error('ENOSPC: Disk Full'),
    );
    await expect(encoder[methodName](argument)).rejects.toThrow(
      StorageFullError,
    );
  });

  test('passes an interruption through', async () => {
    const error = new Error('Operation Interrupted');
    nativeVideoEncoder[methodName].mockRejectedValue(error);
    await expect(encoder[methodName](argument)).rejects.toBe(error);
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
