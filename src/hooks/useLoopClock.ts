import { useCallback, useEffect } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type DerivedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import type { Design } from '../document/types';
import { useIsAppInForeground } from './useIsAppInForeground';

/**
 * Advances `loopPhase` (0–1) on the UI thread while `isPlaying` and in the
 * foreground. It counts in loops, so a new duration changes speed with no jump.
 */
export function useLoopClock(
  design: Pick<DerivedValue<Design>, 'get'>,
  loopPhase: SharedValue<number>,
  isPlaying: boolean,
): void {
  const shouldRun = useIsAppInForeground() && isPlaying;
  // A frame can still arrive after `setActive(false)`, and would move a playhead set with the pause.
  const isRunning = useSharedValue(false);
  const advancePhase = useCallback(
    (frame: FrameInfo) => {
      'worklet';
      if (isRunning.get()) {
        const elapsedSec = (frame.timeSincePreviousFrame ?? 0) / 1000;
        const elapsedPhase = elapsedSec / design.get().motion.durationSec;
        loopPhase.set((loopPhase.get() + elapsedPhase) % 1);
      }
    },
    [design, loopPhase, isRunning],
  );
  const clock = useFrameCallback(advancePhase, false);

  useEffect(() => {
    isRunning.set(shouldRun);
    clock.setActive(shouldRun);
  }, [clock, isRunning, shouldRun]);
}
