import { createSettingsStore } from '../../src/storage/settingsStore';
import { createMemoryKeyValueStore } from '../support/memoryKeyValueStore';
import storedSettings from './fixtures/settings-v1.json';

const DEFAULT_SETTINGS = {
  defaultFormat: 'png',
  defaultLongEdge: 2160,
  haptics: true,
};

const loadSettings = value =>
  createSettingsStore(
    createMemoryKeyValueStore({ settings: value }),
  ).getState();

test.each([null, '{"state":', '{"state":7,"version":0}'])(
  'the stored value %j gives the defaults',
  value => {
    expect(loadSettings(value)).toMatchObject(DEFAULT_SETTINGS);
  },
);

test('settings written by version 1.0 load', () => {
  expect(loadSettings(JSON.stringify(storedSettings))).toMatchObject(
    storedSettings.state,
  );
});

test('one invalid setting resets no other', () => {
  const state = { ...storedSettings.state, defaultLongEdge: 12 };

  expect(
    loadSettings(JSON.stringify({ ...storedSettings, state })),
  ).toMatchObject({ ...state, defaultLongEdge: 2160 });
});

test('a change survives a relaunch', () => {
  const storage = createMemoryKeyValueStore();

  createSettingsStore(storage).setState({ haptics: false });

  expect(createSettingsStore(storage).getState().haptics).toBe(false);
});
