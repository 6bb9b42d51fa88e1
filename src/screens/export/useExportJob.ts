import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import {
  createExportJob,
  isRunning,
  type ExportJob,
  type SettledStatus,
} from '../../export/exportJob';
import { useHaptics } from '../../hooks/useHaptics';
import { useServices } from '../../providers/servicesContext';

/**
 * Returns a job that is cancelled when the component unmounts, and its status.
 * That is null while running, so progress does not re-render the caller.
 */
export function useExportJob(): [ExportJob, SettledStatus | null] {
  const services = useServices();
  const playFeedback = useHaptics();
  const [job] = useState(() => createExportJob(services));
  const status = useStore(job.store, current =>
    isRunning(current) ? null : current,
  );

  useEffect(() => job.cancel, [job]);

  useEffect(() => {
    if (status?.state === 'done') {
      playFeedback('success');
    }
  }, [status?.state, playFeedback]);

  return [job, status];
}
