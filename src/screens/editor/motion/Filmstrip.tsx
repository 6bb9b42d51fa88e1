import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DesignImage } from '../../../components/DesignImage';
import { getPixelSize } from '../../../document/aspectRatio';
import { DISABLED_OPACITY, RADIUS } from '../../../theme/tokens';
import { useEditorState } from '../editorContext';

const FRAME_COUNT = 7;
const FRAME_LONG_EDGE_PX = 96;

/** Stills from across the loop, each taken at the time under its centre. */
export const Filmstrip = memo(function Filmstrip() {
  const project = useEditorState(state => state.project);
  // With a fixed duration, changing the real one renders nothing again.
  const design = {
    ...project,
    motion: { ...project.motion, enabled: true, durationSec: FRAME_COUNT },
  };

  return (
    <View style={[styles.strip, !project.motion.enabled && styles.dimmed]}>
      {Array.from({ length: FRAME_COUNT }, (_, index) => (
        <DesignImage
          key={index}
          design={design}
          pixelSize={getPixelSize(project.aspectRatio, FRAME_LONG_EDGE_PX)}
          timeSec={index + 0.5}
          allowsStalePicture
          style={styles.frame}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: {
    height: 36,
    flexDirection: 'row',
    gap: 1,
    borderRadius: RADIUS.badge,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  dimmed: { opacity: DISABLED_OPACITY },
  frame: { flex: 1 },
});
