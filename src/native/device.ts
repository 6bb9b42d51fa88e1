import SystemClipboard from '@react-native-clipboard/clipboard';
import { nativeColorPicker, nativeDeviceInfo } from 'huefold-native';
import { trigger } from 'react-native-haptic-feedback';
import type {
  Clipboard,
  DeviceMemory,
  Haptics,
  SystemColorPicker,
} from '../services/device';

const FEEDBACK_TYPES = {
  grab: 'impactLight',
  add: 'impactMedium',
  reorder: 'selection',
  success: 'notificationSuccess',
} as const;

export const haptics: Haptics = {
  playFeedback: event => trigger(FEEDBACK_TYPES[event]),
};

export const deviceMemory: DeviceMemory = {
  getAvailableByteCount() {
    const byteCount = nativeDeviceInfo.getAvailableMemoryByteCount();
    return byteCount > 0 ? byteCount : null;
  },
};

export const clipboard: Clipboard = {
  writeText: async text => SystemClipboard.setString(text),
};

export function createSystemColorPicker(): SystemColorPicker | null {
  // A hybrid object's method throws when it is called without its receiver.
  return nativeColorPicker
    ? { pickColor: nativeColorPicker.pickColor.bind(nativeColorPicker) }
    : null;
}
