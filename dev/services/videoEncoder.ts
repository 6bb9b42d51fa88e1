import { transfer } from 'comlink';
import { StorageFullError } from '../../src/services/fileStore';
import type { VideoEncoder } from '../../src/services/videoEncoder';
import workerSource from './videoEncoder.worker?bundle';
import {
  connectWorker,
  createScriptUrl,
  type CallWorker,
} from './workerConnection';

/** Encodes real H.264 in a worker, into the browser file store. */
export function createWebCodecsEncoder(): VideoEncoder {
  let callWorker: CallWorker<VideoEncoder> | null = null;

  const callEncoder: CallWorker<VideoEncoder> = async call => {
    callWorker ??= connectWorker(
      new Worker(createScriptUrl(workerSource), { type: 'module' }),
    );
    try {
      return await callWorker(call);
    } catch (cause) {
      throw cause instanceof Error && cause.name === 'QuotaExceededError'
        ? new StorageFullError('No storage quota is left for the video', {
            cause,
          })
        : cause;
    }
  };

  return {
    start: options => callEncoder(encoder => encoder.start(options)),
    append: frame =>
      callEncoder(encoder =>
        encoder.append(transfer(frame, [frame.pixels.buffer])),
      ),
    finish: () => callEncoder(encoder => encoder.finish()),
    cancel: () => callEncoder(encoder => encoder.cancel()),
  };
}
