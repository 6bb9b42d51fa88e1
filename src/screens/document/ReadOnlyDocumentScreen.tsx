import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Image, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { DesignPlayer } from '../../components/liveCanvas/DesignPlayer';
import { Notice } from '../../components/Notice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ASPECT_RATIO_VALUES } from '../../document/aspectRatio';
import { NEWER_VERSION_HEADLINE } from '../../document/errors';
import { getDisplayName } from '../../document/projectName';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { fitAspectInside } from '../../utils/geometry';
import type { RootScreenProps } from '../routes';

function describePicture(hasDesign: boolean, hasThumbnail: boolean): string {
  if (hasDesign) {
    return 'Newer effects and motion are left out.';
  }
  return hasThumbnail
    ? 'This is the picture saved with it.'
    : "This version can't draw it.";
}

export function ReadOnlyDocumentScreen({
  route,
}: RootScreenProps<'ReadOnlyDocument'>) {
  const styles = useStyles();
  const { name, design } = route.params.document;
  const [thumbnailUri, setThumbnailUri] = useState(
    route.params.document.thumbnailUri,
  );
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const [stageSize, handleStageLayout] = useLayoutSize();
  const isFocused = useIsFocused();

  function renderPicture() {
    if (design) {
      const aspect = ASPECT_RATIO_VALUES[design.aspectRatio];
      return (
        stageSize && (
          <View accessible role="img" aria-label="Artwork">
            <DesignPlayer
              design={design}
              size={fitAspectInside(aspect, stageSize)}
              isPlaying={isPlaying && isFocused}
              cornerRadius={RADIUS.control}
            />
          </View>
        )
      );
    }
    return thumbnailUri ? (
      <Image
        accessible
        aria-label="Saved picture"
        source={{ uri: thumbnailUri }}
        resizeMode="contain"
        onError={() => setThumbnailUri(null)}
        style={styles.thumbnail}
      />
    ) : (
      <Icon name="eye-off-outline" size={56} color="onStageMuted" />
    );
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScreenHeader title={getDisplayName(name)} color="onStage">
        {design?.motion.enabled && (
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause' : 'Play'}
            color="onStage"
            isRepeatable
            onPress={() => setIsPlaying(!isPlaying)}
          />
        )}
      </ScreenHeader>
      <View onLayout={handleStageLayout} style={styles.stage}>
        {renderPicture()}
      </View>
      <View style={styles.notice}>
        <Notice
          tone="info"
          message={NEWER_VERSION_HEADLINE}
          detail={`${describePicture(design !== null, thumbnailUri !== null)} It is read-only until you update Huefold.`}
        />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.stage },
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACING.md,
  },
  thumbnail: { width: '100%', height: '100%' },
  notice: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 720,
    padding: SPACING.md,
  },
}));
