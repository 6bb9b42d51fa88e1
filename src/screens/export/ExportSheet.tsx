import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Sheet } from '../../components/Sheet';
import type { Project } from '../../document/types';
import {
  createExportForm,
  resolveSize,
  type ExportForm,
} from '../../export/exportForm';
import { planExport } from '../../export/exportPlan';
import { useServices } from '../../providers/servicesContext';
import { useSettingsStore } from '../../providers/settingsContext';
import { SPACING } from '../../theme/tokens';
import { CloseConfirmation } from './CloseConfirmation';
import { ExportFooter } from './ExportFooter';
import { ExportOptionsForm } from './ExportOptionsForm';
import { ExportStage } from './ExportStage';
import { ProgressCard } from './ProgressCard';
import { ResultCard } from './ResultCard';
import { useExportJob } from './useExportJob';
import { useExportLayout } from './useExportLayout';
import { useIsWithinDoubleTap } from './useIsWithinDoubleTap';

interface ExportSheetProps {
  project: Project;
  /** The playhead, at which a still is taken. */
  timeSec: number;
  onEnableMotion: () => void;
  onClose: () => void;
}

export function ExportSheet({
  project,
  timeSec,
  onEnableMotion,
  onClose,
}: ExportSheetProps) {
  const { memory } = useServices();
  const { defaultFormat, defaultLongEdge } = useSettingsStore().getState();
  const [availableByteCount] = useState(() => memory.getAvailableByteCount());
  const [form, setForm] = useState(() =>
    createExportForm(defaultFormat, defaultLongEdge),
  );
  const [job, status] = useExportJob();
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const [isWithinDoubleTap, recordTap] = useIsWithinDoubleTap();

  const selection = resolveSize(form, project.aspectRatio, availableByteCount);
  const plan = planExport(project, { ...form, size: selection.size }, timeSec);
  const isRunning = status === null;
  const isFormShown = !isRunning && status?.state !== 'done';
  const isConfirmingClose = isRunning && isCloseRequested;
  const hasFooterNotice =
    isConfirmingClose ||
    status?.state === 'failed' ||
    status?.state === 'cancelled';
  const { isSideBySide, panelWidth, minHeight } =
    useExportLayout(hasFooterNotice);
  const columnStyle = isSideBySide && [styles.column, { minHeight }];

  function handleFormChange(nextForm: ExportForm) {
    job.reset();
    setForm(nextForm);
  }

  function handleRender() {
    recordTap();
    Keyboard.dismiss();
    setIsCloseRequested(false);
    void job.start(plan);
  }

  function handleCancel() {
    recordTap();
    job.cancel();
  }

  // A stray tap on the backdrop must not discard minutes of rendering.
  const handleClose = isRunning ? () => setIsCloseRequested(true) : onClose;

  return (
    <Sheet
      title="Export"
      panelWidth={panelWidth}
      onClose={handleClose}
      footer={
        isConfirmingClose ? (
          <CloseConfirmation
            onContinue={() => setIsCloseRequested(false)}
            onClose={onClose}
          />
        ) : (
          <ExportFooter
            status={status}
            disabled={isWithinDoubleTap || !selection.isValid}
            onRender={handleRender}
            onCancel={handleCancel}
          />
        )
      }
    >
      <View style={[styles.group, isSideBySide && styles.row, { minHeight }]}>
        <ExportStage
          plan={plan}
          output={status?.state === 'done' ? status.output : null}
          style={columnStyle}
        />
        <View style={[styles.group, columnStyle]}>
          {isFormShown && (
            <ExportOptionsForm
              design={project}
              form={form}
              selection={selection}
              onChange={handleFormChange}
              onEnableMotion={onEnableMotion}
            />
          )}
          {isRunning && <ProgressCard job={job} />}
          {status?.state === 'done' && (
            <ResultCard status={status} onChangeOptions={job.reset} />
          )}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
});
