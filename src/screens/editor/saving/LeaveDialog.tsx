import { useState } from 'react';
import { MessageDialog } from '../../../components/MessageDialog';
import { ExportDocumentSheet } from '../../document/ExportDocumentSheet';
import { useEditorState } from '../editorContext';
import { usePausedPlayback } from '../usePausedPlayback';

interface LeaveDialogProps {
  errorMessage: string;
  onRetry: () => void;
  onDiscard: () => void;
  onDismiss: () => void;
}

export function LeaveDialog({
  errorMessage,
  onRetry,
  onDiscard,
  onDismiss,
}: LeaveDialogProps) {
  const project = useEditorState(state => state.project);
  const [isExporting, setIsExporting] = useState(false);
  usePausedPlayback(true);

  if (isExporting) {
    return (
      <ExportDocumentSheet
        project={project}
        onClose={() => setIsExporting(false)}
      />
    );
  }
  return (
    <MessageDialog
      icon="warning"
      title="Can't save this design"
      message={`${errorMessage} You can also export the document to keep your changes.`}
      actions={[
        { label: 'Try again', variant: 'primary', onPress: onRetry },
        { label: 'Export document', onPress: () => setIsExporting(true) },
        { label: 'Keep editing', onPress: onDismiss },
        { label: 'Discard changes', variant: 'danger', onPress: onDiscard },
      ]}
      onDismiss={onDismiss}
    />
  );
}
