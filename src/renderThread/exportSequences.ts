import type { FrameRequest } from '../render/types';
import type {
  ImageEncoding,
  StillOptions,
  VideoRenderOptions,
} from '../services/backgroundRenderer';
import { runUntilAborted } from '../utils/abort';
import { runInForeground } from './foreground';
import { createColorSpaceChunk } from './png/colorSpaceChunk';
import type { RenderThread } from './renderThread';
import { planTiles } from './tiles';

function createAbortableRunner(
  thread: RenderThread,
  signal: AbortSignal,
): RenderThread['runTask'] {
  return (name, input) =>
    runUntilAborted(() => thread.runTask(name, input), signal);
}

export async function renderStillOnThread(
  thread: RenderThread,
  request: FrameRequest,
  encoding: ImageEncoding,
  { path, signal, onPaintProgress, onEncodeStart }: StillOptions,
): Promise<void> {
  const runTask = createAbortableRunner(thread, signal);
  const input = { request, encoding };
  const tiles = planTiles(request.size);
  for (const [index, region] of tiles.entries()) {
    await runInForeground(
      () => runTask('paintStillTile', { ...input, region }),
      signal,
    );
    onPaintProgress((index + 1) / tiles.length);
  }
  onEncodeStart(await runTask('estimateEncodeDurationMs', input));
  await runTask('encodeStill', input);

  const colorSpaceChunk =
    encoding.format === 'png'
      ? createColorSpaceChunk(request.colorSpace)
      : null;
  // Not abortable: an abandoned write could create the file after its deletion.
  await thread.runTask('writeStill', { path, colorSpaceChunk });
}

export async function renderVideoOnThread(
  thread: RenderThread,
  requests: FrameRequest[],
  { signal, onFrameAppended }: VideoRenderOptions,
): Promise<void> {
  const runTask = createAbortableRunner(thread, signal);
  for (const [index, request] of requests.entries()) {
    // Painting may be repeated, so appending is a task of its own.
    await runInForeground(() => runTask('paintVideoFrame', request), signal);
    await runTask('appendVideoFrame', undefined);
    onFrameAppended(index + 1);
  }
}
