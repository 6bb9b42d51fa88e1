import { usePanGesture } from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { movePoint } from '../../../edits/meshPoints';
import { useHaptics } from '../../../hooks/useHaptics';
import type { Position, Rect } from '../../../utils/geometry';
import { useEditor } from '../editorContext';
import {
  findPointAt,
  getDragPosition,
  isPinchStart,
  startDrag,
  type PointDrag,
} from './pointerMath';

/** A touch that moves less than this selects a point without moving it. */
const DRAG_THRESHOLD = 4;

/** Moves a point on the UI thread. React is notified once, when the drag ends. */
export function usePointDrag(
  artworkRect: DerivedValue<Rect>,
  isEnabled: boolean,
) {
  const { liveProject, applyEdit, selectPoint } = useEditor();
  const playHaptic = useHaptics();
  const activeDrag = useSharedValue<PointDrag | null>(null);
  const isDragging = useSharedValue(false);
  const draggedPointId = useDerivedValue(
    () => activeDrag.get()?.pointId ?? null,
  );

  const commitMove = (pointId: string, position: Position) => {
    applyEdit('Move point', project => movePoint(project, pointId, position));
    selectPoint(pointId);
  };
  const previewMove = (pointId: string, position: Position) => {
    'worklet';
    liveProject.set(movePoint(liveProject.get(), pointId, position));
  };
  const commitDrag = (drag: PointDrag) => {
    'worklet';
    const position = getDragPosition(drag, artworkRect.get());
    scheduleOnRN(commitMove, drag.pointId, position);
  };
  const interruptDrag = () => {
    'worklet';
    const drag = activeDrag.get();
    activeDrag.set(null);
    if (drag && isPinchStart(drag)) {
      previewMove(drag.pointId, drag.origin);
    } else if (drag) {
      commitDrag(drag);
    }
  };

  const gesture = usePanGesture({
    enabled: isEnabled,
    minDistance: DRAG_THRESHOLD,
    onTouchesDown: ({ numberOfTouches, changedTouches: [touch] }) => {
      if (numberOfTouches > 1 || !touch) {
        interruptDrag();
        return;
      }
      const { points } = liveProject.get();
      const point = findPointAt(points, touch, artworkRect.get());
      activeDrag.set(point && startDrag(point, touch));
    },
    onActivate: () => {
      if (activeDrag.get()) {
        isDragging.set(true);
        scheduleOnRN(playHaptic, 'grab');
      }
    },
    onUpdate: ({ x, y }) => {
      const previousDrag = activeDrag.get();
      if (previousDrag) {
        const drag = { ...previousDrag, pointer: { x, y } };
        activeDrag.set(drag);
        previewMove(drag.pointId, getDragPosition(drag, artworkRect.get()));
      }
    },
    onDeactivate: () => {
      const drag = activeDrag.get();
      if (drag) {
        commitDrag(drag);
      }
    },
    onFinalize: () => {
      activeDrag.set(null);
      isDragging.set(false);
    },
  });

  return { gesture, draggedPointId, isDragging };
}
