import { useStore } from 'zustand';
import { LeaveDialog } from './LeaveDialog';
import { UnsavedBanner } from './UnsavedBanner';
import { useAutosave } from './useAutosave';
import { useLeaveGuard } from './useLeaveGuard';

/** Runs autosave, and shows nothing unless a write fails. */
export function SaveGuard({ isInitiallySaved }: { isInitiallySaved: boolean }) {
  const autosave = useAutosave(isInitiallySaved);
  const { blockedAction, saveAndLeave, discardAndLeave, cancelLeaving } =
    useLeaveGuard(autosave);
  const errorMessage = useStore(autosave.status, status => status.errorMessage);

  if (errorMessage === null) {
    if (blockedAction) {
      // An automatic retry succeeded while the dialog was open.
      cancelLeaving();
    }
    return null;
  }
  return (
    <>
      <UnsavedBanner onRetry={autosave.flush} />
      {blockedAction && (
        <LeaveDialog
          errorMessage={errorMessage}
          onRetry={() => saveAndLeave(blockedAction)}
          onDiscard={() => discardAndLeave(blockedAction)}
          onDismiss={cancelLeaving}
        />
      )}
    </>
  );
}
