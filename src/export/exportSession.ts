import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Project } from '../document/types';
import type { ExportForm } from './exportForm';
import { createExportJob, type ExportJob } from './exportJob';
import type { ExportPlan } from './exportPlan';
import type { ExportServices } from './exportRun';

/** What the Export sheet keeps between visits while a design is open. */
export interface ExportSession {
  job: ExportJob;
  formStore: StoreApi<ExportForm>;
  startExport(project: Project, plans: ExportPlan[]): Promise<void>;
  /** Resets the job, unless it holds finished files that still show `project`. */
  discardStaleResult(project: Project): void;
}

/** Edits replace the fields that they change, so references can be compared. */
function isSameDesign(first: Project, second: Project): boolean {
  const { name, updatedAt, thumbnailPath } = second;
  return shallow({ ...first, name, updatedAt, thumbnailPath }, second);
}

export function createExportSession(
  services: ExportServices,
  initialForm: ExportForm,
): ExportSession {
  const job = createExportJob(services);
  let exportedProject: Project | null = null;

  return {
    job,
    formStore: createStore(() => initialForm),

    startExport(project, plans) {
      exportedProject = project;
      return job.start(plans);
    },

    discardStaleResult(project) {
      const isCurrent =
        job.store.getState().state === 'done' &&
        exportedProject !== null &&
        isSameDesign(exportedProject, project);
      if (!isCurrent) {
        job.reset();
      }
    },
  };
}
