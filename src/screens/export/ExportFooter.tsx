import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { SettledStatus } from '../../export/exportJob';
import { listOutputFiles } from '../../export/runExport';
import { ResultActions } from './ResultActions';

interface ExportFooterProps {
  /** Null while the job is running. */
  status: SettledStatus | null;
  canRender: boolean;
  onRender: () => void;
  onCancel: () => void;
}

export function ExportFooter({
  status,
  canRender,
  onRender,
  onCancel,
}: ExportFooterProps) {
  if (status?.state === 'done') {
    return (
      <ResultActions
        files={listOutputFiles(status.outputs)}
        photoFiles={status.outputs}
      />
    );
  }
  if (status === null) {
    return <Button label="Cancel" onPress={onCancel} />;
  }
  const hasFailed = status.state === 'failed';
  return (
    <>
      {hasFailed && (
        <Notice
          tone="error"
          message={status.error.message}
          detail={status.error.detail}
        />
      )}
      {status.state === 'cancelled' && (
        <Notice tone="info" message="Export cancelled" />
      )}
      <Button
        label={hasFailed ? 'Retry' : 'Render'}
        icon={hasFailed ? 'refresh-outline' : 'sparkles-outline'}
        variant="primary"
        disabled={!canRender}
        onPress={onRender}
      />
    </>
  );
}
