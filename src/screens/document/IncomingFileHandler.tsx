import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { CANNOT_OPEN_HEADLINE } from '../../document/errors';
import { readDocumentFile } from '../../export/documentFiles';
import { isImageFile } from '../../photo/isImageFile';
import { useServices } from '../../providers/servicesContext';
import type { ExternalFile } from '../../services/fileExchange';
import { toUserFacingError, type UserFacingError } from '../../utils/errors';
import { createTaskQueue } from '../../utils/taskQueue';
import { useRefreshProjectList } from '../gallery/useProjectList';
import { createOpenDocumentAction } from '../routeActions';
import { OpenFailureDialog } from './OpenFailureDialog';

/** Mounted once inside the navigator: opens files that the system hands to the app. */
export function IncomingFileHandler() {
  const navigation = useNavigation();
  const { fileExchange, projects } = useServices();
  const refreshList = useRefreshProjectList();
  const [failure, setFailure] = useState<UserFacingError | null>(null);

  useEffect(() => {
    const enqueueTask = createTaskQueue();
    let latestFile: ExternalFile | null = null;

    async function openFile(file: ExternalFile) {
      if (await isImageFile(fileExchange, file)) {
        navigation.navigate('ImageImport', { file });
        return;
      }
      const document = await readDocumentFile(fileExchange, file);
      // Of several documents that arrive together, only the last gets an Editor.
      if (document.kind === 'editable' && file !== latestFile) {
        await projects.put(document.project);
        await refreshList();
      } else {
        navigation.dispatch(createOpenDocumentAction(document));
      }
    }

    const reportFailure = (error: unknown) =>
      setFailure(toUserFacingError(error, CANNOT_OPEN_HEADLINE));

    return fileExchange.subscribeToIncomingFiles(file => {
      latestFile = file;
      enqueueTask(() => openFile(file)).catch(reportFailure);
    }, reportFailure);
  }, [fileExchange, navigation, projects, refreshList]);

  return (
    failure && (
      <OpenFailureDialog failure={failure} onDismiss={() => setFailure(null)} />
    )
  );
}
