import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import type { Autosave } from '../../../storage/autosave';

/** Saves on leaving. `blockedAction` is set when leaving could lose an edit. */
export function useLeaveGuard(autosave: Autosave) {
  const navigation = useNavigation();
  const hasFailed = useStore(
    autosave.status,
    status => status.errorMessage !== null,
  );
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const isSaving = useRef(false);
  const isAwaitingRetry = useRef(false);

  const saveAndLeave = useCallback(
    async (action: NavigationAction) => {
      if (isSaving.current) {
        return;
      }
      isSaving.current = true;
      const canLeave = await autosave.flushBeforeLeaving();
      isSaving.current = false;
      setBlockedAction(canLeave ? null : action);
      if (canLeave) {
        navigation.dispatch(action);
      }
    },
    [autosave, navigation],
  );

  // Only this hook can stop iOS's swipe, which removes the native screen before JS is notified.
  usePreventRemove(hasFailed, ({ data }) => void saveAndLeave(data.action));

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        const { action } = event.data;
        if (action.type === 'GO_BACK' && autosave.hasUnsavedChanges()) {
          event.preventDefault();
          void saveAndLeave(action);
        } else {
          void autosave.flush();
        }
      }),
    [autosave, navigation, saveAndLeave],
  );

  function cancelLeaving(): void {
    isAwaitingRetry.current = false;
    setBlockedAction(null);
  }

  if (!hasFailed && blockedAction) {
    // A write succeeded while the dialog was open.
    setBlockedAction(null);
  }
  return {
    blockedAction,
    cancelLeaving,
    /** Waits for the write with no timeout, since the dialog can cancel leaving. */
    async retryAndLeave(action: NavigationAction) {
      isAwaitingRetry.current = true;
      const isSaved = await autosave.flush();
      if (isSaved && isAwaitingRetry.current) {
        navigation.dispatch(action);
      }
      isAwaitingRetry.current = false;
    },
    discardAndLeave(action: NavigationAction) {
      autosave.discardChanges();
      cancelLeaving();
      navigation.dispatch(action);
    },
  };
}
