import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Project } from '../document/types';

/** Returns a function that opens an unsaved project in the Editor, which saves it. */
export function useOpenNewProject(): (newProject: Project) => void {
  const navigation = useNavigation();
  return useCallback(
    newProject => {
      // The first tap of a double tap moves the focus, so the second does nothing.
      if (navigation.isFocused()) {
        navigation.navigate('Editor', { newProject });
      }
    },
    [navigation],
  );
}
