import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { Design } from '../document/types';
import { useServices } from '../providers/servicesContext';
import type { FrameRequest } from '../render/types';
import type { ImageEncoding } from '../services/backgroundRenderer';
import { createThemedStyles } from '../theme/theme';
import type { Rect, Size } from '../utils/geometry';
import { Icon } from './Icon';

const CACHE_TIME_MS = 10_000;
const JPEG_QUALITY = 92;

interface DesignImageProps {
  design: Design;
  /** The render's size in pixels. `style` sets the size on screen. */
  pixelSize: Size;
  /** The part of `pixelSize` to show. */
  region?: Rect;
  timeSec?: number;
  /** Keeps a translucent fill translucent instead of flattening it. */
  hasAlpha?: boolean;
  /** Shows the last design's picture while the next renders. Never for a picture that a tap applies. */
  allowsStalePicture?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A small still of `design`, rendered in the background and kept in memory. */
export function DesignImage({
  design,
  pixelSize,
  region,
  timeSec = 0,
  hasAlpha = false,
  allowsStalePicture = false,
  style,
}: DesignImageProps) {
  const styles = useStyles();
  const { renderer } = useServices();
  const request: FrameRequest = {
    design,
    timeSec,
    size: pixelSize,
    region,
    colorSpace: 'srgb',
    flattenAlpha: !hasAlpha,
  };
  const encoding: ImageEncoding = {
    format: hasAlpha ? 'png' : 'jpeg',
    quality: JPEG_QUALITY,
  };
  const { data: uri, isError } = useQuery({
    queryKey: ['designImage', request],
    queryFn: async ({ signal }) => {
      const bytes = await renderer.renderImage(request, encoding, { signal });
      return `data:image/${encoding.format};base64,${fromByteArray(bytes)}`;
    },
    placeholderData: allowsStalePicture ? keepPreviousData : undefined,
    gcTime: CACHE_TIME_MS,
  });

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri !== undefined && (
        <Image
          // A mounted image keeps its old pixels until the new ones are decoded.
          key={allowsStalePicture ? undefined : uri}
          source={{ uri }}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isError && <Icon name="alert-circle-outline" color="textMuted" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
}));
