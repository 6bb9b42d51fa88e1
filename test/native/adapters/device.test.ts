import SystemClipboard from '@react-native-clipboard/clipboard';
import * as nativeModule from 'huefold-native';
import { trigger } from 'react-native-haptic-feedback';
import {
  clipboard,
  createSystemColorPicker,
  deviceMemory,
  haptics,
  wakeLock,
} from '../../../src/native/device';

jest.mock('huefold-native', () => require('../support/nativeModuleMock'));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));

const { nativeColorPicker, nativeDeviceInfo, nativeWakeLock } = nativeModule;

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

test.each([
  ['grab', 'impactLight'],
  ['add', 'impactMedium'],
  ['reorder', 'selection'],
  ['success', 'notificationSuccess'],
])('the %s event plays %s', (event, expectedType) => {
  haptics.playFeedback(event);
  expect(trigger).toHaveBeenCalledWith(expectedType);
});

test.each([
  [3_000_000_000, 3_000_000_000],
  [0, null],
])(
  '%d bytes of available memory is reported as %s',
  (nativeByteCount, expected) => {
    nativeDeviceInfo.getAvailableMemoryByteCount.mockReturnValue(
      nativeByteCount,
    );
    expect(deviceMemory.getAvailableByteCount()).toBe(expected);
  },
);

test('writeText sets the clipboard', async () => {
  await clipboard.writeText('#635BFF');
  expect(SystemClipboard.setString).toHaveBeenCalledWith('#635BFF');
});

describe('the wake lock', () => {
  const listStates = () => nativeWakeLock.setKeepScreenOn.mock.calls.flat();

  test('keeps the screen on until it is released', () => {
    const release = wakeLock.acquire();
    expect(listStates()).toEqual([true]);
    release();
    expect(listStates()).toEqual([true, false]);
  });

  test('stays held by a second holder when the first releases twice', () => {
    const [releaseFirst, releaseSecond] = [
      wakeLock.acquire(),
      wakeLock.acquire(),
    ];
    releaseFirst();
    releaseFirst();
    expect(listStates()).toEqual([true]);
    releaseSecond();
  });
});

describe('the system colour picker', () => {
  const initialColor = { r: 0.2, g: 0.4, b: 0.6, a: 1, space: 'srgb' };
  const onChange = jest.fn();
  let controller;
  const pickColor = (picker = createSystemColorPicker()) =>
    picker.pickColor(initialColor, onChange, controller.signal);

  beforeEach(() => {
    controller = new AbortController();
  });

  test('is absent where the module has none', () => {
    jest.replaceProperty(nativeModule, 'nativeColorPicker', null);
    expect(createSystemColorPicker()).toBeNull();
  });

  test('calls the native method on its hybrid object', async () => {
    await pickColor();
    expect(nativeColorPicker.pickColor.mock.contexts[0]).toBe(
      nativeColorPicker,
    );
  });

  test('reports each selection', async () => {
    nativeColorPicker.pickColor.mockImplementation(
      async (color, reportColor) => {
        reportColor({ ...color, a: 0.5 });
        reportColor({ ...color, space: 'p3' });
      },
    );
    await pickColor();
    expect(onChange.mock.calls).toEqual([
      [{ ...initialColor, a: 0.5 }],
      [{ ...initialColor, space: 'p3' }],
    ]);
  });

  test('reports no change when it closes without a selection', async () => {
    nativeColorPicker.pickColor.mockResolvedValue(undefined);
    await pickColor();
    expect(onChange).not.toHaveBeenCalled();
  });

  test('does not dismiss a later picker when its signal aborts after it closed', async () => {
    await pickColor();
    controller.abort();
    expect(nativeColorPicker.dismissPicker).not.toHaveBeenCalled();
  });

  describe('when its signal aborts', () => {
    let picker;
    let finishClosing;

    beforeEach(async () => {
      nativeColorPicker.pickColor.mockReturnValueOnce(
        new Promise(resolve => (finishClosing = resolve)),
      );
      picker = createSystemColorPicker();
      const result = pickColor(picker);
      controller.abort();
      await Promise.allSettled([result]);
    });

    test('is dismissed', () => {
      expect(nativeColorPicker.dismissPicker).toHaveBeenCalledTimes(1);
    });

    test('opens again only after it has closed', async () => {
      controller = new AbortController();
      const result = pickColor(picker);
      expect(nativeColorPicker.pickColor).toHaveBeenCalledTimes(1);
      finishClosing();
      await result;
      expect(nativeColorPicker.pickColor).toHaveBeenCalledTimes(2);
    });
  });

  test('rejects when it cannot be presented', async () => {
    nativeColorPicker.pickColor.mockRejectedValue(
      new Error('ColorPicker is already open'),
    );
    await expect(pickColor()).rejects.toThrow('already open');
  });
});
