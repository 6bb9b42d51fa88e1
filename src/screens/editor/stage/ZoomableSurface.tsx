import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useSimultaneousGestures,
  type ComposedGesture,
  type SingleGesture,
} from 'react-native-gesture-handler';
import { useStage } from './stageContext';
import { useViewportInput } from './useViewportInput';

interface ZoomableSurfaceProps {
  /** The tool's own gesture, recognised together with zooming and panning. */
  gesture?: ComposedGesture | SingleGesture;
  children?: ReactNode;
}

/** The root of an overlay whose tool leaves two fingers and the wheel to the view. */
export function ZoomableSurface({ gesture, children }: ZoomableSurfaceProps) {
  const { viewport, fitRect } = useStage();
  const { pinch, pan, wheelRef } = useViewportInput(viewport, fitRect);
  const allGestures = useSimultaneousGestures(
    pan,
    pinch,
    ...(gesture ? [gesture] : []),
  );

  return (
    <GestureDetector gesture={allGestures}>
      <View ref={wheelRef} collapsable={false} style={styles.surface}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1 } });
