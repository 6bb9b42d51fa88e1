import type { Color } from '../color/types';

export interface DeviceMemory {
  /** Returns null when the platform does not know. */
  getAvailableByteCount(): number | null;
}

export type HapticEvent = 'grab' | 'add' | 'reorder' | 'success';

export interface Haptics {
  playFeedback(event: HapticEvent): void;
}

export interface Clipboard {
  writeText(text: string): Promise<void>;
}

export interface SystemColorPicker {
  /** Calls `onChange` for each selection, and resolves when the picker closes. */
  pickColor(
    initialColor: Color,
    onChange: (color: Color) => void,
  ): Promise<void>;
}
