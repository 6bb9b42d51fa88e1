import { showToast } from '../components/Toast';
import { useSettingsStore } from '../providers/settingsContext';
import type { Settings } from '../storage/settingsStore';
import { describeError } from '../utils/errors';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const settingsStore = useSettingsStore();
  return changes => {
    try {
      settingsStore.setState(changes);
    } catch (error) {
      showToast("Can't save this setting", describeError(error));
    }
  };
}
