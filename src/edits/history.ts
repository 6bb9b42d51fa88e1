import type { Project } from '../document/types';

const MAX_HISTORY_LENGTH = 100;

interface HistoryEntry {
  projectSnapshot: Project;
  /** Names the edit that separates the snapshot from its neighbour. */
  label: string;
}

export interface History {
  project: Project;
  undoStack: HistoryEntry[];
  redoStack: HistoryEntry[];
  /** The merge key of the latest edit; null after an undo or redo. */
  mergeKey: string | null;
}

export function createHistory(project: Project): History {
  return { project, undoStack: [], redoStack: [], mergeKey: null };
}

/**
 * Consecutive edits with the same non-null `mergeKey` form one undo step, or
 * none when they return to the project that they started from.
 */
export function recordEdit(
  history: History,
  project: Project,
  label: string,
  mergeKey: string | null,
): History {
  const isMerged = mergeKey !== null && mergeKey === history.mergeKey;
  if (isMerged && project === history.undoStack.at(-1)?.projectSnapshot) {
    return { ...undoEdit(history), redoStack: [] };
  }
  const entry = { projectSnapshot: history.project, label };
  const undoStack = isMerged
    ? history.undoStack
    : [...history.undoStack, entry].slice(-MAX_HISTORY_LENGTH);
  return { project, undoStack, redoStack: [], mergeKey };
}

export function undoEdit(history: History): History {
  const entry = history.undoStack.at(-1);
  if (!entry) {
    return history;
  }
  return {
    project: entry.projectSnapshot,
    undoStack: history.undoStack.slice(0, -1),
    redoStack: [
      ...history.redoStack,
      { projectSnapshot: history.project, label: entry.label },
    ],
    mergeKey: null,
  };
}

export function redoEdit(history: History): History {
  const entry = history.redoStack.at(-1);
  if (!entry) {
    return history;
  }
  return {
    project: entry.projectSnapshot,
    undoStack: [
      ...history.undoStack,
      { projectSnapshot: history.project, label: entry.label },
    ],
    redoStack: history.redoStack.slice(0, -1),
    mergeKey: null,
  };
}
