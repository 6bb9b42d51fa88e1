import { memo } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Checkerboard } from '../../components/Checkerboard';
import { DesignImage } from '../../components/DesignImage';
import { DesignPlayer } from '../../components/liveCanvas/DesignPlayer';
import type { Design } from '../../document/types';
import { formatSize } from '../../export/labels';
import { scaleToLongEdge } from '../../export/sizes';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { fitAspectInside, type Size } from '../../utils/geometry';

const PREVIEW_LONG_EDGE = 900;

/** `width` and `height` are those of the output, in pixels. */
interface ExportPreviewProps extends Size {
  design: Design;
  timeSec: number;
  hasAlpha: boolean;
  isPlaying: boolean;
}

/** The output's picture, in its own shape, centred in the parent. */
export const ExportPreview = memo(function ExportPreview({
  design,
  width,
  height,
  timeSec,
  hasAlpha,
  isPlaying,
}: ExportPreviewProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [bounds, handleLayout] = useLayoutSize();
  const artworkSize = bounds && fitAspectInside(width / height, bounds);

  return (
    <View onLayout={handleLayout} style={styles.bounds}>
      {artworkSize && (
        <View
          accessible
          role="img"
          aria-label={`Preview at ${formatSize({ width, height })}`}
          style={[styles.artwork, artworkSize]}
        >
          {hasAlpha && <Checkerboard />}
          <DesignImage
            design={design}
            pixelSize={scaleToLongEdge({ width, height }, PREVIEW_LONG_EDGE)}
            timeSec={timeSec}
            hasAlpha={hasAlpha}
            style={styles.image}
          />
          {isPlaying && !isMotionReduced && (
            <DesignPlayer design={design} size={artworkSize} isPlaying />
          )}
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  bounds: {
    position: 'absolute',
    inset: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  artwork: {
    overflow: 'hidden',
    borderRadius: RADIUS.badge,
    backgroundColor: colors.barBorder,
  },
  image: { position: 'absolute', inset: 0, backgroundColor: 'transparent' },
}));
