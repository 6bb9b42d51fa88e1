import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { SettledStatus } from '../../export/exportJob';
import { EXPORT_MIME_TYPES } from '../../export/formats';
import { ResultActions } from './ResultActions';

interface ExportFooterProps {
  /** Null while the job is running. */
  status: SettledStatus | null;
  disabled: boolean;
  onRender: () => void;
  onCancel: () => void;
}

export function ExportFooter({
  status,
  disabled,
  onRender,
  onCancel,
}: ExportFooterProps) {
  if (status?.state === 'done') {
    return (
      <ResultActions
        path={status.output.path}
        mimeType={EXPORT_MIME_TYPES[status.plan.format]}
      />
    );
  }
  if (status === null) {
    return <Button label="Cancel" disabled={disabled} onPress={onCancel} />;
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
        disabled={disabled}
        onPress={onRender}
      />
    </>
  );
}
