import { transfer } from 'comlink';
import type { VideoEncoder } from '../../src/services/videoEncoder';
import type { EncoderWorkerApi } from './videoEncoder.worker';
import workerSource from './videoEncoder.worker?bundle';
import {
  connectWorker,
  createScriptUrl,
  type CallWorker,
} from './workerConnection';
import { rethrowWorkerError } from './workerErrors';

let callWorker: CallWorker<EncoderWorkerApi> | undefined;

const callEncoder: CallWorker<EncoderWorkerApi> = call => {
  callWorker ??= connectWorker(
    new Worker(createScriptUrl(workerSource), { type: 'module' }),
  );
  return callWorker(call).catch(rethrowWorkerError);
};

/** Returns a port through which a render worker sends frames straight to the encoder. */
export async function openFramePort(): Promise<MessagePort> {
  const { port1, port2 } = new MessageChannel();
  await callEncoder(encoder => encoder.receiveFrames(transfer(port1, [port1])));
  return port2;
}

/** Encodes real H.264 in a worker, into the browser file store. */
export const webCodecsEncoder: VideoEncoder = {
  start: options => callEncoder(encoder => encoder.start(options)),
  finish: () => callEncoder(encoder => encoder.finish()),
  cancel: () => callEncoder(encoder => encoder.cancel()),
};
