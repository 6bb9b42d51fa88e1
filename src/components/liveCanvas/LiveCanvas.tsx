import { memo } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import type { Design } from '../../document/types';
import { useIsAppInForeground } from '../../hooks/useIsAppInForeground';
import { useServices } from '../../providers/servicesContext';
import { getVisibleRegion } from '../../render/visibleRegion';
import type { ViewFrame } from '../../services/platformViews';
import type { Rect, Size } from '../../utils/geometry';
import { findEditedLayerId, hasOnlyPhaseChanged } from './canvasChanges';
import { useAdaptiveDensity } from './useAdaptiveDensity';

type ReadableValue<Value> = Pick<DerivedValue<Value>, 'get'>;

interface LiveCanvasProps {
  design: ReadableValue<Design>;
  /** Position in the motion loop, 0–1. */
  loopPhase: ReadableValue<number>;
  /** Where the whole artwork lies in the view, in points. It may overflow the view. */
  artworkRect: ReadableValue<Rect>;
  viewSize: Size;
  cornerRadius?: number;
  /** Absent on a canvas that cannot be dragged. */
  isDragging?: ReadableValue<boolean>;
}

function countVisibleLayers({ effects }: Design): number {
  'worklet';
  return effects.filter(layer => layer.visible).length;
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
  isDragging,
}: LiveCanvasProps) {
  const { FrameView } = useServices().views;
  const isInForeground = useIsAppInForeground();
  const {
    density,
    screenDensity,
    isMoving,
    hasRepeatedChanges,
    repaintCount,
    timer,
    recordChange,
    resetMeasurements,
  } = useAdaptiveDensity(isDragging);
  const editedLayerId = useSharedValue<string | undefined>(undefined);
  const isPlayback = useSharedValue(false);

  useAnimatedReaction(
    () => ({
      design: design.get(),
      loopPhase: loopPhase.get(),
      artworkRect: artworkRect.get(),
    }),
    (current, previous) => {
      if (previous) {
        editedLayerId.set(findEditedLayerId(current, previous));
        isPlayback.set(hasOnlyPhaseChanged(current, previous));
        if (
          countVisibleLayers(current.design) !==
          countVisibleLayers(previous.design)
        ) {
          resetMeasurements();
        }
      }
      recordChange();
    },
  );

  const frame = useDerivedValue<ViewFrame | null>(() => {
    // This read makes each new `repaintCount` produce a new frame.
    repaintCount.get();
    const visible = getVisibleRegion(
      artworkRect.get(),
      viewSize,
      density.get(),
    );
    // iOS refuses GPU work in the background.
    if (!visible || !isInForeground) {
      return null;
    }
    const { size, region, destination } = visible;
    const timeSec = loopPhase.get() * design.get().motion.durationSec;
    const isChanging = hasRepeatedChanges.get();
    // Playback mostly keeps its small mesh, so a draft would save it no time. A canvas at rest is drawn as a still is.
    const options =
      isChanging && isPlayback.get()
        ? { isPlayback: true }
        : {
            draftScale: density.get() / screenDensity,
            isDragged: isMoving.get(),
            editedLayerId: isChanging ? editedLayerId.get() : undefined,
          };
    return {
      request: { design: design.get(), timeSec, size, region, ...options },
      destination,
    };
  });

  return <FrameView frame={frame} timer={timer} cornerRadius={cornerRadius} />;
});
