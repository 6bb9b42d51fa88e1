import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { updateFrame } from '../../../edits/frame';
import {
  changePlacementWithSnapping,
  countSnappedValues,
  type Placement,
} from '../../../edits/framePlacement';
import { useHaptics } from '../../../hooks/useHaptics';
import { getDistance } from '../../../utils/geometry';
import { useEditor } from '../editorContext';
import { useStage } from '../stage/stageContext';
import { useProjectDrag } from '../stage/useProjectDrag';
import { measureTouchChange, type Touch } from './touchChange';

/** In stage points. Touches that move less than this are a tap. */
const DRAG_THRESHOLD = 4;

/** The touches and the placement when a finger last landed or lifted. */
interface Baseline {
  touches: Touch[];
  placement: Placement;
}

function exceedsDragThreshold(baseline: Baseline, touches: Touch[]): boolean {
  'worklet';
  return baseline.touches.some(initial =>
    touches.some(
      touch =>
        touch.id === initial.id &&
        getDistance(touch, initial) >= DRAG_THRESHOLD,
    ),
  );
}

/**
 * One finger moves the composition; two also scale and rotate it. Fingers may
 * land and lift in between, and the whole gesture is one undo step.
 */
export function useReframeDrag() {
  const { liveProject } = useEditor();
  const { fitRect } = useStage();
  const playHaptic = useHaptics();
  const currentBaseline = useSharedValue<Baseline | null>(null);
  const hasStarted = useSharedValue(false);
  const { startDrag, updateDrag, releaseDrag } = useProjectDrag<Placement>({
    label: 'Reframe',
    applyDrag: updateFrame,
  });

  const resetBaseline = (touches: Touch[]) => {
    'worklet';
    currentBaseline.set({ touches, placement: liveProject.get().frame });
  };
  const updatePlacement = (placement: Placement) => {
    'worklet';
    const previousSnapCount = countSnappedValues(liveProject.get().frame);
    updateDrag(placement);
    if (countSnappedValues(liveProject.get().frame) > previousSnapCount) {
      scheduleOnRN(playHaptic, 'snap');
    }
  };

  // The pinch and rotation recognisers omit the start of a movement, so touches are measured directly.
  return usePanGesture({
    minDistance: DRAG_THRESHOLD,
    onTouchesDown: ({ allTouches }) => resetBaseline(allTouches),
    // `allTouches` still holds a lifted finger, so the next move sets the baseline.
    onTouchesUp: () => currentBaseline.set(null),
    onTouchesMove: ({ allTouches }) => {
      const baseline = currentBaseline.get();
      if (baseline?.touches.length !== allTouches.length) {
        resetBaseline(allTouches);
        return;
      }
      const change = measureTouchChange(baseline.touches, allTouches);
      if (!change) {
        return;
      }
      const placement = changePlacementWithSnapping(
        baseline.placement,
        change,
        fitRect,
      );
      if (hasStarted.get()) {
        updatePlacement(placement);
      } else if (exceedsDragThreshold(baseline, allTouches)) {
        hasStarted.set(true);
        startDrag(placement);
      }
    },
    onFinalize: () => {
      currentBaseline.set(null);
      hasStarted.set(false);
      releaseDrag();
    },
  });
}
