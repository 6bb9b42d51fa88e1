import type { ReactNode } from 'react';
import { Image, PixelRatio, View } from 'react-native';
import { ArtworkBadge } from '../../components/ArtworkBadge';
import { ASPECT_RATIO_VALUES } from '../../document/aspectRatio';
import type { Project } from '../../document/types';
import type { Photo } from '../../photo/loadPhoto';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import type { Size } from '../../utils/geometry';
import { COMPARISON_GAP, getComparisonLayout } from './comparisonLayout';
import { GradientPreview } from './GradientPreview';

const MAX_PREVIEW_LONG_EDGE = 900;

function CaptionedFrame(props: { caption: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={props.caption} style={styles.frame}>
      {props.children}
      <ArtworkBadge label={props.caption} />
    </View>
  );
}

interface PhotoComparisonProps {
  photo: Photo;
  project: Project;
  bounds: Size;
}

/** The whole photo beside its gradient. */
export function PhotoComparison({
  photo,
  project,
  bounds,
}: PhotoComparisonProps) {
  const styles = useStyles();
  const { isRow, photoSize, gradientSize } = getComparisonLayout(
    photo.size.width / photo.size.height,
    ASPECT_RATIO_VALUES[project.aspectRatio],
    bounds,
  );
  const longEdge = Math.min(
    PixelRatio.getPixelSizeForLayoutSize(
      Math.max(gradientSize.width, gradientSize.height),
    ),
    MAX_PREVIEW_LONG_EDGE,
  );

  return (
    <View style={[styles.pair, isRow && styles.row]}>
      <CaptionedFrame caption="Photo">
        <Image
          source={{ uri: photo.file.uri }}
          resizeMethod="resize"
          resizeMode="contain"
          style={photoSize}
        />
      </CaptionedFrame>
      <CaptionedFrame caption={`Gradient ${project.aspectRatio}`}>
        <GradientPreview
          design={project}
          longEdge={longEdge}
          style={gradientSize}
        />
      </CaptionedFrame>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pair: { gap: COMPARISON_GAP },
  row: { flexDirection: 'row' },
  frame: {
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: colors.barBorder,
  },
}));
