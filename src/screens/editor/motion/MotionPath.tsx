import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { animatePoints } from '../../../composition/animatePoints';
import type { Design } from '../../../document/types';
import { createThemedStyles } from '../../../theme/theme';
import type { Position } from '../../../utils/geometry';
import { useEditor, useEditorState } from '../editorContext';
import { getSelectedFold, getSelectedPoint } from '../editorStore';
import { useStage } from '../stage/stageContext';
import { toStagePosition } from '../stage/stageMapping';
import { getMotionTarget } from './motionTargets';
import { useEasedDesign } from './useEasedDesign';

const PATH_DOT_COUNT = 30;
const PATH_DOT_SIZE = 4;
const PLAYHEAD_DOT_SIZE = 10;

interface PathDotProps {
  design: DerivedValue<Design>;
  /** In the points' coordinates. */
  restPosition: DerivedValue<Position | undefined>;
  loopPhase: number | DerivedValue<number>;
  size: number;
}

function PathDot({ design, restPosition, loopPhase, size }: PathDotProps) {
  const styles = useStyles();
  const { mapping } = useStage();
  const positionStyle = useAnimatedStyle(() => {
    const position = restPosition.get();
    if (!position) {
      return {};
    }
    const phase = typeof loopPhase === 'number' ? loopPhase : loopPhase.get();
    const [movedPosition = position] = animatePoints(
      design.get(),
      mapping.get().artworkRect,
      phase * design.get().motion.durationSec,
      [position],
    );
    const { x, y } = toStagePosition(movedPosition, mapping.get());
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
function PathDots({ targetId }: { targetId: string }) {
  const { liveProject, loopPhase } = useEditor();
  const { mapping } = useStage();
  const design = useEasedDesign();
  const restPosition = useDerivedValue<Position | undefined>(() =>
    getMotionTarget(liveProject.get(), targetId, mapping.get()),
  );
  return (
    <>
      {Array.from({ length: PATH_DOT_COUNT }, (_, index) => (
        <PathDot
          key={index}
          design={design}
          restPosition={restPosition}
          loopPhase={index / PATH_DOT_COUNT}
          size={PATH_DOT_SIZE}
        />
      ))}
      <PathDot
        design={design}
        restPosition={restPosition}
        loopPhase={loopPhase}
        size={PLAYHEAD_DOT_SIZE}
      />
    </>
  );
}

/** Fills the stage, and draws the path of the selected point or of the selected fold's handle. */
export function MotionPath() {
  const styles = useStyles();
  const isMoving = useEditorState(
    ({ project: { motion } }) => motion.enabled && motion.intensity > 0,
  );
  const point = useEditorState(getSelectedPoint);
  const fold = useEditorState(getSelectedFold);
  const selection = point ?? fold;
  if (!isMoving || !selection || selection.pinned) {
    return null;
  }
  return (
    <View
      role="img"
      aria-label={`Path of the selected ${point ? 'point' : 'fold'}`}
      style={styles.overlay}
    >
      <PathDots targetId={selection.id} />
    </View>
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
