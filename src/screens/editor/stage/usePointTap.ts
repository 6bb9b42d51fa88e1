import { useTapGesture } from 'react-native-gesture-handler';
import { useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Position, Rect } from '../../../utils/geometry';
import { useEditor } from '../editorContext';
import { usePointActions } from '../mesh/usePointActions';
import {
  findPointAt,
  isDoubleTap,
  isOverArtwork,
  type Tap,
} from './pointerMath';
import { toArtworkPosition } from './viewport';

const MAX_TAP_TRAVEL = 10;

/** A tap selects a point or clears the selection; a double tap on empty artwork adds one. */
export function usePointTap(
  artworkRect: DerivedValue<Rect>,
  isEnabled: boolean,
) {
  const { store, liveProject, selectPoint } = useEditor();
  const { addPointAt } = usePointActions();
  const previousEmptyTap = useSharedValue<Tap | null>(null);
  const isMultiTouch = useSharedValue(false);

  const handleDoubleTap = (position: Position) => {
    if (store.getState().activeTool === 'mesh') {
      addPointAt(position);
    }
  };

  return useTapGesture({
    enabled: isEnabled,
    maxDistance: MAX_TAP_TRAVEL,
    onTouchesDown: event => isMultiTouch.set(event.numberOfTouches > 1),
    onActivate: ({ x, y }) => {
      if (isMultiTouch.get()) {
        return;
      }
      const tap = { x, y, timeMs: Date.now() };
      const rect = artworkRect.get();
      const point = findPointAt(liveProject.get().points, tap, rect);
      const isSecondTap = isDoubleTap(previousEmptyTap.get(), tap);
      previousEmptyTap.set(point || isSecondTap ? null : tap);

      if (!point && isSecondTap && isOverArtwork(tap, rect)) {
        scheduleOnRN(handleDoubleTap, toArtworkPosition(tap, rect));
      } else {
        scheduleOnRN(selectPoint, point?.id ?? null);
      }
    },
  });
}
