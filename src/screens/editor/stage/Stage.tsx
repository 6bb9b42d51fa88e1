import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { LiveCanvas } from '../../../components/liveCanvas/LiveCanvas';
import { ASPECT_RATIO_VALUES } from '../../../document/aspectRatio';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import type { Size } from '../../../utils/geometry';
import { useEditor, useEditorState } from '../editorContext';
import { areHandlesVisible } from '../editorStore';
import { MotionPathOverlay } from '../motion/MotionPathOverlay';
import { useEasedDesign } from '../motion/useEasedDesign';
import { useEditorKeys } from '../useEditorKeys';
import { usePausedPlayback } from '../usePausedPlayback';
import { ArtworkBackdrop } from './ArtworkBackdrop';
import { Handles } from './Handles';
import { PreviewButton } from './PreviewButton';
import { usePointDrag } from './usePointDrag';
import { usePointHover } from './usePointHover';
import { usePointTap } from './usePointTap';
import { useViewportInput } from './useViewportInput';
import { FIT_VIEWPORT, getArtworkRect, getFitRect } from './viewport';
import { ZoomButton } from './ZoomButton';

const ARTWORK_RADIUS = 10;

function StageContent({ size }: { size: Size }) {
  const { loopPhase } = useEditor();
  const design = useEasedDesign();
  const hasHandles = useEditorState(areHandlesVisible);
  const isMotionTool = useEditorState(state => state.activeTool === 'motion');
  const aspectRatio = useEditorState(state => state.project.aspectRatio);
  const fitRect = useMemo(
    () => getFitRect(ASPECT_RATIO_VALUES[aspectRatio], size),
    [aspectRatio, size],
  );
  const viewport = useSharedValue(FIT_VIEWPORT);
  const artworkRect = useDerivedValue(() =>
    getArtworkRect(viewport.get(), fitRect),
  );

  const { pinch, pan, wheelRef } = useViewportInput(viewport, fitRect);
  const drag = usePointDrag(artworkRect, hasHandles);
  const hover = usePointHover(artworkRect, hasHandles);
  const tap = usePointTap(artworkRect, hasHandles);
  const gesture = useSimultaneousGestures(
    pan,
    pinch,
    drag.gesture,
    hover.gesture,
    tap,
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View ref={wheelRef} collapsable={false} style={styles.gestureArea}>
          <ArtworkBackdrop
            artworkRect={artworkRect}
            stageSize={size}
            cornerRadius={ARTWORK_RADIUS}
          />
          <LiveCanvas
            design={design}
            loopPhase={loopPhase}
            artworkRect={artworkRect}
            viewSize={size}
            isDragging={drag.isDragging}
            cornerRadius={ARTWORK_RADIUS}
          />
          {isMotionTool && <MotionPathOverlay artworkRect={artworkRect} />}
          {hasHandles && (
            <Handles
              artworkRect={artworkRect}
              draggedPointId={drag.draggedPointId}
              hoveredPointId={hover.hoveredPointId}
            />
          )}
        </View>
      </GestureDetector>
      <ZoomButton viewport={viewport} />
      <PreviewButton />
    </>
  );
}

export function Stage() {
  const [size, handleLayout] = useLayoutSize();
  useEditorKeys();
  usePausedPlayback(!useIsFocused());
  return (
    <View
      role="region"
      aria-label="Stage"
      onLayout={handleLayout}
      style={styles.stage}
    >
      {size && <StageContent size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  gestureArea: { flex: 1 },
});
