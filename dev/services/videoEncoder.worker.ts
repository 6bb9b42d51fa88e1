import { expose } from 'comlink';
import {
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type StreamTargetChunk,
} from 'mediabunny';
import type { PixelBuffer } from '../../src/render/types';
import type {
  VideoEncoder as VideoEncoderService,
  VideoOptions,
} from '../../src/services/videoEncoder';
import { createTaskQueue } from '../../src/utils/taskQueue';
import { createFirstFrameConfig } from './h264Config';
import {
  createH264Encoder,
  PREROLL_FRAME_COUNT,
  type H264Encoder,
} from './h264Encoder';
import { getFileHandle, resolvePath } from './opfsPaths';

const WRITE_CHUNK_BYTE_COUNT = 2 ** 20;

interface Recording {
  path: string;
  file: FileSystemWritableFileStream;
  output: Output;
  encoder: H264Encoder;
  /** Settles when the encoder has taken the last frame received. */
  pendingFrame: Promise<void>;
}

let activeRecording: Recording | null = null;

function getRecording(): Recording {
  if (!activeRecording) {
    throw new Error('The video encoder has not been started');
  }
  return activeRecording;
}

async function startRecording(options: VideoOptions) {
  const { supported } = await VideoEncoder.isConfigSupported(
    createFirstFrameConfig(options),
  );
  if (!supported) {
    return 'refused';
  }
  const handle = await getFileHandle(options.path, { create: true });
  const file = await handle.createWritable();
  // Mediabunny closes its stream on cancel, which would commit the partial file.
  const stream = new WritableStream<StreamTargetChunk>({
    write: chunk => file.write(chunk),
  });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: new StreamTarget(stream, {
      chunked: true,
      chunkSize: WRITE_CHUNK_BYTE_COUNT,
    }),
  });
  const track = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(track, {
    frameRate: options.fps,
    maximumPacketCount: options.frameCount + PREROLL_FRAME_COUNT,
  });
  const encoder = createH264Encoder(options, track);
  activeRecording = {
    path: options.path,
    file,
    output,
    encoder,
    pendingFrame: Promise.resolve(),
  };
  await output.start();
  return 'started';
}

async function finishRecording(): Promise<void> {
  const { encoder, output, file, pendingFrame } = getRecording();
  await pendingFrame;
  await encoder.flush();
  encoder.close();
  await output.finalize();
  await file.close();
  activeRecording = null;
}

async function cancelRecording(): Promise<void> {
  if (!activeRecording) {
    return;
  }
  const { path, file, output, encoder } = activeRecording;
  activeRecording = null;
  encoder.close();
  // After a failed write, these reject with the error that was already reported.
  if (output.state === 'started') {
    await Promise.allSettled([output.cancel()]);
  }
  await Promise.allSettled([file.abort()]);
  const { directory, fileName } = await resolvePath(path);
  await directory.removeEntry(fileName);
}

const enqueueCall = createTaskQueue();

/** Resolves before `frame` is converted, so that the sender paints the next one meanwhile. */
async function appendFrame(frame: PixelBuffer): Promise<void> {
  const recording = getRecording();
  await recording.pendingFrame;
  recording.pendingFrame = enqueueCall(async () => {
    await new Promise(resolve => setTimeout(resolve));
    await recording.encoder.encodeFrame(frame);
  });
  // The next append, or the finish, reports a failure.
  recording.pendingFrame.catch(() => undefined);
}

export interface FrameReceiver {
  appendFrame: typeof appendFrame;
}

export interface EncoderWorkerApi extends VideoEncoderService {
  /** Serves a `FrameReceiver` on `port`. */
  receiveFrames(port: MessagePort): Promise<void>;
}

expose({
  start: options => enqueueCall(() => startRecording(options)),
  finish: () => enqueueCall(finishRecording),
  cancel: () => enqueueCall(cancelRecording),
  receiveFrames: async port => expose({ appendFrame }, port),
} satisfies EncoderWorkerApi);
