import { memo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type CSSStyle } from 'react-native-reanimated';
import { MAX_AMPLITUDE } from '../../../composition/animatePoints';
import { MOTION_DEFINITIONS, type MotionStyle } from '../../../motion/registry';
import { getSeededCenter } from '../../../motion/seededValues';
import type { ColorRole } from '../../../theme/colors';
import { useTheme } from '../../../theme/theme';

const DOT_COUNT = 6;
/** Both are fractions of the picture's size. */
const DOT_DIAMETER = 0.18;
const RING_RADIUS = 0.32;
const KEYFRAME_COUNT = 24;
const LOOP_DURATION_MS = 2800;
const SEED = 1;

function createDotStyle(
  motionStyle: MotionStyle,
  pointIndex: number,
  size: number,
): CSSStyle<ViewStyle> {
  const ringAngle = (2 * Math.PI * pointIndex) / DOT_COUNT;
  const x = RING_RADIUS * Math.cos(ringAngle);
  const y = RING_RADIUS * Math.sin(ringAngle);
  const center = getSeededCenter(SEED);
  const keyframes = Array.from({ length: KEYFRAME_COUNT + 1 }, (_, index) => {
    const loopPhase = index / KEYFRAME_COUNT;
    const offset = MOTION_DEFINITIONS[motionStyle].getOffset({
      position: { x: center.x + x, y: center.y + y },
      pointIndex,
      seed: SEED,
      loopAngle: 2 * Math.PI * loopPhase,
      amplitude: MAX_AMPLITUDE,
      aspect: 1,
    });
    const transform = [
      { translateX: offset.x * size },
      { translateY: offset.y * size },
    ];
    return [`${(loopPhase * 100).toFixed(2)}%`, { transform }];
  });
  const diameter = DOT_DIAMETER * size;

  return {
    left: (0.5 + x) * size - diameter / 2,
    top: (0.5 + y) * size - diameter / 2,
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    animationName: Object.fromEntries(keyframes),
    animationDuration: LOOP_DURATION_MS,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  };
}

interface StyleAnimationProps {
  motionStyle: MotionStyle;
  size: number;
  color: ColorRole;
}

/** A ring of dots, moved by the style's own offset function. */
export const StyleAnimation = memo(function StyleAnimation({
  motionStyle,
  size,
  color,
}: StyleAnimationProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {Array.from({ length: DOT_COUNT }, (_, index) => (
        <Animated.View
          key={index}
          style={[
            styles.dot,
            index % 2 === 1 && styles.faintDot,
            { backgroundColor: colors[color] },
            createDotStyle(motionStyle, index, size),
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  dot: { position: 'absolute' },
  faintDot: { opacity: 0.5 },
});
