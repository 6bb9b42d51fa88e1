import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { animatePoint, hasMovement } from '../../../composition/animatePoints';
import { createThemedStyles } from '../../../theme/theme';
import { useEditor, useEditorState } from '../editorContext';
import { useStage } from '../stage/stageContext';
import { toStagePosition } from '../stage/stageMapping';
import { PinMarker } from './PinMarker';

const PATH_DOT_COUNT = 30;
const PATH_DOT_SIZE = 4;
const PLAYHEAD_DOT_SIZE = 10;

interface PathDotProps {
  pointIndex: number;
  loopPhase: number | SharedValue<number>;
  size: number;
}

function PathDot({ pointIndex, loopPhase, size }: PathDotProps) {
  const styles = useStyles();
  const { liveProject } = useEditor();
  const { mapping } = useStage();
  const positionStyle = useAnimatedStyle(() => {
    const { points, motion } = liveProject.get();
    const point = points[pointIndex];
    if (!point) {
      return {};
    }
    const rect = mapping.get().artworkRect;
    const phase = typeof loopPhase === 'number' ? loopPhase : loopPhase.get();
    const aspect = rect.width / rect.height;
    const { x, y } = toStagePosition(
      animatePoint(point, pointIndex, motion, phase, aspect),
      mapping.get(),
    );
    return {
      transform: [{ translateX: x - size / 2 }, { translateY: y - size / 2 }],
    };
  });
  return (
    <Animated.View
      style={[styles.dot, { width: size, height: size }, positionStyle]}
    />
  );
}

/** Dots at equal time steps, and a larger one at the playhead. */
function SelectedPointPath() {
  const styles = useStyles();
  const { loopPhase } = useEditor();
  const isAnimated = useEditorState(state => hasMovement(state.project.motion));
  const pointIndex = useEditorState(({ project, selectedPointId }) =>
    project.points.findIndex(
      point => point.id === selectedPointId && !point.pinned,
    ),
  );
  if (!isAnimated || pointIndex < 0) {
    return null;
  }

  return (
    <View
      role="img"
      aria-label="Path of the selected point"
      style={styles.overlay}
    >
      {Array.from({ length: PATH_DOT_COUNT }, (_, index) => (
        <PathDot
          key={index}
          pointIndex={pointIndex}
          loopPhase={index / PATH_DOT_COUNT}
          size={PATH_DOT_SIZE}
        />
      ))}
      <PathDot
        pointIndex={pointIndex}
        loopPhase={loopPhase}
        size={PLAYHEAD_DOT_SIZE}
      />
    </View>
  );
}

/** Fills the stage, draws the selected point's path and marks the pinned points. */
export function MotionPathOverlay() {
  const points = useEditorState(state => state.project.points);
  return (
    <>
      <SelectedPointPath />
      {points.map(
        (point, index) =>
          point.pinned && <PinMarker key={point.id} pointIndex={index} />,
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  dot: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: PLAYHEAD_DOT_SIZE / 2,
    backgroundColor: colors.artworkLight,
    boxShadow: `0px 0px 1.5px 0.5px ${colors.artworkScrim}`,
  },
}));
