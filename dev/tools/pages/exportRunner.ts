import type { ExportPlan } from '../../../src/export/exportPlan';
import type { FileExchange } from '../../../src/services/fileExchange';
import { createExportJob } from '../../../src/export/exportJob';
import { createWorkerRenderer } from '../../services/backgroundRenderer';
import { createBrowserFileExchange } from '../../services/fileExchange';
import { createBrowserFileStore } from '../../services/fileStore';
import { createWebCodecsEncoder } from '../../services/videoEncoder';

declare global {
  interface Window {
    runExportJob: typeof runExportJob;
    saveExportedFile: FileExchange['saveFile'];
  }
}

/** Returns a failure as plain data, because `page.evaluate` drops an error's fields. */
async function runExportJob(plan: ExportPlan) {
  const job = createExportJob({
    renderer: createWorkerRenderer(),
    videoEncoder: createWebCodecsEncoder(),
    files: createBrowserFileStore(),
    keyValueStore: localStorage,
  });
  await job.start(plan);
  const status = job.store.getState();
  switch (status.state) {
    case 'done':
      return status.output;
    case 'failed':
      return { message: status.error.message, detail: status.error.detail };
    default:
      throw new Error(`The export job ended in state ${status.state}`);
  }
}

window.runExportJob = runExportJob;
window.saveExportedFile = createBrowserFileExchange().saveFile;
