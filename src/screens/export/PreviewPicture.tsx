import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Checkerboard } from '../../components/Checkerboard';
import { DesignImage } from '../../components/DesignImage';
import { DesignPlayer } from '../../components/liveCanvas/DesignPlayer';
import { formatSize } from '../../export/labels';
import { scaleToLongEdge } from '../../export/sizes';
import { isFrameOpaque } from '../../render/planFrame';
import type { FrameRequest } from '../../render/types';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';

const MAX_RADIUS_PER_HEIGHT = 0.08;

interface PreviewPictureProps {
  request: FrameRequest;
  /** In points. */
  height: number;
  /** In pixels. */
  renderLongEdge: number;
  isPlaying: boolean;
}

export function PreviewPicture({
  request,
  height,
  renderLongEdge,
  isPlaying,
}: PreviewPictureProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const { design, size, timeSec } = request;
  const hasAlpha = !isFrameOpaque(request);
  const pictureSize = { width: (height * size.width) / size.height, height };
  const borderRadius = Math.min(RADIUS.badge, height * MAX_RADIUS_PER_HEIGHT);

  return (
    <View
      accessible
      role="img"
      aria-label={`Preview at ${formatSize(size)}`}
      style={[styles.picture, pictureSize, { borderRadius }]}
    >
      {hasAlpha && <Checkerboard />}
      <DesignImage
        design={design}
        pixelSize={scaleToLongEdge(size, renderLongEdge)}
        timeSec={timeSec}
        hasAlpha={hasAlpha}
        style={styles.image}
      />
      {isPlaying && !isMotionReduced && (
        <DesignPlayer design={design} size={pictureSize} isPlaying />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picture: { overflow: 'hidden', backgroundColor: colors.barBorder },
  image: { position: 'absolute', inset: 0, backgroundColor: 'transparent' },
}));
