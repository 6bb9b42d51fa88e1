import { useCallback } from 'react';
import { useServices } from '../providers/servicesContext';
import { useSettingsStore } from '../providers/settingsContext';
import type { HapticEvent } from '../services/device';

/** Returns a function that plays feedback when the haptics setting is on. */
export function useHaptics(): (event: HapticEvent) => void {
  const { haptics } = useServices();
  const settingsStore = useSettingsStore();
  return useCallback(
    event => {
      if (settingsStore.getState().haptics) {
        haptics.playFeedback(event);
      }
    },
    [haptics, settingsStore],
  );
}
