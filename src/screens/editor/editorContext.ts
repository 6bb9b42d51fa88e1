import { useEffect, useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStore, type StoreApi } from 'zustand';
import type { Project, ProjectEdit } from '../../document/types';
import { createRequiredContext } from '../../utils/requiredContext';
import {
  createEditorActions,
  createEditorStore,
  type EditorActions,
  type EditorState,
} from './editorStore';

export interface Editor extends EditorActions {
  store: StoreApi<EditorState>;
  /** What the canvas draws: the committed project plus the gesture in progress. */
  liveProject: SharedValue<Project>;
  /** The playhead as a fraction of the loop, 0–1. */
  loopPhase: SharedValue<number>;
  /** True from a call of `previewEdit` until the next of `applyEdit`. */
  isPreviewing: SharedValue<boolean>;
  /** Shows `edit` on the canvas without committing it or rendering React. */
  previewEdit(edit: ProjectEdit): void;
}

export const [EditorContext, useEditor] =
  createRequiredContext<Editor>('EditorContext');

export function useEditorState<Selected>(
  selector: (state: EditorState) => Selected,
): Selected {
  return useStore(useEditor().store, selector);
}

export function useCreateEditor(initialProject: Project): Editor {
  const [store] = useState(() => createEditorStore(initialProject));
  const liveProject = useSharedValue(initialProject);
  const loopPhase = useSharedValue(0);
  const isPreviewing = useSharedValue(false);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.project !== previousState.project) {
          liveProject.set(state.project);
        }
      }),
    [store, liveProject],
  );

  return useMemo(() => {
    const actions = createEditorActions(store);
    return {
      ...actions,
      store,
      liveProject,
      loopPhase,
      isPreviewing,
      previewEdit(edit) {
        isPreviewing.set(true);
        liveProject.set(edit(store.getState().project));
      },
      applyEdit(label, edit, mergeKey) {
        const previousProject = store.getState().project;
        actions.applyEdit(label, edit, mergeKey);
        isPreviewing.set(false);
        if (store.getState().project === previousProject) {
          // The gesture ended where it began, so its preview is discarded.
          liveProject.set(previousProject);
        }
      },
    };
  }, [store, liveProject, loopPhase, isPreviewing]);
}
