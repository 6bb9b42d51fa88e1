import type { HostInstance } from 'react-native';
import type { Position } from '../utils/geometry';

export interface KeyPress {
  /** A UI Events key value, such as `z`, ` ` or `ArrowLeft`. */
  key: string;
  /** Command on Apple keyboards, Control on others. */
  hasCommandKey: boolean;
  hasShiftKey: boolean;
}

export interface WheelInput {
  /** Pointer position relative to the subscribed view. */
  position: Position;
  delta: Position;
  /** True for a trackpad pinch, and for a wheel turned with Command or Control. */
  isZoom: boolean;
}

/** Keyboard and wheel events. Each method returns its unsubscribe function. */
export interface DesktopInput {
  /** Skips keys that the focused control uses. `onKey` returns true if it handled the key. */
  subscribeToKeys(onKey: (press: KeyPress) => boolean): () => void;
  /** Moves the keyboard focus into `view` and keeps it there. Unsubscribing restores it. */
  trapFocus(view: HostInstance, onEscape: () => void): () => void;
  subscribeToWheel(
    view: HostInstance,
    onWheel: (input: WheelInput) => void,
  ): () => void;
}
