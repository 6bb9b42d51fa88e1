import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { LiveCanvas } from '../../../components/liveCanvas/LiveCanvas';
import { ASPECT_RATIO_VALUES } from '../../../document/aspectRatio';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import type { Size } from '../../../utils/geometry';
import { useEditor, useEditorState } from '../editorContext';
import { MotionPathOverlay } from '../motion/MotionPathOverlay';
import { PreviewButton } from './PreviewButton';
import { getFitRect } from './viewport';

function StageContent({ size }: { size: Size }) {
  const { liveProject, loopPhase } = useEditor();
  const activeTool = useEditorState(state => state.activeTool);
  const aspect = useEditorState(
    state => ASPECT_RATIO_VALUES[state.project.aspectRatio],
  );
  const artworkRect = useDerivedValue(() => getFitRect(aspect, size));
  return (
    <>
      <LiveCanvas
        design={liveProject}
        loopPhase={loopPhase}
        artworkRect={artworkRect}
        viewSize={size}
        cornerRadius={10}
      />
      {activeTool === 'motion' && (
        <MotionPathOverlay artworkRect={artworkRect} />
      )}
    </>
  );
}

export function Stage() {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View
      role="region"
      aria-label="Stage"
      onLayout={handleLayout}
      style={styles.stage}
    >
      {size && <StageContent size={size} />}
      <PreviewButton />
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
