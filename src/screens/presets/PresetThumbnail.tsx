import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import Animated, {
  type CSSTransitionProperties,
} from 'react-native-reanimated';
import { createPlaceholderGradient } from '../../presets/placeholderGradient';
import type { Preset } from '../../presets/preset';
import type { ThumbnailCache } from '../../presets/thumbnailCache';
import { useServices } from '../../providers/servicesContext';
import { DURATION_MS } from '../../theme/tokens';

const FADE_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'opacity',
  transitionDuration: DURATION_MS.enter,
};

interface PresetThumbnailProps {
  preset: Preset;
  cache: ThumbnailCache;
}

/** A gradient of the preset's colours, with its cached render fading in over it. */
export function PresetThumbnail({ preset, cache }: PresetThumbnailProps) {
  const { LinearGradient } = useServices().views;
  const gradient = useMemo(
    () => createPlaceholderGradient(preset.projectTemplate),
    [preset],
  );

  return (
    <>
      <LinearGradient {...gradient} style={StyleSheet.absoluteFill} />
      {/* The key stops a recycled cell from showing the previous preset's image. */}
      <CachedImage key={preset.id} preset={preset} cache={cache} />
    </>
  );
}

function CachedImage({ preset, cache }: PresetThumbnailProps) {
  const { data: uri, dataUpdatedAt } = useQuery({
    queryKey: ['presetThumbnail', preset.id],
    queryFn: ({ signal }) => cache.getUri(preset, signal),
    // The system may delete the file at any time, so each mount checks it.
    refetchOnMount: 'always',
    gcTime: Infinity,
  });
  const [isVisible, setIsVisible] = useState(uri !== undefined);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  return (
    <Animated.View
      aria-hidden
      style={[styles.fill, FADE_TRANSITION, { opacity: isVisible ? 1 : 0 }]}
    >
      {uri !== undefined && (
        <Image
          // A deleted file is rendered again at the same URI, which only a new key reloads.
          key={hasLoadFailed ? dataUpdatedAt : 0}
          source={{ uri }}
          fadeDuration={0}
          onLoad={() => setIsVisible(true)}
          onError={() => setHasLoadFailed(true)}
          style={styles.fill}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' } });
