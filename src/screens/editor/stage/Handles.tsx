import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';
import { formatViewColor } from '../../../color/viewColor';
import { createThemedStyles } from '../../../theme/theme';
import { DURATION_MS, MIN_TOUCH_SIZE } from '../../../theme/tokens';
import type { Rect } from '../../../utils/geometry';
import { useEditor, useEditorState } from '../editorContext';
import { toStagePosition } from './viewport';

const DISC_SIZE = 24;
const HALO_SIZE = 42;
const HALO_OPACITY = 0.32;
const EMPHASIS_SCALE = 1.25;
const EMPHASIS_TIMING = { duration: DURATION_MS.press };
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface HandlesProps {
  artworkRect: DerivedValue<Rect>;
  draggedPointId: DerivedValue<string | null>;
  hoveredPointId: DerivedValue<string | null>;
}

interface HandleProps extends HandlesProps {
  pointId: string;
  index: number;
}

/** The stage's gestures take the touches. The handle serves screen readers and keyboards. */
const Handle = memo(function Handle({
  pointId,
  index,
  artworkRect,
  draggedPointId,
  hoveredPointId,
}: HandleProps) {
  const styles = useStyles();
  const { liveProject, selectPoint } = useEditor();
  const isSelected = useEditorState(state => state.selectedPointId === pointId);

  // Unchanged points keep their identity, so a drag restyles one handle only.
  const livePoint = useDerivedValue(() => liveProject.get().points[index]);
  const isActive = useDerivedValue(() =>
    draggedPointId.get() === null
      ? isSelected
      : draggedPointId.get() === pointId,
  );

  const positionStyle = useAnimatedStyle(() => {
    const point = livePoint.get();
    if (!point) {
      return {};
    }
    const { x, y } = toStagePosition(point, artworkRect.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const haloStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isActive.get() ? HALO_OPACITY : 0, EMPHASIS_TIMING),
  }));
  const scaleStyle = useAnimatedStyle(() => {
    const isEmphasized = isActive.get() || hoveredPointId.get() === pointId;
    const scale = isEmphasized ? EMPHASIS_SCALE : 1;
    return { transform: [{ scale: withTiming(scale, EMPHASIS_TIMING) }] };
  });
  const fillStyle = useAnimatedStyle(() => {
    const point = livePoint.get();
    return point ? { backgroundColor: formatViewColor(point.color) } : {};
  });

  const keyboardProps = {
    tabIndex: 0 as const,
    onKeyDown: (event: { nativeEvent: { key: string } }) => {
      if (['Enter', ' '].includes(event.nativeEvent.key)) {
        selectPoint(pointId);
      }
    },
  };

  return (
    <Animated.View
      accessible
      role="radio"
      aria-label={`Point ${index + 1}`}
      aria-checked={isSelected}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => selectPoint(pointId)}
      {...keyboardProps}
      style={[styles.target, positionStyle]}
    >
      <Animated.View style={[styles.halo, haloStyle]} />
      <Animated.View style={[styles.disc, scaleStyle, fillStyle]} />
    </Animated.View>
  );
});

export function Handles(props: HandlesProps) {
  const pointIds = useEditorState(
    useShallow(state => state.project.points.map(point => point.id)),
  );
  return (
    <View
      role="radiogroup"
      aria-label="Mesh points"
      style={StyleSheet.absoluteFill}
    >
      {pointIds.map((pointId, index) => (
        <Handle key={index} pointId={pointId} index={index} {...props} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  target: {
    position: 'absolute',
    left: -MIN_TOUCH_SIZE / 2,
    top: -MIN_TOUCH_SIZE / 2,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: HALO_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.artworkScrim,
    backgroundColor: colors.artworkLight,
  },
  // A light ring inside a dark outline reads on any colour.
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    borderWidth: 2.5,
    borderColor: colors.artworkLight,
    boxShadow: `0px 0px 0px 1px ${colors.artworkOutline}, ${shadows.thumb}`,
  },
}));
