import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { MessageDialog } from '../../components/MessageDialog';
import { deleteLeftoverExports } from '../../export/exportFiles';
import {
  clearExportMarker,
  readInterruptedExport,
} from '../../export/exportMarker';
import { useServices } from '../../providers/servicesContext';

/** Mounted once at launch: removes leftover export files and reports an interrupted export. */
export function ExportRecovery() {
  const services = useServices();
  const [interruption, setInterruption] = useState(() =>
    readInterruptedExport(services.keyValueStore),
  );
  // A failure needs no message: the clean-up runs again before each export.
  const { mutate: cleanUpExports } = useMutation({
    mutationFn: () => {
      clearExportMarker(services.keyValueStore);
      return deleteLeftoverExports(services);
    },
  });
  useEffect(() => cleanUpExports(), [cleanUpExports]);

  const dismissDialog = () => setInterruption(null);
  return (
    interruption && (
      <MessageDialog
        icon="alert-circle"
        title={interruption.message}
        message={interruption.detail}
        actions={[{ label: 'OK', variant: 'primary', onPress: dismissDialog }]}
        onDismiss={dismissDialog}
      />
    )
  );
}
