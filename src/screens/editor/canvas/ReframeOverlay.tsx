import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { AppText } from '../../../components/AppText';
import { mirrorFrame } from '../../../edits/frame';
import { useEditor } from '../editorContext';
import { useStage } from '../stage/stageContext';
import { useHandleTap } from '../stage/useHandleTap';
import { FIT_VIEWPORT } from '../stage/viewport';
import { ReframeGuides } from './ReframeGuides';
import { useReframeDrag } from './useReframeDrag';
import { useReframeWheel } from './useReframeWheel';

// A caption fits in the smallest margin that the stage leaves round the artwork.
const CAPTION_HEIGHT = 18;
const CAPTION_GAP = 4;
const MAX_CAPTION_SCALE = 1.1;

function Caption({ top, children }: { top: number; children: string }) {
  return (
    <View aria-hidden style={[styles.caption, { top }]}>
      <AppText
        variant="captionStrong"
        color="onStageMuted"
        maxFontSizeMultiplier={MAX_CAPTION_SCALE}
      >
        {children}
      </AppText>
    </View>
  );
}

/** Every gesture here edits the design's frame. The view is fitted, and cannot be zoomed. */
export function ReframeOverlay() {
  const { applyEdit } = useEditor();
  const { viewport, fitRect } = useStage();
  useLayoutEffect(() => viewport.set(FIT_VIEWPORT), [viewport]);

  const wheelRef = useReframeWheel();
  const drag = useReframeDrag();
  const tap = useHandleTap({
    findTarget: () => {
      'worklet';
      return null;
    },
    onDoubleTap: () => applyEdit('Mirror', mirrorFrame),
  });

  return (
    <GestureDetector gesture={useSimultaneousGestures(drag, tap)}>
      <View ref={wheelRef} collapsable={false} style={styles.surface}>
        <ReframeGuides />
        <Caption top={fitRect.y - CAPTION_GAP - CAPTION_HEIGHT}>
          Drag, pinch or twist the design
        </Caption>
        <Caption top={fitRect.y + fitRect.height + CAPTION_GAP}>
          Double-tap to mirror
        </Caption>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: CAPTION_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
