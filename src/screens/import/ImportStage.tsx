import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { Project } from '../../document/types';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { Photo } from '../../photo/loadPhoto';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { ImportIllustration } from './ImportIllustration';
import { PhotoComparison } from './PhotoComparison';

interface ImportStageProps {
  photo: Photo | null;
  project: Project | null;
  isLoading: boolean;
}

export function ImportStage({ photo, project, isLoading }: ImportStageProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [bounds, handleLayout] = useLayoutSize();

  return (
    <View style={styles.stage}>
      <View
        onLayout={handleLayout}
        style={[styles.pictureArea, !photo && styles.illustrationArea]}
      >
        {bounds && (
          <View style={[StyleSheet.absoluteFill, styles.centered]}>
            {photo && project ? (
              <PhotoComparison
                photo={photo}
                project={project}
                bounds={bounds}
              />
            ) : (
              <ImportIllustration bounds={bounds} />
            )}
          </View>
        )}
      </View>
      {!photo && (
        <View style={styles.introduction}>
          <AppText variant="title" color="onStage" style={styles.text}>
            Turn a photo into a gradient
          </AppText>
          <AppText color="onStageMuted" isCompact style={styles.text}>
            Its colours and layout become a mesh. The photo stays on this
            device.
          </AppText>
        </View>
      )}
      {isLoading && (
        <View style={[StyleSheet.absoluteFill, styles.centered, styles.scrim]}>
          <ActivityIndicator
            aria-label="Reading the image"
            size="large"
            color={colors.onStage}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, surfaces }) => ({
  stage: {
    ...surfaces.stage,
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.md,
    overflow: 'hidden',
  },
  pictureArea: { flexGrow: 1, minHeight: 140 },
  illustrationArea: { minHeight: 88, maxHeight: 400 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  introduction: { alignItems: 'center', gap: 6, paddingVertical: SPACING.md },
  text: { maxWidth: 300, textAlign: 'center' },
  scrim: { backgroundColor: colors.artworkScrim },
}));
