import SystemClipboard from '@react-native-clipboard/clipboard';
import {
  nativeColorPicker,
  nativeDeviceInfo,
  nativeWakeLock,
} from 'huefold-native';
import { trigger } from 'react-native-haptic-feedback';
import type {
  Clipboard,
  DeviceMemory,
  Haptics,
  ScreenWakeLock,
  SystemColorPicker,
} from '../services/device';
import { createTaskQueue } from '../utils/taskQueue';
import { createReferenceCount } from './referenceCount';

const FEEDBACK_TYPES = {
  grab: 'impactLight',
  add: 'impactMedium',
  reorder: 'selection',
  snap: 'selection',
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

export const wakeLock: ScreenWakeLock = {
  acquire: createReferenceCount(isHeld =>
    nativeWakeLock.setKeepScreenOn(isHeld),
  ),
};

export function createSystemColorPicker(): SystemColorPicker | null {
  const picker = nativeColorPicker;
  if (!picker) {
    return null;
  }
  // UIKit cannot present a picker until the previous one has finished closing.
  const enqueueTask = createTaskQueue();
  const dismissPicker = () => picker.dismissPicker();
  return {
    pickColor(initialColor, onChange, signal) {
      const presentPicker = async () => {
        signal.addEventListener('abort', dismissPicker);
        try {
          await picker.pickColor(initialColor, onChange);
        } finally {
          signal.removeEventListener('abort', dismissPicker);
        }
      };
      return enqueueTask(presentPicker, { signal });
    },
  };
}
