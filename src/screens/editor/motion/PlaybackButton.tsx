import { IconButton } from '../../../components/IconButton';
import { useLoopClock } from '../../../hooks/useLoopClock';
import { useEditor, useEditorState } from '../editorContext';

/** The top bar's Play and Pause button, which runs the Editor's clock. */
export function PlaybackButton() {
  // SCAFFOLD(motion)
  const { liveProject, loopPhase, setPlaying } = useEditor();
  const isPlaying = useEditorState(state => state.isPlaying);
  useLoopClock(liveProject, loopPhase, isPlaying);
  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      label={isPlaying ? 'Pause' : 'Play'}
      color="onStage"
      onPress={() => setPlaying(!isPlaying)}
    />
  );
}
