import { useMemo, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import Animated, {
  type CSSTransitionProperties,
} from 'react-native-reanimated';
import { useThumbnail } from '../../hooks/useThumbnail';
import type { LibraryView } from '../../presets/libraryView';
import { createPlaceholderGradient } from '../../presets/placeholderGradient';
import type { Preset } from '../../presets/preset';
import { createPresetThumbnail } from '../../presets/presetThumbnail';
import { useServices } from '../../providers/servicesContext';
import type { Thumbnail } from '../../storage/thumbnails/thumbnailCache';
import { DURATION_MS } from '../../theme/tokens';

const FADE_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'opacity',
  transitionDuration: DURATION_MS.enter,
};

interface PresetThumbnailProps {
  preset: Preset;
  view: LibraryView;
  /** Of the render, in pixels. */
  shortEdge: number;
  isVisible: () => boolean;
}

/** A gradient of the preset's colours, with its cached render fading in over it. */
export function PresetThumbnail({
  preset,
  view,
  shortEdge,
  isVisible,
}: PresetThumbnailProps) {
  const { LinearGradient } = useServices().views;
  const gradient = useMemo(
    () => createPlaceholderGradient(preset.projectTemplate, view.colors),
    [preset, view.colors],
  );
  const thumbnail = useMemo(
    () => createPresetThumbnail(preset, view, shortEdge),
    [preset, view, shortEdge],
  );

  return (
    <>
      <LinearGradient {...gradient} style={StyleSheet.absoluteFill} />
      {/* The key stops a recycled cell from showing the previous design's image. */}
      <CachedImage
        key={thumbnail.path}
        thumbnail={thumbnail}
        isVisible={isVisible}
      />
    </>
  );
}

interface CachedImageProps {
  thumbnail: Thumbnail;
  isVisible: () => boolean;
}

function CachedImage({ thumbnail, isVisible }: CachedImageProps) {
  const { data: uri, dataUpdatedAt } = useThumbnail(thumbnail, isVisible);
  const [isOpaque, setIsOpaque] = useState(Boolean(uri));
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  return (
    <Animated.View
      aria-hidden
      style={[styles.fill, FADE_TRANSITION, { opacity: isOpaque ? 1 : 0 }]}
    >
      {uri && (
        <Image
          // A deleted file is rendered again at the same URI, which only a new key reloads.
          key={hasLoadFailed ? dataUpdatedAt : 0}
          source={{ uri }}
          fadeDuration={0}
          onLoad={() => setIsOpaque(true)}
          onError={() => setHasLoadFailed(true)}
          style={styles.fill}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' } });
