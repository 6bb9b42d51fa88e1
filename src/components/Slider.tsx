import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDragSession } from '../hooks/useDragSession';
import { createThemedStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/tokens';
import { clamp, lerp, type NumberRange } from '../utils/math';
import { getAdjustableProps, snapToStep } from './adjustableProps';

const THUMB_SIZE = 24;
/** Movement in points that decides between sliding and scrolling the parent. */
const SLIDE_THRESHOLD = 4;
const SCROLL_THRESHOLD = 12;
/** The top right corner, above the track, which a row's readout overlaps. */
const READOUT_AREA = { width: 56, height: 16 };

export interface SliderProps {
  label: string;
  value: number;
  range: NumberRange;
  step: number;
  formatValue: (value: number) => string;
  /** Called for each new value during a drag. */
  onChange?: (value: number) => void;
  /** Called once, when a drag, tap or key press ends. */
  onCommit: (value: number) => void;
  /** Fills a thick track in place of the default one, as a hue ramp does. */
  trackContent?: ReactNode;
  /** When given, a tap in `READOUT_AREA` calls it and leaves the value. */
  onReadoutTap?: () => void;
}

export function Slider({
  label,
  value,
  range,
  step,
  formatValue,
  onChange,
  onCommit,
  trackContent,
  onReadoutTap,
}: SliderProps) {
  const styles = useStyles();
  const thumbValue = useSharedValue(value);
  const travelWidth = useSharedValue(0);
  const { isUncommitted, startDrag, updateDrag, releaseDrag } = useDragSession({
    onChange,
    onCommit: (committedValue: number) => {
      thumbValue.set(committedValue);
      onCommit(committedValue);
    },
  });

  // Runs after every render, so that the thumb returns when a commit is rejected.
  useEffect(() => {
    if (!isUncommitted()) {
      thumbValue.set(value);
    }
  });

  const getValueAt = (x: number) => {
    'worklet';
    const fraction = (x - THUMB_SIZE / 2) / travelWidth.get();
    return snapToStep(lerp(range.min, range.max, fraction), range, step);
  };
  const startSlide = (x: number) => {
    'worklet';
    thumbValue.set(getValueAt(x));
    startDrag(thumbValue.get());
  };
  const pan = usePanGesture({
    activeOffsetX: [-SLIDE_THRESHOLD, SLIDE_THRESHOLD],
    failOffsetY: [-SCROLL_THRESHOLD, SCROLL_THRESHOLD],
    onActivate: event => startSlide(event.x),
    onUpdate: event => {
      const nextValue = getValueAt(event.x);
      if (nextValue !== thumbValue.get() && updateDrag(nextValue)) {
        thumbValue.set(nextValue);
      }
    },
    onFinalize: releaseDrag,
  });
  const tap = useTapGesture({
    maxDistance: SCROLL_THRESHOLD,
    onActivate: ({ x, y }) => {
      const distanceFromEnd = travelWidth.get() + THUMB_SIZE - x;
      const isOnReadout =
        distanceFromEnd < READOUT_AREA.width && y < READOUT_AREA.height;
      if (isOnReadout && onReadoutTap) {
        scheduleOnRN(onReadoutTap);
      } else {
        startSlide(x);
        releaseDrag();
      }
    },
  });
  const gesture = useCompetingGestures(pan, tap);

  const fraction = useDerivedValue(() =>
    clamp((thumbValue.get() - range.min) / (range.max - range.min), 0, 1),
  );
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: fraction.get() }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    opacity: travelWidth.get() > 0 ? 1 : 0,
    transform: [{ translateX: fraction.get() * travelWidth.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...getAdjustableProps({
          label,
          value,
          valueText: formatValue(value),
          range,
          step,
          onAdjust: onCommit,
        })}
        onLayout={event =>
          travelWidth.set(event.nativeEvent.layout.width - THUMB_SIZE)
        }
        style={styles.slider}
      >
        {trackContent ? (
          <View style={styles.thickTrack}>{trackContent}</View>
        ) : (
          <View style={styles.track}>
            <Animated.View style={[styles.fill, fillStyle]} />
          </View>
        )}
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  slider: {
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
  },
  track: {
    height: 4,
    borderRadius: 2,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  thickTrack: { height: 18, borderRadius: 9, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.thumb,
    boxShadow: shadows.thumb,
  },
}));
