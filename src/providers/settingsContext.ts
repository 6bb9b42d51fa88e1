import { useStore, type StoreApi } from 'zustand';
import type { Settings } from '../storage/settingsStore';
import { createRequiredContext } from '../utils/requiredContext';

export const [SettingsContext, useSettingsStore] =
  createRequiredContext<StoreApi<Settings>>('SettingsContext');

export function useSettings<Selected>(
  selector: (settings: Settings) => Selected,
): Selected {
  return useStore(useSettingsStore(), selector);
}
