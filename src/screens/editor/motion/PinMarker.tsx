import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { createThemedStyles } from '../../../theme/theme';
import { useEditor } from '../editorContext';
import { useStage } from '../stage/stageContext';
import { getHandlePosition } from '../stage/stageMapping';
import { toArtworkPosition } from '../stage/viewport';

const MARKER_SIZE = 20;
/** Clears the point's handle on each axis. */
const MARKER_OFFSET = 19;

/** Marks a pinned point, on the side that faces the middle of the artwork. */
export function PinMarker({ pointIndex }: { pointIndex: number }) {
  const styles = useStyles();
  const { liveProject } = useEditor();
  const { mapping } = useStage();
  const positionStyle = useAnimatedStyle(() => {
    const point = liveProject.get().points[pointIndex];
    if (!point) {
      return {};
    }
    const { x, y } = getHandlePosition(point, mapping.get());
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
      aria-label={`Point ${pointIndex + 1} is pinned`}
      style={[styles.marker, positionStyle]}
    >
      <Icon name="pin" size={15} color="artworkLight" />
    </Animated.View>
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
