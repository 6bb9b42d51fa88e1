import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { createThemedStyles } from '../../../theme/theme';
import type { Rect } from '../../../utils/geometry';
import { useEditor } from '../editorContext';
import { toStagePosition } from '../stage/viewport';

const MARKER_SIZE = 20;
/** Clears the point's handle on each axis. */
const MARKER_OFFSET = 19;

interface PinMarkerProps {
  artworkRect: DerivedValue<Rect>;
  pointIndex: number;
}

/** Marks a pinned point, on the side that faces the middle of the artwork. */
export function PinMarker({ artworkRect, pointIndex }: PinMarkerProps) {
  const styles = useStyles();
  const { liveProject } = useEditor();
  const positionStyle = useAnimatedStyle(() => {
    const point = liveProject.get().points[pointIndex];
    if (!point) {
      return {};
    }
    const { x, y } = toStagePosition(point, artworkRect.get());
    return {
      transform: [
        { translateX: x + (point.x > 0.5 ? -MARKER_OFFSET : MARKER_OFFSET) },
        { translateY: y + (point.y < 0.5 ? MARKER_OFFSET : -MARKER_OFFSET) },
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
