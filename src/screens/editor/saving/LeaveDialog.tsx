import { MessageDialog } from '../../../components/MessageDialog';

interface LeaveDialogProps {
  errorMessage: string;
  onRetry: () => void;
  onExport: () => void;
  onDiscard: () => void;
  onDismiss: () => void;
}

export function LeaveDialog({
  errorMessage,
  onRetry,
  onExport,
  onDiscard,
  onDismiss,
}: LeaveDialogProps) {
  return (
    <MessageDialog
      icon="warning"
      title="Can't save this design"
      message={`${errorMessage} You can also export the document to keep your changes.`}
      actions={[
        { label: 'Try again', variant: 'primary', onPress: onRetry },
        { label: 'Export document', onPress: onExport },
        { label: 'Keep editing', onPress: onDismiss },
        { label: 'Discard changes', variant: 'danger', onPress: onDiscard },
      ]}
      onDismiss={onDismiss}
    />
  );
}
