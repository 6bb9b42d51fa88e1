import { expose, transfer } from 'comlink';
import type {
  TaskName,
  TaskOutput,
} from '../../src/export/renderer/renderTasks';
import type { RenderThread } from '../../src/export/renderer/threadedRenderer';
import { loadSkia } from '../loadSkia';

async function loadRenderer() {
  await loadSkia();
  const [{ createRenderContext }, { runRenderTask }, { createWebGlTarget }] =
    await Promise.all([
      import('../../src/export/renderer/renderContext'),
      import('../../src/export/renderer/renderTasks'),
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

const loadedRenderer = loadRenderer();

const runTask: RenderThread['runTask'] = async (name, input) => {
  const { context, runRenderTask, webGl } = await loadedRenderer;
  const output = runRenderTask(context, name, input);
  // A lost context reads back as transparent black, with no error.
  if (webGl?.isContextLost()) {
    throw new Error('The WebGL context was lost');
  }
  markBufferForTransfer(output);
  return output;
};

expose({ runTask });
