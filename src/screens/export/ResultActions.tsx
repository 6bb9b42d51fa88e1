import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { buttonPairStyles } from '../../components/buttonPairStyles';
import { Notice } from '../../components/Notice';
import { shareExportFile } from '../../export/exportFiles';
import { useServices } from '../../providers/servicesContext';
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
    style: buttonPairStyles.button,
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
      <View style={buttonPairStyles.row}>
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
      </View>
    </>
  );
}
