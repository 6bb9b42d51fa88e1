import { skipToken, useQuery } from '@tanstack/react-query';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useServices } from '../../providers/servicesContext';
import {
  UnreadableProjectError,
  type ProjectSummary,
} from '../../services/projectRepository';
import {
  getThumbnailPath,
  type ThumbnailCache,
} from '../../storage/thumbnailCache';
import { SPACING } from '../../theme/tokens';
import { useRefreshProjectList } from './useProjectList';

interface ProjectThumbnailProps {
  summary: ProjectSummary;
  thumbnails: ThumbnailCache;
}

/** Fills its parent. An outdated picture stays beneath until the new one covers it. */
export function ProjectThumbnail({
  summary,
  thumbnails,
}: ProjectThumbnailProps) {
  const { files } = useServices();
  const refreshList = useRefreshProjectList();
  const currentPath = getThumbnailPath(summary);
  const outdatedPath =
    summary.thumbnailPath === currentPath ? null : summary.thumbnailPath;
  const { data: outdatedUri } = useQuery({
    queryKey: ['projectThumbnail', outdatedPath],
    queryFn: outdatedPath ? () => files.getImageUri(outdatedPath) : skipToken,
  });
  const { data: currentUri, error } = useQuery({
    queryKey: ['projectThumbnail', currentPath],
    queryFn: async ({ signal }) => {
      const uri = await thumbnails.loadUri(summary, signal);
      if (uri === null) {
        // The project changed after it was listed.
        void refreshList();
      }
      return uri;
    },
  });
  const isUnreadable = error instanceof UnreadableProjectError;

  if (isUnreadable || (error && !outdatedUri)) {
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
  return [outdatedUri, currentUri].map(
    uri =>
      uri && (
        <Image key={uri} aria-hidden source={{ uri }} style={styles.image} />
      ),
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', width: '100%', height: '100%' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
