import { useEffect } from 'react';
import { useEditor } from './editorContext';

/** Pauses the Editor's playback while `isCovered`, and resumes it afterwards. */
export function usePausedPlayback(isCovered: boolean): void {
  const { store, setPlaying } = useEditor();
  useEffect(() => {
    if (!isCovered || !store.getState().isPlaying) {
      return undefined;
    }
    setPlaying(false);
    return () => setPlaying(true);
  }, [isCovered, store, setPlaying]);
}
