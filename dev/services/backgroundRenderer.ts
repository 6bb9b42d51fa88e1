import { transfer } from 'comlink';
import type { RenderThread } from '../../src/renderThread/renderThread';
import { createThreadedRenderer } from '../../src/renderThread/threadedRenderer';
import type { BackgroundRenderer } from '../../src/services/backgroundRenderer';
import { getCanvasKitWasmUrl } from '../canvasKitWasm';
import type { RenderWorkerApi } from './backgroundRenderer.worker';
import workerSource from './backgroundRenderer.worker?bundle';
import { openFramePort } from './videoEncoder';
import { connectWorker, createScriptUrl } from './workerConnection';
import { rethrowWorkerError } from './workerErrors';

const WORKER_URL = createScriptUrl(workerSource);

function startRenderWorker(): RenderThread {
  const worker = new Worker(WORKER_URL, { type: 'module' });
  const callWorker = connectWorker<RenderWorkerApi>(worker);
  let encoderConnection: Promise<void> | undefined;

  async function connectToEncoder(): Promise<void> {
    const port = await openFramePort();
    await callWorker(api => api.setFramePort(transfer(port, [port])));
  }

  return {
    async runTask(name, input) {
      if (name === 'appendVideoFrame') {
        encoderConnection ??= connectToEncoder();
        await encoderConnection;
      }
      return callWorker(async api =>
        api.runTask(await getCanvasKitWasmUrl(), name, input),
      ).catch(rethrowWorkerError);
    },
    dispose: () => worker.terminate(),
  };
}

export function createWorkerRenderer(): BackgroundRenderer {
  return createThreadedRenderer(startRenderWorker);
}
