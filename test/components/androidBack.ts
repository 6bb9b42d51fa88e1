import { BackHandler, Platform } from 'react-native';

/** Simulates Android. The returned function presses Back, and returns whether it was handled. */
export function mockAndroidBack() {
  const listeners = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return () => [...listeners].reverse().some(listener => listener());
}
