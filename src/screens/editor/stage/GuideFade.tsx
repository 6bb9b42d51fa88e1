import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { DURATION_MS } from '../../../theme/tokens';
import { useEditor } from '../editorContext';

const FADE_TIMING = { duration: DURATION_MS.press };

/** Fills the stage, and hides its guides while a slider changes the edge that they lie on. */
export function GuideFade({ children }: { children: ReactNode }) {
  const { isPreviewing } = useEditor();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isPreviewing.get() ? 0 : 1, FADE_TIMING),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      {children}
    </Animated.View>
  );
}
