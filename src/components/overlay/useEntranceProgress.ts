import { useEffect } from 'react';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { DURATION_MS } from '../../theme/tokens';

/** Returns a value that eases from 0 to 1 after the component mounts. */
export function useEntranceProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: DURATION_MS.enter,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [progress]);
  return progress;
}
