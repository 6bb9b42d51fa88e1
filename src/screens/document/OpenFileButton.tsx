import { useNavigation } from '@react-navigation/native';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../components/Button';
import { CANNOT_OPEN_HEADLINE } from '../../document/errors';
import { readDocumentFile } from '../../export/documentFiles';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../providers/servicesContext';
import { createOpenDocumentAction } from '../routeActions';
import { OpenFailureDialog } from './OpenFailureDialog';

export function OpenFileButton({ style }: { style: StyleProp<ViewStyle> }) {
  const navigation = useNavigation();
  const { fileExchange } = useServices();
  const { runAction, isBusy, failure, clearFailure } = useExclusiveAction();

  const openFile = () =>
    runAction(CANNOT_OPEN_HEADLINE, async () => {
      const file = await fileExchange.pickDocument();
      if (file) {
        const document = await readDocumentFile(fileExchange, file);
        navigation.dispatch(createOpenDocumentAction(document));
      }
    });

  return (
    <>
      <Button
        label="Open file"
        icon="folder-open-outline"
        isBusy={isBusy}
        onPress={openFile}
        style={style}
      />
      {failure && (
        <OpenFailureDialog failure={failure} onDismiss={clearFailure} />
      )}
    </>
  );
}
