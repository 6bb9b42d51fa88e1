import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../../../providers/servicesContext';
import { listDraftIds, recoverDrafts } from '../../../storage/projectDrafts';
import { createStorageReserve } from '../../../storage/storageReserve';

/**
 * At launch, saves edits that the previous run left unsaved before any screen
 * reads projects. The storage reserve takes its space only after them.
 */
export function DraftRecovery({ children }: { children: ReactNode }) {
  const services = useServices();
  const [isRecovering, setIsRecovering] = useState(
    () => listDraftIds(services.keyValueStore).length > 0,
  );

  useEffect(() => {
    if (isRecovering) {
      void recoverDrafts(services).then(() => setIsRecovering(false));
    } else {
      void createStorageReserve(services.files);
    }
  }, [isRecovering, services]);

  return isRecovering ? null : children;
}
