import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
} from 'react-native';
import { finishActiveInput } from '../../hooks/activeInput';
import { useIsCovered } from '../../providers/coveredContext';
import { getDistance, type Position } from '../../utils/geometry';
import { DOUBLE_TAP_RADIUS } from './doubleTapLimits';
import { usePressStore } from './pressStore';

export interface RepeatableProps {
  /**
   * Counts every tap of a fast series, as Undo does. Only for a control whose
   * action never moves, replaces or covers the control itself.
   */
  isRepeatable?: boolean;
}

/** A press by keyboard or screen reader has no `nativeEvent`, or absent or zero coordinates. */
function getPressPosition({
  nativeEvent,
}: Partial<GestureResponderEvent>): Position | null {
  const { pageX = 0, pageY = 0 } = nativeEvent ?? {};
  return pageX || pageY ? { x: pageX, y: pageY } : null;
}

function isShielded(position: Position): boolean {
  const center = usePressStore.getState().shieldPosition;
  return center !== null && getDistance(position, center) < DOUBLE_TAP_RADIUS;
}

/** A `Pressable` for which a double tap is one action: its press mounts `DoubleTapShield`. */
export function GuardedPressable({
  isRepeatable = false,
  onPress,
  ...pressableProps
}: PressableProps & RepeatableProps) {
  const isCovered = useIsCovered();

  const handlePress = (event: GestureResponderEvent) => {
    const position = getPressPosition(event);
    // While the JS thread is busy, a second tap is hit-tested before the shield mounts.
    if (position && isShielded(position)) {
      return;
    }
    usePressStore.setState({
      lastPressPosition: position,
      lastPressedView: event.currentTarget,
      shieldPosition: isRepeatable ? null : position,
    });
    finishActiveInput();
    onPress?.(event);
  };

  return (
    <Pressable
      {...pressableProps}
      tabIndex={isCovered ? -1 : pressableProps.tabIndex}
      onPress={handlePress}
    />
  );
}
