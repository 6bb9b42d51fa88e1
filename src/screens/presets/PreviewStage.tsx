import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { IconButton } from '../../components/IconButton';
import { DesignPlayer } from '../../components/liveCanvas/DesignPlayer';
import {
  ASPECT_RATIO_VALUES,
  type AspectRatio,
} from '../../document/aspectRatio';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { Preset } from '../../presets/preset';
import { createThemedStyles } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { fitAspectInside } from '../../utils/geometry';

interface PreviewStageProps {
  preset: Preset;
  aspectRatio: AspectRatio;
  maxArtworkHeight: number;
  style: StyleProp<ViewStyle>;
}

/** The live design on the Editor's charcoal. It starts paused under reduced motion. */
export function PreviewStage({
  preset,
  aspectRatio,
  maxArtworkHeight,
  style,
}: PreviewStageProps) {
  const styles = useStyles();
  const [bounds, handleLayout] = useLayoutSize();
  const isMotionReduced = useReducedMotion();
  const [isPlaying, setIsPlaying] = useState(!isMotionReduced);
  const design = preset.projectTemplate;
  const size =
    bounds &&
    fitAspectInside(ASPECT_RATIO_VALUES[aspectRatio], {
      width: bounds.width,
      height: maxArtworkHeight,
    });
  // A centred panel keeps its height, or its controls would move with each ratio.
  const isHeightFixed = useIsWideLayout();
  const height = size && !isHeightFixed ? size.height : maxArtworkHeight;

  return (
    <View style={[styles.stage, style]}>
      <View
        accessible
        role="img"
        aria-label={`${preset.name} at ${aspectRatio}`}
        onLayout={handleLayout}
        style={[styles.bounds, { height }]}
      >
        {size && (
          <DesignPlayer
            design={design}
            size={size}
            isPlaying={isPlaying}
            cornerRadius={RADIUS.control}
          />
        )}
      </View>
      {design.motion.enabled && (
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          color="onStage"
          onPress={() => setIsPlaying(!isPlaying)}
          style={styles.playbackButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: {
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.stage,
  },
  bounds: { alignItems: 'center', justifyContent: 'center' },
  playbackButton: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.stageControl,
  },
}));
