import {
  createThreadedRenderer,
  type RenderThread,
} from '../../src/export/renderer/threadedRenderer';
import type { BackgroundRenderer } from '../../src/services/backgroundRenderer';
import { connectWorker } from './workerConnection';

function startRenderWorker(): RenderThread {
  const worker = new Worker(
    new URL('./backgroundRenderer.worker.ts', import.meta.url),
    { type: 'module' },
  );
  const callWorker = connectWorker<Pick<RenderThread, 'runTask'>>(worker);
  return {
    runTask: (name, input) => callWorker(api => api.runTask(name, input)),
    dispose: () => worker.terminate(),
  };
}

export function createWorkerRenderer(): BackgroundRenderer {
  return createThreadedRenderer(startRenderWorker);
}
