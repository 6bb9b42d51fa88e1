import { nativeDeviceInfo } from 'huefold-native';

jest.mock('huefold-native', () => require('../support/nativeModuleMock'));
jest.mock('react-native-fs', () => require('../support/fileSystemMock'));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-nitro-sqlite', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-worklets', () => ({}));
jest.mock('../../../App', () => ({ App: 'App' }));
jest.mock('../../../src/native/frameView', () => ({
  createFrameView: colorSpace => ({ colorSpace }),
}));

/** Runs index.js, and returns a function that starts a root view and returns its services. */
function loadEntryPoint() {
  let provideComponent;
  jest.isolateModules(() => {
    const { AppRegistry } = require('react-native');
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    require('../../../index');
    provideComponent = registerComponent.mock.lastCall[1];
  });
  return () => {
    const Root = provideComponent();
    return Root().props.services;
  };
}

test.each([
  [true, 'p3'],
  [false, 'srgb'],
])(
  'when hasP3Canvas is %s, the canvas paints in %s',
  (hasP3Canvas, colorSpace) => {
    nativeDeviceInfo.hasP3Canvas.mockReturnValue(hasP3Canvas);
    const startRootView = loadEntryPoint();
    expect(startRootView().views.FrameView).toEqual({ colorSpace });
  },
);

test('a second Android activity shares the database connection', () => {
  const startRootView = loadEntryPoint();
  expect(startRootView().projects).toBe(startRootView().projects);
});

test('a second Android activity has its own source of incoming files', () => {
  const startRootView = loadEntryPoint();
  expect(startRootView().fileExchange.subscribeToIncomingFiles).not.toBe(
    startRootView().fileExchange.subscribeToIncomingFiles,
  );
});
