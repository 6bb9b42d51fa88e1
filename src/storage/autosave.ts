import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';
import { describeIssue } from '../document/describeIssue';
import { projectSchema } from '../document/schema';
import type { Project } from '../document/types';
import { ClassifiedError, describeError } from '../utils/errors';
import { deleteDraft, writeDraft, type ProjectStorage } from './projectDrafts';

const AUTOSAVE_DELAY_MS = 800;
const RETRY_DELAY_MS = 5000;
const LEAVE_TIMEOUT_MS = 200;
const SLOW_SAVE_MESSAGE = 'Saving is taking longer than usual.';

interface AutosaveStatus {
  /** Why the latest edit is not saved; null after a successful write. */
  errorMessage: string | null;
}

export interface Autosave {
  status: StoreApi<AutosaveStatus>;
  /** Replaces the pending save and restarts the delay. */
  scheduleSave(project: Project): void;
  /** Issues the pending write before returning. Resolves to false when it fails. */
  flush(): Promise<boolean>;
  /**
   * Flushes, and resolves within `LEAVE_TIMEOUT_MS` to whether leaving loses
   * nothing. A write still in progress is safe to leave if its draft is stored.
   */
  flushBeforeLeaving(): Promise<boolean>;
  /** Flushes with no retry. After a failure the project's draft remains. */
  close(): Promise<boolean>;
  discardChanges(): void;
  hasUnsavedChanges(): boolean;
}

interface PendingSave {
  project: Project;
  hasDraft: boolean;
  activeWrite: Promise<boolean> | null;
}

function setUpdatedAt(project: Project): Project {
  return { ...project, updatedAt: new Date().toISOString() };
}

/** An invalid project would replace a readable row with an unreadable one. */
function assertValidProject(project: Project): void {
  const { issues } = v.safeParse(projectSchema, project, { abortEarly: true });
  if (issues) {
    throw new ClassifiedError(
      v.summarize(issues),
      `Undo the last change: ${describeIssue(issues[0])}.`,
    );
  }
}

/** Writes apply in order because `projects` completes operations in call order. */
export function createAutosave({
  projects,
  keyValueStore,
}: ProjectStorage): Autosave {
  const status = createStore<AutosaveStatus>(() => ({ errorMessage: null }));
  let pendingSave: PendingSave | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(flush, delayMs);
  }

  function clearPendingSave(): void {
    clearTimeout(timer);
    if (pendingSave) {
      deleteDraft(keyValueStore, pendingSave.project.id);
    }
    pendingSave = null;
    status.setState({ errorMessage: null });
  }

  // The outcome of a write that a newer edit has superseded changes no state.
  async function writeProject(save: PendingSave): Promise<boolean> {
    try {
      assertValidProject(save.project);
      await projects.put(setUpdatedAt(save.project));
    } catch (error) {
      if (save === pendingSave) {
        status.setState({ errorMessage: describeError(error) });
        restartTimer(RETRY_DELAY_MS);
      }
      return false;
    }
    if (save === pendingSave) {
      clearPendingSave();
    }
    return true;
  }

  async function flush(): Promise<boolean> {
    clearTimeout(timer);
    const save = pendingSave;
    if (!save) {
      return true;
    }
    save.activeWrite ??= writeProject(save).finally(() => {
      save.activeWrite = null;
    });
    return save.activeWrite;
  }

  async function flushBeforeLeaving(): Promise<boolean> {
    const outcome = await Promise.race([
      flush(),
      new Promise<'timeout'>(resolve =>
        setTimeout(() => resolve('timeout'), LEAVE_TIMEOUT_MS),
      ),
    ]);
    if (outcome !== 'timeout') {
      return outcome;
    }
    if (pendingSave && !pendingSave.hasDraft) {
      status.setState(({ errorMessage }) => ({
        errorMessage: errorMessage ?? SLOW_SAVE_MESSAGE,
      }));
    }
    return status.getState().errorMessage === null;
  }

  return {
    status,
    flush,
    flushBeforeLeaving,
    scheduleSave(project) {
      const hasDraft = writeDraft(keyValueStore, setUpdatedAt(project));
      pendingSave = { project, hasDraft, activeWrite: null };
      restartTimer(AUTOSAVE_DELAY_MS);
    },
    close: () => flush().finally(() => clearTimeout(timer)),
    discardChanges: clearPendingSave,
    hasUnsavedChanges: () => pendingSave !== null,
  };
}
