import type { Services } from '../services/services';

export const PROGRESS_INTERVAL_MS = 250;

export type ExportServices = Pick<
  Services,
  'renderer' | 'videoEncoder' | 'files' | 'keyValueStore'
>;

export interface ExportProgress {
  state: 'rendering' | 'encoding';
  /** Of the whole export, 0–1. */
  progress: number;
  /** Null while there is no measurement to base it on. */
  remainingSec: number | null;
}

/** What the still and video exporters need from the job that runs them. */
export interface ExportRun {
  services: ExportServices;
  outputPath: string;
  signal: AbortSignal;
  reportProgress(progress: ExportProgress): void;
}
