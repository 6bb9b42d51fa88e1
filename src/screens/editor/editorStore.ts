import { createStore, type StoreApi } from 'zustand';
import type { Project, ProjectEdit } from '../../document/types';
import {
  createHistory,
  recordEdit,
  redoEdit,
  undoEdit,
  type History,
} from '../../edits/history';
import { finishActiveInput } from '../../hooks/activeInput';

export type EditorTool = 'mesh' | 'colors' | 'effects' | 'motion' | 'canvas';

export type MeshSection = 'points' | 'folds' | 'blend';

export type CanvasSection = 'shape' | 'reframe' | 'background';

/** `settings` and `area` are those of the selected layer. */
export type EffectsPage = 'list' | 'picker' | 'settings' | 'area';

export interface EditorState extends History {
  /** May name a point that an undo has removed; read it with `getSelectedPoint`. */
  selectedPointId: string | null;
  /** May name a fold that an undo has removed; read it with `getSelectedFold`. */
  selectedFoldId: string | null;
  /** May name a layer that an undo has removed; read it with `getSelectedLayer`. */
  selectedLayerId: string | null;
  activeTool: EditorTool;
  meshSection: MeshSection;
  effectsPage: EffectsPage;
  canvasSection: CanvasSection;
  /** True while a drag on the stage draws a new curve. */
  isDrawingFold: boolean;
  isPlaying: boolean;
}

export interface EditorActions {
  /** Commits `edit` as one undo step, or into the previous one with the same `mergeKey`. */
  applyEdit(label: string, edit: ProjectEdit, mergeKey?: string): void;
  undo(): void;
  redo(): void;
  /** A point and a fold are never selected together. */
  selectPoint(pointId: string | null): void;
  selectFold(foldId: string | null): void;
  selectTool(tool: EditorTool): void;
  selectMeshSection(section: MeshSection): void;
  selectCanvasSection(section: CanvasSection): void;
  /** An omitted `layerId` keeps the selection. */
  selectEffectsPage(page: EffectsPage, layerId?: string): void;
  setDrawingFold(isDrawingFold: boolean): void;
  setPlaying(isPlaying: boolean): void;
}

export function createEditorStore(project: Project): StoreApi<EditorState> {
  return createStore<EditorState>(() => ({
    ...createHistory(project),
    selectedPointId: null,
    selectedFoldId: null,
    selectedLayerId: null,
    activeTool: 'mesh',
    meshSection: 'points',
    effectsPage: 'list',
    canvasSection: 'shape',
    isDrawingFold: false,
    isPlaying: false,
  }));
}

export function createEditorActions(
  store: StoreApi<EditorState>,
): EditorActions {
  /** The active input commits first, so it edits the project and selection that it began with. */
  const updateState = (
    getChanges: (state: EditorState) => Partial<EditorState>,
  ) => {
    finishActiveInput();
    store.setState(getChanges);
  };

  return {
    applyEdit: (label, edit, mergeKey) =>
      updateState(state => {
        const project = edit(state.project);
        return project === state.project
          ? state
          : recordEdit(state, project, label, mergeKey ?? null);
      }),
    undo: () => updateState(undoEdit),
    redo: () => updateState(redoEdit),
    selectPoint: selectedPointId =>
      updateState(() => ({ selectedPointId, selectedFoldId: null })),
    selectFold: selectedFoldId =>
      updateState(() => ({
        selectedFoldId,
        selectedPointId: null,
        isDrawingFold: false,
      })),
    selectTool: activeTool =>
      updateState(() => ({ activeTool, isDrawingFold: false })),
    selectMeshSection: meshSection =>
      updateState(() => ({ meshSection, isDrawingFold: false })),
    selectCanvasSection: canvasSection =>
      updateState(() => ({ canvasSection })),
    selectEffectsPage: (effectsPage, layerId) =>
      updateState(state => ({
        effectsPage,
        selectedLayerId: layerId ?? state.selectedLayerId,
      })),
    setDrawingFold: isDrawingFold =>
      updateState(() => ({ isDrawingFold, selectedFoldId: null })),
    setPlaying: isPlaying => store.setState({ isPlaying }),
  };
}

export function getSelectedPoint({ project, selectedPointId }: EditorState) {
  return project.points.find(point => point.id === selectedPointId);
}

export function getSelectedFold({ project, selectedFoldId }: EditorState) {
  return project.folds.find(fold => fold.id === selectedFoldId);
}

export function arePointsVisible(state: EditorState): boolean {
  return state.activeTool === 'mesh'
    ? state.meshSection === 'points'
    : ['colors', 'motion'].includes(state.activeTool);
}
