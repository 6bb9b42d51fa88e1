import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { showToast } from '../../../components/Toast';
import { useServices } from '../../../providers/servicesContext';
import { createAutosave, type Autosave } from '../../../storage/autosave';
import { subscribeToAppState } from '../../../utils/appState';
import { useEditor } from '../editorContext';

/** Saves the Editor's project after each edit, and on backgrounding, blur and unmounting. */
export function useAutosave(isInitiallySaved: boolean): Autosave {
  const navigation = useNavigation();
  const services = useServices();
  const { store } = useEditor();
  const [autosave] = useState(() => createAutosave(services));

  useEffect(() => {
    if (!isInitiallySaved) {
      autosave.scheduleSave(store.getState().project);
      void autosave.flush();
    }
    const unsubscribeFromEdits = store.subscribe((state, previousState) => {
      if (state.project !== previousState.project) {
        autosave.scheduleSave(state.project);
      }
    });
    const unsubscribeFromAppState = subscribeToAppState(autosave.flush);

    return () => {
      unsubscribeFromEdits();
      unsubscribeFromAppState();
      void autosave.close().then(isSaved => {
        if (!isSaved) {
          showToast(
            "Your last changes aren't saved yet",
            'Huefold will try again when you reopen the design or the app.',
          );
        }
      });
    };
  }, [autosave, store, isInitiallySaved]);

  useEffect(
    () => navigation.addListener('blur', autosave.flush),
    [autosave, navigation],
  );

  return autosave;
}
