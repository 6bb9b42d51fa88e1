import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import {
  createExportJob,
  type ExportJob,
  type ExportStatus,
} from '../../export/exportJob';
import { useHaptics } from '../../hooks/useHaptics';
import { useServices } from '../../providers/servicesContext';

/** Returns a job that is cancelled when the component unmounts, and its status. */
export function useExportJob(): [ExportJob, ExportStatus] {
  const services = useServices();
  const playFeedback = useHaptics();
  const [job] = useState(() => createExportJob(services));
  const status = useStore(job.store);

  useEffect(() => job.cancel, [job]);

  useEffect(() => {
    if (status.state === 'done') {
      playFeedback('success');
    }
  }, [status.state, playFeedback]);

  return [job, status];
}
