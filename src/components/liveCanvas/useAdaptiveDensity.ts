import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import type { FrameTimer } from '../../render/paintLiveFrame';
import {
  createDensityState,
  listDensitySteps,
  recordFrameTime,
  recordPaintTime,
  recordRefreshInterval,
} from './densityControl';

/**
 * Frames without a change after which the density returns to the screen's.
 * A timeout in milliseconds would expire during one very slow frame.
 */
const IDLE_FRAME_LIMIT = 16;

/**
 * Returns the pixels per point to paint at, and a worklet to call on each
 * change of the picture. During a drag, or while changes keep arriving, the
 * density is what the device can sustain.
 *
 * `timer` measures one frame, so that a drag starts at that density. A design's
 * first frame compiles shaders instead, so `repaintCount` then asks for another.
 */
export function useAdaptiveDensity(
  isDragging?: Pick<DerivedValue<boolean>, 'get'>,
) {
  const { scale: screenDensity, width, height } = useWindowDimensions();
  const windowEdge = Math.min(width, height);
  const densityState = useSharedValue(
    createDensityState(screenDensity, listDensitySteps(windowEdge)),
  );
  const hasRepeatedChanges = useSharedValue(false);
  const isMonitoring = useSharedValue(false);
  const hasNewChange = useSharedValue(false);
  const repaintCount = useSharedValue(0);
  const canDrag = isDragging !== undefined;
  const isMoving = useDerivedValue(
    () => hasRepeatedChanges.get() || Boolean(isDragging?.get()),
  );
  const density = useDerivedValue(() =>
    isMoving.get()
      ? Math.min(screenDensity, densityState.get().density)
      : screenDensity,
  );

  const monitorFramesUntilIdle = () => {
    'worklet';
    let previousFrameTime = Date.now();
    let idleFrameTimesMs: number[] = [];
    const handleFrame = () => {
      const now = Date.now();
      const frameMs = now - previousFrameTime;
      if (hasNewChange.get()) {
        hasNewChange.set(false);
        idleFrameTimesMs = [];
        densityState.set(
          recordFrameTime(densityState.get(), frameMs, screenDensity),
        );
      } else {
        idleFrameTimesMs.push(frameMs);
      }
      previousFrameTime = now;
      if (idleFrameTimesMs.length < IDLE_FRAME_LIMIT) {
        requestAnimationFrame(handleFrame);
      } else {
        densityState.set(
          recordRefreshInterval(
            densityState.get(),
            Math.min(...idleFrameTimesMs),
          ),
        );
        isMonitoring.set(false);
        hasRepeatedChanges.set(false);
        if (canDrag && !densityState.get().isMeasured) {
          repaintCount.set(repaintCount.get() + 1);
        }
      }
    };
    isMonitoring.set(true);
    requestAnimationFrame(handleFrame);
  };

  const recordChange = () => {
    'worklet';
    if (isMonitoring.get()) {
      hasNewChange.set(true);
      hasRepeatedChanges.set(true);
    } else {
      monitorFramesUntilIdle();
    }
  };

  /** Restarts from the screen's density, for when the cost of a frame has changed. */
  const resetMeasurements = () => {
    'worklet';
    densityState.set(
      createDensityState(screenDensity, listDensitySteps(windowEdge)),
    );
  };

  const timer = useMemo<FrameTimer>(
    () => ({
      isEnabled: () => {
        'worklet';
        return !densityState.get().isMeasured;
      },
      recordTime: paintMs => {
        'worklet';
        densityState.set(recordPaintTime(densityState.get(), paintMs));
      },
    }),
    [densityState],
  );

  return {
    density,
    screenDensity,
    isMoving,
    hasRepeatedChanges,
    repaintCount,
    timer,
    recordChange,
    resetMeasurements,
  };
}
