import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createThemedStyles } from '../../../../theme/theme';
import { useStage } from '../../stage/stageContext';
import { coversCanvas, toStagePosition } from '../../stage/stageMapping';

const OUTLINE_OPACITY = 0.6;

/** Shows where points stop, when the design's frame puts that limit on the canvas. */
export function CompositionOutline() {
  const styles = useStyles();
  const { mapping } = useStage();
  const placementStyle = useAnimatedStyle(() => {
    if (coversCanvas(mapping.get())) {
      return { opacity: 0 };
    }
    const { xAxis, yAxis } = mapping.get().compositionToStage;
    const center = toStagePosition({ x: 0.5, y: 0.5 }, mapping.get());
    const width = Math.hypot(xAxis.x, xAxis.y);
    const height = Math.hypot(yAxis.x, yAxis.y);
    return {
      opacity: OUTLINE_OPACITY,
      left: center.x - width / 2,
      top: center.y - height / 2,
      width,
      height,
      transform: [{ rotate: `${Math.atan2(xAxis.y, xAxis.x)}rad` }],
    };
  });
  return <Animated.View aria-hidden style={[styles.outline, placementStyle]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.artworkLight,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.artworkOutline,
    pointerEvents: 'none',
  },
}));
