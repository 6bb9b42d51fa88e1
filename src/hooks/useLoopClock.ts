import { useCallback, useEffect } from 'react';
import {
  useFrameCallback,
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
  const isInForeground = useIsAppInForeground();
  const advancePhase = useCallback(
    (frame: FrameInfo) => {
      'worklet';
      const elapsedSec = (frame.timeSincePreviousFrame ?? 0) / 1000;
      const elapsedPhase = elapsedSec / design.get().motion.durationSec;
      loopPhase.set((loopPhase.get() + elapsedPhase) % 1);
    },
    [design, loopPhase],
  );
  const clock = useFrameCallback(advancePhase, false);

  useEffect(() => {
    clock.setActive(isPlaying && isInForeground);
  }, [clock, isPlaying, isInForeground]);
}
