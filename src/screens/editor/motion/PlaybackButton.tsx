import { useEffect } from 'react';
import { IconButton } from '../../../components/IconButton';
import { useLoopClock } from '../../../hooks/useLoopClock';
import { useEditor, useEditorState } from '../editorContext';
import { togglePlayback } from './togglePlayback';

/** The top bar's Play and Pause button, which runs the Editor's clock. */
export function PlaybackButton() {
  const editor = useEditor();
  const isPlaying = useEditorState(state => state.isPlaying);
  const isMotionEnabled = useEditorState(state => state.project.motion.enabled);
  useLoopClock(editor.liveProject, editor.loopPhase, isPlaying);

  // The toggle, an undo and a redo can each turn motion off.
  useEffect(() => {
    if (!isMotionEnabled) {
      editor.setPlaying(false);
      editor.loopPhase.set(0);
    }
  }, [editor, isMotionEnabled]);

  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      label={isPlaying ? 'Pause' : 'Play'}
      color="onStage"
      isRepeatable
      onPress={() => togglePlayback(editor)}
    />
  );
}
