import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useReducedMotion,
  type CSSTransitionProperties,
} from 'react-native-reanimated';
import { finishActiveInput } from '../hooks/activeInput';
import { DISABLED_OPACITY, DURATION_MS } from '../theme/tokens';
import {
  GuardedPressable,
  type RepeatableProps,
} from './doubleTap/GuardedPressable';

const AnimatedPressable = Animated.createAnimatedComponent(GuardedPressable);

const PRESS_TRANSITION: CSSTransitionProperties = {
  transitionProperty: ['transform', 'opacity'],
  transitionDuration: DURATION_MS.press,
};

interface PressableScaleProps
  extends
    RepeatableProps,
    Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every tappable control. Its role defaults to `button`. */
export function PressableScale({
  style,
  disabled,
  ...pressableProps
}: PressableScaleProps) {
  const [isPressed, setIsPressed] = useState(false);
  const pressedStyle = useReducedMotion() ? styles.dimmed : styles.shrunk;

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => {
        // A tap blurs no field on a phone, and `onPress` must see the committed value.
        finishActiveInput();
        setIsPressed(true);
      }}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        PRESS_TRANSITION,
        isPressed && pressedStyle,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  shrunk: { transform: [{ scale: 0.97 }], opacity: 0.85 },
  dimmed: { opacity: 0.7 },
  disabled: { opacity: DISABLED_OPACITY },
});
