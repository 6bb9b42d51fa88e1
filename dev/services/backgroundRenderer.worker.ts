import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { expose, transfer, wrap } from 'comlink';
import type { PixelBuffer } from '../../src/render/types';
import type {
  TaskInput,
  TaskName,
  TaskOutput,
} from '../../src/renderThread/renderTasks';
import { getFileHandle } from './opfsPaths';
import type { FrameReceiver } from './videoEncoder.worker';

let frameReceiver: FrameReceiver | undefined;

async function setFramePort(port: MessagePort): Promise<void> {
  frameReceiver = wrap<FrameReceiver>(port);
}

async function appendVideoFrame(frame: PixelBuffer): Promise<void> {
  if (!frameReceiver) {
    throw new Error('appendVideoFrame was called before setFramePort');
  }
  await frameReceiver.appendFrame(transfer(frame, [frame.pixels.buffer]));
}

async function writeFile(path: string, parts: Uint8Array[]): Promise<void> {
  const handle = await getFileHandle(path, { create: true });
  const stream = await handle.createWritable();
  for (const part of parts) {
    await stream.write(part as BufferSource);
  }
  await stream.close();
}

async function loadRenderer(wasmUrl: string) {
  await LoadSkiaWeb({ locateFile: () => wasmUrl });
  const [{ createRenderContext }, { runRenderTask }, { createWebGlTarget }] =
    await Promise.all([
      import('../../src/renderThread/renderContext'),
      import('../../src/renderThread/renderTasks'),
      import('../webGlTarget'),
    ]);
  const canvas = new OffscreenCanvas(1, 1);
  const context = createRenderContext({
    createSurface: createWebGlTarget(canvas).createSurface,
    // Skia's browser binding takes no buffer to reuse.
    readPixels: (source, info) => source.readPixels(0, 0, info) as Uint8Array,
    appendVideoFrame,
    writeFile,
  });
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
  const output = await runRenderTask(context, name, input);
  // A lost context reads back as transparent black, with no error.
  if (webGl?.isContextLost()) {
    throw new Error('The WebGL context was lost');
  }
  markBufferForTransfer(output);
  return output;
}

export interface RenderWorkerApi {
  runTask: typeof runTask;
  setFramePort: typeof setFramePort;
}

expose({ runTask, setFramePort });
