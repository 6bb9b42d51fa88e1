import type { ReactNode } from 'react';
import { Image, PixelRatio, View } from 'react-native';
import { ArtworkBadge } from '../../components/ArtworkBadge';
import { ASPECT_RATIO_VALUES } from '../../document/aspectRatio';
import type { Project } from '../../document/types';
import type { Photo } from '../../photo/loadPhoto';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import { fitAspectInside, type Size } from '../../utils/geometry';
import { GradientPreview } from './GradientPreview';

const GAP = 10;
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

/** The photo and its gradient, in a row or a column, whichever shows them larger. */
export function PhotoComparison({
  photo,
  project,
  bounds: { width, height },
}: PhotoComparisonProps) {
  const styles = useStyles();
  const aspect = ASPECT_RATIO_VALUES[project.aspectRatio];
  const rowSize = fitAspectInside(aspect, { width: (width - GAP) / 2, height });
  const columnSize = fitAspectInside(aspect, {
    width,
    height: (height - GAP) / 2,
  });
  const isRow = rowSize.width >= columnSize.width;
  const size = isRow ? rowSize : columnSize;
  const longEdge = Math.min(
    PixelRatio.getPixelSizeForLayoutSize(Math.max(size.width, size.height)),
    MAX_PREVIEW_LONG_EDGE,
  );

  return (
    <View style={[styles.pair, isRow && styles.row]}>
      <CaptionedFrame caption="Photo">
        <Image
          source={{ uri: photo.file.uri }}
          resizeMethod="resize"
          style={size}
        />
      </CaptionedFrame>
      <CaptionedFrame caption={`Gradient ${project.aspectRatio}`}>
        <GradientPreview design={project} longEdge={longEdge} style={size} />
      </CaptionedFrame>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pair: { gap: GAP },
  row: { flexDirection: 'row' },
  frame: {
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: colors.barBorder,
  },
}));
