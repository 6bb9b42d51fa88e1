import { useTapGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useEditor } from '../editorContext';
import type { HandleBehavior, HandleTarget } from './handleBehavior';
import { isDoubleTap, isOverArtwork, type Tap } from './pointerMath';
import { useStage } from './stageContext';
import { toCompositionPosition } from './stageMapping';

const MAX_TAP_TRAVEL = 10;

/** Reports taps, and double taps whose two taps hit the same target or none. */
export function useHandleTap<Target extends HandleTarget>({
  findTarget,
  onSelect,
  onDoubleTap,
}: Omit<HandleBehavior<Target>, 'label' | 'moveTarget'>) {
  const { liveProject } = useEditor();
  const { mapping } = useStage();
  const previousTap = useSharedValue<Tap | null>(null);
  const isMultiTouch = useSharedValue(false);

  return useTapGesture({
    maxDistance: MAX_TAP_TRAVEL,
    onTouchesDown: event => isMultiTouch.set(event.numberOfTouches > 1),
    onActivate: ({ x, y }) => {
      if (isMultiTouch.get()) {
        return;
      }
      const target = findTarget(liveProject.get(), { x, y }, mapping.get());
      const tap = { x, y, timeMs: Date.now(), targetId: target?.id };
      const isSecondTap = isDoubleTap(previousTap.get(), tap);
      previousTap.set(isSecondTap ? null : tap);

      const isOnDesign =
        target !== null || isOverArtwork(tap, mapping.get().artworkRect);
      if (onDoubleTap && isSecondTap && isOnDesign) {
        const position = toCompositionPosition(tap, mapping.get());
        scheduleOnRN(onDoubleTap, target, position);
      } else if (onSelect) {
        scheduleOnRN(onSelect, target);
      }
    },
  });
}
