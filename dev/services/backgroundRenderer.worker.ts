import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { expose, transfer } from 'comlink';
import type {
  TaskInput,
  TaskName,
  TaskOutput,
} from '../../src/renderThread/renderTasks';

async function loadRenderer(wasmUrl: string) {
  await LoadSkiaWeb({ locateFile: () => wasmUrl });
  const [{ createRenderContext }, { runRenderTask }, { createWebGlTarget }] =
    await Promise.all([
      import('../../src/renderThread/renderContext'),
      import('../../src/renderThread/renderTasks'),
      import('../webGlTarget'),
    ]);
  const canvas = new OffscreenCanvas(1, 1);
  const context = createRenderContext(createWebGlTarget(canvas).createSurface);
  return { context, runRenderTask, webGl: canvas.getContext('webgl2') };
}

function markBufferForTransfer(output: TaskOutput<TaskName>): void {
  if (typeof output === 'object') {
    const bytes = 'pixels' in output ? output.pixels : output;
    transfer(output, [bytes.buffer]);
  }
}

let loadedRenderer: ReturnType<typeof loadRenderer> | undefined;

async function runTask<Name extends TaskName>(
  wasmUrl: string,
  name: Name,
  input: TaskInput<Name>,
): Promise<TaskOutput<Name>> {
  loadedRenderer ??= loadRenderer(wasmUrl);
  const { context, runRenderTask, webGl } = await loadedRenderer;
  const output = runRenderTask(context, name, input);
  // A lost context reads back as transparent black, with no error.
  if (webGl?.isContextLost()) {
    throw new Error('The WebGL context was lost');
  }
  markBufferForTransfer(output);
  return output;
}

export interface RenderWorkerApi {
  runTask: typeof runTask;
}

expose({ runTask });
