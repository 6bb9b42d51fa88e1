import { useEffect } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { createHueColor, type Hsv } from '../../../../color/hsv';
import type { PickerValue } from '../../../../color/pickerValue';
import { formatViewColor } from '../../../../color/viewColor';
import { getAdjustableProps } from '../../../../components/adjustableProps';
import { UNIT_RANGE } from '../../../../document/limits';
import { useDragSession } from '../../../../hooks/useDragSession';
import { useServices } from '../../../../providers/servicesContext';
import { createThemedStyles, useTheme } from '../../../../theme/theme';
import { RADIUS } from '../../../../theme/tokens';
import { formatPercent } from '../../../../utils/format';
import type { Position } from '../../../../utils/geometry';
import { clamp } from '../../../../utils/math';

const THUMB_SIZE = 24;
const AXES = [
  { key: 'saturation', label: 'Saturation' },
  { key: 'brightness', label: 'Brightness' },
] as const;

interface ShadeAreaProps {
  value: PickerValue;
  onChange: (changes: Partial<Hsv>) => void;
  onCommit: (changes: Partial<Hsv>) => void;
  style: StyleProp<ViewStyle>;
}

/** Saturation from left to right and brightness from bottom to top. */
export function ShadeArea({
  value: { color, hsv },
  onChange,
  onCommit,
  style,
}: ShadeAreaProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { LinearGradient } = useServices().views;
  const { saturation, brightness } = hsv;
  const shade = useSharedValue({ saturation, brightness });
  const size = useSharedValue({ width: 0, height: 0 });
  const { isUncommitted, startDrag, updateDrag, releaseDrag } = useDragSession({
    onChange,
    onCommit,
  });

  useEffect(() => {
    if (!isUncommitted()) {
      shade.set({ saturation, brightness });
    }
  });

  const getShadeAt = ({ x, y }: Position) => {
    'worklet';
    return {
      saturation: clamp(x / size.get().width, 0, 1),
      brightness: clamp(1 - y / size.get().height, 0, 1),
    };
  };
  const pan = usePanGesture({
    minDistance: 0,
    onBegin: event => {
      shade.set(getShadeAt(event));
      startDrag(shade.get());
    },
    onUpdate: event => {
      const nextShade = getShadeAt(event);
      if (updateDrag(nextShade)) {
        shade.set(nextShade);
      }
    },
    onFinalize: releaseDrag,
  });

  const thumbStyle = useAnimatedStyle(() => ({
    opacity: size.get().width > 0 ? 1 : 0,
    transform: [
      { translateX: shade.get().saturation * size.get().width },
      { translateY: (1 - shade.get().brightness) * size.get().height },
    ],
  }));
  const thumbFill = { backgroundColor: formatViewColor({ ...color, a: 1 }) };

  return (
    <GestureDetector gesture={pan}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
        style={style}
      >
        <View style={styles.gradients}>
          <LinearGradient
            colors={[
              colors.artworkLight,
              formatViewColor(createHueColor(hsv.hue, color.space)),
            ]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={StyleSheet.absoluteFill}
          />
          <LinearGradient
            colors={['transparent', colors.artworkDark]}
            start={{ x: 0, y: 0 }}
            end={{ x: 0, y: 1 }}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View style={[StyleSheet.absoluteFill, styles.outline]}>
          {AXES.map(({ key, label }) => (
            <View
              key={key}
              {...getAdjustableProps({
                label,
                value: hsv[key],
                valueText: formatPercent(hsv[key]),
                range: UNIT_RANGE,
                step: 0.01,
                onAdjust: fraction => onCommit({ [key]: fraction }),
              })}
              style={styles.axis}
            />
          ))}
        </View>
        <Animated.View style={[styles.thumb, thumbFill, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  gradients: { flex: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
  outline: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  axis: { flex: 1, borderRadius: RADIUS.control },
  thumb: {
    position: 'absolute',
    left: -THUMB_SIZE / 2,
    top: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.thumb,
    boxShadow: shadows.thumb,
  },
}));
