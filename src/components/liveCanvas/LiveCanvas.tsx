import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  useAnimatedReaction,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import type { Design } from '../../document/types';
import { useIsAppInForeground } from '../../hooks/useIsAppInForeground';
import { useServices } from '../../providers/servicesContext';
import type { ViewFrame } from '../../services/platformViews';
import type { Rect, Size } from '../../utils/geometry';
import { createDensityState, recordFrameTime } from './densityControl';
import { getVisibleRegion } from './visibleRegion';

/** Time without a change after which the canvas returns to full density. */
const IDLE_TIMEOUT_MS = 220;

type ReadableValue<Value> = Pick<DerivedValue<Value>, 'get'>;

interface LiveCanvasProps {
  design: ReadableValue<Design>;
  /** Position in the motion loop, 0–1. */
  loopPhase: ReadableValue<number>;
  /** Where the whole artwork lies in the view, in points. It may overflow the view. */
  artworkRect: ReadableValue<Rect>;
  viewSize: Size;
  cornerRadius?: number;
}

/**
 * Fills its parent and repaints on the UI thread when an input changes. While
 * changes keep arriving it paints at the density that the device can sustain.
 */
export const LiveCanvas = memo(function LiveCanvas({
  design,
  loopPhase,
  artworkRect,
  viewSize,
  cornerRadius = 0,
}: LiveCanvasProps) {
  const { FrameView } = useServices().views;
  const { scale: screenDensity } = useWindowDimensions();
  const isInForeground = useIsAppInForeground();
  const frame = useSharedValue<ViewFrame | null>(null);
  const frameDensity = useSharedValue(screenDensity);
  const densityState = useSharedValue(createDensityState(screenDensity));
  const isMoving = useSharedValue(false);
  const hasNewChange = useSharedValue(false);

  const publishFrame = (density: number) => {
    'worklet';
    const visible = getVisibleRegion(artworkRect.get(), viewSize, density);
    const timeSec = loopPhase.get() * design.get().motion.durationSec;
    frameDensity.set(density);
    frame.set(
      visible && {
        request: {
          design: design.get(),
          timeSec,
          size: visible.size,
          region: visible.region,
        },
        destination: visible.destination,
      },
    );
  };

  const monitorFramesUntilIdle = () => {
    'worklet';
    let previousFrameTime = Date.now();
    let lastChangeTime = previousFrameTime;
    const handleFrame = () => {
      const now = Date.now();
      if (hasNewChange.get()) {
        hasNewChange.set(false);
        lastChangeTime = now;
        densityState.set(
          recordFrameTime(
            densityState.get(),
            now - previousFrameTime,
            screenDensity,
          ),
        );
      }
      previousFrameTime = now;
      if (now - lastChangeTime < IDLE_TIMEOUT_MS) {
        requestAnimationFrame(handleFrame);
      } else {
        isMoving.set(false);
      }
    };
    requestAnimationFrame(handleFrame);
  };

  useAnimatedReaction(
    // iOS refuses GPU work in the background.
    () => isInForeground && [design.get(), loopPhase.get(), artworkRect.get()],
    inputs => {
      if (!inputs) {
        return;
      }
      if (isMoving.get()) {
        hasNewChange.set(true);
        publishFrame(Math.min(densityState.get().density, screenDensity));
      } else {
        isMoving.set(true);
        publishFrame(screenDensity);
        monitorFramesUntilIdle();
      }
    },
  );

  useAnimatedReaction(
    () => isInForeground && !isMoving.get(),
    isIdle => {
      if (isIdle && frameDensity.get() < screenDensity) {
        publishFrame(screenDensity);
      }
    },
  );

  return <FrameView frame={frame} cornerRadius={cornerRadius} />;
});
