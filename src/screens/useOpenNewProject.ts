import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Project } from '../document/types';

/** Returns a function that opens an unsaved project in the Editor, which saves it. */
export function useOpenNewProject(): (newProject: Project) => void {
  const navigation = useNavigation();
  return useCallback(
    newProject => {
      // Of two presses in quick succession on different cards, only the first opens.
      if (navigation.isFocused()) {
        navigation.navigate('Editor', { newProject });
      }
    },
    [navigation],
  );
}
