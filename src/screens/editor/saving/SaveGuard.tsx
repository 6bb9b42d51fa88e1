import { useState } from 'react';
import { useStore } from 'zustand';
import type { Project } from '../../../document/types';
import { ExportDocumentSheet } from '../../document/ExportDocumentSheet';
import { useEditor } from '../editorContext';
import { usePausedPlayback } from '../usePausedPlayback';
import { LeaveDialog } from './LeaveDialog';
import { UnsavedBanner } from './UnsavedBanner';
import { useAutosave } from './useAutosave';
import { useLeaveGuard } from './useLeaveGuard';

/** Runs autosave, and shows nothing unless a write fails. */
export function SaveGuard({ isInitiallySaved }: { isInitiallySaved: boolean }) {
  const { store } = useEditor();
  const autosave = useAutosave(isInitiallySaved);
  const { blockedAction, retryAndLeave, discardAndLeave, cancelLeaving } =
    useLeaveGuard(autosave);
  const errorMessage = useStore(autosave.status, status => status.errorMessage);
  // Exporting frees storage, so a retry can succeed while the sheet is open.
  const [exportedProject, setExportedProject] = useState<Project | null>(null);
  usePausedPlayback(blockedAction !== null || exportedProject !== null);

  return (
    <>
      {errorMessage !== null && <UnsavedBanner onRetry={autosave.flush} />}
      {errorMessage !== null && blockedAction && !exportedProject && (
        <LeaveDialog
          errorMessage={errorMessage}
          onRetry={() => retryAndLeave(blockedAction)}
          onExport={() => setExportedProject(store.getState().project)}
          onDiscard={() => discardAndLeave(blockedAction)}
          onDismiss={cancelLeaving}
        />
      )}
      {exportedProject && (
        <ExportDocumentSheet
          project={exportedProject}
          onClose={() => setExportedProject(null)}
        />
      )}
    </>
  );
}
