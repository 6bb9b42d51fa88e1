import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { formatViewColor } from '../../../../color/viewColor';
import { createThemedStyles } from '../../../../theme/theme';
import { DURATION_MS } from '../../../../theme/tokens';
import { useEditor, useEditorState } from '../../editorContext';
import { useStage } from '../../stage/stageContext';
import { toStagePosition } from '../../stage/stageMapping';

const MARKER_SIZE = 10;
const FADE_TIMING = { duration: DURATION_MS.press };

function PointMarker({ index }: { index: number }) {
  const styles = useStyles();
  const { liveProject } = useEditor();
  const { mapping } = useStage();
  const livePoint = useDerivedValue(() => liveProject.get().points[index]);
  const pointStyle = useAnimatedStyle(() => {
    const point = livePoint.get();
    if (!point) {
      return {};
    }
    const { x, y } = toStagePosition(point, mapping.get());
    return {
      backgroundColor: formatViewColor(point.color),
      transform: [{ translateX: x }, { translateY: y }],
    };
  });
  return <Animated.View style={[styles.marker, pointStyle]} />;
}

/** Shows the points while a fold is dragged, since an edge that passes one changes its side. */
export function PointMarkers() {
  const { isDragging } = useStage();
  const pointCount = useEditorState(state => state.project.points.length);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isDragging.get() ? 1 : 0, FADE_TIMING),
  }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      {Array.from({ length: pointCount }, (_, index) => (
        <PointMarker key={index} index={index} />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.artworkLight,
    boxShadow: `0px 0px 0px 1px ${colors.artworkOutline}`,
  },
}));
