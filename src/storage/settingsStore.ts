import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { EXPORT_FORMATS, LONG_EDGES } from '../export/formats';
import type { KeyValueStore } from '../services/keyValueStore';

// Each field falls back separately, so one invalid value resets no other.
const settingsSchema = v.object({
  defaultFormat: v.fallback(v.picklist(EXPORT_FORMATS), 'png'),
  defaultLongEdge: v.fallback(v.picklist(LONG_EDGES), 2160),
  haptics: v.fallback(v.boolean(), true),
  favoritePresetIds: v.fallback(v.array(v.string()), []),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export function createSettingsStore(
  storage: KeyValueStore,
): StoreApi<Settings> {
  return createStore<Settings>()(
    persist(() => v.parse(settingsSchema, {}), {
      name: 'settings',
      storage: createJSONStorage(() => storage),
      merge: (stored, defaults) =>
        v.parse(v.fallback(settingsSchema, defaults), stored),
    }),
  );
}
