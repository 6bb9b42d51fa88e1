import {
  createThreadedRenderer,
  type RenderThread,
} from '../../src/renderThread/threadedRenderer';
import type { BackgroundRenderer } from '../../src/services/backgroundRenderer';
import { getCanvasKitWasmUrl } from '../canvasKitWasm';
import type { RenderWorkerApi } from './backgroundRenderer.worker';
import workerSource from './backgroundRenderer.worker?bundle';
import { connectWorker, createScriptUrl } from './workerConnection';

const WORKER_URL = createScriptUrl(workerSource);

function startRenderWorker(): RenderThread {
  const worker = new Worker(WORKER_URL, { type: 'module' });
  const callWorker = connectWorker<RenderWorkerApi>(worker);
  return {
    runTask: (name, input) =>
      callWorker(async api =>
        api.runTask(await getCanvasKitWasmUrl(), name, input),
      ),
    dispose: () => worker.terminate(),
  };
}

export function createWorkerRenderer(): BackgroundRenderer {
  return createThreadedRenderer(startRenderWorker);
}
