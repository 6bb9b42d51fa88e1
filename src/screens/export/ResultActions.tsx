import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonPair } from '../../components/ButtonPair';
import { Notice } from '../../components/Notice';
import { shareExportFile } from '../../export/exportFiles';
import { useServices } from '../../providers/servicesContext';
import { SPACING } from '../../theme/tokens';
import { getErrorMessage } from '../../utils/errors';

type Destination = 'share' | 'save';

interface ResultActionsProps {
  path: string;
  mimeType: string;
}

export function ResultActions({ path, mimeType }: ResultActionsProps) {
  const services = useServices();
  const delivery = useMutation({
    mutationFn: (destination: Destination) =>
      destination === 'share'
        ? shareExportFile(services, path, mimeType)
        : services.fileExchange.saveFile(path, mimeType),
  });
  const getButtonProps = (destination: Destination) => ({
    isBusy: delivery.isPending && delivery.variables === destination,
    disabled: delivery.isPending && delivery.variables !== destination,
    onPress: () => delivery.mutate(destination),
    style: styles.button,
  });

  return (
    <>
      {delivery.isError && (
        <Notice
          tone="error"
          message={`Can't ${delivery.variables} this file`}
          detail={getErrorMessage(delivery.error)}
        />
      )}
      {delivery.data === 'completed' && delivery.variables === 'save' && (
        <Notice tone="success" message="Saved" />
      )}
      <ButtonPair>
        <Button
          label="Save to Files"
          icon="folder-open-outline"
          {...getButtonProps('save')}
        />
        <Button
          label="Share"
          icon="share-outline"
          variant="primary"
          {...getButtonProps('share')}
        />
      </ButtonPair>
    </>
  );
}

// Keeps "Save to Files" on one line in a 320 pt window.
const styles = StyleSheet.create({ button: { paddingHorizontal: SPACING.xs } });
