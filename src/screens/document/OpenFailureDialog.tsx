import { MessageDialog } from '../../components/MessageDialog';
import type { UserFacingError } from '../../utils/errors';

interface OpenFailureDialogProps {
  failure: UserFacingError;
  onDismiss: () => void;
}

export function OpenFailureDialog({
  failure,
  onDismiss,
}: OpenFailureDialogProps) {
  return (
    <MessageDialog
      icon="alert-circle"
      title={failure.message}
      message={failure.detail}
      actions={[{ label: 'OK', variant: 'primary', onPress: onDismiss }]}
      onDismiss={onDismiss}
    />
  );
}
