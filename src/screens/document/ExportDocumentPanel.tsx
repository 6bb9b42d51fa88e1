import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DesignImage } from '../../components/DesignImage';
import { Notice } from '../../components/Notice';
import { getPixelSize } from '../../document/aspectRatio';
import {
  getDocumentFileName,
  writeDocumentFile,
} from '../../document/documentFiles';
import { DOCUMENT_MIME_TYPE } from '../../document/documentType';
import type { Project } from '../../document/types';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../providers/servicesContext';
import { StorageFullError } from '../../services/fileStore';
import { RADIUS, SPACING } from '../../theme/tokens';
import { getErrorMessage } from '../../utils/errors';

const PICTURE_LONG_EDGE = 96;
const PICTURE_DENSITY = 3;

/** Offers `project`, saved or not, as a `.huefold` file to share or save. */
export function ExportDocumentPanel({ project }: { project: Project }) {
  const services = useServices();
  const { runAction, failure } = useExclusiveAction();
  const [isSaved, setIsSaved] = useState(false);
  const {
    data: path,
    error: writeError,
    refetch,
  } = useQuery({
    queryKey: ['documentFile', project],
    queryFn: () => writeDocumentFile(services, project),
    // Another design of the same name would overwrite the file.
    gcTime: 0,
  });

  const shareDocument = (filePath: string) =>
    runAction("Can't share this document", async () => {
      await services.fileExchange.shareFile(filePath, DOCUMENT_MIME_TYPE);
    });
  const saveDocument = (filePath: string) =>
    runAction("Can't save this document", async () => {
      setIsSaved(false);
      const outcome = await services.fileExchange.saveFile(
        filePath,
        DOCUMENT_MIME_TYPE,
      );
      setIsSaved(outcome === 'completed');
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
            {getDocumentFileName(project)}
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
          detail={
            writeError instanceof StorageFullError
              ? 'This device is full. Free some space first.'
              : getErrorMessage(writeError)
          }
          action={<Button label="Try again" onPress={() => void refetch()} />}
        />
      )}
      {failure && (
        <Notice
          tone="error"
          message={failure.message}
          detail={failure.detail}
        />
      )}
      {isSaved && <Notice tone="success" message="Saved" />}
      <View style={styles.actions}>
        <Button
          label="Share"
          icon="share-outline"
          variant="primary"
          disabled={!path}
          onPress={() => path && shareDocument(path)}
          style={styles.action}
        />
        <Button
          label="Save to Files"
          icon="download-outline"
          disabled={!path}
          onPress={() => path && saveDocument(path)}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  picture: { borderRadius: RADIUS.badge },
  description: { flex: 1, gap: SPACING.xs },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1, paddingHorizontal: SPACING.sm },
});
