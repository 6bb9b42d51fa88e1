import { nativeFileAccess } from 'huefold-native';
import { Linking } from 'react-native';
import { createIncomingFileSource } from '../../../src/native/incomingFiles';

jest.mock('huefold-native', () => require('../support/nativeModuleMock'));
jest.mock('react-native-fs', () => require('../support/fileSystemMock'));

const FILE = {
  uri: 'file:///inbox/a.huefold',
  name: 'a.huefold',
  byteCount: 512,
};

const onFile = jest.fn();
const onError = jest.fn();
const urlListeners = new Set();
let subscribe;

const flushPromises = () => new Promise(setImmediate);

async function openUrl(url: string) {
  urlListeners.forEach(listener => listener({ url }));
  await flushPromises();
}

beforeEach(() => {
  jest.resetAllMocks();
  urlListeners.clear();
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.addEventListener.mockImplementation((_eventName, listener) => {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) };
  });
  nativeFileAccess.readMetadata.mockResolvedValue({
    name: FILE.name,
    byteCount: FILE.byteCount,
  });
  subscribe = createIncomingFileSource();
});

describe('on a cold start', () => {
  beforeEach(() => Linking.getInitialURL.mockResolvedValue(FILE.uri));

  test('reports the launch file', async () => {
    subscribe(onFile, onError);
    await flushPromises();
    expect(onFile.mock.calls).toEqual([[FILE]]);
  });

  test('does not repeat the launch file for a later subscriber', async () => {
    const unsubscribe = subscribe(jest.fn(), onError);
    await flushPromises();
    unsubscribe();
    subscribe(onFile, onError);
    await flushPromises();
    expect(onFile).not.toHaveBeenCalled();
  });

  test('keeps the launch file when the first subscriber leaves at once', async () => {
    const unsubscribe = subscribe(jest.fn(), onError);
    unsubscribe();
    subscribe(onFile, onError);
    await flushPromises();
    expect(onFile.mock.calls).toEqual([[FILE]]);
  });
});

describe('on a warm start', () => {
  test.each([FILE.uri, 'content://mail/attachments/3'])(
    'reports %s',
    async uri => {
      subscribe(onFile, onError);
      await openUrl(uri);
      expect(onFile.mock.calls).toEqual([[{ ...FILE, uri }]]);
    },
  );

  test('ignores a URL that is not a file', async () => {
    subscribe(onFile, onError);
    await openUrl('other-app://design/1');
    expect(onFile).not.toHaveBeenCalled();
  });

  test('reports a file that cannot be read as an error', async () => {
    const error = new Error('Permission Denial');
    nativeFileAccess.readMetadata.mockRejectedValue(error);
    subscribe(onFile, onError);
    await openUrl(FILE.uri);
    expect(onError).toHaveBeenCalledWith(
      expect.objectContaining({
        cause: error,
        detail: expect.stringContaining('can’t read this file'),
      }),
    );
  });

  test('reports nothing after unsubscribing', async () => {
    const unsubscribe = subscribe(onFile, onError);
    unsubscribe();
    await openUrl(FILE.uri);
    expect(onFile).not.toHaveBeenCalled();
  });
});
