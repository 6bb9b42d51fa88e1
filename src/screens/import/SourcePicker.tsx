import { Button } from '../../components/Button';
import { ButtonPair } from '../../components/ButtonPair';
import { Notice } from '../../components/Notice';
import { useServices } from '../../providers/servicesContext';
import type { ImportStatus, PhotoSource } from './usePhotoImport';

interface SourcePickerProps {
  status: ImportStatus;
  /** Emphasises Photos, while choosing an image is the screen's main action. */
  isPrimary: boolean;
  onPick: (source: PhotoSource) => void;
}

/** The Photos and Files buttons, below the message about the last attempt. */
export function SourcePicker({ status, isPrimary, onPick }: SourcePickerProps) {
  const { photos } = useServices();
  return (
    <>
      {status.kind === 'denied' && (
        <Notice
          tone="warning"
          message="Photo access is off. Choose a file instead or allow access in Settings"
          detail="Huefold isn't allowed to open your photo library."
          action={
            photos.openAccessSettings && (
              <Button
                label="Open Settings"
                onPress={() => photos.openAccessSettings?.()}
              />
            )
          }
        />
      )}
      {status.kind === 'failed' && (
        <Notice
          tone="error"
          message={status.error.message}
          detail={status.error.detail}
        />
      )}
      <ButtonPair minButtonWidth={88}>
        <Button
          variant={isPrimary ? 'primary' : 'secondary'}
          icon="images-outline"
          label="Photos"
          onPress={() => onPick('photos')}
        />
        <Button
          icon="folder-open-outline"
          label="Files"
          onPress={() => onPick('files')}
        />
      </ButtonPair>
    </>
  );
}
