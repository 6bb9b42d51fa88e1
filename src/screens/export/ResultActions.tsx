import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { shareExportFiles } from '../../export/exportFiles';
import { useFontScale } from '../../hooks/useFontScale';
import { useServices } from '../../providers/servicesContext';
import type { DialogOutcome, OutputFile } from '../../services/fileExchange';
import type { Services } from '../../services/services';
import type { IconName } from '../../theme/iconName';
import { SPACING } from '../../theme/tokens';
import { describeError } from '../../utils/errors';
import { PhotoAccessNotice } from './PhotoAccessNotice';

/** At the default text size. It keeps "Save to Files" on one line. */
const MIN_BUTTON_WIDTH = 134;

interface Destination {
  label: string;
  icon: IconName;
  verb: 'save' | 'share';
  successMessage?: string;
  deliver(): Promise<DialogOutcome | 'denied'>;
}

interface ResultActionsProps {
  files: OutputFile[];
  /** Those of `files` that belong in the photo library. */
  photoFiles?: OutputFile[];
}

/** The last destination is the primary one. */
function listDestinations(
  services: Services,
  { files, photoFiles }: ResultActionsProps,
): Destination[] {
  const { fileExchange, photoLibrary } = services;
  const destinations: Destination[] = [
    {
      label: 'Save to Files',
      icon: 'folder-open-outline',
      verb: 'save',
      successMessage: 'Saved',
      deliver: () => fileExchange.saveFiles(files),
    },
    {
      label: 'Share',
      icon: 'share-outline',
      verb: 'share',
      deliver: () => shareExportFiles(services, files),
    },
  ];
  if (photoLibrary && photoFiles) {
    destinations.push({
      label: 'Save to Photos',
      icon: 'images-outline',
      verb: 'save',
      successMessage: 'Saved to Photos',
      deliver: () => photoLibrary.saveFiles(photoFiles),
    });
  }
  return destinations;
}

export function ResultActions(props: ResultActionsProps) {
  const destinations = listDestinations(useServices(), props);
  const flexBasis = MIN_BUTTON_WIDTH * useFontScale();
  const delivery = useMutation({
    mutationFn: (destination: Destination) => destination.deliver(),
  });
  const pendingLabel = delivery.isPending ? delivery.variables.label : null;
  const subject = props.files.length === 1 ? 'this file' : 'these files';

  return (
    <>
      {delivery.isError && (
        <Notice
          tone="error"
          message={`Can't ${delivery.variables.verb} ${subject}`}
          detail={describeError(
            delivery.error,
            'Try again, or choose another way.',
          )}
        />
      )}
      {delivery.data === 'denied' && <PhotoAccessNotice />}
      {delivery.data === 'completed' && delivery.variables.successMessage && (
        <Notice tone="success" message={delivery.variables.successMessage} />
      )}
      <View style={styles.buttons}>
        {destinations.map((destination, index) => (
          <Button
            key={destination.label}
            label={destination.label}
            icon={destination.icon}
            variant={index === destinations.length - 1 ? 'primary' : undefined}
            isBusy={pendingLabel === destination.label}
            disabled={delivery.isPending && pendingLabel !== destination.label}
            onPress={() => delivery.mutate(destination)}
            style={[styles.button, { flexBasis }]}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
