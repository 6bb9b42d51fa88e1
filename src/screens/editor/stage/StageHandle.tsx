import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import type { Project } from '../../../document/types';
import type { IconName } from '../../../theme/iconName';
import { createThemedStyles } from '../../../theme/theme';
import { DURATION_MS, MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { useEditor } from '../editorContext';
import type { HandleTarget } from './handleBehavior';
import { useStage } from './stageContext';
import {
  getHandlePosition,
  isHandleDocked,
  type StageMapping,
} from './stageMapping';
import { useHandleAccessibility } from './useHandleAccessibility';
import type { Handles } from './useHandles';

const DISC_SIZE = 24;
const KNOB_SIZE = 16;
const HALO_SIZE = 42;
const HALO_OPACITY = 0.32;
const EMPHASIS_SCALE = 1.25;
const DOCKED_SCALE = 0.65;
const EMPHASIS_TIMING = { duration: DURATION_MS.press };

interface StageHandleProps<Target extends HandleTarget> {
  handles: Handles<Target>;
  /** Read by screen readers. */
  label: string;
  /** A worklet. The handle is hidden while it returns undefined. */
  getTarget: (project: Project, mapping: StageMapping) => Target | undefined;
  /** A worklet that returns the disc's colour. */
  getFill?: (target: Target) => string;
  /** A handle with neither a fill nor an icon is a small white knob. */
  icon?: IconName;
  /** When given, the handle is a radio button and its parent a `radiogroup`. */
  isSelected?: boolean;
  /** Offers the effect of a double tap as a screen-reader action of this name. */
  doubleTapLabel?: string;
}

/** The overlay's gestures take the touches. The handle serves screen readers and keyboards. */
export function StageHandle<Target extends HandleTarget>({
  handles: { behavior, grabbedId, hoveredId },
  label,
  getTarget,
  getFill,
  icon,
  isSelected,
  doubleTapLabel,
}: StageHandleProps<Target>) {
  const styles = useStyles();
  const { store, liveProject } = useEditor();
  const { mapping } = useStage();
  const accessibilityProps = useHandleAccessibility(
    behavior,
    () => getTarget(store.getState().project, mapping.get()),
    doubleTapLabel,
  );

  // A target that keeps its identity, as an unmoved point does, causes no restyling.
  const liveTarget = useDerivedValue(() =>
    getTarget(liveProject.get(), mapping.get()),
  );
  const isActive = useDerivedValue(() =>
    grabbedId.get() === null
      ? isSelected
      : grabbedId.get() === liveTarget.get()?.id,
  );
  const scale = useDerivedValue(() => {
    const target = liveTarget.get();
    const isEmphasized = isActive.get() || hoveredId.get() === target?.id;
    const isDocked = target && isHandleDocked(target, mapping.get());
    return (isEmphasized ? EMPHASIS_SCALE : 1) * (isDocked ? DOCKED_SCALE : 1);
  });

  const positionStyle = useAnimatedStyle(() => {
    const target = liveTarget.get();
    if (!target) {
      return { opacity: 0 };
    }
    const { x, y } = getHandlePosition(target, mapping.get());
    return { opacity: 1, transform: [{ translateX: x }, { translateY: y }] };
  });
  const haloStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isActive.get() ? HALO_OPACITY : 0, EMPHASIS_TIMING),
  }));
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(scale.get(), EMPHASIS_TIMING) }],
  }));
  const fillStyle = useAnimatedStyle(() => {
    const target = liveTarget.get();
    return target && getFill ? { backgroundColor: getFill(target) } : {};
  });
  const isMuted = icon !== undefined && isSelected === false;

  return (
    <Animated.View
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      {...accessibilityProps}
      style={[styles.target, positionStyle]}
    >
      <Animated.View style={[styles.halo, haloStyle]} />
      <Animated.View
        style={[
          styles.disc,
          !getFill && !icon && styles.knob,
          isMuted && styles.mutedDisc,
          scaleStyle,
          fillStyle,
        ]}
      >
        {icon && (
          <Icon
            name={icon}
            size={15}
            color={isMuted ? 'artworkLight' : 'artworkDark'}
          />
        )}
      </Animated.View>
    </Animated.View>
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
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC_SIZE / 2,
    borderWidth: 2.5,
    borderColor: colors.artworkLight,
    backgroundColor: colors.artworkLight,
    boxShadow: `0px 0px 0px 1px ${colors.artworkOutline}, ${shadows.thumb}`,
  },
  mutedDisc: { borderWidth: 1, backgroundColor: colors.artworkScrim },
  knob: { width: KNOB_SIZE, height: KNOB_SIZE },
}));
