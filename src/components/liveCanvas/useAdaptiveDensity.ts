import { useWindowDimensions } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { createDensityState, recordFrameTime } from './densityControl';

/**
 * Frames without a change after which the density returns to the screen's.
 * A timeout in milliseconds would expire during one very slow frame.
 */
const IDLE_FRAME_LIMIT = 16;

/**
 * Returns the pixels per point to paint at, and a worklet to call on each
 * change of the picture. While changes keep arriving, the density is what the
 * device can sustain.
 */
export function useAdaptiveDensity() {
  const { scale: screenDensity } = useWindowDimensions();
  const densityState = useSharedValue(createDensityState(screenDensity));
  const densityLimit = useSharedValue(Infinity);
  const isMonitoring = useSharedValue(false);
  const hasNewChange = useSharedValue(false);
  const density = useDerivedValue(() =>
    Math.min(screenDensity, densityLimit.get()),
  );

  const monitorFramesUntilIdle = () => {
    'worklet';
    let previousFrameTime = Date.now();
    let idleFrameCount = 0;
    const handleFrame = () => {
      const now = Date.now();
      if (hasNewChange.get()) {
        hasNewChange.set(false);
        idleFrameCount = 0;
        const frameMs = now - previousFrameTime;
        densityState.set(
          recordFrameTime(densityState.get(), frameMs, screenDensity),
        );
        densityLimit.set(densityState.get().density);
      } else {
        idleFrameCount++;
      }
      previousFrameTime = now;
      if (idleFrameCount < IDLE_FRAME_LIMIT) {
        requestAnimationFrame(handleFrame);
      } else {
        isMonitoring.set(false);
        densityLimit.set(Infinity);
      }
    };
    isMonitoring.set(true);
    requestAnimationFrame(handleFrame);
  };

  const recordChange = () => {
    'worklet';
    if (isMonitoring.get()) {
      hasNewChange.set(true);
    } else {
      monitorFramesUntilIdle();
    }
  };

  return { density, recordChange };
}
