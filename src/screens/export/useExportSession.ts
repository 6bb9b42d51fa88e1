import { useEffect, useState } from 'react';
import { createExportForm } from '../../export/exportForm';
import {
  createExportSession,
  type ExportSession,
} from '../../export/exportSession';
import { useServices } from '../../providers/servicesContext';
import { useSettingsStore } from '../../providers/settingsContext';

/** Returns a session that lasts as long as the component, whose unmounting cancels its job. */
export function useExportSession(): ExportSession {
  const services = useServices();
  const settingsStore = useSettingsStore();
  const [session] = useState(() => {
    const { defaultFormat, defaultLongEdge } = settingsStore.getState();
    const form = createExportForm(defaultFormat, defaultLongEdge);
    return createExportSession(services, form);
  });
  useEffect(() => session.job.cancel, [session]);
  return session;
}
