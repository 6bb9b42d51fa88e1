import type { Services } from '../services/services';
import type { Size } from '../utils/geometry';
import type { ExportPlan } from './exportPlan';

export const PROGRESS_INTERVAL_MS = 250;

export type ExportServices = Pick<
  Services,
  'renderer' | 'videoEncoder' | 'files' | 'keyValueStore' | 'wakeLock'
>;

export interface FileProgress {
  state: 'rendering' | 'encoding';
  /** Of one file, 0–1. */
  fileProgress: number;
  /** Lower than planned when the video encoder refused that size. */
  size: Size;
  /** Null while there is no measurement to base it on. */
  remainingSec: number | null;
}

/** What the still and video exporters need from the job that runs them. */
export interface ExportRun {
  services: ExportServices;
  signal: AbortSignal;
  /** Returns an unused path for `plan` at `size`. The file is deleted if the export fails. */
  reservePath(plan: ExportPlan, size: Size): string;
  reportProgress(progress: FileProgress): void;
}
