import { View, type StyleProp, type ViewStyle } from 'react-native';
import { DesignPlayer } from '../../components/liveCanvas/DesignPlayer';
import {
  ASPECT_RATIO_VALUES,
  type AspectRatio,
} from '../../document/aspectRatio';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { Preset } from '../../presets/preset';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { fitAspectInside } from '../../utils/geometry';

interface PreviewStageProps {
  preset: Preset;
  aspectRatio: AspectRatio;
  maxArtworkHeight: number;
  isPlaying: boolean;
  style: StyleProp<ViewStyle>;
}

/** The live design on the Editor's charcoal. */
export function PreviewStage({
  preset,
  aspectRatio,
  maxArtworkHeight,
  isPlaying,
  style,
}: PreviewStageProps) {
  const styles = useStyles();
  const [bounds, handleLayout] = useLayoutSize();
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
    </View>
  );
}

const useStyles = createThemedStyles(({ surfaces }) => ({
  stage: { ...surfaces.stage, padding: SPACING.sm - 1 },
  bounds: { alignItems: 'center', justifyContent: 'center' },
}));
