import { expose } from 'comlink';
import {
  Mp4OutputFormat,
  Output,
  Quality,
  StreamTarget,
  VideoSample,
  VideoSampleSource,
  type StreamTargetChunk,
} from 'mediabunny';
import { createTaskQueue } from '../../src/utils/taskQueue';
import type { PixelBuffer } from '../../src/render/types';
import type {
  VideoEncoder as VideoEncoderService,
  VideoOptions,
} from '../../src/services/videoEncoder';
import { getFileHandle, resolvePath } from './opfsPaths';
import { convertToBt709 } from './yuvConversion';

/** High profile, level 5.2: the highest level that phone encoders offer. */
const CODEC_STRING = 'avc1.640034';

const BT709_LIMITED_RANGE: VideoColorSpaceInit = {
  primaries: 'bt709',
  transfer: 'bt709',
  matrix: 'bt709',
  fullRange: false,
};

interface Recording {
  options: VideoOptions;
  file: FileSystemWritableFileStream;
  output: Output;
  source: VideoSampleSource;
  frameCount: number;
}

let activeRecording: Recording | null = null;

function getRecording(): Recording {
  if (!activeRecording) {
    throw new Error('The video encoder has not been started');
  }
  return activeRecording;
}

async function startRecording(options: VideoOptions) {
  const { supported } = await VideoEncoder.isConfigSupported({
    ...options.size,
    codec: CODEC_STRING,
    framerate: options.fps,
    bitrate: options.bitsPerSecond,
  });
  if (!supported) {
    return 'refused';
  }
  const handle = await getFileHandle(options.path, { create: true });
  const file = await handle.createWritable();
  const output = new Output({
    format: new Mp4OutputFormat(),
    target: new StreamTarget(
      new WritableStream<StreamTargetChunk>({
        write: chunk => file.write(chunk),
      }),
    ),
  });
  const source = new VideoSampleSource({
    codec: 'avc',
    fullCodecString: CODEC_STRING,
    quality: new Quality({ bitrate: options.bitsPerSecond }),
  });
  output.addVideoTrack(source, { frameRate: options.fps });
  activeRecording = { options, file, output, source, frameCount: 0 };
  await output.start();
  return 'started';
}

async function appendFrame(frame: PixelBuffer): Promise<void> {
  const recording = getRecording();
  const sample = new VideoSample(convertToBt709(frame), {
    format: 'I420',
    codedWidth: frame.width,
    codedHeight: frame.height,
    colorSpace: BT709_LIMITED_RANGE,
    timestamp: recording.frameCount / recording.options.fps,
    duration: 1 / recording.options.fps,
  });
  recording.frameCount++;
  await recording.source.add(sample).finally(() => sample.close());
}

async function finishRecording(): Promise<void> {
  const { output, file } = getRecording();
  await output.finalize();
  await file.close();
  activeRecording = null;
}

async function cancelRecording(): Promise<void> {
  if (!activeRecording) {
    return;
  }
  const { options, file, output } = activeRecording;
  activeRecording = null;
  // After a failed write, both reject with the error that was already reported.
  await Promise.allSettled([output.state === 'started' && output.cancel()]);
  await Promise.allSettled([file.abort()]);
  const { directory, fileName } = await resolvePath(options.path);
  await directory.removeEntry(fileName);
}

const enqueueCall = createTaskQueue();

expose({
  start: options => enqueueCall(() => startRecording(options)),
  append: frame => enqueueCall(() => appendFrame(frame)),
  finish: () => enqueueCall(finishRecording),
  cancel: () => enqueueCall(cancelRecording),
} satisfies VideoEncoderService);
