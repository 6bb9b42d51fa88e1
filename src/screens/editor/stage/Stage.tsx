import { useIsFocused } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { LiveCanvas } from '../../../components/liveCanvas/LiveCanvas';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import type { Size } from '../../../utils/geometry';
import { CanvasOverlay } from '../canvas/CanvasOverlay';
import { useEditor, useEditorState } from '../editorContext';
import type { EditorTool } from '../editorStore';
import { EffectsOverlay } from '../effects/EffectsOverlay';
import { MeshOverlay } from '../mesh/MeshOverlay';
import { PointOverlay } from '../mesh/points/PointOverlay';
import { MotionOverlay } from '../motion/MotionOverlay';
import { useEasedDesign } from '../motion/useEasedDesign';
import { useEditorKeys } from '../useEditorKeys';
import { usePausedPlayback } from '../usePausedPlayback';
import { ArtworkBackdrop } from './ArtworkBackdrop';
import { PreviewButton } from './PreviewButton';
import { StageContext, useCreateStage } from './stageContext';
import { ZoomButton } from './ZoomButton';

const ARTWORK_RADIUS = 10;

/** Each fills the stage, and supplies its tool's gestures and handles. */
const TOOL_OVERLAYS: Record<EditorTool, ComponentType> = {
  mesh: MeshOverlay,
  colors: PointOverlay,
  effects: EffectsOverlay,
  motion: MotionOverlay,
  canvas: CanvasOverlay,
};

function StageContent({ size }: { size: Size }) {
  const { loopPhase } = useEditor();
  const design = useEasedDesign();
  const stage = useCreateStage(size);
  const Overlay = TOOL_OVERLAYS[useEditorState(state => state.activeTool)];

  return (
    <StageContext value={stage}>
      <ArtworkBackdrop
        artworkRect={stage.artworkRect}
        stageSize={size}
        cornerRadius={ARTWORK_RADIUS}
      />
      <LiveCanvas
        design={design}
        loopPhase={loopPhase}
        artworkRect={stage.artworkRect}
        viewSize={size}
        isDragging={stage.isDragging}
        cornerRadius={ARTWORK_RADIUS}
      />
      <Overlay />
      <ZoomButton viewport={stage.viewport} />
      <PreviewButton />
    </StageContext>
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
});
