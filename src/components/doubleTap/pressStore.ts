import { create } from 'zustand';
import type { Position } from '../../utils/geometry';

interface PressState {
  /** In window coordinates. Null after a press by keyboard or screen reader. */
  lastPressPosition: Position | null;
  /** The first tap of a possible double tap; null once its interval has ended. */
  shieldPosition: Position | null;
}

export const usePressStore = create<PressState>(() => ({
  lastPressPosition: null,
  shieldPosition: null,
}));
