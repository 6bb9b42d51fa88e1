import { useState } from 'react';
import { Dimensions, Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Sheet } from '../../components/Sheet';
import type { Project } from '../../document/types';
import type { ExportForm } from '../../export/exportForm';
import { isRunning } from '../../export/exportJob';
import type { ExportSession } from '../../export/exportSession';
import { planExportSet } from '../../export/planExportSet';
import { resolveSizes } from '../../export/sizeSelection';
import { useHaptics } from '../../hooks/useHaptics';
import { useServices } from '../../providers/servicesContext';
import { SPACING } from '../../theme/tokens';
import { CloseConfirmation } from './CloseConfirmation';
import { ExportFooter } from './ExportFooter';
import { ExportOptionsForm } from './ExportOptionsForm';
import { ExportStage } from './ExportStage';
import { ProgressCard } from './ProgressCard';
import { ResultCard } from './ResultCard';
import { useExportLayout } from './useExportLayout';

interface ExportSheetProps {
  session: ExportSession;
  project: Project;
  /** The playhead, at which a still is taken. */
  timeSec: number;
  onEnableMotion: () => void;
  onClose: () => void;
}

export function ExportSheet({
  session,
  project,
  timeSec,
  onEnableMotion,
  onClose,
}: ExportSheetProps) {
  const { job, formStore } = session;
  const { memory } = useServices();
  const playFeedback = useHaptics();
  const [availableByteCount] = useState(() => memory.getAvailableByteCount());
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const form = useStore(formStore);
  // Null while running, so that progress does not render the whole sheet again.
  const status = useStore(job.store, current =>
    isRunning(current) ? null : current,
  );
  const { isSideBySide, panelWidth, minHeight, handleFooterLayout } =
    useExportLayout();

  const selection = resolveSizes(form, {
    aspectRatio: project.aspectRatio,
    screen: Dimensions.get('screen'),
    availableByteCount,
  });
  const plans = planExportSet(project, form, selection.sizes, timeSec);
  const columnStyle = isSideBySide && [styles.column, { minHeight }];

  function handleFormChange(nextForm: ExportForm) {
    job.reset();
    formStore.setState(nextForm);
  }

  async function handleRender() {
    Keyboard.dismiss();
    setIsCloseRequested(false);
    await session.startExport(project, plans);
    setIsCloseRequested(false);
    if (job.store.getState().state === 'done') {
      playFeedback('success');
    }
  }

  function handleStopAndClose() {
    job.cancel();
    onClose();
  }

  return (
    <Sheet
      title="Export"
      panelWidth={panelWidth}
      // A stray tap on the backdrop must not discard minutes of rendering.
      onClose={status ? onClose : () => setIsCloseRequested(true)}
      footer={
        <View onLayout={handleFooterLayout} style={styles.footer}>
          {!status && isCloseRequested ? (
            <CloseConfirmation
              onContinue={() => setIsCloseRequested(false)}
              onClose={handleStopAndClose}
            />
          ) : (
            <ExportFooter
              status={status}
              canRender={selection.isValid}
              onRender={() => void handleRender()}
              onCancel={job.cancel}
            />
          )}
        </View>
      }
    >
      <View style={[styles.group, isSideBySide && styles.row, { minHeight }]}>
        <ExportStage job={job} plans={plans} style={columnStyle} />
        <View style={[styles.group, columnStyle]}>
          {!status && <ProgressCard job={job} />}
          {status?.state === 'done' && (
            <ResultCard
              status={status}
              onRetry={() => void job.retryFailures()}
              onChangeOptions={job.reset}
            />
          )}
          {status && status.state !== 'done' && (
            <ExportOptionsForm
              design={project}
              form={form}
              selection={selection}
              onChange={handleFormChange}
              onEnableMotion={onEnableMotion}
            />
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
  footer: { gap: SPACING.sm },
});
