import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { createThemedStyles } from '../../../theme/theme';
import { useEditor, useEditorState } from '../editorContext';
import { getFoldName } from '../mesh/folds/foldName';
import { useStage } from '../stage/stageContext';
import { getHandlePosition } from '../stage/stageMapping';
import { toArtworkPosition } from '../stage/viewport';
import { getMotionTarget } from './motionTargets';

const MARKER_SIZE = 20;
/** Clears the handle on each axis. */
const MARKER_OFFSET = 19;

interface PinMarkerProps {
  targetId: string;
  name: string;
}

/** Marks a pinned handle, on the side that faces the middle of the artwork. */
function PinMarker({ targetId, name }: PinMarkerProps) {
  const styles = useStyles();
  const { liveProject } = useEditor();
  const { mapping } = useStage();
  const positionStyle = useAnimatedStyle(() => {
    const target = getMotionTarget(liveProject.get(), targetId, mapping.get());
    if (!target) {
      return {};
    }
    const { x, y } = getHandlePosition(target, mapping.get());
    const fraction = toArtworkPosition({ x, y }, mapping.get().artworkRect);
    return {
      transform: [
        { translateX: x + (fraction.x > 0.5 ? -MARKER_OFFSET : MARKER_OFFSET) },
        { translateY: y + (fraction.y < 0.5 ? MARKER_OFFSET : -MARKER_OFFSET) },
      ],
    };
  });

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`${name} is pinned`}
      style={[styles.marker, positionStyle]}
    >
      <Icon name="pin" size={15} color="artworkLight" />
    </Animated.View>
  );
}

export function PinMarkers() {
  const points = useEditorState(state => state.project.points);
  const folds = useEditorState(state => state.project.folds);
  return (
    <>
      {points.map(
        ({ id, pinned }, index) =>
          pinned && (
            <PinMarker key={id} targetId={id} name={`Point ${index + 1}`} />
          ),
      )}
      {folds.map(
        fold =>
          fold.pinned && (
            <PinMarker
              key={fold.id}
              targetId={fold.id}
              name={getFoldName(folds, fold)}
            />
          ),
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    position: 'absolute',
    left: -MARKER_SIZE / 2,
    top: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.stageControl,
    pointerEvents: 'none',
  },
}));
