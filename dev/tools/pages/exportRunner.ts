import type { ExportPlan } from '../../../src/export/exportPlan';
import { createExportJob } from '../../../src/export/exportJob';
import { getItem } from '../../../src/utils/getItem';
import { createWorkerRenderer } from '../../services/backgroundRenderer';
import { downloadFiles } from '../../services/fileExchange';
import { createBrowserFileStore } from '../../services/fileStore';
import { webCodecsEncoder } from '../../services/videoEncoder';
import { browserWakeLock } from '../../services/wakeLock';
import { getToolErrorText } from '../renderErrors';

declare global {
  interface Window {
    runExportJob: typeof runExportJob;
    downloadFiles: typeof downloadFiles;
  }
}

/** Returns a failure as plain data, because `page.evaluate` drops an error's fields. */
async function runExportJob(plan: ExportPlan) {
  const job = createExportJob({
    renderer: createWorkerRenderer(),
    videoEncoder: webCodecsEncoder,
    wakeLock: browserWakeLock,
    files: createBrowserFileStore(),
    keyValueStore: localStorage,
  });
  await job.start([plan]);
  const status = job.store.getState();
  switch (status.state) {
    case 'done':
      return getItem(status.outputs, 0);
    case 'failed':
      return getToolErrorText(status.error);
    default:
      throw new Error(`The export job ended in state ${status.state}`);
  }
}

window.runExportJob = runExportJob;
window.downloadFiles = downloadFiles;
