import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/theme';
import { GuardedPressable } from '../doubleTap/GuardedPressable';
import { useEntranceProgress } from './useEntranceProgress';

const RISE_DISTANCE = 48;

interface ModalPanelProps {
  placement: 'bottom' | 'center';
  /** Called by a tap outside the panel. */
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The panel of a sheet or dialog, which rises over a scrim and stays above the keyboard. */
export function ModalPanel({
  placement,
  onClose,
  style,
  children,
}: ModalPanelProps) {
  const styles = useStyles();
  const entrance = useEntranceProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: entrance.get() }));
  const riseStyle = useAnimatedStyle(() => ({
    opacity: entrance.get(),
    transform: [{ translateY: (1 - entrance.get()) * RISE_DISTANCE }],
  }));

  return (
    <>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.scrim, fadeStyle]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, styles[placement]]}
      >
        <GuardedPressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View style={[styles.panel, style, riseStyle]}>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  scrim: { backgroundColor: colors.backdrop },
  container: { flex: 1, overflow: 'hidden' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.panel,
    // In dark mode only the outline separates the panel from the scrim.
    boxShadow: `0px 0px 0px 1px ${colors.border}, ${shadows.bar}`,
  },
}));
