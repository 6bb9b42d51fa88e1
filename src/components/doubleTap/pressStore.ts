import type { HostInstance } from 'react-native';
import { create } from 'zustand';
import type { Position } from '../../utils/geometry';

interface PressState {
  /** In window coordinates. Null after a press by keyboard or screen reader. */
  lastPressPosition: Position | null;
  lastPressedView: HostInstance | null;
  /** The first tap of a possible double tap; null once its interval has ended. */
  shieldPosition: Position | null;
}

export const usePressStore = create<PressState>(() => ({
  lastPressPosition: null,
  lastPressedView: null,
  shieldPosition: null,
}));
