import { useQuery } from '@tanstack/react-query';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DesignImage } from '../../components/DesignImage';
import { Notice } from '../../components/Notice';
import { getPixelSize } from '../../document/aspectRatio';
import { DOCUMENT_MIME_TYPE } from '../../document/documentType';
import type { Project } from '../../document/types';
import { getDocumentFileName } from '../../export/documentFiles';
import { useServices } from '../../providers/servicesContext';
import { exportProjectDocument } from '../../storage/projectOperations';
import { useTheme } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { describeError } from '../../utils/errors';
import { ResultActions } from '../export/ResultActions';

const PICTURE_LONG_EDGE = 96;
const PICTURE_DENSITY = 3;

/** Offers `project`, saved or not, as a `.huefold` file to share or save. */
export function ExportDocumentPanel({ project }: { project: Project }) {
  const services = useServices();
  const { colors } = useTheme();
  const {
    data: path,
    error: writeError,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['documentFile', project],
    queryFn: () => exportProjectDocument(services, project),
    // Another design of the same name would overwrite the file.
    gcTime: 0,
  });

  return (
    <>
      <Card style={styles.summary}>
        <DesignImage
          design={project}
          pixelSize={getPixelSize(
            project.aspectRatio,
            PICTURE_LONG_EDGE * PICTURE_DENSITY,
          )}
          style={[
            styles.picture,
            getPixelSize(project.aspectRatio, PICTURE_LONG_EDGE),
          ]}
        />
        <View style={styles.description}>
          <AppText variant="strong" numberOfLines={2}>
            {path?.split('/').pop() ?? getDocumentFileName(project)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            Keeps the mesh, effects and motion editable. Opens in Huefold on any
            device.
          </AppText>
        </View>
      </Card>
      {writeError && (
        <Notice
          tone="error"
          message="Can't export this design"
          detail={describeError(writeError)}
          action={<Button label="Try again" onPress={() => void refetch()} />}
        />
      )}
      {isPending && (
        <ActivityIndicator
          aria-label="Preparing the document"
          color={colors.accentText}
          style={styles.spinner}
        />
      )}
      {path !== undefined && (
        <ResultActions files={[{ path, mimeType: DOCUMENT_MIME_TYPE }]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  picture: { borderRadius: RADIUS.badge },
  description: { flex: 1, gap: SPACING.xs },
  spinner: { height: MIN_TOUCH_SIZE },
});
