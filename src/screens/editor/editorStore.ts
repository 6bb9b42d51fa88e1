import { createStore, type StoreApi } from 'zustand';
import type { Project, ProjectEdit } from '../../document/types';
import {
  createHistory,
  recordEdit,
  redoEdit,
  undoEdit,
  type History,
} from '../../edits/history';

export type EditorTool = 'mesh' | 'colors' | 'effects' | 'motion' | 'canvas';

const TOOLS_WITH_HANDLES: EditorTool[] = ['mesh', 'colors', 'motion'];

export interface EditorState extends History {
  /** May name a point that an undo has removed; read it with `getSelectedPoint`. */
  selectedPointId: string | null;
  activeTool: EditorTool;
  isPlaying: boolean;
}

export interface EditorActions {
  /** Commits `edit` as one undo step, or into the previous one with the same `mergeKey`. */
  applyEdit(label: string, edit: ProjectEdit, mergeKey?: string): void;
  undo(): void;
  redo(): void;
  selectPoint(pointId: string | null): void;
  selectTool(tool: EditorTool): void;
  setPlaying(isPlaying: boolean): void;
}

export function createEditorStore(project: Project): StoreApi<EditorState> {
  return createStore<EditorState>(() => ({
    ...createHistory(project),
    selectedPointId: null,
    activeTool: 'mesh',
    isPlaying: false,
  }));
}

export function createEditorActions(
  store: StoreApi<EditorState>,
): EditorActions {
  return {
    applyEdit(label, edit, mergeKey) {
      const state = store.getState();
      const project = edit(state.project);
      if (project !== state.project) {
        store.setState(recordEdit(state, project, label, mergeKey ?? null));
      }
    },
    undo: () => store.setState(undoEdit),
    redo: () => store.setState(redoEdit),
    selectPoint: selectedPointId => store.setState({ selectedPointId }),
    selectTool: activeTool => store.setState({ activeTool }),
    setPlaying: isPlaying => store.setState({ isPlaying }),
  };
}

export function getSelectedPoint({ project, selectedPointId }: EditorState) {
  return project.points.find(point => point.id === selectedPointId);
}

export function areHandlesVisible({ activeTool }: EditorState): boolean {
  return TOOLS_WITH_HANDLES.includes(activeTool);
}
