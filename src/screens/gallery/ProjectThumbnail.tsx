import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useThumbnail } from '../../hooks/useThumbnail';
import { useServices } from '../../providers/servicesContext';
import {
  UnreadableProjectError,
  type ProjectSummary,
} from '../../services/projectRepository';
import { createProjectThumbnail } from '../../storage/thumbnails/projectThumbnail';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { useRefreshProjectList } from './useProjectList';

interface ProjectThumbnailProps {
  summary: ProjectSummary;
  isVisible: () => boolean;
}

/** The project's previous picture, dimmed behind a spinner. */
function OutdatedPicture({ path }: { path: string | null }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { files } = useServices();
  const { data: uri } = useQuery({
    queryKey: ['outdatedThumbnail', path],
    queryFn: path ? () => files.getImageUri(path) : skipToken,
    gcTime: 0,
  });
  if (!uri) {
    return null;
  }

  return (
    <>
      <Image
        aria-hidden
        source={{ uri }}
        fadeDuration={0}
        style={styles.image}
      />
      <View style={[StyleSheet.absoluteFill, styles.scrim]}>
        <ActivityIndicator
          aria-label="Updating the picture"
          color={colors.onStage}
        />
      </View>
    </>
  );
}

/** Fills its parent. */
export function ProjectThumbnail({
  summary,
  isVisible,
}: ProjectThumbnailProps) {
  const styles = useStyles();
  const refreshList = useRefreshProjectList();
  const thumbnail = createProjectThumbnail(useServices(), summary);
  const { data: uri, error } = useThumbnail(thumbnail, isVisible);
  const [loadedPath, setLoadedPath] = useState<string | null>(null);
  const handleLoad = useCallback(
    () => setLoadedPath(thumbnail.path),
    [thumbnail.path],
  );

  const isSummaryOutdated = uri === null;
  useEffect(() => {
    if (isSummaryOutdated) {
      void refreshList();
    }
  }, [isSummaryOutdated, refreshList]);

  if (error) {
    const isUnreadable = error instanceof UnreadableProjectError;
    return (
      <View style={styles.placeholder}>
        <Icon
          name={isUnreadable ? 'warning-outline' : 'image-outline'}
          size={28}
        />
        <AppText variant="captionStrong">
          {isUnreadable ? "Can't be read" : 'No preview'}
        </AppText>
      </View>
    );
  }
  // The outdated picture stays beneath until the new one has decoded and covers it.
  const hasOutdatedPicture =
    summary.thumbnailPath !== thumbnail.path && loadedPath !== thumbnail.path;
  return (
    <>
      {hasOutdatedPicture && <OutdatedPicture path={summary.thumbnailPath} />}
      {uri && (
        <Image
          key={uri}
          aria-hidden
          source={{ uri }}
          fadeDuration={0}
          onLoad={handleLoad}
          style={styles.image}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  image: { position: 'absolute', width: '100%', height: '100%' },
  scrim: {
    alignItems: 'flex-end',
    padding: SPACING.sm,
    backgroundColor: colors.artworkScrim,
  },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
}));
