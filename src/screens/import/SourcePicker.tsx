import { Button } from '../../components/Button';
import { ButtonPair } from '../../components/ButtonPair';
import { Notice } from '../../components/Notice';
import { useServices } from '../../providers/servicesContext';
import type { FailedStatus, ImportStatus, PhotoSource } from './usePhotoImport';

interface SourcePickerProps {
  status: ImportStatus;
  /** Until a photo is shown, choosing one is the screen's main action. */
  hasPhoto: boolean;
  onPick: (source: PhotoSource) => void;
}

/** Without the file's name, the cause would seem to be about the photo on screen. */
function describeRefusedFile({ error, fileName }: FailedStatus): string {
  const subject = fileName ? `“${fileName}”` : 'The new image';
  return `${subject} wasn't opened. ${error.detail}`;
}

/** The Photos and Files buttons, below the message about the last attempt. */
export function SourcePicker({ status, hasPhoto, onPick }: SourcePickerProps) {
  const { photos } = useServices();
  return (
    <>
      {status.kind === 'denied' && (
        <Notice
          tone="warning"
          message="Photo access is off. Choose a file instead or allow access in Settings"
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
          detail={hasPhoto ? describeRefusedFile(status) : status.error.detail}
        />
      )}
      <ButtonPair minButtonWidth={88}>
        <Button
          variant={hasPhoto ? 'secondary' : 'primary'}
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
