import { Skia } from '@shopify/react-native-skia';
import { nativeFileAccess, nativeVideoEncoder } from 'huefold-native';
import { createWorkletRenderer } from '../../../src/native/backgroundRenderer';
import { OutOfMemoryError } from '../../../src/services/device';
import { StorageFullError } from '../../../src/services/fileStore';
import { createRampProject } from '../../support/ramps';
import { watchCollection } from '../support/collector';
import {
  takeUndisposedTypeNames,
  trackGpuObjects,
} from '../support/gpuObjects';
import { shareByReference } from '../support/isolatedRuntime';

jest.mock('huefold-native', () => require('../support/nativeModuleMock'));
jest.mock('react-native-fs', () => require('../support/fileSystemMock'));
jest.mock(
  'react-native-worklets',
  () => require('../support/workletsMock').workletsMock,
);

const REQUEST = {
  // A dark ramp also takes the debanding pass.
  design: createRampProject('#0A0A14', '#1C2038'),
  timeSec: 0,
  size: { width: 160, height: 4 },
  colorSpace: 'srgb',
};
const ENCODING = { format: 'webp', quality: 90 };

const { signal } = new AbortController();
let renderer;

const renderStill = () =>
  renderer.renderStill(REQUEST, ENCODING, {
    path: 'exports/a.webp',
    signal,
    onPaintProgress: jest.fn(),
    onEncodeStart: jest.fn(),
  });
const renderVideo = () =>
  renderer.renderVideo([REQUEST, REQUEST, REQUEST], {
    signal,
    onFrameAppended: jest.fn(),
  });

/** Makes `readPixels` fill the buffer that it is given, as it does on phones. */
function emulateNativeReadPixels() {
  const canvasPrototype = Object.getPrototypeOf(
    Skia.Surface.Make(1, 1).getCanvas(),
  );
  const { readPixels } = canvasPrototype;
  jest
    .spyOn(canvasPrototype, 'readPixels')
    .mockImplementation(function (x, y, info, buffer) {
      const pixels = readPixels.call(this, x, y, info);
      buffer?.set(pixels);
      return buffer ?? pixels;
    });
}

beforeEach(() => {
  shareByReference(Skia);
  nativeFileAccess.writeSlices.mockReset().mockReturnValue('completed');
  nativeVideoEncoder.appendFrame.mockReset().mockReturnValue('completed');
  renderer = createWorkletRenderer();
});
afterEach(() => jest.restoreAllMocks());

describe.each([
  ['a still', renderStill, nativeFileAccess.writeSlices],
  ['a video', renderVideo, nativeVideoEncoder.appendFrame],
])('%s', (_description, renderExport, nativeMethod) => {
  test('that follows a smaller frame leaves no GPU object to the collector', async () => {
    shareByReference(Skia, trackGpuObjects(Skia));
    await renderer.renderPixels({ ...REQUEST, size: { width: 8, height: 4 } });
    await renderExport();
    expect(takeUndisposedTypeNames()).toEqual([]);
  });

  test.each([
    ['storage-full', StorageFullError],
    ['out-of-memory', OutOfMemoryError],
    ['failed', 'ended with status failed'],
  ])('rejects for the native status %s', async (status, expectedError) => {
    nativeMethod.mockReturnValue(status);
    await expect(renderExport()).rejects.toThrow(expectedError);
  });
});

test('every video frame reaches the encoder in the same buffer', async () => {
  emulateNativeReadPixels();
  await renderVideo();
  const buffers = nativeVideoEncoder.appendFrame.mock.calls.flat();
  expect(buffers).toHaveLength(3);
  expect(new Set(buffers).size).toBe(1);
});

test("a still's pixel array is collected before Skia's copy of it is encoded", async () => {
  const { fromBytes } = Skia.Data;
  const { MakeImage } = Skia.Image;
  let isArrayCollected;
  let wasCollectedAtEncoding;
  // A Jest spy would retain the array among its recorded arguments.
  const Data = {
    fromBytes(bytes) {
      isArrayCollected = watchCollection(bytes.buffer);
      return fromBytes.call(Skia.Data, bytes.slice());
    },
  };
  shareByReference(Skia, { ...Skia, Data });
  jest.spyOn(Skia.Image, 'MakeImage').mockImplementation((...args) => {
    const image = MakeImage.apply(Skia.Image, args);
    jest.spyOn(image, 'encodeToBytes').mockImplementation(() => {
      wasCollectedAtEncoding = isArrayCollected();
      return Uint8Array.of(0);
    });
    return image;
  });
  await renderStill();
  expect(wasCollectedAtEncoding).toBe(true);
});

test('a failed surface allocation is reported as a lack of memory', async () => {
  jest.spyOn(Skia.Surface, 'MakeOffscreen').mockReturnValue(null);
  await expect(renderStill()).rejects.toThrow(OutOfMemoryError);
});
