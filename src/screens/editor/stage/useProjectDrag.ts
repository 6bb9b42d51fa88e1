import { useLayoutEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { Project } from '../../../document/types';
import { useDragSession } from '../../../hooks/useDragSession';
import { useEditor } from '../editorContext';
import { useStage } from './stageContext';

interface ProjectDragOptions<Value> {
  /** Names the undo step. */
  label: string;
  /** A worklet. It always receives the project as it was before the drag. */
  applyDrag: (project: Project, value: Value) => Project;
  onStart?: () => void;
  /** Called after the edit is committed. */
  onCommit?: (value: Value) => void;
}

/**
 * A drag on the stage. It edits the live project on the UI thread, with no React
 * render, and commits one undo step. A change of the stage's layout ends it.
 */
export function useProjectDrag<Value>({
  label,
  applyDrag,
  onStart,
  onCommit,
}: ProjectDragOptions<Value>) {
  const { store, liveProject, applyEdit } = useEditor();
  const { fitRect, isDragging } = useStage();
  const initialProject = useSharedValue<Project | null>(null);
  const { interrupt, startDrag, updateDrag, releaseDrag } = useDragSession({
    onStart: () => {
      // The UI thread's copy lacks any edit that was in transit when the drag began.
      initialProject.set(store.getState().project);
      isDragging.set(true);
      onStart?.();
    },
    onCommit: (value: Value) => {
      applyEdit(label, project => applyDrag(project, value));
      isDragging.set(false);
      onCommit?.(value);
    },
  });
  useLayoutEffect(() => interrupt, [interrupt, fitRect]);

  const previewDrag = (value: Value) => {
    'worklet';
    const project = initialProject.get();
    if (project) {
      liveProject.set(applyDrag(project, value));
    }
  };

  return {
    startDrag: (value: Value) => {
      'worklet';
      initialProject.set(liveProject.get());
      isDragging.set(true);
      previewDrag(value);
      startDrag(value);
    },
    updateDrag: (value: Value) => {
      'worklet';
      if (updateDrag(value)) {
        previewDrag(value);
      }
    },
    releaseDrag,
  };
}
